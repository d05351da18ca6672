import type { TFunction } from 'i18next';

import type { ItemType } from '@/api/types';
import type catalog from '@/i18n/locales/en/catalog.json';

export type BuiltInCategoryKey = keyof typeof catalog.category;
type CategoryGroup = keyof typeof catalog.categoryGroup;

interface BuiltInCategory {
  key: BuiltInCategoryKey;
  itemType: ItemType;
  /** Selects the points that open the category's default checklist. */
  group: CategoryGroup;
  /** A key of `catalog:serviceLifeHint`. Only a product's label or manual gives its real expiry. */
  serviceLifeHint: keyof typeof catalog.serviceLifeHint;
}

/** In display order. */
export const BUILT_IN_CATEGORIES: readonly BuiltInCategory[] = [
  {
    key: 'fullBodyHarness',
    itemType: 'ppe',
    group: 'fallProtection',
    serviceLifeHint: 'textile',
  },
  {
    key: 'sitHarness',
    itemType: 'ppe',
    group: 'fallProtection',
    serviceLifeHint: 'textile',
  },
  {
    key: 'lanyard',
    itemType: 'ppe',
    group: 'fallProtection',
    serviceLifeHint: 'textile',
  },
  {
    key: 'energyAbsorber',
    itemType: 'ppe',
    group: 'fallProtection',
    serviceLifeHint: 'textile',
  },
  {
    key: 'connector',
    itemType: 'ppe',
    group: 'fallProtection',
    serviceLifeHint: 'metal',
  },
  {
    key: 'retractableFallArrester',
    itemType: 'ppe',
    group: 'fallProtection',
    serviceLifeHint: 'serviced',
  },
  {
    key: 'guidedFallArrester',
    itemType: 'ppe',
    group: 'fallProtection',
    serviceLifeHint: 'metal',
  },
  {
    key: 'rope',
    itemType: 'ppe',
    group: 'fallProtection',
    serviceLifeHint: 'textile',
  },
  {
    key: 'sling',
    itemType: 'ppe',
    group: 'fallProtection',
    serviceLifeHint: 'textile',
  },
  {
    key: 'descender',
    itemType: 'ppe',
    group: 'fallProtection',
    serviceLifeHint: 'metal',
  },
  {
    key: 'ascender',
    itemType: 'ppe',
    group: 'fallProtection',
    serviceLifeHint: 'metal',
  },
  {
    key: 'pulley',
    itemType: 'ppe',
    group: 'fallProtection',
    serviceLifeHint: 'metal',
  },
  {
    key: 'helmet',
    itemType: 'ppe',
    group: 'fallProtection',
    serviceLifeHint: 'helmet',
  },
  {
    key: 'tripodWinch',
    itemType: 'ppe',
    group: 'fallProtection',
    serviceLifeHint: 'serviced',
  },
  {
    key: 'eyeProtection',
    itemType: 'ppe',
    group: 'generalProtection',
    serviceLifeHint: 'condition',
  },
  {
    key: 'hearingProtection',
    itemType: 'ppe',
    group: 'generalProtection',
    serviceLifeHint: 'condition',
  },
  {
    key: 'respiratoryProtection',
    itemType: 'ppe',
    group: 'generalProtection',
    serviceLifeHint: 'markedDate',
  },
  {
    key: 'gloves',
    itemType: 'ppe',
    group: 'generalProtection',
    serviceLifeHint: 'markedDate',
  },
  {
    key: 'footwear',
    itemType: 'ppe',
    group: 'generalProtection',
    serviceLifeHint: 'condition',
  },
  {
    key: 'highVisibility',
    itemType: 'workwear',
    group: 'generalProtection',
    serviceLifeHint: 'washLimit',
  },
  {
    key: 'flameResistant',
    itemType: 'workwear',
    group: 'generalProtection',
    serviceLifeHint: 'condition',
  },
  {
    key: 'anchorPoint',
    itemType: 'fallSystem',
    group: 'fixedSystem',
    serviceLifeHint: 'condition',
  },
  {
    key: 'horizontalLifeline',
    itemType: 'lifeline',
    group: 'fixedSystem',
    serviceLifeHint: 'condition',
  },
  {
    key: 'verticalLifeline',
    itemType: 'lifeline',
    group: 'fixedSystem',
    serviceLifeHint: 'condition',
  },
  {
    key: 'rigidRail',
    itemType: 'fallSystem',
    group: 'fixedSystem',
    serviceLifeHint: 'condition',
  },
];

const CATEGORIES_BY_KEY = new Map<string, BuiltInCategory>(
  BUILT_IN_CATEGORIES.map((category) => [category.key, category]),
);

/** Returns undefined for a category that a company added. */
export function findBuiltInCategory(key: string): BuiltInCategory | undefined {
  return CATEGORIES_BY_KEY.get(key);
}

/** A category that a company added is stored under its name. */
export function getCategoryName(t: TFunction<'catalog'>, key: string): string {
  const category = findBuiltInCategory(key);
  return category ? t(`category.${category.key}`) : key;
}

export function listCategoryNames(t: TFunction<'catalog'>, keys: readonly string[]): string {
  return keys.map((key) => getCategoryName(t, key)).join(', ');
}
