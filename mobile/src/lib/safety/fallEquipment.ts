import type { CompanyRecords } from '@/lib/companyRecords';
import { findItemsByHolder } from '@/lib/lookups';
import { findTargetById, getTargetLabel, type Target } from '@/lib/targets';
import { sortByText } from '@/lib/text';

/** What the user has said about a fall. */
export interface FallSelection {
  workerId: string | null;
  /** The fall system that the worker was attached to. */
  anchorId: string | null;
  /** Further items and systems that the user scanned or searched for. */
  addedIds: string[];
  /** Offered records that the user unticked. */
  excludedIds: string[];
}

export function isRetired(target: Target): boolean {
  return target.targetType !== 'kit' && target.record.retiredOn !== null;
}

/** A kit is quarantined through its members. */
export function listQuarantinedIds({ targetType, record }: Target): string[] {
  return targetType === 'kit' ? record.memberIds : [record.id];
}

/**
 * The items and systems besides `target` that may have taken the load of a fall: the rest of its kit,
 * the worker's equipment other than garments, the anchor, and what the user added. Includes excluded ones.
 */
export function listFallTargets(
  records: CompanyRecords,
  target: Target,
  { workerId, anchorId, addedIds }: FallSelection,
): Target[] {
  const kit = target.targetType === 'item' ? records.kits.get(target.record.kitId) : undefined;
  const heldItems = workerId ? findItemsByHolder(records, workerId) : [];
  const ids = new Set([
    ...(kit?.memberIds ?? []),
    ...heldItems.filter((item) => item.type !== 'workwear').map((item) => item.id),
    ...(anchorId ? [anchorId] : []),
    ...addedIds,
  ]);
  for (const id of listQuarantinedIds(target)) ids.delete(id);
  const targets = [...ids].flatMap((id) => findTargetById(records, id) ?? []);
  return sortByText(
    targets.filter((other) => !isRetired(other)),
    getTargetLabel,
  );
}
