import type { MutationByType } from '@/api/types';
import { isFailedEntry, type OutboxEntry } from '@/sync/outbox/types';

export type RejectedWorkwearEntry = OutboxEntry & {
  mutation: MutationByType['workwearIssue.create' | 'handover.create'];
};

/** Whether `entry` is an issue or a handover that the server refused, which its user can edit. */
export function isRejectedWorkwear(entry: OutboxEntry): entry is RejectedWorkwearEntry {
  const { type } = entry.mutation;
  return isFailedEntry(entry) && (type === 'workwearIssue.create' || type === 'handover.create');
}
