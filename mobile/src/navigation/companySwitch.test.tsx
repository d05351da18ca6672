import { act, screen } from '@testing-library/react-native';
import { useEffect } from 'react';

import { createTestId, TEST_USER_ID } from '../../test/builders';
import { navigateTo, renderApp } from '../../test/renderApp';
import { useSwitchCompany } from './companySwitch';

let mockSwitchCompany;

function MockSwitchProbe() {
  const switchCompany = useSwitchCompany();
  useEffect(() => {
    mockSwitchCompany = switchCompany;
  });
  return null;
}

jest.mock('@/screens/home/HomeScreen', () => ({ HomeScreen: () => <MockSwitchProbe /> }));

const otherCompanyId = createTestId();

function renderAppWithTwoCompanies() {
  return renderApp({
    prepare: ({ server }) => {
      server.seedCompany({ units: [] }, { id: otherCompanyId, name: 'Zenith Wind' });
      server.seedMember({ id: TEST_USER_ID, companyId: otherCompanyId, role: 'inspector' });
    },
  });
}

describe('useSwitchCompany', () => {
  it('returns to Home when the company changes', async () => {
    await renderAppWithTwoCompanies();
    await navigateTo('Tabs', { screen: 'More' });

    await act(() => mockSwitchCompany(otherCompanyId));

    expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
  });

  it('opens the requested screen after the company changes', async () => {
    await renderAppWithTwoCompanies();

    await act(() =>
      mockSwitchCompany(otherCompanyId, (navigation) =>
        navigation.navigate('Tabs', { screen: 'Deadlines' }),
      ),
    );

    expect(await screen.findByRole('tab', { name: 'Deadlines', selected: true })).toBeOnTheScreen();
  });
});
