import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormSubmit } from '@/components/feedback/useAction';
import { useDiscardGuard, useToast } from '@/components/ui';
import { useCompany, useEnqueue } from '@/hooks/data';
import { CompanyForm, toCompanyPayload, toCompanyValues } from '@/lib/auth/companyForms';
import { createFormResolver } from '@/lib/forms/formRules';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { pickChangedFields } from '@/sync/reducers/recordWrites';

export function useCompanyForm() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const enqueue = useEnqueue();
  const showToast = useToast();
  // The edit is based on the company as it was when the form opened.
  const [company] = useState(useCompany());
  const initialValues = toCompanyValues(company);
  const form = useForm<CompanyForm>({
    defaultValues: initialValues,
    resolver: createFormResolver(CompanyForm),
  });
  const releaseGuard = useDiscardGuard(form.formState.isDirty);
  const submission = useFormSubmit(form, async (values) => {
    const payload = pickChangedFields(toCompanyPayload(initialValues), toCompanyPayload(values));
    if (Object.keys(payload).length > 0) {
      const { id: recordId, version: baseVersion } = company;
      await enqueue({ type: 'company.update', recordId, baseVersion, payload });
    }
    releaseGuard();
    showToast(t('saved'));
    navigation.goBack();
  });
  return { control: form.control, submission };
}
