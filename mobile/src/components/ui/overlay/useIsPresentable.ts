import { useLayoutEffect, useState } from 'react';

import { useDeviceAdapters } from '@/device/DeviceAdaptersContext';

/** Not in the overlay store, which a company switch replaces while a modal is being dismissed. */
let lastDismissalMs = -Infinity;

/**
 * For a component that renders a native modal: false until the system has removed the previous
 * one. iOS ignores a modal that is presented sooner, and React Native does not try again.
 * It is false again once `modalStack` has dismissed the modal.
 */
export function useIsPresentable(): boolean {
  const { modalDismissalMs, modalStack } = useDeviceAdapters();
  const [isPresentable, setIsPresentable] = useState(modalDismissalMs === 0);

  // A layout effect runs after the cleanup of a modal that the same render removes.
  useLayoutEffect(() => {
    if (modalDismissalMs === 0) return;
    const remainingMs = lastDismissalMs + modalDismissalMs - performance.now();
    const timeout = setTimeout(() => setIsPresentable(true), Math.max(remainingMs, 0));

    function recordDismissal() {
      clearTimeout(timeout);
      lastDismissalMs = performance.now();
    }

    const unregister = modalStack.register(() => {
      recordDismissal();
      setIsPresentable(false);
      return new Promise((resolve) => setTimeout(resolve, modalDismissalMs));
    });
    return () => {
      unregister();
      recordDismissal();
    };
  }, [modalDismissalMs, modalStack]);

  return isPresentable;
}
