import { useTranslation } from 'react-i18next';

import type { StatusChipProps } from '@/components/ui';

/** Returns a function that gives the badge of a record whose tag a binding would replace. */
export function useTagBadge(isBindingTag: boolean) {
  const { t } = useTranslation('scan');
  return function getTagBadge({ tagUid }: { tagUid: string | null }): StatusChipProps | undefined {
    if (!isBindingTag || !tagUid) return undefined;
    return { label: t('picker.hasTag'), icon: 'nfc', tone: 'neutral' };
  };
}
