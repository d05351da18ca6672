import type { Item } from '@/api/types';
import { compactSerial } from '@/lib/serial';
import { isBlank } from '@/lib/text';

import { MAX_SERIAL_COUNT, type SerialListResult } from './serialList';

const COUNTER_WIDTH = 3;

/** Numbers `itemCount` items as `<batchNumber>-001` and on, after the highest number among `modelItems`. */
export function numberBatchSerials(
  batchNumber: string,
  itemCount: number,
  modelItems: readonly Item[],
): SerialListResult {
  if (itemCount > MAX_SERIAL_COUNT) return { error: 'tooMany' };
  if (isBlank(batchNumber) || !Number.isInteger(itemCount) || itemCount < 1)
    return { error: 'invalidBatch' };

  const prefix = `${batchNumber.trim()}-`;
  const compactPrefix = compactSerial(prefix);
  const lastCounter = modelItems.reduce((highest, item) => {
    const serial = compactSerial(item.serial);
    const counter = serial.startsWith(compactPrefix) ? serial.slice(compactPrefix.length) : '';
    return /^\d{1,9}$/.test(counter) ? Math.max(highest, Number(counter)) : highest;
  }, 0);
  const serials = Array.from(
    { length: itemCount },
    (_, offset) => prefix + String(lastCounter + offset + 1).padStart(COUNTER_WIDTH, '0'),
  );
  return { serials };
}
