import { ApiError } from '@/api/ApiError';
import { useDeviceAdapters } from '@/device/DeviceAdaptersContext';

import { useTemporaryPath } from './useTemporaryPath';

const ZIP_SIGNATURE = [0x50, 0x4b];
const UTF8_BYTE_ORDER_MARK = [0xef, 0xbb, 0xbf];

const FORMATS = {
  xlsx: {
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    signature: ZIP_SIGNATURE,
  },
  csv: { mimeType: 'text/csv', signature: UTF8_BYTE_ORDER_MARK },
  zip: { mimeType: 'application/zip', signature: ZIP_SIGNATURE },
};

interface SharedDownload {
  format: keyof typeof FORMATS;
  /** The file name, without an extension. */
  name: string;
  /** Writes the file to `path` in the `FileStore`. */
  download(path: string): Promise<void>;
}

/** Returns a function that downloads a file which the server makes, and opens the share sheet with it. */
export function useShareDownload() {
  const { fileStore, sharing } = useDeviceAdapters();
  const createTemporaryPath = useTemporaryPath();
  return async function shareDownload({ format, name, download }: SharedDownload): Promise<void> {
    const { mimeType, signature } = FORMATS[format];
    const path = createTemporaryPath(format);
    await download(path);
    const leadingBytes = await fileStore.readLeadingBytes(path, signature.length);
    // Anything else is the page of a proxy or a Wi-Fi sign-in.
    if (signature.some((byte, index) => leadingBytes[index] !== byte))
      throw ApiError.fromNetworkFailure();
    await sharing.shareFile({ path, mimeType, displayName: `${name}.${format}` });
  };
}
