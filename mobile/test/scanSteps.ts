import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { TestEnvironment } from './renderApp';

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

/** Does not wait for the handler, which may be waiting for the answer to a dialog. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  const control = await screen.findByRole(role, { name });
  await act(async () => void fireEvent.press(control));
}
