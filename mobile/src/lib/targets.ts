import type { FallSystem, Item, Kit, TargetType } from '@/api/types';

import type { CompanyRecords } from './companyRecords';
import { createRecordIndex } from './records';
import type { ModelIdentity, SerialIdentity } from './serial';

/** A record that can be tagged and inspected. */
export type Target =
  | { targetType: 'item'; record: Item }
  | { targetType: 'kit'; record: Kit }
  | { targetType: 'fallSystem'; record: FallSystem };

export const TARGET_COLLECTIONS = {
  item: 'items',
  kit: 'kits',
  fallSystem: 'fallSystems',
} as const satisfies Record<TargetType, string>;

const itemsByTagUid = createRecordIndex<Item>((item) => item.tagUid);
const kitsByTagUid = createRecordIndex<Kit>((kit) => kit.tagUid);
const fallSystemsByTagUid = createRecordIndex<FallSystem>((system) => system.tagUid);

function toTarget(item?: Item, kit?: Kit, system?: FallSystem): Target | undefined {
  if (item) return { targetType: 'item', record: item };
  if (kit) return { targetType: 'kit', record: kit };
  return system && { targetType: 'fallSystem', record: system };
}

export function findTargetById(records: CompanyRecords, id: string): Target | undefined {
  return toTarget(records.items.get(id), records.kits.get(id), records.fallSystems.get(id));
}

/** `tagUid` is upper-case hex without separators. A retired record keeps its tag and is found. */
export function findTargetByTagUid(records: CompanyRecords, tagUid: string): Target | undefined {
  return toTarget(
    itemsByTagUid.findAll(records.items, tagUid)[0],
    kitsByTagUid.findAll(records.kits, tagUid)[0],
    fallSystemsByTagUid.findAll(records.fallSystems, tagUid)[0],
  );
}

export function getModelName({ manufacturer, model }: ModelIdentity): string {
  return `${manufacturer} ${model}`;
}

/** The label that the server also writes into events and refusals. */
export function getItemLabel(item: SerialIdentity): string {
  return `${getModelName(item)} · ${item.serial}`;
}

export function getTargetLabel(target: Target): string {
  return target.targetType === 'item' ? getItemLabel(target.record) : target.record.name;
}
