import { createObservableValue } from '@/device/observableValue';
import type { Connectivity } from '@/device/types';

export interface FakeConnectivity extends Connectivity {
  /** Changes only the reported state; the fake API has its own offline switch. */
  setOnline(isOnline: boolean): void;
}

export function createFakeConnectivity(): FakeConnectivity {
  const isOnline = createObservableValue(true);
  return { isOnline: isOnline.get, subscribe: isOnline.subscribe, setOnline: isOnline.set };
}
