import type { TFunction } from 'i18next';

import type { Item, Recall } from '@/api/types';
import type { Formats } from '@/i18n/formats';
import type { CompanyRecords } from '@/lib/companyRecords';
import { joinDetails } from '@/lib/equipment/targetDisplay';
import { findRecalledItems, matchRecall, type RecallCriteria } from '@/lib/recall';
import { sortByText } from '@/lib/text';

/** The items of a stored recall, as they are now. Retired items are left out. */
export interface RecallItems {
  /** Their serials cannot be compared with the range, and nobody has quarantined or excluded them. */
  unchecked: Item[];
  quarantined: Item[];
  /** Inside the ranges or found affected by a manual check, and returned to service by an inspection. */
  cleared: Item[];
}

function hasRecallDefect(item: Item): boolean {
  return item.openDefects.some((defect) => defect.kind === 'recall');
}

const isConfirmed = (recall: Recall, item: Item) => recall.confirmedItemIds?.includes(item.id);

/** Whether an item whose serial cannot be compared with the range has had no decision yet. */
function needsManualCheck(recall: Recall, item: Item): boolean {
  const isChecked = isConfirmed(recall, item) || recall.excludedItemIds.includes(item.id);
  return !isChecked && !hasRecallDefect(item);
}

/** Items that a worker holds come first, because they have to be collected. */
export function sortRecalledItems(items: readonly Item[]): Item[] {
  const sortedItems = sortByText(items, (item) => item.serial);
  return [
    ...sortedItems.filter((item) => item.holderWorkerId),
    ...sortedItems.filter((item) => !item.holderWorkerId),
  ];
}

export function groupRecallItems(records: CompanyRecords, recall: Recall): RecallItems {
  const { affected, incomparable } = findRecalledItems(records, recall);
  const confirmed = incomparable.filter((item) => isConfirmed(recall, item));
  return {
    unchecked: incomparable.filter((item) => needsManualCheck(recall, item)),
    quarantined: [...affected, ...incomparable].filter(hasRecallDefect),
    cleared: [...affected, ...confirmed].filter((item) => !hasRecallDefect(item)),
  };
}

export function countHolders(items: readonly Item[]): number {
  return new Set(items.flatMap((item) => item.holderWorkerId ?? [])).size;
}

/** The recalls of the item's model whose serial range has to be compared with its label by hand. */
export function listUncheckedRecalls(recalls: readonly Recall[], item: Item): Recall[] {
  if (item.retiredOn) return [];
  return recalls.filter(
    (recall) => matchRecall(recall, item) === 'incomparable' && needsManualCheck(recall, item),
  );
}

export function describeRecallRanges(
  t: TFunction<'safety'>,
  { formatDate }: Formats,
  { serialFrom, serialTo, manufacturedFrom, manufacturedTo }: RecallCriteria,
): string {
  const ranges = joinDetails(
    serialFrom && serialTo && t('recall.serialRange', { from: serialFrom, to: serialTo }),
    manufacturedFrom &&
      manufacturedTo &&
      t('recall.dateRange', { from: formatDate(manufacturedFrom), to: formatDate(manufacturedTo) }),
  );
  return ranges || t('recall.wholeModel');
}
