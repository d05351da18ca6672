import type { Membership, SyncScope, UnitManager } from '@/api/types';
import { COLLECTION_NAMES, removeRecords, type CompanyRecords } from '@/lib/companyRecords';
import { canReadWorkwear } from '@/lib/permissions';
import { getBranchUnitIds, getUnitPath } from '@/lib/unitTree';

import { getRecords, listMemberships, type FakeDatabase } from './database';

const WORKWEAR_COLLECTIONS = ['workwearStocks', 'workwearIssues', 'handovers'];

/** The part of `records` that the member may read. */
export function selectVisibleRecords(
  records: CompanyRecords,
  { role, unitId }: Membership,
): CompanyRecords {
  const branchUnitIds = unitId ? getBranchUnitIds(records, unitId) : undefined;

  function isInBranch(record: { id: string; unitId?: string | null; workerId?: string }): boolean {
    if (!branchUnitIds) return true;
    if (record.workerId)
      return branchUnitIds.has(records.workers.get(record.workerId)?.unitId ?? '');
    if (records.units.has(record.id)) return branchUnitIds.has(record.id);
    return record.unitId === undefined || branchUnitIds.has(record.unitId ?? '');
  }

  return COLLECTION_NAMES.reduce((visibleRecords, collection) => {
    const isReadable = canReadWorkwear(role) || !WORKWEAR_COLLECTIONS.includes(collection);
    const hiddenRecords = records[collection]
      .toArray()
      .filter((record) => !isReadable || !isInBranch(record));
    return removeRecords(
      visibleRecords,
      collection,
      hiddenRecords.map(({ id }) => id),
    );
  }, records);
}

export function containsRecord(records: CompanyRecords, recordId: string): boolean {
  return COLLECTION_NAMES.some((collection) => records[collection].has(recordId));
}

/** Returns a test for the ids of existing records that the member may not read. */
export function createHiddenRecordTest(database: FakeDatabase, membership: Membership) {
  const records = getRecords(database, membership.companyId);
  const visibleRecords = selectVisibleRecords(records, membership);
  return (recordId: string) =>
    containsRecord(records, recordId) && !containsRecord(visibleRecords, recordId);
}

export function listUnitManagers(database: FakeDatabase, companyId: string): UnitManager[] {
  return listMemberships(database, (membership) => membership.companyId === companyId).flatMap(
    ({ unitId, userId, name }) => (unitId && userId ? [{ unitId, userId, name: name ?? '' }] : []),
  );
}

export function buildScope(database: FakeDatabase, membership: Membership): SyncScope {
  const { companyId, role, unitId } = membership;
  const records = getRecords(database, companyId);
  const isHidden = createHiddenRecordTest(database, membership);
  return {
    role,
    unitId,
    ancestorUnits: (unitId ? getUnitPath(records, unitId).slice(0, -1) : []).map(
      ({ id, name }) => ({ id, name }),
    ),
    unitManagers: listUnitManagers(database, companyId).filter(
      (manager) => !isHidden(manager.unitId),
    ),
  };
}
