import { t, type Device } from '../harness';
import { matchPart, openEquipment } from './items';

/** Opens the Scan screen from any tab. */
export function openScan(device: Device): Promise<void> {
  return device.press(t('common:tabs.scan'));
}

/** Opens bulk registration from any tab, and chooses a model that the company has. */
export async function chooseBulkModel(device: Device, model: string): Promise<void> {
  await openEquipment(device);
  await device.press(t('items:add.title'));
  await device.press(matchPart(t('items:add.many')));
  await device.fill(t('items:fields.model'), model);
  await device.press(matchPart(`${model}, `));
}

/** Completes the first step of bulk registration. The company must have exactly one unit. */
export async function submitBulkProduct(device: Device): Promise<void> {
  await device.press(t('items:fields.manufacturedOn'));
  await device.pickDate('2025-11-01');
  await device.press(t('common:actions.continue'));
}

export async function fillSerialRange(device: Device, first: string, last: string): Promise<void> {
  await device.fill(t('bulk:serials.firstSerial.label'), first);
  await device.fill(t('bulk:serials.lastSerial.label'), last);
}
