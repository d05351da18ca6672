import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useSyncEngine, useUser } from '@/hooks/data';
import { useFailureDialog } from '@/hooks/equipment/useFailureDialog';
import { useOpenPdf } from '@/hooks/equipment/useOpenPdf';
import {
  getCertificatePdf,
  getReceiptPdf,
  getReportName,
  getReportPdf,
} from '@/hooks/pdf/signedPdfs';
import { useGeneratedPdf, type GeneratedPdf } from '@/hooks/pdf/useGeneratedPdf';
import {
  buildUnsentBatch,
  buildUnsentHandover,
  buildUnsentInspection,
} from '@/sync/changes/unsentRecords';
import type { OutboxEntry } from '@/sync/outbox/types';

interface SignedDocument {
  kind: 'report' | 'receipt' | 'certificate';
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

  function createDocument(kind: SignedDocument['kind'], pdf: GeneratedPdf, name = defaultName) {
    const open = () =>
      providePdf(pdf).then(
        ({ fileRef }) => openPdf({ fileRef, name }),
        (error: unknown) => showFailure(t('document.failed'), error),
      );
    return { kind, open };
  }

  const inspection = buildUnsentInspection(user, entry);
  if (inspection)
    return createDocument('report', getReportPdf(inspection), getReportName(inspection));

  const handover = buildUnsentHandover(user, entry);
  if (handover) return createDocument('receipt', getReceiptPdf(handover));

  const batch = buildUnsentBatch(user, entry, [...retainedEntries, ...outboxEntries]);
  return batch && createDocument('certificate', getCertificatePdf(batch));
}
