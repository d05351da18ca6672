import { createObservableValue } from '@/device/observableValue';
import type { AppLifecycle } from '@/device/types';

export interface FakeAppLifecycle extends AppLifecycle {
  setForeground(isForeground: boolean): void;
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const isForeground = createObservableValue(true);
  return {
    isForeground: isForeground.get,
    subscribe: isForeground.subscribe,
    setForeground: isForeground.set,
  };
}
