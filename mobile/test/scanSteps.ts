import { act, screen, waitFor } from '@testing-library/react-native';

import { navigateTo, renderApp, type TestEnvironment } from './renderApp';

export async function openScan(
  options?: Parameters<typeof renderApp>[0],
): Promise<TestEnvironment> {
  const environment = await renderApp(options);
  await navigateTo('Scan');
  return environment;
}

export async function waitForScan({ devices }: TestEnvironment): Promise<void> {
  await waitFor(() => expect(devices.nfcReader.isScanning.get()).toBe(true));
}

/** Waits until the app scans, then holds the phone to the tag. */
export async function tapTag(environment: TestEnvironment, tagUid: string): Promise<void> {
  await waitForScan(environment);
  await act(async () => environment.devices.nfcReader.tapTag(tagUid));
}

/** Waits until the camera preview is open, then shows it a DataMatrix. */
export async function scanCode({ devices }: TestEnvironment, text: string): Promise<void> {
  await screen.findByTestId('barcode-preview');
  await act(async () => devices.camera.scanBarcode({ format: 'dataMatrix', text }));
}
