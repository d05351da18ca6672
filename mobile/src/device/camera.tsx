import {
  type BarcodeScanningResult,
  type BarcodeSettings,
  Camera as ExpoCamera,
  CameraView,
} from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { createPermission } from './permission';
import type { Barcode, BarcodePreviewProps, Camera, PhotoPreviewProps } from './types';

/** One of the few sizes that iOS accepts. The default, the sensor's full size, is slow to encode. */
const PICTURE_SIZE = '1920x1080';

const BARCODE_SETTINGS: BarcodeSettings = {
  barcodeTypes: ['datamatrix', 'qr', 'code128', 'code39', 'code93', 'ean13', 'itf14', 'pdf417'],
};
const BARCODE_FORMATS: Record<string, Barcode['format']> = { datamatrix: 'dataMatrix', qr: 'qr' };
const EAN_13_LENGTH = 13;

/** The camera reports a code on every frame. After this gap it counts as a new scan. */
const OUT_OF_VIEW_MS = 2000;

function PhotoPreview({ ref, isTorchOn, onReady, onError }: PhotoPreviewProps) {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const picture = await cameraRef.current?.takePictureAsync({ quality: 0.9 });
      if (!picture) throw new Error('takePhoto was called without a mounted camera');
      return { uri: picture.uri };
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      pictureSize={PICTURE_SIZE}
      // The app is locked to portrait, so iOS would store a photo taken in landscape on its side.
      responsiveOrientationWhenOrientationLocked
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={({ message }) => onError(new Error(message))}
    />
  );
}

function getBarcodeText({ type, data, raw }: BarcodeScanningResult): string {
  // On Android `data` is a display value, which may omit part of the code. iOS has none for binary content.
  const text = raw || data || '';
  // iOS drops the leading zero of an EAN-13, and the other 12 digits would pass for a serial.
  return type === 'ean13' ? text.padStart(EAN_13_LENGTH, '0') : text;
}

function BarcodePreview({ isTorchOn, onBarcode, onError }: BarcodePreviewProps) {
  const lastSeenMsByText = useRef(new Map<string, number>());

  function handleBarcode(result: BarcodeScanningResult): void {
    const text = getBarcodeText(result);
    const lastSeenMs = lastSeenMsByText.current.get(text) ?? -Infinity;
    lastSeenMsByText.current.set(text, Date.now());
    if (text && Date.now() - lastSeenMs >= OUT_OF_VIEW_MS) {
      onBarcode({ format: BARCODE_FORMATS[result.type] ?? 'other', text });
    }
  }

  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={handleBarcode}
      onMountError={({ message }) => onError(new Error(message))}
    />
  );
}

export const camera: Camera = {
  ...createPermission(
    ExpoCamera.getCameraPermissionsAsync,
    ExpoCamera.requestCameraPermissionsAsync,
  ),
  PhotoPreview,
  BarcodePreview,
};
