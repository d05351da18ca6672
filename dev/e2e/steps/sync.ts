import { expect, t, type Device } from '../harness';

import { openFromMore } from './account';
import { chooseItemAction, matchPart, openItem } from './items';

/** Opens the Sync screen from any tab. */
export function openSync(device: Device): Promise<void> {
  return openFromMore(device, 'Sync');
}

/** Opens a listed change by its mutation type. */
export function openChange(device: Device, type: string): Promise<void> {
  return device.press(matchPart(t(`sync:mutation.${type}`)));
}

/** Edits an item from any tab and returns to the tabs. `values` is by key of `items:fields`. */
export async function editItem(
  device: Device,
  item: { serial: string },
  values: Record<string, string>,
): Promise<void> {
  await openItem(device, item);
  await chooseItemAction(device, t('common:actions.edit'));
  for (const [name, text] of Object.entries(values))
    await device.fill(t(`items:fields.${name}`), text);
  await device.press(t('common:actions.save'));
  await expect(device.getText(t('common:saved'))).toBeVisible();
  await device.press(t('common:actions.back'));
}
