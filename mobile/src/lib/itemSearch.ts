import type { Item } from '@/api/types';

import type { CompanyRecords } from './companyRecords';
import { memoizeByIdentity, type RecordShard } from './records';
import { compactSerial } from './serial';
import { compareStrings } from './text';
import { toSearchText } from './textSearch';

interface SearchEntry {
  item: Item;
  serial: string;
  description: string;
}

const getSearchEntries = memoizeByIdentity((shard: RecordShard<Item>): SearchEntry[] =>
  [...shard.values()].map((item) => ({
    item,
    serial: compactSerial(item.serial),
    description: toSearchText(`${item.manufacturer} ${item.model} ${item.batchNumber ?? ''}`),
  })),
);

function containsEveryWord({ serial, description }: SearchEntry, words: readonly string[]) {
  for (const word of words) {
    if (!description.includes(word) && !serial.includes(word)) return false;
  }
  return true;
}

function listMatches(records: CompanyRecords, query: string): SearchEntry[] {
  const serialQuery = compactSerial(query);
  if (!serialQuery) return [];
  const words = toSearchText(query).split(/\s+/);

  const matches: SearchEntry[] = [];
  for (const shard of records.items.shards) {
    for (const entry of getSearchEntries(shard)) {
      if (containsEveryWord(entry, words) || entry.serial.includes(serialQuery))
        matches.push(entry);
    }
  }
  return matches;
}

/** Lower is better. */
function rankSerial(serial: string, serialQuery: string): number {
  if (serial === serialQuery) return 0;
  if (serial.startsWith(serialQuery)) return 1;
  return serial.includes(serialQuery) ? 2 : 3;
}

/**
 * Returns the items whose serial contains `query`, ignoring case and spaces, then those that have each of its words
 * in their serial, manufacturer, model or batch number. An exact serial comes first. A blank query matches nothing.
 */
export function searchItems(records: CompanyRecords, query: string): Item[] {
  const serialQuery = compactSerial(query);
  return listMatches(records, query)
    .map(({ item, serial }) => ({ item, serial, rank: rankSerial(serial, serialQuery) }))
    .sort(
      (first, second) => first.rank - second.rank || compareStrings(first.serial, second.serial),
    )
    .map(({ item }) => item);
}

/** The matches of `searchItems` without the cost of sorting them, for a list that has its own order. */
export function findMatchingItems(records: CompanyRecords, query: string): ReadonlySet<Item> {
  return new Set(listMatches(records, query).map(({ item }) => item));
}
