import { useIsFocused } from '@react-navigation/native';
import { startTransition, useEffect, useState, type ReactNode } from 'react';

/** Renders an unselected tab in the background once Home is painted, so that it opens at once. */
export function PreloadedTab({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  const [isMounted, setIsMounted] = useState(false);
  // A tab that is opened before its background render ends must keep its state when it is left.
  if (isFocused && !isMounted) setIsMounted(true);
  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setIsMounted(true)));
    return () => cancelAnimationFrame(frame);
  }, []);
  return isMounted && children;
}
