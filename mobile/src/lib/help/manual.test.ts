import { parseManualPage, searchManual } from './manual';

const kits = parseManualPage(
  'kits',
  '# Kits\n\nA set of items.\n\n## Make a kit\n\n1. Press **Save** or [bind a tag](tags.md).\n\n## Save time\n\nScan.\n',
);

describe('parseManualPage', () => {
  it('returns the introduction and one section for each heading', () => {
    expect(kits.sections.map(({ heading }) => heading)).toEqual([null, 'Make a kit', 'Save time']);
  });

  it('omits the introduction when a heading follows the title', () => {
    expect(parseManualPage('kits', '# Kits\n\n## Make\n\nText\n')).toEqual({
      topic: 'kits',
      title: 'Kits',
      sections: [{ heading: 'Make', markdown: 'Text' }],
    });
  });
});

describe('searchManual', () => {
  it('lists a match in a heading before a match in the text', () => {
    const headings = searchManual([kits], 'SAVE').map(({ heading }) => heading);

    expect(headings).toEqual(['Save time', 'Make a kit']);
  });

  it('returns an excerpt without markup', () => {
    expect(searchManual([kits], 'press tag')).toMatchObject([
      { sectionIndex: 1, excerpt: 'Press Save or bind a tag.' },
    ]);
  });

  it('starts the excerpt near the match when the section is long', () => {
    const page = parseManualPage('kits', `# Kits\n\n${'a '.repeat(30)}rope`);

    expect(searchManual([page], 'rope')).toMatchObject([{ excerpt: '…a a a a rope' }]);
  });

  it('returns nothing when one word of the query is absent', () => {
    expect(searchManual([kits], 'save helmet')).toEqual([]);
  });
});
