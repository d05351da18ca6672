import { createFormResolver } from '@/lib/forms/formRules';

import { ExportForm, getDateRange, listExportContents } from './exportForm';

const TODAY = '2028-02-29';
const REVERSED_DATES = { fromOn: '2027-05-02', toOn: '2027-05-01' };

const buildForm = (fields: Partial<ExportForm>) => ({ ...new ExportForm(), ...fields });

async function validateForm(fields: Partial<ExportForm>) {
  const options = { fields: {}, shouldUseNativeValidation: false };
  return (await createFormResolver(ExportForm)(buildForm(fields), undefined, options)).errors;
}

test.each([
  ['all', {}],
  ['lastTwelveMonths', { fromOn: '2027-02-28', toOn: TODAY }],
  ['thisYear', { fromOn: '2028-01-01', toOn: TODAY }],
  ['lastYear', { fromOn: '2027-01-01', toOn: '2027-12-31' }],
  ['custom', { fromOn: '2027-05-02' }],
] as const)('getDateRange gives the dates of the period %s', (period, expectedRange) => {
  expect(getDateRange(buildForm({ period, fromOn: '2027-05-02' }), TODAY)).toEqual(expectedRange);
});

test('getDateRange gives no dates for the register', () => {
  expect(getDateRange(buildForm({ content: 'register', period: 'thisYear' }), TODAY)).toEqual({});
});

test('the form refuses a period that ends before it starts', async () => {
  expect(await validateForm({ period: 'custom', ...REVERSED_DATES })).toMatchObject({
    toOn: { message: 'errors:field.reversedRange' },
  });
});

test('the form ignores the dates while they are hidden', async () => {
  expect(await validateForm({ period: 'thisYear', ...REVERSED_DATES })).toEqual({});
});

test('listExportContents offers an inspector no workwear', () => {
  expect(listExportContents('inspector')).not.toContain('workwear');
});
