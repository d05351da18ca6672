import { useTranslation } from 'react-i18next';

import { ProfileFields } from '@/components/auth/ProfileFields';
import { AccountActions } from '@/components/settings/AccountActions';
import { ActionBar, Button, LargeHeader, Screen } from '@/components/ui';
import { useProfileForm } from '@/hooks/auth/useProfileForm';
import { useUser } from '@/hooks/data';

export function CreateProfileScreen() {
  const { t } = useTranslation(['auth', 'common']);
  const { email } = useUser();
  const { control, submit, isSubmitting, errorMessage } = useProfileForm();
  return (
    <Screen
      header={<LargeHeader label={email} title={t('profile.title')} />}
      footer={
        <ActionBar errorMessage={errorMessage}>
          <Button
            label={t('common:actions.continue')}
            icon="arrow-forward"
            isLoading={isSubmitting}
            onPress={submit}
          />
        </ActionBar>
      }
    >
      <ProfileFields control={control} />
      <AccountActions />
    </Screen>
  );
}
