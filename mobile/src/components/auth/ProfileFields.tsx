import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField, Text, TextField } from '@/components/ui';
import type { ProfileForm } from '@/lib/auth/profileForm';

export function ProfileFields({ control }: { control: Control<ProfileForm> }) {
  const { t } = useTranslation('auth');
  return (
    <>
      <Text color="secondary" className="pb-2">
        {t('profile.message')}
      </Text>
      <TextField
        control={control}
        name="name"
        label={t('profile.name')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="firm"
        label={t('profile.firm')}
        hint={t('profile.firmHint')}
        textContentType="organizationName"
        autoCapitalize="words"
        isOptional
      />
      <TextField
        control={control}
        name="qualification"
        label={t('profile.qualification')}
        hint={t('profile.qualificationHint')}
        isOptional
      />
      <DateField
        control={control}
        name="qualificationExpiresOn"
        label={t('profile.qualificationExpiresOn')}
        isOptional
      />
    </>
  );
}
