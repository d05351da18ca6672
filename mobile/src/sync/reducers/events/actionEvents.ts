import type { CollectionName, Mutation } from '@/api/types';
import { TARGET_COLLECTIONS } from '@/lib/targets';

import {
  listInspectionParts,
  summarizeInspectionPart,
  type InspectionMutation,
} from '../inspectionParts';
import { clampToNow } from '../time';
import type { MutationContext } from '../types';
import {
  describeWorker,
  findEventTarget,
  findLabel,
  listRecordChanges,
  type EventDraft,
  type EventTarget,
  type Transition,
} from './recordChanges';

function listInspectionEvents(
  transition: Transition,
  mutation: InspectionMutation,
  context: MutationContext,
): EventDraft[] {
  const at = clampToNow(mutation.payload.doneOn, context);
  return listInspectionParts(mutation).flatMap((part): EventDraft[] => {
    const target = findEventTarget(transition, TARGET_COLLECTIONS[part.targetType], part.targetId);
    const inspection = summarizeInspectionPart(part, mutation, context);
    return target
      ? [
          {
            ...target,
            kind: 'inspected',
            at,
            detail: part.note ?? null,
            inspection,
          },
        ]
      : [];
  });
}

function listIssueEvents(transition: Transition, detail: string | null): EventDraft[] {
  return listRecordChanges(transition, 'workwearIssues').flatMap(
    ({ target, previous, current }): EventDraft[] => {
      if (!current) return [];
      const event = { ...target, ...describeWorker(transition, current.workerId), detail };
      if (!previous) return [{ ...event, kind: 'issued', quantity: current.quantity }];
      const returnedQuantity = current.returnedQuantity - previous.returnedQuantity;
      return returnedQuantity > 0
        ? [{ ...event, kind: 'returned', quantity: returnedQuantity }]
        : [
            {
              ...event,
              kind: 'dismissed',
              quantity: current.dismissedQuantity - previous.dismissedQuantity,
            },
          ];
    },
  );
}

/** Returns the events whose content comes from the mutation's payload rather than from a record. */
export function listActionEvents(
  transition: Transition,
  mutation: Mutation,
  context: MutationContext,
): EventDraft[] {
  const describeRecord = (
    collection: CollectionName,
    fields: Omit<EventDraft, keyof EventTarget>,
  ): EventDraft[] => {
    const target = findEventTarget(transition, collection, mutation.recordId);
    return target ? [{ ...target, ...fields }] : [];
  };
  const equipmentCollection = mutation.type.startsWith('item.') ? 'items' : 'fallSystems';

  switch (mutation.type) {
    case 'item.retire':
    case 'fallSystem.retire': {
      const { reason, note = null } = mutation.payload;
      const wasRetired = transition.before[equipmentCollection].get(mutation.recordId)?.retiredOn;
      return wasRetired
        ? []
        : describeRecord(equipmentCollection, { kind: 'retired', reason, detail: note });
    }
    case 'item.service':
    case 'fallSystem.service': {
      const { reason, note = null } = mutation.payload;
      return describeRecord(equipmentCollection, { kind: 'serviced', reason, detail: note });
    }
    case 'kit.quarantine': {
      const { reason, note = null, photoRef = null } = mutation.payload;
      return describeRecord('kits', { kind: 'quarantined', reason, detail: note, photoRef });
    }
    case 'recall.excludeItem': {
      const item = findEventTarget(transition, 'items', mutation.payload.itemId);
      const newValue = findLabel(transition, 'recalls', mutation.recordId);
      const changes = [{ field: 'excludedFromRecall', oldValue: null, newValue }];
      return item && transition.before !== transition.after
        ? [{ ...item, kind: 'edited', changes }]
        : [];
    }
    case 'workwearStock.create': {
      const { quantity } = mutation.payload;
      return quantity
        ? describeRecord('workwearStocks', { kind: 'edited', reason: 'receive', quantity })
        : [];
    }
    case 'workwearStock.adjust': {
      const { reason, note = null, quantityDelta } = mutation.payload;
      return describeRecord('workwearStocks', {
        kind: 'edited',
        reason,
        detail: note,
        quantity: quantityDelta,
      });
    }
    case 'inspection.create':
      return listInspectionEvents(transition, mutation, context);
    case 'workwearIssue.create':
    case 'handover.create':
      return listIssueEvents(transition, null);
    case 'workwearIssue.return':
    case 'workwearIssue.dismiss':
      return listIssueEvents(transition, mutation.payload.reason ?? null);
    default:
      return [];
  }
}
