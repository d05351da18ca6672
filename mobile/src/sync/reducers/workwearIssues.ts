import type { MutationByType, WorkwearIssue, WorkwearIssueCreatePayload } from '@/api/types';
import { putRecords, type CompanyRecords } from '@/lib/companyRecords';
import { checkInteger, checkPastDate, ISSUE_QUANTITY_RANGE } from '@/lib/fieldRules';
import { toFieldRefusal, type Refusal } from '@/lib/refusal';
import { checkStockAvailable, getOutstandingQuantity } from '@/lib/workwear';

import { checkRecipient } from './assignments';
import { checkUnusedId, insertRecord, RECORD_NOT_FOUND } from './recordWrites';
import { getMutationDate, getToday } from './time';
import type { MutationContext, MutationHandlers } from './types';
import { addToStock } from './workwearStocks';

type CloseType = 'workwearIssue.return' | 'workwearIssue.dismiss';

export type NewIssue = WorkwearIssueCreatePayload & Pick<WorkwearIssue, 'id' | 'handoverId'>;

export function checkNewIssue(
  records: CompanyRecords,
  issue: NewIssue,
  context: MutationContext,
): Refusal | undefined {
  const stock = records.workwearStocks.get(issue.stockId);
  return (
    toFieldRefusal({
      quantity: checkInteger(issue.quantity, ISSUE_QUANTITY_RANGE),
      issuedOn: checkPastDate(issue.issuedOn, getToday(records, context)),
    }) ??
    checkUnusedId(records, 'workwearIssues', issue.id) ??
    checkRecipient(records, issue.workerId) ??
    (stock ? checkStockAvailable(stock, issue.quantity) : RECORD_NOT_FOUND)
  );
}

export function issueWorkwear(
  records: CompanyRecords,
  issue: NewIssue,
  context: MutationContext,
): CompanyRecords {
  const stock = records.workwearStocks.get(issue.stockId);
  if (!stock || records.workwearIssues.has(issue.id)) return records;
  return insertRecord(addToStock(records, stock.id, -issue.quantity), 'workwearIssues', {
    ...issue,
    companyId: context.companyId,
    garmentType: stock.garmentType,
    size: stock.size,
    returnedQuantity: 0,
    dismissedQuantity: 0,
    returnedOn: null,
    state: 'issued',
  });
}

function checkClose(
  records: CompanyRecords,
  { recordId, payload }: MutationByType[CloseType],
): Refusal | undefined {
  const issue = records.workwearIssues.get(recordId);
  if (!issue) return RECORD_NOT_FOUND;
  const availableQuantity = getOutstandingQuantity(issue);
  return (
    toFieldRefusal({ quantity: checkInteger(payload.quantity, ISSUE_QUANTITY_RANGE) }) ??
    (payload.quantity > availableQuantity
      ? { code: 'quantityExceedsIssue', availableQuantity }
      : undefined)
  );
}

function applyClose(
  records: CompanyRecords,
  mutation: MutationByType[CloseType],
  context: MutationContext,
): CompanyRecords {
  const issue = records.workwearIssues.get(mutation.recordId);
  const { quantity } = mutation.payload;
  if (!issue || quantity > getOutstandingQuantity(issue)) return records;

  const isReturn = mutation.type === 'workwearIssue.return';
  const closed: WorkwearIssue = isReturn
    ? { ...issue, returnedQuantity: issue.returnedQuantity + quantity }
    : { ...issue, dismissedQuantity: issue.dismissedQuantity + quantity };
  if (getOutstandingQuantity(closed) === 0) {
    closed.returnedOn = getMutationDate(records, mutation, context);
    closed.state = closed.returnedQuantity > 0 ? 'returned' : 'dismissed';
  }
  const updated = putRecords(records, 'workwearIssues', [closed]);
  return isReturn ? addToStock(updated, issue.stockId, quantity) : updated;
}

export const workwearIssueHandlers: MutationHandlers<'workwearIssue.create' | CloseType> = {
  'workwearIssue.create': {
    check: (records, { recordId, payload }, context) =>
      checkNewIssue(records, { ...payload, id: recordId, handoverId: null }, context),
    apply: (records, { recordId, payload }, context) =>
      issueWorkwear(records, { ...payload, id: recordId, handoverId: null }, context),
  },
  'workwearIssue.return': { check: checkClose, apply: applyClose },
  'workwearIssue.dismiss': { check: checkClose, apply: applyClose },
};
