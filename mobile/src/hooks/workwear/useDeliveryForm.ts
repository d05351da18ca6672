import { useFieldArray, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormSubmit } from '@/components/feedback/useAction';
import { useDiscardGuard, useToast } from '@/components/ui';
import { useEnqueue } from '@/hooks/data';
import { createFormResolver, toOptionalText } from '@/lib/forms/formRules';
import { findGarment } from '@/lib/workwear/stockList';
import { DeliveryForm } from '@/lib/workwear/workwearForms';
import { useRootNavigation } from '@/navigation/useRootNavigation';

import { useGarments } from './useGarments';

/** A delivery of any sizes of one or more garments, which is saved whole or not at all. */
export function useDeliveryForm(initialGarmentType: string | undefined) {
  const { t } = useTranslation('workwear');
  const navigation = useRootNavigation();
  const garments = useGarments();
  const enqueue = useEnqueue();
  const showToast = useToast();
  const buildLines = (garmentType: string | undefined) =>
    findGarment(garments, garmentType)?.stocks.map(({ id }) => ({ stockId: id, quantity: 0 })) ??
    [];
  const form = useForm<DeliveryForm>({
    defaultValues: { lines: buildLines(initialGarmentType), note: '' },
    resolver: createFormResolver(DeliveryForm),
  });
  const { control } = form;
  const { append } = useFieldArray({ control, name: 'lines' });
  const [lines, note] = useWatch({ control, name: ['lines', 'note'] });
  const releaseGuard = useDiscardGuard(note !== '' || lines.some((line) => line.quantity !== 0));
  const totalQuantity = lines.reduce(
    (sum, { quantity }) => sum + (Number.isInteger(quantity) && quantity > 0 ? quantity : 0),
    0,
  );

  const groups = garments.map(({ garmentType, stocks }) => ({
    garmentType,
    rows: stocks
      .map((stock) => ({ stock, lineIndex: lines.findIndex((line) => line.stockId === stock.id) }))
      .filter(({ lineIndex }) => lineIndex >= 0),
  }));
  const shownGroups = groups.filter(({ rows }) => rows.length > 0);

  const submission = useFormSubmit(form, async (values) => {
    const receivedLines = values.lines.filter((line) => line.quantity > 0);
    if (receivedLines.length === 0) {
      return form.setError('lines.0.quantity', { message: 'workwear:errors.emptyDelivery' });
    }
    await enqueue(
      receivedLines.map(({ stockId, quantity }) => ({
        type: 'workwearStock.adjust',
        recordId: stockId,
        payload: { quantityDelta: quantity, reason: 'receive', note: toOptionalText(values.note) },
      })),
    );
    releaseGuard();
    showToast(t('delivery.done', { count: totalQuantity }));
    navigation.goBack();
  });

  return {
    control,
    /** The garments of the delivery, in the order in which they were added. */
    groups: shownGroups.sort(
      (first, second) => (first.rows[0]?.lineIndex ?? 0) - (second.rows[0]?.lineIndex ?? 0),
    ),
    otherGarmentTypes: groups
      .filter(({ rows }) => rows.length === 0)
      .map(({ garmentType }) => garmentType),
    addGarment: (garmentType: string) => append(buildLines(garmentType), { shouldFocus: false }),
    totalQuantity,
    submission,
  };
}
