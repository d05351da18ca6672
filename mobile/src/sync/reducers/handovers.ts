import type { MutationByType } from '@/api/types';
import type { CompanyRecords } from '@/lib/companyRecords';
import { checkPastDate } from '@/lib/fieldRules';
import { toFieldRefusal, type Refusal } from '@/lib/refusal';

import {
  assignItem,
  assignKit,
  checkItemAssignment,
  checkKitAssignment,
  checkRecipient,
} from './assignments';
import { checkUnusedId, insertRecord } from './recordWrites';
import { clampToNow, getMutationDate, getToday } from './time';
import type { MutationContext, MutationHandlers } from './types';
import { checkNewIssue, issueWorkwear, type NewIssue } from './workwearIssues';

type HandoverMutation = MutationByType['handover.create'];

function listIssues({ recordId, payload }: HandoverMutation): NewIssue[] {
  const { workerId, issuedOn } = payload;
  return payload.workwear.map(({ issueId, stockId, quantity }) => ({
    id: issueId,
    handoverId: recordId,
    workerId,
    stockId,
    quantity,
    issuedOn,
  }));
}

function checkEquipmentLines(
  records: CompanyRecords,
  mutation: HandoverMutation,
  context: MutationContext,
): Refusal | undefined {
  const { workerId, itemIds, kitIds } = mutation.payload;
  const date = getMutationDate(records, mutation, context);
  return [
    ...itemIds.map((id) => checkItemAssignment(records, id, workerId, date)),
    ...kitIds.map((id) => checkKitAssignment(records, id, workerId, date)),
  ].find(Boolean);
}

/** Checks each line against the stock that the lines before it leave. */
function checkWorkwearLines(
  records: CompanyRecords,
  mutation: HandoverMutation,
  context: MutationContext,
): Refusal | undefined {
  let remaining = records;
  for (const issue of listIssues(mutation)) {
    const refusal = checkNewIssue(remaining, issue, context);
    if (refusal) return refusal;
    remaining = issueWorkwear(remaining, issue, context);
  }
  return undefined;
}

export const handoverHandlers: MutationHandlers<'handover.create'> = {
  'handover.create': {
    check(records, mutation, context) {
      const { workerId, issuedOn, itemIds, kitIds, workwear } = mutation.payload;
      const lineCount = itemIds.length + kitIds.length + workwear.length;
      return (
        checkRecipient(records, workerId) ??
        toFieldRefusal({
          itemIds: lineCount === 0 ? 'required' : undefined,
          issuedOn: checkPastDate(issuedOn, getToday(records, context)),
        }) ??
        checkUnusedId(records, 'handovers', mutation.recordId) ??
        checkEquipmentLines(records, mutation, context) ??
        checkWorkwearLines(records, mutation, context)
      );
    },
    apply(records, mutation, context) {
      const { recordId, occurredAt, payload } = mutation;
      if (records.handovers.has(recordId)) return records;
      let updated = records;
      for (const itemId of payload.itemIds) updated = assignItem(updated, itemId, payload.workerId);
      for (const kitId of payload.kitIds) updated = assignKit(updated, kitId, payload.workerId);
      for (const issue of listIssues(mutation)) updated = issueWorkwear(updated, issue, context);
      return insertRecord(updated, 'handovers', {
        ...payload,
        id: recordId,
        companyId: context.companyId,
        issuerUserId: context.userId,
        signedAt: clampToNow(occurredAt, context),
      });
    },
  },
};
