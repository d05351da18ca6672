import { useMemo } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SelectField, TextField } from '@/components/ui';
import { useLanguage } from '@/i18n/useLanguage';
import type { CompanyForm } from '@/lib/auth/companyForms';
import { listCountryOptions, listTimeZoneOptions } from '@/lib/auth/regions';

export function CompanyFields({ control }: { control: Control<CompanyForm> }) {
  const { t } = useTranslation('auth');
  const language = useLanguage();
  const timeZone = useWatch({ control, name: 'timeZone' });
  const countryOptions = useMemo(() => listCountryOptions(language), [language]);
  const timeZoneOptions = useMemo(
    () => listTimeZoneOptions(timeZone, language),
    [timeZone, language],
  );
  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('company.name')}
        textContentType="organizationName"
        autoCapitalize="words"
      />
      <SelectField
        control={control}
        name="country"
        label={t('company.country')}
        options={countryOptions}
      />
      <SelectField
        control={control}
        name="timeZone"
        label={t('company.timeZone')}
        hint={t('company.timeZoneHint')}
        options={timeZoneOptions}
      />
    </>
  );
}
