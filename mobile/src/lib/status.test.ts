import {
  buildCompanyRecords,
  buildDefect,
  buildFallSystem,
  buildItem,
  buildKit,
  TEST_TODAY,
} from '../../test/builders';
import cases from '../../../testdata/due-date-and-status.json';
import { createStatusWindow, getOwnStatus, summarizeTargetStatus } from './status';
import { findTargetById } from './targets';

const window = createStatusWindow(TEST_TODAY, 30);

function summarize(record, collections) {
  const records = buildCompanyRecords(collections);
  return summarizeTargetStatus(records, findTargetById(records, record.id), window);
}

describe('getOwnStatus', () => {
  it.each(cases.status)('follows the shared case: $name', (testCase) => {
    const openDefects = Array.from({ length: testCase.openDefectCount }, () => buildDefect());
    const caseWindow = createStatusWindow(testCase.today, testCase.reminderDays);

    expect(getOwnStatus({ ...testCase, openDefects }, caseWindow)).toBe(testCase.expectedStatus);
  });
});

describe('item status', () => {
  it('labels an overdue item as expired when its expiry date has passed', () => {
    const item = buildItem({ expiresOn: '2027-01-09', nextDueOn: '2027-01-09' });

    expect(summarize(item, { items: [item] })).toMatchObject({
      status: 'overdue',
      label: 'expired',
    });
  });

  it('labels a garment that is past its wash limit', () => {
    const item = buildItem({ washCount: 26, washLimit: 25 });

    expect(summarize(item, { items: [item] })).toMatchObject({
      status: 'overdue',
      label: 'washLimitExceeded',
    });
  });

  it('is still due on its expiry date', () => {
    const item = buildItem({ expiresOn: TEST_TODAY, nextDueOn: TEST_TODAY });

    expect(summarize(item, { items: [item] }).label).toBe('due');
  });

  it.each([
    [{}, true],
    [{ priorInspectedOn: '2026-07-01' }, false],
    [{ lastInspectedOn: '2026-07-01' }, false],
  ])('with %j reports never inspected as %s', (dates, expected) => {
    const item = buildItem(dates);

    expect(summarize(item, { items: [item] }).isNeverInspected).toBe(expected);
  });
});

describe('component status', () => {
  it.each([
    ['has a defect', { openDefects: [buildDefect()] }, 'outOfService'],
    ['is overdue', { nextDueOn: '2027-01-01' }, 'overdue'],
    ['is retired', { retiredOn: '2027-01-01' }, 'outOfService'],
  ])('follows a system that %s and names it', (_, facts, expectedStatus) => {
    const system = buildFallSystem(facts);
    const anchor = buildItem({ systemId: system.id });

    expect(summarize(anchor, { items: [anchor], fallSystems: [system] })).toMatchObject({
      status: expectedStatus,
      cause: { record: system },
    });
  });

  it('is out of service when another component of its system is', () => {
    const system = buildFallSystem();
    const anchor = buildItem({ systemId: system.id });
    const line = buildItem({ systemId: system.id, openDefects: [buildDefect()] });

    expect(summarize(anchor, { items: [anchor, line], fallSystems: [system] }).status).toBe(
      'outOfService',
    );
  });
});

describe('fall system status', () => {
  it('shows and names a component that is worse than the system', () => {
    const system = buildFallSystem({ nextDueOn: '2027-01-20' });
    const anchor = buildItem({ systemId: system.id, nextDueOn: '2027-01-01' });

    expect(summarize(system, { items: [anchor], fallSystems: [system] })).toMatchObject({
      status: 'overdue',
      cause: { record: anchor },
    });
  });

  it('stays retired when a component has a defect', () => {
    const system = buildFallSystem({ retiredOn: '2027-01-01' });
    const anchor = buildItem({ systemId: system.id, openDefects: [buildDefect()] });

    expect(summarize(system, { items: [anchor], fallSystems: [system] }).status).toBe('retired');
  });
});

describe('kit status', () => {
  const kit = buildKit();

  it('shows and names the worst member', () => {
    const overdue = buildItem({ kitId: kit.id, nextDueOn: '2027-01-01' });
    const damaged = buildItem({ kitId: kit.id, openDefects: [buildDefect()] });
    const items = [overdue, damaged, buildItem({ kitId: kit.id })];

    expect(summarize(kit, { kits: [kit], items })).toMatchObject({
      status: 'outOfService',
      cause: { record: damaged },
    });
  });

  it('shows and names a member that is past its wash limit', () => {
    const vest = buildItem({ kitId: kit.id, washCount: 26, washLimit: 25 });
    const items = [buildItem({ kitId: kit.id }), vest];

    expect(summarize(kit, { kits: [kit], items })).toMatchObject({
      label: 'washLimitExceeded',
      cause: { record: vest },
    });
  });

  it('names the member that is due first when several are due', () => {
    const items = ['2027-01-25', '2027-01-15'].map((nextDueOn) =>
      buildItem({ kitId: kit.id, nextDueOn }),
    );

    expect(summarize(kit, { kits: [kit], items }).cause.record).toBe(items[1]);
  });

  it('has no status when it has no members', () => {
    expect(summarize(kit, { kits: [kit] })).toMatchObject({ status: undefined, label: 'empty' });
  });
});
