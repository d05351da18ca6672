import { expect, PRODUCTS, t, type CompanySeeder, type Device } from '../harness';

import { openFromMore } from './account';
import { matchPart } from './items';

/** Matches the text of a plural `key` with any count. */
function matchAnyCount(key: string): RegExp {
  const patterns = [1, 2].map((count) =>
    matchPart(t(key, { count })).source.replace(String(count), '\\d+'),
  );
  return new RegExp(`^(${patterns.join('|')})$`);
}

/** Seeds a unit with `count` tagged connectors that are on the due list. */
export function addDueConnectors(company: CompanySeeder, count: number) {
  const fields = {
    unitId: company.addUnit().id,
    product: PRODUCTS.connector,
    firstUseOn: company.getDate(-360),
  };
  return Array.from({ length: count }, () => {
    const item = company.addItem(fields);
    return { ...item, tagUid: company.bindTag(item) };
  });
}

/** Opens the tagged record from any tab. */
export async function scanTag(device: Device, tagUid: string): Promise<void> {
  await device.press(t('common:tabs.scan'));
  await device.tapTag(tagUid);
}

export function startInspection(device: Device): Promise<void> {
  return device.press(new RegExp(`^${t('items:actions.inspect')}( |$)`));
}

export function passRemaining(device: Device): Promise<void> {
  return device.press(matchAnyCount('inspection:passRemaining'));
}

/** `pointKey` is under `catalog:point`, such as `fullBodyHarness.stitching`. */
export async function failPoint(device: Device, pointKey: string, note: string): Promise<void> {
  const text = t(`catalog:point.${pointKey}`);
  await device.press(`${t('inspection:answer.fail')}: ${text}`);
  await device.fill(t('inspection:point.note', { text }), note);
}

export async function addPointPhoto(device: Device, pointKey: string, path: string): Promise<void> {
  await device.press(t('inspection:point.addPhoto', { text: t(`catalog:point.${pointKey}`) }));
  await device.pickFile(t('items:photo.gallery'), path);
  await expect(device.getButton(t('inspection:photo.view', { number: 1 })).last()).toBeVisible();
}

export async function passMember(device: Device): Promise<void> {
  await passRemaining(device);
  await device.press(t('inspection:nextItem'));
}

export async function saveInspection(device: Device): Promise<void> {
  await device.press(t('inspection:review.save'));
  await expect(device.getText(t('inspection:detail.saved'))).toBeVisible();
}

/** Goes from finished checklists to the result screen. */
export async function signInspection(device: Device): Promise<void> {
  await device.press(t('inspection:reviewAndSign'));
  await device.drawSignature();
  await saveInspection(device);
}

/** Starts a batch over the due list, from any tab. */
export async function startBatch(device: Device): Promise<void> {
  await openFromMore(device, 'BatchSetup');
  await device.press(t('batch:setup.start'));
}

/** Locates by label, which costs less than by role in a step that is repeated 150 times. */
export async function passBatchItem(device: Device, tagUid: string): Promise<void> {
  await device.tapTag(tagUid);
  await device.page.getByLabel(matchAnyCount('inspection:passRemaining')).click();
  await device.page.getByLabel(t('batch:finish.fit')).click();
}

export async function saveBatch(device: Device): Promise<void> {
  await device.press(matchAnyCount('batch:review.save'));
  await expect(device.getText(t('batch:detail.saved'))).toBeVisible();
}

export async function signBatch(device: Device): Promise<void> {
  await device.press(t('batch:reviewAndSign'));
  await device.drawSignature();
  await saveBatch(device);
}
