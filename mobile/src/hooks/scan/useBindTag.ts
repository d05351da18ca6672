import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui';
import { useDeviceAdapters } from '@/device/DeviceAdaptersContext';
import { useEnqueue } from '@/hooks/data';
import { useFailureDialog } from '@/hooks/equipment/useFailureDialog';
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
  const enqueue = useEnqueue();
  const readTag = useReadTag();
  const findTagOwner = useFindTagOwner();
  const confirmRebind = useConfirmRebind();
  const showToast = useToast();
  const showFailure = useFailureDialog();

  return async function bindTag(target: Target, knownTagUid?: string): Promise<boolean> {
    const { targetType, record } = target;
    const label = getTargetShortLabel(target);
    const tagUid = knownTagUid ?? (await readTag(label));
    if (!tagUid) return false;
    const owner = findTagOwner(tagUid);
    const rebind = owner !== undefined && owner.record.id !== record.id;
    if (rebind && !(await confirmRebind(owner))) return false;
    try {
      await enqueue({
        type: 'tag.bind',
        recordId: record.id,
        payload: { targetType, tagUid, rebind },
      });
    } catch (error) {
      await showFailure(t('bind.failed'), error);
      return false;
    }
    haptics.play('success');
    showToast(t('bind.done', { label }));
    return true;
  };
}
