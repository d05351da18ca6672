import { buildDefect } from '../../test/builders';
import { groupDefects } from './defectGroups';

const failure = buildDefect({ kind: 'failedInspection', note: 'Cut webbing' });

test('a quarantine joins the failed inspection that has its note', () => {
  const quarantine = buildDefect({ kind: 'damage', note: 'Cut webbing' });

  expect(groupDefects([quarantine, failure])).toEqual([
    { defect: failure, defectIds: [quarantine.id, failure.id] },
  ]);
});

test.each([
  ['damage', 'Bent buckle'],
  ['fallArrest', 'Cut webbing'],
])('a %s defect with the note "%s" stays separate', (kind, note) => {
  expect(groupDefects([buildDefect({ kind, note }), failure])).toHaveLength(2);
});
