import {
  buildItem,
  buildKit,
  buildMemberInspection,
  buildWorker,
  createTestId,
  TEST_NOW,
  TEST_TODAY,
} from '../../test/builders';
import { HANDOVER_SNAPSHOT } from '../../test/builders/mutationArbitrary';
import {
  buildInspectionCreate,
  buildItemCreate,
  setUpSyncedPhone,
} from '../../test/fakeApi/testPhone';

const harness = buildItem();
const worker = buildWorker();

/** Discards each change that the server refuses, and returns the types of those that it discarded. */
async function syncAndDiscardFailures(phone) {
  const discardedTypes = [];
  for (;;) {
    await phone.sync();
    const entry = phone.getEntries().find(({ state }) => state === 'rejected');
    if (!entry) return discardedTypes;
    discardedTypes.push(entry.mutation.type);
    await phone.getEngine().resolutions.discardMutation(entry.mutation.id);
  }
}

const isPush = ({ operation }) => operation === 'pushMutations';
const getServerHarness = (server) => server.getRecords().items.get(harness.id);

describe("discarding an item's refused create", () => {
  const kit = buildKit();
  const create = buildItemCreate({ serial: 'H-TWICE' });
  const newItemId = create.recordId;

  async function saveAndDiscard(...inputs) {
    const { phone, server } = await setUpSyncedPhone({
      records: { items: [harness], kits: [kit], workers: [worker] },
    });
    server.applyMutations([buildItemCreate({ serial: 'H-TWICE' })]);
    await phone.enqueue(create, ...inputs);
    await syncAndDiscardFailures(phone);
    return { server };
  }

  it.each([
    ['presented', { members: [buildMemberInspection(newItemId, 'fit')], absentMemberIds: [] }],
    ['absent', { members: [], absentMemberIds: [newItemId] }],
  ])("keeps the other members' results when the item was %s", async (_, newItemPart) => {
    const { server } = await saveAndDiscard(
      buildInspectionCreate(kit.id, {
        ...newItemPart,
        targetType: 'kit',
        verdict: 'unfit',
        members: [...newItemPart.members, buildMemberInspection(harness.id, 'unfit')],
      }),
    );

    expect(server.listInspections()).toMatchObject([
      { targetId: kit.id, absentMemberIds: [] },
      { targetId: harness.id, verdict: 'unfit' },
    ]);
  });

  it("keeps the other members' quarantine", async () => {
    const payload = { reason: 'fallArrest', memberIds: [newItemId, harness.id] };

    const { server } = await saveAndDiscard({ type: 'kit.quarantine', recordId: kit.id, payload });

    expect(getServerHarness(server).openDefects).toMatchObject([{ kind: 'fallArrest' }]);
  });

  it('keeps the other lines of a handover', async () => {
    const { server } = await saveAndDiscard({
      type: 'handover.create',
      recordId: createTestId(),
      payload: {
        workerId: worker.id,
        issuedOn: TEST_TODAY,
        itemIds: [newItemId, harness.id],
        kitIds: [],
        workwear: [],
        signatureRef: createTestId(),
        receiptRef: createTestId(),
        snapshot: HANDOVER_SNAPSHOT,
      },
    });

    expect(getServerHarness(server).holderWorkerId).toBe(worker.id);
  });

  it("keeps a batch's other inspections in its certificate", async () => {
    const inspections = [buildInspectionCreate(newItemId), buildInspectionCreate(harness.id)];

    const { server } = await saveAndDiscard(...inspections, {
      type: 'inspectionBatch.create',
      recordId: createTestId(),
      payload: {
        inspectionIds: inspections.map(({ recordId }) => recordId),
        doneOn: TEST_NOW,
        signatureRef: createTestId(),
        certificateRef: createTestId(),
      },
    });

    expect(server.requests.findLast(isPush).parameters[0].mutations).toMatchObject([
      { payload: { inspectionIds: [inspections[1].recordId] } },
    ]);
  });
});

describe("discarding a kit's or system's refused create", () => {
  const parentId = createTestId();
  const unit = { id: createTestId(), name: 'Closed site', kind: 'site' };
  const kitCreate = { type: 'kit.create', payload: { unitId: unit.id, name: 'Kit' } };
  const systemCreate = {
    type: 'fallSystem.create',
    payload: {
      unitId: unit.id,
      name: 'Line',
      kind: 'anchorPoint',
      installedOn: TEST_TODAY,
      intervalMonths: 12,
    },
  };

  async function saveAndDiscard(create, ...inputs) {
    const { phone, server } = await setUpSyncedPhone({ records: { items: [harness] } });
    const { id: recordId, ...payload } = unit;
    server.applyMutations([{ type: 'unit.create', recordId, payload }]);
    await phone.sync();
    server.applyMutations([{ type: 'unit.delete', recordId, baseVersion: 1, payload: {} }]);
    await phone.enqueue({ ...create, recordId: parentId }, ...inputs);
    return { server, discardedTypes: await syncAndDiscardFailures(phone) };
  }

  const buildKitInspection = (fields) =>
    buildInspectionCreate(parentId, { targetType: 'kit', verdict: 'unfit', ...fields });

  it("sends a member's result as its own inspection, with the same signature", async () => {
    const inspection = buildKitInspection({
      members: [buildMemberInspection(harness.id, 'unfit')],
    });

    const { server, discardedTypes } = await saveAndDiscard(kitCreate, inspection);

    expect(discardedTypes).toEqual(['kit.create']);
    expect(server.listInspections()).toMatchObject([
      { targetId: harness.id, verdict: 'unfit', signatureRef: inspection.payload.signatureRef },
    ]);
  });

  it.each([
    [
      'an absent member',
      kitCreate,
      buildKitInspection({ absentMemberIds: [harness.id] }),
      'missing',
    ],
    [
      'a member of the quarantined kit',
      kitCreate,
      {
        type: 'kit.quarantine',
        recordId: parentId,
        payload: { reason: 'fallArrest', memberIds: [harness.id] },
      },
      'fallArrest',
    ],
    [
      'a component of the quarantined system',
      systemCreate,
      {
        type: 'fallSystem.quarantine',
        recordId: parentId,
        payload: { reason: 'fallArrest', componentIds: [harness.id] },
      },
      'fallArrest',
    ],
    [
      'a component of the retired system',
      systemCreate,
      {
        type: 'fallSystem.retire',
        recordId: parentId,
        payload: { reason: 'fallArrest', componentIds: [harness.id] },
      },
      'fallArrest',
    ],
    [
      'a fit component of the failed system',
      systemCreate,
      buildKitInspection({
        targetType: 'fallSystem',
        members: [buildMemberInspection(harness.id, 'fit')],
      }),
      'damage',
    ],
  ])('quarantines %s', async (_, create, input, kind) => {
    const { server } = await saveAndDiscard(create, input);

    expect(getServerHarness(server).openDefects).toMatchObject([{ kind }]);
  });

  it.each(['fallSystem.quarantine', 'fallSystem.retire'])(
    'quarantines a component when a stored %s has no componentIds',
    async (type) => {
      const { server } = await saveAndDiscard(
        systemCreate,
        { type: 'fallSystem.addComponent', recordId: parentId, payload: { itemId: harness.id } },
        { type, recordId: parentId, payload: { reason: 'fallArrest' } },
      );

      expect(getServerHarness(server).openDefects).toMatchObject([{ kind: 'fallArrest' }]);
    },
  );
});
