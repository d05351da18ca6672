import { getRemarks } from './remarks';

const results = [
  { text: 'Webbing is intact', outcome: 'fail', note: 'Cut strap' },
  { text: 'Label is legible', outcome: 'fail', note: null },
];

test.each([
  ['drops a note that only lists the failed points', 'Cut strap; Failed: Label is legible', ''],
  ["keeps the inspector's own remark", 'Returned\nCut strap; Failed: Label is legible', 'Returned'],
  ['keeps another reason for the verdict', 'Past its expiry date', 'Past its expiry date'],
  ["keeps a remark that quotes a point's note", 'Cut strap, see photo', 'Cut strap, see photo'],
])('getRemarks %s', (_, note, expectedRemarks) => {
  expect(getRemarks({ note, results, snapshot: { language: 'en' } })).toBe(expectedRemarks);
});

test('getRemarks recognizes the failed points in the language of the signing', () => {
  const note = 'Cut strap; Non conforme: Label is legible';

  expect(getRemarks({ note, results, snapshot: { language: 'it' } })).toBe('');
});
