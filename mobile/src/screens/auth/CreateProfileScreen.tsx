import { useTranslation } from 'react-i18next';

import { ProfileFields } from '@/components/auth/ProfileFields';
import { SubmitBar } from '@/components/feedback/SubmitBar';
import { AccountActions } from '@/components/settings/AccountActions';
import { LargeHeader, Screen } from '@/components/ui';
import { useProfileForm } from '@/hooks/auth/useProfileForm';
import { useUser } from '@/hooks/data';

export function CreateProfileScreen() {
  const { t } = useTranslation(['auth', 'common']);
  const { email } = useUser();
  const { control, submission } = useProfileForm();
  return (
    <Screen
      header={<LargeHeader label={email} title={t('profile.title')} />}
      footer={
        <SubmitBar
          label={t('common:actions.continue')}
          icon="arrow-forward"
          submission={submission}
        />
      }
    >
      <ProfileFields control={control} />
      <AccountActions />
    </Screen>
  );
}
