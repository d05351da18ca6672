import type { Mutation, StockMovement } from '@/api/types';
import type { CompanyRecords } from '@/lib/companyRecords';

/** `quantityAfter` and `actorName` are absent until the server has the movement. */
export type Movement = Omit<StockMovement, 'stockId' | 'quantityAfter' | 'actorName'> &
  Partial<Pick<StockMovement, 'quantityAfter' | 'actorName'>>;

type MovementFacts = Pick<Movement, 'kind' | 'quantityDelta'> & {
  note?: string | null;
  workerId?: string;
};

function findMovementFacts(
  records: CompanyRecords,
  mutation: Mutation,
  stockId: string,
): MovementFacts | undefined {
  const isOwnRecord = mutation.recordId === stockId;
  switch (mutation.type) {
    case 'workwearStock.create': {
      const { quantity } = mutation.payload;
      return isOwnRecord && quantity ? { kind: 'receive', quantityDelta: quantity } : undefined;
    }
    case 'workwearStock.adjust': {
      const { reason, quantityDelta, note } = mutation.payload;
      return isOwnRecord ? { kind: reason, quantityDelta, note } : undefined;
    }
    case 'workwearIssue.create': {
      const { quantity, workerId } = mutation.payload;
      if (mutation.payload.stockId !== stockId) return undefined;
      return { kind: 'issue', quantityDelta: -quantity, workerId };
    }
    case 'workwearIssue.return': {
      const issue = records.workwearIssues.get(mutation.recordId);
      const { quantity, reason } = mutation.payload;
      if (issue?.stockId !== stockId) return undefined;
      return { kind: 'return', quantityDelta: quantity, note: reason, workerId: issue.workerId };
    }
    case 'handover.create': {
      const { workwear, workerId } = mutation.payload;
      const line = workwear.find((candidate) => candidate.stockId === stockId);
      return line && { kind: 'issue', quantityDelta: -line.quantity, workerId };
    }
    default:
      return undefined;
  }
}

/** The movements that the unsent `mutations` will make in one stock, newest first. */
export function listPendingMovements(
  records: CompanyRecords,
  mutations: readonly Mutation[],
  stockId: string,
): Movement[] {
  const movements = mutations.flatMap((mutation) => {
    const facts = findMovementFacts(records, mutation, stockId);
    if (!facts) return [];
    const { kind, quantityDelta, note = null, workerId } = facts;
    const workerName = records.workers.get(workerId)?.fullName ?? null;
    return { id: mutation.id, at: mutation.occurredAt, kind, quantityDelta, note, workerName };
  });
  return movements.reverse();
}
