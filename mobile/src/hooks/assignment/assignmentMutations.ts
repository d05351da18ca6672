import type { HoldableTarget } from '@/lib/workers/assignable';
import type { MutationInput } from '@/sync/enqueue';

export function listAssignMutations(
  targets: readonly HoldableTarget[],
  workerId: string,
): MutationInput[] {
  return targets.map(({ targetType, record }) => ({
    type: `${targetType}.assign`,
    recordId: record.id,
    payload: { workerId },
  }));
}

export function listReturnMutations(targets: readonly HoldableTarget[]): MutationInput[] {
  return targets.map(({ targetType, record }) => ({
    type: `${targetType}.return`,
    recordId: record.id,
    payload: {},
  }));
}
