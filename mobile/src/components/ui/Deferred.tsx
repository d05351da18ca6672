import { useDeferredValue, type ReactNode } from 'react';

/**
 * Mounts and updates `children` after the rest of the screen is painted. It is for the last
 * sections of a screen. A status inside it must be read with `useCompanyView`, which is never late.
 */
export function Deferred({ children }: { children: ReactNode }) {
  return useDeferredValue(children, null);
}
