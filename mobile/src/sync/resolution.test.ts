import {
  buildDefect,
  buildItem,
  buildKit,
  buildFallSystem,
  buildWorker,
  buildWorkwearStock,
  createTestId,
  TEST_COMPANY_ID,
  TEST_TODAY,
} from '../../test/builders';
import { createApiError } from '../../test/fakeApi';
import {
  buildInspectionCreate,
  buildItemCreate,
  buildItemUpdate,
  setUpSyncedPhone,
} from '../../test/fakeApi/testPhone';

const item = buildItem();

describe('a conflict', () => {
  async function setUpConflict() {
    const { phone, server } = await setUpSyncedPhone({ records: { items: [item] } });
    server.applyMutations([buildItemUpdate(item, { notes: 'Theirs', batchNumber: 'B-7' })]);
    const [mutation] = await phone.enqueue(buildItemUpdate(item, { notes: 'Mine' }));
    await phone.sync();
    return { phone, server, mutationId: mutation.id, resolutions: phone.getEngine().resolutions };
  }

  it("keeps both copies across a restart and shows the server's", async () => {
    const { phone } = await setUpConflict();

    await phone.restart();

    expect(phone.getEntries()).toMatchObject([
      {
        state: 'conflict',
        mutation: { payload: { notes: 'Mine' } },
        failure: { serverRecord: { notes: 'Theirs' } },
      },
    ]);
    expect(phone.getItem(item.id).notes).toBe('Theirs');
  });

  it('overwrites only my fields on "Keep mine"', async () => {
    const { phone, server, mutationId, resolutions } = await setUpConflict();

    await resolutions.keepMine(mutationId);
    await phone.sync();

    expect(server.getRecords().items.get(item.id)).toMatchObject({
      notes: 'Mine',
      batchNumber: 'B-7',
    });
  });

  it('drops my change on "Keep theirs"', async () => {
    const { phone, mutationId, resolutions } = await setUpConflict();

    await resolutions.discardMutation(mutationId);
    await phone.sync();

    expect(phone.getEntries()).toEqual([]);
    expect(phone.getItem(item.id).notes).toBe('Theirs');
  });

  it('sends my next edit after "Keep mine"', async () => {
    const { phone, server, mutationId, resolutions } = await setUpConflict();
    await phone.enqueue(buildItemUpdate(phone.getItem(item.id), { intervalMonths: 6 }));

    await resolutions.keepMine(mutationId);
    await phone.sync();

    expect(server.getRecords().items.get(item.id)).toMatchObject({
      notes: 'Mine',
      intervalMonths: 6,
    });
  });

  it('asks again about an edit that was made on top of the dropped one', async () => {
    const { phone, mutationId, resolutions } = await setUpConflict();
    await phone.enqueue(buildItemUpdate(phone.getItem(item.id), { batchNumber: 'B-8' }));

    await resolutions.discardMutation(mutationId);
    await phone.sync();

    expect(phone.getEntries()).toMatchObject([
      { state: 'conflict', mutation: { payload: { batchNumber: 'B-8' } } },
    ]);
  });
});

it('refuses to discard an entry that has not failed', async () => {
  const { phone } = await setUpSyncedPhone({ records: { items: [item] } });
  const [mutation] = await phone.enqueue(buildInspectionCreate(item.id));

  await expect(phone.getEngine().resolutions.discardMutation(mutation.id)).rejects.toThrow(
    'failed entry',
  );
});

describe('an issue of more garments than are left', () => {
  const worker = buildWorker();
  const stock = buildWorkwearStock({ quantity: 3 });
  const buildPayload = (quantity) => ({
    workerId: worker.id,
    stockId: stock.id,
    quantity,
    issuedOn: TEST_TODAY,
  });
  const buildIssue = (quantity) => ({
    type: 'workwearIssue.create',
    recordId: createTestId(),
    payload: buildPayload(quantity),
  });

  async function setUpRejection() {
    const { phone, server } = await setUpSyncedPhone({
      records: { workers: [worker], workwearStocks: [stock] },
    });
    server.applyMutations([buildIssue(2)]);
    const [mutation] = await phone.enqueue(buildIssue(3));
    await phone.sync();
    return { phone, server, mutationId: mutation.id };
  }

  it('is rejected with its reason and leaves the view', async () => {
    const { phone } = await setUpRejection();

    expect(phone.getEntries()).toMatchObject([
      { state: 'rejected', failure: { code: 'insufficientStock', availableQuantity: 1 } },
    ]);
    expect(phone.getView().records.workwearIssues.size).toBe(1);
  });

  it('is sent with an edited quantity', async () => {
    const { phone, server, mutationId } = await setUpRejection();

    await phone.getEngine().writer.replacePayload(mutationId, buildPayload(1));
    await phone.sync();

    expect(server.getRecords().workwearStocks.get(stock.id).quantity).toBe(0);
  });

  it('stays rejected when the edit is refused too', async () => {
    const { phone, mutationId } = await setUpRejection();

    await expect(
      phone.getEngine().writer.replacePayload(mutationId, buildPayload(2)),
    ).rejects.toMatchObject({ code: 'insufficientStock' });

    expect(phone.getEntries()).toMatchObject([{ state: 'rejected' }]);
  });

  it('is sent unchanged on a retry after a delivery', async () => {
    const { phone, server, mutationId } = await setUpRejection();
    server.applyMutations([
      {
        type: 'workwearStock.adjust',
        recordId: stock.id,
        payload: { quantityDelta: 2, reason: 'receive' },
      },
    ]);

    await phone.getEngine().resolutions.retryMutation(mutationId);
    await phone.sync();

    expect(phone.getEntries()).toEqual([]);
  });
});

describe('"Use the existing item"', () => {
  const existing = buildItemCreate({ serial: 'K-1' });
  const duplicate = buildItemCreate({ serial: 'K-1' });

  async function setUpDuplicate(...laterInputs) {
    const context = await setUpSyncedPhone();
    context.server.applyMutations([existing]);
    const [create] = await context.phone.enqueue(duplicate, ...laterInputs);
    await context.phone.sync();
    const adopt = () =>
      context.phone.getEngine().resolutions.adoptExistingItem(create.id, existing.recordId);
    return { ...context, adopt };
  }

  it('moves the tag, the edit and the inspection to the existing item', async () => {
    const { phone, server, adopt } = await setUpDuplicate(
      {
        type: 'tag.bind',
        recordId: duplicate.recordId,
        payload: { targetType: 'item', tagUid: '04A1B2C3' },
      },
      buildItemUpdate({ id: duplicate.recordId, version: 1 }, { notes: 'Mine' }),
      buildInspectionCreate(duplicate.recordId),
    );

    await adopt();
    await phone.sync();

    expect(server.getRecords().items.toArray()).toMatchObject([
      { id: existing.recordId, tagUid: '04A1B2C3', notes: 'Mine', inspectionCount: 1 },
    ]);
    expect(phone.getItem(duplicate.recordId)).toBeUndefined();
  });

  it('does not delete the existing item for a pending delete of the duplicate', async () => {
    const { phone, server, adopt } = await setUpDuplicate({
      type: 'item.delete',
      recordId: duplicate.recordId,
      baseVersion: 1,
      payload: {},
    });

    await adopt();
    await phone.sync();

    expect(server.getRecords().items.has(existing.recordId)).toBe(true);
  });

  it('moves a draft to the existing item', async () => {
    const { phone, adopt } = await setUpDuplicate();
    const type = { name: 'inspection', version: 1 };
    const { drafts } = phone.getEngine();
    await drafts.save(
      { type, companyId: TEST_COMPANY_ID, id: duplicate.recordId },
      { targetId: duplicate.recordId },
    );

    await adopt();

    expect(drafts.list(type, TEST_COMPANY_ID)).toMatchObject([
      { id: existing.recordId, value: { targetId: existing.recordId } },
    ]);
  });

  it('can be repeated after the app was killed halfway', async () => {
    const { phone, server, keyValueStore, adopt } = await setUpDuplicate(
      buildInspectionCreate(duplicate.recordId),
      buildInspectionCreate(duplicate.recordId),
    );
    keyValueStore.killAfterWrites(1);
    await expect(adopt()).rejects.toThrow();
    await phone.restart();

    await adopt();
    await phone.sync();

    expect(server.getRecords().items.get(existing.recordId).inspectionCount).toBe(2);
  });
});

describe('while an entry is rejected', () => {
  async function rejectMutation(records, input) {
    const { phone, server } = await setUpSyncedPhone({ records });
    const [{ id: mutationId }] = await phone.enqueue(input);
    server.intercept('pushMutations', () =>
      Promise.reject(createApiError(403, 'forbidden', { mutationId })),
    );
    await phone.sync();
    return phone;
  }

  it('keeps the defect of an unfit inspection', async () => {
    const phone = await rejectMutation(
      { items: [item] },
      buildInspectionCreate(item.id, { verdict: 'unfit' }),
    );

    expect(phone.getItem(item.id).openDefects).toMatchObject([{ kind: 'failedInspection' }]);
  });

  it('lets a fit inspection neither clear a defect nor move the due date', async () => {
    const defect = buildDefect();
    const unsafeItem = buildItem({ openDefects: [defect], nextDueOn: '2026-12-01' });

    const phone = await rejectMutation(
      { items: [unsafeItem] },
      buildInspectionCreate(unsafeItem.id, { clearedDefectIds: [defect.id] }),
    );

    expect(phone.getItem(unsafeItem.id)).toMatchObject({
      openDefects: [defect],
      nextDueOn: '2026-12-01',
    });
  });

  it('keeps a retirement', async () => {
    const phone = await rejectMutation(
      { items: [item] },
      { type: 'item.retire', recordId: item.id, payload: { reason: 'damage' } },
    );

    expect(phone.getItem(item.id).retiredOn).toBe(TEST_TODAY);
  });

  it('keeps the earlier due date of a shortened interval', async () => {
    const phone = await rejectMutation(
      { items: [item] },
      buildItemUpdate(item, { intervalMonths: 3 }),
    );

    expect(phone.getItem(item.id)).toMatchObject({ intervalMonths: 12, nextDueOn: '2026-10-01' });
  });

  it('counts an added member towards its kit', async () => {
    const kit = buildKit();

    const phone = await rejectMutation(
      { items: [item], kits: [kit] },
      { type: 'kit.addMember', recordId: kit.id, payload: { itemId: item.id } },
    );

    expect(phone.getView().records.kits.get(kit.id).memberIds).toEqual([item.id]);
  });

  it('counts an added component towards its system', async () => {
    const system = buildFallSystem();

    const phone = await rejectMutation(
      { items: [item], fallSystems: [system] },
      { type: 'fallSystem.addComponent', recordId: system.id, payload: { itemId: item.id } },
    );

    expect(phone.getItem(item.id).systemId).toBe(system.id);
  });
});
