import {
  buildCompanyRecords,
  buildWorker,
  buildWorkwearIssue,
  buildWorkwearStock,
} from '../../../test/builders';
import { suggestStockId } from './issueHistory';

const worker = buildWorker();
const medium = buildWorkwearStock({ size: 'M' });
const large = buildWorkwearStock({ size: 'L' });

function suggestFor(workwearIssues, sizes = [medium, large]) {
  return suggestStockId(buildCompanyRecords({ workwearIssues }), worker.id, sizes);
}

describe('suggestStockId', () => {
  test('suggests the size of the latest issue', () => {
    const issues = [
      buildWorkwearIssue(worker, large, { issuedOn: '2025-05-01' }),
      buildWorkwearIssue(worker, medium, { issuedOn: '2026-05-01' }),
    ];

    expect(suggestFor(issues)).toBe(medium.id);
  });

  test('suggests the size that the worker kept when another came back the same day', () => {
    const issues = [
      buildWorkwearIssue(worker, large, { returnedQuantity: 1, state: 'returned' }),
      buildWorkwearIssue(worker, medium),
    ];

    expect(suggestFor(issues)).toBe(medium.id);
  });

  test('suggests nothing when only another worker had the garment', () => {
    expect(suggestFor([buildWorkwearIssue(buildWorker(), large)])).toBeNull();
  });

  test('suggests the only size of a garment', () => {
    expect(suggestFor([], [large])).toBe(large.id);
  });
});
