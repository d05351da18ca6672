import {
  buildCompanyRecords,
  buildInspectionMutation,
  buildItem,
  buildMutation,
  buildUnit,
  buildWorker,
  buildWorkwearIssue,
  buildWorkwearStock,
  createTestId,
  getRefusal,
  TEST_COMPANY_ID,
  TEST_TODAY,
  TEST_UNIT_ID,
} from '../../../test/builders';

const branch = buildUnit({ parentId: TEST_UNIT_ID });
const subUnit = buildUnit({ parentId: branch.id });
const [insideItem, outsideItem] = [
  buildItem({ unitId: subUnit.id }),
  buildItem({ tagUid: '04A1B2C3' }),
];
const [insideWorker, outsideWorker] = [buildWorker({ unitId: branch.id }), buildWorker()];
const stock = buildWorkwearStock();
const outsideIssue = buildWorkwearIssue(outsideWorker, stock);
const records = buildCompanyRecords({
  units: [branch, subUnit],
  items: [insideItem, outsideItem],
  workers: [insideWorker, outsideWorker],
  workwearStocks: [stock],
  workwearIssues: [outsideIssue],
});
const manager = { role: 'manager', branchUnitId: branch.id };

describe('roles', () => {
  it.each([
    [
      'inspection.create',
      insideItem.id,
      buildInspectionMutation(insideItem.id, 'fit').payload,
      ['admin', 'manager', 'inspector'],
    ],
    ['item.retire', insideItem.id, { reason: 'other' }, ['admin', 'manager', 'inspector']],
    ['item.assign', insideItem.id, { workerId: insideWorker.id }, ['admin', 'manager']],
    ['worker.update', insideWorker.id, { active: false }, ['admin', 'manager']],
    [
      'workwearIssue.create',
      createTestId(),
      { workerId: insideWorker.id, stockId: stock.id, quantity: 1, issuedOn: TEST_TODAY },
      ['admin', 'manager'],
    ],
    [
      'recall.create',
      createTestId(),
      { manufacturer: 'Altura', model: 'Summit Pro' },
      ['admin', 'inspector'],
    ],
    ['recall.delete', createTestId(), {}, ['admin']],
    ['unit.update', subUnit.id, { name: 'Roof' }, ['admin']],
    ['workwearStock.adjust', stock.id, { quantityDelta: 1, reason: 'receive' }, ['admin']],
    ['checklist.delete', createTestId(), {}, ['admin']],
    ['company.update', TEST_COMPANY_ID, { name: 'Renamed' }, ['admin']],
  ])('accepts %s only from the permitted roles', (type, recordId, payload, expectedRoles) => {
    const acceptedRoles = [{ role: 'admin' }, manager, { role: 'inspector' }]
      .filter((context) => !getRefusal(records, buildMutation(type, recordId, payload), context))
      .map(({ role }) => role);

    expect(acceptedRoles).toEqual(expectedRoles);
  });
});

describe("a manager's branch", () => {
  it.each([
    buildInspectionMutation(outsideItem.id, 'fit'),
    buildMutation('item.update', insideItem.id, { unitId: TEST_UNIT_ID }),
    buildMutation('item.assign', insideItem.id, { workerId: outsideWorker.id }),
    buildMutation('workwearIssue.return', outsideIssue.id, { quantity: 1 }),
  ])('refuses $type when it names a record outside', (mutation) => {
    expect(getRefusal(records, mutation, manager)).toEqual({ code: 'forbidden' });
  });

  it.each([
    [
      'duplicateSerial',
      buildMutation('item.update', insideItem.id, { serial: outsideItem.serial }),
    ],
    [
      'tagInUse',
      buildMutation('tag.bind', insideItem.id, {
        targetType: 'item',
        tagUid: outsideItem.tagUid,
        rebind: true,
      }),
    ],
  ])('refuses with %s without naming the record outside', (code, mutation) => {
    expect(getRefusal(records, mutation, manager)).toMatchObject({
      code,
      relatedRecord: undefined,
    });
  });
});
