import { useForm } from 'react-hook-form';

import { useFormSubmit } from '@/components/feedback/useAction';
import { useSessionActions } from '@/hooks/data';
import { CodeForm } from '@/lib/auth/signInForms';
import { createFormResolver } from '@/lib/forms/formRules';
import { getErrorCode } from '@/sync/errorCode';

export function useCodeForm(email: string) {
  const { verifyCode } = useSessionActions();
  const form = useForm<CodeForm>({
    defaultValues: { code: '' },
    resolver: createFormResolver(CodeForm),
    reValidateMode: 'onSubmit',
  });
  const submission = useFormSubmit(form, async ({ code }) => {
    try {
      await verifyCode(email, code);
    } catch (error) {
      // After any other failure the code may still be right, so it stays for a retry.
      if (getErrorCode(error) !== 'invalidCode') throw error;
      form.setValue('code', '');
      form.setError('code', { message: 'errors:invalidCode' }, { shouldFocus: true });
    }
  });
  return { form, submission };
}
