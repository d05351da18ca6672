import fc from 'fast-check';

import { isCalendarDate } from '@/lib/calendarDate';

import { EMPTY_CODE, formatRawCode, parseEquipmentCode } from './equipmentCode';

const GS = '\u001d';
const GTIN = '04012345678901';

const parseText = (text, format = 'dataMatrix') => parseEquipmentCode({ format, text });

describe('parseEquipmentCode', () => {
  it.each([
    ['plain text', ' 16 C 2368951 124\n', '16 C 2368951 124'],
    ['a number with leading zeros', '000123', '000123'],
    ['a number that starts with 01 but holds no GTIN', '0104012345678902', '0104012345678902'],
    ['the serial parameter of a URL', 'https://example.com/item?lang=en&SN=K%2D0098#top', 'K-0098'],
    ['the last path segment of a URL', 'https://example.com/p/21A0123456789/', '21A0123456789'],
    ['a GS1 code without a separator', `01${GTIN}21K-0098`, 'K-0098'],
    ['a GS1 code with a symbology identifier', `]d221K-0098${GS}01${GTIN}`, 'K-0098'],
    ['a GS1 code with an unknown element', `01${GTIN}240X21${GS}21K-0098`, 'K-0098'],
  ])('reads the serial from %s', (_, text, expectedSerial) => {
    expect(parseText(text)).toEqual({ ...EMPTY_CODE, serial: expectedSerial });
  });

  it.each([
    ['an element string', `01${GTIN}112603151736033110L7${GS}21000123`],
    ['the printed form', `(01) ${GTIN} (11) 260315 (17) 360331 (10) L7 (21) 000123`],
    ['a Digital Link', `https://id.example.com/01/${GTIN}/10/L7/21/000123?11=260315&17=360331`],
  ])('reads serial, batch and dates from %s', (_, text) => {
    expect(parseText(text)).toEqual({
      serial: '000123',
      batchNumber: 'L7',
      manufacturedOn: '2026-03-15',
      expiresOn: '2036-03-31',
    });
  });

  it('reads day 00 as the first day for manufacture and the last day for expiry', () => {
    expect(parseText(`01${GTIN}112602001736020021A1`)).toMatchObject({
      manufacturedOn: '2026-02-01',
      expiresOn: '2036-02-29',
    });
  });

  it('keeps the serial when a date does not exist', () => {
    expect(parseText(`01${GTIN}1126023021A1`)).toEqual({ ...EMPTY_CODE, serial: 'A1' });
  });

  it('reads a batch without a serial', () => {
    expect(parseText(`01${GTIN}10L7`)).toEqual({ ...EMPTY_CODE, batchNumber: 'L7' });
  });

  it.each([
    ['blank text', '  '],
    ['punctuation', '---'],
    ['several lines', 'A1\nB2'],
    ['text longer than a serial', 'A'.repeat(101)],
    ['a Wi-Fi login', 'WIFI:S:Depot;T:WPA;P:1234;;'],
    ['a product page', 'https://example.com/harness/astro-2'],
    ['a manual', 'https://example.com/manuals/20240115.pdf'],
    ['a malformed escape sequence', 'https://example.com/?sn=%E0%A4%A'],
    ['a GS1 code with a product number only', `01${GTIN}`],
  ])('finds no item in %s', (_, text) => {
    expect(parseText(text)).toBeUndefined();
  });

  it('finds no item in the retail barcode of the packaging', () => {
    expect(parseText(GTIN.slice(1), 'other')).toBeUndefined();
  });

  const fragment = fc.oneof(
    fc.constantFrom(GS, `01${GTIN}`, ']d2', '(21)', '10', '11', '17', '21', '00', '%', '?', '='),
    fc.constantFrom('https://example.com/', `/01/${GTIN}/`, 'sn=', '&', '/', '\n'),
    fc.stringMatching(/^\d{1,8}$/),
    fc.string({ unit: 'binary', maxLength: 8 }),
  );
  const anyText = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.array(fragment).map((fragments) => fragments.join('')),
  );

  it('never throws, and returns only values that an item can store', () => {
    fc.assert(
      fc.property(anyText, fc.constantFrom('dataMatrix', 'qr', 'other'), (text, format) => {
        const { serial, batchNumber, manufacturedOn, expiresOn } =
          parseText(text, format) ?? EMPTY_CODE;
        for (const value of [serial, batchNumber].filter(Boolean))
          expect(value).toMatch(/^[ -~]{1,100}$/);
        expect([manufacturedOn, expiresOn].filter(Boolean).every(isCalendarDate)).toBe(true);
      }),
      { numRuns: 3000 },
    );
  });

  it('returns any batch and serial that were encoded as GS1', () => {
    const identifier = fc.stringMatching(/^[A-Za-z0-9][A-Za-z0-9/._-]{0,19}$/);
    fc.assert(
      fc.property(identifier, identifier, (batchNumber, serial) => {
        const code = parseText(`01${GTIN}10${batchNumber}${GS}21${serial}`);
        expect(code).toMatchObject({ batchNumber, serial });
      }),
    );
  });
});

describe('formatRawCode', () => {
  it('shows a separator as a space', () => {
    expect(formatRawCode(`10L7${GS}21000123`)).toBe('10L7 21000123');
  });

  it('shortens a long text', () => {
    expect(formatRawCode('A'.repeat(3000))).toBe(`${'A'.repeat(200)}…`);
  });
});
