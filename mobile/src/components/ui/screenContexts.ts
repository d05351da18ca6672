import { createContext, type ReactNode } from 'react';

/** What the tab navigator adds to each of its screens. */
export const TabChromeContext = createContext<{ banner: ReactNode; tabBarHeight: number } | null>(
  null,
);

/** The padding that scrolling content needs to end clear of the bars below it. */
export const BottomPaddingContext = createContext(0);
