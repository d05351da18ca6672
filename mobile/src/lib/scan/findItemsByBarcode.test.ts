import { buildCompanyRecords, buildItem } from '../../../test/builders';
import { findItemsByBarcode } from './findItemsByBarcode';

const GS1_TEXT = '010401234567890110L7\u001d21000123';

function findItems(items, text) {
  return findItemsByBarcode(buildCompanyRecords({ items }), { format: 'dataMatrix', text });
}

describe('findItemsByBarcode', () => {
  it('finds a serial that is stored with spaces', () => {
    const items = [buildItem({ serial: '16 C 2368951 124' })];
    expect(findItems(items, '16C2368951124')).toMatchObject({ items, isExact: true });
  });

  it('finds a stored serial that looks like a retail barcode', () => {
    const items = [buildItem({ serial: '4012345678901' })];
    const barcode = { format: 'other', text: '4012345678901' };
    expect(findItemsByBarcode(buildCompanyRecords({ items }), barcode).isExact).toBe(true);
  });

  it('leaves the choice to the user when two models share the serial', () => {
    const items = ['Ledge', 'Summit'].map((model) => buildItem({ model, serial: '000123' }));
    expect(findItems(items, GS1_TEXT)).toMatchObject({ items, isExact: false });
  });

  it('leaves the choice to the user when the item with the serial is of another batch', () => {
    const items = [buildItem({ serial: '000123', batchNumber: 'M9' })];
    expect(findItems(items, GS1_TEXT)).toMatchObject({ items, isExact: false });
  });

  it('lists the items of a batch, and opens none, when the code has no serial', () => {
    const items = [buildItem({ serial: 'L7-001', batchNumber: 'L7' })];
    expect(findItems(items, '010401234567890110L7')).toMatchObject({ items, isExact: false });
  });

  it('finds nothing when only the batch of a code with a serial is known', () => {
    const items = [buildItem({ serial: '000999', batchNumber: 'L7' })];
    expect(findItems(items, GS1_TEXT).items).toEqual([]);
  });
});
