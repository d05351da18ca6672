import type { CollectionName, PullResponse, SyncRecords } from '@/api/types';
import { COLLECTION_NAMES, createCompanyRecords, type CompanyRecords } from '@/lib/companyRecords';
import type { IdentifiedRecord } from '@/lib/records';

import { getRevisions, requireMembership, type FakeRequest } from './database';
import { buildScope, selectVisibleRecords } from './scope';

interface Cursor {
  /** The epoch, role and branch that the cursor is valid for. */
  validity: string;
  /** The number of revisions that the phone has. */
  revisionCount: number;
  /** Between the pages of one pull: the revisions that it leads to, and the changes sent so far. */
  progress?: { revisionCount: number; offset: number };
}

interface Change {
  collection: CollectionName;
  id: string;
  /** Undefined for a removal. */
  record: IdentifiedRecord | undefined;
}

function listChanges(before: CompanyRecords, after: CompanyRecords): Change[] {
  return COLLECTION_NAMES.flatMap((collection) => {
    const ids = new Set(
      [...before[collection].toArray(), ...after[collection].toArray()].map(({ id }) => id),
    );
    return [...ids]
      .map((id) => ({ collection, id, record: after[collection].get(id) }))
      .filter(({ id, record }) => record !== before[collection].get(id));
  });
}

function groupRecords(changes: Change[]): SyncRecords {
  const entries = COLLECTION_NAMES.map((name) => [
    name,
    changes.flatMap(({ collection, record }) => (collection === name && record ? [record] : [])),
  ]);
  return Object.fromEntries(entries);
}

export function pullChanges(
  { database, getUserId }: FakeRequest,
  {
    companyId,
    since,
    pageSize,
  }: { companyId: string; since: string | undefined; pageSize: number },
): PullResponse {
  const userId = getUserId();
  const membership = requireMembership(database, userId, companyId);
  const revisions = getRevisions(database, companyId);
  const validity = [database.epoch, membership.id, membership.role, membership.unitId].join();
  const sentCursor: Cursor | undefined = since ? JSON.parse(since) : undefined;
  const cursor = sentCursor?.validity === validity ? sentCursor : { validity, revisionCount: 0 };
  const { revisionCount, offset } = cursor.progress ?? {
    revisionCount: revisions.length,
    offset: 0,
  };

  const getVisibleRecords = (count: number) =>
    selectVisibleRecords(revisions[count - 1]?.records ?? createCompanyRecords(), membership);
  const allChanges = listChanges(
    getVisibleRecords(cursor.revisionCount),
    getVisibleRecords(revisionCount),
  );
  const changes = allChanges.slice(offset, offset + pageSize);
  const hasMore = offset + pageSize < allChanges.length;
  const nextCursor: Cursor = hasMore
    ? { ...cursor, progress: { revisionCount, offset: offset + pageSize } }
    : { validity, revisionCount };

  return {
    cursor: JSON.stringify(nextCursor),
    epoch: database.epoch,
    hasMore,
    isFullResync: cursor !== sentCursor,
    scope: buildScope(database, membership),
    records: groupRecords(changes),
    removals: changes
      .filter(({ record }) => !record)
      .map(({ collection, id }) => ({ collection, id })),
    appliedMutationIds: (hasMore
      ? []
      : revisions.slice(cursor.revisionCount, revisionCount)
    ).flatMap(({ mutation }) => (mutation?.userId === userId ? [mutation.id] : [])),
  };
}
