import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from './userActions';

/** Opens the date field `label` and chooses `date` (`YYYY-MM-DD`). */
export async function pickDate(label: string, date: string): Promise<void> {
  await pressButton(new RegExp(`^${label}`));
  fireEvent.changeText(screen.getByTestId('date-picker-input'), date);
  await act(async () => void fireEvent.press(screen.getByTestId('date-picker-confirm')));
}
