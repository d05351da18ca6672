import { useMemo } from 'react';

import { useCompanyRecords, useDraft, useToday } from '@/hooks/data';
import {
  assessHandover,
  countDraftLines,
  EMPTY_DRAFT,
  type HandoverDraft,
} from '@/lib/handover/handoverDraft';
import type { DraftType } from '@/sync/drafts';

/** Its id is the worker's. */
export const HANDOVER_DRAFT: DraftType<HandoverDraft> = { name: 'handover', version: 1 };

/** The unsigned handover of one worker. It is stored while it has a line. */
export function useHandoverDraft(workerId: string) {
  const records = useCompanyRecords();
  const today = useToday();
  const stored = useDraft(HANDOVER_DRAFT, workerId);
  const draft = stored.value ?? EMPTY_DRAFT;
  const assessment = useMemo(
    () => assessHandover(records, workerId, draft, today),
    [records, workerId, draft, today],
  );

  /** Rejects with a `StorageError`; `draft` shows the change either way. */
  function changeDraft(change: (current: HandoverDraft) => HandoverDraft): Promise<void> {
    return countDraftLines(change(draft)) === 0
      ? stored.removeDraft()
      : stored.updateDraft((current = EMPTY_DRAFT) => change(current));
  }

  return { draft, assessment, address: stored.address, changeDraft };
}
