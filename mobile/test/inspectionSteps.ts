import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { TestEnvironment } from './renderApp';

export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  const control = await screen.findByRole(role, { name, disabled: false });
  // A handler that waits for a dialog returns a pending promise, which `act` must not await.
  await act(async () => void fireEvent.press(control));
}

export function passRemaining(): Promise<void> {
  return pressControl(/^Pass the remaining/);
}

export async function failPoint(text: string, note: string): Promise<void> {
  await pressControl(`Fail: ${text}`, 'radio');
  await act(async () => fireEvent.changeText(screen.getByLabelText(`Note: ${text}`), note));
}

/** Goes from finished checklists to the result screen. */
export async function signAndSave(): Promise<void> {
  await pressControl('Review and sign');
  fireEvent.press(await screen.findByTestId('signature-pad'));
  await pressControl(/^Save (\d+ )?inspections?$/);
  await screen.findByText(/^(Inspection|Batch) saved$/);
}

export async function tapTag({ devices }: TestEnvironment, tagUid: string): Promise<void> {
  await waitFor(() => expect(devices.nfcReader.isScanning.get()).toBe(true));
  await act(async () => devices.nfcReader.tapTag(tagUid));
}

/** Applies a colleague's changes on the server, and lets the phone pull them. */
export async function syncRemoteChanges(
  { server, devices }: TestEnvironment,
  mutations: Parameters<TestEnvironment['server']['applyMutations']>[0],
): Promise<void> {
  server.applyMutations(mutations);
  await act(async () => devices.appLifecycle.setForeground(false));
  await act(async () => devices.appLifecycle.setForeground(true));
}

/** Waits until the server has `count` inspections, and returns them. */
export async function waitForInspections({ server }: TestEnvironment, count: number) {
  await waitFor(() => expect(server.listInspections()).toHaveLength(count));
  return server.listInspections();
}
