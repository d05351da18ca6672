import { expect, t, type Device } from '../harness';
import { escapeRegExp } from './escapeRegExp';

interface NewItemFields {
  manufacturer?: string;
  model?: string;
  serial: string;
  manufacturedOn?: string;
  firstUseOn?: string;
}

/** Matches a row or picker whose accessible name contains `text`. */
export function matchPart(text: string): RegExp {
  return new RegExp(escapeRegExp(text));
}

export async function openEquipment(device: Device): Promise<void> {
  await device.page.getByRole('tab', { name: t('common:tabs.equipment'), exact: true }).click();
}

export function searchEquipment(device: Device, query: string): Promise<void> {
  return device.fill(t('items:list.search.items'), query);
}

/** Opens the item's detail from any tab. */
export async function openItem(device: Device, { serial }: { serial: string }): Promise<void> {
  await openEquipment(device);
  await searchEquipment(device, serial);
  await device.press(matchPart(`, ${serial} ·`));
  await expect(device.page.getByRole('heading', { name: serial, exact: true })).toBeVisible();
}

/** Chooses an action of the open item's menu. */
export async function chooseItemAction(device: Device, label: string): Promise<void> {
  await device.press(t('common:actions.more'));
  await device.page.getByRole('dialog').getByRole('button', { name: label, exact: true }).click();
}

/** Opens the form of a new item from any tab. */
export async function openNewItemForm(device: Device): Promise<void> {
  await openEquipment(device);
  await device.press(t('items:add.title'));
  await device.press(matchPart(t('items:add.item')));
}

async function chooseDate(device: Device, label: string, date: string): Promise<void> {
  await device.press(label);
  await device.pickDate(date);
}

/** Fills in a harness, without saving. The company must have exactly one unit, which the form then chooses. */
export async function fillItemForm(device: Device, fields: NewItemFields): Promise<void> {
  const { manufacturer = 'Altura', model = 'Vertex', manufacturedOn = '2025-11-01' } = fields;
  await device.fill(t('items:fields.manufacturer'), manufacturer);
  await device.fill(t('items:fields.model'), model);
  await device.press(t('items:fields.category'));
  await device.press(new RegExp(`^${t('catalog:category.fullBodyHarness')}`));
  await device.fill(t('items:fields.serial'), fields.serial);
  await chooseDate(device, t('items:fields.manufacturedOn'), manufacturedOn);
  if (fields.firstUseOn) await chooseDate(device, t('items:fields.firstUseOn'), fields.firstUseOn);
}
