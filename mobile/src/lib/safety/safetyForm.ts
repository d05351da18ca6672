import type { QuarantineReason, RetireReason, ServiceReason } from '@/api/types';
import type { CompanyRecords } from '@/lib/companyRecords';
import { MAX_NOTE_LENGTH } from '@/lib/fieldRules';
import { OptionalText, Rule } from '@/lib/forms/formRules';
import type { Target } from '@/lib/targets';
import { isBlank } from '@/lib/text';

import { listFallTargets, type FallSelection } from './fallEquipment';

export type SafetyAction = 'quarantine' | 'retire' | 'service';
export type SafetyReason = QuarantineReason | RetireReason | ServiceReason;

export const QUARANTINE_REASONS: readonly QuarantineReason[] = [
  'damage',
  'fallArrest',
  'recall',
  'missing',
];
export const RETIRE_REASONS: readonly RetireReason[] = [
  'endOfLife',
  ...QUARANTINE_REASONS,
  'other',
];
export const SERVICE_REASONS: readonly ServiceReason[] = ['repair', 'manufacturerService', 'wash'];

/** The values and rules of the quarantine, retire and service forms. */
export class SafetyForm implements FallSelection {
  @Rule((reason) => (reason === null ? 'safety:errors.reasonRequired' : undefined))
  reason: SafetyReason | null = null;

  @OptionalText(MAX_NOTE_LENGTH)
  @Rule<SafetyForm, string>((note, { reason }) =>
    reason === 'other' && isBlank(note) ? 'safety:errors.noteRequired' : undefined,
  )
  note = '';

  photoRef: string | null = null;

  workerId: string | null = null;

  anchorId: string | null = null;

  addedIds: string[] = [];

  excludedIds: string[] = [];
}

/** A fall is presumed to involve the holder of `target`, and the system that it is part of. */
export function createSafetyFormValues({ targetType, record }: Target): SafetyForm {
  return {
    ...new SafetyForm(),
    workerId: targetType === 'fallSystem' ? null : record.holderWorkerId,
    anchorId: targetType === 'item' ? record.systemId : null,
  };
}

export function listReasons(action: SafetyAction, target: Target): readonly SafetyReason[] {
  if (action === 'quarantine') return QUARANTINE_REASONS;
  if (action === 'retire') return RETIRE_REASONS;
  const isGarment = target.targetType === 'item' && target.record.type === 'workwear';
  return SERVICE_REASONS.filter((reason) => isGarment || reason !== 'wash');
}

/** The other equipment that saving the form quarantines. Only a fall has any. */
export function listInvolvedTargets(
  records: CompanyRecords,
  target: Target,
  values: FallSelection & Pick<SafetyForm, 'reason'>,
): Target[] {
  if (values.reason !== 'fallArrest') return [];
  return listFallTargets(records, target, values).filter(
    ({ record }) => !values.excludedIds.includes(record.id),
  );
}
