import { ApiError } from '@/api/ApiError';
import type { FallSystem, Item, Kit } from '@/api/types';
import type { Clock } from '@/device/types';
import type { CompanyRecords } from '@/lib/companyRecords';
import { createShardSelector } from '@/lib/records';

import type { Outbox } from '../outbox/outbox';
import type { Retention } from '../outbox/retention';
import { getFileRefs } from '../reducers';
import { runIndependently } from '../runIndependently';
import type { CompanyView } from '../view/companyView';
import type { LocalFiles } from './localFiles';
import { isWaitingUpload, type UploadQueue } from './uploadQueue';

// These run after every pull and on every foreground, so they read only the shards that changed.
const selectDocumentRefs = createShardSelector((records: (Item | FallSystem)[]) => {
  const fileRefs = new Set<string>();
  for (const { documents } of records) {
    for (const { fileRef } of documents) fileRefs.add(fileRef);
  }
  return [...fileRefs];
});

const selectPhotoAndReportRefs = createShardSelector((records: (Item | FallSystem | Kit)[]) => {
  const fileRefs: string[] = [];
  for (const { photoRef, lastInspection } of records) {
    if (photoRef) fileRefs.push(photoRef);
    if (lastInspection?.reportRef) fileRefs.push(lastInspection.reportRef);
  }
  return fileRefs;
});

function listDocumentRefs({ items, fallSystems }: CompanyRecords): Set<string> {
  return new Set([items, fallSystems].flatMap((table) => selectDocumentRefs(table).flat()));
}

/** The files that a scan leads to, which are worth keeping for offline use. */
function listRecordFileRefs(records: CompanyRecords): string[] {
  const { items, fallSystems, kits } = records;
  return [items, fallSystems, kits]
    .flatMap((table) => selectPhotoAndReportRefs(table).flat())
    .concat([...listDocumentRefs(records)]);
}

/** Returns a function that downloads the attached PDFs which the phone lacks, each distinct file once. */
export function createDocumentPrefetcher(
  localFiles: LocalFiles,
  isCompanyActive: (companyId: string) => boolean,
) {
  const completeRecords = new WeakSet<CompanyRecords>();

  async function prefetchCompany({ companyId, records }: CompanyView): Promise<void> {
    if (completeRecords.has(records)) return;
    let isComplete = true;
    for (const fileRef of listDocumentRefs(records)) {
      if (!isCompanyActive(companyId)) return;
      try {
        await localFiles.fetchFile(companyId, fileRef);
      } catch (error) {
        // Its author may not have uploaded it yet; the next pull tries again.
        if (!(error instanceof ApiError) || error.status === null) throw error;
        isComplete = false;
      }
    }
    if (isComplete) completeRecords.add(records);
  }

  return (views: readonly CompanyView[]) => runIndependently(views, prefetchCompany);
}

interface CleanupServices {
  outbox: Outbox;
  retention: Retention;
  uploadQueue: UploadQueue;
  localFiles: LocalFiles;
  clock: Clock;
}

/** Queues a generated file that was stored, but not queued before the app was killed. */
export async function queueMissedUploads(
  { outbox, retention, uploadQueue }: CleanupServices,
  views: readonly CompanyView[],
): Promise<void> {
  for (const { companyId, mutation } of [...outbox.getEntries(), ...(await retention.load())]) {
    await uploadQueue.add(companyId, getFileRefs(mutation));
  }
  for (const { companyId, records } of views)
    await uploadQueue.add(companyId, listRecordFileRefs(records));
}

/** Drops expired retained entries, then the files that no entry, upload, draft or record needs. */
export async function removeUnusedData(
  { outbox, retention, uploadQueue, localFiles, clock }: CleanupServices,
  views: readonly CompanyView[],
): Promise<void> {
  const now = clock.now().toISOString();
  await retention.remove((await retention.load()).filter(({ expiresAt }) => expiresAt <= now));

  const entries = [...outbox.getEntries(), ...retention.store.getState().entries];
  const unsentUploads = uploadQueue.listUploads().filter(isWaitingUpload);
  const referencedRefs = new Set([
    ...entries.flatMap(({ mutation }) => getFileRefs(mutation)),
    ...unsentUploads.map(({ fileRef }) => fileRef),
    ...views.flatMap(({ records }) => listRecordFileRefs(records)),
  ]);
  await localFiles.deleteUnreferencedFiles((fileRef) => referencedRefs.has(fileRef));
  await uploadQueue.remove(
    uploadQueue
      .listUploads()
      .filter((upload) => !isWaitingUpload(upload) && !localFiles.findFile(upload.fileRef))
      .map(({ fileRef }) => fileRef),
  );
}
