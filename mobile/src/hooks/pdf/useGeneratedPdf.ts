import { useMemo } from 'react';

import { ApiError } from '@/api/ApiError';
import { useDeviceAdapters } from '@/device/DeviceAdaptersContext';
import { useFiles } from '@/hooks/data';
import type { LocalFile } from '@/sync/files/localFiles';

/** Returns a stored image as a `data:` URI. A photo is shrunk to `maxSidePixels` if that is given. */
type ImageLoader = (fileRef: string, maxSidePixels?: number) => Promise<string>;

export interface GeneratedPdf {
  /** Allocated when the signed record was saved. */
  fileRef: string;
  /** An inspection in it was voided, which the file that was stored at signing does not say. */
  hasVoidInspection?: boolean;
  /** The server cannot have the file yet, so a weak connection need not delay it. */
  isJustSigned?: boolean;
  renderHtml(loadImage: ImageLoader): Promise<string>;
}

/** By fileRef, so that two requests for one document print it once. */
const runningRequests = new Map<string, Promise<LocalFile>>();

function isFileUnavailable(error: unknown): boolean {
  return error instanceof ApiError && (error.code === 'notFound' || error.kind !== 'refused');
}

/**
 * Returns a function that provides the PDF of a signed record: the phone's copy, the server's, or else a
 * new one, which it stores and uploads. It rejects if an image is unavailable, because a stored file is final.
 * A document with a void inspection is printed again each time, and that copy is not uploaded.
 */
export function useGeneratedPdf() {
  const { fetchFile, findFile, importFile, saveGeneratedFile } = useFiles();
  const { connectivity, fileStore, pdfPrinter, photoResizer, uuidGenerator } = useDeviceAdapters();

  return useMemo(() => {
    async function readResizedBase64(path: string, maxSidePixels: number): Promise<string> {
      const { uri } = await photoResizer.resizeToJpeg(fileStore.getUri(path), maxSidePixels);
      const resizedPath = `print/${uuidGenerator.createUuid()}.jpg`;
      try {
        await fileStore.importFile(uri, resizedPath);
        return await fileStore.readBase64(resizedPath);
      } finally {
        await fileStore.deleteFile(resizedPath);
      }
    }

    async function loadImage(fileRef: string, maxSidePixels?: number): Promise<string> {
      const { path, mimeType } = await fetchFile(fileRef);
      return maxSidePixels
        ? `data:image/jpeg;base64,${await readResizedBase64(path, maxSidePixels)}`
        : `data:${mimeType};base64,${await fileStore.readBase64(path)}`;
    }

    async function printPdf({ renderHtml }: GeneratedPdf) {
      return pdfPrinter.printToPdf(await renderHtml(loadImage));
    }

    async function fetchOrGenerate(pdf: GeneratedPdf): Promise<LocalFile> {
      try {
        if (!pdf.isJustSigned && connectivity.isOnline()) return await fetchFile(pdf.fileRef);
      } catch (error) {
        if (!isFileUnavailable(error)) throw error;
      }
      return saveGeneratedFile(pdf.fileRef, await printPdf(pdf));
    }

    return async function providePdf(pdf: GeneratedPdf): Promise<LocalFile> {
      if (pdf.hasVoidInspection) return importFile(await printPdf(pdf), { kind: 'pdf' });
      const localFile = findFile(pdf.fileRef);
      if (localFile) return localFile;
      const request =
        runningRequests.get(pdf.fileRef) ??
        fetchOrGenerate(pdf).finally(() => runningRequests.delete(pdf.fileRef));
      runningRequests.set(pdf.fileRef, request);
      return request;
    };
  }, [
    connectivity,
    fetchFile,
    fileStore,
    findFile,
    importFile,
    pdfPrinter,
    photoResizer,
    saveGeneratedFile,
    uuidGenerator,
  ]);
}
