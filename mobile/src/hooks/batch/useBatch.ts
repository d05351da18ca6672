import { useMemo } from 'react';

import { useDraft, useDrafts } from '@/hooks/data';
import { useStatusWindow } from '@/hooks/equipment/useStatusWindow';
import { useInspectionContext } from '@/hooks/inspection/useInspectionContext';
import { getEntryAssessor } from '@/lib/batch/batchEntries';
import { findExpectedItems, type BatchScope } from '@/lib/batch/batchScope';
import { getItemLabel } from '@/lib/targets';
import { compareStrings, sortByText } from '@/lib/text';
import type { DraftAddress } from '@/sync/drafts';

import { BATCH_DRAFT, BATCH_DRAFT_ID, BATCH_ENTRY_DRAFT } from './batchDrafts';

const NO_SCOPE: BatchScope = { kind: 'none' };

export type Batch = ReturnType<typeof useBatch>;

/** The unsigned batch, judged against the records as they are now. */
export function useBatch() {
  const context = useInspectionContext();
  const window = useStatusWindow();
  const { value: draft, address } = useDraft(BATCH_DRAFT, BATCH_DRAFT_ID);
  const entryDrafts = useDrafts(BATCH_ENTRY_DRAFT);
  const scope = draft?.scope ?? NO_SCOPE;
  const { records } = context;

  const expectedItems = useMemo(
    () => sortByText(findExpectedItems(records, scope, window), getItemLabel),
    [records, scope, window],
  );

  return useMemo(() => {
    const entries = [...entryDrafts]
      .sort((left, right) => compareStrings(right.updatedAt, left.updatedAt))
      .flatMap(getEntryAssessor(context));
    const entryIds = new Set(entryDrafts.map(({ id }) => id));
    const draftAddresses: DraftAddress[] = [
      ...entryDrafts.map(({ companyId, id }) => ({ type: BATCH_ENTRY_DRAFT, companyId, id })),
      address,
    ];
    return {
      scope,
      /** The latest first. */
      entries,
      notFoundItems: expectedItems.filter(({ id }) => !entryIds.has(id)),
      /** Of the entries whose item was deleted or has left the user's branch. */
      removedLabels: entryDrafts
        .filter(({ id }) => !records.items.has(id))
        .map(({ value }) => value.findings.basis.label),
      draftAddresses,
    };
  }, [address, context, entryDrafts, expectedItems, records, scope]);
}
