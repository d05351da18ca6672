import type { WorkwearStock } from '@/api/types';
import type { CompanyRecords } from '@/lib/companyRecords';
import { groupBy } from '@/lib/groupBy';
import { foldText, sortByText } from '@/lib/text';
import { toSearchText } from '@/lib/textSearch';

export type StockLevel = 'sufficient' | 'low' | 'empty';
export type StockFilter = 'all' | 'low' | 'empty';

/** One garment type with its sizes, smallest first. */
export interface Garment {
  garmentType: string;
  stocks: WorkwearStock[];
}

const LETTER_SIZES = ['xxs', 'xs', 's', 'm', 'l', 'xl', 'xxl', '2xl', 'xxxl', '3xl', '4xl', '5xl'];

/** A stock at its low-stock level fills at most this share of its bar. */
const LOW_LEVEL_BAR_FRACTION = 1 / 3;

function getSizeSortText({ size }: WorkwearStock): string {
  const letterIndex = LETTER_SIZES.indexOf(foldText(size));
  return letterIndex >= 0 ? `0 ${letterIndex}` : `1 ${size}`;
}

export function listGarments(stocks: CompanyRecords['workwearStocks']): Garment[] {
  const sortedStocks = sortByText(stocks.toArray(), getSizeSortText);
  const groups = groupBy(sortedStocks, (stock) => foldText(stock.garmentType));
  const garments = [...groups.values()].flatMap((sizes) =>
    sizes[0] ? { garmentType: sizes[0].garmentType, stocks: sizes } : [],
  );
  return sortByText(garments, (garment) => garment.garmentType);
}

export function findGarment(
  garments: readonly Garment[],
  garmentType: string | null | undefined,
): Garment | undefined {
  const key = foldText(garmentType ?? '');
  return garments.find((garment) => foldText(garment.garmentType) === key);
}

export function getStockLevel({ quantity, lowStockLevel }: WorkwearStock): StockLevel {
  if (quantity === 0) return 'empty';
  return lowStockLevel !== null && quantity <= lowStockLevel ? 'low' : 'sufficient';
}

/** The quantity of a full level bar. The sizes of a garment share it, so that their bars compare. */
export function getBarMaximum(stocks: readonly WorkwearStock[]): number {
  return Math.max(
    0,
    ...stocks.map(({ quantity, lowStockLevel }) =>
      Math.max(quantity, (lowStockLevel ?? 0) / LOW_LEVEL_BAR_FRACTION),
    ),
  );
}

/** `low` includes the empty sizes, because it lists what to order. */
function matchesFilter(stock: WorkwearStock, filter: StockFilter): boolean {
  const level = getStockLevel(stock);
  return filter === 'all' || level === filter || level === 'empty';
}

function splitWords(text: string): string[] {
  return toSearchText(text).split(/[\s-]+/);
}

/** Every word of `query` must be part of the garment type, or be the size. */
function matchesQuery(stock: WorkwearStock, query: string): boolean {
  const sizeWords = splitWords(stock.size);
  const [firstWord = '', ...otherWords] = splitWords(query);
  const typeWords = splitWords(stock.garmentType);
  // After the first word, "s" is the size S rather than a part of "shirt".
  const matchesLaterWord = (word: string) =>
    sizeWords.includes(word) ||
    (!LETTER_SIZES.includes(word) && typeWords.some((typeWord) => typeWord.startsWith(word)));
  return (
    (typeWords.some((typeWord) => typeWord.includes(firstWord)) || sizeWords.includes(firstWord)) &&
    otherWords.every(matchesLaterWord)
  );
}

/** The sections of the stock list, and how many sizes each filter would show for `query`. */
export function buildStockList(garments: readonly Garment[], query: string, filter: StockFilter) {
  const counts: Record<StockFilter, number> = { all: 0, low: 0, empty: 0 };
  const sections = garments.map(({ garmentType, stocks }) => {
    const matches = stocks.filter((stock) => matchesQuery(stock, query));
    for (const key of ['all', 'low', 'empty'] as const) {
      counts[key] += matches.filter((stock) => matchesFilter(stock, key)).length;
    }
    const barMaximum = getBarMaximum(stocks);
    const items = matches
      .filter((stock) => matchesFilter(stock, filter))
      .map((stock) => ({ stock, barMaximum }));
    return { key: garmentType, label: garmentType, items };
  });
  return { sections, counts };
}
