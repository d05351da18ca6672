import {
  buildInspectionMutation,
  buildMutation,
  createTestId,
  TEST_COMPANY_ID,
  TEST_NOW,
  TEST_TODAY,
  TEST_USER_ID,
} from '../../../test/builders';
import { buildUnsentBatch, buildUnsentHandover } from './unsentRecords';

const user = { id: TEST_USER_ID, name: 'Sam Rivera' };
const toEntry = (mutation) => ({ companyId: TEST_COMPANY_ID, mutation });

describe('buildUnsentBatch', () => {
  const inspections = ['fit', 'unfit'].map((verdict) =>
    buildInspectionMutation(createTestId(), verdict, { snapshot: { language: 'en' } }),
  );
  const batch = buildMutation('inspectionBatch.create', createTestId(), {
    doneOn: TEST_NOW,
    inspectionIds: inspections.map(({ recordId }) => recordId),
    signatureRef: createTestId(),
    certificateRef: createTestId(),
  });

  it("lists the batch's inspections without the company's records", () => {
    const detail = buildUnsentBatch(user, toEntry(batch), inspections.map(toEntry));

    expect(detail.inspections).toMatchObject([{ verdict: 'fit' }, { verdict: 'unfit' }]);
  });

  it('returns undefined when one inspection is missing', () => {
    expect(buildUnsentBatch(user, toEntry(batch), [toEntry(inspections[0])])).toBeUndefined();
  });
});

test("buildUnsentHandover keeps the snapshot without the company's records", () => {
  const snapshot = { workerName: 'Ada Conti' };
  const mutation = buildMutation('handover.create', createTestId(), {
    workerId: createTestId(),
    issuedOn: TEST_TODAY,
    itemIds: [createTestId()],
    kitIds: [createTestId()],
    workwear: [{ issueId: createTestId(), stockId: createTestId(), quantity: 1 }],
    snapshot,
  });

  expect(buildUnsentHandover(user, toEntry(mutation))).toMatchObject({ snapshot });
});
