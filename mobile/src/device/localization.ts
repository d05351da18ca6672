import { getCalendars, getLocales } from 'expo-localization';

import type { Localization } from './types';

export const localization: Localization = {
  getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
  getRegionCode: () => getLocales()[0].regionCode,
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
};
