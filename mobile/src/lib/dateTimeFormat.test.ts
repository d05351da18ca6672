import { createDateTimeFormat } from './dateTimeFormat';

const NodeDateTimeFormat = Intl.DateTimeFormat;

/** Makes `Intl` throw on `unknownTimeZone`, as Hermes does on a phone with older time zone data. */
function removeTimeZone(unknownTimeZone) {
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (options.timeZone === unknownTimeZone) throw new RangeError('Invalid timezone name!');
    return new NodeDateTimeFormat(locale, options);
  });
}

function formatHour(instant, timeZone) {
  const options = { timeZone, hour: '2-digit', hourCycle: 'h23' };
  return createDateTimeFormat('en-GB', options).format(new Date(instant));
}

afterEach(() => jest.restoreAllMocks());

describe('createDateTimeFormat', () => {
  it('follows the former name of a zone that the phone does not know', () => {
    removeTimeZone('Europe/Kyiv');

    // Other zones with these offsets start summer time on another day.
    expect(formatHour('2027-03-28T00:30:00Z', 'Europe/Kyiv')).toBe('02');
    expect(formatHour('2027-03-28T01:30:00Z', 'Europe/Kyiv')).toBe('04');
  });

  it('follows a zone with the same offsets when the unknown one has no other name', () => {
    removeTimeZone('America/Coyhaique');

    expect(formatHour('2027-01-15T12:00:00Z', 'America/Coyhaique')).toBe('09');
  });

  it("follows the phone's zone when the name is no IANA zone", () => {
    const format = createDateTimeFormat('en-GB', { timeZone: 'GMT+01:00' });

    expect(format.resolvedOptions().timeZone).toBe(
      new Intl.DateTimeFormat().resolvedOptions().timeZone,
    );
  });
});
