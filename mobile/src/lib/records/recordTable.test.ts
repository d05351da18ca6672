import fc from 'fast-check';

import { createRecordIndex, createShardSelector, getShardIndex, RecordTable } from '.';

const createRecords = (count) =>
  Array.from({ length: count }, (_, index) => ({
    id: `record-${index}`,
    color: `color-${index % 7}`,
  }));

const sortById = (records) => [...records].sort((a, b) => (a.id < b.id ? -1 : 1));

const idArbitrary = fc.integer({ min: 0, max: 40 }).map((number) => `record-${number}`);
const writesArbitrary = fc.array(
  fc.record({
    id: idArbitrary,
    color: fc.constantFrom('red', 'blue', null),
    isDelete: fc.boolean(),
  }),
  { maxLength: 80 },
);

const applyWrite = (table, write) => (write.isDelete ? table.delete(write.id) : table.set(write));

describe('RecordTable', () => {
  it('holds the same records as a Map after any sequence of writes', () => {
    fc.assert(
      fc.property(writesArbitrary, (writes) => {
        const expected = new Map();
        for (const write of writes) {
          if (write.isDelete) expected.delete(write.id);
          else expected.set(write.id, write);
        }

        const table = writes.reduce(applyWrite, RecordTable.from());

        expect(sortById(table.toArray())).toEqual(sortById(expected.values()));
        expect(table.size).toBe(expected.size);
      }),
      { seed: 1 },
    );
  });

  it('leaves the original unchanged when a record is replaced or deleted', () => {
    const table = RecordTable.from(createRecords(2));

    table.set({ id: 'record-0', color: 'red' });
    table.delete('record-1');

    expect(sortById(table.toArray())).toEqual(createRecords(2));
  });

  it('copies one shard when one record changes', () => {
    const table = RecordTable.from(createRecords(2_000));

    const changed = table.set({ id: 'record-5', color: 'red' });

    expect(changed.shards.filter((shard, index) => shard !== table.shards[index])).toHaveLength(1);
  });

  it('returns the same table when a write changes nothing', () => {
    const table = RecordTable.from(createRecords(3));

    expect(table.delete('unknown').setMany([])).toBe(table);
  });

  it('lists the ids that were added, replaced or deleted', () => {
    const table = RecordTable.from(createRecords(2_000));

    const changed = table.setMany([{ id: 'record-5' }, { id: 'added' }]).delete('record-9');

    expect(changed.getChangedIds(table).sort()).toEqual(['added', 'record-5', 'record-9']);
  });

  it('spreads 50,000 sequential ids evenly over the shards', () => {
    const shardSizes = RecordTable.from(createRecords(50_000)).shards.map((shard) => shard.size);

    expect(Math.max(...shardSizes)).toBeLessThan(260);
  });

  it('spreads time-based UUIDs, which end alike, over several shards', () => {
    const ids = [...'0123456789'].map((digit) => `c232ab0${digit}-9414-11ec-b3c8-9f6bdeced846`);

    expect(new Set(ids.map(getShardIndex)).size).toBeGreaterThan(5);
  });

  it('applies insertions and deletions in their order', () => {
    const table = RecordTable.from().applyChanges([
      { id: 'a' },
      { id: 'b' },
      'a',
      'b',
      { id: 'b' },
    ]);

    expect(table.toArray()).toEqual([{ id: 'b' }]);
  });
});

describe('createRecordIndex', () => {
  it('agrees with a full scan after every write', () => {
    const colorIndex = createRecordIndex((record) => record.color);
    fc.assert(
      fc.property(writesArbitrary, (writes) => {
        let table = RecordTable.from();
        for (const write of writes) {
          table = applyWrite(table, write);
          const expected = table.toArray().filter((record) => record.color === 'red');
          expect(colorIndex.findAll(table, 'red')).toEqual(expected);
          expect(colorIndex.groupAll(table).get('red') ?? []).toEqual(expected);
        }
      }),
      { seed: 2, numRuns: 30 },
    );
  });

  it('reads only the changed shard after a one-record change', () => {
    const getKey = jest.fn((record) => record.color);
    const colorIndex = createRecordIndex(getKey);
    const table = RecordTable.from(createRecords(2_000));
    colorIndex.findAll(table, 'red');
    getKey.mockClear();

    colorIndex.findAll(table.set({ id: 'record-5', color: 'red' }), 'red');

    expect(getKey).toHaveBeenCalledTimes(table.shards[getShardIndex('record-5')].size);
  });
});

describe('createShardSelector', () => {
  const countByColor = (records, color) =>
    records.filter((record) => record.color === color).length;
  const sumCounts = (counts) => counts.reduce((sum, count) => sum + count, 0);

  it('computes one shard after a one-record change', () => {
    const select = jest.fn(countByColor);
    const selectCounts = createShardSelector(select);
    const table = RecordTable.from(createRecords(2_000));
    selectCounts(table, 'red');
    select.mockClear();

    const counts = selectCounts(table.set({ id: 'record-5', color: 'red' }), 'red');

    expect(sumCounts(counts)).toBe(1);
    expect(select).toHaveBeenCalledTimes(1);
  });

  it('computes again when a parameter changes', () => {
    const selectCounts = createShardSelector(countByColor);
    const table = RecordTable.from(createRecords(70));
    selectCounts(table, 'red');

    expect(sumCounts(selectCounts(table, 'color-1'))).toBe(10);
  });
});
