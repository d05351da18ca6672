import type { ServerFailure } from '@/api/ApiError';
import type { Mutation } from '@/api/types';

/**
 * `acknowledged`: the server has applied it, but the replica does not show that yet.
 * `conflict` (409) and `rejected` wait for the user's decision.
 */
type OutboxEntryState = 'pending' | 'acknowledged' | 'conflict' | 'rejected';

export interface OutboxEntry {
  /** The order of saving, across all of the user's companies. */
  sequence: number;
  companyId: string;
  /** Kept, like `recordLabel`, because the replica is purged when the membership ends. */
  companyName: string;
  /** The label of the record that the mutation is about. */
  recordLabel: string | null;
  mutation: Mutation;
  state: OutboxEntryState;
  /** Set in the states `conflict` and `rejected`. */
  failure?: ServerFailure;
  /** Set on a replay after a server restore: until this instant, an unknown target is retried. */
  replayUntil?: string;
  /** The `instanceId`s of the drafts that this save completed. */
  completedDraftIds?: string[];
}

/** An applied mutation that is kept so that it can be pushed again after a server restore. */
export interface RetainedEntry extends OutboxEntry {
  /** The server database that is known to contain the mutation. */
  epoch: string;
  expiresAt: string;
}

export type FailedEntry = OutboxEntry & { state: 'conflict' | 'rejected' };

export function isFailedEntry(entry: OutboxEntry): entry is FailedEntry {
  return entry.state === 'conflict' || entry.state === 'rejected';
}
