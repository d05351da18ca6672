import { NavigationContext } from '@react-navigation/native';
import { useContext } from 'react';
import { useStore, type StoreApi } from 'zustand';

import { getScreenStore, type ReadableStore } from './screenStore';

/** Returns `store` as the enclosing screen follows it. Outside a screen, that is `store` itself. */
export function useScreenScopedStore<State>(store: StoreApi<State>): ReadableStore<State> {
  const navigation = useContext(NavigationContext);
  return navigation ? getScreenStore(navigation, store) : store;
}

/** Like `useStore`, but a covered screen renders for a change only after the screen above it has. */
export function useScreenStore<State, Selected>(
  store: StoreApi<State>,
  select: (state: State) => Selected,
): Selected {
  return useStore(useScreenScopedStore(store), select);
}
