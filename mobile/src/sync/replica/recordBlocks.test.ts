import fc from 'fast-check';

import { buildItem } from '../../../test/builders';
import { packChanges, unpackChanges } from './recordBlocks';

const storeAndRead = (changes) => unpackChanges(JSON.parse(JSON.stringify(packChanges(changes))));

test('any removals and records are read back unchanged and in their order', () => {
  const idArbitrary = fc.constantFrom('a', 'b', 'c', 'd');
  const valueArbitrary = fc.oneof(
    fc.constantFrom(null, 'null', 0, '0', false, '', [], '[]', {}, '{}'),
    fc.jsonValue({ maxDepth: 2 }).map((value) => JSON.parse(JSON.stringify(value))),
  );
  const fields = { id: idArbitrary, notes: valueArbitrary, columns: valueArbitrary };
  const changeArbitrary = fc.oneof(
    { weight: 1, arbitrary: idArbitrary },
    { weight: 1, arbitrary: fc.record(fields, { requiredKeys: ['id'], noNullPrototype: true }) },
    { weight: 6, arbitrary: fc.record(fields, { noNullPrototype: true }) },
  );

  fc.assert(
    fc.property(fc.array(changeArbitrary, { maxLength: 40, size: 'max' }), (changes) => {
      expect(storeAndRead(changes)).toStrictEqual(changes);
    }),
    { seed: 1, numRuns: 1_000 },
  );
});

test("one item's defect is read back on that item only", () => {
  const openDefects = [{ id: 'defect', note: 'Cut webbing' }];
  const items = [buildItem(), buildItem({ openDefects }), buildItem()];

  expect(storeAndRead(items).map((item) => item.openDefects)).toEqual([[], openDefects, []]);
});

test('items of one model take less than a third of their JSON', () => {
  const items = Array.from({ length: 100 }, () => buildItem());

  expect(JSON.stringify(packChanges(items)).length).toBeLessThan(JSON.stringify(items).length / 3);
});
