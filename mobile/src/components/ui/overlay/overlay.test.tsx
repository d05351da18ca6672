import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { durationsMs } from '@/constants/tokens';

import { renderUi } from '../../../../test/renderUi';
import { Sheet, useActionMenu, useConfirm, useToast } from '..';

const question = { title: 'Retire H-1?', message: 'This is final.', confirmLabel: 'Retire' };

function renderOverlays({ isSheetOpen = false } = {}) {
  const overlays = {};
  function Probe() {
    Object.assign(overlays, {
      confirm: useConfirm(),
      showMenu: useActionMenu(),
      showToast: useToast(),
    });
    return <Sheet isOpen={isSheetOpen} title="Filters" onClose={() => {}} />;
  }
  renderUi(<Probe />);
  return overlays;
}

function askQuestion(confirm) {
  let answer;
  act(() => {
    answer = confirm(question);
  });
  return answer;
}

describe('useConfirm', () => {
  it.each([
    ['Retire', true],
    ['Cancel', false],
    ['Close', false],
  ])('answers a press on "%s" with %s', async (name, expectedAnswer) => {
    const answer = askQuestion(renderOverlays().confirm);

    fireEvent.press(screen.getByRole('button', { name }));

    expect(await answer).toBe(expectedAnswer);
  });

  it("answers false on Android's back button", async () => {
    const answer = askQuestion(renderOverlays().confirm);

    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

    expect(await answer).toBe(false);
  });

  it('answers false when another question replaces it', async () => {
    const { confirm } = renderOverlays();
    const firstAnswer = askQuestion(confirm);

    askQuestion(confirm);

    expect(await firstAnswer).toBe(false);
  });

  it('presents the question from inside a sheet that is open', () => {
    const { confirm } = renderOverlays({ isSheetOpen: true });
    const sheetModal = screen.UNSAFE_getByType(Modal);

    askQuestion(confirm);

    expect(within(sheetModal).getByText(question.title)).toBeOnTheScreen();
  });
});

describe('useActionMenu', () => {
  it('closes the menu before it runs the chosen action', async () => {
    const { showMenu } = renderOverlays();
    const onPress = jest.fn(() => screen.queryByText('Edit'));
    let completion;
    act(() => {
      completion = showMenu({
        title: 'H-1',
        actions: [false, { title: 'Edit', icon: 'create', onPress }],
      });
    });

    fireEvent.press(screen.getByRole('button', { name: 'Edit' }));
    await completion;

    expect(onPress).toHaveReturnedWith(null);
  });
});

describe('useToast', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('shows the text until its timeout', () => {
    const { showToast } = renderOverlays();

    act(() => showToast('Saved'));
    expect(screen.getByText('Saved')).toBeOnTheScreen();

    act(() => jest.advanceTimersByTime(durationsMs.toast));
    expect(screen.queryByText('Saved')).toBeNull();
  });
});
