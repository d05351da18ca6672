import { useTranslation } from 'react-i18next';

import { useConfirm, type MenuAction } from '@/components/ui';
import { useSaveAction } from '@/hooks/equipment/useSaveAction';
import { getTargetLabel, type Target } from '@/lib/targets';

import { useBindTag } from './useBindTag';

/** Returns a function that lists the menu actions for the tag of a record. */
export function useTagActions() {
  const { t } = useTranslation('scan');
  const { saveAction } = useSaveAction();
  const bindTag = useBindTag();
  const confirm = useConfirm();

  async function unbindTag(target: Target, tagUid: string) {
    const { targetType, record } = target;
    const isConfirmed = await confirm({
      title: t('unbind.title'),
      message: t('unbind.message', { label: getTargetLabel(target) }),
      confirmLabel: t('unbind.action'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await saveAction(
      [{ type: 'tag.unbind', recordId: record.id, payload: { targetType, tagUid } }],
      { successMessage: t('unbind.done'), failureTitle: t('unbind.failed') },
    );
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
