import { fireEvent, renderHook, screen } from '@testing-library/react-native';

import { useIllustrations } from '@/components/help/illustrations';
import { HELP_TOPICS } from '@/help/topics';
import { resources } from '@/i18n';

import { navigateTo, renderApp, setOnline } from '../../../test/renderApp';
import { pressButton } from '../../../test/userActions';

describe('tutorials', () => {
  it.each(HELP_TOPICS)('has one illustration for each step of %s', (topic) => {
    const { result } = renderHook(() => useIllustrations(topic));

    expect(result.current).toHaveLength(resources.en.help.topics[topic].steps.length);
  });

  it('opens the tutorial of an area from its empty state', async () => {
    await renderApp();
    await navigateTo('Workers');

    await pressButton('See how it works');

    expect(await screen.findByRole('heading', { name: 'Add your workers' })).toBeOnTheScreen();
  });

  it('shows the second step when Next is pressed', async () => {
    await renderApp();
    await navigateTo('Tutorial', { topic: 'kits' });

    await pressButton('Next');

    expect(screen.getByRole('heading', { name: 'Scan its items in' })).toBeOnTheScreen();
  });
});

describe('manual', () => {
  it('opens a search result when the phone is offline', async () => {
    await setOnline(await renderApp(), false);
    await navigateTo('Help');

    fireEvent.changeText(screen.getByLabelText('Search the manual'), 'mifare');
    await pressButton(/^Choose the chip/);

    expect(await screen.findByRole('heading', { name: 'Choose the chip' })).toBeOnTheScreen();
  });

  it('opens the linked page when a link is pressed', async () => {
    await renderApp();
    await navigateTo('ManualPage', { topic: 'tags' });

    fireEvent.press(screen.getByText('Adding many items'));

    expect(await screen.findByRole('heading', { name: 'Describe the product' })).toBeOnTheScreen();
  });
});
