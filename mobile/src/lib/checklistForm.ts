import type { TFunction } from 'i18next';

import type { ChecklistPoint } from '@/api/types';

import { getCategoryName } from './categories';
import { getDefaultChecklistPoints, getPointText } from './checklists';
import { RequiredText, Rule } from './forms/formRules';
import { foldText } from './text';

export const MAX_POINT_COUNT = 100;

export class ChecklistForm {
  @RequiredText(60)
  category = '';

  @Rule((points: ChecklistPoint[]) =>
    points.length === 0 ? 'compliance:editor.errors.noPoints' : undefined,
  )
  points: ChecklistPoint[] = [];
}

export class PointForm {
  @RequiredText(500)
  text = '';
}

/** A default point that keeps its default wording stays a key, so that it is still translated. */
export function buildPoint(
  t: TFunction<'catalog'>,
  category: string,
  key: string,
  typedText: string,
): ChecklistPoint {
  const text = typedText.trim();
  const defaultPoint = getDefaultChecklistPoints(category).find((point) => point.key === key);
  return defaultPoint && getPointText(t, category, defaultPoint) === text
    ? defaultPoint
    : { key, text };
}

/** Replaces the point that has the same key, or else appends. */
export function putPoint(
  points: readonly ChecklistPoint[],
  point: ChecklistPoint,
): ChecklistPoint[] {
  return points.some(({ key }) => key === point.key)
    ? points.map((other) => (other.key === point.key ? point : other))
    : [...points, point];
}

export function movePoint(
  points: readonly ChecklistPoint[],
  fromIndex: number,
  toIndex: number,
): ChecklistPoint[] {
  const moved = [...points];
  moved.splice(toIndex, 0, ...moved.splice(fromIndex, 1));
  return moved;
}

/** Compares with each category's key and its name in the language of `t`, whatever the letter case. */
export function isCategoryNameTaken(
  t: TFunction<'catalog'>,
  categoryKeys: readonly string[],
  name: string,
): boolean {
  return categoryKeys
    .flatMap((key) => [key, getCategoryName(t, key)])
    .some((takenName) => foldText(takenName) === foldText(name));
}
