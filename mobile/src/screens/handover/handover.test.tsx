import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildDefect,
  buildItem,
  buildKit,
  buildWorker,
  buildWorkwearStock,
} from '../../../test/builders';
import { syncRemoteChanges } from '../../../test/inspectionSteps';
import { navigateTo, renderApp, restartApp, setOnline } from '../../../test/renderApp';
import { tapTag } from '../../../test/scanSteps';
import { fillField, pressControl } from '../../../test/userActions';
import { chooseGarment, getServerQuantity } from '../../../test/workwearSteps';

const worker = buildWorker();
const harness = buildItem({ serial: 'H-1', tagUid: '04A1B2C3D4E501' });
const damaged = buildItem({ tagUid: '04A1B2C3D4E502', openDefects: [buildDefect()] });
const kit = buildKit({ tagUid: '04A1B2C3D4E503' });
const member = buildItem({ serial: 'K-1', kitId: kit.id });
const shirt = buildWorkwearStock({ quantity: 5 });

async function startHandover() {
  const environment = await renderApp({
    records: {
      workers: [worker],
      items: [harness, damaged, member],
      kits: [kit],
      workwearStocks: [shirt],
    },
  });
  await navigateTo('Handover', { workerId: worker.id });
  return environment;
}

async function scanEquipment(environment, targets) {
  await pressControl('Add items or kits');
  for (const { tagUid } of targets) await tapTag(environment, tagUid);
  await pressControl(`Choose ${targets.length}`);
}

async function addShirts(quantity) {
  await pressControl('Add workwear');
  await chooseGarment('Shirt');
  await fillField('Quantity', quantity);
  await pressControl('Add');
}

async function drawSignature() {
  await pressControl('Review and sign');
  fireEvent.press(await screen.findByTestId('signature-pad'));
}

async function signHandover() {
  await drawSignature();
  await pressControl('Complete handover');
  await screen.findByText('Signed');
}

async function waitForHandover({ server }) {
  await waitFor(() => expect(server.getRecords().handovers.size).toBe(1));
  return server.getRecords().handovers.toArray()[0];
}

function getHolderId({ server }, item) {
  return server.getRecords().items.get(item.id).holderWorkerId;
}

describe('a handover', () => {
  test('gives an item, a kit and workwear to the worker on one signature', async () => {
    const environment = await startHandover();
    await scanEquipment(environment, [harness, kit]);
    await addShirts('2');

    await signHandover();

    await waitForHandover(environment);
    expect(getHolderId(environment, harness)).toBe(worker.id);
    expect(getHolderId(environment, member)).toBe(worker.id);
    expect(getServerQuantity(environment, shirt)).toBe(3);
  });

  test('names the members of a kit on the receipt', async () => {
    const environment = await startHandover();
    await scanEquipment(environment, [kit]);

    await signHandover();

    expect((await waitForHandover(environment)).snapshot.lines).toMatchObject([
      { type: 'kit', name: kit.name },
      { type: 'item', serial: 'K-1', kitName: kit.name },
    ]);
  });

  test('signed offline, uploads its receipt on reconnect', async () => {
    const environment = await startHandover();
    await setOnline(environment, false);
    await addShirts('1');
    await signHandover();

    await setOnline(environment, true);

    const { receiptRef } = await waitForHandover(environment);
    await waitFor(() => expect(environment.server.getFile(receiptRef)).toBeDefined());
  });

  test("is kept on the worker's record, where its receipt opens", async () => {
    const { devices } = await startHandover();
    await addShirts('1');
    await signHandover();

    await navigateTo('WorkerDetail', { workerId: worker.id });
    await pressControl(/^Signed on 10 Jan 2027/);
    await pressControl('Open receipt');

    await waitFor(() => expect(devices.pdfViewer.openPdf).toHaveBeenCalledTimes(1));
  });

  test('resumes from its draft after a restart', async () => {
    const environment = await startHandover();
    await addShirts('2');

    await restartApp(environment);
    await navigateTo('Workwear');
    await pressControl(/^Handover not signed yet/);

    expect(await screen.findByText('2 × Shirt')).toBeVisible();
  });

  test('leaves no draft once it is signed', async () => {
    await startHandover();
    await addShirts('2');
    await signHandover();

    await navigateTo('Handover', { workerId: worker.id });

    expect(await screen.findByText('Add at least one item, kit or garment')).toBeVisible();
  });

  test('refuses an out-of-service item when it is scanned', async () => {
    const environment = await startHandover();
    await pressControl('Add items or kits');

    await tapTag(environment, damaged.tagUid);

    expect(await screen.findByText(/is out of service/)).toBeVisible();
  });

  test('counts its own lines against the stock', async () => {
    await startHandover();
    await addShirts('4');

    await addShirts('2');

    expect(await screen.findByText(/^Only 1 left in stock/)).toBeVisible();
  });

  test('cannot be signed after a colleague quarantines one of its items', async () => {
    const environment = await startHandover();
    await scanEquipment(environment, [harness]);

    await syncRemoteChanges(environment, [
      { type: 'item.quarantine', recordId: harness.id, payload: { reason: 'damage' } },
    ]);

    expect(await screen.findByText(/is out of service/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Review and sign' })).toBeDisabled();
  });

  test('clears the signature when its list changes during signing', async () => {
    const environment = await startHandover();
    await scanEquipment(environment, [harness]);
    await drawSignature();

    await syncRemoteChanges(environment, [
      { type: 'item.update', recordId: harness.id, baseVersion: 1, payload: { serial: 'H-2' } },
    ]);

    await waitFor(() =>
      expect(screen.getByRole('button', { name: 'Complete handover' })).toBeDisabled(),
    );
  });

  test('clears the signature when its list changes during a save that fails', async () => {
    const environment = await startHandover();
    await scanEquipment(environment, [harness]);
    let failWrite;
    jest
      .spyOn(environment.devices.fileStore, 'writeBase64')
      .mockReturnValueOnce(new Promise((_resolve, reject) => (failWrite = reject)));
    await drawSignature();
    await pressControl('Complete handover');
    await syncRemoteChanges(environment, [
      { type: 'item.update', recordId: harness.id, baseVersion: 1, payload: { serial: 'H-2' } },
    ]);

    await act(async () => failWrite(new Error('no space left on device')));

    expect(screen.getByRole('button', { name: 'Complete handover', busy: false })).toBeDisabled();
  });
});

describe('a handover whose shirts ran out while the phone was offline', () => {
  async function signRejectedHandover() {
    const environment = await startHandover();
    await setOnline(environment, false);
    await scanEquipment(environment, [harness]);
    await addShirts('5');
    await signHandover();
    const payload = { quantityDelta: -1, reason: 'correct', note: 'Stocktake' };
    environment.server.applyMutations([
      { type: 'workwearStock.adjust', recordId: shirt.id, payload },
    ]);
    await setOnline(environment, true);
    await screen.findByText("The handover to Marta Conti didn't go through");
    return environment;
  }

  test('assigns none of its items', async () => {
    const environment = await signRejectedHandover();

    expect(getHolderId(environment, harness)).toBeNull();
  });

  test('is edited and signed again', async () => {
    const environment = await signRejectedHandover();

    await pressControl(/didn't go through/);
    await pressControl('Edit the list');
    await pressControl('Edit Shirt · M');
    await fillField('Quantity', '4');
    await pressControl('Save');
    await signHandover();

    expect(await waitForHandover(environment)).toMatchObject({
      itemIds: [harness.id],
      workwear: [{ quantity: 4 }],
    });
  });
});
