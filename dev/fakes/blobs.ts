import { getBase64Payload } from '@/device/dataUri';
import type { TemporaryFile } from '@/device/types';

export function createTemporaryFile(blob: Blob): TemporaryFile {
  return { uri: URL.createObjectURL(blob) };
}

/** Reads a `blob:` or `data:` URI. */
export async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export function encodeBase64(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(getBase64Payload(String(reader.result)));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}
