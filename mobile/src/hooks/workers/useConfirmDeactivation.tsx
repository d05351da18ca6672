import type { Worker } from '@/api/types';
import { showDialog, useOverlayStore } from '@/components/ui/overlay/overlay.store';
import { DeactivationSheet } from '@/components/workers/DeactivationSheet';

/** Returns a function that lists what to collect from a worker, and resolves with whether to deactivate them. */
export function useConfirmDeactivation() {
  const overlayStore = useOverlayStore();
  return (worker: Worker) =>
    showDialog(overlayStore, false, (close) => (
      <DeactivationSheet worker={worker} onAnswer={close} />
    ));
}
