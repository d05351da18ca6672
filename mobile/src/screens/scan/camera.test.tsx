import { act, screen } from '@testing-library/react-native';

import { navigationRef } from '@/navigation/navigationRef';

import { buildItem, buildUnit, createTestId, TEST_USER_ID } from '../../../test/builders';
import { openScan, scanCode } from '../../../test/scanSteps';
import { findHeading, pressControl } from '../../../test/userActions';

async function openCamera(options?) {
  const environment = await openScan(options);
  await pressControl('Camera', 'tab');
  return environment;
}

describe('the camera', () => {
  const GS1_TEXT = '01040123456789011126031510L7\u001d21000123';

  it('opens the item that has the serial', async () => {
    const environment = await openCamera({ records: { items: [buildItem({ serial: '000123' })] } });

    await scanCode(environment, GS1_TEXT);

    expect(await findHeading('000123')).toBeOnTheScreen();
  });

  describe('when another of my companies has the serial', () => {
    async function scanCodeOfOtherCompany() {
      const companyId = createTestId();
      const unit = buildUnit({ companyId });
      const item = buildItem({ companyId, unitId: unit.id, serial: '000123' });
      const environment = await openCamera({
        prepare: ({ server }) => {
          server.seedCompany({ units: [unit], items: [item] }, { id: companyId, name: 'Zenith' });
          server.seedMember({ id: TEST_USER_ID, companyId, role: 'inspector' });
        },
      });
      await scanCode(environment, GS1_TEXT);
    }

    it('opens the item in that company', async () => {
      await scanCodeOfOtherCompany();

      await pressControl('Switch company and open');

      expect(await findHeading('000123')).toBeOnTheScreen();
    });

    it('offers a new item once the user says that it is a different one', async () => {
      await scanCodeOfOtherCompany();

      await pressControl('This is a different item');

      expect(await screen.findByRole('button', { name: 'Create a new item' })).toBeOnTheScreen();
    });
  });

  it('lets the user choose between items that share the serial', async () => {
    const items = ['Ledge', 'Summit'].map((model) => buildItem({ model, serial: '000123' }));
    await scanCode(await openCamera({ records: { items } }), GS1_TEXT);

    await pressControl(/^Summit/);

    expect(navigationRef.getCurrentRoute().params).toEqual({ itemId: items[1].id });
  });

  it('fills in a new item from an unknown code, and keeps the code in its notes', async () => {
    await scanCode(await openCamera(), GS1_TEXT);

    await pressControl('Create a new item');

    expect(screen.getByLabelText('Serial number')).toHaveDisplayValue('000123');
    expect(screen.getByLabelText('Batch number')).toHaveDisplayValue('L7');
    expect(screen.getByRole('button', { name: /^Manufacture date, 15 Mar/ })).toBeOnTheScreen();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue(/10L7 21000123$/);
  });

  it('explains a code without a serial', async () => {
    await scanCode(await openCamera(), 'https://example.com/harnesses');

    expect(await findHeading('No serial number in this code')).toBeOnTheScreen();
  });

  it('links to the settings when it is denied, and starts on return', async () => {
    const { devices } = await openCamera({
      prepare: (environment) => environment.devices.camera.setPermission('blocked'),
    });

    await pressControl('Open settings');
    await act(async () => devices.appLifecycle.setForeground(false));
    devices.camera.setPermission('granted');
    await act(async () => devices.appLifecycle.setForeground(true));

    expect(devices.appSettings.open).toHaveBeenCalled();
    expect(screen.getByTestId('barcode-preview')).toBeOnTheScreen();
  });
});
