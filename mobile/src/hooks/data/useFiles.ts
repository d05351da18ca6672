import { skipToken, useQuery } from '@tanstack/react-query';
import { createContext, use, useMemo } from 'react';

import { useDeviceAdapters } from '@/device/DeviceAdaptersContext';
import type { TemporaryFile } from '@/device/types';
import type { FileSource } from '@/sync/files/localFiles';

import { useSignedInSession, useSyncEngine } from './useSession';

const PHOTO_MAX_SIDE_PIXELS = 1600;

/** The company whose files a subtree reads and writes, when that need not be the current one. */
export const FileCompanyContext = createContext<string | null>(null);

function useFileCompanyId(): string {
  const session = useSignedInSession();
  const companyId = use(FileCompanyContext) ?? session.companyId;
  if (companyId === null) throw new Error('useFiles needs a current company or FileCompanyContext');
  return companyId;
}

/** An imported file is uploaded once a saved mutation names its `fileRef`. */
export function useFiles() {
  const companyId = useFileCompanyId();
  const { files } = useSyncEngine();
  const { photoResizer } = useDeviceAdapters();
  return useMemo(
    () => ({
      importFile: files.importFile,
      /** Re-encodes a camera or gallery picture as a JPEG of moderate size, and imports that. */
      importPhoto: async ({ uri }: TemporaryFile) =>
        files.importFile(await photoResizer.resizeToJpeg(uri, PHOTO_MAX_SIDE_PIXELS), {
          kind: 'image',
        }),
      findFile: files.findFile,
      fetchFile: (fileRef: string) => files.fetchFile(companyId, fileRef),
      saveGeneratedFile: (fileRef: string, source: FileSource) =>
        files.saveGeneratedFile(companyId, fileRef, source),
    }),
    [files, companyId, photoResizer],
  );
}

/** The local URI of an image, downloaded if needed. A failed download is tried again on reconnect. */
export function useFileUri(fileRef: string | null | undefined) {
  const { findFile, fetchFile } = useFiles();
  const { fileStore } = useDeviceAdapters();
  const localFile = fileRef ? findFile(fileRef) : undefined;
  const { data, error, refetch } = useQuery({
    queryKey: ['file', fileRef],
    queryFn: fileRef && !localFile ? () => fetchFile(fileRef) : skipToken,
    staleTime: 0,
    gcTime: 0,
  });
  const path = (localFile ?? data)?.path;
  const uri = useMemo(() => path && fileStore.getUri(path), [fileStore, path]);
  return { uri, error, retry: refetch };
}
