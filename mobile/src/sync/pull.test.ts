import { ApiError } from '@/api/ApiError';

import { buildItem, buildUnit, TEST_COMPANY_ID, TEST_UNIT_ID } from '../../test/builders';
import {
  buildInspectionCreate,
  buildItemCreate,
  buildItemUpdate,
  setUpSyncedPhone,
  startTestPhone,
} from '../../test/fakeApi/testPhone';
import { getCompanyQueryKey } from './queryCache';

const items = Array.from({ length: 40 }, () => buildItem());
const [item, otherItem] = items;
const setUp = (options = {}) => setUpSyncedPhone({ records: { items }, ...options });
const listKeys = (keyValueStore, namespace) =>
  [...keyValueStore.entries.keys()].filter((key) => key.includes(`/${namespace}/`));
const listNotes = (phone) => [item, otherItem].map(({ id }) => phone.getItem(id).notes);
const editBothItems = (server) =>
  server.applyMutations([
    buildItemUpdate(item, { notes: 'New' }),
    buildItemUpdate(otherItem, { notes: 'New' }),
  ]);

describe('the stored replica', () => {
  it('opens offline with every record', async () => {
    const { phone, server } = await setUp();
    server.setOffline(true);

    await phone.restart();

    expect(phone.getView().status).toBe('ready');
    expect(phone.getView().records.items.toArray()).toEqual(expect.arrayContaining(items));
  });

  it('writes only the manifest for one changed record', async () => {
    const { phone, server, keyValueStore } = await setUp();
    server.applyMutations([buildItemUpdate(item, { notes: 'New' })]);
    keyValueStore.writtenKeys.length = 0;

    await phone.sync();

    expect(keyValueStore.writtenKeys.filter((key) => key.includes('/replica'))).toEqual([
      expect.stringContaining('/replica/'),
    ]);
  });

  it('neither writes nor changes the view on an empty poll', async () => {
    const { phone, keyValueStore } = await setUp();
    const view = phone.getView();
    keyValueStore.writtenKeys.length = 0;

    await phone.sync();

    expect(keyValueStore.writtenKeys.filter((key) => key.includes('/replica'))).toEqual([]);
    expect(phone.getView()).toBe(view);
  });

  it('forgets a deleted record', async () => {
    const { phone, server } = await setUp();
    server.applyMutations([
      { type: 'item.delete', recordId: item.id, baseVersion: 1, payload: {} },
    ]);

    await phone.sync();
    await phone.restart();

    expect(phone.getItem(item.id)).toBeUndefined();
  });

  it.each([0, 1, 2, 3, 4])(
    'holds all of a pull or none when killed after %i writes',
    async (writeCount) => {
      const { phone, server, keyValueStore } = await setUp();
      const chunkCount = listKeys(keyValueStore, 'replicaChunk').length;
      editBothItems(server);
      keyValueStore.killAfterWrites(writeCount);
      await phone.sync();

      await phone.restart();
      expect(new Set(listNotes(phone)).size).toBe(1);
      await phone.sync();

      expect(listNotes(phone)).toEqual(['New', 'New']);
      expect(listKeys(keyValueStore, 'replicaChunk')).toHaveLength(chunkCount);
    },
  );

  it('splits large records into values that Android can read', async () => {
    const largeItems = Array.from({ length: 450 }, (_, index) =>
      buildItem({ notes: `${index}`.padEnd(1000, '€') }),
    );
    const { phone, keyValueStore } = await setUpSyncedPhone({ records: { items: largeItems } });

    const sizes = [...keyValueStore.entries.values()].map((value) => Buffer.byteLength(value));

    expect(sizes.reduce((sum, size) => sum + size)).toBeGreaterThan(1_100_000);
    expect(Math.max(...sizes)).toBeLessThanOrEqual(500_000);
    expect(phone.getView().records.items.size).toBe(largeItems.length);
  });

  it.each([
    ['damaged', (store, key) => store.entries.set(key, '{"version":1,"val')],
    ['missing', (store, key) => store.entries.delete(key)],
    ['of an unknown version', (store, key) => store.entries.set(key, '{"version":99,"value":[]}')],
  ])('is pulled afresh, and not shown as empty, when a chunk is %s', async (_, damage) => {
    const { phone, keyValueStore } = await setUp();
    await phone.enqueue(buildInspectionCreate(item.id));
    damage(keyValueStore, listKeys(keyValueStore, 'replicaChunk').at(-1));

    await phone.restart();
    expect(phone.getView().status).toBe('awaitingFirstPull');
    await phone.sync();

    expect(phone.getView().records.items.size).toBe(items.length);
    expect(phone.getItem(item.id).inspectionCount).toBe(1);
  });

  it('opens offline at the next start after a read has failed once', async () => {
    const { phone, server, keyValueStore } = await setUp();
    await phone.close();
    keyValueStore.failReads((key) => key.includes('/replicaChunk/'));
    const restartedPhone = await startTestPhone(server.createApi, phone.devices);

    await restartedPhone.restart();

    expect(restartedPhone.getView().records.items.size).toBe(items.length);
  });

  it("shows a colleague's unfit verdict, and the error, when the disk is full", async () => {
    const { phone, server, keyValueStore } = await setUp();
    server.applyMutations([buildInspectionCreate(item.id, { verdict: 'unfit' })]);
    keyValueStore.failWrites();

    await phone.sync();

    expect(phone.getItem(item.id).openDefects).toHaveLength(1);
    expect(phone.getStatus().errorCodes.pull).toBe('storageWrite');
  });

  it('is written by the next pull once the disk has room', async () => {
    const { phone, server, keyValueStore } = await setUp();
    editBothItems(server);
    keyValueStore.failWrites();
    await phone.sync();
    keyValueStore.clearFaults();

    await phone.sync();
    await phone.restart();

    expect(listNotes(phone)).toEqual(['New', 'New']);
  });
});

describe('a pull of several pages', () => {
  async function setUpInterruptedPull() {
    const { phone, server } = await setUp({ pageSize: 1 });
    editBothItems(server);
    let requestCount = 0;
    server.intercept('pullChanges', (respond) =>
      ++requestCount === 2 ? Promise.reject(ApiError.fromNetworkFailure()) : respond(),
    );
    await phone.sync();
    return { phone, getRequestCount: () => requestCount };
  }

  it('shows nothing until its last page has arrived', async () => {
    const { phone } = await setUpInterruptedPull();

    expect(listNotes(phone)).toEqual([null, null]);
  });

  it('resumes at the page that failed', async () => {
    const { phone, getRequestCount } = await setUpInterruptedPull();

    await phone.sync();

    expect(listNotes(phone)).toEqual(['New', 'New']);
    expect(getRequestCount()).toBe(3);
  });
});

describe('a narrower scope', () => {
  const department = buildUnit({ parentId: TEST_UNIT_ID, kind: 'department' });
  const departmentItem = buildItem({ unitId: department.id });
  const historyKey = getCompanyQueryKey(TEST_COMPANY_ID, 'events');

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  async function setUpDemotion() {
    const context = await setUpSyncedPhone({
      records: { units: [department], items: [item, departmentItem] },
    });
    context.phone.getEngine().queryClient.setQueryData(historyKey, { serial: item.serial });
    // The query cache reaches the disk after a delay.
    await jest.runOnlyPendingTimersAsync();
    context.server.changeMembership({ role: 'manager', unitId: department.id });
    await context.phone.sync();
    return context;
  }

  it('leaves only the branch in the view (acceptance check 10)', async () => {
    const { phone } = await setUpDemotion();

    expect(phone.getView().records.items.toArray()).toEqual([departmentItem]);
    expect(phone.getView().scope).toMatchObject({ role: 'manager', unitId: department.id });
  });

  it('leaves nothing of the other records in the cache or on disk', async () => {
    const { phone, keyValueStore } = await setUpDemotion();

    expect(phone.getEngine().queryClient.getQueryData(historyKey)).toBeUndefined();
    expect([...keyValueStore.entries.values()].join()).not.toContain(item.serial);
  });
});

describe('an ended membership', () => {
  it('purges the company and leaves the user without one', async () => {
    const { phone, server, keyValueStore } = await setUp();
    server.changeMembership({ status: 'removed' });

    await phone.sync();

    expect(phone.getSession().status).toBe('noCompany');
    expect([...keyValueStore.entries.keys()].filter((key) => key.includes('/replica'))).toEqual([]);
  });

  it('keeps unsent work as rejected, with the names that it needs', async () => {
    const { phone, server } = await setUp();
    await phone.enqueue(buildInspectionCreate(item.id), buildItemCreate());
    server.changeMembership({ status: 'removed' });

    await phone.sync();
    await phone.restart();

    expect(phone.getEntries()).toMatchObject([
      {
        state: 'rejected',
        companyName: 'Test Co',
        recordLabel: expect.stringContaining(item.serial),
        failure: { code: 'membershipInactive' },
      },
      { state: 'rejected' },
    ]);
  });

  it('does not store a page that arrives after it', async () => {
    const { phone, server, keyValueStore } = await setUp();
    editBothItems(server);
    server.intercept('pullChanges', async (respond) => {
      const page = await respond();
      server.changeMembership({ status: 'removed' });
      await phone.getActions().refreshAccount();
      return page;
    });

    await phone.sync();

    expect(listKeys(keyValueStore, 'replicaChunk')).toEqual([]);
  });
});
