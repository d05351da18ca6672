import type { ErrorCode, Item, Kit } from '@/api/types';

import type { CalendarDate } from './calendarDate';
import type { CompanyRecords } from './companyRecords';
import { findKitMembers } from './lookups';
import { refuseTarget, type Refusal } from './refusal';
import { findServiceLifeEnd, getOwnStatus } from './status';

function refuseItem(code: ErrorCode, item: Item): Refusal {
  return refuseTarget(code, { targetType: 'item', record: item });
}

/** Refuses an item that nobody may use on `today`. */
export function checkItemUsable(item: Item, today: CalendarDate): Refusal | undefined {
  const status = getOwnStatus(item, { today, dueThroughOn: today });
  if (status === 'retired' || status === 'outOfService') return refuseItem(status, item);
  const serviceLifeEnd = findServiceLifeEnd(item, today);
  if (serviceLifeEnd) return refuseItem(serviceLifeEnd, item);
  return status === 'overdue' ? refuseItem(status, item) : undefined;
}

/** Returns why `item` cannot go, on its own, to a worker who does not hold it yet. */
export function checkItemAssignable(item: Item, today: CalendarDate): Refusal | undefined {
  if (item.retiredOn) return refuseItem('retired', item);
  if (item.kitId) return refuseItem('itemInKit', item);
  if (item.systemId) return refuseItem('itemInSystem', item);
  if (item.holderWorkerId) return refuseItem('alreadyAssigned', item);
  return checkItemUsable(item, today);
}

/** Returns why `kit` cannot go to a worker who does not hold it yet, naming the member at fault. */
export function checkKitAssignable(
  records: CompanyRecords,
  kit: Kit,
  today: CalendarDate,
): Refusal | undefined {
  const members = findKitMembers(records, kit);
  if (members.length === 0) return refuseTarget('kitEmpty', { targetType: 'kit', record: kit });
  if (kit.holderWorkerId)
    return refuseTarget('alreadyAssigned', { targetType: 'kit', record: kit });
  return members.map((member) => checkItemUsable(member, today)).find(Boolean);
}

/** The unit of a member, a component or a held item follows its kit, system or holder. */
export function isItemUnitReadOnly(item: Item): boolean {
  return Boolean(item.kitId ?? item.systemId ?? item.holderWorkerId);
}
