import { AppState } from 'react-native';

import { createObservableValue } from './observableValue';
import type { AppLifecycle } from './types';

/** iOS reports `inactive` under its NFC sheet and permission prompts, which is still foreground. */
export function createAppLifecycle(): AppLifecycle {
  const isForeground = createObservableValue(AppState.currentState !== 'background');
  AppState.addEventListener('change', (state) => isForeground.set(state !== 'background'));
  return { isForeground: isForeground.get, subscribe: isForeground.subscribe };
}
