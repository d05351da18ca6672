import type { Worker } from '@/api/types';
import { listReturnMutations } from '@/hooks/assignment/assignmentMutations';
import type { LeaverForm, LeaverGarment } from '@/lib/handover/leaver';
import type { HoldableTarget } from '@/lib/workers/assignable';
import type { MutationInput } from '@/sync/enqueue';

export function buildLeaverMutations(
  worker: Worker,
  equipment: readonly HoldableTarget[],
  garments: readonly LeaverGarment[],
  { excludedIds, dismissReason, isDeactivated }: LeaverForm,
): MutationInput[] {
  const mutations = listReturnMutations(
    equipment.filter(({ record }) => !excludedIds.includes(record.id)),
  );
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
