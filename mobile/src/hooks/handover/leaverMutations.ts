import type { Worker } from '@/api/types';
import type { LeaverForm, LeaverGarment } from '@/lib/handover/leaver';
import type { Target } from '@/lib/targets';
import type { MutationInput } from '@/sync/enqueue';

export function buildLeaverMutations(
  worker: Worker,
  equipment: readonly Target[],
  garments: readonly LeaverGarment[],
  { excludedIds, dismissReason, isDeactivated }: LeaverForm,
): MutationInput[] {
  const mutations: MutationInput[] = [];
  for (const { targetType, record } of equipment) {
    const type = targetType === 'kit' ? 'kit.return' : 'item.return';
    if (!excludedIds.includes(record.id))
      mutations.push({ type, recordId: record.id, payload: {} });
  }
  for (const { issue, returnedQuantity, dismissedQuantity } of garments) {
    if (returnedQuantity > 0) {
      const payload = { quantity: returnedQuantity };
      mutations.push({ type: 'workwearIssue.return', recordId: issue.id, payload });
    }
    if (dismissedQuantity > 0) {
      const payload = { quantity: dismissedQuantity, reason: dismissReason.trim() };
      mutations.push({ type: 'workwearIssue.dismiss', recordId: issue.id, payload });
    }
  }
  if (isDeactivated && worker.active) {
    const { id: recordId, version: baseVersion } = worker;
    mutations.push({ type: 'worker.update', recordId, baseVersion, payload: { active: false } });
  }
  return mutations;
}
