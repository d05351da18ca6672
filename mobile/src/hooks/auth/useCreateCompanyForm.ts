import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { useFormSubmit } from '@/components/feedback/useAction';
import { useDiscardGuard } from '@/components/ui';
import { useDeviceAdapters } from '@/device/DeviceAdaptersContext';
import { useSessionActions } from '@/hooks/data';
import { CompanyForm } from '@/lib/auth/companyForms';
import { isCountryCode } from '@/lib/auth/regions';
import { createFormResolver } from '@/lib/forms/formRules';

/** A successful save selects the new company, which closes every screen. */
export function useCreateCompanyForm() {
  const { localization, uuidGenerator } = useDeviceAdapters();
  const { createCompany } = useSessionActions();
  const [companyId] = useState(() => uuidGenerator.createUuid());
  const regionCode = localization.getRegionCode();
  const form = useForm<CompanyForm>({
    defaultValues: {
      name: '',
      country: isCountryCode(regionCode) ? regionCode : '',
      timeZone: localization.getTimeZone(),
      address: '',
    },
    resolver: createFormResolver(CompanyForm),
  });
  useDiscardGuard(form.formState.isDirty);
  const submission = useFormSubmit(form, ({ name, country, timeZone }) =>
    createCompany({ id: companyId, name: name.trim(), country, timeZone }),
  );
  return { control: form.control, submission };
}
