import { useTranslation } from 'react-i18next';

import { useFiles, useUser } from '@/hooks/data';
import { useFailureDialog } from '@/hooks/equipment/useFailureDialog';
import { useOpenPdf } from '@/hooks/equipment/useOpenPdf';
import { getReportName, getReportPdf } from '@/hooks/inspection/reportPdf';
import { useGeneratedPdf } from '@/hooks/pdf/useGeneratedPdf';
import { buildUnsentInspection } from '@/sync/changes/unsentInspection';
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
  const { findFile } = useFiles();
  const providePdf = useGeneratedPdf();
  const openPdf = useOpenPdf();
  const showFailure = useFailureDialog();
  const { mutation, companyName } = entry;

  function findStoredDocument(kind: SignedDocument['kind'], fileRef: string) {
    const name = `${t(`mutation.${mutation.type}`)} ${entry.recordLabel ?? companyName}`;
    return findFile(fileRef) && { kind, open: () => openPdf({ fileRef, name }) };
  }

  if (mutation.type === 'handover.create')
    return findStoredDocument('receipt', mutation.payload.receiptRef);
  if (mutation.type === 'inspectionBatch.create')
    return findStoredDocument('certificate', mutation.payload.certificateRef);

  // The report of an item in a batch may not have been printed yet.
  const detail = buildUnsentInspection(user, entry);
  if (!detail) return undefined;
  return {
    kind: 'report',
    open: () =>
      providePdf(getReportPdf(detail)).then(
        ({ fileRef }) => openPdf({ fileRef, name: getReportName(detail) }),
        (error: unknown) => showFailure(t('document.failed'), error),
      ),
  };
}
