import { foldText } from './text';

/** Keeps the values whose texts hold every word of `query`, whatever the letter case. */
export function filterByQuery<Value>(
  values: readonly Value[],
  query: string,
  getTexts: (value: Value) => (string | null | undefined)[],
): readonly Value[] {
  if (query.trim() === '') return values;
  const words = foldText(query).split(/\s+/);
  return values.filter((value) => {
    const text = foldText(getTexts(value).join(' '));
    return words.every((word) => text.includes(word));
  });
}
