import type { Clock } from '@/device/types';

import type { UploadQueue } from './files/uploadQueue';
import type { Outbox } from './outbox/outbox';
import { computeRetentionEnd, type Retention } from './outbox/retention';
import type { OutboxEntry } from './outbox/types';
import { getFileRefs } from './reducers';

interface ReplayServices {
  outbox: Outbox;
  retention: Retention;
  uploadQueue: UploadQueue;
  clock: Clock;
}

interface FullResync {
  companyId: string;
  epoch: string;
  previousEpoch: string | undefined;
  /** Every mutation of this user that the server's database contains. */
  appliedMutationIds: ReadonlySet<string>;
}

/**
 * After a full resync, queues again what the server had acknowledged and no longer has, which means
 * that it was restored from a backup. Safe to repeat; must finish before the new replica is stored.
 */
export async function replayLostMutations(
  { outbox, retention, uploadQueue, clock }: ReplayServices,
  { companyId, epoch, previousEpoch, appliedMutationIds }: FullResync,
): Promise<void> {
  const isApplied = (entry: OutboxEntry) => appliedMutationIds.has(entry.mutation.id);
  const outdatedEntries = (await retention.load()).filter(
    (entry) => entry.companyId === companyId && entry.epoch !== epoch,
  );
  const isRestored = outdatedEntries.length > 0 || (previousEpoch ?? epoch) !== epoch;
  const replayUntil = isRestored ? computeRetentionEnd(clock) : undefined;
  const toReplay = (entry: OutboxEntry): OutboxEntry => ({
    ...entry,
    state: 'pending',
    failure: undefined,
    replayUntil,
  });

  function needsReplay(entry: OutboxEntry): boolean {
    if (entry.companyId !== companyId || isApplied(entry)) return false;
    if (entry.state === 'acknowledged') return true;
    return isRestored && (entry.state === 'pending' || entry.failure?.code === 'recordNotFound');
  }

  // A file travels apart from its mutation, so the backup may lack it even where it has the mutation.
  const companyEntries = outbox.listEntries(companyId);
  const resentEntries = isRestored
    ? [...outdatedEntries, ...companyEntries]
    : companyEntries.filter(needsReplay);
  await uploadQueue.requeue(
    companyId,
    resentEntries.flatMap((entry) => getFileRefs(entry.mutation)),
  );

  const lostEntries = outdatedEntries.filter((entry) => !isApplied(entry));
  await outbox.update((entry) => (needsReplay(entry) ? toReplay(entry) : entry));
  await outbox.restore(lostEntries.map(toReplay));
  await retention.remove(lostEntries);
  await retention.retain(outdatedEntries.filter(isApplied), epoch);
}
