import { useTranslation } from 'react-i18next';

import type { AttachedDocument } from '@/api/types';
import { useDeviceAdapters } from '@/device/DeviceAdaptersContext';
import { useFiles } from '@/hooks/data';
import { useRootNavigation } from '@/navigation/useRootNavigation';

import { useFailureDialog } from './useFailureDialog';

/**
 * Returns a function that downloads a PDF if needed and shows it. `name` has no extension.
 * It explains a failure to the user and never rejects.
 */
export function useOpenPdf() {
  const { t } = useTranslation('items');
  const navigation = useRootNavigation();
  const { pdfViewer } = useDeviceAdapters();
  const { fetchFile } = useFiles();
  const showFailure = useFailureDialog();
  return async function openPdf({ fileRef, name }: AttachedDocument): Promise<void> {
    try {
      const { path } = await fetchFile(fileRef);
      if (pdfViewer.kind === 'embedded') navigation.navigate('PdfViewer', { path, name });
      else await pdfViewer.openPdf({ path, displayName: `${name}.pdf` });
    } catch (error) {
      await showFailure(t('documents.openFailed'), error);
    }
  };
}
