import type { Unsubscribe } from './types';

export interface ObservableValue<T> {
  get(): T;
  /** Notifies the listeners only if `value` differs from the current one. */
  set(value: T): void;
  subscribe(listener: (value: T) => void): Unsubscribe;
}

export function createObservableValue<T>(initialValue: T): ObservableValue<T> {
  let currentValue = initialValue;
  const listeners = new Set<(value: T) => void>();
  return {
    get: () => currentValue,
    set(value) {
      if (value === currentValue) return;
      currentValue = value;
      listeners.forEach((listener) => listener(value));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
