import { expect, t, type Device } from '../harness';
import { matchNameStart, openFromMore } from './account';

interface Garment {
  garmentType: string;
  size: string;
}

export function matchGarment({ garmentType, size }: Garment): RegExp {
  return matchNameStart(`${garmentType} · ${size}`);
}

export async function chooseSize(device: Device, size: string): Promise<void> {
  await device.page.getByRole('radio', { name: matchNameStart(size) }).click();
}

/** Fills in the garment fields of an issue or of a handover line. */
async function chooseGarment(device: Device, garment: Garment, quantity = 1): Promise<void> {
  await device.press(matchNameStart(t('workwear:fields.garment')));
  await device.page.getByRole('radio', { name: matchNameStart(garment.garmentType) }).click();
  await chooseSize(device, garment.size);
  await device.fill(t('workwear:fields.quantity'), String(quantity));
}

/** Goes from the stock list to an issue form that is ready to submit. */
export async function fillIssue(
  device: Device,
  worker: { fullName: string; employeeCode?: string | null },
  garment: Garment,
  quantity = 1,
): Promise<void> {
  await device.press(t('workwear:issue.action'));
  await device.press(t('workwear:fields.worker'));
  if (worker.employeeCode) await device.fill(t('workers:search'), worker.employeeCode);
  await device.press(matchNameStart(worker.fullName));
  await chooseGarment(device, garment, quantity);
}

export async function startHandover(device: Device, worker: { fullName: string }): Promise<void> {
  await openFromMore(device, 'Handover');
  await device.press(matchNameStart(worker.fullName));
}

export async function scanIntoHandover(device: Device, tagUids: string[]): Promise<void> {
  await device.press(t('handover:addEquipment'));
  for (const tagUid of tagUids) await device.tapTag(tagUid);
  await device.press(t('scan:picker.confirm', { count: tagUids.length }));
}

export async function addToHandover(device: Device, garment: Garment, quantity = 1): Promise<void> {
  await device.press(t('handover:addWorkwear'));
  await chooseGarment(device, garment, quantity);
  await device.press(t('common:actions.add'));
}

/** Starts on the signature screen. */
export async function signHandover(device: Device): Promise<void> {
  await device.drawSignature();
  await device.press(t('handover:sign.submit'));
  await expect(device.getText(t('handover:detail.signed'))).toBeVisible();
}

export async function openWorker(device: Device, worker: { fullName: string }): Promise<void> {
  await openFromMore(device, 'Workers');
  await device.fill(t('workers:search'), worker.fullName);
  await device.press(matchNameStart(worker.fullName));
}

/** Starts on the worker's detail. */
export async function openLeaver(device: Device): Promise<void> {
  await device.press(t('common:actions.more'));
  await device.press(matchNameStart(t('handover:leaver.title')));
}
