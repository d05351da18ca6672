import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildFallSystem, buildItem, buildItemCreatePayload } from '../../../test/builders';
import { navigateTo, renderApp } from '../../../test/renderApp';
import { scanCode, tapTag } from '../../../test/scanSteps';
import { pressControl } from '../../../test/userActions';

const TAG_UID = '043A98CABB2B80';

async function openItemForm(records, params?) {
  const environment = await renderApp({ records });
  await navigateTo('ItemForm', params);
  return environment;
}

describe('the tag field', () => {
  const owner = buildItem({ serial: 'H-OLD', tagUid: TAG_UID });
  const item = buildItem({ serial: 'H-NEW' });

  async function scanUsedTag() {
    const environment = await openItemForm({ items: [owner, item] }, { itemId: item.id });
    await pressControl('Bind tag');
    await tapTag(environment, TAG_UID);
    await screen.findByRole('heading', { name: 'Tag already bound to H-OLD' });
    return environment;
  }

  it('moves a used tag on save, after the user has confirmed the rebind', async () => {
    const { server } = await scanUsedTag();

    await pressControl('Rebind tag');
    await screen.findByText(TAG_UID);
    await pressControl('Save');

    await waitFor(() => expect(server.getRecords().items.get(item.id).tagUid).toBe(TAG_UID));
    expect(server.getRecords().items.get(owner.id).tagUid).toBeNull();
  });

  it('stays empty when the user declines the rebind', async () => {
    await scanUsedTag();

    await pressControl('Cancel');

    expect(await screen.findByRole('button', { name: 'Bind tag' })).toBeOnTheScreen();
  });

  it('refuses to save a used tag whose rebind was never confirmed', async () => {
    const params = { tagUid: TAG_UID, prefill: buildItemCreatePayload() };
    await openItemForm({ items: [owner] }, params);

    await pressControl('Save');

    expect(await screen.findByText(/^Tag already bound to .*H-OLD/)).toBeOnTheScreen();
  });

  it('frees the tag when it is cleared and saved', async () => {
    const { server } = await openItemForm({ items: [owner] }, { itemId: owner.id });

    await pressControl('Clear NFC tag');
    await pressControl('Save');

    await waitFor(() => expect(server.getRecords().items.get(owner.id).tagUid).toBeNull());
  });
});

describe('the item form', () => {
  it('takes the serial from a scanned label', async () => {
    const environment = await openItemForm({});

    await pressControl('Scan the label');
    await scanCode(environment, 'https://example.com/?sn=K-0098');

    expect(screen.getByLabelText('Serial number')).toHaveDisplayValue('K-0098');
  });

  it('offers the date in a Petzl serial, and fills it in on request', async () => {
    await openItemForm({}, { prefill: { manufacturer: 'Petzl', serial: '16C2368951124' } });

    expect(screen.getByText('Made: March 2016')).toBeOnTheScreen();
    await pressControl('Use as manufacture date');

    expect(screen.getByRole('button', { name: /^Manufacture date, .*2016/ })).toBeOnTheScreen();
  });

  it('fills in interval and manual from a suggested model', async () => {
    const documents = [{ name: 'Oval manual', fileRef: buildItem().id }];
    await openItemForm({ items: [buildItem({ model: 'Oval', intervalMonths: 6, documents })] });

    fireEvent.changeText(screen.getByLabelText('Model'), 'ov');
    await pressControl(/^Altura Oval/);

    expect(screen.getByLabelText(/^Inspection interval/)).toHaveDisplayValue('6');
    expect(screen.getByText('Oval manual')).toBeOnTheScreen();
  });

  it('saves a new item as a component of the given system', async () => {
    const system = buildFallSystem();
    const params = { fallSystemId: system.id, prefill: buildItemCreatePayload() };
    const { server } = await openItemForm({ fallSystems: [system] }, params);

    await pressControl('Save');

    await waitFor(() =>
      expect(server.getRecords().items.toArray()).toMatchObject([{ systemId: system.id }]),
    );
  });
});
