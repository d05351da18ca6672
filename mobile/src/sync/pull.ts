import type { HoldfastApi } from '@/api/holdfastApi';
import type { PullResponse } from '@/api/types';
import type { Clock } from '@/device/types';
import { createCompanyRecords, type CompanyRecords } from '@/lib/companyRecords';
import { createMutex } from '@/lib/mutex';

import type { UploadQueue } from './files/uploadQueue';
import type { Outbox } from './outbox/outbox';
import { isRetainedMutation, type Retention } from './outbox/retention';
import type { QueryCache } from './queryCache';
import { replayLostMutations } from './replay';
import { applyPage } from './replica/applyPage';
import type { Replicas } from './replica/replicas';
import type { Replica } from './replica/types';

interface PullerOptions {
  api: HoldfastApi;
  outbox: Outbox;
  retention: Retention;
  uploadQueue: UploadQueue;
  replicas: Replicas;
  queryCache: QueryCache;
  clock: Clock;
  /** False once the membership has ended or the user has signed out. */
  isCompanyActive(companyId: string): boolean;
  /** The role, the branch or the server's database has changed; `hasScopeChanged` excludes the last. */
  onFullResync(companyId: string, hasScopeChanged: boolean): Promise<void>;
}

/** The pages received so far. Screens see them only once the last has arrived. */
interface PullProgress {
  /** The replica that the pull began on. */
  base: Replica | undefined;
  records: CompanyRecords;
  cursor: string | undefined;
  isFullResync: boolean;
  appliedMutationIds: readonly string[];
}

function addPage(progress: PullProgress, page: PullResponse): PullProgress {
  const { isFullResync } = page;
  return {
    base: progress.base,
    records: applyPage(isFullResync ? createCompanyRecords() : progress.records, page),
    cursor: page.cursor,
    isFullResync: isFullResync || progress.isFullResync,
    appliedMutationIds: [
      ...(isFullResync ? [] : progress.appliedMutationIds),
      ...page.appliedMutationIds,
    ],
  };
}

function isSameJson(left: unknown, right: unknown): boolean {
  return JSON.stringify(left) === JSON.stringify(right);
}

/** Keeps the identity of whatever is unchanged, so that an empty poll renders and writes nothing. */
function reuseUnchanged(next: Replica, base: Replica | undefined): Replica {
  if (!base || !isSameJson(next.scope, base.scope)) return next;
  const isUnchanged =
    next.records === base.records &&
    next.cursor === base.cursor &&
    next.appliedMutationIds.every((id) => base.appliedMutationIds.includes(id));
  return isUnchanged ? base : { ...next, scope: base.scope };
}

export function createPuller(options: PullerOptions) {
  const { api, outbox, retention, replicas, queryCache, isCompanyActive, onFullResync } = options;
  // Kept across failures, so that a long first pull on a weak connection resumes where it stopped.
  const progressByCompanyId = new Map<string, PullProgress>();
  // Settling against the old replica during a replay would take the replayed entries out again.
  const runExclusive = createMutex();

  function getProgress(companyId: string): PullProgress {
    const base = replicas.get(companyId);
    const progress = progressByCompanyId.get(companyId);
    if (progress && progress.base === base) return progress;
    return {
      base,
      records: base?.records ?? createCompanyRecords(),
      cursor: base?.cursor,
      isFullResync: !base,
      appliedMutationIds: base?.appliedMutationIds ?? [],
    };
  }

  /** Takes out of the outbox the entries that the stored replica shows. */
  async function settleOutbox(companyId: string): Promise<void> {
    const replica = await replicas.persist(companyId);
    if (!replica) return;
    const appliedIds = new Set(replica.appliedMutationIds);
    const entries = outbox
      .listEntries(companyId)
      .filter(({ mutation }) => appliedIds.has(mutation.id));
    await retention.retain(
      entries.filter(({ mutation }) => isRetainedMutation(mutation)),
      replica.epoch,
    );
    await outbox.remove(entries.map(({ mutation }) => mutation.id));
  }

  async function completePull(
    companyId: string,
    progress: PullProgress,
    { scope, cursor, epoch }: PullResponse,
    acknowledgedIds: readonly string[],
  ): Promise<void> {
    const { base, records, isFullResync } = progress;
    // The page reflects whatever was acknowledged before it was requested, unless a restore lost it.
    const appliedIds = new Set([
      ...progress.appliedMutationIds,
      ...(isFullResync ? [] : acknowledgedIds),
    ]);
    if (isFullResync) {
      await replayLostMutations(options, {
        companyId,
        epoch,
        previousEpoch: base?.epoch,
        appliedMutationIds: appliedIds,
      });
      const hasAccessChanged =
        base?.scope.role !== scope.role || base.scope.unitId !== scope.unitId;
      await onFullResync(
        companyId,
        base !== undefined && (base.epoch === epoch || hasAccessChanged),
      );
    }
    if (!isCompanyActive(companyId)) return;

    const appliedMutationIds = outbox
      .listEntries(companyId)
      .map(({ mutation }) => mutation.id)
      .filter((id) => appliedIds.has(id));
    const replica = reuseUnchanged({ records, scope, cursor, epoch, appliedMutationIds }, base);
    if (replica !== base) {
      replicas.set(companyId, replica);
      await replicas.persist(companyId);
      // Timelines show an entry's events until it is settled, so the server's must arrive first.
      await queryCache.invalidateCompany(companyId);
    }
    await settleOutbox(companyId);
  }

  async function pullCompany(companyId: string): Promise<void> {
    await replicas.load(companyId);
    while (isCompanyActive(companyId)) {
      const previousProgress = getProgress(companyId);
      const acknowledgedIds = outbox
        .listEntries(companyId)
        .filter((entry) => entry.state === 'acknowledged')
        .map(({ mutation }) => mutation.id);
      const page = await api.pullChanges(companyId, previousProgress.cursor);
      if (!isCompanyActive(companyId)) break;

      const progress = addPage(previousProgress, page);
      if (!page.hasMore) {
        progressByCompanyId.delete(companyId);
        return runExclusive(() => completePull(companyId, progress, page, acknowledgedIds));
      }
      progressByCompanyId.set(companyId, progress);
    }
    progressByCompanyId.delete(companyId);
  }

  return {
    pullCompany,
    settleOutbox: (companyId: string) => runExclusive(() => settleOutbox(companyId)),
  };
}
