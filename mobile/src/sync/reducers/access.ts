import type { Mutation, MutationType, Role } from '@/api/types';
import type { CompanyRecords } from '@/lib/companyRecords';
import {
  canAssignEquipment,
  canCreateRecall,
  canDeleteRecall,
  canEditChecklists,
  canEditCompany,
  canEditStock,
  canEditUnits,
  canEditWorkers,
  canIssueWorkwear,
} from '@/lib/permissions';
import type { Refusal } from '@/lib/refusal';
import { findTargetById } from '@/lib/targets';
import { isUnitInBranch } from '@/lib/unitTree';

import { getReferencedIds } from './references';
import type { MutationContext } from './types';

/** A type that is not listed is open to every role. */
const PERMISSIONS: Partial<Record<MutationType, (role: Role) => boolean>> = {
  'company.update': canEditCompany,
  'unit.create': canEditUnits,
  'unit.update': canEditUnits,
  'unit.delete': canEditUnits,
  'worker.create': canEditWorkers,
  'worker.update': canEditWorkers,
  'worker.delete': canEditWorkers,
  'item.assign': canAssignEquipment,
  'item.return': canAssignEquipment,
  'kit.assign': canAssignEquipment,
  'kit.return': canAssignEquipment,
  'handover.create': canAssignEquipment,
  'checklist.create': canEditChecklists,
  'checklist.update': canEditChecklists,
  'checklist.delete': canEditChecklists,
  'workwearStock.create': canEditStock,
  'workwearStock.update': canEditStock,
  'workwearStock.delete': canEditStock,
  'workwearStock.adjust': canEditStock,
  'workwearIssue.create': canIssueWorkwear,
  'workwearIssue.return': canIssueWorkwear,
  'workwearIssue.dismiss': canIssueWorkwear,
  'recall.create': canCreateRecall,
  'recall.delete': canDeleteRecall,
};

/** Returns undefined for an unknown id and for a company-wide record, such as stock. */
function findUnitIdOfRecord(records: CompanyRecords, id: string): string | undefined {
  const workerId = records.workwearIssues.get(id)?.workerId ?? id;
  return (
    records.units.get(id)?.id ??
    records.workers.get(workerId)?.unitId ??
    findTargetById(records, id)?.record.unitId
  );
}

export function isRecordInScope(
  records: CompanyRecords,
  id: string,
  { role, branchUnitId }: MutationContext,
): boolean {
  if (role !== 'manager') return true;
  const unitId = findUnitIdOfRecord(records, id);
  return (
    unitId === undefined || (branchUnitId !== null && isUnitInBranch(records, unitId, branchUnitId))
  );
}

export function checkAccess(
  records: CompanyRecords,
  mutation: Mutation,
  context: MutationContext,
): Refusal | undefined {
  const hasPermission = PERMISSIONS[mutation.type]?.(context.role) ?? true;
  const isInScope = getReferencedIds(mutation).every((id) => isRecordInScope(records, id, context));
  return hasPermission && isInScope ? undefined : { code: 'forbidden' };
}
