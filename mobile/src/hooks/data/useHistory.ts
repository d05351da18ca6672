import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { useDeferredValue, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { HoldfastApi } from '@/api/holdfastApi';
import type { EventPage, InspectionDetail } from '@/api/types';
import { getCompanyQueryKey } from '@/sync/queryCache';
import {
  findLocalInspection,
  findLocalInspectionBatch,
  mergeLocalEvents,
  type EventFilter,
  type LocalHistorySources,
  type WithSyncState,
} from '@/sync/view/localHistory';

import { useCompanyId, useCompanyView } from './useCompany';
import { useScreenStore } from './useScreenStore';
import { useApi, useSyncEngine, useUser } from './useSession';

/** A server read that is cached for offline use, fetched again after a pull and purged with the company. */
export function useCompanyQuery<Data>(
  keyParts: readonly unknown[],
  fetchData: (api: HoldfastApi, companyId: string) => Promise<Data>,
  { isEnabled = true } = {},
) {
  const api = useApi();
  const companyId = useCompanyId();
  return useQuery({
    queryKey: getCompanyQueryKey(companyId, ...keyParts),
    queryFn: () => fetchData(api, companyId),
    enabled: isEnabled,
  });
}

function useLocalHistorySources(): LocalHistorySources {
  const user = useUser();
  const view = useCompanyView((companyView) => companyView);
  const { outboxStore, retentionStore } = useSyncEngine();
  const outboxEntries = useScreenStore(outboxStore, (state) => state.entries);
  const retainedEntries = useScreenStore(retentionStore, (state) => state.entries);
  return useMemo(
    () => ({ user, view, outboxEntries, retainedEntries }),
    [user, view, outboxEntries, retainedEntries],
  );
}

/** The server's events merged with the user's unsent ones, newest first. */
export function useEvents(eventFilter: EventFilter) {
  const api = useApi();
  const companyId = useCompanyId();
  // A save is painted before the timelines that list it.
  const sources = useDeferredValue(useLocalHistorySources());
  const filter = useShallow((value: EventFilter) => value)(eventFilter);
  const query = useInfiniteQuery({
    queryKey: getCompanyQueryKey(companyId, 'events', filter),
    queryFn: ({ pageParam }) =>
      api.listEvents({ ...filter, companyId, cursor: pageParam ?? undefined }),
    initialPageParam: null as EventPage['nextCursor'],
    getNextPageParam: (page) => page.nextCursor,
  });
  const { data, hasNextPage } = query;
  const events = useMemo(
    () =>
      mergeLocalEvents(sources, filter, {
        events: data?.pages.flatMap((page) => page.events) ?? [],
        hasMore: hasNextPage,
      }),
    [sources, filter, data, hasNextPage],
  );
  return {
    events,
    /** False while `events` holds only this phone's work, because no page was ever fetched. */
    hasServerEvents: data !== undefined,
    isFetching: query.isFetching,
    error: query.error,
    hasMore: hasNextPage,
    isLoadingMore: query.isFetchingNextPage,
    loadMore: () => void query.fetchNextPage({ cancelRefetch: false }),
    retry: () => void query.refetch(),
  };
}

/** Prefers the server's copy, which knows about a void, and falls back on the user's own. */
function useDetail<Detail>(
  name: string,
  id: string,
  findLocal: (sources: LocalHistorySources, id: string) => WithSyncState<Detail> | undefined,
  fetchDetail: (api: HoldfastApi) => Promise<Detail>,
) {
  const sources = useLocalHistorySources();
  const local = useMemo(() => findLocal(sources, id), [findLocal, sources, id]);
  const isEnabled = !local || local.syncState === 'synced';
  const { data, isLoading, error, refetch } = useCompanyQuery([name, id], fetchDetail, {
    isEnabled,
  });
  const detail = useMemo<WithSyncState<Detail> | undefined>(
    () => (data && isEnabled ? { ...data, syncState: 'synced' } : local),
    [data, isEnabled, local],
  );
  return {
    detail,
    isLoading: !detail && isLoading,
    error: detail ? null : error,
    retry: () => void refetch(),
  };
}

export function useInspection(inspectionId: string) {
  return useDetail('inspection', inspectionId, findLocalInspection, (api) =>
    api.getInspection(inspectionId),
  );
}

/** Returns a function that reads an inspection as `useInspection` does. It gives undefined for one out of reach. */
export function useInspectionLoader() {
  const api = useApi();
  const companyId = useCompanyId();
  const queryClient = useQueryClient();
  const sources = useLocalHistorySources();
  return async function loadInspection(id: string): Promise<InspectionDetail | undefined> {
    const local = findLocalInspection(sources, id);
    if (local && local.syncState !== 'synced') return local;
    const queryKey = getCompanyQueryKey(companyId, 'inspection', id);
    await queryClient.prefetchQuery({ queryKey, queryFn: () => api.getInspection(id) });
    return queryClient.getQueryData<InspectionDetail>(queryKey) ?? local;
  };
}

export function useInspectionBatch(batchId: string) {
  return useDetail('inspectionBatch', batchId, findLocalInspectionBatch, (api) =>
    api.getInspectionBatch(batchId),
  );
}
