import {
  applyAccepted,
  buildCompanyRecords,
  buildDefect,
  buildFallSystem,
  buildItem,
  buildKit,
  buildMutation,
  buildWorker,
  createTestId,
  TEST_NOW,
  TEST_TODAY,
} from '../../../test/builders';

describe('item.retire', () => {
  it('clears the holder and the kit, and keeps the tag', () => {
    const worker = buildWorker();
    const kit = buildKit({ holderWorkerId: worker.id });
    const item = buildItem({ kitId: kit.id, holderWorkerId: worker.id, tagUid: '04A1B2C3' });

    const records = applyAccepted(
      buildCompanyRecords({ workers: [worker], kits: [kit], items: [item] }),
      buildMutation('item.retire', item.id, { reason: 'damage' }),
    );

    expect(records.items.get(item.id)).toMatchObject({
      retiredOn: TEST_TODAY,
      holderWorkerId: null,
      kitId: null,
      tagUid: '04A1B2C3',
    });
    expect(records.kits.get(kit.id)).toMatchObject({ memberIds: [], holderWorkerId: null });
  });
});

describe('a fall system that loses a component', () => {
  const [system, otherSystem] = [buildFallSystem(), buildFallSystem()];
  const anchor = buildItem({ systemId: system.id });
  const records = buildCompanyRecords({ fallSystems: [system, otherSystem], items: [anchor] });

  it.each([
    buildMutation('item.retire', anchor.id, { reason: 'damage' }),
    buildMutation('item.delete', anchor.id, {}),
    buildMutation('fallSystem.removeComponent', system.id, { itemId: anchor.id }),
    buildMutation('fallSystem.addComponent', otherSystem.id, { itemId: anchor.id }),
  ])('gets a defect on $type', (mutation) => {
    expect(applyAccepted(records, mutation).fallSystems.get(system.id).openDefects).toMatchObject([
      { id: mutation.id, kind: 'componentRemoved', note: anchor.serial },
    ]);
  });
});

describe('quarantine', () => {
  it('opens a defect on a member that has left the kit since the user saw it', () => {
    const [kit, item] = [buildKit(), buildItem()];
    const mutation = buildMutation('kit.quarantine', kit.id, {
      reason: 'fallArrest',
      memberIds: [item.id],
    });

    const records = applyAccepted(buildCompanyRecords({ kits: [kit], items: [item] }), mutation);

    expect(records.items.get(item.id).openDefects).toHaveLength(1);
  });

  it('opens a defect on every member of a kit', () => {
    const kit = buildKit();
    const items = [buildItem({ kitId: kit.id }), buildItem({ kitId: kit.id })];
    const mutation = buildMutation('kit.quarantine', kit.id, {
      reason: 'fallArrest',
      note: 'Fell 2 m',
    });

    const records = applyAccepted(buildCompanyRecords({ kits: [kit], items }), mutation);

    const defect = { id: mutation.id, kind: 'fallArrest', at: TEST_NOW, note: 'Fell 2 m' };
    expect(records.items.toArray().map(({ openDefects }) => openDefects)).toEqual([
      [defect],
      [defect],
    ]);
  });
});

describe('item.service', () => {
  const item = buildItem({ openDefects: [buildDefect()] });
  const records = buildCompanyRecords({ items: [item] });

  it('counts a wash', () => {
    expect(
      applyAccepted(records, buildMutation('item.service', item.id, { reason: 'wash' })).items.get(
        item.id,
      ).washCount,
    ).toBe(1);
  });

  it('leaves a defect open after a repair', () => {
    expect(
      applyAccepted(
        records,
        buildMutation('item.service', item.id, { reason: 'repair' }),
      ).items.get(item.id).openDefects,
    ).toHaveLength(1);
  });
});

describe('recalls', () => {
  const [affected, unaffected] = [buildItem({ serial: 'K-5' }), buildItem({ serial: 'K-50' })];
  const recall = buildMutation('recall.create', createTestId(), {
    manufacturer: 'Altura',
    model: 'Summit Pro',
    serialFrom: 'K-1',
    serialTo: 'K-9',
  });
  const records = applyAccepted(buildCompanyRecords({ items: [affected, unaffected] }), recall);

  it('opens a defect on the affected items only', () => {
    expect(records.items.get(affected.id).openDefects).toMatchObject([
      { id: recall.recordId, kind: 'recall' },
    ]);
    expect(records.items.get(unaffected.id)).toBe(unaffected);
  });

  it('keeps the defects when the recall is deleted', () => {
    expect(applyAccepted(records, buildMutation('recall.delete', recall.recordId, {})).items).toBe(
      records.items,
    );
  });
});

describe('a component that leaves a system', () => {
  const fallArrest = buildDefect({ kind: 'fallArrest' });
  const system = buildFallSystem({
    openDefects: [fallArrest, buildDefect({ kind: 'componentRemoved' })],
  });
  const otherSystem = buildFallSystem();
  const item = buildItem({ systemId: system.id });

  it.each([
    buildMutation('fallSystem.removeComponent', system.id, { itemId: item.id }),
    buildMutation('fallSystem.addComponent', otherSystem.id, { itemId: item.id }),
    buildMutation('fallSystem.delete', system.id, {}),
  ])("keeps the system's fall arrest after $type", (mutation) => {
    const records = buildCompanyRecords({ fallSystems: [system, otherSystem], items: [item] });

    expect(applyAccepted(records, mutation).items.get(item.id).openDefects).toEqual([fallArrest]);
  });
});
