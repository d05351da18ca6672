import type { QueryClient } from '@tanstack/react-query';

import { createMutex } from '@/lib/mutex';

import type { UserStorage } from '../storage/userStorage';
import { createReplicaStorage, type StoredReplica } from './replicaStorage';
import type { Replica } from './types';

const REPLICA_KEY_ROOT = 'replica';

/** The replica of each company: one query cache entry in memory, and chunks on disk. */
export interface Replicas {
  get(companyId: string): Replica | undefined;
  isLoaded(companyId: string): boolean;
  /** Reads the stored replica once. A damaged one counts as absent, which causes a fresh pull. */
  load(companyId: string): Promise<void>;
  /** Shows `replica` at once: a full disk must not hide a colleague's unfit verdict. */
  set(companyId: string, replica: Replica): void;
  /** Writes the current replica if it is not stored yet, and returns it. */
  persist(companyId: string): Promise<Replica | undefined>;
  purge(companyId: string): Promise<void>;
  listStoredCompanyIds(): Promise<string[]>;
}

interface ReplicasOptions {
  storage: UserStorage;
  queryClient: QueryClient;
  onChange(): void;
  reportError(error: unknown): void;
}

export function createReplicas({
  storage,
  queryClient,
  onChange,
  reportError,
}: ReplicasOptions): Replicas {
  const replicaStorage = createReplicaStorage(storage);
  const storedByCompanyId = new Map<string, StoredReplica | undefined>();
  const loads = new Map<string, Promise<void>>();
  const runExclusive = createMutex();
  // The tables share unchanged shards themselves; the cache's deep comparison would walk every record.
  queryClient.setQueryDefaults([REPLICA_KEY_ROOT], { structuralSharing: false });

  function get(companyId: string): Replica | undefined {
    return queryClient.getQueryData<Replica>([REPLICA_KEY_ROOT, companyId]);
  }

  function set(companyId: string, replica: Replica | undefined): void {
    const queryKey = [REPLICA_KEY_ROOT, companyId];
    if (replica) queryClient.setQueryData(queryKey, replica);
    else queryClient.removeQueries({ queryKey });
    onChange();
  }

  async function readReplica(companyId: string): Promise<void> {
    // An unreadable replica stays on disk until a pull replaces it: the next start may read it.
    const stored = (await replicaStorage.read(companyId).catch(reportError)) ?? undefined;
    storedByCompanyId.set(companyId, stored);
    set(companyId, stored?.replica);
    // Not awaited, so that the first screen does not wait for it.
    if (stored) runExclusive(() => removeOrphanChunks(companyId)).catch(reportError);
  }

  function removeOrphanChunks(companyId: string): Promise<void> {
    return replicaStorage.removeOrphanChunks(companyId, storedByCompanyId.get(companyId));
  }

  return {
    get,
    set,
    isLoaded: (companyId) => storedByCompanyId.has(companyId),
    load(companyId) {
      const load = loads.get(companyId) ?? runExclusive(() => readReplica(companyId));
      loads.set(companyId, load);
      return load;
    },
    persist: (companyId) =>
      runExclusive(async () => {
        const replica = get(companyId);
        const stored = storedByCompanyId.get(companyId);
        if (replica && replica !== stored?.replica) {
          storedByCompanyId.set(companyId, await replicaStorage.write(companyId, replica, stored));
        }
        return replica;
      }),
    purge: (companyId) =>
      runExclusive(async () => {
        storedByCompanyId.set(companyId, undefined);
        set(companyId, undefined);
        await replicaStorage.remove(companyId);
      }),
    listStoredCompanyIds: replicaStorage.listCompanyIds,
  };
}
