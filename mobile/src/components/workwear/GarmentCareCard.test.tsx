import { screen, waitFor } from '@testing-library/react-native';

import { buildItem } from '../../../test/builders';
import { navigateTo, renderApp } from '../../../test/renderApp';
import { fillField, pressControl } from '../../../test/userActions';

async function openGarment(fields) {
  const item = buildItem({ type: 'workwear', washCount: 4, washLimit: 25, ...fields });
  const environment = await renderApp({ records: { items: [item] } });
  await navigateTo('ItemDetail', { itemId: item.id });
  return environment;
}

describe('a tagged garment', () => {
  test('counts a wash against its limit', async () => {
    await openGarment({});

    await pressControl('Record wash');
    await pressControl('Save');

    expect(await screen.findByText('5 of 25 washes')).toBeVisible();
  });

  test('records a repair with its note, and counts no wash', async () => {
    const { server } = await openGarment({});

    await pressControl('Record repair');
    await fillField('What was repaired', 'New zip');
    await pressControl('Save');

    await waitFor(() =>
      expect(server.listEvents()).toMatchObject([{ reason: 'repair', detail: 'New zip' }]),
    );
    expect(screen.getByText('4 of 25 washes')).toBeVisible();
  });

  test.each([
    [{ washLimit: null }, '4 washes'],
    [{ washCount: 20 }, '5 washes left. Plan a replacement.'],
    [{ washCount: 25 }, 'Wash limit reached'],
    [{ washCount: 26 }, 'It has been washed more often than its label allows. Retire it.'],
  ])('with %j shows "%s"', async (fields, expectedText) => {
    await openGarment(fields);

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  test('offers no wash once it is retired', async () => {
    await openGarment({ retiredOn: '2027-01-02' });

    await screen.findByText('4 of 25 washes');
    expect(screen.queryByRole('button', { name: 'Record wash' })).toBeNull();
  });
});
