import type { MutationByType, MutationType, Role, UnitManager } from '@/api/types';
import type { CompanyRecords } from '@/lib/companyRecords';
import type { Refusal } from '@/lib/refusal';

/** Who makes a mutation, and when it is evaluated. */
export interface MutationContext {
  companyId: string;
  userId: string;
  userName: string;
  role: Role;
  /** The root of a manager's branch; null for the other roles. */
  branchUnitId: string | null;
  /** RFC 3339. It stands for the time of arrival at the server. */
  now: string;
  /** A unit that has a manager cannot be deleted. */
  unitManagers?: readonly UnitManager[];
}

interface MutationHandler<Type extends MutationType> {
  /** Role and branch have been checked before this is called. */
  check(
    records: CompanyRecords,
    mutation: MutationByType[Type],
    context: MutationContext,
  ): Refusal | undefined;
  /** Must not throw or corrupt `records` when `check` would refuse: a pull can invalidate a pending mutation. */
  apply(
    records: CompanyRecords,
    mutation: MutationByType[Type],
    context: MutationContext,
  ): CompanyRecords;
}

export type MutationHandlers<Types extends MutationType> = {
  [Type in Types]: MutationHandler<Type>;
};
