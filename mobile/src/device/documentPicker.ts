import { File } from 'expo-file-system';

import { createScratchDirectory } from './scratchFiles';
import type { DocumentKind, DocumentPicker } from './types';

/** Android's document providers give a CSV file any of these types. */
const MIME_TYPES: Record<DocumentKind, string[]> = {
  pdf: ['application/pdf'],
  spreadsheet: [
    'text/*',
    'application/csv',
    'application/vnd.ms-excel',
    'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  ],
};

export const documentPicker: DocumentPicker = {
  async pickDocument(kind) {
    const { result } = await File.pickFileAsync({ mimeTypes: MIME_TYPES[kind] });
    if (!result) return null;

    // On Android `result.name` is the end of a content URI, such as `msf:1042`. A copy into a
    // directory is the only call that gets the document's real name from its provider.
    const directory = createScratchDirectory();
    await result.copy(directory);
    const [copy] = directory.list();
    if (!(copy instanceof File)) throw new Error('the picked document could not be copied');
    return { uri: copy.uri, displayName: copy.name, sizeBytes: copy.size };
  },
};
