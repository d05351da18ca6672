import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { InspectionDetail } from '@/api/types';
import { useApi, useCompanyId, useSyncEngine, useUser } from '@/hooks/data';
import { useFailureDialog } from '@/hooks/equipment/useFailureDialog';
import { useOpenPdf } from '@/hooks/equipment/useOpenPdf';
import { getReportName, getReportPdf } from '@/hooks/pdf/signedPdfs';
import { useGeneratedPdf } from '@/hooks/pdf/useGeneratedPdf';
import { getCompanyQueryKey } from '@/sync/queryCache';
import { findLocalInspection } from '@/sync/view/localHistory';

/**
 * Returns a function that opens the report of an inspection, and makes it first if it does not exist.
 * It explains a failure to the user and never rejects.
 */
export function useOpenReport() {
  const { t } = useTranslation('inspection');
  const api = useApi();
  const user = useUser();
  const companyId = useCompanyId();
  const engine = useSyncEngine();
  const queryClient = useQueryClient();
  const providePdf = useGeneratedPdf();
  const openPdf = useOpenPdf();
  const showFailure = useFailureDialog();

  async function loadInspection(inspectionId: string): Promise<InspectionDetail> {
    const sources = {
      user,
      view: engine.views.getView(companyId),
      outboxEntries: engine.outboxStore.getState().entries,
      retainedEntries: engine.retentionStore.getState().entries,
    };
    return (
      findLocalInspection(sources, inspectionId) ??
      queryClient.ensureQueryData({
        queryKey: getCompanyQueryKey(companyId, 'inspection', inspectionId),
        queryFn: () => api.getInspection(inspectionId),
      })
    );
  }

  return async function openReport(inspectionId: string): Promise<void> {
    try {
      const requested = await loadInspection(inspectionId);
      const { parentInspectionId } = requested.inspection;
      const detail = parentInspectionId ? await loadInspection(parentInspectionId) : requested;
      const { fileRef } = await providePdf(getReportPdf(detail));
      await openPdf({ fileRef, name: getReportName(detail) });
    } catch (error) {
      await showFailure(t('pdf.failed'), error);
    }
  };
}
