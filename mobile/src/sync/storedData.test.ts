import { TEST_COMPANY_ID } from '../../test/builders';
import { createFakeServer } from '../../test/fakeApi';
import { createSessionDevices, startTestPhone } from '../../test/fakeApi/testPhone';
import fixture from '../../test/fixtures/phoneStorage.v1.json';
import { getCompanyQueryKey } from './queryCache';

// The fixture stands for what users have on their phones. Never regenerate it: add a new one.
async function openFixture() {
  const devices = createSessionDevices();
  await devices.keyValueStore.multiSet(Object.entries(fixture.keyValueStore));
  await devices.secureStore.setItem('session', fixture.secureStore.session);
  for (const [path, base64] of Object.entries(fixture.files))
    await devices.fileStore.writeBase64(path, base64);
  const phone = await startTestPhone(createFakeServer(devices).createApi, devices);
  await phone.getEngine().cleanUp();
  return phone;
}

describe('data stored in format 1', () => {
  it('opens the session', async () => {
    expect((await openFixture()).getSession()).toMatchObject({
      status: 'ready',
      user: { name: 'Sam Rivera' },
    });
  });

  it('opens the replica with the pending unfit inspection on top', async () => {
    const { records } = (await openFixture()).getView();

    expect(records.items.toArray()).toMatchObject([
      {
        serial: 'H-1',
        notes: 'Theirs',
        inspectionCount: 2,
        openDefects: [{ kind: 'failedInspection' }],
      },
    ]);
  });

  it('opens the outbox', async () => {
    expect((await openFixture()).getEntries()).toMatchObject([
      { state: 'conflict', failure: { serverRecord: { notes: 'Theirs' } } },
      { state: 'pending', mutation: { type: 'inspection.create' } },
    ]);
  });

  it('opens the retained inspection', async () => {
    expect((await openFixture()).getEngine().retentionStore.getState().entries).toHaveLength(1);
  });

  it('finds the file of the pending upload', async () => {
    const { uploadsStore, files } = (await openFixture()).getEngine();

    const [upload] = uploadsStore.getState().uploadsByRef.values();

    expect(files.findFile(upload.fileRef)).toMatchObject({ mimeType: 'image/png' });
  });

  it('opens the draft', async () => {
    const { drafts } = (await openFixture()).getEngine();

    expect(drafts.list({ name: 'example', version: 1 }, TEST_COMPANY_ID)).toMatchObject([
      { value: { note: 'Frayed' } },
    ]);
  });

  it('opens the cached query', async () => {
    const { queryClient } = (await openFixture()).getEngine();

    expect(queryClient.getQueryData(getCompanyQueryKey(TEST_COMPANY_ID, 'members'))).toEqual({
      memberships: [],
    });
  });
});
