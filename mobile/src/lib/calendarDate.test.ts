import fc from 'fast-check';

import cases from '../../../testdata/due-date-and-status.json';
import {
  addCalendarDays,
  addCalendarMonths,
  countDaysBetween,
  getCalendarDateInZone,
  isCalendarDate,
} from './calendarDate';

const dateArbitrary = fc
  .integer({ min: 0, max: 20_000 })
  .map((days) => addCalendarDays('2000-01-01', days));

describe('getCalendarDateInZone', () => {
  it.each(cases.calendarDate)('reads $name', ({ instant, timeZone, expectedDate }) => {
    expect(getCalendarDateInZone(instant, timeZone)).toBe(expectedDate);
  });

  it('changes the date in the millisecond after midnight', () => {
    const instants = ['2027-01-10T22:59:59.999Z', '2027-01-10T23:00:00.000Z'];

    const dates = instants.map((instant) => getCalendarDateInZone(instant, 'Europe/Rome'));

    expect(dates).toEqual(['2027-01-10', '2027-01-11']);
  });
});

describe('isCalendarDate', () => {
  it('accepts 29 February of a leap year', () => {
    expect(isCalendarDate('2028-02-29')).toBe(true);
  });

  it.each(['2027-02-29', '2027-13-01', '2027', '2027-1-1', '2027-01-01T00:00:00Z', ''])(
    'rejects "%s"',
    (text) => {
      expect(isCalendarDate(text)).toBe(false);
    },
  );
});

describe('calendar arithmetic', () => {
  it('counts the days that were added, for any date', () => {
    fc.assert(
      fc.property(dateArbitrary, fc.integer({ min: -800, max: 800 }), (date, dayCount) => {
        expect(countDaysBetween(date, addCalendarDays(date, dayCount))).toBe(dayCount);
      }),
      { seed: 3 },
    );
  });

  it('never overflows into the following month when adding months', () => {
    const getMonthNumber = (date) => Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7));
    fc.assert(
      fc.property(dateArbitrary, fc.integer({ min: 1, max: 60 }), (date, monthCount) => {
        expect(getMonthNumber(addCalendarMonths(date, monthCount))).toBe(
          getMonthNumber(date) + monthCount,
        );
      }),
      { seed: 4, numRuns: 500 },
    );
  });
});
