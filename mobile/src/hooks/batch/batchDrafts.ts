import type { BatchEntry } from '@/lib/batch/batchEntries';
import type { BatchScope } from '@/lib/batch/batchScope';
import type { DraftType } from '@/sync/drafts';

/** A user has at most one unsigned batch in a company. */
export const BATCH_DRAFT_ID = 'current';
export const BATCH_DRAFT: DraftType<{ scope: BatchScope }> = { name: 'batch', version: 1 };

/** Its id is the item's. One draft for each item keeps a save as fast at the end of a batch as at its start. */
export const BATCH_ENTRY_DRAFT: DraftType<BatchEntry> = { name: 'batchEntry', version: 1 };
