import { useIsFocused } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';

const PausableContent = memo(
  function PausableContent({ children }: { isPaused: boolean; children: ReactNode }) {
    return children;
  },
  (_previous, next) => next.isPaused,
);

/**
 * Gives `children` no new props while another screen covers this one, and the latest on return. A child
 * that must react to being covered needs its own `useIsFocused`.
 */
export function PausedWhileCovered({ children }: { children: ReactNode }) {
  return <PausableContent isPaused={!useIsFocused()}>{children}</PausableContent>;
}
