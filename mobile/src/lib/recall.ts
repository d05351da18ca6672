import type { FieldErrorCode, Item, RecallCreatePayload } from '@/api/types';

import type { CompanyRecords } from './companyRecords';
import { checkRequiredText } from './fieldRules';
import { findItemsByModel } from './lookups';
import type { FieldChecks } from './refusal';
import { getModelKey } from './serial';
import { compareStrings } from './text';

export type RecallCriteria = Omit<RecallCreatePayload, 'note'>;
type RecallMatch = 'affected' | 'unaffected' | 'incomparable';

type RecallSubject = Pick<Item, 'manufacturer' | 'model' | 'serial' | 'manufacturedOn'>;
type Bound = string | null | undefined;

/** Separators are dropped first, so "21A 0001 000" and "21A0001000" both give 21, A, 0001000. */
function splitIntoRuns(serial: string): string[] {
  return (
    serial
      .toUpperCase()
      .replace(/[^A-Z0-9]/g, '')
      .match(/\d+|[A-Z]+/g) ?? []
  );
}

const isDigitRun = (run: string) => /^\d/.test(run);

/** Compares digits as numbers of any length by padding them, since they can exceed a safe integer. */
function compareRuns(first: string, second: string): number {
  const width = isDigitRun(first) ? Math.max(first.length, second.length) : 0;
  return compareStrings(first.padStart(width, '0'), second.padStart(width, '0'));
}

/** Returns undefined unless both serials have the same sequence of digit runs and letter runs. */
function compareSerials(first: string, second: string): number | undefined {
  const firstRuns = splitIntoRuns(first);
  const secondRuns = splitIntoRuns(second);
  const getLayout = (runs: string[]) => runs.map(isDigitRun).join();
  if (firstRuns.length === 0 || getLayout(firstRuns) !== getLayout(secondRuns)) return undefined;
  return (
    firstRuns
      .map((run, index) => compareRuns(run, secondRuns[index] ?? ''))
      .find((order) => order !== 0) ?? 0
  );
}

/** Ranges are inclusive, and an affected item is inside every range that `recall` gives. */
export function matchRecall(recall: RecallCriteria, item: RecallSubject): RecallMatch {
  if (getModelKey(recall) !== getModelKey(item)) return 'unaffected';
  if (recall.manufacturedFrom && item.manufacturedOn < recall.manufacturedFrom) return 'unaffected';
  if (recall.manufacturedTo && item.manufacturedOn > recall.manufacturedTo) return 'unaffected';
  if (!recall.serialFrom || !recall.serialTo) return 'affected';

  const fromOrder = compareSerials(item.serial, recall.serialFrom);
  const toOrder = compareSerials(item.serial, recall.serialTo);
  if (fromOrder === undefined || toOrder === undefined) return 'incomparable';
  return fromOrder >= 0 && toOrder <= 0 ? 'affected' : 'unaffected';
}

/** Retired items are left out. An incomparable serial needs a manual check. */
export function findRecalledItems(
  records: CompanyRecords,
  recall: RecallCriteria,
): { affected: Item[]; incomparable: Item[] } {
  const items = findItemsByModel(records, recall).filter((item) => !item.retiredOn);
  return {
    affected: items.filter((item) => matchRecall(recall, item) === 'affected'),
    incomparable: items.filter((item) => matchRecall(recall, item) === 'incomparable'),
  };
}

function checkUpperBound(
  from: Bound,
  to: Bound,
  compare: (from: string, to: string) => number | undefined,
): FieldErrorCode | undefined {
  if (!from) return undefined;
  if (!to) return 'required';
  const order = compare(from, to);
  if (order === undefined) return 'invalid';
  return order > 0 ? 'reversedRange' : undefined;
}

/** Each range has both bounds or neither. */
export function checkRecallFields(recall: RecallCriteria): FieldChecks {
  const { serialFrom, serialTo, manufacturedFrom, manufacturedTo } = recall;
  return {
    manufacturer: checkRequiredText(recall.manufacturer),
    model: checkRequiredText(recall.model),
    serialFrom: serialTo && !serialFrom ? 'required' : undefined,
    serialTo: checkUpperBound(serialFrom, serialTo, compareSerials),
    manufacturedFrom: manufacturedTo && !manufacturedFrom ? 'required' : undefined,
    manufacturedTo: checkUpperBound(manufacturedFrom, manufacturedTo, compareStrings),
  };
}
