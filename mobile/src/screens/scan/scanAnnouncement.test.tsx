import { waitFor } from '@testing-library/react-native';

import { buildItem } from '../../../test/builders';
import { navigateTo, renderApp } from '../../../test/renderApp';
import { tapTag } from '../../../test/scanSteps';

const TAG_UID = '043A98CABB2B80';

test('scanning a tag makes a screen reader speak the status of its item', async () => {
  const items = [buildItem({ model: 'Vertex', tagUid: TAG_UID, retiredOn: '2026-12-01' })];
  const environment = await renderApp({ records: { items } });
  await navigateTo('Scan');

  await tapTag(environment, TAG_UID);

  await waitFor(() =>
    expect(environment.devices.screenReader.announce).toHaveBeenCalledWith('Retired, Vertex'),
  );
});
