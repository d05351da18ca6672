import { memo } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ManufactureDateSuggestion } from '@/components/scan/ManufactureDateSuggestion';
import { ScanLabelButton } from '@/components/scan/ScanLabelButton';
import { SectionLabel, TextField } from '@/components/ui';
import type { ItemForm } from '@/lib/items/itemForm';

/** What tells this item from others of its model. */
export const ItemIdentityFields = memo(function ItemIdentityFields({
  form,
}: {
  form: UseFormReturn<ItemForm>;
}) {
  const { t } = useTranslation('items');
  const { control } = form;
  return (
    <>
      <SectionLabel label={t('form.sections.identity')} />
      <ScanLabelButton form={form} />
      <TextField
        control={control}
        name="serial"
        label={t('fields.serial')}
        hint={t('form.hints.serial')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <ManufactureDateSuggestion form={form} />
      <TextField
        control={control}
        name="batchNumber"
        label={t('fields.batchNumber')}
        isOptional
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </>
  );
});
