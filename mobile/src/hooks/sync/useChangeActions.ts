import { useTranslation } from 'react-i18next';

import { useAction } from '@/components/feedback/useAction';
import { useConfirm, useToast } from '@/components/ui';
import { useResolutions, useWaitingEntries } from '@/hooks/data';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { countDependentChanges, dropsSafetyRestriction } from '@/sync/changes/waitingChanges';
import type { OutboxEntry } from '@/sync/outbox/types';

/** These drop or move work, so the user confirms them. */
type FinalDecision = 'keepTheirs' | 'discard' | 'adopt' | 'rebind';
type Decision = FinalDecision | 'keepMine' | 'retry';

/** The user's decisions on one failed change. Each closes the screen once it is stored. */
export function useChangeActions(entry: OutboxEntry) {
  const { t } = useTranslation('sync');
  const navigation = useRootNavigation();
  const resolutions = useResolutions();
  const entries = useWaitingEntries();
  const confirm = useConfirm();
  const showToast = useToast();
  const { runAction, isRunning, errorMessage } = useAction();
  const { mutation, failure } = entry;

  async function storeDecision(decision: Decision, resolve: () => Promise<void>) {
    await resolve();
    showToast(t(`decision.${decision}.done`));
    navigation.goBack();
  }

  function decide(decision: Decision, resolve: () => Promise<void>) {
    return runAction(() => storeDecision(decision, resolve));
  }

  function confirmAndDecide(
    decision: FinalDecision,
    resolve: () => Promise<void>,
    message: string,
  ) {
    return runAction(async () => {
      const title = t(`decision.${decision}.question`);
      const confirmLabel = t(`decision.${decision}.confirm`);
      if (await confirm({ title, message, confirmLabel, isDestructive: true }))
        await storeDecision(decision, resolve);
    });
  }

  function describeDiscard(): string {
    const dependentCount = countDependentChanges(entries, entry);
    return [
      t('signatureRef' in mutation.payload ? 'warning.discardSigned' : 'warning.discard'),
      dropsSafetyRestriction(entries, entry) && t('warning.discardRestriction'),
      dependentCount > 0 && t('warning.dependents', { count: dependentCount }),
    ]
      .filter(Boolean)
      .join(' ');
  }

  const discardMutation = () => resolutions.discardMutation(mutation.id);
  const relatedRecord = failure?.relatedRecord;
  const isDuplicateItem = mutation.type === 'item.create' && failure?.code === 'duplicateSerial';
  const isTagInUse = mutation.type === 'tag.bind' && failure?.code === 'tagInUse';

  return {
    keepMine: () => decide('keepMine', () => resolutions.keepMine(mutation.id)),
    keepTheirs: () => confirmAndDecide('keepTheirs', discardMutation, t('warning.keepTheirs')),
    retry: () => decide('retry', () => resolutions.retryMutation(mutation.id)),
    discard: () => confirmAndDecide('discard', discardMutation, describeDiscard()),
    /** Defined when another phone registered the same serial first. */
    adoptExistingItem:
      isDuplicateItem && relatedRecord
        ? () =>
            confirmAndDecide(
              'adopt',
              () => resolutions.adoptExistingItem(mutation.id, relatedRecord.id),
              t('warning.adopt', { label: relatedRecord.label }),
            )
        : undefined,
    /** Defined when another phone bound the same tag first. */
    rebindTag:
      isTagInUse && relatedRecord
        ? () =>
            confirmAndDecide(
              'rebind',
              () => resolutions.replacePayload(mutation.id, { ...mutation.payload, rebind: true }),
              t('warning.rebind', { label: relatedRecord.label }),
            )
        : undefined,
    isRunning,
    errorMessage,
  };
}

export type ChangeActions = ReturnType<typeof useChangeActions>;
