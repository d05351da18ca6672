import { Fragment, useEffect, useId, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { useDeviceAdapters } from '@/device/DeviceAdaptersContext';

import { createOverlayStore, OverlayStoreContext, useOverlayStore } from './overlay.store';
import { Toast } from './Toast';

/** Enables `useConfirm`, `useActionMenu`, `useToast` and `Sheet`. */
export function OverlayProvider({ children }: { children: ReactNode }) {
  const { modalDismissalMs } = useDeviceAdapters();
  const [store] = useState(() => createOverlayStore(modalDismissalMs));
  return (
    <OverlayStoreContext value={store}>
      {children}
      <OverlayHost isRoot />
    </OverlayStoreContext>
  );
}

/**
 * Draws the current dialog and toast. Each open sheet has its own host, because a native modal
 * covers the root view and iOS presents a second modal only from inside the first.
 */
export function OverlayHost({ isRoot = false }: { isRoot?: boolean }) {
  const store = useOverlayStore();
  const hostId = useId();
  const { hostIds, dialog, toast } = useStore(store);

  useEffect(() => {
    if (isRoot) return;
    store.setState((state) => ({ hostIds: [...state.hostIds, hostId] }));
    return () =>
      store.setState((state) => ({ hostIds: state.hostIds.filter((id) => id !== hostId) }));
  }, [store, hostId, isRoot]);

  const isTopmost = isRoot ? hostIds.length === 0 : hostIds.at(-1) === hostId;
  if (!isTopmost) return null;
  return (
    <>
      <Fragment key={dialog?.id}>{dialog?.element}</Fragment>
      {toast && <Toast message={toast} />}
    </>
  );
}
