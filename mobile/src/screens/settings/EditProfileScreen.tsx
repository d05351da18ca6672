import { useTranslation } from 'react-i18next';

import { ProfileFields } from '@/components/auth/ProfileFields';
import { ActionBar, Button, Header, Screen, useToast } from '@/components/ui';
import { useProfileForm } from '@/hooks/auth/useProfileForm';
import type { RootScreenProps } from '@/navigation/types';

export function EditProfileScreen({ navigation }: RootScreenProps<'EditProfile'>) {
  const { t } = useTranslation(['settings', 'common']);
  const showToast = useToast();
  const { control, submit, isSubmitting, errorMessage } = useProfileForm(() => {
    showToast(t('common:saved'));
    navigation.goBack();
  });
  return (
    <Screen
      header={<Header leading="close" title={t('profile')} />}
      footer={
        <ActionBar errorMessage={errorMessage}>
          <Button
            label={t('common:actions.save')}
            icon="checkmark"
            isLoading={isSubmitting}
            onPress={submit}
          />
        </ActionBar>
      }
    >
      <ProfileFields control={control} />
    </Screen>
  );
}
