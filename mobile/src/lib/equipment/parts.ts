import type { Item } from '@/api/types';

import type { CompanyRecords } from '../companyRecords';
import { findKitMembers, findSystemComponents } from '../lookups';
import { compareSeverity, getOwnStatus, type StatusWindow } from '../status';
import type { Target } from '../targets';
import { sortByText } from '../text';

/** A kit or a fall system. Its parts are the kit's members or the system's components. */
export type ParentTarget = Exclude<Target, { targetType: 'item' }>;

/** Worst first, then by model and serial. */
export function listParts(
  records: CompanyRecords,
  { targetType, record }: ParentTarget,
  window: StatusWindow,
): Item[] {
  const parts =
    targetType === 'kit'
      ? findKitMembers(records, record)
      : findSystemComponents(records, record.id);
  return sortByText(parts, ({ model, serial }) => `${model} ${serial}`).sort((first, second) =>
    compareSeverity(getOwnStatus(second, window), getOwnStatus(first, window)),
  );
}

/** The record of `parent`'s type that `item` is a part of now; it may be `parent` itself. */
export function findCurrentParent(records: CompanyRecords, parent: ParentTarget, item: Item) {
  return parent.targetType === 'kit'
    ? records.kits.get(item.kitId)
    : records.fallSystems.get(item.systemId);
}

export function toAddPartInput({ targetType, record }: ParentTarget, item: Item) {
  const type = targetType === 'kit' ? 'kit.addMember' : 'fallSystem.addComponent';
  return { type, recordId: record.id, payload: { itemId: item.id } } as const;
}

export function toRemovePartInput({ targetType, record }: ParentTarget, item: Item) {
  const type = targetType === 'kit' ? 'kit.removeMember' : 'fallSystem.removeComponent';
  return { type, recordId: record.id, payload: { itemId: item.id } } as const;
}

/** Both namespaces have the same `parts` keys. */
export const PARENT_NAMESPACES = { kit: 'kits', fallSystem: 'systems' } as const;
