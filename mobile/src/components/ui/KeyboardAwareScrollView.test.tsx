import { act, render, screen } from '@testing-library/react-native';
import {
  DeviceEventEmitter,
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  TextInput,
} from 'react-native';

import { renderUi } from '../../../test/renderUi';
import { KeyboardAwareScrollView, KeyboardInsetView } from './KeyboardAwareScrollView';
import { Sheet } from './overlay/Sheet';

const KEYBOARD_METRICS = { screenX: 0, screenY: 500, width: 390, height: 300 };

const getMarginBottom = () =>
  screen.UNSAFE_getByType(KeyboardAvoidingView).props.style.marginBottom;

function renderWithOpenAndroidKeyboard() {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Keyboard, 'metrics').mockReturnValue(KEYBOARD_METRICS);
  render(<KeyboardInsetView>{null}</KeyboardInsetView>);
}

/** Opens the keyboard over a form, and returns the focused input. */
function openKeyboardOverForm({ isSheetOpen }) {
  const focusedInput = { measureLayout: jest.fn() };
  renderUi(
    <KeyboardAwareScrollView bottomPadding={0}>
      <Sheet isOpen={isSheetOpen} layout="list" title="Category" onClose={() => {}} />
    </KeyboardAwareScrollView>,
  );
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(focusedInput);
  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: KEYBOARD_METRICS }));
  return focusedInput;
}

test('KeyboardAwareScrollView looks for the focused input when the keyboard opens', () => {
  const focusedInput = openKeyboardOverForm({ isSheetOpen: false });

  expect(focusedInput.measureLayout).toHaveBeenCalledTimes(1);
});

test('KeyboardAwareScrollView stays still when the keyboard opens for a sheet inside it', () => {
  const focusedInput = openKeyboardOverForm({ isSheetOpen: true });

  expect(focusedInput.measureLayout).not.toHaveBeenCalled();
});

test('KeyboardInsetView ends above a keyboard that is already open on Android', () => {
  renderWithOpenAndroidKeyboard();

  expect(getMarginBottom()).toBe(300);
});

test('KeyboardInsetView fills the window after that keyboard closes', () => {
  renderWithOpenAndroidKeyboard();

  act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));

  expect(getMarginBottom()).toBe(0);
});
