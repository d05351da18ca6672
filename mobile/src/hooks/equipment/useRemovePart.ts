import { useTranslation } from 'react-i18next';

import type { Item } from '@/api/types';
import { useConfirm } from '@/components/ui';
import { useCompanyView } from '@/hooks/data';
import { PARENT_NAMESPACES, toRemovePartInput, type ParentTarget } from '@/lib/equipment/parts';
import { getTargetShortLabel } from '@/lib/equipment/targetDisplay';

import { useSaveAction } from './useSaveAction';

/** Returns a function that takes an item out of `parent`, after saying what follows from that. */
export function useRemovePart(parent: ParentTarget) {
  const { t } = useTranslation([PARENT_NAMESPACES[parent.targetType], 'kits', 'systems', 'common']);
  const workers = useCompanyView((view) => view.records.workers);
  const { saveAction } = useSaveAction();
  const confirm = useConfirm();

  function describeConsequence(item: Item): string {
    const holder = workers.get(item.holderWorkerId)?.fullName;
    if (holder) return t('kits:removeHeldMember', { holder });
    const isRetired = parent.targetType === 'fallSystem' && parent.record.retiredOn !== null;
    return t(isRetired ? 'systems:removeFromRetired' : 'parts.remove.message');
  }

  return async function removePart(item: Item): Promise<void> {
    const name = getTargetShortLabel({ targetType: 'item', record: item });
    const isConfirmed = await confirm({
      title: t('parts.remove.title', { name }),
      message: describeConsequence(item),
      confirmLabel: t('common:actions.remove'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await saveAction([toRemovePartInput(parent, item)], {
      successMessage: t('parts.remove.done'),
      failureTitle: t('parts.remove.failed'),
    });
  };
}
