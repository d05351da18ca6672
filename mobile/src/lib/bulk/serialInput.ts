import type { Item } from '@/api/types';
import { EMPTY_CODE, type EquipmentCode } from '@/lib/scan/equipmentCode';

import { numberBatchSerials } from './batchSerials';
import { parsePastedSerials } from './pastedSerials';
import type { SerialListError, SerialListResult } from './serialList';
import { expandSerialRange } from './serialRange';

export const SERIAL_METHODS = ['range', 'list', 'scan', 'batch'] as const;

export type SerialCode = EquipmentCode & { serial: string };

/** What was entered for every method, so that trying another one loses nothing. */
export interface SerialInput {
  method: (typeof SERIAL_METHODS)[number];
  firstSerial: string;
  lastSerial: string;
  pastedText: string;
  scannedCodes: readonly SerialCode[];
  batchNumber: string;
  batchItemCount: number;
}

export const EMPTY_SERIAL_INPUT: SerialInput = {
  method: 'range',
  firstSerial: '',
  lastSerial: '',
  pastedText: '',
  scannedCodes: [],
  batchNumber: '',
  batchItemCount: 10,
};

type SerialCodesResult = { codes: readonly SerialCode[] } | { error: SerialListError };

function listTypedSerials(input: SerialInput, modelItems: readonly Item[]): SerialListResult {
  if (input.method === 'range') return expandSerialRange(input.firstSerial, input.lastSerial);
  if (input.method === 'list') return parsePastedSerials(input.pastedText);
  return numberBatchSerials(input.batchNumber, input.batchItemCount, modelItems);
}

/** The serials of the chosen method. `modelItems` are the registered items of the same model. */
export function listSerialCodes(
  input: SerialInput,
  modelItems: readonly Item[],
): SerialCodesResult {
  if (input.method === 'scan')
    return input.scannedCodes.length > 0 ? { codes: input.scannedCodes } : { error: 'empty' };
  const result = listTypedSerials(input, modelItems);
  if ('error' in result) return result;
  const batchNumber = input.method === 'batch' ? input.batchNumber.trim() : null;
  return { codes: result.serials.map((serial) => ({ ...EMPTY_CODE, serial, batchNumber })) };
}
