import { useState } from 'react';

import type { ImportKind, ImportOptions, ImportPreview } from '@/api/types';
import { useAction } from '@/components/feedback/useAction';
import { useDeviceAdapters } from '@/device/DeviceAdaptersContext';
import type { PickedDocument } from '@/device/types';
import { useApi, useCompanyId } from '@/hooks/data';
import { useTemporaryPath } from '@/hooks/files/useTemporaryPath';
import { useLanguage } from '@/i18n/useLanguage';
import { assertSizeWithinLimit } from '@/sync/files/localFiles';

/** A file that the server holds, and its preview under `options`. */
export interface UploadedSpreadsheet {
  kind: ImportKind;
  fileName: string;
  options: ImportOptions;
  preview: ImportPreview;
}

/** Uploads a spreadsheet once, and previews it again whenever the user changes an option. */
export function useImportPreview() {
  const language = useLanguage();
  const { documentPicker, fileStore } = useDeviceAdapters();
  const api = useApi();
  const companyId = useCompanyId();
  const createTemporaryPath = useTemporaryPath();
  const { runAction, isRunning, errorMessage } = useAction();
  const [upload, setUpload] = useState<UploadedSpreadsheet | null>(null);

  async function uploadDocument(kind: ImportKind, document: PickedDocument) {
    assertSizeWithinLimit(document.sizeBytes);
    const path = createTemporaryPath('upload');
    const options = { language };
    await fileStore.importFile(document.uri, path);
    const preview = await api
      .createImport({ companyId, kind, path, options })
      .finally(() => fileStore.deleteFile(path));
    setUpload({ kind, fileName: document.displayName, options, preview });
  }

  return {
    upload,
    isLoading: isRunning,
    errorMessage,
    pickFile: (kind: ImportKind) =>
      runAction(async () => {
        const document = await documentPicker.pickDocument('spreadsheet');
        if (document) await uploadDocument(kind, document);
      }),
    changeOptions: (current: UploadedSpreadsheet, options: ImportOptions) =>
      runAction(async () => {
        const preview = await api.previewImport(current.preview.id, options);
        // The user may have closed the file meanwhile.
        setUpload((latest) => latest && { ...current, options, preview });
      }),
    closeFile: () => setUpload(null),
  };
}
