import type { Company, CompanyMembership, Mutation, SyncScope, User } from '@/api/types';
import { createCompanyRecords, type CompanyRecords } from '@/lib/companyRecords';
import { memoizeByIdentity } from '@/lib/records';

import { isFailedEntry, type OutboxEntry } from '../outbox/types';
import { applyMutation, type MutationContext } from '../reducers';
import type { Replica } from '../replica/types';
import { applyFailedMutation } from './failedMutation';

/** One outbox entry, applied on top of the replica and the steps before it. */
interface ViewStep {
  mutation: Mutation;
  isFailed: boolean;
  recordsBefore: CompanyRecords;
  recordsAfter: CompanyRecords;
}

/** What screens see of a company: the replica with the outbox applied on top. */
export interface CompanyView {
  companyId: string;
  company: Company;
  /** The user's role and branch, as of the same pull as `records`. */
  scope: SyncScope;
  /** Until `ready`, `records` lacks the server's data and must not be drawn as an empty company. */
  status: 'reading' | 'awaitingFirstPull' | 'ready';
  records: CompanyRecords;
  steps: readonly ViewStep[];
}

interface CompanyViewSources {
  user: User;
  companyMembership: CompanyMembership;
  replica: Replica | undefined;
  isReplicaLoaded: boolean;
  /** This company's, in sequence order. */
  entries: readonly OutboxEntry[];
}

const getInitialState = memoizeByIdentity(({ company, membership }: CompanyMembership) => ({
  records: createCompanyRecords({ companies: [company] }),
  scope: { role: membership.role, unitId: membership.unitId, ancestorUnits: [], unitManagers: [] },
}));

export function buildMutationContext(
  user: User,
  { companyId, scope }: Pick<CompanyView, 'companyId' | 'scope'>,
  mutation: Mutation,
): MutationContext {
  return {
    companyId,
    userId: user.id,
    userName: user.name ?? user.email,
    role: scope.role,
    branchUnitId: scope.unitId,
    now: mutation.occurredAt,
    unitManagers: scope.unitManagers,
  };
}

/**
 * Reuses the steps of `previous` up to the first that differs, so one more save applies one reducer
 * however many are pending. Returns `previous` if nothing has changed.
 */
export function buildCompanyView(
  { user, companyMembership, replica, isReplicaLoaded, entries }: CompanyViewSources,
  previous?: CompanyView,
): CompanyView {
  const companyId = companyMembership.company.id;
  const { records: baseRecords, scope } = replica ?? getInitialState(companyMembership);
  const appliedIds = new Set(replica?.appliedMutationIds);
  const steps: ViewStep[] = [];
  let records = baseRecords;

  for (const entry of entries) {
    const { mutation } = entry;
    if (appliedIds.has(mutation.id)) continue;
    const isFailed = isFailedEntry(entry);
    let step = previous?.steps[steps.length];
    if (
      step?.mutation !== mutation ||
      step.isFailed !== isFailed ||
      step.recordsBefore !== records
    ) {
      const apply = isFailed ? applyFailedMutation : applyMutation;
      const recordsAfter = apply(
        records,
        mutation,
        buildMutationContext(user, { companyId, scope }, mutation),
      );
      step = { mutation, isFailed, recordsBefore: records, recordsAfter };
    }
    steps.push(step);
    records = step.recordsAfter;
  }

  const statusWithoutReplica = isReplicaLoaded ? 'awaitingFirstPull' : 'reading';
  const status = replica ? 'ready' : statusWithoutReplica;
  const isUnchanged =
    previous?.records === records &&
    previous.scope === scope &&
    previous.status === status &&
    previous.steps.length === steps.length &&
    previous.steps.every((step, index) => step === steps[index]);
  if (isUnchanged) return previous;

  const company = records.companies.get(companyId) ?? companyMembership.company;
  return { companyId, company, scope, status, records, steps };
}
