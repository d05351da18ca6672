import { useEffect } from 'react';

import type { Mutation } from '@/api/types';
import { useDeviceAdapters } from '@/device/DeviceAdaptersContext';
import { useSyncEngine, useUser } from '@/hooks/data';
import { createMutex } from '@/lib/mutex';
import { isFailedEntry } from '@/sync/outbox/types';

import { findEntryPdf } from './signedPdfs';
import { useGeneratedPdf } from './useGeneratedPdf';

/** Lets the screen that follows a save print its own document first. */
const PRINT_DELAY_MS = 3000;

function getPdfRef(mutation: Mutation): string | undefined {
  if (mutation.type === 'inspection.create') return mutation.payload.reportRef;
  if (mutation.type === 'inspectionBatch.create') return mutation.payload.certificateRef;
  if (mutation.type === 'handover.create') return mutation.payload.receiptRef;
  return undefined;
}

/**
 * Prints, one at a time, the PDFs of what the user signed in `companyId` and nobody opened: each report of a
 * batch, and any document that a kill interrupted. A failed print is tried again after the next change or start.
 */
export function useMissingPdfPrinting(companyId: string): void {
  const user = useUser();
  const { files, outboxStore, retentionStore } = useSyncEngine();
  const { crashReporter } = useDeviceAdapters();
  const providePdf = useGeneratedPdf();

  useEffect(() => {
    const runExclusive = createMutex();
    let timer: ReturnType<typeof setTimeout> | undefined;
    let isStopped = false;

    async function printMissingPdfs(): Promise<void> {
      const entries = [...retentionStore.getState().entries, ...outboxStore.getState().entries];
      for (const entry of entries) {
        if (isStopped) return;
        if (entry.companyId !== companyId || isFailedEntry(entry)) continue;
        const fileRef = getPdfRef(entry.mutation);
        if (!fileRef || files.findFile(fileRef)) continue;
        const entryPdf = findEntryPdf(user, entry, entries);
        if (entryPdf) await providePdf(entryPdf.pdf).catch(crashReporter.recordError);
      }
    }

    function schedulePrinting(): void {
      clearTimeout(timer);
      timer = setTimeout(
        () => runExclusive(printMissingPdfs).catch(crashReporter.recordError),
        PRINT_DELAY_MS,
      );
    }

    schedulePrinting();
    const unsubscribeFromOutbox = outboxStore.subscribe(schedulePrinting);
    const unsubscribeFromRetention = retentionStore.subscribe(schedulePrinting);
    return () => {
      isStopped = true;
      clearTimeout(timer);
      unsubscribeFromOutbox();
      unsubscribeFromRetention();
    };
  }, [companyId, crashReporter, files, outboxStore, providePdf, retentionStore, user]);
}
