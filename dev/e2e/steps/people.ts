import { expect, t, type Device } from '../harness';
import { matchNameStart, openFromMore } from './account';

/** Presses a button of the topmost sheet, where the screen behind it may have one of the same name. */
export function pressInSheet(device: Device, name: string | RegExp): Promise<void> {
  const sheet = device.page.getByRole('dialog').last();
  return sheet.getByRole('button', { name, exact: true }).last().click();
}

/** Chooses one of the actions of a unit in the open tree, by its key in `organization:actions`. */
export async function chooseUnitAction(device: Device, name: string, key: string): Promise<void> {
  await device.press(t('organization:tree.actions', { name }));
  await pressInSheet(device, t(`organization:actions.${key}`));
}

/** Names and saves the open unit form, and waits for the unit's row. */
export async function saveUnit(device: Device, name: string): Promise<void> {
  await device.fill(t('organization:form.name'), name);
  await device.press(t('common:actions.save'));
  await expect(device.getButton(matchNameStart(name))).toBeVisible();
}

/** Opens a worker's detail from any tab. */
export async function openWorker(device: Device, { fullName }: { fullName: string }) {
  await openFromMore(device, 'Workers');
  await device.fill(t('workers:search'), fullName);
  await device.press(matchNameStart(fullName));
}

/** Chooses one of the open worker's actions, by its key in `workers:actions`. */
export async function chooseWorkerAction(device: Device, key: string): Promise<void> {
  await device.press(t('common:actions.more'));
  await pressInSheet(device, t(`workers:actions.${key}`));
}

/** A reconnect makes the app sync at once, without waiting for its poll. */
export async function reconnect(device: Device): Promise<void> {
  await device.setOffline(true);
  await device.setOffline(false);
}
