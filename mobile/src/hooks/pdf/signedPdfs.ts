import type { Handover, InspectionBatchDetail, InspectionDetail, User } from '@/api/types';
import { renderReceipt } from '@/lib/handover/receipt';
import { renderBatchCertificate } from '@/lib/report/batchCertificate';
import { listPhotoRefs, renderInspectionReport } from '@/lib/report/inspectionReport';
import { getInspectedLabel, getSnapshotLocale } from '@/lib/report/reportFacts';
import {
  buildUnsentBatch,
  buildUnsentHandover,
  buildUnsentInspection,
} from '@/sync/changes/unsentRecords';
import type { OutboxEntry } from '@/sync/outbox/types';

import type { GeneratedPdf } from './useGeneratedPdf';

const REPORT_PHOTO_MAX_SIDE_PIXELS = 900;

/** `detail` is that of a parent or single inspection, since members share their parent's report. */
export function getReportPdf(detail: InspectionDetail): GeneratedPdf {
  const { reportRef, signatureRef } = detail.inspection;
  return {
    fileRef: reportRef,
    hasVoidInspection: detail.inspection.void !== null,
    async renderHtml(loadImage) {
      const images = new Map([[signatureRef, await loadImage(signatureRef)]]);
      for (const fileRef of listPhotoRefs(detail))
        images.set(fileRef, await loadImage(fileRef, REPORT_PHOTO_MAX_SIDE_PIXELS));
      return renderInspectionReport(detail, images);
    },
  };
}

/** The file name, without an extension. */
export function getReportName({ inspection }: InspectionDetail): string {
  const { t, formats } = getSnapshotLocale(inspection);
  const date = formats.getInstantDate(inspection.doneOn);
  return t('fileName', { label: getInspectedLabel(inspection), date });
}

export function getCertificatePdf(detail: InspectionBatchDetail): GeneratedPdf {
  return {
    fileRef: detail.batch.certificateRef,
    hasVoidInspection: detail.inspections.some((inspection) => inspection.void !== null),
    renderHtml: async (loadImage) =>
      renderBatchCertificate(detail, await loadImage(detail.batch.signatureRef)),
  };
}

export function getReceiptPdf(handover: Handover): GeneratedPdf {
  return {
    fileRef: handover.receiptRef,
    renderHtml: async (loadImage) =>
      renderReceipt(handover, await loadImage(handover.signatureRef)),
  };
}

export interface EntryPdf {
  kind: 'report' | 'receipt' | 'certificate';
  pdf: GeneratedPdf;
  /** The file name, if the record has one of its own. */
  name?: string;
}

/** The PDF of the record that `entry` creates, if it has one. A certificate takes its inspections from `entries`. */
export function findEntryPdf(
  user: User,
  entry: OutboxEntry,
  entries: readonly OutboxEntry[],
): EntryPdf | undefined {
  const inspection = buildUnsentInspection(user, entry);
  if (inspection)
    return { kind: 'report', pdf: getReportPdf(inspection), name: getReportName(inspection) };

  const handover = buildUnsentHandover(user, entry);
  if (handover) return { kind: 'receipt', pdf: getReceiptPdf(handover) };

  const batch = buildUnsentBatch(user, entry, entries);
  return batch && { kind: 'certificate', pdf: getCertificatePdf(batch) };
}
