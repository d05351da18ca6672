import { screen } from '@testing-library/react-native';

import type { Item } from '@/api/types';

import { buildItem } from './builders';
import type { FakeServer } from './fakeApi';
import { navigateTo, renderApp, setOnline } from './renderApp';
import { fillField, pressButton, selectOption } from './userActions';

export const item = buildItem({ serial: 'H-1' });
export const otherItem = buildItem({ serial: 'H-2' });

export async function renderOffline() {
  const environment = await renderApp({ records: { items: [item, otherItem] } });
  await setOnline(environment, false);
  return environment;
}

export async function editNotes(notes: string) {
  await navigateTo('ItemForm', { itemId: item.id });
  await fillField('Notes', notes);
  await pressButton('Save');
  await screen.findByText('Saved');
}

export async function quarantineItem({ id }: Item) {
  await navigateTo('Quarantine', { targetType: 'item', targetId: id });
  await selectOption(/^Damaged/);
  await pressButton('Quarantine now');
  await screen.findByText('Quarantined');
}

export async function openChange(name: RegExp) {
  await navigateTo('Sync');
  await pressButton(name);
}

export const getServerItem = (server: FakeServer, { id }: Pick<Item, 'id'>) =>
  server.getRecords().items.get(id);
