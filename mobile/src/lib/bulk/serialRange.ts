import { foldText } from '@/lib/text';

import { MAX_SERIAL_COUNT, type SerialListResult } from './serialList';

const DIGITS_PATTERN = /^\d+$/;

function splitRuns(serial: string): string[] {
  return serial.trim().match(/\d+|\D+/g) ?? [];
}

/**
 * Lists the serials from `first` to `last`, which must differ in one number only. The rest of the
 * text and the number's leading zeros are those of `first`.
 */
export function expandSerialRange(first: string, last: string): SerialListResult {
  const firstRuns = splitRuns(first);
  const lastRuns = splitRuns(last);
  if (firstRuns.length === 0 || lastRuns.length === 0) return { error: 'empty' };
  if (firstRuns.length !== lastRuns.length) return { error: 'rangeMismatch' };

  const [counterIndex, ...otherIndexes] = firstRuns.flatMap((run, index) =>
    foldText(run) === foldText(lastRuns[index] ?? '') ? [] : [index],
  );
  if (counterIndex === undefined) return { serials: [first.trim()] };
  const firstDigits = firstRuns[counterIndex] ?? '';
  const lastDigits = lastRuns[counterIndex] ?? '';
  if (otherIndexes.length > 0 || !DIGITS_PATTERN.test(firstDigits + lastDigits))
    return { error: 'rangeMismatch' };

  // A serial can have more digits than a number holds exactly.
  const start = BigInt(firstDigits);
  const end = BigInt(lastDigits);
  const formatCounter = (value: bigint) => String(value).padStart(firstDigits.length, '0');
  if (end < start) return { error: 'reversedRange' };
  const serialCount = Number(end - start) + 1;
  if (serialCount > MAX_SERIAL_COUNT) return { error: 'tooMany' };
  if (formatCounter(end) !== lastDigits) return { error: 'rangeMismatch' };

  const prefix = firstRuns.slice(0, counterIndex).join('');
  const suffix = firstRuns.slice(counterIndex + 1).join('');
  const serials = Array.from(
    { length: serialCount },
    (_, offset) => prefix + formatCounter(start + BigInt(offset)) + suffix,
  );
  return { serials };
}
