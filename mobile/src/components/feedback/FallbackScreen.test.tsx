import { screen } from '@testing-library/react-native';

import { navigationRef } from '@/navigation/navigationRef';

import { createApiError } from '../../../test/fakeApi';
import { navigateTo, renderApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/userActions';

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

test.each([
  ['BatchSetup', undefined],
  ['BindTags', { itemIds: [UNKNOWN_ID] }],
  ['Inspection', { targetType: 'item', targetId: UNKNOWN_ID }],
])('%s says why the first pull failed', async (routeName, params) => {
  await renderApp({
    prepare: ({ server }) =>
      server.intercept('pullChanges', () => Promise.reject(createApiError(500, 'internal'))),
  });

  await navigateTo(routeName, params);

  expect(await screen.findByText(/^The server ran into a problem/)).toBeVisible();
});

test('the screen of a deleted record offers to go back', async () => {
  await renderApp();
  await navigateTo('ItemDetail', { itemId: UNKNOWN_ID });

  await pressButton('Go back');

  expect(navigationRef.getCurrentRoute().name).toBe('Home');
});
