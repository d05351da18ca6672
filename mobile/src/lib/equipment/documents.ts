export const MAX_DOCUMENT_COUNT = 20;

const MAX_NAME_LENGTH = 200;
const FALLBACK_NAME = 'PDF';

/** The name to store for a picked file: without its extension, never blank, and within the API's limit. */
export function getDocumentName(fileName: string): string {
  const baseName = fileName.replace(/\.pdf$/i, '').trim();
  return Array.from(baseName).slice(0, MAX_NAME_LENGTH).join('') || FALLBACK_NAME;
}
