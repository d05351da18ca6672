import { screen } from '@testing-library/react-native';

import { buildItem, buildKit } from '../../../test/builders';
import { navigateTo, renderApp } from '../../../test/renderApp';

test("a kit's card shows the earliest expiry date of its members", async () => {
  const kit = buildKit();
  const items = [null, '2033-04-01', '2031-06-15'].map((expiresOn) =>
    buildItem({ kitId: kit.id, expiresOn }),
  );
  await renderApp({ records: { kits: [kit], items } });

  await navigateTo('KitDetail', { kitId: kit.id });

  expect(await screen.findByText('15 Jun 2031')).toBeVisible();
});
