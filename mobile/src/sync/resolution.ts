import type { Mutation } from '@/api/types';
import type { UuidGenerator } from '@/device/types';

import type { DraftStore } from './drafts';
import type { UploadQueue } from './files/uploadQueue';
import { findRecordLabel } from './enqueue';
import { isReportOnParent, omitListedRecord, splitByMember } from './outbox/discardedCreate';
import type { Outbox } from './outbox/outbox';
import { isFailedEntry, type OutboxEntry } from './outbox/types';
import { getFileRefs, remapItemId } from './reducers';
import type { CompanyViews } from './view/companyViews';

/** The user's decisions on failed work. Each `mutationId` must name an entry in conflict or rejected. */
export interface Resolutions {
  /** "Keep mine": sends the change again on top of the server's copy. */
  keepMine(mutationId: string): Promise<void>;
  /**
   * "Keep theirs" and "Discard". Entries that waited for this one are sent. For a create, what they say of
   * other records is sent without the discarded one.
   */
  discardMutation(mutationId: string): Promise<void>;
  retryMutation(mutationId: string): Promise<void>;
  /** "Use the existing item": drops a refused `item.create` and moves all work on it to `existingItemId`. */
  adoptExistingItem(mutationId: string, existingItemId: string): Promise<void>;
  retryUpload(fileRef: string): Promise<void>;
  discardUpload(fileRef: string): Promise<void>;
}

interface ResolutionsOptions {
  outbox: Outbox;
  uploadQueue: UploadQueue;
  drafts: DraftStore;
  views: CompanyViews;
  uuidGenerator: UuidGenerator;
  onResolved(): void;
}

type Base = Pick<Mutation, 'baseVersion' | 'baseMutationId'>;

function replaceBase(mutation: Mutation, { baseVersion, baseMutationId }: Base): Mutation {
  return { ...mutation, baseVersion, baseMutationId };
}

function toPendingEntry(entry: OutboxEntry, mutation: Mutation): OutboxEntry {
  return { ...entry, mutation, state: 'pending', failure: undefined };
}

export function createResolutions({
  outbox,
  uploadQueue,
  drafts,
  views,
  uuidGenerator,
  onResolved,
}: ResolutionsOptions): Resolutions {
  async function resendMutation(mutation: Mutation): Promise<void> {
    await outbox.update((entry) =>
      entry.mutation.id === mutation.id && isFailedEntry(entry)
        ? toPendingEntry(entry, mutation)
        : entry,
    );
    onResolved();
  }

  async function omitFromEntries(recordId: string): Promise<void> {
    await outbox.update((entry) => {
      if (entry.state === 'acknowledged') return entry;
      const mutation = omitListedRecord(entry.mutation, recordId);
      return mutation === entry.mutation ? entry : { ...entry, mutation };
    });
  }

  /** Replaces a report on a kit or system with one for each of its items. */
  async function splitEntry({ companyId, companyName, mutation: report }: OutboxEntry) {
    const { records } = await views.loadView(companyId);
    const mutations = splitByMember(records, report, () => uuidGenerator.createUuid());
    const entries = mutations.map((mutation) => {
      const recordLabel = findRecordLabel(records, mutation) ?? null;
      return { companyId, companyName, recordLabel, mutation, state: 'pending' as const };
    });
    await uploadQueue.add(companyId, mutations.flatMap(getFileRefs));
    await outbox.append(entries);
    await outbox.remove([report.id]);
  }

  async function releaseDependentWork(recordId: string): Promise<void> {
    const reports = outbox
      .getEntries()
      .filter(({ state, mutation }) => state === 'pending' && isReportOnParent(mutation, recordId));
    for (const report of reports) await splitEntry(report);
    await omitFromEntries(recordId);
  }

  return {
    async keepMine(mutationId) {
      const { mutation, failure } = outbox.getFailedEntry(mutationId);
      if (!failure?.serverRecord) throw new Error(`mutationId ${mutationId} has no serverRecord`);
      await resendMutation(replaceBase(mutation, { baseVersion: failure.serverRecord.version }));
    },

    async retryMutation(mutationId) {
      await resendMutation(outbox.getFailedEntry(mutationId).mutation);
    },

    async discardMutation(mutationId) {
      const { mutation: discarded } = outbox.getFailedEntry(mutationId);
      const isCreate = discarded.type.endsWith('.create');
      if (isCreate) await releaseDependentWork(discarded.recordId);
      // An edit made on top of the discarded one takes over its base, so it meets the same conflict check.
      const base = isCreate ? { baseVersion: 1 } : discarded;
      await outbox.update((entry) =>
        entry.mutation.baseMutationId === mutationId
          ? { ...entry, mutation: replaceBase(entry.mutation, base) }
          : entry,
      );
      await outbox.remove([mutationId]);
      onResolved();
    },

    async adoptExistingItem(mutationId, existingItemId) {
      const { companyId, mutation: create } = outbox.getFailedEntry(mutationId);
      const duplicateId = create.recordId;
      const existingItem = (await views.loadView(companyId)).records.items.get(existingItemId);
      if (create.type !== 'item.create' || !existingItem || existingItemId === duplicateId) {
        throw new Error(
          `mutationId ${mutationId} must be an item.create, and ${existingItemId} another item`,
        );
      }

      // A pending delete meant the duplicate. Remapped, it would delete the existing item.
      const deleteIds = outbox
        .listEntries(companyId)
        .filter(
          ({ mutation }) => mutation.type === 'item.delete' && mutation.recordId === duplicateId,
        )
        .map(({ mutation }) => mutation.id);
      await outbox.remove(deleteIds);
      await outbox.update((entry) => {
        const mutation = remapItemId(entry.mutation, duplicateId, existingItemId);
        if (mutation === entry.mutation || mutation.id === mutationId) return entry;
        const isBasedOnCreate = mutation.baseMutationId === mutationId;
        return toPendingEntry(
          entry,
          isBasedOnCreate ? replaceBase(mutation, { baseVersion: existingItem.version }) : mutation,
        );
      });
      await drafts.replaceRecordId(duplicateId, existingItemId);
      // Last, so that an interrupted run can be repeated from the same entry.
      await outbox.remove([mutationId]);
      onResolved();
    },

    async retryUpload(fileRef) {
      const upload = uploadQueue.store.getState().uploadsByRef.get(fileRef);
      if (upload) await uploadQueue.requeue(upload.companyId, [fileRef]);
      onResolved();
    },

    discardUpload: uploadQueue.discard,
  };
}
