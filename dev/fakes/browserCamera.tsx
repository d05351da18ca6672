import { useImperativeHandle, useState } from 'react';

import type { BarcodePreviewProps, PhotoPreviewProps } from '@/device/types';

import { createFakeBarcodeScanner } from '../../mobile/test/fakeDevices/fakeBarcodeScanner';
import { createFakePermission } from '../../mobile/test/fakeDevices/fakePermission';
import { drawSamplePhoto } from './drawSamplePhoto';

function PhotoPreview({ ref, onReady }: PhotoPreviewProps) {
  const [uri] = useState(drawSamplePhoto);
  useImperativeHandle(ref, () => ({ takePhoto: async () => ({ uri }) }));
  return (
    <img data-testid="photo-preview" src={uri} alt="" className="fake-camera" onLoad={onReady} />
  );
}

export function createBrowserCamera() {
  const { useBarcodeListener, ...barcodeScanner } = createFakeBarcodeScanner();

  function BarcodePreview({ onBarcode }: BarcodePreviewProps) {
    const [uri] = useState(drawSamplePhoto);
    useBarcodeListener(onBarcode);
    return <img data-testid="barcode-preview" src={uri} alt="" className="fake-camera" />;
  }

  return { ...createFakePermission(), ...barcodeScanner, PhotoPreview, BarcodePreview };
}
