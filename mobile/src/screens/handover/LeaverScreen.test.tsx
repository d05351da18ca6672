import { screen, waitFor } from '@testing-library/react-native';

import {
  buildItem,
  buildKit,
  buildWorker,
  buildWorkwearIssue,
  buildWorkwearStock,
} from '../../../test/builders';
import { navigateTo, renderApp } from '../../../test/renderApp';
import { fillField, pressControl } from '../../../test/userActions';
import { getServerQuantity, listServerIssues } from '../../../test/workwearSteps';

const worker = buildWorker();
const harness = buildItem({ serial: 'H-1', holderWorkerId: worker.id });
const kit = buildKit({ holderWorkerId: worker.id });
const member = buildItem({ kitId: kit.id, holderWorkerId: worker.id });
const shirt = buildWorkwearStock({ quantity: 5 });

async function openLeaver() {
  const environment = await renderApp({
    records: {
      workers: [worker],
      items: [harness, member],
      kits: [kit],
      workwearStocks: [shirt],
      workwearIssues: [buildWorkwearIssue(worker, shirt, { quantity: 3 })],
    },
  });
  await navigateTo('Leaver', { workerId: worker.id });
  return environment;
}

/** The deactivation is the last mutation of the save. */
async function takeBack({ server }) {
  await pressControl('Take back');
  await waitFor(() => expect(server.getRecords().workers.get(worker.id).active).toBe(false));
  return server.getRecords();
}

describe('the leaver screen', () => {
  test('takes back items, kits and workwear in one step', async () => {
    const environment = await openLeaver();

    const { items } = await takeBack(environment);

    expect(items.get(harness.id).holderWorkerId).toBeNull();
    expect(items.get(member.id)).toMatchObject({ holderWorkerId: null, kitId: kit.id });
    expect(getServerQuantity(environment, shirt)).toBe(8);
  });

  test('leaves an unticked item with the worker', async () => {
    const environment = await openLeaver();

    await pressControl(/H-1/, 'checkbox');
    const { items } = await takeBack(environment);

    expect(items.get(harness.id).holderWorkerId).toBe(worker.id);
  });

  test('dismisses the garments that do not go back in stock', async () => {
    const environment = await openLeaver();

    await fillField('Shirt · M back in stock', '1');
    await fillField('Reason for dismissing', 'Worn out');
    await takeBack(environment);

    expect(listServerIssues(environment)).toMatchObject([
      { returnedQuantity: 1, dismissedQuantity: 2 },
    ]);
  });

  test('refuses a dismissal without a reason', async () => {
    await openLeaver();

    await fillField('Shirt · M back in stock', '0');
    await pressControl('Take back');

    expect(await screen.findByText("Say why these don't go back to stock")).toBeVisible();
  });

  test.each(['4', '-1', '1.5'])('refuses %s shirts back of 3', async (quantity) => {
    await openLeaver();

    await fillField('Shirt · M back in stock', quantity);

    expect(screen.getByText('Enter a whole number from 0 to 3')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Take back' })).toBeDisabled();
  });

  test('says so when the worker holds nothing', async () => {
    await renderApp({ records: { workers: [worker] } });

    await navigateTo('Leaver', { workerId: worker.id });

    expect(await screen.findByText('Nothing to take back')).toBeVisible();
  });
});
