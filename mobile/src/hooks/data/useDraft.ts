import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Draft, DraftType } from '@/sync/drafts';

import { useCompanyId } from './useCompany';
import { useScreenStore } from './useScreenStore';
import { useSyncEngine } from './useSession';

/** One draft of the current company. Declare `type` at module level. */
export function useDraft<Value>(type: DraftType<Value>, id: string) {
  const companyId = useCompanyId();
  const { drafts } = useSyncEngine();
  const controls = useMemo(() => {
    const address = { type, companyId, id };
    return {
      /** For `completedDrafts` of `useEnqueue`. */
      address,
      /** Rejects with a `StorageError`; `value` shows the change either way. */
      saveDraft: (value: Value) => drafts.save(address, value),
      /** Like `saveDraft`, on the latest value, which two changes in one render would otherwise miss. */
      updateDraft: (update: (value: Value | undefined) => Value) =>
        drafts.save(address, update(drafts.get(address)?.value)),
      removeDraft: () => drafts.remove(address),
    };
  }, [drafts, type, companyId, id]);
  const value = useStore(drafts.store, () => drafts.get(controls.address)?.value);
  return { value, ...controls };
}

/** All drafts of `type` in the current company. */
export function useDrafts<Value>(type: DraftType<Value>): readonly Draft<Value>[] {
  const companyId = useCompanyId();
  const { drafts } = useSyncEngine();
  return useScreenStore(
    drafts.store,
    useShallow(() => drafts.list(type, companyId)),
  );
}
