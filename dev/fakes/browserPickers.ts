import type { DocumentKind, DocumentPicker, ImagePicker } from '@/device/types';

import { createTemporaryFile } from './blobs';

const ACCEPTED_EXTENSIONS: Record<DocumentKind, string> = {
  pdf: '.pdf',
  spreadsheet: '.csv,.tsv,.txt,.xlsx',
};

function pickFile(accept: string): Promise<File | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      hidden: true,
    });
    const finishPicking = () => {
      input.remove();
      resolve(input.files?.[0] ?? null);
    };
    input.addEventListener('change', finishPicking);
    input.addEventListener('cancel', finishPicking);
    document.body.append(input);
    input.click();
  });
}

export const browserImagePicker: ImagePicker = {
  async pickImage() {
    const file = await pickFile('image/*');
    return file && createTemporaryFile(file);
  },
};

export const browserDocumentPicker: DocumentPicker = {
  async pickDocument(kind) {
    const file = await pickFile(ACCEPTED_EXTENSIONS[kind]);
    return file && { ...createTemporaryFile(file), displayName: file.name, sizeBytes: file.size };
  },
};
