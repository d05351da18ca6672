import { findFitBlocker } from './verdict';

describe('findFitBlocker', () => {
  it.each([
    [['pass', 'na'], undefined],
    [['pass', 'fail'], 'failedPoint'],
    [[undefined, 'fail'], 'failedPoint'],
    [['pass', undefined], 'unansweredPoint'],
    [['na', 'na'], 'noPassedPoint'],
    [[], 'noPassedPoint'],
  ])('reads %j as %s', (outcomes, expected) => {
    expect(findFitBlocker(outcomes)).toBe(expected);
  });

  it('blocks a fit verdict when the item has expired', () => {
    expect(findFitBlocker(['pass'], true)).toBe('expired');
  });
});
