import { useTranslation } from 'react-i18next';

import { useConfirm, useToast, type MenuAction } from '@/components/ui';
import { useEnqueue } from '@/hooks/data';
import { useFailureDialog } from '@/hooks/equipment/useFailureDialog';
import { getTargetLabel, type Target } from '@/lib/targets';

import { useBindTag } from './useBindTag';

/** Returns a function that lists the menu actions for the tag of a record. */
export function useTagActions() {
  const { t } = useTranslation('scan');
  const enqueue = useEnqueue();
  const bindTag = useBindTag();
  const confirm = useConfirm();
  const showToast = useToast();
  const showFailure = useFailureDialog();

  async function unbindTag(target: Target, tagUid: string) {
    const { targetType, record } = target;
    const isConfirmed = await confirm({
      title: t('unbind.title'),
      message: t('unbind.message', { label: getTargetLabel(target) }),
      confirmLabel: t('unbind.action'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await enqueue({ type: 'tag.unbind', recordId: record.id, payload: { targetType, tagUid } });
      showToast(t('unbind.done'));
    } catch (error) {
      await showFailure(t('unbind.failed'), error);
    }
  }

  return function listTagActions(target: Target): MenuAction[] {
    const { tagUid } = target.record;
    const onPress = () => void bindTag(target);
    if (!tagUid) return [{ title: t('bind.action'), icon: 'nfc', onPress }];
    return [
      { title: t('bind.replace'), icon: 'nfc', onPress },
      {
        title: t('unbind.action'),
        icon: 'close-circle-outline',
        onPress: () => void unbindTag(target, tagUid),
      },
    ];
  };
}
