import { expect, t, type Device } from '../harness';

import { matchPart, openEquipment } from './items';

type Segment = 'kits' | 'fallSystems';

export async function openSegment(device: Device, segment: Segment): Promise<void> {
  await openEquipment(device);
  await device.page.getByRole('tab', { name: t(`items:list.segments.${segment}`) }).click();
}

/** Opens a kit's or system's detail from any tab. */
export async function openFromSegment(
  device: Device,
  segment: Segment,
  { name }: { name: string },
): Promise<void> {
  await openSegment(device, segment);
  await device.fill(t(`items:list.search.${segment}`), name);
  await device.press(matchPart(`${name}, `));
  await expect(device.page.getByRole('heading', { name, exact: true })).toBeVisible();
}

export async function openDeadlines(device: Device): Promise<void> {
  await device.page.getByRole('tab', { name: t('common:tabs.deadlines'), exact: true }).click();
}
