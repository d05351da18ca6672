import { createStatusWindow } from '@/lib/status';

import { buildCompanyRecords, buildItem, TEST_TODAY } from '../../../test/builders';
import { sortItemsByStatus } from './itemOrder';

test('the items of a status are ordered by due date, then serial', () => {
  const items = [
    buildItem({ serial: 'A', nextDueOn: '2027-05-01' }),
    buildItem({ serial: 'C', nextDueOn: '2027-03-01' }),
    buildItem({ serial: 'B', nextDueOn: '2027-03-01' }),
  ];

  const groups = sortItemsByStatus(
    buildCompanyRecords({ items }),
    createStatusWindow(TEST_TODAY, 30),
  );

  expect(groups.inService.map(({ serial }) => serial)).toEqual(['B', 'C', 'A']);
});
