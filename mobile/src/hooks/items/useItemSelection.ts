import { useCallback, useMemo, useState } from 'react';

import { useCompanyView } from '@/hooks/data';
import { useAndroidBack } from '@/navigation/useAndroidBack';

export type ItemSelection = ReturnType<typeof useItemSelection>;

/** The list's multiple selection. It outlasts a change of search or filters, so items can be gathered from several. */
export function useItemSelection() {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>();
  const isSelecting = selectedIds !== undefined;
  const itemTable = useCompanyView((view) => (isSelecting ? view.records.items : undefined));
  const selectedItems = useMemo(
    () => [...(selectedIds ?? [])].flatMap((id) => itemTable?.get(id) ?? []),
    [selectedIds, itemTable],
  );

  const startSelection = useCallback(() => setSelectedIds(new Set()), []);
  const endSelection = useCallback(() => setSelectedIds(undefined), []);

  /** Starts selecting if needed. */
  const selectItems = useCallback(
    (ids: readonly string[]) =>
      setSelectedIds((previous) => new Set([...(previous ?? []), ...ids])),
    [],
  );

  const toggleItem = useCallback((id: string) => {
    setSelectedIds((previous) => {
      const ids = new Set(previous);
      if (!ids.delete(id)) ids.add(id);
      return ids;
    });
  }, []);

  useAndroidBack(isSelecting ? endSelection : undefined);

  return {
    isSelecting,
    selectedIds,
    selectedItems,
    startSelection,
    selectItems,
    toggleItem,
    endSelection,
  };
}
