import type { TargetType } from '@/api/types';
import type { CompanyRecords } from '@/lib/companyRecords';
import { refuseTarget } from '@/lib/refusal';
import { findTargetByTagUid, TARGET_COLLECTIONS } from '@/lib/targets';

import { isRecordInScope } from './access';
import { checkExists, patchRecords } from './recordWrites';
import type { MutationHandlers } from './types';

function setTagUid(
  records: CompanyRecords,
  targetType: TargetType,
  id: string,
  tagUid: string | null,
): CompanyRecords {
  return patchRecords(records, TARGET_COLLECTIONS[targetType], [id], { tagUid });
}

export const tagHandlers: MutationHandlers<'tag.bind' | 'tag.unbind'> = {
  'tag.bind': {
    check(records, { recordId, payload }, context) {
      const refusal = checkExists(records, TARGET_COLLECTIONS[payload.targetType], recordId);
      const owner = findTargetByTagUid(records, payload.tagUid);
      if (refusal || !owner || owner.record.id === recordId) return refusal;
      if (payload.rebind && isRecordInScope(records, owner.record.id, context)) return undefined;
      return { ...refuseTarget('tagInUse', owner), fields: { tagUid: 'duplicate' } };
    },
    apply(records, { recordId, payload: { targetType, tagUid, rebind } }) {
      if (!records[TARGET_COLLECTIONS[targetType]].has(recordId)) return records;
      const owner = findTargetByTagUid(records, tagUid);
      if (owner && (owner.record.id === recordId || !rebind)) return records;
      const updated = owner ? setTagUid(records, owner.targetType, owner.record.id, null) : records;
      return setTagUid(updated, targetType, recordId, tagUid);
    },
  },

  'tag.unbind': {
    check: (records, { recordId, payload }) =>
      checkExists(records, TARGET_COLLECTIONS[payload.targetType], recordId),
    apply(records, { recordId, payload: { targetType, tagUid } }) {
      const isBound = records[TARGET_COLLECTIONS[targetType]].get(recordId)?.tagUid === tagUid;
      return isBound ? setTagUid(records, targetType, recordId, null) : records;
    },
  },
};
