import { ApiError } from '@/api/ApiError';
import type { HoldfastApi } from '@/api/holdfastApi';
import type { Me } from '@/api/types';
import type { DeviceAdapters } from '@/device/types';
import { createSyncStatusStore } from '@/store/syncStatus.store';

import { openDraftStore } from './drafts';
import { createMutationWriter } from './enqueue';
import {
  createDocumentPrefetcher,
  queueMissedUploads,
  removeUnusedData,
} from './files/housekeeping';
import { openLocalFiles, type FileSource } from './files/localFiles';
import { openUploadQueue } from './files/uploadQueue';
import { openOutbox } from './outbox/outbox';
import { openRetention } from './outbox/retention';
import { createPuller } from './pull';
import { createPusher } from './push';
import { openQueryCache } from './queryCache';
import { createReplicas } from './replica/replicas';
import { createResolutions } from './resolution';
import { runIndependently } from './runIndependently';
import { createScheduler } from './scheduler';
import type { UserStorage } from './storage/userStorage';
import { createCompanyViews } from './view/companyViews';

const LAST_SYNC_FORMAT_VERSION = 1;
const LAST_SYNC_KEY = 'pull';

/** The clean-up reads every record and lists every stored key, so the screen is drawn first. */
const CLEAN_UP_DELAY_MS = 1000;

export type SyncDevices = Pick<
  DeviceAdapters,
  'fileStore' | 'connectivity' | 'appLifecycle' | 'crashReporter' | 'clock' | 'uuidGenerator'
>;

interface SyncEngineOptions {
  me: Me;
  api: HoldfastApi;
  storage: UserStorage;
  devices: SyncDevices;
  /** Asks for `/me` to be fetched again, since the memberships may have changed. */
  refreshAccount(): Promise<void>;
}

export type SyncEngine = Awaited<ReturnType<typeof openSyncEngine>>;

/** Opens one user's data. Rejects if the outbox, the uploads or the drafts cannot be read. */
export async function openSyncEngine({
  me: initialMe,
  api,
  storage,
  devices,
  refreshAccount,
}: SyncEngineOptions) {
  const { fileStore, connectivity, clock, uuidGenerator } = devices;
  const staleCompanyIds = new Set<string>();
  let me = initialMe;
  let isStopped = false;
  let cleanUpTimer: ReturnType<typeof setTimeout> | undefined;

  function reportError(error: unknown): void {
    if (!isStopped && !(error instanceof ApiError)) devices.crashReporter.recordError(error);
  }

  const listCompanyIds = () => me.memberships.map(({ company }) => company.id);
  const isCompanyActive = (companyId: string) => !isStopped && listCompanyIds().includes(companyId);

  const retention = await openRetention(storage, devices);
  const outbox = await openOutbox(storage, retention.lastSequence);
  const drafts = await openDraftStore(storage, devices);
  await drafts
    .removeInstances(outbox.getEntries().flatMap((entry) => entry.completedDraftIds ?? []))
    .catch(reportError);
  const localFiles = await openLocalFiles({ userId: me.user.id, api, fileStore, uuidGenerator });
  localFiles.pinFiles(drafts.listUuids());
  const uploadQueue = await openUploadQueue({ storage, api, fileStore, localFiles, reportError });
  const lastSyncStorage = storage.openNamespace<string>('lastSync', LAST_SYNC_FORMAT_VERSION);
  const statusStore = createSyncStatusStore({
    isOffline: !connectivity.isOnline(),
    lastSyncedAt: (await lastSyncStorage.read(LAST_SYNC_KEY).catch(reportError)) ?? null,
  });
  const queryCache = await openQueryCache(storage, reportError);
  const { queryClient } = queryCache;
  const replicas = createReplicas({
    storage,
    queryClient,
    reportError,
    onChange: () => views.rebuild(),
  });
  const views = createCompanyViews({ getMe: () => me, outbox, replicas });
  outbox.store.subscribe(views.rebuild);
  views.rebuild();

  const services = {
    api,
    outbox,
    retention,
    uploadQueue,
    localFiles,
    drafts,
    replicas,
    queryCache,
    views,
    clock,
  };
  const prefetchDocuments = createDocumentPrefetcher(localFiles, isCompanyActive);
  const pushCompany = createPusher({ ...services, onAnswered: requestPull });
  const puller = createPuller({
    ...services,
    isCompanyActive,
    async onFullResync(companyId, hasScopeChanged) {
      scheduler.requestSend();
      if (!hasScopeChanged) return;
      await purgeCachedReads(companyId);
      refreshAccount().catch(reportError);
    },
  });
  const scheduler = createScheduler({
    ...devices,
    statusStore,
    reportError,
    tasks: {
      push: () =>
        runIndependently(new Set(outbox.getEntries().map((entry) => entry.companyId)), pushCompany),
      upload: uploadQueue.uploadPendingFiles,
      pull: pullStaleCompanies,
      prefetch: () => prefetchDocuments(views.store.getState().views),
      markAllCompaniesStale: () =>
        listCompanyIds().forEach((companyId) => staleCompanyIds.add(companyId)),
      async resume() {
        clearTimeout(cleanUpTimer);
        cleanUpTimer = setTimeout(() => cleanUp().catch(reportError), CLEAN_UP_DELAY_MS);
        await Promise.all([
          refreshAccount().catch(reportError),
          queryCache.refetchFailedQueries(),
          // Timelines and reports show retained entries while offline.
          retention.load(),
        ]);
      },
    },
  });

  function requestPull(companyId: string): void {
    staleCompanyIds.add(companyId);
    scheduler.requestRun('pull');
  }

  async function pullStaleCompanies(): Promise<void> {
    const companyIds = [...staleCompanyIds].filter(isCompanyActive);
    if (companyIds.length === 0) return;
    await runIndependently(companyIds, async (companyId) => {
      staleCompanyIds.delete(companyId);
      try {
        await puller.pullCompany(companyId);
      } catch (error) {
        staleCompanyIds.add(companyId);
        if (!(error instanceof ApiError && error.code === 'membershipInactive')) throw error;
        await purgeCompany(companyId);
        await refreshAccount();
      }
    });
    const lastSyncedAt = clock.now().toISOString();
    statusStore.setState({ isOffline: false, lastSyncedAt });
    scheduler.requestRun('prefetch');
    await lastSyncStorage.write(LAST_SYNC_KEY, lastSyncedAt);
  }

  async function purgeCachedReads(companyId: string): Promise<void> {
    await queryCache.purgeCompany(companyId);
    await localFiles.deleteDownloads(companyId);
  }

  /** The replica goes last: while it is stored, `cleanUp` repeats an interrupted purge. */
  async function purgeCompany(companyId: string): Promise<void> {
    await purgeCachedReads(companyId);
    await replicas.purge(companyId);
  }

  async function purgeInactiveCompanies(): Promise<void> {
    for (const companyId of await replicas.listStoredCompanyIds()) {
      if (!listCompanyIds().includes(companyId)) await purgeCompany(companyId);
    }
  }

  async function cleanUp(): Promise<void> {
    await purgeInactiveCompanies();
    for (const companyId of listCompanyIds()) {
      await replicas.load(companyId);
      await puller.settleOutbox(companyId);
    }
    if (isStopped) return;
    const uploadsBefore = uploadQueue.store.getState();
    await queueMissedUploads(services, views.store.getState().views);
    if (uploadQueue.store.getState() !== uploadsBefore) scheduler.requestRun('upload');
    await removeUnusedData(services, views.store.getState().views);
  }

  return {
    outboxStore: outbox.store,
    retentionStore: retention.store,
    uploadsStore: uploadQueue.store,
    statusStore,
    queryClient,
    views,
    drafts,
    writer: createMutationWriter({
      ...services,
      uuidGenerator,
      reportError,
      onSaved: scheduler.scheduleSend,
    }),
    resolutions: createResolutions({
      ...services,
      uuidGenerator,
      onResolved: scheduler.requestSend,
    }),
    files: {
      findFile: localFiles.findFile,
      importFile: localFiles.importFile,
      fetchFile: localFiles.fetchFile,
      /** Stores and uploads a file that is made after its mutation was saved, such as a report. */
      async saveGeneratedFile(companyId: string, fileRef: string, source: FileSource) {
        const file =
          localFiles.findFile(fileRef) ?? (await localFiles.importFile(source, { fileRef }));
        await uploadQueue.add(companyId, [fileRef]);
        scheduler.requestRun('upload');
        return file;
      },
    },
    start: scheduler.start,
    syncRecords: scheduler.syncRecords,
    syncFiles: scheduler.syncFiles,
    cleanUp,

    /** The views change at once; the promise settles when the companies that have gone are purged. */
    async setMe(nextMe: Me): Promise<void> {
      const previousIds = listCompanyIds();
      me = nextMe;
      views.rebuild();
      const currentIds = listCompanyIds();
      currentIds.filter((companyId) => !previousIds.includes(companyId)).forEach(requestPull);
      for (const companyId of previousIds) {
        if (!currentIds.includes(companyId)) await purgeCompany(companyId).catch(reportError);
      }
    },

    /** Unsent work stays on disk; `shouldPurge` removes what can be fetched again. */
    async stop({ shouldPurge }: { shouldPurge: boolean }): Promise<void> {
      isStopped = true;
      scheduler.stop();
      clearTimeout(cleanUpTimer);
      try {
        for (const companyId of shouldPurge ? listCompanyIds() : []) await purgeCompany(companyId);
      } finally {
        queryCache.close();
        await storage.close();
      }
    },
  };
}
