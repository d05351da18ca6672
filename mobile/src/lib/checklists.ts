import type { TFunction } from 'i18next';

import type { Checklist, ChecklistPoint } from '@/api/types';
import catalog from '@/i18n/locales/en/catalog.json';

import { BUILT_IN_CATEGORIES, findBuiltInCategory } from './categories';
import type { CompanyRecords } from './companyRecords';
import { sortByText } from './text';

type PointSection = keyof typeof catalog.point;

/**
 * The `point` sections of the English catalog define the default points, their keys and their order. A category
 * starts with the section of its group. One that a company added falls back to the strictest group.
 */
function getPointSections(categoryKey: string): PointSection[] {
  const category = findBuiltInCategory(categoryKey);
  return category ? [category.group, category.key] : ['fallProtection'];
}

export function getDefaultChecklistPoints(category: string): ChecklistPoint[] {
  return getPointSections(category).flatMap((section) =>
    Object.keys(catalog.point[section]).map((key) => ({ key, text: null })),
  );
}

export function findCompanyChecklist(
  records: CompanyRecords,
  category: string,
): Checklist | undefined {
  return records.checklists.toArray().find((checklist) => checklist.category === category);
}

/** The company's own points, or else the defaults. The category of a fall system is its kind. */
export function getChecklistPoints(records: CompanyRecords, category: string): ChecklistPoint[] {
  return findCompanyChecklist(records, category)?.points ?? getDefaultChecklistPoints(category);
}

/** An edited point keeps its own text; a default one is translated. */
export function getPointText(
  t: TFunction<'catalog'>,
  category: string,
  point: ChecklistPoint,
): string {
  if (point.text !== null) return point.text;
  const translationKeys = getPointSections(category).map(
    (section) => `point.${section}.${point.key}`,
  );
  return t(translationKeys, { defaultValue: point.key });
}

/** The built-in categories, then those for which the company added a checklist. */
export function listCategoryKeys(records: CompanyRecords): string[] {
  const addedKeys = records.checklists
    .toArray()
    .map((checklist) => checklist.category)
    .filter((key) => !findBuiltInCategory(key));
  return [...BUILT_IN_CATEGORIES.map(({ key }) => key), ...sortByText(addedKeys, (key) => key)];
}
