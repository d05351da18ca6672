import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits until the control is enabled, but not for its handler, which may be waiting for a dialog. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => void fireEvent.press(control));
}

export const pressButton = (name: string | RegExp) => pressControl(name, 'button');

export const selectOption = (name: string | RegExp) => pressControl(name, 'radio');

export async function fillField(label: string, text: string): Promise<void> {
  const field = await screen.findByLabelText(label);
  await act(async () => void fireEvent.changeText(field, text));
}

export const findHeading = (name: string | RegExp) => screen.findByRole('heading', { name });

export const findButton = (name: string | RegExp) => screen.findByRole('button', { name });
