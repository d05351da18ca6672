import type { UnitUpdatePayload } from '@/api/types';
import { removeRecords, type CompanyRecords } from '@/lib/companyRecords';
import { findRuleSet } from '@/lib/compliance/ruleSets';
import { checkRequiredText } from '@/lib/fieldRules';
import {
  findHandoversByWorker,
  findIssuesByWorker,
  findItemsByHolder,
  findKitsByHolder,
} from '@/lib/lookups';
import { toFieldRefusal } from '@/lib/refusal';
import { checkUnitEmpty, isUnitInBranch } from '@/lib/unitTree';

import {
  checkExists,
  checkUnusedId,
  editRecord,
  getIds,
  insertRecord,
  patchRecords,
} from './recordWrites';
import type { MutationHandlers } from './types';

function createsCycle(
  records: CompanyRecords,
  unitId: string,
  { parentId }: UnitUpdatePayload,
): boolean {
  return parentId ? isUnitInBranch(records, parentId, unitId) : false;
}

function isUnknownRuleSet(
  records: CompanyRecords,
  companyId: string,
  key: string | undefined,
): boolean {
  const company = records.companies.get(companyId);
  return company !== undefined && key !== undefined && !findRuleSet(company, key);
}

function hasWorkerRecords(records: CompanyRecords, workerId: string): boolean {
  return [findItemsByHolder, findKitsByHolder, findIssuesByWorker, findHandoversByWorker].some(
    (findRecords) => findRecords(records, workerId).length > 0,
  );
}

export const organizationHandlers: MutationHandlers<
  'company.update' | `${'unit' | 'worker'}.${'create' | 'update' | 'delete'}`
> = {
  'company.update': {
    check: (records, { recordId, payload }) =>
      checkExists(records, 'companies', recordId) ??
      toFieldRefusal({
        name: checkRequiredText(payload.name),
        ruleSetKey: isUnknownRuleSet(records, recordId, payload.ruleSetKey) ? 'invalid' : undefined,
      }),
    // The rule set of a new country arrives with the next pull. So does one that a still newer version has displaced.
    apply: (records, { recordId, payload }) =>
      isUnknownRuleSet(records, recordId, payload.ruleSetKey)
        ? records
        : editRecord(records, 'companies', recordId, payload),
  },

  'unit.create': {
    check: (records, { recordId, payload }) =>
      toFieldRefusal({ name: checkRequiredText(payload.name) }) ??
      checkUnusedId(records, 'units', recordId) ??
      checkExists(records, 'units', payload.parentId),
    apply: (records, { recordId, payload }, { companyId }) =>
      insertRecord(records, 'units', {
        ...payload,
        id: recordId,
        companyId,
        version: 1,
        parentId: payload.parentId ?? null,
      }),
  },

  'unit.update': {
    check: (records, { recordId, payload }) =>
      toFieldRefusal({ name: checkRequiredText(payload.name) }) ??
      checkExists(records, 'units', recordId) ??
      checkExists(records, 'units', payload.parentId) ??
      (createsCycle(records, recordId, payload) ? { code: 'unitCycle' } : undefined),
    apply: (records, { recordId, payload }) =>
      createsCycle(records, recordId, payload)
        ? records
        : editRecord(records, 'units', recordId, payload),
  },

  'unit.delete': {
    check: (records, { recordId }, { unitManagers = [] }) =>
      checkUnitEmpty(records, recordId, unitManagers),
    apply: (records, { recordId }) => removeRecords(records, 'units', [recordId]),
  },

  'worker.create': {
    check: (records, { recordId, payload }) =>
      toFieldRefusal({ fullName: checkRequiredText(payload.fullName) }) ??
      checkUnusedId(records, 'workers', recordId) ??
      checkExists(records, 'units', payload.unitId),
    apply: (records, { recordId, payload }, { companyId }) =>
      insertRecord(records, 'workers', {
        ...payload,
        id: recordId,
        companyId,
        version: 1,
        employeeCode: payload.employeeCode ?? null,
        active: payload.active ?? true,
      }),
  },

  'worker.update': {
    check: (records, { recordId, payload }) =>
      toFieldRefusal({ fullName: checkRequiredText(payload.fullName) }) ??
      checkExists(records, 'workers', recordId) ??
      checkExists(records, 'units', payload.unitId),
    apply(records, { recordId, payload }) {
      const { unitId } = payload;
      let updated = editRecord(records, 'workers', recordId, payload);
      if (!unitId) return updated;
      updated = patchRecords(updated, 'items', getIds(findItemsByHolder(records, recordId)), {
        unitId,
      });
      return patchRecords(updated, 'kits', getIds(findKitsByHolder(records, recordId)), { unitId });
    },
  },

  'worker.delete': {
    check: (records, { recordId }) =>
      hasWorkerRecords(records, recordId) ? { code: 'workerHasRecords' } : undefined,
    apply: (records, { recordId }) => removeRecords(records, 'workers', [recordId]),
  },
};
