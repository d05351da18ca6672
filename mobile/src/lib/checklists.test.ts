import { i18n } from '@/i18n';

import { buildChecklist, buildCompanyRecords } from '../../test/builders';
import { BUILT_IN_CATEGORIES, getCategoryName } from './categories';
import {
  getChecklistPoints,
  getDefaultChecklistPoints,
  getPointText,
  listCategoryKeys,
} from './checklists';

const t = i18n.getFixedT('it', 'catalog');

describe('default checklists', () => {
  it('covers 25 categories', () => {
    expect(new Set(BUILT_IN_CATEGORIES.map(({ key }) => key)).size).toBe(25);
  });

  it.each(BUILT_IN_CATEGORIES)('has 5 to 10 distinct, translated points for $key', ({ key }) => {
    const points = getDefaultChecklistPoints(key);

    expect(points.length).toBeGreaterThanOrEqual(5);
    expect(points.length).toBeLessThanOrEqual(10);
    expect(new Set(points.map((point) => point.key)).size).toBe(points.length);
    expect(points.filter((point) => getPointText(t, key, point) === point.key)).toEqual([]);
  });

  it("puts the group's points before the category's own", () => {
    expect(getDefaultChecklistPoints('gloves').map(({ key }) => key)).toEqual([
      'markingLegible',
      'withinServiceLife',
      'noHoles',
      'seamsAndCoating',
      'materialCondition',
      'contamination',
      'insulatingTest',
    ]);
  });
});

describe("a company's checklists", () => {
  const checklist = buildChecklist({
    category: 'Ladder: 3.5 m',
    points: [{ key: 'rungs', text: 'Rungs are {{tight}}' }],
  });
  const records = buildCompanyRecords({
    checklists: [checklist, buildChecklist({ category: 'helmet' })],
  });

  it('replaces the default points of their category only', () => {
    expect(getChecklistPoints(records, 'helmet')).toHaveLength(1);
    expect(getChecklistPoints(records, 'rope')).toEqual(getDefaultChecklistPoints('rope'));
  });

  it('shows an added category and an edited point as typed', () => {
    expect(getCategoryName(t, checklist.category)).toBe('Ladder: 3.5 m');
    expect(getPointText(t, checklist.category, checklist.points[0])).toBe('Rungs are {{tight}}');
  });

  it('lists added categories after the built-in ones', () => {
    expect(listCategoryKeys(records).slice(25)).toEqual([checklist.category]);
  });

  it('falls back to general points when an added category has lost its checklist', () => {
    expect(getChecklistPoints(records, 'Scaffold')).toHaveLength(4);
  });
});
