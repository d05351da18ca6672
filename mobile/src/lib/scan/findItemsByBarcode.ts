import type { Item } from '@/api/types';
import type { Barcode } from '@/device/types';
import type { CompanyRecords } from '@/lib/companyRecords';
import { findItemsBySerial } from '@/lib/lookups';
import { createRecordIndex } from '@/lib/records';
import { compactSerial } from '@/lib/serial';
import { getItemLabel } from '@/lib/targets';
import { sortByText } from '@/lib/text';

import { parseEquipmentCode, type EquipmentCode } from './equipmentCode';

interface BarcodeMatch {
  /** Undefined when the text is not an equipment code. */
  code: EquipmentCode | undefined;
  /** Ordered by model and serial. */
  items: Item[];
  /** The code names `items[0]` and no other item, so the user need not choose. */
  isExact: boolean;
}

const itemsByBatch = createRecordIndex<Item>((item) => compactSerial(item.batchNumber ?? ''));

function isOfOtherBatch({ batchNumber }: Item, code: EquipmentCode | undefined): boolean {
  if (!batchNumber || !code?.batchNumber) return false;
  return compactSerial(batchNumber) !== compactSerial(code.batchNumber);
}

/** Finds items by the code's serial or, for equipment that is marked with a batch only, by its batch. */
export function findItemsByBarcode(records: CompanyRecords, barcode: Barcode): BarcodeMatch {
  const code = parseEquipmentCode(barcode);
  // A stored serial may be the whole text, even one that looks like a URL or a GS1 code.
  const wholeTextMatches = findItemsBySerial(records, barcode.text);
  const serialMatches =
    wholeTextMatches.length > 0 ? wholeTextMatches : findItemsBySerial(records, code?.serial ?? '');
  if (serialMatches.length > 0) {
    const items = sortByText(serialMatches, getItemLabel);
    const isExact = items.length === 1 && !items.some((item) => isOfOtherBatch(item, code));
    return { code, items, isExact };
  }

  // A lone plain value may be a batch number. Beside a serial, the batch identifies nothing.
  const hasBothNumbers = code?.serial && code.batchNumber;
  const batchNumber = hasBothNumbers ? '' : (code?.batchNumber ?? code?.serial ?? '');
  const batchMatches = itemsByBatch.findAll(records.items, compactSerial(batchNumber));
  return { code, items: sortByText(batchMatches, getItemLabel), isExact: false };
}
