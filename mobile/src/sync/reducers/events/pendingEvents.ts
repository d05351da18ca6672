import type { HistoryEvent, Mutation } from '@/api/types';
import type { CompanyRecords } from '@/lib/companyRecords';

import { applyMutation } from '../dispatch';
import { clampToNow } from '../time';
import type { MutationContext } from '../types';
import { listActionEvents } from './actionEvents';
import { listEditEvents } from './editEvents';
import { listEquipmentEvents } from './equipmentEvents';

/**
 * Returns the events that the server will write for `mutation`, given the `records` before it. Their ids are local;
 * `mutationId` identifies the server's events that replace them.
 */
export function getPendingEvents(
  records: CompanyRecords,
  mutation: Mutation,
  context: MutationContext,
): HistoryEvent[] {
  const transition = { before: records, after: applyMutation(records, mutation, context) };
  const drafts = [
    ...listEditEvents(transition, mutation),
    ...listActionEvents(transition, mutation, context),
    ...listEquipmentEvents(transition, mutation),
  ];
  return drafts.map((draft, index) => ({
    id: `${mutation.id}:${index}`,
    companyId: context.companyId,
    mutationId: mutation.id,
    userId: context.userId,
    actorName: context.userName,
    at: clampToNow(mutation.occurredAt, context),
    receivedAt: context.now,
    detail: null,
    reason: null,
    changes: [],
    workerId: null,
    workerName: null,
    quantity: null,
    photoRef: null,
    inspection: null,
    ...draft,
  }));
}
