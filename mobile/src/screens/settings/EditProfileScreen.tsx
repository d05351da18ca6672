import { useTranslation } from 'react-i18next';

import { ProfileFields } from '@/components/auth/ProfileFields';
import { SubmitBar } from '@/components/feedback/SubmitBar';
import { Header, Screen, useToast } from '@/components/ui';
import { useProfileForm } from '@/hooks/auth/useProfileForm';
import type { RootScreenProps } from '@/navigation/types';

export function EditProfileScreen({ navigation }: RootScreenProps<'EditProfile'>) {
  const { t } = useTranslation(['settings', 'common']);
  const showToast = useToast();
  const { control, ...submission } = useProfileForm(() => {
    showToast(t('common:saved'));
    navigation.goBack();
  });
  return (
    <Screen
      header={<Header leading="close" title={t('profile')} />}
      footer={
        <SubmitBar label={t('common:actions.save')} icon="checkmark" submission={submission} />
      }
    >
      <ProfileFields control={control} />
    </Screen>
  );
}
