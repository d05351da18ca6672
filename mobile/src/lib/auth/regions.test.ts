import { listCountryOptions, listTimeZoneOptions } from './regions';

describe('listCountryOptions', () => {
  it('names a country in the given language', () => {
    expect(listCountryOptions('it')).toContainEqual({ value: 'DE', label: 'Germania' });
  });

  it('sorts an accented initial with its base letter', () => {
    const codes = listCountryOptions('en').map(({ value }) => value);

    expect(codes.indexOf('AX')).toBeLessThan(codes.indexOf('BS'));
  });
});

describe('listTimeZoneOptions', () => {
  it('describes a linked zone by its country', () => {
    expect(listTimeZoneOptions('Europe/Rome', 'en')).toContainEqual(
      expect.objectContaining({ value: 'Europe/Amsterdam', description: 'Netherlands' }),
    );
  });

  it.each(['UTC', 'Europe/Rome'])('lists the current zone %s once', (timeZone) => {
    const options = listTimeZoneOptions(timeZone, 'en');

    expect(options.filter(({ value }) => value === timeZone)).toHaveLength(1);
  });
});
