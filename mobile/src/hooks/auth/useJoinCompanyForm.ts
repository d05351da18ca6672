import { useForm } from 'react-hook-form';

import { useFormSubmit } from '@/components/feedback/useAction';
import { useSessionActions } from '@/hooks/data';
import { JoinCompanyForm } from '@/lib/auth/companyForms';
import { createFormResolver } from '@/lib/forms/formRules';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { getErrorCode } from '@/sync/errorCode';

export function useJoinCompanyForm() {
  const navigation = useRootNavigation();
  const { joinCompany } = useSessionActions();
  const form = useForm<JoinCompanyForm>({
    defaultValues: { inviteCode: '' },
    resolver: createFormResolver(JoinCompanyForm),
  });
  const submission = useFormSubmit(form, async ({ inviteCode }) => {
    try {
      await joinCompany(inviteCode.trim());
      // A change of company closes this screen, but the code may be the current company's own.
      if (navigation.isFocused()) navigation.goBack();
    } catch (error) {
      if (getErrorCode(error) !== 'invalidInviteCode') throw error;
      form.setError('inviteCode', { message: 'errors:invalidInviteCode' }, { shouldFocus: true });
    }
  });
  return { control: form.control, submission };
}
