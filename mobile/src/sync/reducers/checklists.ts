import type { ChecklistPoint } from '@/api/types';
import { findCompanyChecklist } from '@/lib/checklists';
import { removeRecords } from '@/lib/companyRecords';
import { checkRequiredText } from '@/lib/fieldRules';
import { toFieldRefusal, type Refusal } from '@/lib/refusal';

import { checkExists, checkUnusedId, editRecord, insertRecord } from './recordWrites';
import type { MutationHandlers } from './types';

function checkPoints(points: readonly ChecklistPoint[] | undefined): Refusal | undefined {
  if (!points) return undefined;
  if (points.length === 0) return toFieldRefusal({ points: 'tooShort' });
  const keys = points.map(({ key }) => key);
  const repeatedIndex = keys.findIndex((key, index) => keys.indexOf(key) < index);
  return repeatedIndex < 0
    ? undefined
    : toFieldRefusal({ [`points[${repeatedIndex}].key`]: 'duplicate' });
}

export const checklistHandlers: MutationHandlers<`checklist.${'create' | 'update' | 'delete'}`> = {
  'checklist.create': {
    check: (records, { recordId, payload }) =>
      toFieldRefusal({ category: checkRequiredText(payload.category) }) ??
      checkPoints(payload.points) ??
      checkUnusedId(records, 'checklists', recordId) ??
      (findCompanyChecklist(records, payload.category)
        ? { code: 'duplicateChecklist' }
        : undefined),
    apply: (records, { recordId, payload }, { companyId }) =>
      findCompanyChecklist(records, payload.category)
        ? records
        : insertRecord(records, 'checklists', { ...payload, id: recordId, companyId, version: 1 }),
  },

  'checklist.update': {
    check: (records, { recordId, payload }) =>
      checkPoints(payload.points) ?? checkExists(records, 'checklists', recordId),
    apply: (records, { recordId, payload }) => editRecord(records, 'checklists', recordId, payload),
  },

  'checklist.delete': {
    check: () => undefined,
    apply: (records, { recordId }) => removeRecords(records, 'checklists', [recordId]),
  },
};
