import type { TFunction } from 'i18next';

import type { ItemType } from '@/api/types';
import type catalog from '@/i18n/locales/en/catalog.json';

export type BuiltInCategoryKey = keyof typeof catalog.category;
export type CategoryGroup = keyof typeof catalog.categoryGroup;

export interface BuiltInCategory {
  key: BuiltInCategoryKey;
  itemType: ItemType;
  /** Selects the points that open the category's default checklist. */
  group: CategoryGroup;
  /** The usual product standards; null where no source has confirmed one. */
  standard: string | null;
  /** A key of `catalog:serviceLifeHint`. Only a product's label or manual gives its real expiry. */
  serviceLifeHint: keyof typeof catalog.serviceLifeHint;
}

/** In display order. */
export const BUILT_IN_CATEGORIES: readonly BuiltInCategory[] = [
  {
    key: 'fullBodyHarness',
    itemType: 'ppe',
    group: 'fallProtection',
    standard: 'EN 361',
    serviceLifeHint: 'textile',
  },
  {
    key: 'sitHarness',
    itemType: 'ppe',
    group: 'fallProtection',
    standard: 'EN 813',
    serviceLifeHint: 'textile',
  },
  {
    key: 'lanyard',
    itemType: 'ppe',
    group: 'fallProtection',
    standard: 'EN 354, EN 358',
    serviceLifeHint: 'textile',
  },
  {
    key: 'energyAbsorber',
    itemType: 'ppe',
    group: 'fallProtection',
    standard: 'EN 355',
    serviceLifeHint: 'textile',
  },
  {
    key: 'connector',
    itemType: 'ppe',
    group: 'fallProtection',
    standard: 'EN 362',
    serviceLifeHint: 'metal',
  },
  {
    key: 'retractableFallArrester',
    itemType: 'ppe',
    group: 'fallProtection',
    standard: 'EN 360',
    serviceLifeHint: 'serviced',
  },
  {
    key: 'guidedFallArrester',
    itemType: 'ppe',
    group: 'fallProtection',
    standard: 'EN 353, EN 12841 A',
    serviceLifeHint: 'metal',
  },
  {
    key: 'rope',
    itemType: 'ppe',
    group: 'fallProtection',
    standard: 'EN 1891',
    serviceLifeHint: 'textile',
  },
  {
    key: 'sling',
    itemType: 'ppe',
    group: 'fallProtection',
    standard: 'EN 566, EN 354, EN 795 B',
    serviceLifeHint: 'textile',
  },
  {
    key: 'descender',
    itemType: 'ppe',
    group: 'fallProtection',
    standard: 'EN 12841 C, EN 341',
    serviceLifeHint: 'metal',
  },
  {
    key: 'ascender',
    itemType: 'ppe',
    group: 'fallProtection',
    standard: 'EN 12841 B, EN 567',
    serviceLifeHint: 'metal',
  },
  {
    key: 'pulley',
    itemType: 'ppe',
    group: 'fallProtection',
    standard: null,
    serviceLifeHint: 'metal',
  },
  {
    key: 'helmet',
    itemType: 'ppe',
    group: 'fallProtection',
    standard: 'EN 397, EN 12492',
    serviceLifeHint: 'helmet',
  },
  {
    key: 'tripodWinch',
    itemType: 'ppe',
    group: 'fallProtection',
    standard: null,
    serviceLifeHint: 'serviced',
  },
  {
    key: 'eyeProtection',
    itemType: 'ppe',
    group: 'generalProtection',
    standard: 'EN ISO 16321-1, EN 166',
    serviceLifeHint: 'condition',
  },
  {
    key: 'hearingProtection',
    itemType: 'ppe',
    group: 'generalProtection',
    standard: 'EN 352',
    serviceLifeHint: 'condition',
  },
  {
    key: 'respiratoryProtection',
    itemType: 'ppe',
    group: 'generalProtection',
    standard: 'EN 149, EN 140, EN 136',
    serviceLifeHint: 'markedDate',
  },
  {
    key: 'gloves',
    itemType: 'ppe',
    group: 'generalProtection',
    standard: 'EN ISO 21420, EN 388',
    serviceLifeHint: 'markedDate',
  },
  {
    key: 'footwear',
    itemType: 'ppe',
    group: 'generalProtection',
    standard: 'EN ISO 20345',
    serviceLifeHint: 'condition',
  },
  {
    key: 'highVisibility',
    itemType: 'workwear',
    group: 'generalProtection',
    standard: 'EN ISO 20471',
    serviceLifeHint: 'washLimit',
  },
  {
    key: 'flameResistant',
    itemType: 'workwear',
    group: 'generalProtection',
    standard: 'EN ISO 11612, EN ISO 11611',
    serviceLifeHint: 'condition',
  },
  {
    key: 'anchorPoint',
    itemType: 'fallSystem',
    group: 'fixedSystem',
    standard: 'EN 795 A',
    serviceLifeHint: 'condition',
  },
  {
    key: 'horizontalLifeline',
    itemType: 'lifeline',
    group: 'fixedSystem',
    standard: 'EN 795 C',
    serviceLifeHint: 'condition',
  },
  {
    key: 'verticalLifeline',
    itemType: 'lifeline',
    group: 'fixedSystem',
    standard: 'EN 353-1, EN 353-2',
    serviceLifeHint: 'condition',
  },
  {
    key: 'rigidRail',
    itemType: 'fallSystem',
    group: 'fixedSystem',
    standard: 'EN 795 D, EN 353-1',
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
