import type { Item } from '@/api/types';

/** From this share of the limit on, it is time to order a replacement. */
const NEAR_LIMIT_FRACTION = 0.8;

export type WashState = 'noLimit' | 'withinLimit' | 'nearLimit' | 'limitReached';

export function getWashState({
  washCount,
  washLimit,
}: Pick<Item, 'washCount' | 'washLimit'>): WashState {
  if (washLimit === null) return 'noLimit';
  if (washCount >= washLimit) return 'limitReached';
  return washCount >= washLimit * NEAR_LIMIT_FRACTION ? 'nearLimit' : 'withinLimit';
}
