import { useForm } from 'react-hook-form';

import { useFormSubmit } from '@/components/feedback/useAction';
import { EmailForm } from '@/lib/auth/signInForms';
import { createFormResolver } from '@/lib/forms/formRules';
import { useRootNavigation } from '@/navigation/useRootNavigation';

import { useExpiredEmail } from './useExpiredEmail';
import { useRequestCode } from './useRequestCode';

export function useEmailForm() {
  const navigation = useRootNavigation();
  const requestCode = useRequestCode();
  const form = useForm<EmailForm>({
    defaultValues: { email: useExpiredEmail() ?? '' },
    resolver: createFormResolver(EmailForm),
  });
  const submission = useFormSubmit(form, async (values) => {
    const email = values.email.trim();
    await requestCode(email);
    navigation.navigate('SignInCode', { email });
  });
  return { control: form.control, submission };
}
