import type { Defect, FallSystem, Item, MutationEnvelope } from '@/api/types';
import type { CompanyRecords } from '@/lib/companyRecords';

import { openDefect } from './defects';
import { patchRecords } from './recordWrites';
import { clampToNow } from './time';
import type { MutationContext } from './types';

/** The item keeps its holder and unit. A kit that becomes empty loses its holder. */
export function leaveKit(records: CompanyRecords, item: Item): CompanyRecords {
  const updated = patchRecords(records, 'items', [item.id], { kitId: null });
  const kit = records.kits.get(item.kitId);
  if (!kit) return updated;
  const memberIds = kit.memberIds.filter((id) => id !== item.id);
  const holderWorkerId = memberIds.length > 0 ? kit.holderWorkerId : null;
  return patchRecords(updated, 'kits', [kit.id], { memberIds, holderWorkerId });
}

/** Keeps a former component of a retired system out of service until it is inspected. */
export function buildRetiredSystemDefect(
  system: FallSystem | undefined,
  { id, occurredAt }: MutationEnvelope,
  context: MutationContext,
): Defect {
  const note = system?.name ?? null;
  return { id, kind: 'componentRemoved', at: clampToNow(occurredAt, context), note };
}

/**
 * Opens the defects of the item's system on the item, so that leaving the system cannot return it to
 * service. The system's `componentRemoved` defects say nothing of the other components.
 */
export function inheritSystemDefects(
  records: CompanyRecords,
  item: Item,
  mutation: MutationEnvelope,
  context: MutationContext,
): CompanyRecords {
  const system = records.fallSystems.get(item.systemId);
  if (!system) return records;
  const defects = system.openDefects.filter(({ kind }) => kind !== 'componentRemoved');
  if (system.retiredOn) defects.push(buildRetiredSystemDefect(system, mutation, context));
  return defects.reduce(
    (updated, defect) => openDefect(updated, 'items', [item.id], defect),
    records,
  );
}

/** Opens a system's defect on those of `itemIds` that have left it, as if the defect had arrived first. */
export function quarantineFormerComponents(
  records: CompanyRecords,
  systemId: string,
  itemIds: readonly string[],
  defect: Defect,
): CompanyRecords {
  const formerIds = itemIds.filter((id) => records.items.get(id)?.systemId !== systemId);
  return openDefect(records, 'items', formerIds, defect);
}

/** A system that loses a component is out of service until it passes an inspection. */
export function leaveSystem(
  records: CompanyRecords,
  item: Item,
  mutation: MutationEnvelope,
  context: MutationContext,
): CompanyRecords {
  if (!item.systemId) return records;
  const updated = patchRecords(records, 'items', [item.id], { systemId: null });
  return openDefect(updated, 'fallSystems', [item.systemId], {
    id: mutation.id,
    kind: 'componentRemoved',
    at: clampToNow(mutation.occurredAt, context),
    note: item.serial,
  });
}

export function leaveKitAndSystem(
  records: CompanyRecords,
  item: Item,
  mutation: MutationEnvelope,
  context: MutationContext,
): CompanyRecords {
  return leaveSystem(leaveKit(records, item), item, mutation, context);
}
