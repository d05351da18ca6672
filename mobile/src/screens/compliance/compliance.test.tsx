import { screen, waitFor } from '@testing-library/react-native';

import {
  buildChecklist,
  buildCompany,
  buildFallSystem,
  buildItem,
  buildItemCreatePayload,
  buildRuleSet,
  buildStricterRuleSet,
  buildWorker,
  TEST_COMPANY_ID,
  TEST_UNIT_ID,
} from '../../../test/builders';
import { pickDate } from '../../../test/pickDate';
import { navigateTo, renderApp, restartApp, setOnline } from '../../../test/renderApp';
import { fillField, pressButton, selectOption } from '../../../test/userActions';

const INTERVAL_LABEL = 'Inspection interval in months';
const prepare = ({ server }) => server.publishRuleSet(buildStricterRuleSet());
const stricterCompanies = [buildCompany({ ruleSets: [buildStricterRuleSet()] })];

describe('a stricter rule set', () => {
  it('shows a notice and the newly non-compliant items on a synced phone, also offline', async () => {
    const worker = buildWorker();
    const items = [
      buildItem({ serial: 'YEARLY', holderWorkerId: worker.id }),
      buildItem({ serial: 'HALF-YEARLY', intervalMonths: 6 }),
    ];
    const environment = await renderApp({ records: { items, workers: [worker] }, prepare });
    await setOnline(environment, false);
    await restartApp(environment);

    await pressButton('New rules: Italy v2, 1 piece of equipment would no longer comply.');

    expect(await screen.findByText('Maximum: 12 months → 6 months')).toBeTruthy();
    expect(screen.getByText('YEARLY · Marta Conti')).toBeTruthy();
    expect(screen.getByText('1 worker is affected.')).toBeTruthy();
    expect(screen.queryByText(/HALF-YEARLY/)).toBeNull();
  });

  it("is applied without changing the company's intervals or checklists", async () => {
    const records = { items: [buildItem()], checklists: [buildChecklist()] };
    const { server } = await renderApp({ records, prepare });
    await navigateTo('RuleSetUpdate');

    await pressButton('Apply the new rules');

    expect(await screen.findByRole('button', { name: 'Shorten 1 interval' })).toBeTruthy();
    await waitFor(() =>
      expect(server.getRecords().companies.get(TEST_COMPANY_ID).ruleSetKey).toBe('it@2'),
    );
    expect(server.getRecords().items.toArray()).toEqual(records.items);
    expect(server.getRecords().checklists.toArray()).toEqual(records.checklists);
  });

  it('cannot be applied by a manager', async () => {
    await renderApp({ role: 'manager', unitId: TEST_UNIT_ID, prepare });

    await navigateTo('RuleSetUpdate');

    expect(await screen.findByText('An admin decides when to apply these rules.')).toBeTruthy();
    expect(screen.queryByRole('button', { name: 'Apply the new rules' })).toBeNull();
  });
});

test('a finding opens the list of its equipment with the reason', async () => {
  const item = buildItem({ intervalMonths: 24 });
  await renderApp({ records: { items: [item] } });
  await navigateTo('Compliance');

  await pressButton('Interval past the rule, 1');

  expect(await screen.findByText(`${item.serial} · every 24 months, limit 12`)).toBeTruthy();
});

test('shortening sets an interval to the maximum of its rule', async () => {
  const item = buildItem({ intervalMonths: 24 });
  const { server } = await renderApp({ records: { items: [item] } });
  await navigateTo('Compliance');
  await pressButton('Interval past the rule, 1');

  await pressButton('Shorten 1 interval');
  await pressButton('Shorten');

  expect(await screen.findByText('All clear')).toBeTruthy();
  await waitFor(() => expect(server.getRecords().items.get(item.id).intervalMonths).toBe(12));
});

test('an inspector sees no findings', async () => {
  await renderApp({ role: 'inspector', records: { items: [buildItem()] } });

  await navigateTo('Compliance');

  expect(await screen.findByRole('heading', { name: 'Compliance' })).toBeTruthy();
  expect(screen.queryByText('Findings')).toBeNull();
});

test('the general rule set says that it is one', async () => {
  const ruleSets = [buildRuleSet({ id: 'general', countries: [] })];
  await renderApp({ records: { companies: [buildCompany({ ruleSets })] } });

  await navigateTo('RuleSet');

  expect(await screen.findByText('These are general rules')).toBeTruthy();
});

describe('the interval of a new item', () => {
  it.each([
    ['takes the default of the chosen category', '12', '6'],
    ['stays when the user has typed another', '3', '3'],
  ])('%s', async (_title, typedText, expectedText) => {
    await renderApp({ records: { companies: stricterCompanies } });
    await navigateTo('ItemForm');
    await fillField(INTERVAL_LABEL, typedText);

    await pressButton('Category');
    await selectOption(/^Full-body harness/);

    expect(screen.getByLabelText(INTERVAL_LABEL).props.value).toBe(expectedText);
  });

  it('is not saved past the rule when the confirmation that cites it is declined', async () => {
    const { server } = await renderApp({ records: { companies: stricterCompanies } });
    await navigateTo('ItemForm', { prefill: buildItemCreatePayload({ intervalMonths: 9 }) });

    await pressButton('Save');
    expect(await screen.findByText(/^Test Decree \(law\) allows at most 6 months/)).toBeTruthy();
    await pressButton('Change the interval');

    expect(server.getRecords().items.size).toBe(0);
  });

  it('is saved past the rule once that is confirmed', async () => {
    const { server } = await renderApp({ records: { companies: stricterCompanies } });
    await navigateTo('ItemForm', { prefill: buildItemCreatePayload({ intervalMonths: 9 }) });

    await pressButton('Save');
    await pressButton('Use 9 months anyway');

    await waitFor(() => expect(server.getRecords().items.size).toBe(1));
  });
});

test('bulk registration asks about an interval past the rule before the serials', async () => {
  const item = buildItem({ intervalMonths: 24 });
  await renderApp({ records: { items: [item] } });
  await navigateTo('BulkRegister', { templateItemId: item.id });
  await pickDate('Manufacture date', '2026-11-01');

  await pressButton('Continue');

  expect(await screen.findByRole('button', { name: 'Use 24 months anyway' })).toBeTruthy();
});

test('the fall system form asks about an interval past the rule', async () => {
  const system = buildFallSystem();
  await renderApp({ records: { fallSystems: [system] } });
  await navigateTo('FallSystemForm', { fallSystemId: system.id });
  await fillField(INTERVAL_LABEL, '24');

  await pressButton('Save');

  expect(await screen.findByText(/^EN 365, edition 2004 \(standard\) allows/)).toBeTruthy();
});
