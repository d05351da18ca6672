import { screen } from '@testing-library/react-native';

import { createCompanyRecords } from '@/lib/companyRecords';
import { navigationRef } from '@/navigation/navigationRef';

import {
  buildCompany,
  buildDefect,
  buildFallSystem,
  buildItem,
  buildUnit,
  createTestId,
  TEST_USER_ID,
} from '../../../test/builders';
import { createApiError } from '../../../test/fakeApi';
import { renderApp } from '../../../test/renderApp';
import { findButton, pressButton } from '../../../test/userActions';

const OVERDUE = { nextDueOn: '2027-01-09' };

function seedClient(server, itemOverrides) {
  const companyId = createTestId();
  const unit = buildUnit({ companyId });
  const items = itemOverrides.map((fields) => buildItem({ companyId, unitId: unit.id, ...fields }));
  server.seedCompany({ units: [unit], items }, { id: companyId, name: 'Zenith Ltd' });
  server.seedMember({ id: TEST_USER_ID, companyId, role: 'inspector' });
}

describe('counts', () => {
  it('counts an expired item under a caption that does not ask for an inspection', async () => {
    await renderApp({ records: { items: [buildItem({ ...OVERDUE, expiresOn: '2027-01-09' })] } });

    expect(await findButton('Overdue, 1')).toHaveTextContent(/overdue or expired/);
  });

  it.each([
    ['Overdue, 1', 'LATE'],
    ['Due in 30 days, 1', 'DAY-30'],
    ['Out of service, 1', 'CUT'],
  ])('"%s" opens only the item %s, whatever the reminder days', async (name, expectedSerial) => {
    const items = [
      buildItem({ serial: 'LATE', ...OVERDUE }),
      buildItem({ serial: 'DAY-30', nextDueOn: '2027-02-09' }),
      buildItem({ serial: 'DAY-31', nextDueOn: '2027-02-10' }),
      buildItem({ serial: 'CUT', openDefects: [buildDefect()] }),
    ];
    await renderApp({ records: { items }, user: { reminderDays: 7 } });

    await pressButton(name);

    const rows = await screen.findAllByRole('button', { name: /^Summit Pro/ });
    expect(navigationRef.getCurrentRoute().name).toBe('Equipment');
    expect(rows).toHaveLength(1);
    expect(rows[0]).toHaveAccessibleName(new RegExp(expectedSerial));
  });

  it('shows no count and no first-run step until the first pull succeeds', async () => {
    const { server } = await renderApp({
      records: { items: [buildItem(OVERDUE)] },
      prepare: ({ server }) =>
        server.intercept('pullChanges', () => Promise.reject(createApiError(500, 'internal'))),
    });
    await screen.findByText('Equipment not loaded yet');
    expect(await findButton('Overdue, Loading')).toBeOnTheScreen();
    expect(screen.queryByText('Add your first unit')).toBeNull();

    server.intercept('pullChanges');
    await pressButton('Try again');

    expect(await findButton('Overdue, 1')).toBeOnTheScreen();
  });
});

describe('first run', () => {
  it('asks for items when the company has a unit', async () => {
    await renderApp();

    await pressButton('Add an item');

    expect(navigationRef.getCurrentRoute().name).toBe('ItemForm');
  });

  it('does not ask an inspector to add a unit', async () => {
    const records = createCompanyRecords({ companies: [buildCompany()] });

    await renderApp({ role: 'inspector', records });

    expect(await screen.findByText('Nothing to inspect yet')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add a site' })).toBeNull();
  });
});

describe('warnings', () => {
  it('needs action when only a fall system is overdue', async () => {
    await renderApp({ records: { items: [buildItem()], fallSystems: [buildFallSystem(OVERDUE)] } });

    expect(await screen.findByText('Action needed')).toBeOnTheScreen();
    expect(await findButton(/^Roof lifeline/)).toBeOnTheScreen();
  });

  it('says that the qualification has expired', async () => {
    await renderApp({
      records: { items: [buildItem()] },
      user: { qualificationExpiresOn: '2027-01-09' },
    });

    expect(await screen.findByText('Your qualification expired on 9 Jan 2027')).toBeOnTheScreen();
  });
});

describe('company switcher', () => {
  it("shows a client's overdue count and opens its Home", async () => {
    await renderApp({ prepare: ({ server }) => seedClient(server, [OVERDUE, OVERDUE, {}]) });
    await pressButton(/^Switch company/);

    await pressButton('Zenith Ltd, Inspector, 2 overdue');

    expect(await findButton('Switch company, Zenith Ltd, Inspector')).toBeOnTheScreen();
    expect(await findButton('Overdue, 2')).toBeOnTheScreen();
  });

  it('marks a client whose only fault is an item out of service', async () => {
    await renderApp({
      prepare: ({ server }) => seedClient(server, [{ openDefects: [buildDefect()] }]),
    });

    await pressButton(/^Switch company/);

    expect(await findButton('Zenith Ltd, Inspector, Action needed')).toBeOnTheScreen();
  });
});
