import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui';
import { useRole } from '@/hooks/data';
import { canEditWorkers } from '@/lib/permissions';

export function NoWorkersState({ onAdd }: { onAdd: () => void }) {
  const { t } = useTranslation('workers');
  const canAdd = canEditWorkers(useRole());
  return (
    <EmptyState
      icon="people-outline"
      title={t('empty.title')}
      message={t(canAdd ? 'empty.message' : 'empty.askManager')}
      action={canAdd ? { label: t('empty.action'), icon: 'add', onPress: onAdd } : undefined}
    />
  );
}
