import { getBase64Payload } from '@/device/dataUri';
import type { PickedDocument, TemporaryFile } from '@/device/types';

/** A 1 x 1 image. */
export const SAMPLE_PNG_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNkYPhfDwAChwGA60e6kgAAAABJRU5ErkJggg==';

/** A JFIF header and an end marker: enough for a content check, not for a decoder. */
export const SAMPLE_JPEG_BYTES = Buffer.from('ffd8ffe000104a46494600010100000100010000ffd9', 'hex');

/** The fakes exchange files as `data:` URIs, so a temporary file needs no storage. */
export function createTemporaryFile(content: Uint8Array | string): TemporaryFile {
  return { uri: `data:application/octet-stream;base64,${Buffer.from(content).toString('base64')}` };
}

export function readTemporaryFile(uri: string): Buffer {
  if (!uri.startsWith('data:')) throw new Error(`uri must be a data: URI, got ${uri}`);
  return Buffer.from(getBase64Payload(uri), 'base64');
}

export function createPickedDocument(
  displayName: string,
  content: Uint8Array | string = '%PDF-1.4\n',
): PickedDocument {
  return { ...createTemporaryFile(content), displayName, sizeBytes: Buffer.byteLength(content) };
}
