import {
  buildCompanyRecords,
  buildDefect,
  buildItem,
  buildKit,
  buildWorker,
  TEST_TODAY,
} from '../../../test/builders';
import { addGarment, assessHandover, EMPTY_DRAFT } from './handoverDraft';

const worker = buildWorker();

function assess(records, targets, recipient = worker) {
  const draft = { targetIds: targets.map(({ id }) => id), workwear: [] };
  const companyRecords = buildCompanyRecords({ workers: [recipient], ...records });
  return assessHandover(companyRecords, recipient.id, draft, TEST_TODAY);
}

describe('assessHandover', () => {
  test('accepts a usable item that the worker already holds', () => {
    const item = buildItem({ holderWorkerId: worker.id });

    expect(assess({ items: [item] }, [item]).blocker).toBeUndefined();
  });

  test('refuses an out-of-service item although the worker already holds it', () => {
    const item = buildItem({ holderWorkerId: worker.id, openDefects: [buildDefect()] });

    expect(assess({ items: [item] }, [item]).equipment[0].refusal.code).toBe('outOfService');
  });

  test('refuses a kit with an overdue member', () => {
    const kit = buildKit();
    const member = buildItem({ kitId: kit.id, nextDueOn: '2027-01-01' });

    expect(assess({ items: [member], kits: [kit] }, [kit]).equipment[0].refusal.code).toBe(
      'overdue',
    );
  });

  test('blocks signing when a line names a deleted item', () => {
    expect(assess({}, [buildItem()]).blocker).toBe('refusedLine');
  });

  test('blocks signing for an inactive worker', () => {
    const item = buildItem();

    expect(assess({ items: [item] }, [item], buildWorker({ active: false })).blocker).toBe(
      'workerInactive',
    );
  });

  test('blocks signing above 200 items', () => {
    const items = Array.from({ length: 201 }, () => buildItem());

    expect(assess({ items }, items).blocker).toBe('tooLarge');
  });
});

test('addGarment adds to the line of the same stock', () => {
  const draft = addGarment(EMPTY_DRAFT, { stockId: 'shirt', quantity: 1 });

  expect(addGarment(draft, { stockId: 'shirt', quantity: 2 }).workwear).toEqual([
    { stockId: 'shirt', quantity: 3 },
  ]);
});
