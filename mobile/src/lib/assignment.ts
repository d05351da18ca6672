import type { Item, Kit } from '@/api/types';

import type { CalendarDate } from './calendarDate';
import type { CompanyRecords } from './companyRecords';
import { findKitMembers } from './lookups';
import type { Refusal } from './refusal';
import { getOwnStatus, isExpired } from './status';
import { toRelatedRecord } from './targets';

/** Refuses an item that nobody may use on `today`. */
export function checkItemUsable(item: Item, today: CalendarDate): Refusal | undefined {
  const status = getOwnStatus(item, { today, dueThroughOn: today });
  if (status === 'retired' || status === 'outOfService') return { code: status };
  if (isExpired(item, today)) return { code: 'expired' };
  return status === 'overdue' ? { code: 'overdue' } : undefined;
}

/** Returns why `item` cannot go, on its own, to a worker who does not hold it yet. */
export function checkItemAssignable(item: Item, today: CalendarDate): Refusal | undefined {
  if (item.retiredOn) return { code: 'retired' };
  if (item.kitId) return { code: 'itemInKit' };
  if (item.systemId) return { code: 'itemInSystem' };
  if (item.holderWorkerId) return { code: 'alreadyAssigned' };
  return checkItemUsable(item, today);
}

/** Returns why `kit` cannot go to a worker who does not hold it yet, naming the member at fault. */
export function checkKitAssignable(
  records: CompanyRecords,
  kit: Kit,
  today: CalendarDate,
): Refusal | undefined {
  const members = findKitMembers(records, kit);
  if (members.length === 0) return { code: 'kitEmpty' };
  if (kit.holderWorkerId) return { code: 'alreadyAssigned' };
  for (const member of members) {
    const refusal = checkItemUsable(member, today);
    if (refusal)
      return { ...refusal, relatedRecord: toRelatedRecord({ targetType: 'item', record: member }) };
  }
  return undefined;
}

/** The unit of a member, a component or a held item follows its kit, system or holder. */
export function isItemUnitReadOnly(item: Item): boolean {
  return Boolean(item.kitId ?? item.systemId ?? item.holderWorkerId);
}
