import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, type ReactNode } from 'react';

/** Renders an unselected tab in the background once Home is painted, so that it opens at once. */
export function PreloadedTab({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  const isHomePainted = useDeferredValue(true, false);
  return (isFocused || isHomePainted) && children;
}
