import type { StoreApi } from 'zustand';

import { memoizeByIdentity } from '@/lib/records';

/** Longer than a save and its screen transition. A swipe back shows a covered screen before it has the focus. */
export const COVERED_DELAY_MS = 300;

export type ReadableStore<State> = Omit<StoreApi<State>, 'setState'>;

interface ScreenFocus {
  isFocused(): boolean;
  addListener(type: 'focus', listener: () => void): () => void;
}

function createScreenStore<State>(
  screen: ScreenFocus,
  store: StoreApi<State>,
): ReadableStore<State> {
  const listeners = new Set<(state: State, previousState: State) => void>();
  let notifiedState = store.getState();
  let unsubscribes: (() => void)[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;

  function cancelTimer(): void {
    clearTimeout(timer);
    timer = undefined;
  }

  function notifyListeners(): void {
    cancelTimer();
    const previousState = notifiedState;
    notifiedState = store.getState();
    listeners.forEach((listener) => listener(notifiedState, previousState));
  }

  function handleChange(): void {
    if (screen.isFocused()) notifyListeners();
    else timer ??= setTimeout(notifyListeners, COVERED_DELAY_MS);
  }

  function handleFocus(): void {
    if (timer !== undefined) notifyListeners();
  }

  return {
    getState: store.getState,
    getInitialState: store.getInitialState,
    subscribe(listener) {
      if (listeners.size === 0)
        unsubscribes = [
          store.subscribe(handleChange),
          screen.addListener('focus', handleFocus),
          cancelTimer,
        ];
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) unsubscribes.forEach((unsubscribe) => unsubscribe());
      };
    },
  };
}

const getStoreCache = memoizeByIdentity((screen: ScreenFocus) =>
  memoizeByIdentity((store: StoreApi<unknown>) => createScreenStore(screen, store)),
);

/**
 * Returns a view of `store` whose state is always current. While `screen` is covered, it notifies its listeners
 * together after `COVERED_DELAY_MS`, or as soon as the screen has the focus again.
 */
export function getScreenStore<State>(
  screen: ScreenFocus,
  store: StoreApi<State>,
): ReadableStore<State> {
  return getStoreCache(screen)(store) as ReadableStore<State>;
}
