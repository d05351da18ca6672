import { useEffect } from 'react';

import { useCompanyId, useReadyRecord, useSyncEngine } from '@/hooks/data';
import { indexItemShard } from '@/lib/itemSearch';

/** Lets the first screens render first. */
const START_DELAY_MS = 500;

/** Few enough that a batch does not delay a press. */
const SHARDS_PER_BATCH = 16;

/** Indexes the items in the background after a start or a full pull, which the first keystroke would otherwise do. */
export function useSearchIndexing(): void {
  const companyId = useCompanyId();
  const { views } = useSyncEngine();
  const lineage = useReadyRecord((records) => records.items.lineage);

  useEffect(() => {
    if (!lineage) return;
    let timer = setTimeout(() => indexBatch(0), START_DELAY_MS);

    function indexBatch(startIndex: number): void {
      const shards = views.findView(companyId)?.records.items.shards ?? [];
      const endIndex = startIndex + SHARDS_PER_BATCH;
      shards.slice(startIndex, endIndex).forEach(indexItemShard);
      if (endIndex < shards.length) timer = setTimeout(() => indexBatch(endIndex));
    }

    return () => clearTimeout(timer);
  }, [views, companyId, lineage]);
}
