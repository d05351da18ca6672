import { useEffect, useEffectEvent, useRef } from 'react';

import type { EmbeddedPdfViewProps, PdfViewer } from '@/device/types';

import type { BrowserFileStore } from './browserFileStore';

export interface OpenedFile {
  path: string;
  blob: Blob;
}

export function createBrowserPdfViewer(fileStore: BrowserFileStore) {
  const openedFiles: OpenedFile[] = [];

  function PdfView({ path, onError }: EmbeddedPdfViewProps) {
    const objectRef = useRef<HTMLObjectElement>(null);
    const reportError = useEffectEvent(onError);

    useEffect(() => {
      async function showFile() {
        const blob = new Blob([fileStore.getBlob(path)], { type: 'application/pdf' });
        openedFiles.push({ path, blob });
        objectRef.current?.setAttribute('data', `${URL.createObjectURL(blob)}#toolbar=0&view=FitH`);
      }
      showFile().catch((error: Error) => reportError(error));
    }, [path]);

    return (
      <object
        ref={objectRef}
        type="application/pdf"
        aria-label="PDF"
        data-testid="pdf-view"
        className="fake-pdf"
      >
        <p>This browser has no PDF viewer.</p>
      </object>
    );
  }

  const pdfViewer: PdfViewer = { kind: 'embedded', View: PdfView };
  return { pdfViewer, openedFiles };
}
