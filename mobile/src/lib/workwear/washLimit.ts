import type { Item } from '@/api/types';

/** From this share of the limit on, it is time to order a replacement. */
const NEAR_LIMIT_FRACTION = 0.8;

/** A fall system has neither field. */
export type WashFacts = Partial<Pick<Item, 'washCount' | 'washLimit'>>;

export type WashState = 'noLimit' | 'withinLimit' | 'nearLimit' | 'limitReached' | 'limitExceeded';

/** The limit is the number of washes that the label allows, so a garment at its limit may still be worn. */
export function isPastWashLimit({ washCount = 0, washLimit = null }: WashFacts): boolean {
  return washLimit !== null && washCount > washLimit;
}

export function getWashState(facts: Required<WashFacts>): WashState {
  const { washCount, washLimit } = facts;
  if (washLimit === null) return 'noLimit';
  if (isPastWashLimit(facts)) return 'limitExceeded';
  if (washCount === washLimit) return 'limitReached';
  return washCount >= washLimit * NEAR_LIMIT_FRACTION ? 'nearLimit' : 'withinLimit';
}
