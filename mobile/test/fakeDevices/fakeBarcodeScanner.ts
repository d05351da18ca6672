import { useEffect } from 'react';

import { createObservableValue } from '@/device/observableValue';
import type { Barcode, BarcodePreviewProps } from '@/device/types';

type BarcodeListener = BarcodePreviewProps['onBarcode'];

/** Delivers scripted barcodes to the preview that is mounted. */
export function createFakeBarcodeScanner() {
  const barcodeListener = createObservableValue<BarcodeListener | null>(null);
  return {
    barcodeListener,
    useBarcodeListener(onBarcode: BarcodeListener): void {
      useEffect(() => {
        barcodeListener.set(onBarcode);
        return () => barcodeListener.set(null);
      }, [onBarcode]);
    },
    scanBarcode(barcode: Barcode): void {
      const onBarcode = barcodeListener.get();
      if (!onBarcode) throw new Error('no barcode preview is mounted');
      onBarcode(barcode);
    },
  };
}
