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
  /** False after a failed change of options, which the server may have stored all the same. */
  areOptionsStored: boolean;
  step: 'columns' | 'preview';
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
    const fileName = document.displayName;
    setUpload({ kind, fileName, options, preview, areOptionsStored: true, step: 'columns' });
  }

  /** Does nothing if the user has closed the file meanwhile. */
  function updateUpload(changes: Partial<UploadedSpreadsheet>): void {
    setUpload((latest) => latest && { ...latest, ...changes });
  }

  async function storeOptions(importId: string, options: ImportOptions): Promise<void> {
    updateUpload({ areOptionsStored: false });
    const preview = await api.previewImport(importId, options);
    updateUpload({ options, preview, areOptionsStored: true });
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
      runAction(() => storeOptions(current.preview.id, options)),
    openPreview: ({ preview, options, areOptionsStored }: UploadedSpreadsheet) =>
      runAction(async () => {
        // A commit applies the server's options, so they must be those that the user confirms.
        if (!areOptionsStored) await storeOptions(preview.id, options);
        updateUpload({ step: 'preview' });
      }),
    closePreview: () => updateUpload({ step: 'columns' }),
    closeFile: () => setUpload(null),
  };
}
