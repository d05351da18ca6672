import { useTranslation } from 'react-i18next';

import { Notice, Row, RowGroup, SectionLabel } from '@/components/ui';
import { useUser } from '@/hooks/data';
import { useAccountActions } from '@/hooks/settings/useAccountActions';

export function AccountActions() {
  const { t } = useTranslation('settings');
  const { email } = useUser();
  const { confirmSignOut, confirmDeletion, isRunning, errorMessage } = useAccountActions();
  return (
    <>
      <SectionLabel label={t('account')} />
      {!!errorMessage && <Notice tone="danger" message={errorMessage} />}
      <RowGroup>
        <Row
          icon="log-out-outline"
          title={t('signOut.action')}
          subtitle={email}
          trailing={null}
          disabled={isRunning}
          onPress={confirmSignOut}
        />
        <Row
          icon="trash-outline"
          title={t('deleteAccount.action')}
          trailing={null}
          isDestructive
          disabled={isRunning}
          onPress={confirmDeletion}
        />
      </RowGroup>
    </>
  );
}
