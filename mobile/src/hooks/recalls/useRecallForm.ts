import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { RecallCreatePayload } from '@/api/types';
import { useFormSubmit } from '@/components/feedback/useAction';
import { useDiscardGuard, useToast } from '@/components/ui';
import { useDeviceAdapters } from '@/device/DeviceAdaptersContext';
import { useEnqueue } from '@/hooks/data';
import { createFormResolver } from '@/lib/forms/formRules';
import { RecallForm, toRecallPayload } from '@/lib/recalls/recallForm';
import { useRootNavigation } from '@/navigation/useRootNavigation';

/** The user fills in the form, reviews the affected items, and only then saves. */
export function useRecallForm() {
  const { t } = useTranslation('safety');
  const { uuidGenerator } = useDeviceAdapters();
  const navigation = useRootNavigation();
  const enqueue = useEnqueue();
  const showToast = useToast();
  const [recallId] = useState(() => uuidGenerator.createUuid());
  const [reviewedRecall, setReviewedRecall] = useState<RecallCreatePayload>();
  const form = useForm({
    defaultValues: { ...new RecallForm() },
    resolver: createFormResolver(RecallForm),
  });
  const releaseGuard = useDiscardGuard(form.formState.isDirty);
  const closeReview = () => setReviewedRecall(undefined);

  const submission = useFormSubmit(form, async (values) => {
    await enqueue({ type: 'recall.create', recordId: recallId, payload: toRecallPayload(values) });
    releaseGuard();
    closeReview();
    showToast(t('recall.saved'));
    navigation.replace('RecallDetail', { recallId });
  });

  return {
    form,
    reviewedRecall,
    openReview: () => form.handleSubmit((values) => setReviewedRecall(toRecallPayload(values)))(),
    closeReview,
    submission,
  };
}
