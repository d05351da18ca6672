import { act, screen } from '@testing-library/react-native';

import { buildInspectionMutation, buildItem } from '../../test/builders';
import { navigateTo, renderApp } from '../../test/renderApp';
import { navigationRef } from './navigationRef';

/** Covers an item's detail, and pulls an unfit verdict for it. */
async function failItemWhileCovered() {
  const item = buildItem({ serial: 'H-1' });
  const { server, devices } = await renderApp({ records: { items: [item] } });
  await navigateTo('ItemDetail', { itemId: item.id });
  await navigateTo('Settings');
  const { type, recordId, payload } = buildInspectionMutation(item.id, 'unfit');
  server.applyMutations([{ type, recordId, payload }]);
  await act(async () => {
    devices.appLifecycle.setForeground(false);
    devices.appLifecycle.setForeground(true);
  });
}

it('shows the current status in the render that uncovers a screen', async () => {
  await failItemWhileCovered();

  await act(async () => navigationRef.goBack());

  expect(screen.getByText('Do not use')).toBeOnTheScreen();
});

it('brings a screen up to date while it stays covered', async () => {
  await failItemWhileCovered();

  expect(await screen.findByText('Do not use', { includeHiddenElements: true })).toBeTruthy();
});
