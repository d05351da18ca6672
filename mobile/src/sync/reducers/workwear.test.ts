import {
  applyAccepted,
  buildCompanyRecords,
  buildItem,
  buildMutation,
  buildWorker,
  buildWorkwearIssue,
  buildWorkwearStock,
  createTestId,
  getRefusal,
  TEST_TODAY,
} from '../../../test/builders';

const worker = buildWorker();
const stock = buildWorkwearStock({ quantity: 5 });
const issue = buildWorkwearIssue(worker, stock, { quantity: 3 });
const item = buildItem();
const records = buildCompanyRecords({
  workers: [worker],
  workwearStocks: [stock],
  workwearIssues: [issue],
  items: [item],
});
const getStockQuantity = (current) => current.workwearStocks.get(stock.id).quantity;

describe('issuing workwear', () => {
  const buildIssue = (quantity) =>
    buildMutation('workwearIssue.create', createTestId(), {
      workerId: worker.id,
      stockId: stock.id,
      quantity,
      issuedOn: TEST_TODAY,
    });

  it('leaves 3 of 5 after issuing 2', () => {
    expect(getStockQuantity(applyAccepted(records, buildIssue(2)))).toBe(3);
  });

  it('refuses 6 of 5 and says how many are left', () => {
    expect(getRefusal(records, buildIssue(6))).toMatchObject({
      code: 'insufficientStock',
      availableQuantity: 5,
    });
  });

  it.each([0, -1, 1.5])('refuses a quantity of %d', (quantity) => {
    expect(getRefusal(records, buildIssue(quantity)).fields).toHaveProperty('quantity');
  });
});

describe('closing an issue', () => {
  const buildReturn = (quantity) => buildMutation('workwearIssue.return', issue.id, { quantity });
  const buildDismissal = (quantity) =>
    buildMutation('workwearIssue.dismiss', issue.id, { quantity });

  it('adds returned garments to stock, and not dismissed ones', () => {
    expect(getStockQuantity(applyAccepted(records, buildReturn(1), buildDismissal(2)))).toBe(6);
  });

  it.each([
    [[buildReturn(2)], { state: 'issued', returnedOn: null }],
    [[buildReturn(1), buildDismissal(2)], { state: 'returned', returnedOn: TEST_TODAY }],
    [[buildDismissal(3)], { state: 'dismissed', returnedOn: TEST_TODAY }],
  ])('sets the state from what is outstanding (%#)', (mutations, expected) => {
    expect(applyAccepted(records, ...mutations).workwearIssues.get(issue.id)).toMatchObject(
      expected,
    );
  });

  it('refuses to return a garment that was dismissed', () => {
    expect(getRefusal(applyAccepted(records, buildDismissal(2)), buildReturn(2)).code).toBe(
      'quantityExceedsIssue',
    );
  });
});

describe('stock', () => {
  it('refuses a second row for the same garment and size in another letter case', () => {
    expect(
      getRefusal(
        records,
        buildMutation('workwearStock.create', createTestId(), { garmentType: 'SHIRT', size: 'm' }),
      ).code,
    ).toBe('duplicateStock');
  });

  it('refuses a correction below zero', () => {
    expect(
      getRefusal(
        records,
        buildMutation('workwearStock.adjust', stock.id, { quantityDelta: -6, reason: 'correct' }),
      ).code,
    ).toBe('insufficientStock');
  });

  it('refuses to delete an empty row while garments are outstanding', () => {
    const emptied = applyAccepted(
      records,
      buildMutation('workwearStock.adjust', stock.id, { quantityDelta: -5, reason: 'correct' }),
    );

    expect(getRefusal(emptied, buildMutation('workwearStock.delete', stock.id, {})).code).toBe(
      'stockInUse',
    );
  });
});

describe('handover.create', () => {
  const buildHandover = (itemIds, quantities) =>
    buildMutation('handover.create', createTestId(), {
      workerId: worker.id,
      issuedOn: TEST_TODAY,
      itemIds,
      kitIds: [],
      workwear: quantities.map((quantity) => ({
        issueId: createTestId(),
        stockId: stock.id,
        quantity,
      })),
    });

  it('assigns the equipment and issues the workwear', () => {
    const handover = buildHandover([item.id], [2]);

    const updated = applyAccepted(records, handover);

    expect(updated.items.get(item.id).holderWorkerId).toBe(worker.id);
    expect(updated.workwearIssues.get(handover.payload.workwear[0].issueId)).toMatchObject({
      quantity: 2,
      handoverId: handover.recordId,
    });
  });

  it('refuses two lines that exceed the stock together', () => {
    expect(getRefusal(records, buildHandover([], [3, 3])).code).toBe('insufficientStock');
  });

  it('refuses a handover without lines', () => {
    expect(getRefusal(records, buildHandover([], [])).fields).toEqual({ itemIds: 'required' });
  });
});
