import { useTranslation } from 'react-i18next';

import { ProfileFields } from '@/components/auth/ProfileFields';
import { FormScreen } from '@/components/feedback/FormScreen';
import { useToast } from '@/components/ui';
import { useProfileForm } from '@/hooks/auth/useProfileForm';
import type { RootScreenProps } from '@/navigation/types';

export function EditProfileScreen({ navigation }: RootScreenProps<'EditProfile'>) {
  const { t } = useTranslation(['settings', 'common']);
  const showToast = useToast();
  const { control, submission } = useProfileForm(() => {
    showToast(t('common:saved'));
    navigation.goBack();
  });
  return (
    <FormScreen title={t('profile')} submission={submission}>
      <ProfileFields control={control} />
    </FormScreen>
  );
}
