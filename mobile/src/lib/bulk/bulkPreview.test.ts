import { toItemFormValues } from '@/lib/items/itemForm';
import { EMPTY_CODE } from '@/lib/scan/equipmentCode';

import { buildItem, TEST_TODAY } from '../../../test/builders';
import { buildBulkPreview } from './bulkPreview';

const PETZL_FORM = {
  manufacturer: 'Petzl',
  manufacturedOn: '2026-03-01',
  serviceLifeYears: 10,
  expiresOn: '2036-03-01',
};
const SERIAL_OF_MAY_2020 = '20E2368951124';

function buildPreview(serials, { form = {}, code = {}, ...options } = {}) {
  return buildBulkPreview({
    form: toItemFormValues(buildItem(form)),
    codes: serials.map((serial) => ({ ...EMPTY_CODE, ...code, serial })),
    modelItems: [],
    usesOwnDates: true,
    today: TEST_TODAY,
    ...options,
  });
}

const listClashes = (preview) => preview.skippedRows.map((row) => row.clash);

describe('buildBulkPreview', () => {
  it('leaves out a registered serial, whatever its case and spaces', () => {
    const preview = buildPreview(['k1', 'K2'], { modelItems: [buildItem({ serial: 'K 1' })] });
    expect(preview.skippedRows).toMatchObject([{ index: 0, clash: 'registered' }]);
  });

  it('adds a repeated serial once', () => {
    const preview = buildPreview(['K1', 'k1']);
    expect([preview.newRows.length, listClashes(preview)]).toEqual([1, ['repeated']]);
  });

  it.each([
    ['tooLong', 'K'.repeat(101)],
    ['rounded', '1.23457E+11'],
  ])('leaves out a serial that is %s', (clash, serial) => {
    expect(listClashes(buildPreview([serial]))).toEqual([clash]);
  });

  it('counts the service life from the date in the serial', () => {
    const [{ payload }] = buildPreview([SERIAL_OF_MAY_2020], { form: PETZL_FORM }).newRows;
    expect(payload).toMatchObject({ manufacturedOn: '2020-05-01', expiresOn: '2030-05-01' });
  });

  it('keeps an expiry date that the user chose', () => {
    const form = { ...PETZL_FORM, expiresOn: '2028-01-01' };
    const [{ payload }] = buildPreview([SERIAL_OF_MAY_2020], { form }).newRows;
    expect(payload.expiresOn).toBe('2028-01-01');
  });

  it('keeps the dates of the form when the user declines the others', () => {
    const preview = buildPreview([SERIAL_OF_MAY_2020], { form: PETZL_FORM, usesOwnDates: false });
    expect(preview.newRows[0].payload.manufacturedOn).toBe('2026-03-01');
  });

  it('takes the batch and expiry date from a scanned code', () => {
    const code = { batchNumber: 'L7', expiresOn: '2031-03-31' };
    expect(buildPreview(['K1'], { code }).newRows[0].payload).toMatchObject(code);
  });

  it('leaves out an item that was made after its first use', () => {
    const options = { form: { firstUseOn: '2026-07-01' }, code: { manufacturedOn: '2026-09-01' } };
    expect(listClashes(buildPreview(['K1'], options))).toEqual(['dateConflict']);
  });
});
