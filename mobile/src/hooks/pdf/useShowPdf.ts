import { useDeviceAdapters } from '@/device/DeviceAdaptersContext';
import { useRootNavigation } from '@/navigation/useRootNavigation';

/** Returns a function that shows the PDF at a `FileStore` path. `name` has no extension. */
export function useShowPdf() {
  const navigation = useRootNavigation();
  const { pdfViewer } = useDeviceAdapters();
  return async function showPdf(path: string, name: string): Promise<void> {
    if (pdfViewer.kind === 'embedded') navigation.navigate('PdfViewer', { path, name });
    else await pdfViewer.openPdf({ path, displayName: `${name}.pdf` });
  };
}
