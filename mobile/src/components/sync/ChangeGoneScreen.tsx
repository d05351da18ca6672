import { useTranslation } from 'react-i18next';

import { EmptyState, Header, Screen } from '@/components/ui';
import { useRootNavigation } from '@/navigation/useRootNavigation';

/** Replaces the screen of a change that has left the outbox. */
export function ChangeGoneScreen() {
  const { t } = useTranslation(['sync', 'common']);
  const navigation = useRootNavigation();
  return (
    <Screen header={<Header title={t('title')} />}>
      <EmptyState
        icon="cloud-done-outline"
        title={t('gone.title')}
        message={t('gone.message')}
        action={{ label: t('common:actions.done'), icon: 'checkmark', onPress: navigation.goBack }}
      />
    </Screen>
  );
}
