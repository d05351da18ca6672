import type { HandoverCreatePayload, WorkwearStock } from '@/api/types';
import { checkItemAssignable, checkKitAssignable } from '@/lib/assignment';
import type { CalendarDate } from '@/lib/calendarDate';
import type { CompanyRecords } from '@/lib/companyRecords';
import type { Refusal } from '@/lib/refusal';
import { findTargetById, type Target } from '@/lib/targets';
import { checkStockAvailable } from '@/lib/workwear';

export interface GarmentChoice {
  stockId: string;
  quantity: number;
}

/** An unsigned handover. It has one `workwear` line for each stock. */
export interface HandoverDraft {
  /** Items and kits, in the order in which they were added. */
  targetIds: string[];
  workwear: GarmentChoice[];
}

export const EMPTY_DRAFT: HandoverDraft = { targetIds: [], workwear: [] };

/** The limits of `HandoverCreatePayload`. */
const MAX_COUNTS = { item: 200, kit: 50, workwear: 100, receiptLine: 1000 };

const RECORD_NOT_FOUND: Refusal = { code: 'recordNotFound' };

export function countDraftLines({ targetIds, workwear }: HandoverDraft): number {
  return targetIds.length + workwear.length;
}

export function addTargets(draft: HandoverDraft, targetIds: readonly string[]): HandoverDraft {
  return { ...draft, targetIds: [...new Set([...draft.targetIds, ...targetIds])] };
}

/** Adds to the stock's line if the draft has one. */
export function addGarment(draft: HandoverDraft, choice: GarmentChoice): HandoverDraft {
  if (!draft.workwear.some(({ stockId }) => stockId === choice.stockId)) {
    return { ...draft, workwear: [...draft.workwear, choice] };
  }
  const workwear = draft.workwear.map((line) =>
    line.stockId === choice.stockId ? { ...line, quantity: line.quantity + choice.quantity } : line,
  );
  return { ...draft, workwear };
}

/** `id` is that of an item, a kit or a stock. */
export function removeLine(draft: HandoverDraft, id: string): HandoverDraft {
  return {
    targetIds: draft.targetIds.filter((targetId) => targetId !== id),
    workwear: draft.workwear.filter(({ stockId }) => stockId !== id),
  };
}

/** Adds the lines of a refused handover, so that it can be corrected and signed again. */
export function restoreLines(draft: HandoverDraft, payload: HandoverCreatePayload): HandoverDraft {
  const otherGarments = draft.workwear.filter(
    (line) => !payload.workwear.some(({ stockId }) => stockId === line.stockId),
  );
  const garments = payload.workwear.map(({ stockId, quantity }) => ({ stockId, quantity }));
  return {
    ...addTargets(draft, [...payload.kitIds, ...payload.itemIds]),
    workwear: [...garments, ...otherGarments],
  };
}

/** A worker may sign for equipment that they already hold, but only while it is safe to use. */
export function checkHandoverTarget(
  records: CompanyRecords,
  target: Target,
  workerId: string,
  today: CalendarDate,
): Refusal | undefined {
  if (target.targetType === 'fallSystem') return RECORD_NOT_FOUND;
  const currentHolderId = target.record.holderWorkerId;
  const holderWorkerId = currentHolderId === workerId ? null : currentHolderId;
  return target.targetType === 'kit'
    ? checkKitAssignable(records, { ...target.record, holderWorkerId }, today)
    : checkItemAssignable({ ...target.record, holderWorkerId }, today);
}

export interface EquipmentLine {
  id: string;
  /** Undefined when the record has been deleted or has left the user's branch. */
  target: Target | undefined;
  refusal: Refusal | undefined;
}

export interface GarmentLine extends GarmentChoice {
  stock: WorkwearStock | undefined;
  refusal: Refusal | undefined;
}

export interface HandoverAssessment {
  equipment: EquipmentLine[];
  garments: GarmentLine[];
  /** Why the worker cannot sign yet. */
  blocker: 'workerInactive' | 'empty' | 'refusedLine' | 'tooLarge' | undefined;
}

function isTooLarge(targets: readonly Target[], garmentCount: number): boolean {
  const kits = targets.flatMap((target) => (target.targetType === 'kit' ? target.record : []));
  const memberCount = kits.reduce((sum, kit) => sum + kit.memberIds.length, 0);
  return (
    targets.length - kits.length > MAX_COUNTS.item ||
    kits.length > MAX_COUNTS.kit ||
    garmentCount > MAX_COUNTS.workwear ||
    targets.length + memberCount + garmentCount > MAX_COUNTS.receiptLine
  );
}

/** Checks every line against the current records, which may have changed since it was added. */
export function assessHandover(
  records: CompanyRecords,
  workerId: string,
  draft: HandoverDraft,
  today: CalendarDate,
): HandoverAssessment {
  const equipment = draft.targetIds.map((id) => {
    const target = findTargetById(records, id);
    const refusal = target
      ? checkHandoverTarget(records, target, workerId, today)
      : RECORD_NOT_FOUND;
    return { id, target, refusal };
  });
  const garments = draft.workwear.map((choice) => {
    const stock = records.workwearStocks.get(choice.stockId);
    const refusal = stock ? checkStockAvailable(stock, choice.quantity) : RECORD_NOT_FOUND;
    return { ...choice, stock, refusal };
  });

  function findBlocker(): HandoverAssessment['blocker'] {
    if (!records.workers.get(workerId)?.active) return 'workerInactive';
    if (countDraftLines(draft) === 0) return 'empty';
    if ([...equipment, ...garments].some((line) => line.refusal)) return 'refusedLine';
    const targets = equipment.flatMap((line) => line.target ?? []);
    return isTooLarge(targets, garments.length) ? 'tooLarge' : undefined;
  }

  return { equipment, garments, blocker: findBlocker() };
}
