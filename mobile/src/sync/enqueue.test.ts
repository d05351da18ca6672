import { buildItem, buildWorker, TEST_COMPANY_ID } from '../../test/builders';
import {
  buildInspectionCreate,
  buildItemCreate,
  buildItemUpdate,
  setUpSyncedPhone,
} from '../../test/fakeApi/testPhone';

const item = buildItem();
const setUp = () => setUpSyncedPhone({ records: { items: [item] } });
const buildCreates = (count) => Array.from({ length: count }, () => buildItemCreate());

describe('enqueueMutations', () => {
  it('shows a saved change at once, without a request', async () => {
    const { phone, server } = await setUp();

    await phone.enqueue(buildItemUpdate(item, { notes: 'Spare' }));

    expect(phone.getItem(item.id).notes).toBe('Spare');
    expect(server.requests).toEqual([]);
  });

  it('keeps an offline inspection across a restart and syncs it on reconnect (acceptance check 9)', async () => {
    const { phone, server } = await setUp();
    server.setOffline(true);
    await phone.enqueue(buildInspectionCreate(item.id));
    await phone.sync();
    await phone.restart();
    expect(phone.getEntries()).toMatchObject([{ state: 'pending' }]);

    server.setOffline(false);
    await phone.sync();

    expect(server.listInspections()).toHaveLength(1);
    expect(phone.getEntries()).toEqual([]);
    expect(phone.getItem(item.id).inspectionCount).toBe(1);
  });

  it('saves nothing and names the index when a rule refuses one of several', async () => {
    const { phone } = await setUp();

    const result = phone.enqueue(
      buildItemCreate({ serial: 'K-1' }),
      buildItemCreate({ serial: 'k-1' }),
    );

    await expect(result).rejects.toMatchObject({ code: 'duplicateSerial', mutationIndex: 1 });
    expect(phone.getEntries()).toEqual([]);
  });

  it('checks against pending work, so an item that failed offline cannot be assigned', async () => {
    const worker = buildWorker();
    const { phone } = await setUpSyncedPhone({ records: { items: [item], workers: [worker] } });
    await phone.enqueue(buildInspectionCreate(item.id, { verdict: 'unfit' }));

    const result = phone.enqueue({
      type: 'item.assign',
      recordId: item.id,
      payload: { workerId: worker.id },
    });

    await expect(result).rejects.toMatchObject({ code: 'outOfService' });
  });

  it('saves an inspection once when Save is pressed twice', async () => {
    const { phone } = await setUp();
    const inspection = buildInspectionCreate(item.id);

    await Promise.allSettled([phone.enqueue(inspection), phone.enqueue(inspection)]);

    expect(phone.getEntries()).toHaveLength(1);
  });

  it('rejects and shows no change when the disk is full', async () => {
    const { phone, keyValueStore } = await setUp();
    keyValueStore.failWrites();

    await expect(phone.enqueue(buildItemUpdate(item, { notes: 'Spare' }))).rejects.toMatchObject({
      code: 'storageWrite',
    });

    expect(phone.getItem(item.id).notes).toBeNull();
  });

  it('refuses a mutation that Android could store but not read back', async () => {
    const { phone } = await setUp();
    const results = Array.from({ length: 300 }, (_, index) => ({
      key: `${index}`,
      text: 'è'.repeat(900),
      outcome: 'pass',
    }));

    await expect(phone.enqueue(buildInspectionCreate(item.id, { results }))).rejects.toMatchObject({
      code: 'storageValueTooLarge',
    });
  });

  it.each([0, 1, 2, 3, 4, 5])(
    'stores all of a bulk save or none when killed after %i writes',
    async (writeCount) => {
      const { phone, keyValueStore } = await setUp();
      keyValueStore.killAfterWrites(writeCount);

      const [result] = await Promise.allSettled([phone.enqueue(...buildCreates(3))]);
      await phone.restart();

      expect(phone.getEntries()).toHaveLength(result.status === 'fulfilled' ? 3 : 0);
    },
  );

  it('keeps a later save when an earlier bulk save failed halfway', async () => {
    const { phone, keyValueStore } = await setUp();
    keyValueStore.killAfterWrites(2);
    await expect(phone.enqueue(...buildCreates(3))).rejects.toThrow();
    keyValueStore.clearFaults();

    const [mutation] = await phone.enqueue(buildInspectionCreate(item.id));
    await phone.restart();

    expect(phone.getEntries().map((entry) => entry.mutation.id)).toEqual([mutation.id]);
  });

  it('keeps the order of saving across a restart', async () => {
    const { phone } = await setUp();
    const mutations = await phone.enqueue(...buildCreates(12));

    await phone.restart();

    expect(phone.getEntries().map((entry) => entry.mutation)).toEqual(mutations);
  });

  it('writes one key and keeps the earlier steps of the view when 149 saves are pending', async () => {
    const { phone, keyValueStore } = await setUp();
    await phone.enqueue(...buildCreates(149));
    const { steps } = phone.getView();
    keyValueStore.writtenKeys.length = 0;

    await phone.enqueue(buildInspectionCreate(item.id));

    expect(keyValueStore.writtenKeys).toHaveLength(1);
    expect(phone.getView().steps[148]).toBe(steps[148]);
  });

  it('bases an edit on the own pending edit of that record', async () => {
    const { phone, server } = await setUp();
    const [first] = await phone.enqueue(buildItemUpdate(item, { notes: 'First' }));

    const [second] = await phone.enqueue(
      buildItemUpdate(phone.getItem(item.id), { notes: 'Second' }),
    );
    await phone.sync();

    expect(second).toMatchObject({ baseMutationId: first.id, baseVersion: undefined });
    expect(server.getRecords().items.get(item.id).notes).toBe('Second');
  });

  it('causes no conflict when the own earlier edit syncs while the form is open', async () => {
    const { phone } = await setUp();
    await phone.enqueue(buildItemUpdate(item, { notes: 'First' }));
    const openedItem = phone.getItem(item.id);
    await phone.sync();

    await phone.enqueue(buildItemUpdate(openedItem, { notes: 'Second' }));
    await phone.sync();

    expect(phone.getEntries()).toEqual([]);
  });

  it("causes a conflict when a colleague's edit arrives while the form is open", async () => {
    const { phone, server } = await setUp();
    server.applyMutations([buildItemUpdate(item, { notes: 'Theirs' })]);
    await phone.sync();

    await phone.enqueue(buildItemUpdate(item, { notes: 'Mine' }));
    await phone.sync();

    expect(phone.getEntries()).toMatchObject([{ state: 'conflict' }]);
  });
});

describe('drafts', () => {
  const address = {
    type: { name: 'inspection', version: 1 },
    companyId: TEST_COMPANY_ID,
    id: item.id,
  };

  it('returns a saved draft after a restart', async () => {
    const { phone } = await setUp();
    await phone.getEngine().drafts.save(address, { note: 'Frayed' });

    await phone.restart();

    expect(phone.getEngine().drafts.get(address).value).toEqual({ note: 'Frayed' });
  });

  it('does not return a draft under another version of its type', async () => {
    const { phone } = await setUp();
    await phone.getEngine().drafts.save(address, { note: 'Frayed' });

    expect(
      phone.getEngine().drafts.list({ name: 'inspection', version: 2 }, TEST_COMPANY_ID),
    ).toEqual([]);
  });

  it.each([0, 1, 2])(
    'keeps either the draft or its mutation when killed after %i writes',
    async (writeCount) => {
      const { phone, keyValueStore } = await setUp();
      const { drafts, writer } = phone.getEngine();
      await drafts.save(address, { note: 'Frayed' });
      keyValueStore.killAfterWrites(writeCount);

      await Promise.allSettled([
        writer.enqueueMutations(TEST_COMPANY_ID, [buildInspectionCreate(item.id)], {
          completedDrafts: [address],
        }),
      ]);
      await phone.restart();

      const draftCount = phone.getEngine().drafts.list(address.type, TEST_COMPANY_ID).length;
      expect(draftCount + phone.getEntries().length).toBe(1);
    },
  );

  it('keeps a new draft for a target whose earlier draft was completed', async () => {
    const { phone } = await setUp();
    const { drafts, writer } = phone.getEngine();
    await drafts.save(address, { note: 'First' });
    await writer.enqueueMutations(TEST_COMPANY_ID, [buildInspectionCreate(item.id)], {
      completedDrafts: [address],
    });
    await drafts.save(address, { note: 'Second' });

    await phone.restart();

    expect(phone.getEngine().drafts.get(address).value).toEqual({ note: 'Second' });
  });
});
