import type { QuarantineReason, RetireReason, ServiceReason } from '@/api/types';
import type { CompanyRecords } from '@/lib/companyRecords';
import { OptionalText, Rule, toOptionalText } from '@/lib/forms/formRules';
import type { Target } from '@/lib/targets';
import { isBlank } from '@/lib/text';
import type { MutationInput } from '@/sync/enqueue';

import { listFallTargets, type FallSelection } from './fallEquipment';

export type SafetyAction = 'quarantine' | 'retire' | 'service';
export type SafetyReason = QuarantineReason | RetireReason | ServiceReason;

const QUARANTINE_REASONS: readonly QuarantineReason[] = [
  'damage',
  'fallArrest',
  'recall',
  'missing',
];
const RETIRE_REASONS: readonly RetireReason[] = ['endOfLife', ...QUARANTINE_REASONS, 'other'];
const SERVICE_REASONS: readonly ServiceReason[] = ['repair', 'manufacturerService', 'wash'];

/** The values and rules of the quarantine, retire and service forms. */
export class SafetyForm implements FallSelection {
  @Rule((reason) => (reason === null ? 'safety:errors.reasonRequired' : undefined))
  reason: SafetyReason | null = null;

  @OptionalText(2000)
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

function narrowReason<Reason>(reasons: readonly Reason[], value: unknown): Reason {
  const reason = reasons.find((candidate) => candidate === value);
  if (!reason) throw new Error(`reason must be one of ${reasons.join(', ')}, got ${value}`);
  return reason;
}

function buildQuarantine({ targetType, record }: Target, values: SafetyForm): MutationInput {
  const payload = {
    reason: narrowReason(QUARANTINE_REASONS, values.reason),
    note: toOptionalText(values.note),
    photoRef: values.photoRef,
  };
  const recordId = record.id;
  return targetType === 'kit'
    ? { type: 'kit.quarantine', recordId, payload: { ...payload, memberIds: record.memberIds } }
    : { type: `${targetType}.quarantine`, recordId, payload };
}

function buildMutation(action: SafetyAction, target: Target, values: SafetyForm): MutationInput {
  if (action === 'quarantine') return buildQuarantine(target, values);
  const { targetType, record } = target;
  if (targetType === 'kit') throw new Error(`action must be quarantine for a kit, got ${action}`);
  const recordId = record.id;
  const note = toOptionalText(values.note);
  if (action === 'retire') {
    const reason = narrowReason(RETIRE_REASONS, values.reason);
    return { type: `${targetType}.retire`, recordId, payload: { reason, note } };
  }
  const reason = narrowReason(SERVICE_REASONS, values.reason);
  return { type: `${targetType}.service`, recordId, payload: { reason, note } };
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

/** The action on `target`, then one quarantine for each other record that was involved in a fall. */
export function buildSafetyMutations(
  records: CompanyRecords,
  action: SafetyAction,
  target: Target,
  values: SafetyForm,
): MutationInput[] {
  return [
    buildMutation(action, target, values),
    ...listInvolvedTargets(records, target, values).map((other) => buildQuarantine(other, values)),
  ];
}
