import { createFakeKeyValueStore } from './fakeKeyValueStore';

const BATCH = [
  ['a', '1'],
  ['b', '2'],
  ['c', '3'],
];

test('a batch with one failing key applies the others and rejects', async () => {
  const store = createFakeKeyValueStore();
  store.failWrites((key) => key === 'b');

  await expect(store.multiSet(BATCH)).rejects.toThrow('write failed');

  expect(await store.getAllKeys()).toEqual(['a', 'c']);
});

test('a kill inside a batch keeps only the earlier writes', async () => {
  const store = createFakeKeyValueStore();
  store.killAfterWrites(1);

  await expect(store.multiSet(BATCH)).rejects.toThrow('killed');

  expect(await store.getAllKeys()).toEqual(['a']);
});

test('a write past the total size rejects', async () => {
  const store = createFakeKeyValueStore({ maxTotalBytes: 4 });

  await expect(store.multiSet(BATCH)).rejects.toThrow('full');
});

test("a row over Android's cursor window cannot be read", async () => {
  const store = createFakeKeyValueStore();
  store.entries.set('a', 'x'.repeat(2_000_000));

  await expect(store.getItem('a')).rejects.toThrow('CursorWindow');
});
