import { useState } from 'react';

/** Shows the refresh indicator from a pull until the promise of `onRefresh` settles. */
export function usePullToRefresh(onRefresh: (() => Promise<unknown>) | undefined) {
  const [refreshing, setRefreshing] = useState(false);
  if (!onRefresh) return undefined;
  return {
    refreshing,
    onRefresh: () => {
      setRefreshing(true);
      void onRefresh().finally(() => setRefreshing(false));
    },
  };
}
