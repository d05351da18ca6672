import { useIsFocused } from '@react-navigation/native';
import { startTransition, useEffect, useState, type ReactNode } from 'react';

/** Renders an unselected tab in the background once Home is painted, so that it opens at once. */
export function PreloadedTab({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  const [isPreloaded, setIsPreloaded] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setIsPreloaded(true)));
    return () => cancelAnimationFrame(frame);
  }, []);
  // A state of its own: React drops an update made during render from a state with a pending transition.
  const [wasFocused, setWasFocused] = useState(false);
  if (isFocused && !wasFocused) setWasFocused(true);
  return (isPreloaded || wasFocused) && children;
}
