import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '@/components/ui';
import { useSessionActions } from '@/hooks/data';

export function StorageErrorScreen() {
  const { t } = useTranslation(['common', 'errors']);
  const { restoreSession } = useSessionActions();
  return (
    <Screen>
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t('storageError.title')}
        message={t('errors:storageRead')}
        action={{ label: t('actions.retry'), icon: 'refresh', onPress: restoreSession }}
      />
    </Screen>
  );
}
