import { CommonActions } from '@react-navigation/native';
import { useCallback } from 'react';

import type { TargetType } from '@/api/types';
import { getTargetRoute } from '@/navigation/targetRoute';
import { useRootNavigation } from '@/navigation/useRootNavigation';

/** Returns a function that opens the detail screen of an item, kit or fall system. */
export function useOpenTarget() {
  const navigation = useRootNavigation();
  return useCallback(
    (targetType: TargetType, id: string) =>
      navigation.dispatch(CommonActions.navigate(...getTargetRoute(targetType, id))),
    [navigation],
  );
}
