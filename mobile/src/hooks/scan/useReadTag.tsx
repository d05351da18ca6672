import { ReadTagSheet } from '@/components/scan/ReadTagSheet';
import { showDialog, useOverlayStore } from '@/components/ui/overlay/overlay.store';

/** Returns a function that asks for a tag and resolves with its UID, or with null on cancel. */
export function useReadTag() {
  const overlayStore = useOverlayStore();
  return (label?: string) =>
    showDialog<string | null>(overlayStore, null, (close) => (
      <ReadTagSheet label={label} onClose={close} />
    ));
}
