import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildDefect, buildItem } from '../../../test/builders';
import { createApiError } from '../../../test/fakeApi';
import {
  failPoint,
  passRemaining,
  signAndSave,
  syncRemoteChanges,
  waitForInspections,
} from '../../../test/inspectionSteps';
import { navigateTo, renderApp, restartApp, setOnline } from '../../../test/renderApp';
import { pressControl } from '../../../test/userActions';

const STITCHING = 'Safety stitching is intact on both sides';

async function openInspection(overrides = {}) {
  const item = buildItem(overrides);
  const environment = await renderApp({ records: { items: [item] } });
  await navigateTo('Inspection', { targetType: 'item', targetId: item.id });
  const getServerItem = () => environment.server.getRecords().items.get(item.id);
  return { ...environment, item, getServerItem };
}

describe('item inspection', () => {
  it('moves the due date when every point passes', async () => {
    const environment = await openInspection();

    await passRemaining();
    await signAndSave();

    await waitForInspections(environment, 1);
    expect(environment.getServerItem()?.nextDueOn).toBe('2028-01-10');
  });

  it('opens a defect with the note of a failed point', async () => {
    const environment = await openInspection();

    await failPoint(STITCHING, 'Cut at the dorsal ring');
    await passRemaining();
    await signAndSave();

    await waitForInspections(environment, 1);
    expect(environment.getServerItem()?.openDefects).toMatchObject([
      { kind: 'failedInspection', note: 'Cut at the dorsal ring' },
    ]);
  });

  it('stores the reason when the inspector chooses unfit without a failed point', async () => {
    const environment = await openInspection();
    await passRemaining();
    await pressControl('Review and sign');

    await pressControl('Unfit', 'tab');
    fireEvent.changeText(await screen.findByLabelText('Reason'), 'Smells of solvent');
    await pressControl('Mark as unfit');
    fireEvent.press(await screen.findByTestId('signature-pad'));
    await pressControl('Save inspection');

    expect(await waitForInspections(environment, 1)).toMatchObject([
      { verdict: 'unfit', note: 'Smells of solvent' },
    ]);
  });

  it('disables saving until the pad is signed', async () => {
    await openInspection();

    await passRemaining();
    await pressControl('Review and sign');

    expect(screen.getByRole('button', { name: 'Save inspection' })).toBeDisabled();
  });

  it('refuses a retired item', async () => {
    await openInspection({ retiredOn: '2026-12-01' });

    expect(screen.getByText('Retired. Do not use.')).toBeOnTheScreen();
  });

  it('closes an open defect that the inspector marks as resolved', async () => {
    const environment = await openInspection({ openDefects: [buildDefect()] });

    await passRemaining();
    await pressControl('Resolved: Damaged', 'radio');
    await signAndSave();

    await waitForInspections(environment, 1);
    expect(environment.getServerItem()?.openDefects).toEqual([]);
  });

  it('says that an unfit item with an open defect stays out of service', async () => {
    await openInspection({ openDefects: [buildDefect()] });
    await passRemaining();
    await pressControl('Still there: Damaged', 'radio');

    await pressControl('Review and sign');

    expect(await screen.findByText('It stays out of service.')).toBeOnTheScreen();
  });

  it('closes a failed inspection and its earlier quarantine with one answer', async () => {
    const openDefects = ['damage', 'failedInspection'].map((kind) =>
      buildDefect({ kind, note: 'Cut' }),
    );
    const environment = await openInspection({ openDefects });

    await passRemaining();
    await pressControl(/^Resolved:/, 'radio');
    await signAndSave();

    await waitForInspections(environment, 1);
    expect(environment.getServerItem()?.openDefects).toEqual([]);
  });

  it('fails the point about unresolved falls when a fall is still open', async () => {
    await openInspection({ openDefects: [buildDefect({ kind: 'fallArrest' })] });
    await passRemaining();

    await pressControl(/^Still there:/, 'radio');

    expect(
      screen.getByRole('radio', { name: 'Fail: No unresolved fall or incident' }),
    ).toBeChecked();
  });

  it('needs a decision on an open fall for an unfit verdict too', async () => {
    await openInspection({ openDefects: [buildDefect({ kind: 'fallArrest' })] });

    await failPoint(STITCHING, 'Torn');
    await passRemaining();

    expect(screen.getByRole('button', { name: 'Review and sign' })).toBeDisabled();
  });

  it('removes the signature pad when a defect arrives during the review', async () => {
    const environment = await openInspection();
    await passRemaining();
    await pressControl('Review and sign');
    fireEvent.press(screen.getByTestId('signature-pad'));

    await syncRemoteChanges(environment, [
      { type: 'item.quarantine', recordId: environment.item.id, payload: { reason: 'damage' } },
    ]);

    await waitFor(() => expect(screen.queryByTestId('signature-pad')).toBeNull());
    expect(screen.getByRole('button', { name: 'Save inspection' })).toBeDisabled();
  });

  it('restores the answers after a restart, from the notice on Home', async () => {
    const environment = await openInspection();
    await failPoint(STITCHING, 'Cut at the dorsal ring');

    await restartApp(environment);
    await pressControl(/^Fault found, not signed yet/);

    expect(screen.getByRole('radio', { name: `Fail: ${STITCHING}` })).toBeChecked();
    expect(screen.getByDisplayValue('Cut at the dorsal ring')).toBeOnTheScreen();
  });

  it('quarantines the item when it is closed unsigned with a failed point', async () => {
    const { getServerItem } = await openInspection();
    await failPoint(STITCHING, 'Cut');

    await pressControl('Close');

    await waitFor(() => expect(getServerItem()?.openDefects).toMatchObject([{ note: 'Cut' }]));
  });

  it('quarantines nothing when a draft with a failed point is discarded', async () => {
    const { item } = await openInspection();
    await failPoint(STITCHING, 'Pressed by mistake');

    await pressControl('Discard draft');
    await pressControl('Discard');
    await navigateTo('ItemDetail', { itemId: item.id });

    expect(await screen.findByText(item.model)).toBeOnTheScreen();
    expect(screen.queryByText('Pressed by mistake')).toBeNull();
  });

  it('quarantines the item at the next start when a kill interrupts a failed point', async () => {
    const environment = await openInspection();
    await failPoint(STITCHING, 'Cut');

    await restartApp(environment);

    await waitFor(() =>
      expect(environment.getServerItem()?.openDefects).toMatchObject([{ note: 'Cut' }]),
    );
  });

  it("warns on the item's detail of a failed point whose quarantine cannot be saved", async () => {
    const environment = await openInspection();
    await failPoint(STITCHING, 'Cut');
    environment.devices.keyValueStore.failWrites((key) => key.includes('outbox'));

    await restartApp(environment);
    await navigateTo('ItemDetail', { itemId: environment.item.id });

    expect(await screen.findByText(/^Do not use it\./)).toBeOnTheScreen();
  });

  it('starts empty after the draft is discarded', async () => {
    const { item } = await openInspection();
    await passRemaining();

    await pressControl('Discard draft');
    await pressControl('Discard');
    await navigateTo('Inspection', { targetType: 'item', targetId: item.id });

    expect(screen.getByText('0 of 10 answered')).toBeOnTheScreen();
  });

  it('does not say "draft saved" when the write fails', async () => {
    const { devices } = await openInspection();
    devices.keyValueStore.failWrites();

    await passRemaining();

    expect(await screen.findByText('10 of 10 answered')).toBeOnTheScreen();
  });

  it('saves on a second press after the first save fails', async () => {
    const environment = await openInspection();
    await passRemaining();
    await pressControl('Review and sign');
    fireEvent.press(screen.getByTestId('signature-pad'));
    environment.devices.keyValueStore.failWrites();
    await pressControl('Save inspection');
    expect(screen.queryByText('Inspection saved')).toBeNull();

    environment.devices.keyValueStore.clearFaults();
    await pressControl('Save inspection');

    await waitForInspections(environment, 1);
  });

  it('opens the Sync screen from the notice of a refused inspection', async () => {
    const { server } = await openInspection();
    await passRemaining();
    server.intercept('pushMutations', () => Promise.reject(createApiError(403, 'forbidden')));
    await signAndSave();

    await pressControl(/^The server didn't accept this/);

    expect(await screen.findByText('Needs your decision')).toBeOnTheScreen();
  });

  it('acceptance check 9: an offline inspection waits on the phone and syncs on reconnect', async () => {
    const environment = await openInspection();
    await setOnline(environment, false);

    await passRemaining();
    await signAndSave();
    await pressControl('Close');

    expect(await screen.findByText(/1 change waiting/)).toBeOnTheScreen();
    expect(environment.server.listInspections()).toEqual([]);
    await setOnline(environment, true);
    await waitForInspections(environment, 1);
  });
});
