import { useTranslation } from 'react-i18next';

import { useAction } from '@/components/feedback/useAction';
import { useActionMenu, useConfirm, useToast } from '@/components/ui';
import { useResolutions, useWaitingEntries, useWaitingUploads } from '@/hooks/data';
import { dropsSafetyRestriction } from '@/sync/changes/waitingChanges';
import type { Upload } from '@/sync/files/uploadQueue';

/** The decisions on refused files, and on all refused work at once, such as after a membership has ended. */
export function useSyncActions() {
  const { t } = useTranslation(['sync', 'common']);
  const resolutions = useResolutions();
  const confirm = useConfirm();
  const showMenu = useActionMenu();
  const showToast = useToast();
  const { runAction, errorMessage } = useAction();
  const entries = useWaitingEntries();
  const rejectedEntries = entries.filter(({ state }) => state === 'rejected');
  const rejectedUploads = useWaitingUploads().filter(({ state }) => state === 'rejected');
  const rejectedCount = rejectedEntries.length + rejectedUploads.length;

  function confirmDiscard(title: string, message: string): Promise<boolean> {
    const confirmLabel = t('decision.discard.confirm');
    return confirm({ title, message, confirmLabel, isDestructive: true });
  }

  async function discardUpload({ fileRef }: Upload) {
    if (await confirmDiscard(t('upload.discardQuestion'), t('upload.discardMessage')))
      await resolutions.discardUpload(fileRef);
  }

  async function retryAll() {
    for (const { mutation } of rejectedEntries) await resolutions.retryMutation(mutation.id);
    for (const { fileRef } of rejectedUploads) await resolutions.retryUpload(fileRef);
    showToast(t('decision.retry.done'));
  }

  async function discardAll() {
    const hasRestriction = rejectedEntries.some((entry) => dropsSafetyRestriction(entries, entry));
    const message = [t('all.discardMessage'), hasRestriction && t('warning.discardRestriction')]
      .filter(Boolean)
      .join(' ');
    if (!(await confirmDiscard(t('all.discardQuestion', { total: rejectedCount }), message)))
      return;
    for (const { mutation } of rejectedEntries) await resolutions.discardMutation(mutation.id);
    for (const { fileRef } of rejectedUploads) await resolutions.discardUpload(fileRef);
    showToast(t('decision.discard.done'));
  }

  function showDecisions(title: string, retry: () => Promise<void>, discard: () => Promise<void>) {
    showMenu({
      title,
      actions: [
        { title: t('common:actions.retry'), icon: 'refresh', onPress: () => runAction(retry) },
        {
          title: t('decision.discard.label'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: () => runAction(discard),
        },
      ],
    });
  }

  return {
    rejectedUploads,
    rejectedCount,
    errorMessage,
    openAllMenu: () =>
      showDecisions(t('all.title', { total: rejectedCount }), retryAll, discardAll),
    openUploadMenu: (upload: Upload, title: string) =>
      showDecisions(
        title,
        () => resolutions.retryUpload(upload.fileRef),
        () => discardUpload(upload),
      ),
  };
}
