import type { ErrorCode, Mutation } from '@/api/types';

import { selectSendableEntries } from '../outbox/dependencies';
import { isFailedEntry, type OutboxEntry } from '../outbox/types';
import { getReferencedIds } from '../reducers';

/** `blocked`: pending, but held back until the user decides on an earlier change to the same record. */
export type ChangeState = 'conflict' | 'rejected' | 'blocked' | 'pending';

export interface WaitingChange {
  entry: OutboxEntry;
  state: ChangeState;
}

/** `entries` are unacknowledged, in the order of saving, and may belong to several companies. */
export function listWaitingChanges(entries: readonly OutboxEntry[]): WaitingChange[] {
  const companyIds = [...new Set(entries.map((entry) => entry.companyId))];
  const sendableEntries = new Set(
    companyIds.flatMap((id) =>
      selectSendableEntries(entries.filter((entry) => entry.companyId === id)),
    ),
  );
  return entries.map((entry) => {
    if (isFailedEntry(entry)) return { entry, state: entry.state };
    return { entry, state: sendableEntries.has(entry) ? 'pending' : 'blocked' };
  });
}

function countBlockedChanges(entries: readonly OutboxEntry[]): number {
  return listWaitingChanges(entries).filter(({ state }) => state === 'blocked').length;
}

/** How many pending changes are held back by `entry` alone. */
export function countDependentChanges(entries: readonly OutboxEntry[], entry: OutboxEntry): number {
  const otherEntries = entries.filter((other) => other !== entry);
  return countBlockedChanges(entries) - countBlockedChanges(otherEntries);
}

/** Whether equipment that `mutation` takes out of use looks usable again without it. */
export function isSafetyRestriction(mutation: Mutation): boolean {
  if (mutation.type === 'inspection.create') return mutation.payload.verdict === 'unfit';
  return mutation.type === 'recall.create' || /\.(quarantine|retire)$/.test(mutation.type);
}

const UNUSABLE_CODES: readonly ErrorCode[] = [
  'outOfService',
  'overdue',
  'expired',
  'washLimitExceeded',
  'retired',
];

/** Whether `entry` gave a worker equipment that the server knows to be unusable. */
export function isUnsafeAssignment({ mutation, failure }: OutboxEntry): boolean {
  const isAssignment = mutation.type === 'handover.create' || mutation.type.endsWith('.assign');
  return isAssignment && UNUSABLE_CODES.some((code) => code === failure?.code);
}

/** Whether discarding `entry` drops a restriction: its own, or one on the item that it creates. */
export function dropsSafetyRestriction(
  entries: readonly OutboxEntry[],
  entry: OutboxEntry,
): boolean {
  const { type, recordId } = entry.mutation;
  if (type !== 'item.create') return isSafetyRestriction(entry.mutation);
  return entries.some(
    ({ mutation }) =>
      isSafetyRestriction(mutation) && getReferencedIds(mutation).includes(recordId),
  );
}

/** Whether `mutation` belongs on the detail screen of `recordId`. */
export function isChangeOfRecord(mutation: Mutation, recordId: string): boolean {
  const { payload } = mutation;
  return (
    mutation.recordId === recordId ||
    ('targetId' in payload && payload.targetId === recordId) ||
    ('itemId' in payload && payload.itemId === recordId)
  );
}
