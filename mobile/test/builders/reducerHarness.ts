import type { Mutation } from '@/api/types';
import type { CompanyRecords } from '@/lib/companyRecords';
import type { Refusal } from '@/lib/refusal';
import { applyMutation, checkMutation, type MutationContext } from '@/sync/reducers';

import { buildMutationContext } from './mutations';

export function getRefusal(
  records: CompanyRecords,
  mutation: Mutation,
  context: Partial<MutationContext> = {},
): Refusal | undefined {
  return checkMutation(records, mutation, buildMutationContext(context));
}

/** Applies `mutations` in order as an admin, and throws if one is refused. */
export function applyAccepted(records: CompanyRecords, ...mutations: Mutation[]): CompanyRecords {
  return mutations.reduce((current, mutation) => {
    const refusal = getRefusal(current, mutation);
    if (refusal) throw new Error(`${mutation.type} was refused: ${JSON.stringify(refusal)}`);
    return applyMutation(current, mutation, buildMutationContext());
  }, records);
}
