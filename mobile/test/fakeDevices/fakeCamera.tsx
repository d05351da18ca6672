import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';

import type { Barcode, BarcodePreviewProps, Camera, PhotoPreviewProps } from '@/device/types';

import { createFakeBarcodeScanner } from './fakeBarcodeScanner';
import { createFakePermission, type FakePermission } from './fakePermission';
import { createTemporaryFile, SAMPLE_JPEG_BYTES } from './sampleFiles';

export interface FakeCamera extends Camera, FakePermission {
  /** Throws if no barcode preview is mounted. */
  scanBarcode(barcode: Barcode): void;
}

function PhotoPreview({ ref, onReady }: PhotoPreviewProps) {
  const reportReady = useEffectEvent(onReady);
  useEffect(() => {
    reportReady();
  }, []);
  useImperativeHandle(ref, () => ({
    takePhoto: async () => createTemporaryFile(SAMPLE_JPEG_BYTES),
  }));
  return <View testID="photo-preview" />;
}

export function createFakeCamera(): FakeCamera {
  const { useBarcodeListener, scanBarcode } = createFakeBarcodeScanner();

  function BarcodePreview({ onBarcode }: BarcodePreviewProps) {
    useBarcodeListener(onBarcode);
    return <View testID="barcode-preview" />;
  }

  return { ...createFakePermission(), PhotoPreview, BarcodePreview, scanBarcode };
}
