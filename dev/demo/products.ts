import type { BuiltInCategoryKey } from '@/lib/categories';

export interface Product {
  category: BuiltInCategoryKey;
  manufacturer: string;
  model: string;
  serialPrefix: string;
  /** Null for a product without an age limit. */
  serviceLifeYears: number | null;
}

function defineProduct(
  category: BuiltInCategoryKey,
  manufacturer: string,
  model: string,
  serialPrefix: string,
  serviceLifeYears: number | null = null,
): Product {
  return { category, manufacturer, model, serialPrefix, serviceLifeYears };
}

/** The makers and models are fictional, because the demo shows defects and a recall. */
export const PRODUCTS = {
  harness: defineProduct('fullBodyHarness', 'Corvane', 'Summit Pro', 'HS', 10),
  sitHarness: defineProduct('sitHarness', 'Corvane', 'Ledge', 'SH', 10),
  lanyard: defineProduct('lanyard', 'Tessaro', 'Regola 2 m', 'LY', 10),
  energyAbsorber: defineProduct('energyAbsorber', 'Tessaro', 'Twin Y 150', 'EA', 10),
  connector: defineProduct('connector', 'Nordhaken', 'Oval Triple Lock', 'K'),
  retractable: defineProduct('retractableFallArrester', 'Nordhaken', 'Reel 10', 'RF'),
  guidedArrester: defineProduct('guidedFallArrester', 'Nordhaken', 'Follow 11', 'GF'),
  rope: defineProduct('rope', 'Tessaro', 'Statica 11 mm, 60 m', 'RP', 10),
  sling: defineProduct('sling', 'Tessaro', 'Anello 120', 'SL', 10),
  descender: defineProduct('descender', 'Corvane', 'Glide S', 'DS'),
  ascender: defineProduct('ascender', 'Corvane', 'Grip R', 'AS'),
  pulley: defineProduct('pulley', 'Nordhaken', 'Rescue Twin', 'PL'),
  helmet: defineProduct('helmet', 'Corvane', 'Crest Vent', 'HM', 10),
  tripod: defineProduct('tripodWinch', 'Nordhaken', 'Trio 250', 'TW'),
  respirator: defineProduct('respiratoryProtection', 'Ariasana', 'Half Mask 400', 'RM', 5),
  highVisibilityJacket: defineProduct('highVisibility', 'Lumiwear', 'Storm Jacket', 'HV'),
  anchor: defineProduct('anchorPoint', 'Firmalinea', 'Post A12', 'AP'),
  horizontalLine: defineProduct('horizontalLifeline', 'Firmalinea', 'Cable C8', 'HL'),
  verticalLine: defineProduct('verticalLifeline', 'Firmalinea', 'Ladder Cable V8', 'VL'),
  rail: defineProduct('rigidRail', 'Firmalinea', 'Track D40', 'RR'),
};
