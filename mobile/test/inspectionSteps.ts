import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { TestEnvironment } from './renderApp';
import { pressControl } from './userActions';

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
