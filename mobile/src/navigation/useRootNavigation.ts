import { useNavigation } from '@react-navigation/native';

import type { RootNavigation } from './types';

/** Returns typed navigation to any route, from a stack screen or a tab. */
export function useRootNavigation(): RootNavigation {
  return useNavigation<RootNavigation>();
}
