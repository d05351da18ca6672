import type { Worker, WorkwearIssue } from '@/api/types';
import { checkInteger } from '@/lib/fieldRules';
import { OptionalText } from '@/lib/forms/formRules';
import type { Target } from '@/lib/targets';
import { getOutstandingQuantity } from '@/lib/workwear';
import { MAX_NOTE_LENGTH } from '@/lib/workwear/workwearForms';
import type { MutationInput } from '@/sync/enqueue';

/** Holds only the exceptions: by default everything comes back, also what a sync adds meanwhile. */
export class LeaverForm {
  /** The items, kits and issues that stay on the worker's record. */
  excludedIds: string[] = [];

  /** By issue id, how many garments go back to stock. The rest of that issue is dismissed. */
  returnedQuantities: Record<string, number> = {};

  @OptionalText(MAX_NOTE_LENGTH)
  dismissReason: string = '';

  isDeactivated: boolean = true;
}

export interface LeaverGarment {
  issue: WorkwearIssue;
  isIncluded: boolean;
  outstandingQuantity: number;
  returnedQuantity: number;
  /** 0 while `returnedQuantity` is invalid. */
  dismissedQuantity: number;
  isValid: boolean;
}

export function listLeaverGarments(
  issues: readonly WorkwearIssue[],
  { excludedIds, returnedQuantities }: Pick<LeaverForm, 'excludedIds' | 'returnedQuantities'>,
): LeaverGarment[] {
  return issues.map((issue) => {
    const isIncluded = !excludedIds.includes(issue.id);
    const outstandingQuantity = getOutstandingQuantity(issue);
    const returnedQuantity = isIncluded ? (returnedQuantities[issue.id] ?? outstandingQuantity) : 0;
    const isValid = !checkInteger(returnedQuantity, { min: 0, max: outstandingQuantity });
    const dismissedQuantity = isIncluded && isValid ? outstandingQuantity - returnedQuantity : 0;
    return { issue, isIncluded, outstandingQuantity, returnedQuantity, dismissedQuantity, isValid };
  });
}

export function buildLeaverMutations(
  worker: Worker,
  equipment: readonly Target[],
  garments: readonly LeaverGarment[],
  { excludedIds, dismissReason, isDeactivated }: LeaverForm,
): MutationInput[] {
  const mutations: MutationInput[] = [];
  for (const { targetType, record } of equipment) {
    const type = targetType === 'kit' ? 'kit.return' : 'item.return';
    if (!excludedIds.includes(record.id))
      mutations.push({ type, recordId: record.id, payload: {} });
  }
  for (const { issue, returnedQuantity, dismissedQuantity } of garments) {
    if (returnedQuantity > 0) {
      const payload = { quantity: returnedQuantity };
      mutations.push({ type: 'workwearIssue.return', recordId: issue.id, payload });
    }
    if (dismissedQuantity > 0) {
      const payload = { quantity: dismissedQuantity, reason: dismissReason.trim() };
      mutations.push({ type: 'workwearIssue.dismiss', recordId: issue.id, payload });
    }
  }
  if (isDeactivated && worker.active) {
    const { id: recordId, version: baseVersion } = worker;
    mutations.push({ type: 'worker.update', recordId, baseVersion, payload: { active: false } });
  }
  return mutations;
}
