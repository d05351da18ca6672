import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { useFormats } from '@/i18n/useFormats';
import type { ItemForm } from '@/lib/items/itemForm';
import { decodeSerialDate, isSameMonth } from '@/lib/scan/serialDate';

/** Offers the date inside the serial, unless the form already has a date in that month. */
export function ManufactureDateSuggestion({ form }: { form: UseFormReturn<ItemForm> }) {
  const { t } = useTranslation('scan');
  const { today, formatDate } = useFormats();
  const [manufacturer, serial, manufacturedOn] = useWatch({
    control: form.control,
    name: ['manufacturer', 'serial', 'manufacturedOn'],
  });
  const serialDate = decodeSerialDate(manufacturer, serial, today);
  if (!serialDate || isSameMonth(serialDate.date, manufacturedOn)) return null;
  const { date, precision } = serialDate;
  return (
    <Notice
      tone={manufacturedOn ? 'warning' : 'neutral'}
      icon="calendar-outline"
      title={t('serialDate.title', {
        date: formatDate(date, precision === 'month' ? 'monthYear' : 'long'),
      })}
      message={t('serialDate.message')}
      action={{
        label: t('serialDate.apply'),
        onPress: () =>
          form.setValue('manufacturedOn', date, { shouldDirty: true, shouldValidate: true }),
      }}
    />
  );
}
