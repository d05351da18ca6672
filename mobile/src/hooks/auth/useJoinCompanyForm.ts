import { useForm } from 'react-hook-form';

import { useFormSubmit } from '@/components/feedback/useAction';
import { useSessionActions } from '@/hooks/data';
import { JoinCompanyForm } from '@/lib/auth/companyForms';
import { createFormResolver } from '@/lib/forms/formRules';
import { useRootNavigation } from '@/navigation/useRootNavigation';

export function useJoinCompanyForm() {
  const navigation = useRootNavigation();
  const { joinCompany } = useSessionActions();
  const form = useForm<JoinCompanyForm>({
    defaultValues: { inviteCode: '' },
    resolver: createFormResolver(JoinCompanyForm),
  });
  const submission = useFormSubmit(form, async ({ inviteCode }) => {
    await joinCompany(inviteCode.trim());
    // A change of company closes this screen, but the code may be the current company's own.
    if (navigation.isFocused()) navigation.goBack();
  });
  return { control: form.control, ...submission };
}
