import { buildCompanyRecords, buildWorkwearStock } from '../../../test/builders';
import { buildStockList, getBarMaximum, getStockLevel, listGarments } from './stockList';

function buildGarments(stocks) {
  const workwearStocks = stocks.map((fields) => buildWorkwearStock(fields));
  return listGarments(buildCompanyRecords({ workwearStocks }).workwearStocks);
}

function listMatches(garments, query, filter) {
  return buildStockList(garments, query, filter).sections.flatMap(({ items }) =>
    items.map(({ stock }) => `${stock.garmentType} ${stock.size}`),
  );
}

test.each([
  [
    ['XL', 's', '3XL', 'M', 'XS', 'L'],
    ['XS', 's', 'M', 'L', 'XL', '3XL'],
  ],
  [
    ['10', '9', '42.5', '42'],
    ['9', '10', '42', '42.5'],
  ],
])('listGarments orders the sizes %j from small to large', (sizes, expectedSizes) => {
  const [garment] = buildGarments(sizes.map((size) => ({ size })));

  expect(garment.stocks.map(({ size }) => size)).toEqual(expectedSizes);
});

test('listGarments groups types that differ only in letter case', () => {
  const garments = buildGarments([{ garmentType: 'Shirt' }, { garmentType: 'shirt', size: 'L' }]);

  expect(garments).toHaveLength(1);
});

test.each([
  [5, 4, 'sufficient'],
  [4, 4, 'low'],
  [1, null, 'sufficient'],
  [0, null, 'empty'],
])('getStockLevel rates %i at low-stock level %s as %s', (quantity, lowStockLevel, expected) => {
  expect(getStockLevel(buildWorkwearStock({ quantity, lowStockLevel }))).toBe(expected);
});

test('getBarMaximum keeps the bar of a low stock short when it is the only size', () => {
  expect(getBarMaximum([buildWorkwearStock({ quantity: 4, lowStockLevel: 4 })])).toBe(12);
});

describe('buildStockList', () => {
  const garments = buildGarments([
    { garmentType: 'Polo shirt', size: 'S', quantity: 0 },
    { garmentType: 'Polo shirt', size: 'M', quantity: 2, lowStockLevel: 2 },
    { garmentType: 'Boots', size: '42', quantity: 9 },
  ]);

  test('counts an empty size as low too', () => {
    expect(buildStockList(garments, '', 'all').counts).toEqual({ all: 3, low: 2, empty: 1 });
  });

  test.each([
    ['shirt', ['Polo shirt S', 'Polo shirt M']],
    ['polo sh', ['Polo shirt S', 'Polo shirt M']],
    ['shirt s', ['Polo shirt S']],
    ['42', ['Boots 42']],
  ])('finds by the query "%s"', (query, expectedMatches) => {
    expect(listMatches(garments, query, 'all')).toEqual(expectedMatches);
  });

  test.each([
    ['Gilet alta visibilità', 'gilet visibilita'],
    ['Hi-vis jacket', 'hi vis'],
    ['Winter hi-vis jacket', 'winter hi-vis'],
  ])('finds "%s" by the query "%s"', (garmentType, query) => {
    const matches = listMatches(buildGarments([{ garmentType, size: 'L' }]), query, 'all');

    expect(matches).toEqual([`${garmentType} L`]);
  });
});
