import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '@/components/ui';
import { useSession, useSessionActions } from '@/hooks/data';

export function StorageErrorScreen() {
  const { t } = useTranslation(['common', 'errors']);
  const { restoreSession, discardDamagedEntries } = useSessionActions();
  const session = useSession();
  const count = session.status === 'storageError' ? session.damagedEntryCount : 0;
  if (count > 0) {
    return (
      <Screen>
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title={t('storageError.damagedTitle', { count })}
          message={t('storageError.damagedMessage')}
          action={{
            label: t('storageError.discardDamaged'),
            icon: 'arrow-forward',
            onPress: discardDamagedEntries,
          }}
        />
      </Screen>
    );
  }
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
