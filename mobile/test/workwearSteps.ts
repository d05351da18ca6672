import { act, fireEvent, screen } from '@testing-library/react-native';

import type { WorkwearStock } from '@/api/types';

import { pressControl } from './inspectionSteps';
import type { TestEnvironment } from './renderApp';

export async function fillField(label: string, text: string, index = 0): Promise<void> {
  const field = (await screen.findAllByLabelText(label))[index];
  if (!field) throw new Error(`No field has the label "${label}" at index ${index}`);
  await act(async () => fireEvent.changeText(field, text));
}

export async function chooseGarment(garmentType: string): Promise<void> {
  await pressControl(/^Garment(,|$)/);
  await pressControl(new RegExp(`^${garmentType},`), 'radio');
}

export function chooseSize(size: string): Promise<void> {
  return pressControl(new RegExp(`^${size},`), 'radio');
}

export function getServerQuantity({ server }: TestEnvironment, stock: WorkwearStock) {
  return server.getRecords().workwearStocks.get(stock.id)?.quantity;
}

export function listServerIssues({ server }: TestEnvironment) {
  return server.getRecords().workwearIssues.toArray();
}
