import type { Item } from '@/api/types';

import { foldText } from './text';

export type ModelIdentity = Pick<Item, 'manufacturer' | 'model'>;
export type SerialIdentity = Pick<Item, 'manufacturer' | 'model' | 'serial'>;

/** The API's limit for a serial or a batch number, in code points. */
export const MAX_SERIAL_LENGTH = 100;

const KEY_SEPARATOR = '\u0000';
const COMPACT_ASCII_PATTERN = /^[!-~]*$/;

export function getModelKey({ manufacturer, model }: ModelIdentity): string {
  return foldText(manufacturer) + KEY_SEPARATOR + foldText(model);
}

/** Two items with the same key are the same physical item. */
export function getSerialKey(identity: SerialIdentity): string {
  return getModelKey(identity) + KEY_SEPARATOR + foldText(identity.serial);
}

/** The form in which serials are searched: labels print spaces that their codes omit. */
export function compactSerial(serial: string): string {
  // Indexing calls this for every item, and most serials need only the first test.
  if (COMPACT_ASCII_PATTERN.test(serial)) return serial.toLowerCase();
  return foldText(serial.replace(/\s/g, ''));
}
