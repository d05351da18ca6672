import { useTranslation } from 'react-i18next';

import type { Item, Recall } from '@/api/types';
import { useAction } from '@/components/feedback/useAction';
import { useActionMenu, useConfirm, useToast } from '@/components/ui';
import { useEnqueue } from '@/hooks/data';
import { useOpenTarget } from '@/hooks/equipment/useOpenTarget';
import { useRootNavigation } from '@/navigation/useRootNavigation';

export function useRecallActions(recall: Recall) {
  const { t } = useTranslation('safety');
  const navigation = useRootNavigation();
  const enqueue = useEnqueue();
  const confirm = useConfirm();
  const showMenu = useActionMenu();
  const showToast = useToast();
  const openTarget = useOpenTarget();
  const { runAction, errorMessage } = useAction();

  async function quarantineItem({ id }: Item) {
    const payload = { reason: 'recall', note: recall.note, recallId: recall.id } as const;
    await enqueue({ type: 'item.quarantine', recordId: id, payload });
    showToast(t('quarantine.saved'));
  }

  async function excludeItem({ id, serial }: Item) {
    const isConfirmed = await confirm({
      title: t('recall.check.excludeTitle', { serial }),
      message: t('recall.check.excludeMessage'),
      confirmLabel: t('recall.check.exclude'),
    });
    if (!isConfirmed) return;
    await enqueue({ type: 'recall.excludeItem', recordId: recall.id, payload: { itemId: id } });
    showToast(t('recall.check.excluded'));
  }

  function openManualCheck(item: Item) {
    showMenu({
      label: t('recall.sections.unchecked'),
      title: item.serial,
      actions: [
        {
          title: t('recall.check.quarantine'),
          icon: 'ban-outline',
          isDestructive: true,
          onPress: () => runAction(() => quarantineItem(item)),
        },
        {
          title: t('recall.check.exclude'),
          icon: 'checkmark-circle-outline',
          onPress: () => runAction(() => excludeItem(item)),
        },
        {
          title: t('recall.check.openItem'),
          icon: 'cube-outline',
          onPress: () => openTarget('item', item.id),
        },
      ],
    });
  }

  async function deleteRecall() {
    const isConfirmed = await confirm({
      title: t('recall.delete.title'),
      message: t('recall.delete.message'),
      confirmLabel: t('recall.delete.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await enqueue({ type: 'recall.delete', recordId: recall.id, payload: {} });
    showToast(t('recall.delete.done'));
    navigation.goBack();
  }

  return { openManualCheck, deleteRecall: () => runAction(deleteRecall), errorMessage };
}
