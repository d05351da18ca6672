import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/ui';
import { useSyncEngine } from '@/hooks/data';
import { useFailureDialog } from '@/hooks/equipment/useFailureDialog';
import { useRootNavigation } from '@/navigation/useRootNavigation';

import type { Batch } from './useBatch';

/** Returns a function that confirms, removes the batch's drafts and leaves. */
export function useDiscardBatch({ entries, removedLabels, draftAddresses }: Batch) {
  const { t } = useTranslation('batch');
  const navigation = useRootNavigation();
  const { drafts } = useSyncEngine();
  const confirm = useConfirm();
  const showFailure = useFailureDialog();

  return async function discardBatch(): Promise<void> {
    // While the records are still being read, every entry counts as removed.
    const count = entries.length + removedLabels.length;
    const isConfirmed =
      count === 0 ||
      (await confirm({
        title: t('discard.title'),
        message: t('discard.message', { count }),
        confirmLabel: t('discard.confirm'),
        isDestructive: true,
      }));
    if (!isConfirmed) return;
    navigation.goBack();
    const instanceIds = draftAddresses.flatMap((address) => drafts.get(address)?.instanceId ?? []);
    await drafts
      .removeInstances(instanceIds)
      .catch((error) => showFailure(t('discard.action'), error));
  };
}
