import { useForm } from 'react-hook-form';

import { useFormSubmit } from '@/components/feedback/useAction';
import { useDiscardGuard } from '@/components/ui';
import { useSessionActions, useUser } from '@/hooks/data';
import { ProfileForm, toProfileChanges, toProfileValues } from '@/lib/auth/profileForm';
import { createFormResolver } from '@/lib/forms/formRules';

export function useProfileForm(onSaved?: () => void) {
  const { updateProfile } = useSessionActions();
  const form = useForm<ProfileForm>({
    defaultValues: toProfileValues(useUser()),
    resolver: createFormResolver(ProfileForm),
  });
  const releaseGuard = useDiscardGuard(form.formState.isDirty);
  const submission = useFormSubmit(form, async (values) => {
    await updateProfile(toProfileChanges(values));
    releaseGuard();
    onSaved?.();
  });
  return { control: form.control, submission };
}
