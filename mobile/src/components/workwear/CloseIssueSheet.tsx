import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { WorkwearIssue } from '@/api/types';
import { FormSheet } from '@/components/feedback/FormSheet';
import { useFormSubmit } from '@/components/feedback/useAction';
import { SegmentedControl, Text, TextField, useToast } from '@/components/ui';
import { useCompanyView, useEnqueue } from '@/hooks/data';
import { createFormResolver, toOptionalText } from '@/lib/forms/formRules';
import { getGarmentLabel, getOutstandingQuantity } from '@/lib/workwear';
import { CloseIssueForm } from '@/lib/workwear/workwearForms';

import { QuantityField } from './QuantityField';

const ACTIONS = ['return', 'dismiss'] as const;

/** Returns or dismisses all or part of `issue`. */
export function CloseIssueSheet({ issue, onClose }: { issue: WorkwearIssue; onClose: () => void }) {
  const { t } = useTranslation('workwear');
  const enqueue = useEnqueue();
  const showToast = useToast();
  const workerName = useCompanyView((view) => view.records.workers.get(issue.workerId)?.fullName);
  const outstandingQuantity = useCompanyView((view) =>
    getOutstandingQuantity(view.records.workwearIssues.get(issue.id) ?? issue),
  );
  const form = useForm<CloseIssueForm>({
    defaultValues: { ...new CloseIssueForm(), quantity: outstandingQuantity },
    resolver: createFormResolver(CloseIssueForm),
  });
  const { control } = form;
  const { value: action, onChange: setAction } = useController({ control, name: 'action' }).field;
  const submission = useFormSubmit(form, async ({ quantity, reason }) => {
    if (quantity > outstandingQuantity) {
      return form.setError('quantity', { message: 'errors:quantityExceedsIssue' });
    }
    await enqueue({
      type: `workwearIssue.${action}`,
      recordId: issue.id,
      payload: { quantity, reason: toOptionalText(reason) },
    });
    onClose();
    showToast(t(`close.${action}.done`, { count: quantity }));
  });
  return (
    <FormSheet
      label={workerName}
      title={getGarmentLabel(issue)}
      submitLabel={t(`close.${action}.submit`)}
      submission={submission}
      hasChanges={Boolean(form.formState.dirtyFields.reason)}
      onClose={onClose}
    >
      <SegmentedControl
        accessibilityLabel={t('close.action')}
        options={ACTIONS.map((value) => ({ value, label: t(`close.${value}.label`) }))}
        value={action}
        onChange={(value) => {
          setAction(value);
          form.clearErrors('reason');
        }}
      />
      <Text variant="secondary">{t(`close.${action}.effect`)}</Text>
      <QuantityField
        control={control}
        name="quantity"
        label={t('fields.quantity')}
        hint={t('close.held', { count: outstandingQuantity })}
        minimum={1}
        maximum={outstandingQuantity}
      />
      <TextField
        control={control}
        name="reason"
        label={t('fields.reason')}
        placeholder={t(`close.${action}.reasonExample`)}
        isOptional={action === 'return'}
      />
    </FormSheet>
  );
}
