import { useLayoutEffect, useState, type ReactNode } from 'react';

/**
 * Keeps `children` out of renders that React may discard, such as an interrupted transition. They are
 * updated once the render has committed, and before its frame is painted.
 */
export function TransitionBoundary({ children }: { children: ReactNode }) {
  const [committedChildren, setCommittedChildren] = useState(children);
  // eslint-disable-next-line react-hooks/set-state-in-effect -- The second, synchronous render is the purpose.
  useLayoutEffect(() => setCommittedChildren(children), [children]);
  return committedChildren;
}
