import type { Worker } from '@/api/types';
import { showDialog, useOverlayStore } from '@/components/ui/overlay/overlay.store';
import { DeactivationSheet, type DeactivationAnswer } from '@/components/workers/DeactivationSheet';

/** Returns a function that lists what to collect from a worker, and resolves with the user's answer. */
export function useConfirmDeactivation({ offersLeaver }: { offersLeaver: boolean }) {
  const overlayStore = useOverlayStore();
  return (worker: Worker) =>
    showDialog<DeactivationAnswer>(overlayStore, 'cancel', (close) => (
      <DeactivationSheet worker={worker} offersLeaver={offersLeaver} onAnswer={close} />
    ));
}
