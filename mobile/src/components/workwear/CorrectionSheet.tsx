import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { WorkwearStock } from '@/api/types';
import { FormSheet } from '@/components/feedback/FormSheet';
import { useFormSubmit } from '@/components/feedback/useAction';
import { TextField, useToast } from '@/components/ui';
import { useEnqueue } from '@/hooks/data';
import { useFormats } from '@/i18n/useFormats';
import { createFormResolver } from '@/lib/forms/formRules';
import { getGarmentLabel } from '@/lib/workwear';
import { CorrectionForm } from '@/lib/workwear/workwearForms';

import { QuantityField } from './QuantityField';

export function CorrectionSheet({ stock, onClose }: { stock: WorkwearStock; onClose: () => void }) {
  const { t } = useTranslation(['workwear', 'common']);
  const { formatNumber } = useFormats();
  const enqueue = useEnqueue();
  const showToast = useToast();
  const form = useForm<CorrectionForm>({
    defaultValues: { countedQuantity: stock.quantity, note: '' },
    resolver: createFormResolver(CorrectionForm),
  });
  const submission = useFormSubmit(form, async ({ countedQuantity, note }) => {
    const quantityDelta = countedQuantity - stock.quantity;
    if (quantityDelta === 0) {
      return form.setError('countedQuantity', { message: 'workwear:errors.sameCount' });
    }
    await enqueue({
      type: 'workwearStock.adjust',
      recordId: stock.id,
      payload: { quantityDelta, reason: 'correct', note: note.trim() },
    });
    onClose();
    showToast(t('correction.done'));
  });
  return (
    <FormSheet
      label={getGarmentLabel(stock)}
      title={t('correction.title')}
      submitLabel={t('common:actions.save')}
      submission={submission}
      hasChanges={form.formState.isDirty}
      onClose={onClose}
    >
      <QuantityField
        control={form.control}
        name="countedQuantity"
        label={t('correction.counted')}
        hint={t('correction.recorded', { quantity: formatNumber(stock.quantity) })}
        minimum={0}
      />
      <TextField
        control={form.control}
        name="note"
        label={t('fields.reason')}
        placeholder={t('correction.reasonExample')}
        multiline
      />
    </FormSheet>
  );
}
