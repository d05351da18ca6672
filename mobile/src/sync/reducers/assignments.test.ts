import {
  applyAccepted,
  buildCompanyRecords,
  buildDefect,
  buildItem,
  buildKit,
  buildMutation,
  buildUnit,
  buildWorker,
  createTestId,
  getRefusal,
} from '../../../test/builders';

const unit = buildUnit();
const worker = buildWorker({ unitId: unit.id });
const buildRecords = (collections) =>
  buildCompanyRecords({ units: [unit], workers: [worker], ...collections });
const buildAssignment = (item, occurredAt) =>
  buildMutation('item.assign', item.id, { workerId: worker.id }, occurredAt);

describe('item.assign', () => {
  it("sets the holder and moves the item to the worker's unit", () => {
    const item = buildItem();

    expect(
      applyAccepted(buildRecords({ items: [item] }), buildAssignment(item)).items.get(item.id),
    ).toMatchObject({ holderWorkerId: worker.id, unitId: unit.id, version: 1 });
  });

  it.each([
    ['outOfService', { openDefects: [buildDefect()] }],
    ['overdue', { nextDueOn: '2027-01-09' }],
    ['expired', { nextDueOn: '2027-01-09', expiresOn: '2027-01-09' }],
    ['washLimitExceeded', { washCount: 26, washLimit: 25 }],
    ['retired', { retiredOn: '2027-01-09' }],
    ['itemInKit', { kitId: createTestId() }],
    ['itemInSystem', { systemId: createTestId() }],
    ['alreadyAssigned', { holderWorkerId: createTestId() }],
  ])('refuses with %s', (expectedCode, facts) => {
    const item = buildItem(facts);

    expect(getRefusal(buildRecords({ items: [item] }), buildAssignment(item)).code).toBe(
      expectedCode,
    );
  });

  it('accepts an assignment that was made before the item became overdue', () => {
    const item = buildItem({ nextDueOn: '2027-01-08' });

    expect(
      getRefusal(buildRecords({ items: [item] }), buildAssignment(item, '2027-01-08T12:00:00Z')),
    ).toBeUndefined();
  });

  it('refuses an inactive worker', () => {
    const item = buildItem();

    expect(
      getRefusal(
        buildRecords({ items: [item], workers: [{ ...worker, active: false }] }),
        buildAssignment(item),
      ).code,
    ).toBe('workerInactive');
  });
});

describe('kit.assign', () => {
  const kit = buildKit();
  const member = buildItem({ kitId: kit.id });
  const assignment = buildMutation('kit.assign', kit.id, { workerId: worker.id });

  it('assigns the kit and its members', () => {
    const assigned = applyAccepted(buildRecords({ kits: [kit], items: [member] }), assignment);

    const expected = { holderWorkerId: worker.id, unitId: unit.id };
    expect([assigned.kits.get(kit.id), assigned.items.get(member.id)]).toMatchObject([
      expected,
      expected,
    ]);
  });

  it('refuses the kit and names the member that is not usable', () => {
    const damaged = buildItem({ kitId: kit.id, openDefects: [buildDefect()] });

    expect(
      getRefusal(buildRecords({ kits: [kit], items: [member, damaged] }), assignment),
    ).toMatchObject({ code: 'outOfService', relatedRecord: { id: damaged.id } });
  });

  it('refuses an empty kit', () => {
    expect(getRefusal(buildRecords({ kits: [kit] }), assignment).code).toBe('kitEmpty');
  });
});

describe('returns', () => {
  const kit = buildKit({ holderWorkerId: worker.id });
  const member = buildItem({
    kitId: kit.id,
    holderWorkerId: worker.id,
    openDefects: [buildDefect()],
  });
  const records = buildRecords({ kits: [kit], items: [member] });

  it('keeps the members in a kit that is returned', () => {
    expect(
      applyAccepted(records, buildMutation('kit.return', kit.id, {})).items.get(member.id),
    ).toMatchObject({ holderWorkerId: null, kitId: kit.id });
  });

  it('takes a member that is returned alone out of its kit', () => {
    expect(
      applyAccepted(records, buildMutation('item.return', member.id, {})).items.get(member.id),
    ).toMatchObject({ holderWorkerId: null, kitId: null });
  });
});
