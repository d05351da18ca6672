import { createStore } from 'zustand';

import { COVERED_DELAY_MS, getScreenStore } from './screenStore';

function setUp({ isFocused }) {
  const focusListeners = new Set();
  const screen = {
    isFocused: () => isFocused,
    addListener(_type, listener) {
      focusListeners.add(listener);
      return () => focusListeners.delete(listener);
    },
  };
  const store = createStore(() => ({ status: 'inService' }));
  const screenStore = getScreenStore(screen, store);
  const listener = jest.fn();
  const unsubscribe = screenStore.subscribe(listener);
  store.setState({ status: 'outOfService' });
  const emitFocus = () => focusListeners.forEach((focusListener) => focusListener());
  return { store, screenStore, listener, unsubscribe, emitFocus };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('notifies a focused screen at once', () => {
  expect(setUp({ isFocused: true }).listener).toHaveBeenCalledTimes(1);
});

describe('on a covered screen', () => {
  it('returns the current state before it notifies', () => {
    const { screenStore, listener } = setUp({ isFocused: false });

    expect(screenStore.getState().status).toBe('outOfService');
    expect(listener).not.toHaveBeenCalled();
  });

  it('notifies once after the delay, which later changes do not extend', () => {
    const { store, listener } = setUp({ isFocused: false });
    jest.advanceTimersByTime(COVERED_DELAY_MS - 1);
    store.setState({ status: 'retired' });

    jest.advanceTimersByTime(1);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('notifies at once when the screen is uncovered', () => {
    const { listener, emitFocus } = setUp({ isFocused: false });

    emitFocus();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('still notifies a listener after another has unsubscribed', () => {
    const { screenStore, listener } = setUp({ isFocused: false });
    screenStore.subscribe(() => {})();

    jest.advanceTimersByTime(COVERED_DELAY_MS);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('leaves no timer after its last listener has unsubscribed', () => {
    setUp({ isFocused: false }).unsubscribe();

    expect(jest.getTimerCount()).toBe(0);
  });
});
