import { screen, waitFor } from '@testing-library/react-native';

import { buildItemCreatePayload, createTestId, TEST_USER_ID } from '../../../test/builders';
import { passRemaining, signAndSave } from '../../../test/inspectionSteps';
import { navigateTo, restartApp, setOnline } from '../../../test/renderApp';
import { tapTag } from '../../../test/scanSteps';
import {
  editNotes,
  getServerItem,
  item,
  openChange,
  otherItem,
  quarantineItem,
  renderOffline,
} from '../../../test/syncSteps';
import { fillField, pressButton, selectOption } from '../../../test/userActions';

describe('a rejected change', () => {
  const existingId = createTestId();
  const payload = buildItemCreatePayload({ serial: 'H-9' });

  /** Registers H-9 offline while a colleague does the same. `saveMore` runs on the new item's detail. */
  async function registerDuplicate(saveMore) {
    const environment = await renderOffline();
    await navigateTo('ItemForm', { prefill: payload });
    await pressButton('Save');
    await screen.findByRole('heading', { name: 'H-9' });
    await saveMore?.();
    environment.server.applyMutations([{ type: 'item.create', recordId: existingId, payload }]);
    await setOnline(environment, true);
    await navigateTo('Sync');
    await screen.findByText('Needs your decision');
    return environment;
  }

  async function quarantineOpenItem() {
    await pressButton('More actions');
    await pressButton('Quarantine');
    await selectOption(/^Damaged/);
    await pressButton('Quarantine now');
    await screen.findByText('Quarantined');
  }

  test('never blocks a later change to another record', async () => {
    const { server } = await registerDuplicate(() => editNotes('Still sent'));

    await waitFor(() => expect(getServerItem(server, item).notes).toBe('Still sent'));
  });

  test('holds back later work on the same record, and says so', async () => {
    await registerDuplicate(quarantineOpenItem);

    expect(await screen.findByRole('button', { name: /^Item quarantined.*On hold/ })).toBeVisible();
  });

  test('shows its reason', async () => {
    await registerDuplicate();

    await pressButton(/^Item registered/);

    expect(await screen.findByText(/H-9 is already registered/)).toBeVisible();
  });

  test('"Use the existing item" moves the later work to it', async () => {
    const { server } = await registerDuplicate(quarantineOpenItem);
    await pressButton(/^Item registered/);

    await pressButton(/^Use the existing item/);
    await pressButton('Yes, move my work');

    await waitFor(() =>
      expect(getServerItem(server, { id: existingId }).openDefects).toHaveLength(1),
    );
  });

  test('"Edit" sends the corrected change', async () => {
    const { server } = await registerDuplicate();
    await pressButton(/^Item registered/);

    await pressButton(/^Edit/);
    await fillField('Serial number', ' H-10 ');
    await pressButton('Save and send again');

    await waitFor(() =>
      expect(server.getRecords().items.toArray()).toContainEqual(
        expect.objectContaining({ serial: 'H-10' }),
      ),
    );
  });

  test.each([
    ['H-2', 'This is already in use'],
    [' ', 'Fill this in'],
  ])('"Edit" refuses the serial "%s" beside its field', async (serial, expectedMessage) => {
    await registerDuplicate();
    await pressButton(/^Item registered/);

    await pressButton(/^Edit/);
    await fillField('Serial number', serial);
    await pressButton('Save and send again');

    expect(await screen.findByText(expectedMessage)).toBeVisible();
  });

  test('stays when the discard is cancelled', async () => {
    await registerDuplicate();
    await pressButton(/^Item registered/);

    await pressButton('Discard');
    await pressButton('Cancel');

    expect(await screen.findByText('The server refused this change')).toBeVisible();
  });

  test('is removed when the discard is confirmed', async () => {
    await registerDuplicate();
    await pressButton(/^Item registered/);

    await pressButton('Discard');
    await pressButton('Discard for good');

    expect(await screen.findByText('Everything is synced')).toBeVisible();
  });

  test('is accepted by "Try again" once its cause is gone', async () => {
    const { server } = await registerDuplicate();
    server.applyMutations([
      { type: 'item.delete', recordId: existingId, baseVersion: 1, payload: {} },
    ]);
    await pressButton(/^Item registered/);

    await pressButton('Try again');

    expect(await screen.findByText('Everything is synced')).toBeVisible();
    expect(server.getRecords().items.size).toBe(3);
  });
});

test('"Move the tag here" takes a tag that a colleague bound first', async () => {
  const environment = await renderOffline();
  const { server } = environment;
  const tagUid = '04A1B2C3D4E5F6';
  await navigateTo('ItemDetail', { itemId: item.id });
  await pressButton('More actions');
  await pressButton(/^Bind tag/);
  await tapTag(environment, tagUid);
  server.applyMutations([
    { type: 'tag.bind', recordId: otherItem.id, payload: { targetType: 'item', tagUid } },
  ]);
  await setOnline(environment, true);
  await openChange(/^Tag bound.*Refused/);

  await pressButton('Move the tag here');
  await pressButton('Move the tag');

  await waitFor(() => expect(getServerItem(server, item).tagUid).toBe(tagUid));
});

describe('after the last membership has ended', () => {
  async function endMembership(saveWork) {
    const environment = await renderOffline();
    await saveWork();
    environment.server.changeMembership({ status: 'removed' });
    await setOnline(environment, true);
    await screen.findByText(/Work that wasn't sent/);
    await restartApp(environment);
    await pressButton(/Work that wasn't sent/);
    return environment;
  }

  test('the report of a rejected inspection still opens', async () => {
    const { devices } = await endMembership(async () => {
      await navigateTo('Inspection', { targetType: 'item', targetId: item.id });
      await passRemaining();
      await signAndSave();
    });

    await pressButton(/^Inspection signed · Fit/);
    await pressButton(/^Open the report/);

    await waitFor(() => expect(devices.pdfViewer.openPdf).toHaveBeenCalledTimes(1));
  });

  test('discarding a quarantine warns that the equipment will look usable', async () => {
    await endMembership(() => quarantineItem(item));
    await pressButton(/^Item quarantined.*Refused/);

    await pressButton('Discard');

    expect(await screen.findByText(/will show as usable again/)).toBeVisible();
  });

  test('all rejected work is sent together after rejoining', async () => {
    const { server } = await endMembership(async () => {
      await quarantineItem(otherItem);
      await editNotes('Mine');
    });
    server.seedMember({ id: TEST_USER_ID, role: 'admin' });

    await pressButton('More actions');
    await pressButton('Try again');

    await waitFor(() => expect(getServerItem(server, item).notes).toBe('Mine'));
    expect(getServerItem(server, otherItem).openDefects).toHaveLength(1);
  });
});
