import fc from 'fast-check';

import { expandSerialRange } from './serialRange';

describe('expandSerialRange', () => {
  it.each([
    ['keeps the padding', 'K-0098', 'K-0100', ['K-0098', 'K-0099', 'K-0100']],
    ['lets an unpadded number grow', 'K9', 'K10', ['K9', 'K10']],
    ['keeps a suffix', '081001450A', '081001451A', ['081001450A', '081001451A']],
    ['counts a number in the middle', '26-08/3', '26-09/3', ['26-08/3', '26-09/3']],
    ['ignores case and surrounding spaces', ' K-1', 'k-2 ', ['K-1', 'K-2']],
    ['gives one serial for equal ends', 'K-1', 'K-1', ['K-1']],
    [
      'counts past the precision of a number',
      '90071992547409930',
      '90071992547409931',
      ['90071992547409930', '90071992547409931'],
    ],
  ])('%s', (_, first, last, serials) => {
    expect(expandSerialRange(first, last)).toEqual({ serials });
  });

  it('accepts exactly 1,000 serials', () => {
    expect(expandSerialRange('K-0001', 'K-1000').serials).toHaveLength(1000);
  });

  it.each([
    ['K-0001', 'K-1001', 'tooMany'],
    ['1', '9'.repeat(90), 'tooMany'],
    ['K-0147', 'K-0098', 'reversedRange'],
    ['K-0098', 'M-0147', 'rangeMismatch'],
    ['K-0098', '0147', 'rangeMismatch'],
    ['K-0098', 'K-147', 'rangeMismatch'],
    ['K-01A', 'K-01C', 'rangeMismatch'],
    ['K-0098', ' ', 'empty'],
  ])('refuses %s to %s as %s', (first, last, error) => {
    expect(expandSerialRange(first, last)).toEqual({ error });
  });

  it('never throws, and gives distinct serials', () => {
    const serial = fc.oneof(fc.string(), fc.stringMatching(/^[ K-]{0,2}\d{0,3}[ A]?\d?$/));
    fc.assert(
      fc.property(serial, serial, (first, last) => {
        const { serials = [] } = expandSerialRange(first, last);
        return new Set(serials).size === serials.length;
      }),
      { numRuns: 2000 },
    );
  });
});
