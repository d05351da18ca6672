import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui';
import { useRole } from '@/hooks/data';
import { canEditStock } from '@/lib/permissions';
import { useRootNavigation } from '@/navigation/useRootNavigation';

/** `hasAction` is false inside a sheet, which would cover the form that the action opens. */
export function NoStockState({ hasAction = true }: { hasAction?: boolean }) {
  const { t } = useTranslation('workwear');
  const navigation = useRootNavigation();
  const canAdd = canEditStock(useRole()) && hasAction;
  const openForm = () => navigation.navigate('AddGarment');
  return (
    <EmptyState
      pictogram="garment"
      helpTopic={hasAction ? 'workwear' : undefined}
      title={t('empty.title')}
      message={t(canAdd ? 'empty.message' : 'empty.adminAdds')}
      action={
        canAdd ? { label: t('garmentForm.title'), icon: 'add', onPress: openForm } : undefined
      }
    />
  );
}
