import { act, fireEvent, screen } from '@testing-library/react-native';

// `fireEventAsync` would wait for the handler, and so forever for one that asks for a confirmation.

async function pressRole(role: 'button' | 'radio', name: string | RegExp): Promise<void> {
  const element = await screen.findByRole(role, { name });
  await act(async () => void fireEvent.press(element));
}

export const pressButton = (name: string | RegExp) => pressRole('button', name);

export const selectOption = (name: string | RegExp) => pressRole('radio', name);

export async function fillField(label: string, text: string): Promise<void> {
  const field = await screen.findByLabelText(label);
  await act(async () => void fireEvent.changeText(field, text));
}
