import { createFormResolver } from '@/lib/forms/formRules';

import { buildItem, TEST_TODAY } from '../../../test/builders';
import { ItemForm, suggestExpiresOn, toItemFormValues, toItemPayload } from './itemForm';

const validValues = toItemFormValues(buildItem({ manufacturedOn: '2025-06-01' }));

async function getErrors(changes) {
  const validate = createFormResolver(ItemForm, TEST_TODAY);
  const { errors } = await validate({ ...validValues, ...changes }, undefined, { fields: {} });
  return Object.fromEntries(Object.entries(errors).map(([name, error]) => [name, error.message]));
}

test('validation accepts the values of a stored item', async () => {
  expect(await getErrors({})).toEqual({});
});

test.each([
  ['category', null, 'errors:field.required'],
  ['unitId', null, 'errors:field.required'],
  ['manufacturedOn', null, 'errors:field.required'],
  ['serial', '   ', 'errors:field.required'],
  ['serial', 'x'.repeat(101), 'errors:field.tooLong'],
  ['purchasedOn', '2027-01-11', 'errors:field.futureDate'],
  ['firstUseOn', '2027-01-11', 'errors:field.futureDate'],
  ['firstUseOn', '2025-05-31', 'errors:field.beforeManufacture'],
  ['priorInspectedOn', '2027-01-11', 'errors:field.futureDate'],
  ['expiresOn', '2025-06-01', 'errors:field.notAfterManufacture'],
  ['intervalMonths', null, 'items:form.errors.intervalMonths'],
  ['intervalMonths', 0, 'items:form.errors.intervalMonths'],
  ['intervalMonths', 61, 'items:form.errors.intervalMonths'],
  ['intervalMonths', 1.5, 'items:form.errors.intervalMonths'],
  ['intervalMonths', NaN, 'items:form.errors.intervalMonths'],
  ['serviceLifeYears', 51, 'items:form.errors.serviceLifeYears'],
])('validation names only %s when it is %p', async (name, value, expectedMessage) => {
  expect(await getErrors({ [name]: value })).toEqual({ [name]: expectedMessage });
});

test('validation checks the wash limit only while the form shows it', async () => {
  expect(await getErrors({ type: 'ppe', washLimit: 0 })).toEqual({});
  expect(await getErrors({ type: 'workwear', washLimit: 0 })).toHaveProperty('washLimit');
});

test('toItemPayload trims text, keeps leading zeros and sends null for blank text', () => {
  expect(toItemPayload({ ...validValues, serial: ' 0042 ', notes: '  ' })).toMatchObject({
    serial: '0042',
    notes: null,
  });
});

test('suggestExpiresOn adds the service life to the manufacture date', () => {
  expect(suggestExpiresOn({ manufacturedOn: '2024-02-29', serviceLifeYears: 10 })).toBe(
    '2034-02-28',
  );
});
