import type {
  AttachedDocument,
  FallSystem,
  FallSystemCreatePayload,
  FallSystemKind,
} from '@/api/types';
import { MAX_NOTE_LENGTH } from '@/lib/fieldRules';

import type { CalendarDate } from '../calendarDate';
import { FALLBACK_INTERVAL_MONTHS } from '../compliance/ruleSets';
import { computeNextDueOn } from '../dueDate';
import { checkFallSystemDates, checkInteger, INTERVAL_MONTHS_RANGE } from '../fieldRules';
import {
  OptionalText,
  RequiredChoice,
  RequiredText,
  Rule,
  toFieldError,
  toOptionalText,
} from '../forms/formRules';

export const FALL_SYSTEM_KINDS: readonly FallSystemKind[] = [
  'anchorPoint',
  'horizontalLifeline',
  'verticalLifeline',
  'rigidRail',
];

function SystemDate(name: 'installedOn' | 'priorInspectedOn') {
  return Rule<FallSystemForm>((_, { today = '', installedOn, priorInspectedOn }) => {
    const dates = { installedOn: installedOn ?? '', priorInspectedOn };
    return toFieldError(checkFallSystemDates(dates, today)[name]);
  });
}

function isValidInterval(months: number | null): months is number {
  return months !== null && !checkInteger(months, INTERVAL_MONTHS_RANGE);
}

/** The fall system form's values and rules. */
export class FallSystemForm {
  @RequiredText(120)
  name = '';

  @RequiredChoice()
  kind: FallSystemKind | null = null;

  @RequiredChoice()
  unitId: string | null = null;

  @OptionalText(MAX_NOTE_LENGTH)
  locationNote = '';

  @SystemDate('installedOn')
  installedOn: CalendarDate | null = null;

  @SystemDate('priorInspectedOn')
  priorInspectedOn: CalendarDate | null = null;

  @Rule((months: number | null) =>
    isValidInterval(months) ? undefined : 'items:form.errors.intervalMonths',
  )
  intervalMonths: number | null = null;

  tagUid: string | null = null;

  photoRef: string | null = null;

  documents: AttachedDocument[] = [];
}

/** Fills the form from a stored system, or from what is already known about a new one. */
export function toFallSystemFormValues(source: Partial<FallSystem>): FallSystemForm {
  return {
    name: source.name ?? '',
    kind: source.kind ?? null,
    unitId: source.unitId ?? null,
    locationNote: source.locationNote ?? '',
    installedOn: source.installedOn ?? null,
    priorInspectedOn: source.priorInspectedOn ?? null,
    intervalMonths: source.intervalMonths ?? FALLBACK_INTERVAL_MONTHS,
    tagUid: source.tagUid ?? null,
    photoRef: source.photoRef ?? null,
    documents: source.documents ?? [],
  };
}

/** `values` must have passed validation. The tag has its own mutation, and is left out. */
export function toFallSystemPayload({
  tagUid: _tagUid,
  ...values
}: FallSystemForm): FallSystemCreatePayload {
  const { kind, unitId, installedOn, intervalMonths } = values;
  if (kind === null || unitId === null || installedOn === null || intervalMonths === null)
    throw new Error('kind, unitId, installedOn and intervalMonths must not be null');
  return {
    ...values,
    kind,
    unitId,
    installedOn,
    intervalMonths,
    name: values.name.trim(),
    locationNote: toOptionalText(values.locationNote),
  };
}

/** The due date that saving would give; undefined while a value that it needs is missing or invalid. */
export function previewSystemDueOn(
  values: Pick<FallSystemForm, 'installedOn' | 'priorInspectedOn' | 'intervalMonths'>,
  system: FallSystem | undefined,
): CalendarDate | undefined {
  const { installedOn, priorInspectedOn, intervalMonths } = values;
  if (!installedOn || !isValidInterval(intervalMonths)) return undefined;
  const lastInspectedOn = system?.lastInspectedOn;
  return computeNextDueOn({ installedOn, priorInspectedOn, intervalMonths, lastInspectedOn });
}
