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
  dialog: { element: ReactNode; dismiss: () => void } | null;
  toast: ToastMessage | null;
}

type OverlayStore = StoreApi<OverlayState>;

export function createOverlayStore(): OverlayStore {
  return createStore<OverlayState>(() => ({ hostIds: [], dialog: null, toast: null }));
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
  return new Promise((resolve) => {
    function close(result: Result) {
      store.setState({ dialog: null });
      // The native modal is removed before the caller presents anything else.
      requestAnimationFrame(() => resolve(result));
    }
    store.setState({
      dialog: { element: renderDialog(close), dismiss: () => close(dismissedValue) },
    });
  });
}
