import { getNextQuestion, mapColumn, selectSheet } from './importOptions';

const columns = [
  { header: 'Ref', sample: 'A-1', field: null },
  { header: 'Type', sample: 'Oval', field: 'category' as const },
];

test('mapColumn takes the column from the field that had it', () => {
  const options = mapColumn({ columnMapping: { serial: 0 } }, { columns }, 1, 'model');

  expect(options.columnMapping).toEqual({ serial: 0, category: null, model: 1 });
});

test('mapColumn leaves a matched column out when the field is null', () => {
  expect(mapColumn({}, { columns }, 1, null).columnMapping).toEqual({ category: null });
});

test('selectSheet keeps the defaults and drops the answers about columns', () => {
  const options = selectSheet(
    { defaultCategory: 'rope', dateOrder: 'dayFirst', columnMapping: { serial: 0 } },
    'Ropes',
  );

  expect(options).toEqual({ defaultCategory: 'rope', sheetName: 'Ropes' });
});

test.each([
  ['encoding', { encoding: { line: 4 }, missingFields: ['category'] }],
  ['dateOrder', { dateOrder: { line: 2 }, missingFields: ['category'] }],
  ['columns', { missingFields: ['category', 'serial'] }],
  ['columns', { ambiguousFields: ['model'] }],
  ['unit', { missingFields: ['category', 'unit'] }],
  ['category', { missingFields: ['category'] }],
])('getNextQuestion returns %s for %j', (expected, overrides) => {
  const questions = { missingFields: [], ambiguousFields: [], ...overrides };

  expect(getNextQuestion({ questions })).toBe(expected);
});
