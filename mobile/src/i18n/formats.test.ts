import { createFormats } from './formats';

const options = { language: 'en', timeZone: 'Europe/Rome', today: '2027-01-15' };
const english = createFormats(options);
const italian = createFormats({ ...options, language: 'it' });

describe('createFormats', () => {
  it('names the month in the chosen language', () => {
    expect(italian.formatDate('2027-01-01', 'long')).toBe('1 gennaio 2027');
  });

  it.each([
    ['2027-09-03', '3 Sep'],
    ['2028-01-03', '3 Jan 2028'],
  ])('shortens %s to "%s", keeping the year only when it is another one', (date, expectedText) => {
    expect(english.formatShortDate(date)).toBe(expectedText);
  });

  it.each([
    ['2027-01-09', '6 days ago'],
    ['2027-01-14', 'yesterday'],
    ['2027-01-15', 'today'],
    ['2027-01-16', 'tomorrow'],
    ['2027-01-27', 'in 12 days'],
  ])('describes %s as "%s"', (date, expectedText) => {
    expect(english.formatRelativeDay(date)).toBe(expectedText);
  });

  it('shows an instant on the date that it has in the time zone', () => {
    expect(english.formatRecentInstant('2027-01-14T23:05:00Z')).toBe('today 00:05');
  });

  it('shows the full date of an instant that is older than yesterday', () => {
    expect(english.formatRecentInstant('2026-07-04T08:14:00Z')).toBe('4 Jul 2026, 10:14');
  });

  it('groups digits as the language does', () => {
    expect([english.formatNumber(20000), italian.formatNumber(20000)]).toEqual([
      '20,000',
      '20.000',
    ]);
  });
});
