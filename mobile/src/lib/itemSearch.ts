import type { Item } from '@/api/types';

import type { CompanyRecords } from './companyRecords';
import { groupBy } from './groupBy';
import { indexSerials } from './lookups';
import { memoizeByIdentity, type RecordShard } from './records';
import { compactSerial } from './serial';
import { compareStrings } from './text';
import { toSearchText } from './textSearch';

/** More equally good matches than this stay unsorted: the user types on, and sorting would delay that. */
const MAX_SORTED_COUNT = 2_000;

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

/** Builds what a search reads of `shard`, ahead of its first use. */
export function indexItemShard(shard: RecordShard<Item>): void {
  getSearchEntries(shard);
  indexSerials(shard);
}

function containsEveryWord({ serial, description }: SearchEntry, words: readonly string[]) {
  for (const word of words) {
    if (!description.includes(word) && !serial.includes(word)) return false;
  }
  return true;
}

function partitionEntries(records: CompanyRecords, query: string) {
  const serialQuery = compactSerial(query);
  const words = toSearchText(query).split(/\s+/);
  const matches: SearchEntry[] = [];
  const others: SearchEntry[] = [];
  for (const shard of records.items.shards) {
    for (const entry of getSearchEntries(shard)) {
      const isMatch = containsEveryWord(entry, words) || entry.serial.includes(serialQuery);
      (isMatch ? matches : others).push(entry);
    }
  }
  return { matches, others };
}

/** Lower is better. */
function rankSerial(serial: string, serialQuery: string): number {
  if (serial === serialQuery) return 0;
  if (serial.startsWith(serialQuery)) return 1;
  return serial.includes(serialQuery) ? 2 : 3;
}

function sortBySerial(entries: SearchEntry[]): SearchEntry[] {
  if (entries.length > MAX_SORTED_COUNT) return entries;
  return entries.sort((first, second) => compareStrings(first.serial, second.serial));
}

/**
 * Returns the items whose serial contains `query`, ignoring case and spaces, then those that have each of its words
 * in their serial, manufacturer, model or batch number. An exact serial comes first. A blank query matches nothing.
 */
export function searchItems(records: CompanyRecords, query: string): Item[] {
  const serialQuery = compactSerial(query);
  if (!serialQuery) return [];
  const { matches } = partitionEntries(records, query);
  const matchesByRank = groupBy(matches, ({ serial }) => rankSerial(serial, serialQuery));
  const groups = [...matchesByRank.keys()]
    .sort((first, second) => first - second)
    .map((rank) => sortBySerial(matchesByRank.get(rank) ?? []));
  return ([] as SearchEntry[]).concat(...groups).map(({ item }) => item);
}

/**
 * Returns a test of whether an item of `records` is a result of `searchItems`, for a list that has its own order.
 * `query` must not be blank.
 */
export function createItemTextMatcher(
  records: CompanyRecords,
  query: string,
): (item: Item) => boolean {
  const { matches, others } = partitionEntries(records, query);
  // Filling the set is most of the cost, so it holds the smaller part.
  const holdsMatches = matches.length <= others.length;
  const items = new Set((holdsMatches ? matches : others).map(({ item }) => item));
  return (item) => items.has(item) === holdsMatches;
}
