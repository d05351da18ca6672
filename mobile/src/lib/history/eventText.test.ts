import { i18n, resources } from '@/i18n';
import { createFormats } from '@/i18n/formats';

import { buildInspectionSummary, TEST_TODAY } from '../../../test/builders';
import { describeEvent } from './eventText';

function describeIn(language, fields) {
  const formats = createFormats({ language, timeZone: 'Europe/Rome', today: TEST_TODAY });
  const event = { targetType: 'item', changes: [], reason: null, quantity: null, inspection: null };
  const t = i18n.getFixedT(language, ['history', 'catalog']);
  return describeEvent(t, formats, { ...event, workerName: 'Marta', ...fields });
}

const change = (field, oldValue, newValue) => ({ changes: [{ field, oldValue, newValue }] });
const changeMembership = (kind, oldStatus, newStatus) => ({
  kind,
  targetType: 'membership',
  ...change('status', oldStatus, newStatus),
});

test.each([
  ['Item registered', { kind: 'created' }],
  ['Kit deleted', { kind: 'deleted', targetType: 'kit' }],
  ['Handover signed by Marta', { kind: 'created', targetType: 'handover' }],
  ['Invite created', changeMembership('created', null, 'invited')],
  ['Invite accepted', changeMembership('edited', 'invited', 'active')],
  ['Invite revoked', changeMembership('deleted', 'invited', 'removed')],
  ['Member removed', changeMembership('deleted', 'active', 'removed')],
  ['Tag bound', { kind: 'tagged', ...change('tagUid', null, '04AA') }],
  ['Tag removed', { kind: 'tagged', ...change('tagUid', '04AA', null) }],
  ['Assigned to Marta', { kind: 'assigned' }],
  ['Returned by Marta', { kind: 'returned' }],
  ['2 returned by Marta', { kind: 'returned', quantity: 2 }],
  ['3 issued to Marta', { kind: 'issued', quantity: 3 }],
  ['1 dismissed for Marta', { kind: 'dismissed', quantity: 1 }],
  [
    'Inspected: unfit',
    { kind: 'inspected', inspection: buildInspectionSummary({ verdict: 'unfit' }) },
  ],
  [
    'Void inspection (was fit)',
    { kind: 'inspected', inspection: buildInspectionSummary({ isVoid: true }) },
  ],
  ['Inspection voided', { kind: 'voided' }],
  ['Retired: end of life', { kind: 'retired', reason: 'endOfLife' }],
  ['Quarantined: arrested a fall', { kind: 'quarantined', reason: 'fallArrest' }],
  ['Washed', { kind: 'serviced', reason: 'wash' }],
  ['Moved from A to B', { kind: 'movedKit', ...change('kitId', 'A', 'B') }],
  ['Component removed: Post', { kind: 'edited', ...change('componentIds', 'Post', null) }],
  ['Delivery received: +20', { kind: 'edited', reason: 'receive', quantity: 20 }],
  ['Count corrected: -2', { kind: 'edited', reason: 'correct', quantity: -2 }],
])('describeEvent gives the title "%s"', (expectedTitle, fields) => {
  expect(describeIn('en', fields).title).toBe(expectedTitle);
});

test.each([
  ['Primo utilizzo: 1 gen 2026 → 5 mag 2026', change('firstUseOn', '2026-01-01', '2026-05-05')],
  [`Categoria: ${resources.it.catalog.category.helmet}`, change('category', null, 'helmet')],
  ['Categoria: Ladder: 2.5 m', change('category', null, 'Ladder: 2.5 m')],
  ['Attivo: Sì → No', change('active', 'true', 'false')],
  ['Note: valore rimosso (era 2026-01-01)', change('notes', '2026-01-01', null)],
  ['Nuova foto', change('photoRef', null, 'file-id')],
])('describeEvent gives an Italian reader the line "%s"', (expectedLine, fields) => {
  expect(describeIn('it', { kind: 'edited', ...fields }).changeLines).toEqual([expectedLine]);
});
