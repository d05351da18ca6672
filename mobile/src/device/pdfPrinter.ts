import { type FilePrintOptions, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { createMutex } from '@/lib/mutex';

import { appendPageRule, PAGE_MARGIN_MILLIMETERS } from './pdfPage';
import { withTimeout } from './timers';
import type { PdfPrinter } from './types';

const A4_SIZE_POINTS = { width: 595, height: 842 };
const POINTS_PER_MILLIMETER = 72 / 25.4;
const PRINT_TIMEOUT_MS = 60_000;
/** Android would otherwise apply the phone's font size setting to the document. */
const TEXT_ZOOM_PERCENT = 100;

/** iOS takes margins only as an option, and Android only from CSS. */
function getPrintOptions(html: string): FilePrintOptions {
  if (Platform.OS !== 'ios') {
    return { ...A4_SIZE_POINTS, html: appendPageRule(html), textZoom: TEXT_ZOOM_PERCENT };
  }
  const margin = Math.round(PAGE_MARGIN_MILLIMETERS * POINTS_PER_MILLIMETER);
  const margins = { top: margin, right: margin, bottom: margin, left: margin };
  return { ...A4_SIZE_POINTS, html, margins };
}

export function createPdfPrinter(): PdfPrinter {
  // Overlapping jobs can hang on Android.
  const withPrinterLock = createMutex();
  return {
    printToPdf: (html) =>
      withPrinterLock(async () => {
        const job = printToFileAsync(getPrintOptions(html));
        const { uri } = await withTimeout(job, PRINT_TIMEOUT_MS, 'printToPdf');
        return { uri };
      }),
  };
}
