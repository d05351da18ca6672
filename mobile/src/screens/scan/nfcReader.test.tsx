import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildItem } from '../../../test/builders';
import { openScan, waitForScan } from '../../../test/scanSteps';
import { findHeading, pressControl } from '../../../test/userActions';

const SEARCH_LABEL = 'Serial, model or name';

describe('the NFC reader', () => {
  const withAvailability = (availability) => ({
    prepare: ({ devices }) => devices.nfcReader.setAvailability(availability),
  });

  it('links to the settings when NFC is off', async () => {
    const { devices } = await openScan(withAvailability('disabled'));

    expect(await findHeading('Turn on NFC')).toBeOnTheScreen();
    await pressControl('Open settings');

    expect(devices.nfcReader.getOpenSettingsCallCount()).toBe(1);
  });

  it('starts when NFC is turned on', async () => {
    const { devices } = await openScan(withAvailability('disabled'));

    await act(async () => devices.nfcReader.setAvailability('available'));

    expect(devices.nfcReader.isScanning.get()).toBe(true);
  });

  it('gives way to the serial search on a phone without NFC', async () => {
    await openScan({
      records: { items: [buildItem({ serial: 'H-77' })] },
      ...withAvailability('unsupported'),
    });

    fireEvent.changeText(await screen.findByLabelText(SEARCH_LABEL), 'h-77');
    await pressControl(/H-77/);

    expect(await findHeading('H-77')).toBeOnTheScreen();
  });

  it.each([
    ['cancelled', 'Scan stopped'],
    ['timeout', 'The scan timed out'],
    ['busy', 'The reader is busy'],
  ])('explains a scan that ends as %s, and scans again on request', async (outcome, title) => {
    const environment = await openScan();
    const { nfcReader } = environment.devices;
    await waitForScan(environment);

    await act(async () => nfcReader.endScan(outcome));
    expect(await findHeading(title)).toBeOnTheScreen();
    await pressControl('Scan again');

    expect(nfcReader.isScanning.get()).toBe(true);
  });

  it.each([
    ['randomUid', "This isn't an equipment tag"],
    ['readFailed', "Couldn't read the tag"],
  ])('explains a %s read and keeps listening', async (outcome, title) => {
    const environment = await openScan();
    await waitForScan(environment);

    await act(async () => environment.devices.nfcReader.failRead(outcome));

    expect(await findHeading(title)).toBeOnTheScreen();
    expect(environment.devices.nfcReader.isScanning.get()).toBe(true);
  });

  it('leaves the system sheet of iOS closed after a failed read', async () => {
    const environment = await openScan({
      prepare: ({ devices }) => (devices.nfcReader.hasSystemPrompt = true),
    });
    await waitForScan(environment);

    await act(async () => environment.devices.nfcReader.failRead('readFailed'));

    expect(screen.getByRole('button', { name: 'Scan again' })).toBeOnTheScreen();
    expect(environment.devices.nfcReader.isScanning.get()).toBe(false);
  });

  it('stops when the screen closes', async () => {
    const environment = await openScan();
    await waitForScan(environment);

    await pressControl('Close');

    expect(environment.devices.nfcReader.isScanning.get()).toBe(false);
  });
});
