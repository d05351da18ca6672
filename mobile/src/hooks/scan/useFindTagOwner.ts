import { useCompanyId, useSyncEngine } from '@/hooks/data';
import { findTargetByTagUid } from '@/lib/targets';

/** Returns a lookup that reads the records of the moment, which a sync may change while a scan waits. */
export function useFindTagOwner() {
  const companyId = useCompanyId();
  const { views } = useSyncEngine();
  return (tagUid: string) => findTargetByTagUid(views.getView(companyId).records, tagUid);
}
