import { memo } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Item } from '@/api/types';
import { NextDueNotice } from '@/components/equipment/NextDueNotice';
import { DateField, NumberField, SectionLabel } from '@/components/ui';
import { useIntervalRule } from '@/hooks/compliance/useIntervalRule';
import { useFormats } from '@/i18n/useFormats';
import { findBuiltInCategory } from '@/lib/categories';
import { previewNextDueOn, type ItemForm } from '@/lib/items/itemForm';

interface ItemScheduleFieldsProps {
  control: Control<ItemForm>;
  item: Item | undefined;
}

function NextDuePreview({ control, item }: ItemScheduleFieldsProps) {
  const { t } = useTranslation('items');
  const { today } = useFormats();
  const [intervalMonths, firstUseOn, priorInspectedOn, expiresOn] = useWatch({
    control,
    name: ['intervalMonths', 'firstUseOn', 'priorInspectedOn', 'expiresOn'],
  });
  const facts = { intervalMonths, firstUseOn, priorInspectedOn, expiresOn };
  const nextDueOn = previewNextDueOn(facts, item, today);
  if (!nextDueOn || item?.retiredOn) return null;
  return <NextDueNotice nextDueOn={nextDueOn} overdueMessage={t('form.wasDueMessage')} />;
}

/** The dates and periods from which the item's due date and expiry follow. */
export const ItemScheduleFields = memo(function ItemScheduleFields({
  control,
  item,
}: ItemScheduleFieldsProps) {
  const { t } = useTranslation(['items', 'catalog']);
  const { today } = useFormats();
  const [category, type] = useWatch({ control, name: ['category', 'type'] });
  const { getIntervalHint } = useIntervalRule();
  const serviceLifeHint = category ? findBuiltInCategory(category)?.serviceLifeHint : undefined;
  const optionalPastDate = { control, maximumDate: today, isOptional: true };
  return (
    <>
      <SectionLabel label={t('form.sections.life')} />
      <DateField
        control={control}
        name="manufacturedOn"
        label={t('fields.manufacturedOn')}
        maximumDate={today}
        allowsMonthOnly
      />
      <NumberField
        control={control}
        name="serviceLifeYears"
        label={t('form.serviceLifeYears')}
        hint={serviceLifeHint && t(`catalog:serviceLifeHint.${serviceLifeHint}`)}
        isOptional
      />
      <DateField
        control={control}
        name="expiresOn"
        label={t('fields.expiresOn')}
        hint={t('form.hints.expiresOn')}
        isOptional
      />
      {type === 'workwear' && (
        <NumberField
          control={control}
          name="washLimit"
          label={t('fields.washLimit')}
          hint={t('form.hints.washLimit')}
          isOptional
        />
      )}
      <DateField name="purchasedOn" label={t('fields.purchasedOn')} {...optionalPastDate} />
      <SectionLabel label={t('form.sections.inspection')} />
      <DateField name="firstUseOn" label={t('fields.firstUseOn')} {...optionalPastDate} />
      <DateField
        name="priorInspectedOn"
        label={t('fields.priorInspectedOn')}
        hint={t('form.hints.priorInspectedOn')}
        {...optionalPastDate}
      />
      <NumberField
        control={control}
        name="intervalMonths"
        label={t('form.intervalMonths')}
        hint={getIntervalHint(category)}
      />
      <NextDuePreview control={control} item={item} />
    </>
  );
});
