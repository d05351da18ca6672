import type { Item } from '@/api/types';

import type { CompanyRecords } from './companyRecords';
import { memoizeByIdentity, type RecordShard } from './records';
import { compactSerial } from './serial';
import { compareStrings, foldText } from './text';

interface SearchEntry {
  item: Item;
  serial: string;
  text: string;
}

interface SearchMatch {
  entry: SearchEntry;
  rank: number;
}

const getSearchEntries = memoizeByIdentity((shard: RecordShard<Item>): SearchEntry[] =>
  Array.from(shard.values(), (item) => {
    const serial = compactSerial(item.serial);
    const description = foldText(`${item.manufacturer} ${item.model} ${item.batchNumber ?? ''}`);
    return { item, serial, text: `${serial} ${description}` };
  }),
);

/** Lower is better; undefined is no match. */
function rankEntry(
  { serial, text }: SearchEntry,
  serialQuery: string,
  words: readonly string[],
): number | undefined {
  if (serial === serialQuery) return 0;
  if (serial.startsWith(serialQuery)) return 1;
  if (serial.includes(serialQuery)) return 2;
  return words.every((word) => text.includes(word)) ? 3 : undefined;
}

function listMatches(records: CompanyRecords, query: string): SearchMatch[] {
  const serialQuery = compactSerial(query);
  if (!serialQuery) return [];
  const words = foldText(query).split(/\s+/);

  const matches: SearchMatch[] = [];
  for (const shard of records.items.shards) {
    for (const entry of getSearchEntries(shard)) {
      const rank = rankEntry(entry, serialQuery, words);
      if (rank !== undefined) matches.push({ entry, rank });
    }
  }
  return matches;
}

/**
 * Returns the items whose serial contains `query`, ignoring case and spaces, then those that have each of its words
 * in their serial, manufacturer, model or batch number. An exact serial comes first. A blank query matches nothing.
 */
export function searchItems(records: CompanyRecords, query: string): Item[] {
  return listMatches(records, query)
    .sort(
      (first, second) =>
        first.rank - second.rank || compareStrings(first.entry.serial, second.entry.serial),
    )
    .map(({ entry }) => entry.item);
}

/** The matches of `searchItems` without the cost of sorting them, for a list that has its own order. */
export function findMatchingItems(records: CompanyRecords, query: string): ReadonlySet<Item> {
  return new Set(listMatches(records, query).map(({ entry }) => entry.item));
}
