import { screen, waitFor } from '@testing-library/react-native';

import {
  buildWorker,
  buildWorkwearIssue,
  buildWorkwearStock,
  createTestId,
  TEST_TODAY,
} from '../../../test/builders';
import { navigateTo, renderApp, setOnline } from '../../../test/renderApp';
import { fillField, pressControl } from '../../../test/userActions';
import {
  chooseGarment,
  chooseSize,
  getServerQuantity,
  listServerIssues,
} from '../../../test/workwearSteps';

const worker = buildWorker();
const medium = buildWorkwearStock({ size: 'M', quantity: 5 });
const large = buildWorkwearStock({ size: 'L', quantity: 1 });

function renderCompany(workwearIssues = []) {
  return renderApp({
    records: { workers: [worker], workwearStocks: [medium, large], workwearIssues },
  });
}

async function submitQuantity(quantity) {
  await fillField('Quantity', quantity);
  await pressControl('Issue');
}

describe('issuing workwear', () => {
  test('acceptance check 8: of 5 shirts in size M, issuing 6 is stopped and issuing 2 leaves 3', async () => {
    const environment = await renderCompany();
    await navigateTo('IssueWorkwear');
    await pressControl('Worker');
    await pressControl(/^Marta Conti/);
    await chooseGarment('Shirt');
    await chooseSize('M');

    await submitQuantity('6');

    expect(await screen.findByText(/^Only 5 left in stock/)).toBeVisible();
    expect(listServerIssues(environment)).toEqual([]);

    await submitQuantity('2');

    await waitFor(() => expect(getServerQuantity(environment, medium)).toBe(3));
  });

  test.each(['0', '-1', '1.5', '1,5', ''])('refuses the quantity "%s"', async (quantity) => {
    const environment = await renderCompany();
    await navigateTo('IssueWorkwear', { workerId: worker.id, stockId: medium.id });

    await submitQuantity(quantity);

    expect(await screen.findByText('Enter a whole number from 1 to 10,000')).toBeVisible();
    expect(listServerIssues(environment)).toEqual([]);
  });

  test('selects the size that the worker had last', async () => {
    await renderCompany([buildWorkwearIssue(worker, large)]);
    await navigateTo('IssueWorkwear', { workerId: worker.id });

    await chooseGarment('Shirt');

    expect(screen.getByRole('radio', { name: /^L,/ })).toBeChecked();
  });

  test('keeps a chosen size when the worker had another', async () => {
    await renderCompany([buildWorkwearIssue(worker, large)]);
    await navigateTo('IssueWorkwear', { stockId: medium.id });

    await pressControl('Worker');
    await pressControl(/^Marta Conti/);

    expect(screen.getByRole('radio', { name: /^M,/ })).toBeChecked();
    expect(screen.getByText('Had size L last time, on 5 Jan 2027')).toBeVisible();
  });

  test('asks for a size when the worker never had the garment', async () => {
    await renderCompany();
    await navigateTo('IssueWorkwear', { workerId: worker.id });
    await chooseGarment('Shirt');

    await pressControl('Issue');

    expect(await screen.findByText('Choose a size')).toBeVisible();
  });
});

describe('an issue of three shirts', () => {
  async function openIssue() {
    const environment = await renderCompany([buildWorkwearIssue(worker, medium, { quantity: 3 })]);
    await navigateTo('WorkwearHistory', { workerId: worker.id });
    await pressControl(/^Shirt · M/);
    return environment;
  }

  test('adds a returned shirt to stock and keeps the rest in use', async () => {
    const environment = await openIssue();

    await fillField('Quantity', '1');
    await pressControl('Return to stock');

    expect(await screen.findByRole('button', { name: /2 in use, 1 returned$/ })).toBeVisible();
    await waitFor(() => expect(getServerQuantity(environment, medium)).toBe(6));
  });

  test('does not add dismissed shirts to stock', async () => {
    const environment = await openIssue();

    await pressControl('Dismiss', 'tab');
    await fillField('Quantity', '2');
    await fillField('Reason', 'Torn');
    await pressControl('Dismiss garments');

    await waitFor(() => expect(listServerIssues(environment)[0].dismissedQuantity).toBe(2));
    expect(getServerQuantity(environment, medium)).toBe(5);
  });

  test('refuses a dismissal without a reason', async () => {
    await openIssue();

    await pressControl('Dismiss', 'tab');
    await pressControl('Dismiss garments');

    expect(await screen.findByText("Say why these don't go back to stock")).toBeVisible();
  });

  test('refuses a return of four', async () => {
    await openIssue();

    await fillField('Quantity', '4');
    await pressControl('Return to stock');

    expect(await screen.findByText(/more than the worker still has/)).toBeVisible();
  });
});

test("a worker's detail lists what is in use, and counts all issues in the history link", async () => {
  const returned = { returnedQuantity: 1, returnedOn: '2027-01-06', state: 'returned' };
  await renderCompany([
    buildWorkwearIssue(worker, medium),
    buildWorkwearIssue(worker, large, returned),
  ]);

  await navigateTo('WorkerDetail', { workerId: worker.id });

  expect(await screen.findByRole('button', { name: /^Shirt · M, Since/ })).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Shirt · L/ })).toBeNull();
  expect(screen.getByRole('button', { name: 'Workwear history, 2' })).toBeVisible();
});

describe('when another phone issued the last shirt first', () => {
  async function issueLastShirtTwice() {
    const environment = await renderCompany();
    await navigateTo('Workwear');
    await setOnline(environment, false);
    await navigateTo('IssueWorkwear', { workerId: worker.id, stockId: large.id });
    await pressControl('Issue');
    await screen.findByText('1 garment issued to Marta Conti');
    const payload = { workerId: worker.id, stockId: large.id, quantity: 1, issuedOn: TEST_TODAY };
    environment.server.applyMutations([
      { type: 'workwearIssue.create', recordId: createTestId(), payload },
    ]);
    await setOnline(environment, true);
    return environment;
  }

  test('the second user is told why', async () => {
    await issueLastShirtTwice();

    const name = /^The issue to Marta Conti didn't go through.*None left in stock/;
    expect(await screen.findByRole('button', { name })).toBeVisible();
  });

  test('the second user can send another size', async () => {
    const environment = await issueLastShirtTwice();

    await pressControl(/didn't go through/);
    await chooseSize('M');
    await pressControl('Send again');

    await waitFor(() => expect(getServerQuantity(environment, medium)).toBe(4));
  });

  test('the second user can discard the issue', async () => {
    const environment = await issueLastShirtTwice();

    await pressControl(/didn't go through/);
    await pressControl('Discard');
    await pressControl('Discard change');

    await waitFor(() => expect(screen.queryByText(/didn't go through/)).toBeNull());
    expect(listServerIssues(environment)).toHaveLength(1);
  });
});
