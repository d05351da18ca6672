import { buildInspectionSummary, createTestId, TEST_USER_ID } from '../../test/builders';
import { canVoidInspection } from './permissions';

describe('canVoidInspection', () => {
  it('allows the author and an admin, and nobody else', () => {
    const inspection = buildInspectionSummary();

    expect(canVoidInspection('inspector', TEST_USER_ID, inspection)).toBe(true);
    expect(canVoidInspection('admin', createTestId(), inspection)).toBe(true);
    expect(canVoidInspection('manager', createTestId(), inspection)).toBe(false);
  });

  it.each([{ isVoid: true }, { parentInspectionId: createTestId() }])(
    'refuses an inspection with %j',
    (facts) => {
      expect(canVoidInspection('admin', TEST_USER_ID, buildInspectionSummary(facts))).toBe(false);
    },
  );
});
