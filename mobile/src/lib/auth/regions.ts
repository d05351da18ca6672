import { getAllTimezones } from 'countries-and-timezones';
import englishCountries from 'i18n-iso-countries/langs/en.json';
import italianCountries from 'i18n-iso-countries/langs/it.json';

import type { Language } from '@/api/types';
import { toSearchText } from '@/lib/textSearch';

import { sortByText } from '../text';

// Hermes has neither Intl.DisplayNames nor Intl.supportedValuesOf, so both lists come from packages.

interface RegionOption {
  value: string;
  label: string;
  description?: string;
}

/** By ISO 3166-1 alpha-2 code. Of several names, the first is the official one. */
const COUNTRY_NAMES: Record<Language, Record<string, string | string[]>> = {
  en: englishCountries.countries,
  it: italianCountries.countries,
};

/** These countries are looked up by their last, common name. */
const COMMON_NAME_CODES = ['CN', 'TW'];

/** Matches `Area/City` names, and leaves out legacy ones such as `US/Eastern`. */
const CITY_ZONE_PATTERN =
  /^(Africa|America|Antarctica|Arctic|Asia|Atlantic|Australia|Europe|Indian|Pacific)\//;

export function isCountryCode(code: string | null): code is string {
  return code !== null && code in COUNTRY_NAMES.en;
}

function getCountryName(code: string, language: Language): string {
  const names = [COUNTRY_NAMES[language][code]].flat();
  return names.at(COMMON_NAME_CODES.includes(code) ? -1 : 0) ?? code;
}

export function listCountryOptions(language: Language): RegionOption[] {
  const options = Object.keys(COUNTRY_NAMES.en).map((code) => ({
    value: code,
    label: getCountryName(code, language),
  }));
  return sortByText(options, ({ label }) => toSearchText(label));
}

export function getTimeZoneLabel(timeZone: string): string {
  return timeZone.replaceAll('_', ' ');
}

/** Includes `currentTimeZone`, since a phone may report a zone such as `UTC`. */
export function listTimeZoneOptions(currentTimeZone: string, language: Language): RegionOption[] {
  // The package counts links such as `Europe/Amsterdam` as deprecated.
  const options: RegionOption[] = Object.values(getAllTimezones({ deprecated: true }))
    .filter(({ name }) => CITY_ZONE_PATTERN.test(name))
    .map(({ name, countries }) => ({
      value: name,
      label: getTimeZoneLabel(name),
      description: countries.map((code) => getCountryName(code, language)).join(', '),
    }));
  if (!options.some(({ value }) => value === currentTimeZone))
    options.push({ value: currentTimeZone, label: getTimeZoneLabel(currentTimeZone) });
  return sortByText(options, ({ label }) => label);
}
