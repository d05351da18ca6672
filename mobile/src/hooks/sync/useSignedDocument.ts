import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useSyncEngine, useUser } from '@/hooks/data';
import { useFailureDialog } from '@/hooks/equipment/useFailureDialog';
import { useOpenPdf } from '@/hooks/equipment/useOpenPdf';
import { findEntryPdf, type EntryPdf } from '@/hooks/pdf/signedPdfs';
import { useGeneratedPdf } from '@/hooks/pdf/useGeneratedPdf';
import type { OutboxEntry } from '@/sync/outbox/types';

interface SignedDocument {
  kind: EntryPdf['kind'];
  /** Explains a failure to the user and never rejects. */
  open: () => Promise<void>;
}

/** The PDF of an unsent change, if it has one. Needs neither the server nor the company's records. */
export function useSignedDocument(entry: OutboxEntry): SignedDocument | undefined {
  const { t } = useTranslation('sync');
  const user = useUser();
  const providePdf = useGeneratedPdf();
  const openPdf = useOpenPdf();
  const showFailure = useFailureDialog();
  const { outboxStore, retentionStore } = useSyncEngine();
  const outboxEntries = useStore(outboxStore, (state) => state.entries);
  const retainedEntries = useStore(retentionStore, (state) => state.entries);
  const { mutation } = entry;
  const defaultName = `${t(`mutation.${mutation.type}`)} ${entry.recordLabel ?? entry.companyName}`;

  const entryPdf = findEntryPdf(user, entry, [...retainedEntries, ...outboxEntries]);
  if (!entryPdf) return undefined;

  const { kind, pdf, name = defaultName } = entryPdf;
  const open = () =>
    providePdf(pdf).then(
      ({ fileRef }) => openPdf({ fileRef, name }),
      (error: unknown) => showFailure(t('document.failed'), error),
    );
  return { kind, open };
}
