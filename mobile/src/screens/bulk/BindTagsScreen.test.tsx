import { screen, waitFor } from '@testing-library/react-native';

import { buildItem } from '../../../test/builders';
import { navigateTo, renderApp } from '../../../test/renderApp';
import { tapTag } from '../../../test/scanSteps';
import { pressControl } from '../../../test/userActions';

const FIRST_UID = '04000000000001';
const SECOND_UID = '04000000000002';
const items = [buildItem({ serial: 'K-1' }), buildItem({ serial: 'K-2' })];
const taggedItem = buildItem({ serial: 'H-OLD', tagUid: '04000000000009' });

async function openBindTags() {
  const environment = await renderApp({ records: { items: [...items, taggedItem] } });
  await navigateTo('BindTags', { itemIds: items.map(({ id }) => id) });
  return environment;
}

async function expectTagUids({ server }, expectedUids) {
  const listUids = () => items.map(({ id }) => server.getRecords().items.get(id).tagUid);
  await waitFor(() => expect(listUids()).toEqual(expectedUids));
}

describe('BindTagsScreen', () => {
  it('binds one tag after another without a touch', async () => {
    const environment = await openBindTags();

    await tapTag(environment, FIRST_UID);
    await screen.findByText('Scan the tag of K-2');
    await tapTag(environment, SECOND_UID);

    expect(await screen.findByText('Every item has a tag')).toBeOnTheScreen();
    await expectTagUids(environment, [FIRST_UID, SECOND_UID]);
  });

  it('ignores a second read of the tag that it has just bound', async () => {
    const environment = await openBindTags();

    await tapTag(environment, FIRST_UID);
    await tapTag(environment, FIRST_UID);

    expect(screen.queryByText(/^Tag already bound/)).toBeNull();
    await expectTagUids(environment, [FIRST_UID, null]);
  });

  it('stops the reader while it asks about a used tag, then rebinds it', async () => {
    const environment = await openBindTags();

    await tapTag(environment, taggedItem.tagUid);
    expect(await screen.findByText('Tag already bound to H-OLD')).toBeOnTheScreen();
    expect(environment.devices.nfcReader.isScanning.get()).toBe(false);
    await pressControl('Rebind tag');

    await expectTagUids(environment, [taggedItem.tagUid, null]);
  });

  it('counts a skipped item at the end', async () => {
    const environment = await openBindTags();

    await pressControl('Skip');
    await tapTag(environment, SECOND_UID);

    expect(await screen.findByText('1 item has no tag yet')).toBeOnTheScreen();
  });

  it('removes the last tag on undo and returns to its item', async () => {
    const environment = await openBindTags();
    await tapTag(environment, FIRST_UID);

    await pressControl('Undo the last tag');

    expect(await screen.findByText('Scan the tag of K-1')).toBeOnTheScreen();
  });

  it('stops the reader when the save fails', async () => {
    const environment = await openBindTags();
    environment.devices.keyValueStore.failWrites();

    await tapTag(environment, FIRST_UID);

    expect(await screen.findByText(/^Not saved/)).toBeOnTheScreen();
    expect(environment.devices.nfcReader.isScanning.get()).toBe(false);
  });

  it('asks for the same item again after a failed save', async () => {
    const environment = await openBindTags();
    environment.devices.keyValueStore.failWrites();
    await tapTag(environment, FIRST_UID);

    await pressControl('Scan again');

    expect(screen.getByText('Scan the tag of K-1')).toBeOnTheScreen();
  });
});
