import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildWorker, buildWorkwearStock, createTestId, TEST_TODAY } from '../../../test/builders';
import { createApiError } from '../../../test/fakeApi';
import { navigateTo, renderApp, setOnline } from '../../../test/renderApp';
import { fillField, pressControl } from '../../../test/userActions';
import { getServerQuantity } from '../../../test/workwearSteps';

const worker = buildWorker();
const medium = buildWorkwearStock({ size: 'M', quantity: 5, lowStockLevel: 2 });
const large = buildWorkwearStock({ size: 'L', quantity: 2, lowStockLevel: 2 });
const boots = buildWorkwearStock({ garmentType: 'Boots', size: '42', quantity: 0 });

async function openScreen(name, params, options = {}) {
  const records = { workers: [worker], workwearStocks: [medium, large, boots] };
  const environment = await renderApp({ records, ...options });
  await navigateTo(name, params);
  return environment;
}

async function chooseStockAction(title) {
  await pressControl('More actions');
  await pressControl(title);
}

describe('the stock list', () => {
  test('shows only low and empty sizes under the Low filter', async () => {
    await openScreen('Workwear');

    await pressControl('Low 2', 'radio');

    expect(await screen.findByRole('button', { name: 'Shirt · L, 2 in stock, Low' })).toBeVisible();
    expect(screen.queryByRole('button', { name: /^Shirt · M/ })).toBeNull();
  });

  test('offers to add a garment when there is none', async () => {
    await openScreen('Workwear', undefined, { records: {} });

    expect(await screen.findByRole('button', { name: 'Add a garment' })).toBeVisible();
  });

  test('does not let a manager add to stock', async () => {
    await openScreen('Workwear', undefined, { role: 'manager' });

    await screen.findByRole('button', { name: /^Shirt · M/ });
    expect(screen.queryByRole('button', { name: 'Add to stock' })).toBeNull();
  });

  test('is closed to an inspector', async () => {
    await openScreen('Workwear', undefined, { role: 'inspector' });

    expect(await screen.findByText("Your role can't open this")).toBeVisible();
  });
});

describe('adding a garment', () => {
  test('creates one stock for each size of a range', async () => {
    const { server } = await openScreen('AddGarment', undefined, { records: {} });

    await fillField('Garment', 'Fleece');
    await pressControl('Add sizes S–XXL');
    fireEvent.changeText(screen.getAllByLabelText('In stock now')[1], '7');
    await pressControl('Save');

    await waitFor(() => expect(server.getRecords().workwearStocks.size).toBe(5));
    expect(server.getRecords().workwearStocks.toArray()).toContainEqual(
      expect.objectContaining({ garmentType: 'Fleece', size: 'M', quantity: 7 }),
    );
  });

  test('refuses a size that the garment already has', async () => {
    await openScreen('AddGarment', { garmentType: 'Shirt' });

    await fillField('Size', ' m');
    await pressControl('Save');

    expect(await screen.findByText('This size is already listed')).toBeVisible();
  });

  test('refuses a fractional opening quantity', async () => {
    await openScreen('AddGarment', { garmentType: 'Shirt' });

    await fillField('Size', 'XL');
    await fillField('In stock now', '1.5');
    await pressControl('Save');

    expect(await screen.findByText('Enter a whole number from 0 to 1,000,000')).toBeVisible();
  });
});

describe('a delivery', () => {
  test('adds to several sizes and garments at once', async () => {
    const environment = await openScreen('ReceiveDelivery', { garmentType: 'Shirt' });

    await fillField('Shirt · M', '10');
    await fillField('Shirt · L', '4');
    await pressControl('Add another garment');
    await pressControl('Boots', 'radio');
    await fillField('Boots · 42', '3');
    await pressControl('Add to stock');

    const listQuantities = () =>
      [medium, large, boots].map((stock) => getServerQuantity(environment, stock));
    await waitFor(() => expect(listQuantities()).toEqual([15, 6, 3]));
  });

  test.each(['-2', '1.5'])('saves no size when one has the quantity %s', async (quantity) => {
    const environment = await openScreen('ReceiveDelivery', { garmentType: 'Shirt' });

    await fillField('Shirt · M', '10');
    await fillField('Shirt · L', quantity);
    await pressControl('Add to stock');

    expect(await screen.findByText('Enter a whole number from 0 to 1,000,000')).toBeVisible();
    expect(getServerQuantity(environment, medium)).toBe(5);
  });

  test('asks for a quantity when every size is zero', async () => {
    await openScreen('ReceiveDelivery', { garmentType: 'Shirt' });

    await pressControl('Add to stock');

    expect(await screen.findByText(/^Enter how many arrived/)).toBeVisible();
  });
});

describe('a stock', () => {
  async function correctCount(quantity, reason) {
    await chooseStockAction('Correct the count');
    await fillField('Counted on the shelf', quantity);
    await fillField('Reason', reason);
    await pressControl('Save');
  }

  test('takes the counted quantity of a correction', async () => {
    const environment = await openScreen('StockDetail', { stockId: medium.id });

    await correctCount('3', 'Stocktake');

    await waitFor(() => expect(getServerQuantity(environment, medium)).toBe(3));
  });

  test('refuses a correction without a reason', async () => {
    await openScreen('StockDetail', { stockId: medium.id });

    await correctCount('3', ' ');

    expect(await screen.findByText('Fill this in')).toBeVisible();
  });

  test('lists a correction made offline as a waiting movement', async () => {
    await setOnline(await openScreen('StockDetail', { stockId: medium.id }), false);

    await correctCount('3', 'Stocktake');

    expect(await screen.findByText('−2')).toBeVisible();
    expect(screen.getByText('Waiting to sync')).toBeVisible();
  });

  test("lists a colleague's issue with the balance after it", async () => {
    const payload = { workerId: worker.id, stockId: medium.id, quantity: 2, issuedOn: TEST_TODAY };
    const issue = { type: 'workwearIssue.create', recordId: createTestId(), payload };
    const prepare = ({ server }) => server.applyMutations([issue]);

    await openScreen('StockDetail', { stockId: medium.id }, { prepare });

    expect(await screen.findByText('Issued to Marta Conti')).toBeVisible();
    expect(screen.getByText('3 left')).toBeVisible();
  });

  test('says so when its movements fail to load', async () => {
    const prepare = ({ server }) =>
      server.intercept('listStockMovements', async () => {
        throw createApiError(403, 'forbidden');
      });

    await openScreen('StockDetail', { stockId: medium.id }, { prepare });

    expect(await screen.findByText("The full history didn't load")).toBeVisible();
  });

  test('saves a new low-stock level', async () => {
    const { server } = await openScreen('StockDetail', { stockId: medium.id });

    await chooseStockAction('Edit details');
    await fillField('Low-stock level', '8');
    await pressControl('Save');

    await waitFor(() =>
      expect(server.getRecords().workwearStocks.get(medium.id).lowStockLevel).toBe(8),
    );
  });

  test('explains why it cannot be deleted while garments are left', async () => {
    await openScreen('StockDetail', { stockId: medium.id });

    await chooseStockAction('Delete this size');

    expect(await screen.findByText(/still in stock or with workers/)).toBeVisible();
  });

  test('is deleted once it is empty', async () => {
    const environment = await openScreen('StockDetail', { stockId: boots.id });

    await chooseStockAction('Delete this size');
    await pressControl('Delete');

    await waitFor(() => expect(getServerQuantity(environment, boots)).toBeUndefined());
  });
});
