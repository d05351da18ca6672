import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { WorkwearStock } from '@/api/types';
import { FormSheet } from '@/components/feedback/FormSheet';
import { useFormSubmit } from '@/components/feedback/useAction';
import { NumberField, TextField, useToast } from '@/components/ui';
import { useEnqueue } from '@/hooks/data';
import { createFormResolver } from '@/lib/forms/formRules';
import { getGarmentLabel } from '@/lib/workwear';
import { StockForm } from '@/lib/workwear/workwearForms';
import { pickChangedFields } from '@/sync/reducers/recordWrites';

export function EditStockSheet({ stock, onClose }: { stock: WorkwearStock; onClose: () => void }) {
  const { t } = useTranslation(['workwear', 'common']);
  const enqueue = useEnqueue();
  const showToast = useToast();
  const [{ version: baseVersion, garmentType, size, lowStockLevel }] = useState(stock);
  const initialValues = { garmentType, size, lowStockLevel };
  const form = useForm<StockForm>({
    defaultValues: initialValues,
    resolver: createFormResolver(StockForm),
  });
  const submission = useFormSubmit(form, async (values) => {
    const payload = pickChangedFields(initialValues, {
      garmentType: values.garmentType.trim(),
      size: values.size.trim(),
      lowStockLevel: values.lowStockLevel,
    });
    if (Object.keys(payload).length > 0) {
      await enqueue({ type: 'workwearStock.update', recordId: stock.id, baseVersion, payload });
      showToast(t('common:saved'));
    }
    onClose();
  });
  const { control } = form;
  return (
    <FormSheet
      label={getGarmentLabel(stock)}
      title={t('detail.edit')}
      submitLabel={t('common:actions.save')}
      submission={submission}
      hasChanges={form.formState.isDirty}
      onClose={onClose}
    >
      <TextField control={control} name="garmentType" label={t('fields.garment')} />
      <TextField control={control} name="size" label={t('fields.size')} />
      <NumberField
        control={control}
        name="lowStockLevel"
        label={t('fields.lowStockLevel')}
        hint={t('fields.lowStockHint')}
        isOptional
      />
    </FormSheet>
  );
}
