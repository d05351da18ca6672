import cases from '../../../testdata/due-date-and-status.json';
import { computeNextDueOn } from './dueDate';

describe('computeNextDueOn', () => {
  it.each(cases.nextDueOn)('follows the shared case: $name', (testCase) => {
    expect(computeNextDueOn(testCase)).toBe(testCase.expectedNextDueOn);
  });
});
