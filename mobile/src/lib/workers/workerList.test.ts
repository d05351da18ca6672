import { createStatusWindow } from '@/lib/status';

import {
  buildCompanyRecords,
  buildItem,
  buildUnit,
  buildWorker,
  TEST_TODAY,
} from '../../../test/builders';
import { summarizeHoldings } from './heldEquipment';
import { groupWorkers, searchWorkers } from './workerList';

const roofing = buildUnit({ name: 'Roofing' });
const tomas = buildWorker({ fullName: 'Tomáš Novák', employeeCode: 'E-017' });
const marta = buildWorker({ fullName: 'Marta Conti', unitId: roofing.id });
const aldo = buildWorker({ fullName: 'Aldo Conti', active: false });
const workers = [tomas, marta, aldo];

describe('searchWorkers', () => {
  const records = buildCompanyRecords({ units: [roofing], workers });

  it('orders by name, with inactive workers last', () => {
    expect(searchWorkers(records, ' ')).toEqual([marta, tomas, aldo]);
  });

  it.each([
    ['a name typed without accents', 'tomas', tomas],
    ['words in any order', 'conti marta', marta],
    ['an employee code', 'e-017', tomas],
    ['a unit name', 'roof', marta],
  ])('finds a worker by %s', (_, query, expected) => {
    expect(searchWorkers(records, query)).toEqual([expected]);
  });
});

describe('groupWorkers', () => {
  function listNeedingAttention(item) {
    const records = buildCompanyRecords({ units: [roofing], workers, items: [item] });
    const holdings = summarizeHoldings(records, createStatusWindow(TEST_TODAY, 30));
    return groupWorkers(workers, holdings).needsAttention;
  }

  it('flags the holder of an overdue item', () => {
    const item = buildItem({ holderWorkerId: tomas.id, nextDueOn: '2027-01-09' });

    expect(listNeedingAttention(item)).toEqual([tomas]);
  });

  it('does not flag the holder of an item that is due today', () => {
    const item = buildItem({ holderWorkerId: tomas.id, nextDueOn: TEST_TODAY });

    expect(listNeedingAttention(item)).toEqual([]);
  });

  it('flags an inactive worker who still holds an item', () => {
    expect(listNeedingAttention(buildItem({ holderWorkerId: aldo.id }))).toEqual([aldo]);
  });
});
