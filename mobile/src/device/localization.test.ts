import { localization } from './localization';

jest.mock('expo-localization', () => ({
  getLocales: () => [
    { languageTag: 'de-IT', regionCode: 'IT' },
    { languageTag: 'en-GB', regionCode: 'GB' },
  ],
  getCalendars: () => [{ timeZone: null }],
}));

test('getLanguageTags returns every preferred language in order', () => {
  expect(localization.getLanguageTags()).toEqual(['de-IT', 'en-GB']);
});

test('getRegionCode returns the region of the first locale', () => {
  expect(localization.getRegionCode()).toBe('IT');
});

test('getTimeZone returns UTC when the system reports no zone', () => {
  expect(localization.getTimeZone()).toBe('UTC');
});
