import { useCallback, useEffect, useState } from 'react';

import type { ItemFilters } from '@/lib/items/itemList';
import type { TabScreenProps } from '@/navigation/types';

export const EQUIPMENT_SEGMENTS = ['items', 'kits', 'fallSystems'] as const;

export type EquipmentSegment = (typeof EQUIPMENT_SEGMENTS)[number];

/**
 * The Equipment tab's segment, search and filters. Route parameters replace all three, so that a
 * count on another screen opens exactly the items that it counted.
 */
export function useEquipmentFilters({ route, navigation }: TabScreenProps<'Equipment'>) {
  const { params } = route;
  const [segment, setSegment] = useState<EquipmentSegment>('items');
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState<ItemFilters>({});
  const [appliedParams, setAppliedParams] = useState<typeof params>();

  if (params !== appliedParams) {
    setAppliedParams(params);
    if (params) {
      const { segment: requestedSegment = 'items', ...requestedFilters } = params;
      setSegment(requestedSegment);
      setFilters(requestedFilters);
      setQuery('');
    }
  }

  // Parameters apply once. Kept on the route, they would undo the user's choices on each tab press.
  useEffect(() => {
    if (params) navigation.replaceParams(undefined);
  }, [params, navigation]);

  function reset() {
    setFilters({});
    setQuery('');
  }

  const changeSegment = useCallback((nextSegment: EquipmentSegment) => {
    setSegment(nextSegment);
    setQuery('');
  }, []);

  return { segment, changeSegment, query, setQuery, filters, setFilters, reset };
}
