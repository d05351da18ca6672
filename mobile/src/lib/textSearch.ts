import { foldText, isBlank } from './text';

const NON_ASCII_PATTERN = /[^ -~]+/g;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;

/** Drops letter case and accents, so that "tomas" finds "Tomáš". */
export function toSearchText(text: string): string {
  return foldText(text).replace(NON_ASCII_PATTERN, (letters) =>
    letters.normalize('NFD').replace(COMBINING_MARK_PATTERN, ''),
  );
}

/** Returns a test of whether a result of `toSearchText` contains every word of `query`. */
export function createQueryMatcher(query: string): (searchText: string) => boolean {
  const words = toSearchText(query).split(/\s+/);
  return (searchText) => words.every((word) => searchText.includes(word));
}

/** Keeps the values whose texts hold every word of `query`, whatever the letter case and accents. */
export function filterByQuery<Value>(
  values: readonly Value[],
  query: string,
  getTexts: (value: Value) => (string | null | undefined)[],
): readonly Value[] {
  if (isBlank(query)) return values;
  const isMatch = createQueryMatcher(query);
  return values.filter((value) => isMatch(toSearchText(getTexts(value).join(' '))));
}
