import type { InspectionDetail } from '@/api/types';
import type { GeneratedPdf } from '@/hooks/pdf/useGeneratedPdf';
import { listPhotoRefs, renderInspectionReport } from '@/lib/report/inspectionReport';
import { getInspectedLabel, getSnapshotLocale } from '@/lib/report/reportFacts';

const REPORT_PHOTO_MAX_SIDE_PIXELS = 900;

/** `detail` is that of a parent or single inspection, since members share their parent's report. */
export function getReportPdf(detail: InspectionDetail): GeneratedPdf {
  const { reportRef, signatureRef } = detail.inspection;
  return {
    fileRef: reportRef,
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
