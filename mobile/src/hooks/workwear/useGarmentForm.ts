import { useFieldArray, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormSubmit } from '@/components/feedback/useAction';
import { useDiscardGuard, useToast } from '@/components/ui';
import { useDeviceAdapters } from '@/device/DeviceAdaptersContext';
import { useCompanyRecords, useEnqueue } from '@/hooks/data';
import { createFormResolver } from '@/lib/forms/formRules';
import { foldText, isBlank } from '@/lib/text';
import { findGarment } from '@/lib/workwear/stockList';
import { findDuplicateSizeIndex, GarmentForm, SizeLine } from '@/lib/workwear/workwearForms';
import { useRootNavigation } from '@/navigation/useRootNavigation';

import { useGarments } from './useGarments';

/** Adds a garment in several sizes, or more sizes of the garment `garmentType`. */
export function useGarmentForm(garmentType: string | undefined) {
  const { t } = useTranslation('workwear');
  const navigation = useRootNavigation();
  const { uuidGenerator } = useDeviceAdapters();
  const records = useCompanyRecords();
  const garments = useGarments();
  const enqueue = useEnqueue();
  const showToast = useToast();
  const form = useForm<GarmentForm>({
    defaultValues: {
      garmentType: garmentType ?? '',
      lowStockLevel: findGarment(garments, garmentType)?.stocks[0]?.lowStockLevel ?? null,
      sizes: [{ ...new SizeLine() }],
    },
    resolver: createFormResolver(GarmentForm),
  });
  const sizeLines = useFieldArray({ control: form.control, name: 'sizes' });
  const releaseGuard = useDiscardGuard(form.formState.isDirty);

  /** Keeps the lines that the user has filled in, and skips the sizes that the garment has. */
  function addSizes(sizes: readonly string[]): void {
    const values = form.getValues();
    const keptLines = values.sizes.filter((line) => !isBlank(line.size) || line.quantity !== null);
    const existingStocks = findGarment(garments, values.garmentType)?.stocks ?? [];
    const usedSizes = [...keptLines, ...existingStocks].map(({ size }) => foldText(size));
    const addedLines = sizes
      .filter((size) => !usedSizes.includes(foldText(size)))
      .map((size) => ({ size, quantity: null }));
    if (addedLines.length > 0) sizeLines.replace([...keptLines, ...addedLines]);
  }

  const submission = useFormSubmit(form, async (values) => {
    const duplicateIndex = findDuplicateSizeIndex(records, values);
    if (duplicateIndex >= 0) {
      const error = { message: 'workwear:errors.duplicateSize' };
      return form.setError(`sizes.${duplicateIndex}.size`, error, { shouldFocus: true });
    }
    const name = findGarment(garments, values.garmentType)?.garmentType ?? values.garmentType;
    await enqueue(
      values.sizes.map(({ size, quantity }) => ({
        type: 'workwearStock.create',
        recordId: uuidGenerator.createUuid(),
        payload: {
          garmentType: name.trim(),
          size: size.trim(),
          lowStockLevel: values.lowStockLevel,
          quantity: quantity ?? 0,
        },
      })),
    );
    releaseGuard();
    showToast(t('garmentForm.done', { count: values.sizes.length }));
    navigation.goBack();
  });

  return { control: form.control, sizeLines, addSizes, submission };
}
