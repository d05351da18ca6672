import { getAllTimezones } from 'countries-and-timezones';

/** The zones with the offsets of `timeZone`. Its other names, such as `Europe/Kiev`, come first. */
function listEquivalentTimeZones(timeZone: string): string[] {
  const zones = Object.values(getAllTimezones({ deprecated: true }));
  const target = zones.find(({ name }) => name === timeZone);
  if (!target) return [];
  const matches = zones.filter(
    ({ utcOffset, dstOffset }) => utcOffset === target.utcOffset && dstOffset === target.dstOffset,
  );
  const aliases = matches.filter(
    ({ name, aliasOf }) => (aliasOf ?? name) === (target.aliasOf ?? target.name),
  );
  return [...aliases, ...matches].map(({ name }) => name);
}

function isTimeZoneSupported(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}

/**
 * Hermes takes its time zones from the operating system, and throws on a name that is newer than
 * the phone. Such a zone is replaced by an equivalent one, or else by the phone's own.
 */
export function createDateTimeFormat(
  locale: string,
  options: Intl.DateTimeFormatOptions & { timeZone: string },
): Intl.DateTimeFormat {
  const timeZone = isTimeZoneSupported(options.timeZone)
    ? options.timeZone
    : listEquivalentTimeZones(options.timeZone).find(isTimeZoneSupported);
  return new Intl.DateTimeFormat(locale, { ...options, timeZone });
}
