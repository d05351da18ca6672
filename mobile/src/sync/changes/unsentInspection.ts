import type { InspectionDetail, SyncScope, User } from '@/api/types';
import { createCompanyRecords } from '@/lib/companyRecords';

import type { OutboxEntry } from '../outbox/types';
import { getPendingInspections } from '../reducers';
import { buildMutationContext } from '../view/companyView';

/** Reading an inspection checks no permission, so any scope will do. */
const ANY_SCOPE: SyncScope = {
  role: 'inspector',
  unitId: null,
  ancestorUnits: [],
  unitManagers: [],
};

/** Rebuilds an inspection from its snapshots alone. Undefined for any other mutation. */
export function buildUnsentInspection(
  user: User,
  { companyId, mutation }: OutboxEntry,
): InspectionDetail | undefined {
  const context = buildMutationContext(user, { companyId, scope: ANY_SCOPE }, mutation);
  const [inspection, ...children] = getPendingInspections(
    createCompanyRecords({}),
    mutation,
    context,
  );
  return inspection && { inspection, children };
}
