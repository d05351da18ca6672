import { useTranslation } from 'react-i18next';

import type { AttachedDocument } from '@/api/types';
import { useFiles } from '@/hooks/data';
import { useShowPdf } from '@/hooks/pdf/useShowPdf';

import { useFailureDialog } from './useFailureDialog';

/**
 * Returns a function that downloads a PDF if needed and shows it. `name` has no extension.
 * It explains a failure to the user and never rejects.
 */
export function useOpenPdf() {
  const { t } = useTranslation('items');
  const showPdf = useShowPdf();
  const { fetchFile } = useFiles();
  const showFailure = useFailureDialog();
  return async function openPdf({ fileRef, name }: AttachedDocument): Promise<void> {
    try {
      const { path } = await fetchFile(fileRef);
      await showPdf(path, name);
    } catch (error) {
      await showFailure(t('documents.openFailed'), error);
    }
  };
}
