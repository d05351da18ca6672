import type { Mutation, MutationByType, MutationType } from '@/api/types';
import type { CompanyRecords } from '@/lib/companyRecords';
import type { Refusal } from '@/lib/refusal';

import { checkAccess, isRecordInScope } from './access';
import { assignmentHandlers } from './assignments';
import { checklistHandlers } from './checklists';
import { fallSystemHandlers } from './fallSystems';
import { handoverHandlers } from './handovers';
import { inspectionHandlers } from './inspections';
import { itemHandlers } from './items';
import { kitHandlers } from './kits';
import { lifecycleHandlers } from './lifecycle';
import { organizationHandlers } from './organization';
import { recallHandlers } from './recalls';
import { tagHandlers } from './tags';
import type { MutationContext, MutationHandlers } from './types';
import { workwearIssueHandlers } from './workwearIssues';
import { workwearStockHandlers } from './workwearStocks';

const HANDLERS: MutationHandlers<MutationType> = {
  ...assignmentHandlers,
  ...checklistHandlers,
  ...fallSystemHandlers,
  ...handoverHandlers,
  ...inspectionHandlers,
  ...itemHandlers,
  ...kitHandlers,
  ...lifecycleHandlers,
  ...organizationHandlers,
  ...recallHandlers,
  ...tagHandlers,
  ...workwearIssueHandlers,
  ...workwearStockHandlers,
};

/** Ties a mutation to its own type, which lets the compiler pair it with its handler. */
type TypedMutation<Type extends MutationType> = MutationByType[Type] & { type: Type };

/**
 * Returns the records as the server will have them after `mutation`, or `records` itself when nothing changes.
 * It does not check the mutation, and skips whatever concerns a record that is gone.
 */
export function applyMutation<Type extends MutationType>(
  records: CompanyRecords,
  mutation: TypedMutation<Type>,
  context: MutationContext,
): CompanyRecords {
  return HANDLERS[mutation.type].apply(records, mutation, context);
}

function checkRules<Type extends MutationType>(
  records: CompanyRecords,
  mutation: TypedMutation<Type>,
  context: MutationContext,
): Refusal | undefined {
  return HANDLERS[mutation.type].check(records, mutation, context);
}

/**
 * Returns the refusal that the server would give if it had `records`, or undefined. The base version is not checked:
 * a stale edit is queued, so that the user resolves the conflict without typing it again.
 */
export function checkMutation(
  records: CompanyRecords,
  mutation: Mutation,
  context: MutationContext,
): Refusal | undefined {
  const refusal = checkAccess(records, mutation, context) ?? checkRules(records, mutation, context);
  if (!refusal?.relatedRecord || isRecordInScope(records, refusal.relatedRecord.id, context))
    return refusal;
  return { ...refusal, relatedRecord: undefined };
}
