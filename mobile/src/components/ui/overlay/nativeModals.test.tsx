import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { createFakeDeviceAdapters } from '../../../../test/fakeDevices';
import { renderUi } from '../../../../test/renderUi';
import { Button, Sheet, useActionMenu, useConfirm, useConfirmDiscard } from '..';
import { showDialog, createOverlayStore } from './overlay.store';

const MODAL_DISMISSAL_MS = 100;
/** How long the mock's dismissal lasts: a few frames. */
const MOCK_DISMISSAL_MS = 50;

const mockWindow = { busyUntilMs: 0, isBlocked: false };

// As on iOS: a modal that is presented during a dismissal never shows, and one that is dismissed
// during a dismissal stays as an empty layer that takes every touch.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { useLayoutEffect, useState } = jest.requireActual('react');
  function MockModal({ children }) {
    const [isPresented, setIsPresented] = useState(false);
    useLayoutEffect(() => {
      if (Date.now() < mockWindow.busyUntilMs) return;
      setIsPresented(true);
      return () => {
        mockWindow.isBlocked ||= Date.now() < mockWindow.busyUntilMs;
        mockWindow.busyUntilMs = Date.now() + MOCK_DISMISSAL_MS;
      };
    }, []);
    return isPresented ? children : null;
  }
  return { __esModule: true, default: MockModal };
});

const question = { title: 'Retire H-1?', message: 'This is final.', confirmLabel: 'Retire' };

/** Advances in frames, so that React renders between the timers. */
async function runTransitions() {
  for (let elapsedMs = 0; elapsedMs < 400; elapsedMs += 16)
    await act(() => jest.advanceTimersByTimeAsync(16));
}

async function renderOnIos(element) {
  renderUi(element, { ...createFakeDeviceAdapters(), modalDismissalMs: MODAL_DISMISSAL_MS });
  await runTransitions();
}

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await runTransitions();
}

beforeAll(() => jest.useFakeTimers());
afterAll(() => jest.useRealTimers());
beforeEach(() => Object.assign(mockWindow, { busyUntilMs: 0, isBlocked: false }));

test('a dialog shows when the sheet that opens it closes in the same render', async () => {
  function Picker() {
    const confirm = useConfirm();
    const [isOpen, setIsOpen] = useState(true);
    function pickItem() {
      setIsOpen(false);
      void confirm(question);
    }
    return (
      <Sheet isOpen={isOpen} title="Equipment" onClose={() => {}}>
        <Button label="H-1" onPress={pickItem} />
      </Sheet>
    );
  }
  await renderOnIos(<Picker />);

  await pressButton('H-1');

  expect(screen.getByText('Retire H-1?')).toBeOnTheScreen();
});

test('a dialog shows when a menu action opens it', async () => {
  function Menu() {
    const confirm = useConfirm();
    const showMenu = useActionMenu();
    const actions = [{ title: 'Retire', icon: 'archive', onPress: () => confirm(question) }];
    return <Button label="More" onPress={() => showMenu({ title: 'H-1', actions })} />;
  }
  await renderOnIos(<Menu />);
  await pressButton('More');

  await pressButton('Retire');

  expect(screen.getByText('Retire H-1?')).toBeOnTheScreen();
});

test('discarding a form in a sheet leaves no empty modal over the app', async () => {
  function Form() {
    const confirmDiscard = useConfirmDiscard();
    const [isOpen, setIsOpen] = useState(true);
    const requestClose = async () => setIsOpen(!(await confirmDiscard()));
    return <Sheet isOpen={isOpen} title="Reason" onClose={requestClose} />;
  }
  await renderOnIos(<Form />);
  await pressButton('Close');

  await pressButton('Discard');

  expect(screen.queryByText('Reason')).toBeNull();
  expect(mockWindow.isBlocked).toBe(false);
});

test('a sheet closes the keyboard of the screen below it', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

  await renderOnIos(<Sheet isOpen title="Filters" onClose={() => {}} />);

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('a late answer to a closed dialog leaves the next dialog open', () => {
  const store = createOverlayStore(MODAL_DISMISSAL_MS);
  let closeCamera;
  void showDialog(store, null, (close) => void (closeCamera = close));
  closeCamera(null);
  void showDialog(store, null, () => 'next dialog');

  closeCamera({ uri: 'photo.jpg' });

  expect(store.getState().dialog.element).toBe('next dialog');
});
