import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';

import { fitWithin } from './fitWithin';
import type { PhotoResizer } from './types';

const JPEG_QUALITY = 0.8;

export const photoResizer: PhotoResizer = {
  async resizeToJpeg(sourceUri, maxSidePixels) {
    const context = ImageManipulator.manipulate(sourceUri);
    let original: ImageRef | undefined;
    let resized: ImageRef | undefined;
    try {
      // Only the decoded image has its size after the EXIF rotation.
      original = await context.renderAsync();
      resized = await context.resize(fitWithin(original, maxSidePixels)).renderAsync();
      const { uri } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
      return { uri };
    } finally {
      // A decoded photo holds tens of megabytes that the garbage collector does not see.
      original?.release();
      resized?.release();
      context.release();
    }
  },
};
