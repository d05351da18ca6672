import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildItem, TEST_UNIT_ID } from '../../../test/builders';
import {
  failPoint,
  passRemaining,
  signAndSave,
  syncRemoteChanges,
  waitForInspections,
} from '../../../test/inspectionSteps';
import { navigateTo, renderApp, restartApp, type TestEnvironment } from '../../../test/renderApp';
import { tapTag } from '../../../test/scanSteps';
import { pressControl } from '../../../test/userActions';

const STITCHING = 'Safety stitching is intact on both sides';
const FIRST_TAG_UID = '04AA0001';
const SECOND_TAG_UID = '04AA0002';
const RETIRED_TAG_UID = '04AA0009';

async function startBatch() {
  const item = buildItem({ serial: 'H-1', tagUid: FIRST_TAG_UID });
  const otherItems = [
    buildItem({ serial: 'H-2', tagUid: SECOND_TAG_UID }),
    buildItem({ serial: 'H-3' }),
    buildItem({ serial: 'H-9', tagUid: RETIRED_TAG_UID, retiredOn: '2026-12-01' }),
  ];
  const environment = await renderApp({ records: { items: [item, ...otherItems] } });
  await navigateTo('BatchSetup', { unitId: TEST_UNIT_ID });
  await pressControl('Start scanning');
  const getServerDefects = () => environment.server.getRecords().items.get(item.id)?.openDefects;
  return { ...environment, item, getServerDefects };
}

async function passItem(environment: TestEnvironment, tagUid: string) {
  await tapTag(environment, tagUid);
  await passRemaining();
  await pressControl('Fit: scan the next');
}

describe('batch inspection', () => {
  it('stores one inspection and report for each item under one signature', async () => {
    const environment = await startBatch();

    await passItem(environment, FIRST_TAG_UID);
    await passItem(environment, SECOND_TAG_UID);
    await signAndSave();

    const inspections = await waitForInspections(environment, 2);
    expect(new Set(inspections.map(({ signatureRef }) => signatureRef)).size).toBe(1);
    expect(new Set(inspections.map(({ reportRef }) => reportRef)).size).toBe(2);
  });

  it("uploads each item's report unopened, after a restart that follows the signature", async () => {
    const environment = await startBatch();
    await passItem(environment, FIRST_TAG_UID);
    await passItem(environment, SECOND_TAG_UID);
    await signAndSave();
    const inspections = await waitForInspections(environment, 2);

    await restartApp(environment);

    await waitFor(
      () => {
        for (const { reportRef } of inspections)
          expect(environment.server.getFile(reportRef)).toBeDefined();
      },
      { timeout: 30_000 },
    );
  });

  it('lists the items that are not found yet', async () => {
    const environment = await startBatch();

    await passItem(environment, FIRST_TAG_UID);

    expect(await screen.findByRole('tab', { name: 'Not found · 2' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /H-1/ })).toBeNull();
  });

  it('quarantines a failed item once, before the signature', async () => {
    const environment = await startBatch();
    await tapTag(environment, FIRST_TAG_UID);

    await failPoint(STITCHING, 'Cut stitching');
    await passRemaining();
    await pressControl('Unfit: quarantine now');

    await waitFor(() =>
      expect(environment.getServerDefects()).toMatchObject([{ note: 'Cut stitching' }]),
    );
    expect(environment.server.listInspections()).toEqual([]);
  });

  it('quarantines a failed item when its checklist is left unfinished', async () => {
    const environment = await startBatch();
    await tapTag(environment, FIRST_TAG_UID);

    await failPoint(STITCHING, 'Cut stitching');
    await pressControl('Back');

    await waitFor(() => expect(environment.getServerDefects()).toHaveLength(1));
  });

  it('quarantines a failed item at the next start when a kill interrupts its checklist', async () => {
    const environment = await startBatch();
    await tapTag(environment, FIRST_TAG_UID);
    await failPoint(STITCHING, 'Cut stitching');

    await restartApp(environment);

    await waitFor(() => expect(environment.getServerDefects()).toHaveLength(1));
  });

  it('notices a second scan of an item', async () => {
    const environment = await startBatch();
    await passItem(environment, FIRST_TAG_UID);

    await tapTag(environment, FIRST_TAG_UID);

    expect(screen.getByText('Already in this batch')).toBeOnTheScreen();
  });

  it('refuses a retired item', async () => {
    const environment = await startBatch();

    await tapTag(environment, RETIRED_TAG_UID);

    expect(screen.getByText('Retired. Do not use.')).toBeOnTheScreen();
  });

  it('opens the checklist of an item that is found by serial', async () => {
    await startBatch();

    fireEvent.changeText(await screen.findByPlaceholderText('Search serial or model'), 'H-3');
    await pressControl(/H-3/);

    expect(await screen.findByRole('heading', { name: 'Summit Pro H-3' })).toBeOnTheScreen();
  });

  it('shows the camera with its torch and no hint over the preview', async () => {
    await startBatch();

    await pressControl('Scan codes with the camera');

    expect(await screen.findByRole('button', { name: /torch|light/i })).toBeOnTheScreen();
    expect(screen.queryByText('Point at the code on the label')).toBeNull();
  });

  it('opens the checklist of an item whose code the camera reads', async () => {
    const { devices } = await startBatch();

    await pressControl('Scan codes with the camera');
    await act(async () => devices.camera.scanBarcode({ format: 'other', text: 'H-3' }));

    expect(await screen.findByRole('heading', { name: 'Summit Pro H-3' })).toBeOnTheScreen();
  });

  it('marks the items that already have a tag after an unknown tag', async () => {
    await tapTag(await startBatch(), '04FFFFFF');

    expect(await screen.findByRole('button', { name: /H-1/ })).toHaveTextContent(/has a tag/);
    expect(screen.getByRole('button', { name: /H-3/ })).not.toHaveTextContent(/has a tag/);
  });

  it('opens the checklist after an unknown tag is bound to an item', async () => {
    const environment = await startBatch();
    await tapTag(environment, '04FFFFFF');

    await pressControl(/H-3/);
    await pressControl('Bind and inspect');

    expect(await screen.findByRole('heading', { name: 'Summit Pro H-3' })).toBeOnTheScreen();
  });

  it('resumes from Home after a restart', async () => {
    const environment = await startBatch();
    await passItem(environment, FIRST_TAG_UID);

    await restartApp(environment);
    await pressControl(/^Batch inspection in progress/);

    expect(screen.getByText('Summit Pro H-1 is fit')).toBeOnTheScreen();
  });

  it('blocks the signature when a passed item has been quarantined since', async () => {
    const environment = await startBatch();
    await passItem(environment, FIRST_TAG_UID);

    await syncRemoteChanges(environment, [
      { type: 'item.quarantine', recordId: environment.item.id, payload: { reason: 'fallArrest' } },
    ]);
    await pressControl('Review and sign');

    expect(await screen.findByText('Finish or remove 1 unfinished item')).toBeOnTheScreen();
    expect(screen.queryByTestId('signature-pad')).toBeNull();
  });

  it('dates each inspection when its item was checked', async () => {
    const environment = await startBatch();
    await passItem(environment, FIRST_TAG_UID);

    environment.devices.clock.setTime('2027-01-11T15:00:00.000Z');
    await signAndSave();

    expect(await waitForInspections(environment, 1)).toMatchObject([
      { doneOn: '2027-01-10T09:00:00.000Z' },
    ]);
  });
});
