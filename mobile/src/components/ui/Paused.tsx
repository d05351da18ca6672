import { memo, type ReactNode } from 'react';

/** Gives `children` no new props while `isPaused`, and the latest afterwards. Their contexts and stores still update. */
export const Paused = memo(
  function Paused({ children }: { isPaused: boolean; children: ReactNode }) {
    return children;
  },
  (_previous, next) => next.isPaused,
);
