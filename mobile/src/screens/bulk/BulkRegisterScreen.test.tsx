import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { buildItem } from '../../../test/builders';
import { navigateTo, renderApp } from '../../../test/renderApp';
import { scanCode } from '../../../test/scanSteps';
import { pressControl } from '../../../test/userActions';

const template = buildItem({ model: 'Oval', serial: 'K-0099', intervalMonths: 6 });

async function openProductStep() {
  const environment = await renderApp({ records: { items: [template] } });
  await navigateTo('BulkRegister', { templateItemId: template.id });
  return environment;
}

async function openSerialsStep() {
  const environment = await openProductStep();
  await pressControl('Manufacture date');
  fireEvent.changeText(screen.getByTestId('date-picker-input'), '2026-11-01');
  fireEvent.press(screen.getByTestId('date-picker-confirm'));
  await pressControl('Continue');
  await screen.findByLabelText('First serial number');
  return environment;
}

async function reviewRange(first, last) {
  fireEvent.changeText(screen.getByLabelText('First serial number'), first);
  fireEvent.changeText(screen.getByLabelText('Last serial number'), last);
  await pressControl('Review');
}

async function expectNewItems(server, expectedItems) {
  const listNewItems = () =>
    server
      .getRecords()
      .items.toArray()
      .filter(({ id }) => id !== template.id)
      .sort((first, second) => first.serial.localeCompare(second.serial));
  await waitFor(() => expect(listNewItems()).toMatchObject(expectedItems));
}

describe('BulkRegisterScreen', () => {
  it('stays on the first step while the manufacture date is missing', async () => {
    await openProductStep();

    await pressControl('Continue');

    expect(await screen.findByText('Fill this in')).toBeOnTheScreen();
  });

  it('adds a range without its registered serial', async () => {
    const { server } = await openSerialsStep();
    await reviewRange('K-0098', 'K-0100');
    expect(await screen.findByText('Already registered for this model')).toBeOnTheScreen();

    await pressControl('Add 2 items');

    const shared = { model: 'Oval', intervalMonths: 6, manufacturedOn: '2026-11-01' };
    await expectNewItems(server, [
      { ...shared, serial: 'K-0098' },
      { ...shared, serial: 'K-0100' },
    ]);
  });

  it('asks for the first tag after it has added a range', async () => {
    await openSerialsStep();
    await reviewRange('K-0098', 'K-0100');

    await pressControl('Add 2 items');

    expect(await screen.findByText('Scan the tag of K-0098')).toBeOnTheScreen();
  });

  it.each([
    ['K-0147', 'K-0098', /comes before the first/],
    ['K-0001', 'K-1001', /more than 1,000 items/],
  ])('explains why the range %s to %s is refused', async (first, last, expectedText) => {
    await openSerialsStep();

    await reviewRange(first, last);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('offers no save when every serial is registered', async () => {
    await openSerialsStep();

    await reviewRange('K-0099', 'K-0099');

    expect(screen.getByRole('button', { name: 'Add 0 items' })).toBeDisabled();
  });

  it('adds a pasted list', async () => {
    const { server } = await openSerialsStep();

    await pressControl('List', 'tab');
    fireEvent.changeText(screen.getByLabelText('List of serial numbers'), 'Serial\nA-1\nB-7\nA-1');
    await pressControl('Review');
    await pressControl('Add 2 items');

    await expectNewItems(server, [{ serial: 'A-1' }, { serial: 'B-7' }]);
  });

  it('adds each scanned serial once, less those removed in the review', async () => {
    const environment = await openSerialsStep();
    await pressControl('Camera', 'tab');

    for (const text of ['A-1', 'B-7', 'A-1', 'C-2']) await scanCode(environment, text);
    await pressControl('Review');
    await pressControl('Remove B-7');
    await pressControl('Add 2 items');

    await expectNewItems(environment.server, [{ serial: 'A-1' }, { serial: 'C-2' }]);
  });

  it('numbers batch-marked items and stores their batch', async () => {
    const { server } = await openSerialsStep();

    await pressControl('Batch', 'tab');
    fireEvent.changeText(screen.getByLabelText('Batch number'), 'L7');
    fireEvent.changeText(screen.getByLabelText('Number of items'), '2');
    await pressControl('Review');
    await pressControl('Add 2 items');

    await expectNewItems(server, [
      { serial: 'L7-001', batchNumber: 'L7' },
      { serial: 'L7-002', batchNumber: 'L7' },
    ]);
  });

  it('shows a failed save, and saves on the next try', async () => {
    const { server, devices } = await openSerialsStep();
    await reviewRange('K-1', 'K-2');

    devices.keyValueStore.failWrites();
    await pressControl('Add 2 items');
    expect(await screen.findByText(/^Not saved/)).toBeOnTheScreen();
    devices.keyValueStore.clearFaults();
    await pressControl('Add 2 items');

    await expectNewItems(server, [{ serial: 'K-1' }, { serial: 'K-2' }]);
  });

  it("returns to the previous step on Android's back button", async () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await openSerialsStep();

    await act(async () => addListener.mock.lastCall[1]());
    platform.restore();

    expect(screen.getByRole('button', { name: 'Continue' })).toBeOnTheScreen();
  });

  it('keeps the serials while the user changes the product', async () => {
    await openSerialsStep();
    fireEvent.changeText(screen.getByLabelText('First serial number'), 'K-1');

    await pressControl('Back');
    await pressControl('Continue');

    expect(await screen.findByLabelText('First serial number')).toHaveDisplayValue('K-1');
  });
});
