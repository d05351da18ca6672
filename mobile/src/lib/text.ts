const ASCII_PATTERN = /^[ -~]*$/;

/** Drops what uniqueness rules ignore: surrounding whitespace, Unicode composition and letter case. */
export function foldText(text: string): string {
  const trimmed = text.trim();
  // Hermes normalizes through a native call, which is too slow to make for every item.
  if (ASCII_PATTERN.test(trimmed)) return trimmed.toLowerCase();
  // Upper-casing first gives letters with two lower-case spellings, such as ß and ss, one form.
  return trimmed.normalize('NFC').toUpperCase().toLowerCase();
}

export function isBlank(text: string | null | undefined): boolean {
  return !text?.trim();
}

/** Orders by code unit, which suits dates and folded keys and is far faster on Hermes than a collator. */
export function compareStrings(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

const NUMBER_SORT_WIDTH = 12;

/** A key under which `compareStrings` ignores case and puts "Bay 2" before "Bay 10". */
export function getSortKey(text: string): string {
  return foldText(text).replace(/\d+/g, (digits) => digits.padStart(NUMBER_SORT_WIDTH, '0'));
}

/** Returns a copy in the order of `getSortKey`, computing each key once. */
export function sortByText<T>(values: readonly T[], getText: (value: T) => string): T[] {
  return values
    .map((value) => ({ value, sortKey: getSortKey(getText(value)) }))
    .sort((first, second) => compareStrings(first.sortKey, second.sortKey))
    .map(({ value }) => value);
}
