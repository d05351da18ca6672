import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormSubmit } from '@/components/feedback/useAction';
import { useConfirm, useDiscardGuard, useToast } from '@/components/ui';
import { useCompanyRecords, useEnqueue } from '@/hooks/data';
import { getTargetShortLabel } from '@/lib/equipment/targetDisplay';
import { createFormResolver } from '@/lib/forms/formRules';
import {
  createSafetyFormValues,
  listInvolvedTargets,
  SafetyForm,
  type SafetyAction,
} from '@/lib/safety/safetyForm';
import type { Target } from '@/lib/targets';
import { useRootNavigation } from '@/navigation/useRootNavigation';

import { buildSafetyMutations } from './safetyMutations';

export function useSafetyForm(action: SafetyAction, target: Target) {
  const { t } = useTranslation('safety');
  const navigation = useRootNavigation();
  const records = useCompanyRecords();
  const enqueue = useEnqueue();
  const confirm = useConfirm();
  const showToast = useToast();
  const form = useForm({
    defaultValues: createSafetyFormValues(target),
    resolver: createFormResolver(SafetyForm),
  });
  const releaseGuard = useDiscardGuard(form.formState.isDirty);
  const [reason, workerId, anchorId, addedIds, excludedIds] = useWatch({
    control: form.control,
    name: ['reason', 'workerId', 'anchorId', 'addedIds', 'excludedIds'],
  });
  const selection = { reason, workerId, anchorId, addedIds, excludedIds };

  function confirmRetirement(): Promise<boolean> {
    return confirm({
      title: t('retire.confirmTitle', { label: getTargetShortLabel(target) }),
      message: t('consequence.final'),
      confirmLabel: t('retire.confirm'),
      isDestructive: true,
    });
  }

  const submission = useFormSubmit(form, async (values) => {
    if (action === 'retire' && !(await confirmRetirement())) return;
    await enqueue(buildSafetyMutations(records, action, target, values));
    releaseGuard();
    showToast(t(`${action}.saved`));
    navigation.goBack();
  });

  const involvedCount = listInvolvedTargets(records, target, selection).length;
  return { form, selection, involvedCount, submission };
}
