import fc from 'fast-check';

import { createCompanyRecords, putRecords, removeRecords } from '@/lib/companyRecords';

import { buildItem, TEST_COMPANY_ID, TEST_USER_ID } from '../../../test/builders';
import { createFakeKeyValueStore } from '../../../test/fakeDevices/fakeKeyValueStore';
import fixtureV1 from '../../../test/fixtures/phoneStorage.v1.json';
import fixtureV2 from '../../../test/fixtures/replicaStorage.v2.json';
import fixtureV3 from '../../../test/fixtures/replicaStorage.v3.json';
import { createUserStorage } from '../storage/userStorage';
import { createReplicaStorage } from './replicaStorage';

const POSITION = { scope: { role: 'admin' }, cursor: '0', epoch: 'epoch', appliedMutationIds: [] };

const buildItems = (count) => Array.from({ length: count }, () => buildItem());
/** Packing does not shrink these, so the journal is small beside them. */
const buildLargeItems = (count) =>
  Array.from({ length: count }, (_, index) => buildItem({ model: `${index}`.padEnd(1000, 'x') }));
const openStorage = (store) => createReplicaStorage(createUserStorage(store, TEST_USER_ID));
const getStoredText = (store) => [...store.entries.values()].join('');
const describeReplica = ({ cursor, records }) => ({
  cursor,
  notes: Object.fromEntries(records.items.toArray().map(({ id, notes }) => [id, notes])),
});

/** Returns the replica after a pull that changes `items` and removes `removedIds`. */
function buildNextReplica(replica, items, removedIds = []) {
  const cursor = String(Number(replica.cursor) + 1);
  const changedItems = items.map((item) => ({ ...item, notes: `Pull ${cursor}` }));
  const records = putRecords(replica.records, 'items', changedItems);
  return { ...replica, cursor, records: removeRecords(records, 'items', removedIds) };
}

async function setUp(items, store = createFakeKeyValueStore()) {
  const storage = openStorage(store);
  const replica = { ...POSITION, records: createCompanyRecords({ items }) };
  return { store, storage, stored: await storage.write(TEST_COMPANY_ID, replica, undefined) };
}

async function writeOneRecordPulls(storage, initial, items) {
  let stored = initial;
  for (const item of items)
    stored = await storage.write(TEST_COMPANY_ID, buildNextReplica(stored.replica, [item]), stored);
  return stored;
}

async function openFixture(entries) {
  const store = createFakeKeyValueStore();
  await store.multiSet(Object.entries(entries));
  const storage = openStorage(store);
  return { store, storage, stored: await storage.read(TEST_COMPANY_ID) };
}

test('the stored replica is the last committed one after any pulls, kills and failed writes', async () => {
  const items = buildItems(160);
  const pullArbitrary = fc.record({
    changedItems: fc.oneof(
      { weight: 8, arbitrary: fc.subarray(items, { maxLength: 12 }) },
      { weight: 1, arbitrary: fc.subarray(items, { minLength: 60 }) },
    ),
    removedItems: fc.subarray(items, { maxLength: 2 }),
    killAfterWriteCount: fc.option(fc.nat(6), { freq: 2 }),
    shouldRestart: fc.boolean(),
  });

  async function runPulls(pulls) {
    let { store, storage, stored } = await setUp(items);
    let { replica } = stored;
    for (const { changedItems, removedItems, killAfterWriteCount, shouldRestart } of pulls) {
      const removedIds = removedItems.map(({ id }) => id);
      replica = buildNextReplica(replica, changedItems, removedIds);
      if (killAfterWriteCount !== null) store.killAfterWrites(killAfterWriteCount);
      stored = await storage.write(TEST_COMPANY_ID, replica, stored).catch(() => stored);
      store.clearFaults();

      const reopened = await openStorage(store).read(TEST_COMPANY_ID);
      expect(describeReplica(reopened.replica)).toEqual(describeReplica(stored.replica));
      if (shouldRestart) [stored, replica] = [reopened, reopened.replica];
    }
    await storage.removeOrphanChunks(TEST_COMPANY_ID, stored);
    expect(store.entries.size).toBe(stored.manifest.chunkNames.length + 1);
  }

  await fc.assert(fc.asyncProperty(fc.array(pullArbitrary, { minLength: 20 }), runPulls), {
    seed: 1,
    numRuns: 30,
  });
});

test('one-record pulls write as much on average at ten times the records, compaction included', async () => {
  async function measureAverageLength(itemCount) {
    const items = buildItems(itemCount);
    const { store, storage, stored } = await setUp(items);
    const multiSet = jest.spyOn(store, 'multiSet');
    const { manifest } = await writeOneRecordPulls(storage, stored, items.slice(0, itemCount / 3));
    expect(manifest.appendedCount).toBeLessThan(itemCount / 4);
    const values = multiSet.mock.calls.flatMap(([pairs]) => pairs.map(([, value]) => value));
    return values.join('').length / (itemCount / 3);
  }

  expect((await measureAverageLength(3_000)) / (await measureAverageLength(300))).toBeLessThan(1.2);
});

test('compaction keeps the stored size near that of the records', async () => {
  const items = buildLargeItems(200);
  const { store, storage, stored } = await setUp(items);
  const initialLength = getStoredText(store).length;

  await writeOneRecordPulls(storage, stored, items);

  expect(getStoredText(store).length).toBeLessThan(initialLength * 1.3);
});

test('a pull is stored when the disk has no room for compaction', async () => {
  const items = buildLargeItems(200);
  const initialLength = getStoredText((await setUp(items)).store).length;
  const { storage, stored } = await setUp(
    items,
    createFakeKeyValueStore({ maxTotalBytes: initialLength * 1.5 }),
  );

  await writeOneRecordPulls(storage, stored, items.slice(0, 60));

  expect((await storage.read(TEST_COMPANY_ID)).replica.cursor).toBe('60');
});

test('a full resync leaves no record of the former scope on disk', async () => {
  const [formerItem, ...items] = buildItems(200);
  const { store, storage, stored } = await setUp([formerItem, ...items]);
  const records = createCompanyRecords({ items: items.map((item) => ({ ...item })) });

  await storage.write(TEST_COMPANY_ID, { ...POSITION, records }, stored);

  expect(getStoredText(store)).not.toContain(formerItem.id);
});

test("a record that leaves a manager's branch leaves the disk", async () => {
  const items = buildItems(100);
  const { store, storage, stored } = await setUp(items);
  const scope = { role: 'manager', unitId: items[0].unitId };
  const replica = { ...buildNextReplica(stored.replica, [], [items[0].id]), scope };

  await storage.write(TEST_COMPANY_ID, replica, stored);

  expect(getStoredText(store)).not.toContain(items[0].id);
});

test('the first write replaces the chunks of format 1 and keeps their records', async () => {
  const { store, storage, stored } = await openFixture(fixtureV1.keyValueStore);

  await storage.write(TEST_COMPANY_ID, { ...stored.replica, cursor: 'next' }, stored);

  const { replica } = await storage.read(TEST_COMPANY_ID);
  expect(replica).toEqual({ ...stored.replica, cursor: 'next', records: expect.anything() });
  for (const collection of ['companies', 'units', 'items'])
    expect(replica.records[collection].toArray()).toEqual([
      stored.replica.records[collection].toArray()[0],
    ]);
  expect([...store.entries.keys()].filter((key) => /\/items\/\d+\//.test(key))).toEqual([]);
});

test('the first write packs the chunks of format 2 and keeps their records', async () => {
  const { store, storage, stored } = await openFixture(fixtureV2);
  const { items } = stored.replica.records;

  await storage.write(TEST_COMPANY_ID, { ...stored.replica, cursor: 'next' }, stored);

  const { replica } = await storage.read(TEST_COMPANY_ID);
  expect(replica.records.items.toArray()).toEqual(items.toArray());
  expect(
    [...store.entries.keys()].filter((key) => key in fixtureV2 && key.includes('Chunk')),
  ).toEqual([]);
});

// The fixtures stand for what users have on their phones. Never regenerate one: add a new one.
test.each([
  [2, fixtureV2],
  [3, fixtureV3],
])(
  'format %i opens with the changes of later chunks and of the journal applied',
  async (_, fixture) => {
    const { replica } = (await openFixture(fixture)).stored;

    const items = replica.records.items.toArray().map(({ serial, notes }) => `${serial}: ${notes}`);

    expect(items.sort()).toEqual(['H-1: First chunk', 'H-2: Later chunk', 'H-3: Journal']);
    expect(replica.cursor).toBe('2');
  },
);

test('format 3 opens with each value of an indexed column on its own record', async () => {
  const { replica } = (await openFixture(fixtureV3)).stored;

  const retiredItems = replica.records.items.toArray().filter(({ retiredOn }) => retiredOn);

  expect(retiredItems.map(({ serial }) => serial)).toEqual(['H-1']);
});
