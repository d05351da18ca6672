import cases from '../../../testdata/due-date-and-status.json';
import { getSerialKey } from './serial';

describe('getSerialKey', () => {
  it.each(cases.serialKey)('follows the shared case: $name', ({ first, second, expectedEqual }) => {
    expect(getSerialKey(first) === getSerialKey(second)).toBe(expectedEqual);
  });
});
