import { useDeferredValue, type ReactNode } from 'react';

/**
 * Mounts and updates `children` after the rest of the screen is painted. It is for long sections
 * below the visible area, and never for a status.
 */
export function Deferred({ children }: { children: ReactNode }) {
  return useDeferredValue(children, null);
}
