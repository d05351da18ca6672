import type { FallSystem, Item, Kit, Mutation } from '@/api/types';

import { listInspectionParts } from '../inspectionParts';
import {
  describeWorker,
  findEventTarget,
  findLabel,
  listRecordChanges,
  type EventDraft,
  type RecordChange,
  type Transition,
} from './recordChanges';

type EquipmentChange = RecordChange<Item | Kit | FallSystem>;

const PARENT_LINKS = [
  { field: 'kitId', collection: 'kits', kind: 'movedKit', parentField: 'memberIds' },
  { field: 'systemId', collection: 'fallSystems', kind: 'edited', parentField: 'componentIds' },
] as const;

function listTagEvents({ target, previous, current }: EquipmentChange): EventDraft[] {
  if (!previous || !current || previous.tagUid === current.tagUid) return [];
  return [
    {
      ...target,
      kind: 'tagged',
      changes: [{ field: 'tagUid', oldValue: previous.tagUid, newValue: current.tagUid }],
    },
  ];
}

const getHolderId = (record: Item | Kit | FallSystem | undefined) =>
  record && 'holderWorkerId' in record ? record.holderWorkerId : null;

function listHolderEvents(
  transition: Transition,
  { target, previous, current }: EquipmentChange,
): EventDraft[] {
  const previousHolderId = getHolderId(previous);
  const holderId = getHolderId(current);
  // The members of a deleted kit keep their holder, so nothing is returned.
  const isDeletedKit = !current && target.targetType === 'kit';
  if (holderId === previousHolderId || isDeletedKit) return [];
  const events: EventDraft[] = [];
  if (previousHolderId)
    events.push({ ...target, ...describeWorker(transition, previousHolderId), kind: 'returned' });
  if (holderId)
    events.push({ ...target, ...describeWorker(transition, holderId), kind: 'assigned' });
  return events;
}

/** A move that the user typed into the record's own form is part of its `edited` event already. */
function listUnitEvents(
  transition: Transition,
  { target, previous, current }: EquipmentChange,
): EventDraft[] {
  if (
    !previous ||
    !current ||
    previous.unitId === current.unitId ||
    previous.version !== current.version
  )
    return [];
  const oldValue = findLabel(transition, 'units', previous.unitId);
  const newValue = findLabel(transition, 'units', current.unitId);
  return [{ ...target, kind: 'edited', changes: [{ field: 'unitId', oldValue, newValue }] }];
}

/** The defect of a record's own failed inspection has the `inspected` event instead. */
function listDefectEvents(
  mutation: Mutation,
  { target, previous, current }: RecordChange<Item | FallSystem>,
): EventDraft[] {
  const previousIds = new Set(previous?.openDefects.map(({ id }) => id));
  const ownInspection =
    mutation.type === 'inspection.create'
      ? listInspectionParts(mutation).find(({ targetId }) => targetId === target.targetId)
      : undefined;
  const isQuarantine =
    mutation.type === 'item.quarantine' ||
    mutation.type === 'kit.quarantine' ||
    mutation.type === 'fallSystem.quarantine';
  const photoRef = isQuarantine ? (mutation.payload.photoRef ?? null) : null;
  return (current?.openDefects ?? [])
    .filter(({ id }) => !previousIds.has(id) && id !== ownInspection?.id)
    .map(({ kind, note, at }) => ({
      ...target,
      kind: 'quarantined',
      reason: kind,
      detail: note,
      at,
      photoRef,
    }));
}

/** Joining or leaving a kit or system writes an event on the item and on each parent that still exists. */
function listParentEvents(
  transition: Transition,
  { target, previous, current }: RecordChange<Item>,
): EventDraft[] {
  return PARENT_LINKS.flatMap(({ field, collection, kind, parentField }) => {
    const oldParent = findEventTarget(transition, collection, previous?.[field]);
    const newParent = findEventTarget(transition, collection, current?.[field]);
    if (oldParent?.targetId === newParent?.targetId) return [];

    const oldValue = oldParent?.targetLabel ?? null;
    const newValue = newParent?.targetLabel ?? null;
    // The server writes a move between systems as a removal and an addition.
    const isSystemMove = field === 'systemId' && oldParent && newParent;
    const changes = isSystemMove
      ? [
          { field, oldValue, newValue: null },
          { field, oldValue: null, newValue },
        ]
      : [{ field, oldValue, newValue }];
    const events: EventDraft[] = changes.map((change) => ({ ...target, kind, changes: [change] }));
    if (oldParent && transition.after[collection].has(oldParent.targetId)) {
      events.push({
        ...oldParent,
        kind: 'edited',
        changes: [{ field: parentField, oldValue: target.targetLabel, newValue: null }],
      });
    }
    if (newParent) {
      events.push({
        ...newParent,
        kind: 'edited',
        changes: [{ field: parentField, oldValue: null, newValue: target.targetLabel }],
      });
    }
    return events;
  });
}

/** Derives events from what changed, so that each cascade has its event whichever mutation caused it. */
export function listEquipmentEvents(transition: Transition, mutation: Mutation): EventDraft[] {
  const itemChanges = listRecordChanges(transition, 'items');
  const systemChanges = listRecordChanges(transition, 'fallSystems');
  const kitChanges = listRecordChanges(transition, 'kits');
  return [
    ...itemChanges.flatMap((change) => listParentEvents(transition, change)),
    ...[...kitChanges, ...systemChanges, ...itemChanges].flatMap((change) => [
      ...listTagEvents(change),
      ...listUnitEvents(transition, change),
      ...listHolderEvents(transition, change),
    ]),
    ...[...systemChanges, ...itemChanges].flatMap((change) => listDefectEvents(mutation, change)),
  ];
}
