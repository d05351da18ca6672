import fc from 'fast-check';

import { RecordTable } from '@/lib/records';

import { buildItem } from '../../../test/builders';
import { createItemSorter } from './itemOrder';

test('the sorter orders by due date, then serial', () => {
  const table = RecordTable.from([
    buildItem({ serial: 'A', nextDueOn: '2027-05-01' }),
    buildItem({ serial: 'C', nextDueOn: '2027-02-01' }),
    buildItem({ serial: 'B', nextDueOn: '2027-02-01' }),
  ]);

  expect(createItemSorter()(table).map(({ serial }) => serial)).toEqual(['B', 'C', 'A']);
});

test('the sorter matches a full sort after any sequence of writes and deletions', () => {
  const write = fc.record({
    id: fc.constantFrom(...'abcdefgh'),
    nextDueOn: fc.constantFrom('2027-01-01', '2027-02-01', '2027-03-01', null),
  });
  fc.assert(
    fc.property(fc.array(fc.array(write)), (batches) => {
      const sortItems = createItemSorter();
      let table = RecordTable.from();
      for (const batch of batches) {
        for (const { id, nextDueOn } of batch)
          table = nextDueOn ? table.set(buildItem({ id, nextDueOn })) : table.delete(id);
        expect(sortItems(table)).toEqual(createItemSorter()(table));
      }
    }),
    { seed: 1 },
  );
});
