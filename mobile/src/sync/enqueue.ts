import type { Mutation } from '@/api/types';
import type { Clock, UuidGenerator } from '@/device/types';
import type { CompanyRecords } from '@/lib/companyRecords';
import { createMutex } from '@/lib/mutex';
import type { Refusal } from '@/lib/refusal';
import { findTargetById, getTargetLabel } from '@/lib/targets';

import type { DraftAddress, DraftStore } from './drafts';
import type { UploadQueue } from './files/uploadQueue';
import type { Outbox } from './outbox/outbox';
import type { OutboxEntry } from './outbox/types';
import { applyMutation, checkMutation, getFileRefs } from './reducers';
import type { CompanyViews } from './view/companyViews';

type VersionedMutationType = Exclude<
  Extract<Mutation['type'], `${string}.update` | `${string}.delete`>,
  'recall.delete'
>;

type ToInput<Source> = Source extends Mutation
  ? Pick<Source, 'type' | 'recordId' | 'payload'> &
      (Source['type'] extends VersionedMutationType
        ? { baseVersion: number }
        : { baseVersion?: never })
  : never;

/** `baseVersion` is the `version` of the record as it was when the form was opened. */
export type MutationInput = ToInput<Mutation>;

export interface EnqueueOptions {
  /** Removed with the save, also if the app is killed just after it, so that they cannot be saved twice. */
  completedDrafts?: readonly DraftAddress[];
}

/** A rule refuses the mutation at `mutationIndex`; nothing was saved. */
export class MutationRefusedError extends Error {
  readonly refusal: Refusal;
  readonly mutationIndex: number;

  constructor(refusal: Refusal, mutationIndex: number) {
    super(`The mutation at index ${mutationIndex} is refused with code ${refusal.code}`);
    this.name = 'MutationRefusedError';
    this.refusal = refusal;
    this.mutationIndex = mutationIndex;
  }

  get code(): Refusal['code'] {
    return this.refusal.code;
  }

  get fields(): Refusal['fields'] {
    return this.refusal.fields;
  }
}

/** The writing methods reject with a `MutationRefusedError` or a `StorageError`, having saved nothing. */
export interface MutationWriter {
  /** Saves all of `inputs` or none, and resolves once they and their files' uploads are on disk. */
  enqueueMutations(
    companyId: string,
    inputs: readonly MutationInput[],
    options?: EnqueueOptions,
  ): Promise<Mutation[]>;
  /** Replaces the payload of a failed entry, which keeps its id and its position, and sends it again. */
  replacePayload(mutationId: string, payload: Mutation['payload']): Promise<void>;
  /** What `enqueueMutations` would say of `input` now, for disabling an action with its reason. */
  findRefusal(companyId: string, input: MutationInput): Refusal | undefined;
}

interface MutationWriterOptions {
  outbox: Outbox;
  uploadQueue: UploadQueue;
  drafts: DraftStore;
  views: CompanyViews;
  clock: Clock;
  uuidGenerator: UuidGenerator;
  onSaved(): void;
  reportError(error: unknown): void;
}

function isVersionSource(mutation: Mutation): boolean {
  return /\.(create|update)$/.test(mutation.type);
}

export function findRecordLabel(records: CompanyRecords, mutation: Mutation): string | undefined {
  const id = mutation.type === 'inspection.create' ? mutation.payload.targetId : mutation.recordId;
  const stock = records.workwearStocks.get(id) ?? records.workwearIssues.get(id);
  const target = findTargetById(records, id);
  return (
    (target && getTargetLabel(target)) ??
    records.units.get(id)?.name ??
    records.workers.get(records.handovers.get(id)?.workerId ?? id)?.fullName ??
    (stock && `${stock.garmentType} ${stock.size}`)
  );
}

export function createMutationWriter(options: MutationWriterOptions): MutationWriter {
  const { outbox, uploadQueue, drafts, views, clock, uuidGenerator, onSaved, reportError } =
    options;
  const runExclusive = createMutex();

  function buildMutation(input: MutationInput): Mutation {
    return { ...input, id: uuidGenerator.createUuid(), occurredAt: clock.now().toISOString() };
  }

  function assertAccepted(
    companyId: string,
    records: CompanyRecords,
    mutation: Mutation,
    index: number,
  ): void {
    const refusal = checkMutation(records, mutation, views.getMutationContext(companyId, mutation));
    if (refusal) throw new MutationRefusedError(refusal, index);
  }

  function buildEntries(
    companyId: string,
    inputs: readonly MutationInput[],
  ): Omit<OutboxEntry, 'sequence'>[] {
    const view = views.getView(companyId);
    // By record id, the latest own create or edit that the replica does not show yet.
    const versionSourceIds = new Map<string, string>();
    for (const { mutation } of view.steps) {
      if (isVersionSource(mutation)) versionSourceIds.set(mutation.recordId, mutation.id);
    }

    let { records } = view;
    return inputs.map((input, index) => {
      const baseMutationId = versionSourceIds.get(input.recordId);
      if (baseMutationId && input.type.endsWith('.create')) {
        throw new MutationRefusedError({ code: 'duplicateId' }, index);
      }
      let mutation = buildMutation(input);
      assertAccepted(companyId, records, mutation, index);
      if (baseMutationId && input.baseVersion !== undefined) {
        mutation = { ...mutation, baseVersion: undefined, baseMutationId };
      }
      if (isVersionSource(mutation)) versionSourceIds.set(mutation.recordId, mutation.id);

      const labelBefore = findRecordLabel(records, mutation);
      records = applyMutation(records, mutation, views.getMutationContext(companyId, mutation));
      const recordLabel = findRecordLabel(records, mutation) ?? labelBefore ?? null;
      return { companyId, companyName: view.company.name, recordLabel, mutation, state: 'pending' };
    });
  }

  return {
    enqueueMutations: (companyId, inputs, { completedDrafts = [] } = {}) =>
      runExclusive(async () => {
        await views.loadView(companyId);
        const entries = buildEntries(companyId, inputs);
        const mutations = entries.map((entry) => entry.mutation);
        const completedDraftIds = completedDrafts.flatMap(
          (address) => drafts.get(address)?.instanceId ?? [],
        );
        if (entries[0] && completedDraftIds.length > 0)
          entries[0].completedDraftIds = completedDraftIds;

        // Uploads first: a file without its mutation is harmless, a mutation without its file is not.
        await uploadQueue.add(companyId, mutations.flatMap(getFileRefs));
        await outbox.append(entries);
        // A start also removes the drafts, as long as their entry is in the outbox. So the send waits for
        // this removal, and the caller need not.
        void drafts.removeInstances(completedDraftIds).catch(reportError).then(onSaved);
        return mutations;
      }),

    replacePayload: (mutationId, payload) =>
      runExclusive(async () => {
        const { companyId, mutation: failedMutation } = outbox.getFailedEntry(mutationId);
        // TypeScript cannot tie `payload` to the entry's type; the check below validates the pair.
        const mutation = { ...failedMutation, payload } as Mutation;
        const view = await views.loadView(companyId);
        const step = view.steps.find((candidate) => candidate.mutation.id === mutationId);
        assertAccepted(companyId, step?.recordsBefore ?? view.records, mutation, 0);

        await uploadQueue.add(companyId, getFileRefs(mutation));
        await outbox.update((entry) =>
          entry.mutation.id === mutationId
            ? { ...entry, mutation, state: 'pending', failure: undefined }
            : entry,
        );
        onSaved();
      }),

    findRefusal(companyId, input) {
      const mutation = buildMutation(input);
      return checkMutation(
        views.getView(companyId).records,
        mutation,
        views.getMutationContext(companyId, mutation),
      );
    },
  };
}
