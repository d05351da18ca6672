import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui';
import { useRole } from '@/hooks/data';
import { canEditUnits } from '@/lib/permissions';
import { useRootNavigation } from '@/navigation/useRootNavigation';

export function NoUnitsState() {
  const { t } = useTranslation('organization');
  const navigation = useRootNavigation();
  const canAdd = canEditUnits(useRole());
  const openForm = () => navigation.navigate('UnitForm');
  return (
    <EmptyState
      icon="business-outline"
      helpTopic="organization"
      title={t('empty.title')}
      message={t(canAdd ? 'empty.message' : 'empty.askAdmin')}
      action={canAdd ? { label: t('empty.action'), icon: 'add', onPress: openForm } : undefined}
    />
  );
}
