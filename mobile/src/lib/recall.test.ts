import fc from 'fast-check';

import { buildCompanyRecords, buildItem, buildRecall } from '../../test/builders';
import { checkRecallFields, findRecalledItems, matchRecall } from './recall';

describe('matchRecall', () => {
  const recall = buildRecall({ serialFrom: '21A 0000000 000', serialTo: '21I 9999999 999' });

  it.each([
    ['21A 0000000 000', 'affected'],
    ['21c2368951124', 'affected'],
    ['21I 9999999 999', 'affected'],
    ['21J 0000000 000', 'unaffected'],
    ['20L 9999999 999', 'unaffected'],
    ['K-0098', 'incomparable'],
    ['---', 'incomparable'],
  ])('reads serial %s as %s', (serial, expected) => {
    expect(matchRecall(recall, buildItem({ serial }))).toBe(expected);
  });

  it('compares digits as numbers of any length', () => {
    const numberArbitrary = fc.bigInt({ min: 0n, max: 10n ** 25n });
    fc.assert(
      fc.property(numberArbitrary, numberArbitrary, numberArbitrary, (from, to, serial) => {
        const match = matchRecall(
          buildRecall({ serialFrom: `K-${from}`, serialTo: `K-${to}` }),
          buildItem({ serial: `K-00${serial}` }),
        );

        expect(match).toBe(from <= serial && serial <= to ? 'affected' : 'unaffected');
      }),
      { seed: 6 },
    );
  });

  it('affects the whole model, in any letter case, when no range is given', () => {
    expect(matchRecall(buildRecall({ model: ' SUMMIT pro' }), buildItem())).toBe('affected');
  });

  it('leaves another model unaffected', () => {
    expect(matchRecall(buildRecall({ model: 'Summit' }), buildItem())).toBe('unaffected');
  });

  it.each([
    ['2026-02-28', 'unaffected'],
    ['2026-03-01', 'affected'],
    ['2026-03-31', 'affected'],
    ['2026-04-01', 'unaffected'],
  ])('reads manufacture on %s as %s for a March recall', (manufacturedOn, expected) => {
    const marchRecall = buildRecall({
      manufacturedFrom: '2026-03-01',
      manufacturedTo: '2026-03-31',
    });

    expect(matchRecall(marchRecall, buildItem({ manufacturedOn }))).toBe(expected);
  });
});

describe('findRecalledItems', () => {
  it('lists incomparable serials apart and leaves out retired items', () => {
    const affected = buildItem({ serial: 'K-5' });
    const incomparable = buildItem({ serial: '5' });
    const items = [affected, incomparable, buildItem({ serial: 'K-6', retiredOn: '2027-01-01' })];

    expect(
      findRecalledItems(
        buildCompanyRecords({ items }),
        buildRecall({ serialFrom: 'K-1', serialTo: 'K-9' }),
      ),
    ).toEqual({ affected: [affected], incomparable: [incomparable] });
  });
});

describe('checkRecallFields', () => {
  it.each([
    [{ serialFrom: 'K-10', serialTo: 'K-9' }, { serialTo: 'reversedRange' }],
    [{ serialFrom: 'K-1', serialTo: '9' }, { serialTo: 'invalid' }],
    [{ serialFrom: 'K-1' }, { serialTo: 'required' }],
    [{ manufacturedTo: '2026-01-01' }, { manufacturedFrom: 'required' }],
    [
      { manufacturedFrom: '2026-02-01', manufacturedTo: '2026-01-01' },
      { manufacturedTo: 'reversedRange' },
    ],
  ])('refuses %j', (ranges, expected) => {
    expect(checkRecallFields(buildRecall(ranges))).toEqual(expected);
  });
});
