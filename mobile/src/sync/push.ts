import { ApiError } from '@/api/ApiError';
import type { HoldfastApi } from '@/api/holdfastApi';
import type { Clock } from '@/device/types';

import { selectSendableEntries } from './outbox/dependencies';
import type { Outbox } from './outbox/outbox';
import type { OutboxEntry } from './outbox/types';

const MAX_BATCH_SIZE = 200;
/** A full batch can time out on a weak connection for ever, so a pass starts small after no answer. */
const BATCH_SIZE_AFTER_NETWORK_FAILURE = 20;
const MAX_INTERNAL_ERROR_COUNT = 5;

interface PusherOptions {
  api: HoldfastApi;
  outbox: Outbox;
  clock: Clock;
  /** The server has answered a push of this company, so there is something to pull. */
  onAnswered(companyId: string): void;
}

/** The state of one pass over a company's entries. */
interface PushPass {
  batchSize: number;
  deferredMutationIds: Set<string>;
}

/** Returns a function that sends all that a company can send, and rejects on a retryable failure. */
export function createPusher({ api, outbox, clock, onAnswered }: PusherOptions) {
  const internalErrorCounts = new Map<string, number>();
  let initialBatchSize = MAX_BATCH_SIZE;

  function markFailed(failedEntries: readonly OutboxEntry[], error: ApiError): Promise<void> {
    const mutations = new Set(failedEntries.map((entry) => entry.mutation));
    const state = error.kind === 'conflict' ? 'conflict' : 'rejected';
    return outbox.update((entry) =>
      // A refused request can still acknowledge the mutations that an earlier one applied.
      mutations.has(entry.mutation) && entry.state !== 'acknowledged'
        ? { ...entry, state, failure: error.failure }
        : entry,
    );
  }

  /** Counts a 500 that names `mutationId`, and returns whether that mutation has used up its attempts. */
  function recordInternalError(mutationId: string): boolean {
    const errorCount = (internalErrorCounts.get(mutationId) ?? 0) + 1;
    internalErrorCounts.set(mutationId, errorCount % MAX_INTERNAL_ERROR_COUNT);
    return errorCount === MAX_INTERNAL_ERROR_COUNT;
  }

  /** After a restore, another phone may still bring the record that a replayed mutation needs. */
  function isAwaitingTarget({ replayUntil }: OutboxEntry, error: ApiError): boolean {
    return (
      error.code === 'recordNotFound' &&
      replayUntil !== undefined &&
      clock.now() < new Date(replayUntil)
    );
  }

  async function handleFailure(
    batch: OutboxEntry[],
    error: ApiError,
    pass: PushPass,
  ): Promise<void> {
    const namedEntry = batch.find(({ mutation }) => mutation.id === error.failure?.mutationId);
    if (namedEntry && error.status === 500 && recordInternalError(namedEntry.mutation.id)) {
      return markFailed([namedEntry], error);
    }
    if (error.kind === 'network' || error.status === 408)
      initialBatchSize = BATCH_SIZE_AFTER_NETWORK_FAILURE;
    if (!error.isPermanent) throw error;

    if (namedEntry && isAwaitingTarget(namedEntry, error)) {
      pass.deferredMutationIds.add(namedEntry.mutation.id);
    } else if (namedEntry) {
      await markFailed([namedEntry], error);
    } else if (batch.length === 1 || error.code === 'membershipInactive') {
      await markFailed(batch, error);
    } else {
      // The request was too large or was refused as a whole: halving isolates the entry at fault.
      pass.batchSize = Math.ceil(batch.length / 2);
    }
  }

  async function pushBatch(companyId: string, batch: OutboxEntry[], pass: PushPass): Promise<void> {
    const mutations = batch.map((entry) => entry.mutation);
    let appliedMutationIds: readonly string[];
    let failure: ApiError | undefined;
    try {
      ({ appliedMutationIds } = await api.pushMutations({ companyId, mutations }));
      // A success that acknowledges nothing would be sent again at once, without end.
      if (!mutations.some(({ id }) => appliedMutationIds.includes(id)))
        failure = ApiError.fromNetworkFailure();
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      ({ appliedMutationIds } = error);
      failure = error;
    }

    try {
      await outbox.acknowledge(appliedMutationIds);
      if (failure) await handleFailure(batch, failure, pass);
    } finally {
      if (appliedMutationIds.length > 0 || failure?.isPermanent) onAnswered(companyId);
    }
  }

  return async function pushCompany(companyId: string): Promise<void> {
    const pass: PushPass = { batchSize: initialBatchSize, deferredMutationIds: new Set() };
    initialBatchSize = MAX_BATCH_SIZE;
    for (;;) {
      const batch = selectSendableEntries(
        outbox.listEntries(companyId),
        pass.deferredMutationIds,
      ).slice(0, pass.batchSize);
      if (batch.length === 0) return;
      await pushBatch(companyId, batch, pass);
    }
  };
}
