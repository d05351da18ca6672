import { createContext, useContext, type ReactNode } from 'react';
import { createStore, type StoreApi } from 'zustand';

import type { Tone } from '@/constants/tokens';

export interface ToastMessage {
  text: string;
  tone: Tone;
}

interface OverlayState {
  /** The hosts of the open sheets, outermost first. The last one draws the overlays. */
  hostIds: string[];
  dialog: { id: number; element: ReactNode; dismiss: () => void } | null;
  toast: ToastMessage | null;
  modalDismissalMs: number;
}

type OverlayStore = StoreApi<OverlayState>;

let nextDialogId = 1;

export function createOverlayStore(modalDismissalMs: number): OverlayStore {
  return createStore<OverlayState>(() => ({
    hostIds: [],
    dialog: null,
    toast: null,
    modalDismissalMs,
  }));
}

export const OverlayStoreContext = createContext<OverlayStore | null>(null);

export function useOverlayStore(): OverlayStore {
  const store = useContext(OverlayStoreContext);
  if (!store) throw new Error('useOverlayStore requires an enclosing OverlayProvider');
  return store;
}

/**
 * Shows the element from `renderDialog` and resolves with the value that it passes to `close`.
 * A dialog that is replaced by another resolves with `dismissedValue`.
 */
export function showDialog<Result>(
  store: OverlayStore,
  dismissedValue: Result,
  renderDialog: (close: (result: Result) => void) => ReactNode,
): Promise<Result> {
  store.getState().dialog?.dismiss();
  const id = nextDialogId++;
  return new Promise((resolve) => {
    function close(result: Result) {
      const { dialog, modalDismissalMs } = store.getState();
      // A late call, such as from a photo that was still being taken, leaves the next dialog open.
      if (dialog?.id !== id) return;
      store.setState({ dialog: null });
      // The native modal is gone before the caller opens a picker or closes the sheet below it.
      setTimeout(() => resolve(result), modalDismissalMs);
    }
    store.setState({
      dialog: { id, element: renderDialog(close), dismiss: () => close(dismissedValue) },
    });
  });
}
