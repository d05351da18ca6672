import {
  buildCompanyRecords,
  buildDefect,
  buildFallSystem,
  buildItem,
  TEST_TODAY,
} from '../../../test/builders';
import { buildDashboard } from './dashboard';

const buildFrom = (records) => buildDashboard(buildCompanyRecords(records), TEST_TODAY);

describe('buildDashboard', () => {
  it.each([
    ['success', { items: [buildItem()] }],
    ['warning', { items: [buildItem({ nextDueOn: TEST_TODAY })] }],
    ['warning', { fallSystems: [buildFallSystem({ nextDueOn: TEST_TODAY })] }],
    ['danger', { items: [buildItem({ openDefects: [buildDefect()] })] }],
    ['danger', { fallSystems: [buildFallSystem({ openDefects: [buildDefect()] })] }],
  ])('takes the tone %s from the worst record', (expectedTone, records) => {
    expect(buildFrom(records).tone).toBe(expectedTone);
  });

  it('leaves retired equipment out of the totals', () => {
    const retired = { retiredOn: '2026-12-01', nextDueOn: '2026-11-01' };

    const dashboard = buildFrom({
      items: [buildItem(), buildItem(retired)],
      fallSystems: [buildFallSystem(retired)],
    });

    expect(dashboard).toMatchObject({ itemCount: 1, tone: 'success', systems: { totalCount: 0 } });
  });

  it('lists a system with a failed component before an overdue one', () => {
    const overdue = buildFallSystem({ nextDueOn: '2026-01-01' });
    const failed = buildFallSystem();
    const component = buildItem({ systemId: failed.id, openDefects: [buildDefect()] });

    const { systems } = buildFrom({ fallSystems: [overdue, failed], items: [component] });

    expect(systems.unsafeSystems).toEqual([failed, overdue]);
  });

  it('ends the first-run steps when the company has only a fall system', () => {
    expect(buildFrom({ fallSystems: [buildFallSystem()] }).setupStep).toBeUndefined();
  });
});
