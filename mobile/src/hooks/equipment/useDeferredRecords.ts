import { startTransition, useEffect, useState } from 'react';

import { useCompanyId, useScreenScopedStore, useSyncEngine } from '@/hooks/data';
import type { CompanyRecords } from '@/lib/companyRecords';
import type { CompanyView } from '@/sync/view/companyView';

function getReadyRecords(view: CompanyView | undefined): CompanyRecords | undefined {
  return view?.status === 'ready' ? view.records : undefined;
}

/**
 * The company's records, for a list over the whole register; undefined until they are on the phone.
 * A change arrives as a transition, so rebuilding the list does not delay a keystroke or a press.
 * The result can lag by a few frames: a row must read its status with `useCompanyView`.
 */
export function useDeferredRecords(): CompanyRecords | undefined {
  const companyId = useCompanyId();
  const { views } = useSyncEngine();
  const viewsStore = useScreenScopedStore(views.store);
  const [records, setRecords] = useState(() => getReadyRecords(views.findView(companyId)));
  useEffect(() => {
    const updateRecords = () =>
      startTransition(() => setRecords(getReadyRecords(views.findView(companyId))));
    updateRecords();
    return viewsStore.subscribe(updateRecords);
  }, [views, viewsStore, companyId]);
  return records;
}
