import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { StockMovementPage } from '@/api/types';
import { useApi, useCompanyId, useCompanyRecords, useWaitingEntries } from '@/hooks/data';
import { listPendingMovements, type Movement } from '@/lib/workwear/movements';
import { getCompanyQueryKey } from '@/sync/queryCache';

/** The user's unsent movements of one stock, followed by the server's, newest first. */
export function useStockMovements(stockId: string) {
  const api = useApi();
  const companyId = useCompanyId();
  const records = useCompanyRecords();
  const entries = useWaitingEntries();
  const isOnServer = !entries.some(
    ({ mutation }) => mutation.type === 'workwearStock.create' && mutation.recordId === stockId,
  );
  const query = useInfiniteQuery({
    queryKey: getCompanyQueryKey(companyId, 'stockMovements', stockId),
    queryFn: ({ pageParam }) => api.listStockMovements(stockId, pageParam ?? undefined),
    initialPageParam: null as StockMovementPage['nextCursor'],
    getNextPageParam: (page) => page.nextCursor,
    enabled: isOnServer,
  });
  const { data } = query;
  const movements = useMemo((): Movement[] => {
    const pendingMutations = entries
      .filter((entry) => entry.state === 'pending')
      .map((entry) => entry.mutation);
    return [
      ...listPendingMovements(records, pendingMutations, stockId),
      ...(data?.pages.flatMap((page) => page.movements) ?? []),
    ];
  }, [records, entries, stockId, data]);

  return {
    movements,
    /** False while the server's movements are unknown. */
    isLoaded: data !== undefined || !isOnServer,
    isLoadingMore: query.isFetchingNextPage,
    error: query.error,
    loadMore() {
      if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
    },
    retry: () => void query.refetch(),
  };
}
