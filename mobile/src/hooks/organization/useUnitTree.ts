import { useCallback, useMemo, useState } from 'react';

import { useCompanyRecords } from '@/hooks/data';
import { useStatusWindow } from '@/hooks/equipment/useStatusWindow';
import { listTreeRows, searchTreeRows } from '@/lib/organization/treeRows';
import { countItemsByUnitAndStatus } from '@/lib/statusCounts';
import { isBlank } from '@/lib/text';

export function useUnitTree(query: string) {
  const records = useCompanyRecords();
  const statusWindow = useStatusWindow();
  const [expansions, setExpansions] = useState<ReadonlyMap<string, boolean>>(new Map());

  const rows = useMemo(
    () => (isBlank(query) ? listTreeRows(records, expansions) : searchTreeRows(records, query)),
    [records, expansions, query],
  );
  const countsByUnit = useMemo(
    () => countItemsByUnitAndStatus(records, statusWindow),
    [records, statusWindow],
  );

  const setExpanded = useCallback((unitId: string, isExpanded: boolean) => {
    setExpansions((current) => new Map(current).set(unitId, isExpanded));
  }, []);

  return { rows, countsByUnit, setExpanded };
}
