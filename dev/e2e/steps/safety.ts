import { t, type Device } from '../harness';

import { matchNameStart } from './account';
import { chooseItemAction, matchPart, openItem } from './items';

/** Opens an item's quarantine, retire or service form from any tab, and chooses `reason`. */
export async function openSafetyForm(
  device: Device,
  item: { serial: string },
  action: 'quarantine' | 'retire' | 'service',
  reason: string,
): Promise<void> {
  await openItem(device, item);
  await chooseItemAction(device, t(`items:actions.${action}`));
  await device.press(matchNameStart(t(`safety:reason.${reason}.title`)));
}

/** Goes from the list of recalls to a filled form. */
export async function fillRecallForm(
  device: Device,
  recall: { model: string; serialFrom: string; serialTo: string },
): Promise<void> {
  await device.press(t('safety:recall.form.title'));
  await device.press(t('safety:recall.form.chooseModel'));
  await device.press(matchPart(recall.model));
  await device.fill(t('safety:recall.form.serialFrom'), recall.serialFrom);
  await device.fill(t('safety:recall.form.serialTo'), recall.serialTo);
}
