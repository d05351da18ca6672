import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Worker } from '@/api/types';
import { useFormSubmit } from '@/components/feedback/useAction';
import { useDiscardGuard, useToast } from '@/components/ui';
import { useEnqueue } from '@/hooks/data';
import { useHeldEquipment } from '@/hooks/workers/useHoldings';
import { useWorkerIssues } from '@/hooks/workwear/useWorkerIssues';
import { createFormResolver } from '@/lib/forms/formRules';
import { LeaverForm, listLeaverGarments } from '@/lib/handover/leaver';
import { isBlank } from '@/lib/text';
import { useRootNavigation } from '@/navigation/useRootNavigation';

import { buildLeaverMutations } from './leaverMutations';

export function useLeaverForm(worker: Worker) {
  const { t } = useTranslation('handover');
  const navigation = useRootNavigation();
  const enqueue = useEnqueue();
  const showToast = useToast();
  const equipment = useHeldEquipment(worker.id);
  const { currentIssues } = useWorkerIssues(worker.id);
  const form = useForm<LeaverForm>({
    defaultValues: { ...new LeaverForm() },
    resolver: createFormResolver(LeaverForm),
  });
  const { control, setValue } = form;
  const releaseGuard = useDiscardGuard(form.formState.isDirty);
  const [excludedIds, returnedQuantities, isDeactivated] = useWatch({
    control,
    name: ['excludedIds', 'returnedQuantities', 'isDeactivated'],
  });
  const garments = listLeaverGarments(currentIssues, { excludedIds, returnedQuantities });
  const heldIds = [
    ...equipment.map(({ record }) => record.id),
    ...currentIssues.map(({ id }) => id),
  ];
  const includedCount = heldIds.filter((id) => !excludedIds.includes(id)).length;
  const hasDismissal = garments.some(({ dismissedQuantity }) => dismissedQuantity > 0);

  function findBlocker() {
    if (garments.some(({ isValid }) => !isValid)) return 'invalidQuantity';
    return includedCount > 0 || (isDeactivated && worker.active) ? undefined : 'nothingChosen';
  }

  const submission = useFormSubmit(form, async (values) => {
    if (hasDismissal && isBlank(values.dismissReason)) {
      const error = { message: 'workwear:errors.dismissReason' };
      return form.setError('dismissReason', error, { shouldFocus: true });
    }
    await enqueue(buildLeaverMutations(worker, equipment, garments, values));
    releaseGuard();
    showToast(t('leaver.done', { name: worker.fullName }));
    navigation.goBack();
  });

  return {
    control,
    equipment,
    garments,
    hasDismissal,
    includedCount,
    heldCount: heldIds.length,
    blocker: findBlocker(),
    submission,
    isIncluded: (id: string) => !excludedIds.includes(id),
    toggleIncluded(id: string) {
      const otherIds = excludedIds.filter((excludedId) => excludedId !== id);
      const ids = excludedIds.includes(id) ? otherIds : [...otherIds, id];
      setValue('excludedIds', ids, { shouldDirty: true });
    },
    setReturnedQuantity(issueId: string, quantity: number) {
      const quantities = { ...returnedQuantities, [issueId]: quantity };
      setValue('returnedQuantities', quantities, { shouldDirty: true });
    },
  } as const;
}
