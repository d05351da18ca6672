import type { Mutation } from '@/api/types';

import { getReferencedIds } from '../reducers';
import { isFailedEntry, type OutboxEntry } from './types';

const URGENT_TYPE_PATTERN = /^inspection\.create$|\.(quarantine|retire)$/;

/** The records that the mutation creates or changes, as opposed to those that it only names. */
function getSubjectIds(mutation: Mutation): string[] {
  switch (mutation.type) {
    case 'inspection.create': {
      const { targetId, members = [], absentMemberIds = [] } = mutation.payload;
      return [
        mutation.recordId,
        targetId,
        ...members.flatMap((member) => [member.id, member.targetId]),
        ...absentMemberIds,
      ];
    }
    case 'kit.quarantine':
      return getReferencedIds(mutation);
    case 'handover.create': {
      const { itemIds, kitIds, workwear } = mutation.payload;
      return [mutation.recordId, ...itemIds, ...kitIds, ...workwear.map((line) => line.issueId)];
    }
    default:
      return 'itemId' in mutation.payload
        ? [mutation.recordId, mutation.payload.itemId]
        : [mutation.recordId];
  }
}

/**
 * The pending entries of one company that can be sent now. An entry waits while an earlier one that
 * changes a record which it names has failed, is deferred or waits itself. An inspection, quarantine
 * or retirement waits only for the create of its own target.
 */
export function selectSendableEntries(
  entries: readonly OutboxEntry[],
  deferredMutationIds: ReadonlySet<string> = new Set(),
): OutboxEntry[] {
  const blockedIds = new Set<string>();
  const uncreatedIds = new Set<string>();

  function isWaiting(mutation: Mutation): boolean {
    if (blockedIds.size === 0) return false;
    return URGENT_TYPE_PATTERN.test(mutation.type)
      ? getSubjectIds(mutation).some((id) => uncreatedIds.has(id))
      : getReferencedIds(mutation).some((id) => blockedIds.has(id));
  }

  const sendableEntries: OutboxEntry[] = [];
  for (const entry of entries) {
    const { mutation } = entry;
    if (entry.state === 'acknowledged') continue;
    if (isFailedEntry(entry) || deferredMutationIds.has(mutation.id) || isWaiting(mutation)) {
      for (const id of getSubjectIds(mutation)) blockedIds.add(id);
      if (mutation.type.endsWith('.create')) uncreatedIds.add(mutation.recordId);
    } else {
      sendableEntries.push(entry);
    }
  }
  return sendableEntries;
}
