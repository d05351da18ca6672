import type { QuarantinePayload } from '@/api/types';
import type { CompanyRecords } from '@/lib/companyRecords';
import { findSystemComponents } from '@/lib/lookups';
import type { Target } from '@/lib/targets';

export function listComponentIds(records: CompanyRecords, systemId: string): string[] {
  return findSystemComponents(records, systemId).map(({ id }) => id);
}

/** Names the members or components that the user sees, so that it reaches one that leaves before it syncs. */
export function buildTargetQuarantine(
  records: CompanyRecords,
  { targetType, record }: Target,
  payload: Omit<QuarantinePayload, 'recallId'>,
) {
  const recordId = record.id;
  switch (targetType) {
    case 'item':
      return { type: 'item.quarantine' as const, recordId, payload };
    case 'kit': {
      const { memberIds } = record;
      return { type: 'kit.quarantine' as const, recordId, payload: { ...payload, memberIds } };
    }
    case 'fallSystem': {
      const componentIds = listComponentIds(records, recordId);
      return {
        type: 'fallSystem.quarantine' as const,
        recordId,
        payload: { ...payload, componentIds },
      };
    }
  }
}
