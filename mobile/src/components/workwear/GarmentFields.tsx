import { useController, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { Field, SelectField } from '@/components/ui';
import { useCompanyRecords } from '@/hooks/data';
import { useGarments } from '@/hooks/workwear/useGarments';
import { useFormats } from '@/i18n/useFormats';
import { findLastIssue, suggestStockId } from '@/lib/workwear/issueHistory';
import { findGarment } from '@/lib/workwear/stockList';
import type { IssueForm } from '@/lib/workwear/workwearForms';

import { NoStockState } from './NoStockState';
import { QuantityField } from './QuantityField';
import { SizeOption } from './SizeOption';

/** Garment, size and quantity. Choosing a garment selects the size that the worker had last. */
export function GarmentFields({ form }: { form: UseFormReturn<IssueForm> }) {
  const { t } = useTranslation('workwear');
  const { formatDate } = useFormats();
  const records = useCompanyRecords();
  const garments = useGarments();
  const { control } = form;
  const [workerId, garmentType] = useWatch({ control, name: ['workerId', 'garmentType'] });
  const { field: sizeField, fieldState } = useController({ control, name: 'stockId' });
  const { value: stockId, onChange: selectStock } = sizeField;
  const sizes = findGarment(garments, garmentType)?.stocks ?? [];
  const lastIssue = workerId ? findLastIssue(records, workerId, sizes) : undefined;

  const selectSize = useLatestCallback((selectedStockId: string | null) => {
    selectStock(selectedStockId);
    form.clearErrors('quantity');
  });

  function suggestSize(selectedType: string): void {
    const selectedSizes = findGarment(garments, selectedType)?.stocks ?? [];
    if (selectedSizes.some(({ id }) => id === stockId)) return;
    selectSize(suggestStockId(records, workerId, selectedSizes));
  }

  return (
    <>
      <SelectField
        control={control}
        name="garmentType"
        label={t('fields.garment')}
        options={garments.map((garment) => ({
          value: garment.garmentType,
          label: garment.garmentType,
          description: garment.stocks.map(({ size }) => size).join(' · '),
        }))}
        emptyState={<NoStockState hasAction={false} />}
        onSelect={suggestSize}
      />
      {sizes.length > 0 && (
        <Field
          label={t('fields.size')}
          hint={
            lastIssue &&
            t('issue.lastSize', { size: lastIssue.size, date: formatDate(lastIssue.issuedOn) })
          }
          error={fieldState.error?.message}
        >
          <View
            role="radiogroup"
            aria-label={t('fields.size')}
            className="flex-row flex-wrap gap-2"
          >
            {sizes.map((stock) => (
              <SizeOption
                key={stock.id}
                stock={stock}
                isSelected={stock.id === stockId}
                onSelect={selectSize}
              />
            ))}
          </View>
        </Field>
      )}
      <QuantityField control={control} name="quantity" label={t('fields.quantity')} minimum={1} />
    </>
  );
}
