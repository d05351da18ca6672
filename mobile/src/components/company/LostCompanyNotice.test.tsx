import { screen } from '@testing-library/react-native';

import { createTestId, TEST_USER_ID } from '../../../test/builders';
import { renderApp, setOnline } from '../../../test/renderApp';
import { pressButton } from '../../../test/userActions';

const NOTICE_TITLE = "You're no longer a member of Test Co";

function seedSecondCompany({ server }) {
  const companyId = createTestId();
  server.seedCompany({ units: [] }, { id: companyId, name: 'Zenith Wind' });
  server.seedMember({ id: TEST_USER_ID, companyId, role: 'inspector' });
}

async function removeMembership(environment) {
  await setOnline(environment, false);
  environment.server.changeMembership({ status: 'removed' });
  await setOnline(environment, true);
}

test('Home of the next company names the company that removed the user', async () => {
  await removeMembership(await renderApp({ prepare: seedSecondCompany }));

  expect(await screen.findByText(NOTICE_TITLE)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Switch company, Zenith Wind/ })).toBeOnTheScreen();
});

test("the choice of company names the user's only company after it removed them", async () => {
  await removeMembership(await renderApp());

  expect(await screen.findByText(NOTICE_TITLE)).toBeOnTheScreen();
  expect(screen.getByText('Set up your company')).toBeOnTheScreen();
});

test('switching company shows no notice', async () => {
  await renderApp({ prepare: seedSecondCompany });

  await pressButton(/^Switch company/);
  await pressButton(/^Zenith Wind/);

  await screen.findByRole('button', { name: /^Switch company, Zenith Wind/ });
  expect(screen.queryByText(NOTICE_TITLE)).toBeNull();
});
