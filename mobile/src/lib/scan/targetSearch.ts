import type { Item, TargetType } from '@/api/types';
import type { CompanyRecords } from '@/lib/companyRecords';
import { searchItems } from '@/lib/itemSearch';
import { sortItems } from '@/lib/items/itemOrder';
import type { Target } from '@/lib/targets';
import { foldText, isBlank, sortByText } from '@/lib/text';

export function toItemTarget(record: Item): Target {
  return { targetType: 'item', record };
}

function searchByText<T>(values: readonly T[], query: string, getText: (value: T) => string): T[] {
  const words = foldText(query).split(/\s+/);
  const matches = values.filter((value) =>
    words.every((word) => foldText(getText(value)).includes(word)),
  );
  return sortByText(matches, getText);
}

function searchTargetsOfType(records: CompanyRecords, type: TargetType, query: string): Target[] {
  if (type === 'kit') {
    const kits = searchByText(records.kits.toArray(), query, (kit) => `${kit.name} ${kit.code}`);
    return kits.map((record) => ({ targetType: 'kit', record }));
  }
  if (type === 'fallSystem') {
    const systems = searchByText(records.fallSystems.toArray(), query, (system) => system.name);
    return systems.map((record) => ({ targetType: 'fallSystem', record }));
  }
  const items = isBlank(query) ? sortItems(records.items) : searchItems(records, query);
  return items.map(toItemTarget);
}

/** Returns the matches of each type in the order of `targetTypes`. A blank query matches everything. */
export function searchTargets(
  records: CompanyRecords,
  targetTypes: readonly TargetType[],
  query: string,
): Target[] {
  return targetTypes.flatMap((type) => searchTargetsOfType(records, type, query));
}

export const ALL_TARGET_TYPES: readonly TargetType[] = ['item', 'kit', 'fallSystem'];
