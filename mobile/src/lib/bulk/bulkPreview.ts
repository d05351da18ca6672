import type { Item, ItemCreatePayload } from '@/api/types';
import type { CalendarDate } from '@/lib/calendarDate';
import { checkItemDates } from '@/lib/fieldRules';
import { suggestExpiresOn, toItemPayload, type ItemForm } from '@/lib/items/itemForm';
import { toFieldRefusal } from '@/lib/refusal';
import { decodeSerialDate, isSameMonth } from '@/lib/scan/serialDate';
import { compactSerial, MAX_SERIAL_LENGTH } from '@/lib/serial';

import type { SerialCode } from './serialInput';

type SerialClash = 'registered' | 'repeated' | 'tooLong' | 'rounded' | 'dateConflict';

export interface PreviewRow {
  /** The position of the row's code in the input. */
  index: number;
  payload: ItemCreatePayload;
  /** Why the row is left out. */
  clash: SerialClash | undefined;
}

export interface BulkPreview {
  newRows: PreviewRow[];
  skippedRows: PreviewRow[];
  /** How many codes or serials give other dates than the form. */
  ownDateCount: number;
}

interface BulkPreviewInput {
  /** Must have passed validation, except for its serial. */
  form: ItemForm;
  codes: readonly SerialCode[];
  /** The registered items of the same model, retired ones included. */
  modelItems: readonly Item[];
  usesOwnDates: boolean;
  today: CalendarDate;
}

/** A long number as a spreadsheet displays it, such as `1.23457E+11`, has lost its last digits. */
const ROUNDED_NUMBER_PATTERN = /^\d(?:\.\d+)?E\+\d+$/i;

/** The dates that an item's own code or serial gives, where they differ from the form's. */
function findOwnDates(form: ItemForm, code: SerialCode, today: CalendarDate) {
  const ownDate =
    code.manufacturedOn ?? decodeSerialDate(form.manufacturer, code.serial, today)?.date;
  const hasOwnDate = ownDate !== undefined && !isSameMonth(ownDate, form.manufacturedOn);
  if (!hasOwnDate && (!code.expiresOn || code.expiresOn === form.expiresOn)) return undefined;

  const manufacturedOn = hasOwnDate ? ownDate : form.manufacturedOn;
  const followsServiceLife = form.expiresOn === suggestExpiresOn(form);
  const formExpiresOn = followsServiceLife
    ? suggestExpiresOn({ ...form, manufacturedOn })
    : form.expiresOn;
  return { manufacturedOn, expiresOn: code.expiresOn ?? formExpiresOn };
}

function checkPayload(payload: ItemCreatePayload, today: CalendarDate): SerialClash | undefined {
  if (Array.from(payload.serial).length > MAX_SERIAL_LENGTH) return 'tooLong';
  if (ROUNDED_NUMBER_PATTERN.test(payload.serial)) return 'rounded';
  return toFieldRefusal(checkItemDates(payload, today)) && 'dateConflict';
}

/** Splits `codes` into the items to create and those to leave out. Case and spaces do not make a serial new. */
export function buildBulkPreview(input: BulkPreviewInput): BulkPreview {
  const { form, codes, modelItems, usesOwnDates, today } = input;
  const clashBySerial = new Map<string, SerialClash>(
    modelItems.map((item) => [compactSerial(item.serial), 'registered']),
  );
  const preview: BulkPreview = { newRows: [], skippedRows: [], ownDateCount: 0 };

  codes.forEach((code, index) => {
    const serialKey = compactSerial(code.serial);
    const serialClash = clashBySerial.get(serialKey);
    const ownDates = serialClash ? undefined : findOwnDates(form, code, today);
    const payload = toItemPayload({
      ...form,
      ...(usesOwnDates && ownDates),
      serial: code.serial,
      batchNumber: code.batchNumber ?? form.batchNumber,
    });
    const clash = serialClash ?? checkPayload(payload, today);
    if (!clash) clashBySerial.set(serialKey, 'repeated');
    if (ownDates) preview.ownDateCount += 1;
    (clash ? preview.skippedRows : preview.newRows).push({ index, payload, clash });
  });
  return preview;
}
