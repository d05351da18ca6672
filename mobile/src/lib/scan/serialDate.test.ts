import fc from 'fast-check';

import { isCalendarDate } from '@/lib/calendarDate';

import { TEST_TODAY } from '../../../test/builders';
import { decodeSerialDate } from './serialDate';

describe('decodeSerialDate', () => {
  it.each([
    ['Petzl', '16 C 2368951 124', '2016-03-01', 'month'],
    [' PETZL ', '26l2368951124', '2026-12-01', 'month'],
    ['Petzl', '12 020 AA 2365', '2012-01-20', 'day'],
    ['DMM Wales', '081001450A', '2008-04-09', 'day'],
    ['DMM', '983651450A', '1998-12-31', 'day'],
  ])('decodes the %s serial %s as %s', (manufacturer, serial, date, precision) => {
    expect(decodeSerialDate(manufacturer, serial, TEST_TODAY)).toEqual({ date, precision });
  });

  it.each([
    ['the manufacturer is another', 'Altura', '16 C 2368951 124'],
    ['the manufacturer is blank', '', '081001450A'],
    ['the layout is that of the other manufacturer', 'DMM', '16 C 2368951 124'],
    ['the month letter is past L', 'Petzl', '16 M 2368951 124'],
    ['the year is before the month letters began', 'Petzl', '12 C 2368951 124'],
    ['the day is 0', 'DMM', '080001450A'],
    ['the day is past the end of the year', 'DMM', '093661450A'],
    ['the date is in the future', 'Petzl', '27 B 2368951 124'],
  ])('gives no date when %s', (_, manufacturer, serial) => {
    expect(decodeSerialDate(manufacturer, serial, TEST_TODAY)).toBeUndefined();
  });

  it('never throws, and never gives an invalid or future date', () => {
    const serial = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.stringMatching(/^(\d{2}[A-Z]\d{10}|\d{5}[A-Z]{2}\d{4}|\d{9}[A-Z])$/),
    );
    fc.assert(
      fc.property(fc.constantFrom('Petzl', 'DMM'), serial, (manufacturer, text) => {
        const date = decodeSerialDate(manufacturer, text, TEST_TODAY)?.date ?? TEST_TODAY;
        return isCalendarDate(date) && date <= TEST_TODAY;
      }),
      { numRuns: 2000 },
    );
  });
});
