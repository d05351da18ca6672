import { fitWithin } from '@/device/fitWithin';
import type { PhotoResizer } from '@/device/types';

import { createTemporaryFile, fetchBlob } from './blobs';

export const browserPhotoResizer: PhotoResizer = {
  async resizeToJpeg(sourceUri, maxSidePixels) {
    const bitmap = await createImageBitmap(await fetchBlob(sourceUri));
    const { width, height } = fitWithin(bitmap, maxSidePixels);
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
    return createTemporaryFile(await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 }));
  },
};
