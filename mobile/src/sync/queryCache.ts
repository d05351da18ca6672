import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type DehydrateOptions, type QueryKey } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';

import type { UserStorage } from './storage/userStorage';

const FORMAT_VERSION = 1;
const STORAGE_KEY = 'client';
const COMPANY_KEY_ROOT = 'company';
const STALE_TIME_MS = 30_000;
const SAVE_DELAY_MS = 1000;

/** Leaves room under the storage limit for the escaping that nesting the text in JSON adds. */
const MAX_PERSISTED_BYTES = 240_000;
const MAX_PERSISTED_QUERY_BYTES = MAX_PERSISTED_BYTES / 2;

/** Queries under this key are persisted, refetched after a pull and purged with the company. */
export function getCompanyQueryKey(companyId: string, ...parts: unknown[]): unknown[] {
  return [COMPANY_KEY_ROOT, companyId, ...parts];
}

function isCompanyQuery({ queryKey }: { queryKey: QueryKey }): boolean {
  return queryKey[0] === COMPANY_KEY_ROOT;
}

const DEHYDRATE_OPTIONS: DehydrateOptions = {
  shouldDehydrateQuery: (query) => isCompanyQuery(query) && query.state.data !== undefined,
  shouldDehydrateMutation: () => false,
};

/** Keeps the most recently fetched queries, up to the first that no longer fits. */
function serializeWithinLimit(client: PersistedClient): string {
  const newestFirst = [...client.clientState.queries].sort(
    (left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt,
  );
  const queries: typeof newestFirst = [];
  let remainingBytes = MAX_PERSISTED_BYTES;
  for (const source of newestFirst) {
    // A failed refetch leaves the data valid, and its error would not survive JSON.
    const state = {
      ...source.state,
      status: 'success' as const,
      error: null,
      fetchFailureReason: null,
    };
    const query = { ...source, state, promise: undefined };
    const byteCount = new TextEncoder().encode(JSON.stringify(query)).length;
    if (byteCount > MAX_PERSISTED_QUERY_BYTES) continue;
    if (byteCount > remainingBytes) break;
    remainingBytes -= byteCount;
    queries.push(query);
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

export interface QueryCache {
  queryClient: QueryClient;
  /** Resolves when the queries on screen have been fetched again. */
  invalidateCompany(companyId: string): Promise<void>;
  purgeCompany(companyId: string): Promise<void>;
  /** Fetches again the queries on screen whose last attempt failed. */
  refetchFailedQueries(): Promise<void>;
  close(): void;
}

/** An unreadable cache starts empty: everything in it can be fetched again. */
export async function openQueryCache(
  storage: UserStorage,
  reportError: (error: unknown) => void,
): Promise<QueryCache> {
  const cacheStorage = storage.openNamespace<string>('queries', FORMAT_VERSION);
  const queryClient = new QueryClient({
    defaultOptions: {
      // The connectivity hint can be a minute stale, so the request itself decides.
      queries: { networkMode: 'always', retry: false, gcTime: Infinity, staleTime: STALE_TIME_MS },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  const persister = createAsyncStoragePersister({
    key: STORAGE_KEY,
    storage: {
      getItem: (key) => cacheStorage.read(key).catch((error) => void reportError(error)),
      setItem: cacheStorage.write,
      removeItem: (key) => cacheStorage.removeMany([key]),
    },
    serialize: serializeWithinLimit,
    // The persister's own throttle cannot be cancelled, so it would write after `close`.
    throttleTime: 0,
    retry({ error }) {
      reportError(error);
      return undefined;
    },
  });

  await persistQueryClientRestore({ queryClient, persister, maxAge: Infinity }).catch(reportError);

  let saveTimer: ReturnType<typeof setTimeout> | undefined;
  function saveQueries(): void {
    saveTimer = undefined;
    void persistQueryClientSave({ queryClient, persister, dehydrateOptions: DEHYDRATE_OPTIONS });
  }

  // Not `persistQueryClientSubscribe`: that saves on every cache event, such as a thumbnail's.
  const stopPersisting = queryClient.getQueryCache().subscribe(({ type, query }) => {
    if (!isCompanyQuery(query) || (type !== 'updated' && type !== 'removed')) return;
    saveTimer ??= setTimeout(saveQueries, SAVE_DELAY_MS);
  });

  return {
    queryClient,
    invalidateCompany: (companyId) =>
      queryClient.invalidateQueries({ queryKey: getCompanyQueryKey(companyId) }),
    async purgeCompany(companyId) {
      const queryKey = getCompanyQueryKey(companyId);
      queryClient.removeQueries({ queryKey, type: 'inactive' });
      void queryClient.resetQueries({ queryKey });
      // The next save is up to a second later, and the app may be killed before that.
      await persister.removeClient();
    },
    refetchFailedQueries: () =>
      queryClient.refetchQueries({
        type: 'active',
        predicate: ({ state }) => state.status === 'error',
      }),
    close() {
      stopPersisting();
      clearTimeout(saveTimer);
      queryClient.clear();
    },
  };
}
