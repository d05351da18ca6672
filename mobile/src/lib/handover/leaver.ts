import type { WorkwearIssue } from '@/api/types';
import { checkInteger, MAX_NOTE_LENGTH } from '@/lib/fieldRules';
import { OptionalText } from '@/lib/forms/formRules';
import { getOutstandingQuantity } from '@/lib/workwear';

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
