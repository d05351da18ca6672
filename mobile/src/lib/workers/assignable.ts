import { checkItemAssignable, checkKitAssignable } from '@/lib/assignment';
import type { CalendarDate } from '@/lib/calendarDate';
import type { CompanyRecords } from '@/lib/companyRecords';
import type { Refusal } from '@/lib/refusal';
import type { Target } from '@/lib/targets';

/** An item or a kit. No worker holds a fall system. */
export type HoldableTarget = Exclude<Target, { targetType: 'fallSystem' }>;

export const HOLDABLE_TYPES: HoldableTarget['targetType'][] = ['item', 'kit'];

export interface RefusedTarget {
  target: HoldableTarget;
  refusal: Refusal;
}

export function isHoldable(target: Target): target is HoldableTarget {
  return target.targetType !== 'fallSystem';
}

export function checkTargetAssignable(
  records: CompanyRecords,
  { targetType, record }: HoldableTarget,
  today: CalendarDate,
): Refusal | undefined {
  return targetType === 'item'
    ? checkItemAssignable(record, today)
    : checkKitAssignable(records, record, today);
}

export function partitionAssignable(
  records: CompanyRecords,
  targets: readonly HoldableTarget[],
  today: CalendarDate,
): { assignable: HoldableTarget[]; refused: RefusedTarget[] } {
  const assignable: HoldableTarget[] = [];
  const refused: RefusedTarget[] = [];
  for (const target of targets) {
    const refusal = checkTargetAssignable(records, target, today);
    if (refusal) refused.push({ target, refusal });
    else assignable.push(target);
  }
  return { assignable, refused };
}
