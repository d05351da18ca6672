import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormSubmit } from '@/components/feedback/useAction';
import { useDiscardGuard, useToast } from '@/components/ui';
import { useResolutions } from '@/hooks/data';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { toChangeFormValues, toEditedPayload, type ChangeForm } from '@/sync/changes/changeForm';
import type { OutboxEntry } from '@/sync/outbox/types';

export function useChangeForm({ mutation }: OutboxEntry) {
  const { t } = useTranslation('sync');
  const navigation = useRootNavigation();
  const { replacePayload } = useResolutions();
  const showToast = useToast();
  const form = useForm<ChangeForm>({ defaultValues: toChangeFormValues(mutation) });
  const releaseGuard = useDiscardGuard(form.formState.isDirty);
  const submission = useFormSubmit(form, async (values) => {
    await replacePayload(mutation.id, toEditedPayload(mutation, values));
    releaseGuard();
    showToast(t('decision.retry.done'));
    navigation.goBack();
  });
  return { control: form.control, submission };
}
