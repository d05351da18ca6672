import { useCallback } from 'react';

import type { TargetType } from '@/api/types';
import { useRootNavigation } from '@/navigation/useRootNavigation';

/** Returns a function that opens the detail screen of an item, kit or fall system. */
export function useOpenTarget() {
  const navigation = useRootNavigation();
  return useCallback(
    (targetType: TargetType, id: string) => {
      if (targetType === 'item') navigation.navigate('ItemDetail', { itemId: id });
      else if (targetType === 'kit') navigation.navigate('KitDetail', { kitId: id });
      else navigation.navigate('FallSystemDetail', { fallSystemId: id });
    },
    [navigation],
  );
}
