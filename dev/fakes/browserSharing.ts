import type { Sharing } from '@/device/types';

import type { BrowserFileStore } from './browserFileStore';
import type { OpenedFile } from './browserPdfViewer';

/** A shared file is downloaded; a shared text appears in the panel. */
export function createBrowserSharing(fileStore: BrowserFileStore) {
  const sharedFiles: (OpenedFile & { displayName: string })[] = [];
  const sharedTexts: string[] = [];

  const sharing: Sharing = {
    async shareFile({ path, displayName }) {
      sharedFiles.push({ path, displayName, blob: fileStore.getBlob(path) });
      const link = document.createElement('a');
      link.href = fileStore.getUri(path);
      link.download = displayName;
      link.click();
    },
    async shareText(text) {
      sharedTexts.push(text);
    },
  };
  return { sharing, sharedFiles, sharedTexts };
}
