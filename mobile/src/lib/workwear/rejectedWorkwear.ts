import type { Mutation, MutationByType } from '@/api/types';

export type EditableMutation = MutationByType['workwearIssue.create' | 'handover.create'];

/** Whether the outbox `entry` is an issue or a handover that the server refused. */
export function isRejectedWorkwear<Entry extends { state: string; mutation: Mutation }>(
  entry: Entry,
): entry is Entry & { mutation: EditableMutation } {
  const { type } = entry.mutation;
  const isEditable = type === 'workwearIssue.create' || type === 'handover.create';
  return isEditable && (entry.state === 'rejected' || entry.state === 'conflict');
}
