import type { CompanyRecords } from '@/lib/companyRecords';
import { toOptionalText } from '@/lib/forms/formRules';
import { buildTargetQuarantine, listComponentIds } from '@/lib/safety/quarantine';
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

function buildQuarantine(
  records: CompanyRecords,
  target: Target,
  values: SafetyForm,
): MutationInput {
  return buildTargetQuarantine(records, target, {
    reason: narrowReason(QUARANTINE_REASONS, values.reason),
    note: toOptionalText(values.note),
    photoRef: values.photoRef,
  });
}

function buildMutation(
  records: CompanyRecords,
  action: SafetyAction,
  target: Target,
  values: SafetyForm,
): MutationInput {
  if (action === 'quarantine') return buildQuarantine(records, target, values);
  const { targetType, record } = target;
  if (targetType === 'kit') throw new Error(`action must be quarantine for a kit, got ${action}`);
  const recordId = record.id;
  const note = toOptionalText(values.note);
  if (action === 'retire') {
    const payload = { reason: narrowReason(RETIRE_REASONS, values.reason), note };
    if (targetType === 'item') return { type: 'item.retire', recordId, payload };
    const componentIds = listComponentIds(records, recordId);
    return { type: 'fallSystem.retire', recordId, payload: { ...payload, componentIds } };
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
    buildMutation(records, action, target, values),
    ...listInvolvedTargets(records, target, values).map((other) =>
      buildQuarantine(records, other, values),
    ),
  ];
}
