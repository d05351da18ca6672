import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Paused } from '@/components/ui';

/**
 * Gives `children` no new props while another screen covers this one, and the latest on return. A child
 * that must react to being covered needs its own `useIsFocused`.
 */
export function PausedWhileCovered({ children }: { children: ReactNode }) {
  return <Paused isPaused={!useIsFocused()}>{children}</Paused>;
}
