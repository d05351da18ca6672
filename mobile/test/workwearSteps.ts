import type { WorkwearStock } from '@/api/types';

import type { TestEnvironment } from './renderApp';
import { pressControl } from './userActions';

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
