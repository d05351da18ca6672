import { screen } from '@testing-library/react-native';

import { TEST_UNIT_ID } from '../../../test/builders';
import { navigateTo, renderApp } from '../../../test/renderApp';

const ROLE_DEPENDENT_TITLES = ['Handover', 'Workwear', 'Members'];

describe('MoreScreen', () => {
  it.each([
    [{ role: 'admin' }, ['Handover', 'Workwear', 'Members']],
    [{ role: 'manager', unitId: TEST_UNIT_ID }, ['Handover', 'Workwear']],
    [{ role: 'inspector' }, []],
  ])('shows only the links that %j has', async (membership, expectedTitles) => {
    await renderApp(membership);

    await navigateTo('Tabs', { screen: 'More' });

    await screen.findByText('Organization');
    expect(ROLE_DEPENDENT_TITLES.filter((title) => screen.queryByText(title))).toEqual(
      expectedTitles,
    );
  });
});
