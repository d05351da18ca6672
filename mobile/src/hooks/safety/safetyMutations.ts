import type { CompanyRecords } from '@/lib/companyRecords';
import { toOptionalText } from '@/lib/forms/formRules';
import {
  listInvolvedTargets,
  QUARANTINE_REASONS,
  RETIRE_REASONS,
  SERVICE_REASONS,
  type SafetyAction,
  type SafetyForm,
} from '@/lib/safety/safetyForm';
import type { Target } from '@/lib/targets';
import type { MutationInput } from '@/sync/enqueue';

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
