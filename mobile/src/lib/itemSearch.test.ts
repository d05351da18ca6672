import { buildCompanyRecords, buildItem } from '../../test/builders';
import { createItemTextMatcher, searchItems } from './itemSearch';

function searchSerials(items, query) {
  return searchItems(buildCompanyRecords({ items }), query).map(({ serial }) => serial);
}

describe('searchItems', () => {
  it('ranks an exact serial, then a prefix, then a substring, then a model', () => {
    const items = [
      buildItem({ serial: 'A', model: 'X42' }),
      ...['1-42', '420', '42', '77'].map((serial) => buildItem({ serial })),
    ];

    expect(searchSerials(items, '42')).toEqual(['42', '420', '1-42', 'A']);
  });

  it('orders equally good matches by serial', () => {
    const items = ['K-3', 'K-1', 'K-4', 'K-2'].map((serial) => buildItem({ serial }));

    expect(searchSerials(items, 'K-')).toEqual(['K-1', 'K-2', 'K-3', 'K-4']);
  });

  it('ranks an exact serial first among thousands of matches', () => {
    const items = Array.from({ length: 3_000 }, (_, index) => buildItem({ serial: `7${index}` }));

    const serials = searchSerials([...items, buildItem({ serial: '7' })], '7');

    expect([serials[0], serials.length]).toEqual(['7', 3_001]);
  });

  it('ignores case and spaces in serials', () => {
    expect(searchSerials([buildItem({ serial: '16 C 2368951 124' })], '16c2368 951')).toHaveLength(
      1,
    );
  });

  it('requires every word, in any order and field', () => {
    const items = [buildItem({ serial: 'H-1' }), buildItem({ serial: 'H-2' })];

    expect(searchSerials(items, 'h-2 SUMMIT altura')).toEqual(['H-2']);
  });

  it('matches nothing for a blank query', () => {
    expect(searchSerials([buildItem()], '  ')).toEqual([]);
  });
});

describe('createItemTextMatcher', () => {
  it.each([
    ['B-', ['B-1']],
    ['A-', ['A-1', 'A-2', 'A-3']],
  ])('matches the serials that contain "%s", be they few or most', (query, expectedSerials) => {
    const items = ['A-1', 'A-2', 'A-3', 'B-1'].map((serial) => buildItem({ serial }));

    const isMatch = createItemTextMatcher(buildCompanyRecords({ items }), query);

    expect(items.filter(isMatch).map(({ serial }) => serial)).toEqual(expectedSerials);
  });
});
