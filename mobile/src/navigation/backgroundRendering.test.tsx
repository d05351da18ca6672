import { useIsFocused } from '@react-navigation/native';
import { act, render, renderAsync, screen } from '@testing-library/react-native';
import { createContext, Suspense, use } from 'react';
import { Text } from 'react-native';

import { PausedWhileCovered } from './PausedWhileCovered';
import { PreloadedTab } from './PreloadedTab';

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));

/** Renders `buildElement(index)` once for each of `focusStates`. */
async function renderWithFocus(focusStates, buildElement) {
  for (const [index, isFocused] of focusStates.entries()) {
    useIsFocused.mockReturnValue(isFocused);
    if (index === 0) await renderAsync(buildElement(index));
    else await screen.rerenderAsync(buildElement(index));
  }
}

describe('PreloadedTab', () => {
  it('mounts a tab that was never selected', async () => {
    await renderWithFocus([false], () => (
      <PreloadedTab>
        <Text>Deadlines</Text>
      </PreloadedTab>
    ));

    expect(await screen.findByText('Deadlines')).toBeOnTheScreen();
  });

  it('keeps a tab that is opened and left while the background render is pending', async () => {
    const FocusContext = createContext(false);
    useIsFocused.mockImplementation(() => use(FocusContext));
    const pendingForever = new Promise(() => {});
    const SlowTab = () => use(pendingForever);
    const buildTabs = (isFocused) => (
      <Suspense>
        <FocusContext value={isFocused}>
          <PreloadedTab>
            <Text>Equipment</Text>
          </PreloadedTab>
        </FocusContext>
        <PreloadedTab>
          <SlowTab />
        </PreloadedTab>
      </Suspense>
    );
    render(buildTabs(false));
    await act(() => new Promise((resolve) => requestAnimationFrame(resolve)));

    await screen.rerenderAsync(buildTabs(true));
    await screen.rerenderAsync(buildTabs(false));

    expect(screen.getByText('Equipment')).toBeOnTheScreen();
  });
});

describe('PausedWhileCovered', () => {
  const buildScreen = (index) => (
    <PausedWhileCovered>
      <Text>Render {index}</Text>
    </PausedWhileCovered>
  );

  it('keeps its content while it is covered', async () => {
    await renderWithFocus([true, false], buildScreen);

    expect(screen.getByText('Render 0')).toBeOnTheScreen();
  });

  it('shows the latest content when it is uncovered', async () => {
    await renderWithFocus([true, false, true], buildScreen);

    expect(screen.getByText('Render 2')).toBeOnTheScreen();
  });
});
