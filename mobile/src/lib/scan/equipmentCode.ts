import type { ItemCreatePayload } from '@/api/types';
import type { Barcode } from '@/device/types';
import type { CalendarDate } from '@/lib/calendarDate';
import { MAX_SERIAL_LENGTH } from '@/lib/serial';

import { GS1_IDENTIFIERS, isGtin, parseGs1Date, parseGs1Fields, type Gs1Fields } from './gs1';

/** What a label says about one item. It has a serial, a batch number or both. */
export interface EquipmentCode {
  serial: string | null;
  batchNumber: string | null;
  manufacturedOn: CalendarDate | null;
  expiresOn: CalendarDate | null;
}

export const EMPTY_CODE: EquipmentCode = {
  serial: null,
  batchNumber: null,
  manufacturedOn: null,
  expiresOn: null,
};

/** Printable ASCII with a letter or digit. */
const IDENTIFIER_PATTERN = /^(?=.*[a-z0-9])[ -~]+$/i;
/** Codes that phones act on, such as a Wi-Fi login or a contact. */
const OTHER_CONTENT_PATTERN = /^(?:wifi|mailto|tel|sms|smsto|geo|mecard|begin|otpauth):|:\/\//i;
const URL_PATTERN = /^(?:https?:\/\/|www\.)[^/?#]*([^?#]*)(?:\?([^#]*))?/i;
const SERIAL_PARAMETERS = ['serial', 'serialnumber', 'serial_number', 'serialno', 'sn', 'id'];
/** Four digits and no dot tell a serial in a path from a page name such as `astro-2` or `manual.pdf`. */
const PATH_SERIAL_PATTERN = /^(?:[^.\d]*\d){4}[^.]*$/;

function toIdentifier(text: string | undefined): string | null {
  const trimmed = text?.trim() ?? '';
  return trimmed.length <= MAX_SERIAL_LENGTH && IDENTIFIER_PATTERN.test(trimmed) ? trimmed : null;
}

function toGs1Code(fields: Gs1Fields): EquipmentCode {
  return {
    serial: toIdentifier(fields.get(GS1_IDENTIFIERS.serial)),
    batchNumber: toIdentifier(fields.get(GS1_IDENTIFIERS.batchNumber)),
    manufacturedOn: parseGs1Date(fields.get(GS1_IDENTIFIERS.productionDate), 'first'),
    expiresOn: parseGs1Date(fields.get(GS1_IDENTIFIERS.expiryDate), 'last'),
  };
}

/** A malformed escape sequence gives an empty string. */
function decodeSegment(segment: string): string {
  try {
    return decodeURIComponent(segment);
  } catch {
    return '';
  }
}

function parseUrl(path: string, query: string): EquipmentCode {
  const segments = path.split('/').filter(Boolean).map(decodeSegment);
  const fields = new Map<string, string>();
  for (const parameter of query.split('&')) {
    const [name = '', value = ''] = parameter.split('=');
    fields.set(name.toLowerCase(), decodeSegment(value.replace(/\+/g, ' ')));
  }

  // A GS1 Digital Link: /01/<GTIN>/10/<batch>/21/<serial>?11=<date>
  const gtinIndex = segments.findIndex((name, index) => {
    return name === '01' && isGtin(segments[index + 1] ?? '');
  });
  if (gtinIndex >= 0) {
    for (let index = gtinIndex; index < segments.length; index += 2)
      fields.set(segments[index] ?? '', segments[index + 1] ?? '');
    return toGs1Code(fields);
  }

  const parameterSerial = SERIAL_PARAMETERS.map((name) => fields.get(name)).find(Boolean);
  const pathSerial = PATH_SERIAL_PATTERN.exec(segments.at(-1) ?? '')?.[0];
  return { ...EMPTY_CODE, serial: toIdentifier(parameterSerial ?? pathSerial) };
}

function parseText({ format, text }: Barcode): EquipmentCode {
  const gs1Fields = parseGs1Fields(text);
  if (gs1Fields) return toGs1Code(gs1Fields);
  const urlParts = URL_PATTERN.exec(text);
  if (urlParts) return parseUrl(urlParts[1] ?? '', urlParts[2] ?? '');
  // The retail barcode on the packaging is the same for every item of a model.
  const isRetailBarcode = format === 'other' && isGtin(text);
  if (isRetailBarcode || OTHER_CONTENT_PATTERN.test(text)) return EMPTY_CODE;
  return { ...EMPTY_CODE, serial: toIdentifier(text) };
}

/** Reads plain text, a URL or a GS1 code. Undefined when it identifies no item. Never throws. */
export function parseEquipmentCode({ format, text }: Barcode): EquipmentCode | undefined {
  const code = parseText({ format, text: text.trim() });
  return code.serial || code.batchNumber ? code : undefined;
}

export function toItemPrefill({
  serial,
  manufacturedOn,
  ...code
}: EquipmentCode): Partial<ItemCreatePayload> {
  return { ...code, serial: serial ?? undefined, manufacturedOn: manufacturedOn ?? undefined };
}

const MAX_DISPLAYED_LENGTH = 200;

/** The scanned text, shortened and with its control characters shown as spaces. */
export function formatRawCode(text: string): string {
  const characters = Array.from(text.replace(/\p{Cc}+/gu, ' ').trim());
  const suffix = characters.length > MAX_DISPLAYED_LENGTH ? '…' : '';
  return characters.slice(0, MAX_DISPLAYED_LENGTH).join('') + suffix;
}
