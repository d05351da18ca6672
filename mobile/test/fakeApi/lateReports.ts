import type { Item, Membership, Mutation } from '@/api/types';
import { putRecords } from '@/lib/companyRecords';
import { findDuplicateItem } from '@/lib/lookups';
import { getReferencedIds, remapItemId } from '@/sync/reducers';

import { addRevision, getRecords, getRevisions, type FakeDatabase } from './database';
import { containsRecord, createHiddenRecordTest, selectVisibleRecords } from './scope';

// What the server does with an inspection, quarantine or retirement whose records have changed since it was saved.

export const SAFETY_REPORT_PATTERN = /^inspection(Batch)?\.create$|\.(quarantine|retire)$/;

/** Returns the item as it was last stored, if it has been deleted. */
function findDeletedItem(database: FakeDatabase, companyId: string, id: string): Item | undefined {
  const versions = getRevisions(database, companyId).map(({ records }) => records.items.get(id));
  return versions.at(-1) ? undefined : versions.reverse().find(Boolean);
}

/** A report on a deleted item moves to the live item that has its serial. Without one, an inspection restores it. */
export function recoverTarget(
  database: FakeDatabase,
  companyId: string,
  mutation: Mutation,
): Mutation {
  const isInspection = mutation.type === 'inspection.create';
  if (!isInspection && mutation.type !== 'item.quarantine') return mutation;
  const targetId = isInspection ? mutation.payload.targetId : mutation.recordId;
  const deletedItem = findDeletedItem(database, companyId, targetId);
  if (!deletedItem) return mutation;
  const records = getRecords(database, companyId);
  const liveItem = findDuplicateItem(records, deletedItem);
  if (liveItem) return remapItemId(mutation, deletedItem.id, liveItem.id);
  const item = { ...deletedItem, tagUid: null, holderWorkerId: null, kitId: null, systemId: null };
  if (isInspection)
    addRevision(database, companyId, { records: putRecords(records, 'items', [item]) });
  return mutation;
}

/** Whether the company has or had the record. */
export function hasEverStored(database: FakeDatabase, companyId: string, id: string): boolean {
  return getRevisions(database, companyId).some(({ records }) => containsRecord(records, id));
}

function wasReadable(database: FakeDatabase, membership: Membership, recordId: string): boolean {
  const { userId, companyId } = membership;
  const memberships = [membership, ...database.formerMemberships].filter(
    (other) => other.userId === userId && other.companyId === companyId,
  );
  return getRevisions(database, companyId).some(({ records }) =>
    memberships.some((other) => containsRecord(selectVisibleRecords(records, other), recordId)),
  );
}

/**
 * Returns a safety report as it applies when some of its records have left the member's branch, and undefined for
 * any other mutation. Unlike the real server, this sets no time limit.
 */
export function findReportFromFormerScope(
  database: FakeDatabase,
  membership: Membership,
  mutation: Mutation,
): Mutation | undefined {
  if (membership.role !== 'manager' || !SAFETY_REPORT_PATTERN.test(mutation.type)) return undefined;
  const hiddenIds = getReferencedIds(mutation).filter(createHiddenRecordTest(database, membership));
  if (hiddenIds.length === 0 || !hiddenIds.every((id) => wasReadable(database, membership, id)))
    return undefined;
  if (mutation.type !== 'inspection.create') return mutation;

  const keepDefectsOpen = <Part extends { targetId: string }>(part: Part): Part =>
    hiddenIds.includes(part.targetId) ? { ...part, clearedDefectIds: [] } : part;
  const members = mutation.payload.members?.map(keepDefectsOpen);
  return { ...mutation, payload: { ...keepDefectsOpen(mutation.payload), members } };
}
