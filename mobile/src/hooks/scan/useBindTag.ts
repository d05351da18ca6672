import { useTranslation } from 'react-i18next';

import { useDeviceAdapters } from '@/device/DeviceAdaptersContext';
import { useSaveAction } from '@/hooks/equipment/useSaveAction';
import { getTargetShortLabel } from '@/lib/equipment/targetDisplay';
import type { Target } from '@/lib/targets';

import { useConfirmRebind } from './useConfirmRebind';
import { useFindTagOwner } from './useFindTagOwner';
import { useReadTag } from './useReadTag';

/**
 * Returns a function that binds a tag to `target` and resolves with whether it is bound. Without
 * `knownTagUid` it asks for a scan. It confirms a rebind, explains a failure, and never rejects.
 */
export function useBindTag() {
  const { t } = useTranslation('scan');
  const { haptics } = useDeviceAdapters();
  const { saveAction } = useSaveAction();
  const readTag = useReadTag();
  const findTagOwner = useFindTagOwner();
  const confirmRebind = useConfirmRebind();

  return async function bindTag(target: Target, knownTagUid?: string): Promise<boolean> {
    const { targetType, record } = target;
    const label = getTargetShortLabel(target);
    const tagUid = knownTagUid ?? (await readTag(label));
    if (!tagUid) return false;
    const owner = findTagOwner(tagUid);
    const rebind = owner !== undefined && owner.record.id !== record.id;
    if (rebind && !(await confirmRebind(owner))) return false;
    const isBound = await saveAction(
      [{ type: 'tag.bind', recordId: record.id, payload: { targetType, tagUid, rebind } }],
      { successMessage: t('bind.done', { label }), failureTitle: t('bind.failed') },
    );
    if (isBound) haptics.play('success');
    return isBound;
  };
}
