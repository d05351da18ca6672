import { useMemo } from 'react';

import { useToday, useUser } from '@/hooks/data';
import { useDeferredRecords } from '@/hooks/equipment/useDeferredRecords';
import { groupItemsByStatus, listVisibleItems, type ItemFilters } from '@/lib/items/itemList';
import { createStatusWindow } from '@/lib/status';

export type ItemListModel = ReturnType<typeof useItemList>;

/** `groups` and `items` are undefined until the company's records are on the phone. */
export function useItemList({ status, type, unitId, dueWithinDays }: ItemFilters, query: string) {
  const records = useDeferredRecords();
  const today = useToday();
  const { reminderDays } = useUser();

  const statusWindow = useMemo(
    () => createStatusWindow(today, dueWithinDays ?? reminderDays),
    [today, dueWithinDays, reminderDays],
  );
  const groups = useMemo(() => {
    if (!records) return undefined;
    const filters = { type, unitId, dueWithinDays, query };
    return groupItemsByStatus(records, filters, statusWindow);
  }, [records, type, unitId, dueWithinDays, query, statusWindow]);
  const items = useMemo(
    () => records && groups && listVisibleItems(records, groups, status, query),
    [records, groups, status, query],
  );

  const filterKey = JSON.stringify([status, type, unitId, dueWithinDays, query]);
  return { items, groups, filterKey, statusWindow, hasItems: !!records?.items.size };
}
