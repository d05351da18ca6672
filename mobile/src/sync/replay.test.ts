import { buildFallSystem, buildItem, TEST_COMPANY_ID } from '../../test/builders';
import {
  buildInspectionCreate,
  buildItemCreate,
  buildItemUpdate,
  setUpSyncedPhone,
} from '../../test/fakeApi/testPhone';
import { SAMPLE_PNG_BASE64 } from '../../test/fakeDevices/sampleFiles';

const DAY_MS = 24 * 60 * 60 * 1000;
const item = buildItem();

async function setUpBackup() {
  const context = await setUpSyncedPhone({ records: { items: [item] } });
  const backup = context.server.createBackup();
  return { ...context, restoreBackup: () => context.server.restoreBackup(backup) };
}

/** The first sync detects the restore, and the second pushes what it lost. */
async function syncTwice(phone) {
  await phone.sync();
  await phone.sync();
}

describe('after the server is restored from a backup', () => {
  it('pushes the lost create and inspection again, in order', async () => {
    const { phone, server, restoreBackup } = await setUpBackup();
    const create = buildItemCreate();
    await phone.enqueue(create, buildInspectionCreate(create.recordId, { verdict: 'unfit' }));
    await phone.sync();
    await phone.restart();

    restoreBackup();
    await syncTwice(phone);

    expect(server.getRecords().items.get(create.recordId).openDefects).toHaveLength(1);
    expect(phone.getEntries()).toEqual([]);
  });

  async function saveAndRestore(records, input) {
    const { phone, server } = await setUpSyncedPhone({ records });
    const backup = server.createBackup();
    await phone.enqueue(input);
    await phone.sync();
    server.restoreBackup(backup);
    await syncTwice(phone);
    return server.getRecords();
  }

  it.each([
    ['removed', 'fallSystem.removeComponent', 0],
    ['moved to another system', 'fallSystem.addComponent', 1],
  ])('keeps a system out of service whose component was %s', async (_, type, systemIndex) => {
    const fallSystems = [buildFallSystem(), buildFallSystem()];
    const anchor = buildItem({ systemId: fallSystems[0].id });

    const records = await saveAndRestore(
      { fallSystems, items: [anchor] },
      { type, recordId: fallSystems[systemIndex].id, payload: { itemId: anchor.id } },
    );

    expect(records.fallSystems.get(anchor.systemId).openDefects).toHaveLength(1);
  });

  it('keeps the wash that took a garment past its limit', async () => {
    const garment = buildItem({ type: 'workwear', washLimit: 25, washCount: 25 });

    const records = await saveAndRestore(
      { items: [garment] },
      { type: 'item.service', recordId: garment.id, payload: { reason: 'wash' } },
    );

    expect(records.items.get(garment.id).washCount).toBe(26);
  });

  it('never shows the unfit item as free of defects', async () => {
    const { phone, restoreBackup } = await setUpBackup();
    await phone.enqueue(buildInspectionCreate(item.id, { verdict: 'unfit' }));
    await phone.sync();
    const defectCounts = new Set();
    phone
      .getEngine()
      .views.store.subscribe(() => defectCounts.add(phone.getItem(item.id).openDefects.length));

    restoreBackup();
    await syncTwice(phone);

    expect([...defectCounts]).toEqual([1]);
  });

  it('uploads the files of a lost inspection again', async () => {
    const { phone, server, restoreBackup } = await setUpBackup();
    const { fileRef } = await phone.getEngine().files.importFile({ base64: SAMPLE_PNG_BASE64 });
    await phone.enqueue(buildInspectionCreate(item.id, { signatureRef: fileRef }));
    await phone.sync();
    await phone.restart();
    await phone.getEngine().cleanUp();

    restoreBackup();
    await syncTwice(phone);

    expect(server.getFile(fileRef).toString('base64')).toBe(SAMPLE_PNG_BASE64);
  });

  it('pushes an acknowledged mutation again that no pull had confirmed', async () => {
    const { phone, server, restoreBackup } = await setUpBackup();
    await phone.enqueue(buildItemUpdate(item, { notes: 'Mine' }));
    server.intercept('pullChanges', (respond) => {
      restoreBackup();
      server.intercept('pullChanges');
      return respond();
    });

    await syncTwice(phone);

    expect(server.getRecords().items.get(item.id).notes).toBe('Mine');
  });

  it('does not push what the backup contains', async () => {
    const { phone, server } = await setUpBackup();
    await phone.enqueue(buildInspectionCreate(item.id));
    await phone.sync();

    server.restoreBackup(server.createBackup());
    server.requests.length = 0;
    await syncTwice(phone);

    expect(server.requests.map(({ operation }) => operation)).not.toContain('pushMutations');
  });

  it('sends new work that was refused for want of a lost item', async () => {
    const { phone, server, restoreBackup } = await setUpBackup();
    const create = buildItemCreate();
    await phone.enqueue(create);
    await phone.sync();

    restoreBackup();
    await phone.enqueue(buildInspectionCreate(create.recordId));
    await syncTwice(phone);

    expect(server.listInspections()).toHaveLength(1);
  });

  it.each([0, 1, 2, 3, 4, 5, 6, 7, 8])(
    'loses nothing when killed after %i writes of the replay',
    async (writeCount) => {
      const { phone, server, keyValueStore, restoreBackup } = await setUpBackup();
      await phone.enqueue(buildInspectionCreate(item.id), buildInspectionCreate(item.id));
      await phone.sync();
      restoreBackup();
      keyValueStore.killAfterWrites(writeCount);
      await phone.sync();

      await phone.restart();
      await phone.getEngine().cleanUp();
      await syncTwice(phone);

      expect(server.listInspections()).toHaveLength(2);
    },
  );

  it('replays the intact entries when one is damaged', async () => {
    const { phone, server, keyValueStore, restoreBackup } = await setUpBackup();
    await phone.enqueue(buildInspectionCreate(item.id), buildInspectionCreate(item.id));
    await phone.sync();
    keyValueStore.entries.set(
      [...keyValueStore.entries.keys()].find((key) => key.includes('/retained/')),
      '{',
    );
    await phone.restart();

    restoreBackup();
    await syncTwice(phone);

    expect(server.listInspections()).toHaveLength(1);
  });
});

describe("a replayed inspection of a colleague's lost item", () => {
  async function setUpUnknownTarget() {
    const context = await setUpBackup();
    const create = buildItemCreate();
    context.server.applyMutations([create]);
    await context.phone.sync();
    await context.phone.enqueue(buildInspectionCreate(create.recordId));
    await context.phone.sync();
    context.restoreBackup();
    await syncTwice(context.phone);
    return { ...context, create };
  }

  it('waits until the colleague has replayed the item', async () => {
    const { phone, server, create } = await setUpUnknownTarget();
    expect(phone.getEntries()).toMatchObject([{ state: 'pending' }]);

    server.applyMutations([create]);
    await phone.sync();

    expect(server.listInspections()).toHaveLength(1);
  });

  it('does not hold back other work', async () => {
    const { phone, server } = await setUpUnknownTarget();

    await phone.enqueue(buildInspectionCreate(item.id));
    await phone.sync();

    expect(server.listInspections()).toMatchObject([{ targetId: item.id }]);
  });

  it('is shown as rejected after 14 days', async () => {
    const { phone, clock } = await setUpUnknownTarget();
    clock.advanceTime(14 * DAY_MS);

    await phone.sync();

    expect(phone.getEntries()).toMatchObject([{ state: 'rejected', companyId: TEST_COMPANY_ID }]);
  });
});

it.each([
  [13, 1],
  [14, 0],
])('after %i days retains %i synced inspection', async (dayCount, expectedCount) => {
  const { phone, clock } = await setUpBackup();
  await phone.enqueue(
    buildInspectionCreate(item.id),
    buildItemUpdate(item, { notes: 'Not retained' }),
  );
  await phone.sync();
  clock.advanceTime(dayCount * DAY_MS);

  await phone.getEngine().cleanUp();

  expect(phone.getEngine().retentionStore.getState().entries).toHaveLength(expectedCount);
});
