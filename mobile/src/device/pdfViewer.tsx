import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';
import { WebView } from 'react-native-webview';

import { getExistingFile } from './fileStore';
import { copyAsPdf } from './scratchFiles';
import type { EmbeddedPdfViewProps, PdfViewer, SharedFile } from './types';

const PDF_MIME_TYPE = 'application/pdf';
const FLAG_GRANT_READ_URI_PERMISSION = 1;

/** The WebView hands a link to any other origin to the system browser. */
const ALLOWED_ORIGINS = ['file://*'];

function IosPdfView({ path, onError }: EmbeddedPdfViewProps) {
  const [copy, setCopy] = useState<{ path: string; uri: string }>();
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    let isCurrent = true;
    async function copyFile() {
      const { uri } = await copyAsPdf(getExistingFile(path), 'document');
      if (isCurrent) setCopy({ path, uri });
    }
    copyFile().catch((error: Error) => reportError(error));
    return () => {
      isCurrent = false;
    };
  }, [path]);

  if (copy?.path !== path) return null;
  return (
    <WebView
      source={{ uri: copy.uri }}
      originWhitelist={ALLOWED_ORIGINS}
      allowingReadAccessToURL={copy.uri}
      onError={({ nativeEvent }) => onError(new Error(nativeEvent.description))}
    />
  );
}

/** Android's WebView cannot show a PDF. Resolves when the user returns from the viewer. */
function createAndroidPdfViewer(): PdfViewer {
  let isViewerOpen = false;

  async function launchViewer({ path, displayName }: Omit<SharedFile, 'mimeType'>) {
    const copy = await copyAsPdf(getExistingFile(path), displayName);
    try {
      await startActivityAsync('android.intent.action.VIEW', {
        data: copy.contentUri,
        type: PDF_MIME_TYPE,
        flags: FLAG_GRANT_READ_URI_PERMISSION,
      });
    } catch {
      // The phone has no PDF viewer.
      await shareAsync(copy.uri, { mimeType: PDF_MIME_TYPE, dialogTitle: displayName });
    }
  }

  return {
    kind: 'external',
    async openPdf(file) {
      if (isViewerOpen) return;
      isViewerOpen = true;
      await launchViewer(file).finally(() => (isViewerOpen = false));
    },
  };
}

export function createPdfViewer(): PdfViewer {
  return Platform.OS === 'ios' ? { kind: 'embedded', View: IosPdfView } : createAndroidPdfViewer();
}
