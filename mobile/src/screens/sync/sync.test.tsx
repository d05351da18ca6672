import { screen, waitFor } from '@testing-library/react-native';

import {
  buildItem,
  buildItemCreatePayload,
  createTestId,
  TEST_USER_ID,
} from '../../../test/builders';
import { createApiError } from '../../../test/fakeApi';
import { passRemaining, signAndSave } from '../../../test/inspectionSteps';
import { navigateTo, renderApp, restartApp, setOnline } from '../../../test/renderApp';
import { tapTag } from '../../../test/scanSteps';
import { fillField, pressButton, selectOption } from '../../../test/userActions';

const item = buildItem({ serial: 'H-1' });
const otherItem = buildItem({ serial: 'H-2' });

async function renderOffline() {
  const environment = await renderApp({ records: { items: [item, otherItem] } });
  await setOnline(environment, false);
  return environment;
}

async function editNotes(notes) {
  await navigateTo('ItemForm', { itemId: item.id });
  await fillField('Notes', notes);
  await pressButton('Save');
  await screen.findByText('Saved');
}

async function quarantineItem({ id }) {
  await navigateTo('Quarantine', { targetType: 'item', targetId: id });
  await selectOption(/^Damaged/);
  await pressButton('Quarantine now');
  await screen.findByText('Quarantined');
}

async function openChange(name) {
  await navigateTo('Sync');
  await pressButton(name);
}

const getServerItem = (server, { id }) => server.getRecords().items.get(id);

describe('waiting work', () => {
  test('the banner opens the list of changes in plain words', async () => {
    await renderOffline();
    await editNotes('Mine');

    await pressButton('Offline · 1 change waiting');

    expect(await screen.findByText('Item edited · Notes')).toBeVisible();
    expect(screen.getByText('Altura Summit Pro · H-1')).toBeVisible();
  });

  test('"Sync now" sends what is waiting', async () => {
    const { server } = await renderApp({ records: { items: [item] } });
    server.setOffline(true);
    await editNotes('Mine');
    await navigateTo('Sync');
    server.setOffline(false);

    await pressButton('Sync now');

    expect(await screen.findByText('Everything is synced')).toBeVisible();
    expect(getServerItem(server, item).notes).toBe('Mine');
  });
});

describe('a conflict', () => {
  async function createConflict(theirChanges = { notes: 'Their note', batchNumber: 'B-7' }) {
    const environment = await renderOffline();
    await editNotes('My note');
    environment.server.applyMutations([
      { type: 'item.update', recordId: item.id, baseVersion: 1, payload: theirChanges },
    ]);
    await setOnline(environment, true);
    await screen.findByText('1 change needs your decision');
    return environment;
  }

  test('shows both values of the edited field', async () => {
    await createConflict();

    await openChange(/^Item edited/);

    expect(await screen.findByText('My note')).toBeVisible();
    expect(screen.getByText('Their note')).toBeVisible();
  });

  test('"Keep mine" stores my field and keeps their other edit', async () => {
    const { server } = await createConflict();
    await openChange(/^Item edited/);

    await pressButton('Keep mine');

    await waitFor(() =>
      expect(getServerItem(server, item)).toMatchObject({ notes: 'My note', batchNumber: 'B-7' }),
    );
  });

  test('"Keep theirs" drops my edit once it is confirmed', async () => {
    const { server } = await createConflict();
    await openChange(/^Item edited/);

    await pressButton('Keep theirs');
    await pressButton('Drop my change');

    expect(await screen.findByText('Everything is synced')).toBeVisible();
    expect(getServerItem(server, item).notes).toBe('Their note');
  });

  test('with equal values says that the choice makes no difference', async () => {
    await createConflict({ notes: 'My note' });

    await openChange(/^Item edited/);

    expect(await screen.findByText(/either choice gives the same result/)).toBeVisible();
  });

  test('over a deletion deletes the item after "Keep mine"', async () => {
    const environment = await renderOffline();
    const { server } = environment;
    await navigateTo('ItemDetail', { itemId: item.id });
    await pressButton('More actions');
    await pressButton('Delete');
    await pressButton(/^Delete/);
    server.applyMutations([
      { type: 'item.update', recordId: item.id, baseVersion: 1, payload: { notes: 'Theirs' } },
    ]);
    await setOnline(environment, true);
    await openChange(/^Item deleted.*Conflict/);

    await pressButton('Keep mine');

    await waitFor(() => expect(getServerItem(server, item)).toBeUndefined());
  });

  test("is marked on the item's detail, which links to the choice", async () => {
    await createConflict();
    await navigateTo('ItemDetail', { itemId: item.id });

    await pressButton(/^In conflict/);

    expect(await screen.findByRole('button', { name: 'Keep mine' })).toBeVisible();
  });
});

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

test('a refused file is listed, and is uploaded by "Try again"', async () => {
  const { server } = await renderApp({ records: { items: [item] } });
  server.intercept('uploadFile', async () => {
    throw createApiError(403, 'forbidden');
  });
  await navigateTo('Quarantine', { targetType: 'item', targetId: item.id });
  await selectOption(/^Damaged/);
  await pressButton(/^Add (a )?photo/);
  await pressButton(/gallery/i);
  await screen.findByRole('button', { name: /^View/ });
  await pressButton('Quarantine now');
  await pressButton("1 file couldn't be sent");
  server.intercept('uploadFile');

  await pressButton(/^Photo/);
  await pressButton('Try again');

  await waitFor(() => expect(server.getFile(server.listEvents()[0]?.photoRef)).toBeDefined());
});
