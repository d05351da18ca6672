import type { TFunction } from 'i18next';

import type { Item } from '@/api/types';
import type { CompanyRecords } from '@/lib/companyRecords';
import { findItemsByHolder } from '@/lib/lookups';
import { isItemDue, type StatusWindow } from '@/lib/status';
import { getBranchUnitIds, getUnitLabel } from '@/lib/unitTree';

/** The server's limit for one certificate. */
export const MAX_BATCH_ITEM_COUNT = 2000;

/** What the inspector expects to find. Any other item can be inspected too. */
export type BatchScope =
  | { kind: 'unit'; unitId: string }
  | { kind: 'worker'; workerId: string }
  | { kind: 'items'; itemIds: string[] }
  | { kind: 'due' }
  | { kind: 'none' };

function findScopeItems(
  records: CompanyRecords,
  scope: BatchScope,
  window: StatusWindow,
): readonly Item[] {
  switch (scope.kind) {
    case 'unit': {
      const unitIds = getBranchUnitIds(records, scope.unitId);
      return records.items.toArray().filter(({ unitId }) => unitIds.has(unitId));
    }
    case 'worker':
      return findItemsByHolder(records, scope.workerId);
    case 'items':
      return scope.itemIds.flatMap((id) => records.items.get(id) ?? []);
    case 'due':
      return records.items.toArray().filter((item) => isItemDue(item, window));
    case 'none':
      return [];
  }
}

/** Unordered, and without retired items. */
export function findExpectedItems(
  records: CompanyRecords,
  scope: BatchScope,
  window: StatusWindow,
): Item[] {
  return findScopeItems(records, scope, window).filter(({ retiredOn }) => !retiredOn);
}

export function getScopeLabel(
  t: TFunction<'batch'>,
  records: CompanyRecords,
  scope: BatchScope,
): string {
  const unitName = scope.kind === 'unit' && getUnitLabel(records, scope.unitId);
  const workerName = scope.kind === 'worker' && records.workers.get(scope.workerId)?.fullName;
  return unitName || workerName || t(`scope.${scope.kind}.title`);
}
