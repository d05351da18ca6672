import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useDeviceAdapters } from '@/device/DeviceAdaptersContext';
import { useFormats } from '@/i18n/useFormats';

import { Button } from '../Button';
import { Field, type ControlledFieldProps } from './Field';
import { MonthSheet } from './MonthSheet';
import { PickerControl } from './PickerControl';

interface DateFieldProps<Values extends FieldValues> extends ControlledFieldProps<
  Values,
  string | null
> {
  maximumDate?: string;
  /** Also offers a month-and-year picker, for labels that give no day. */
  allowsMonthOnly?: boolean;
}

function clampDate(date: string, maximumDate = date): string {
  return date > maximumDate ? maximumDate : date;
}

/** The form value is `YYYY-MM-DD`, or null when empty. An optional field can be cleared. */
export function DateField<Values extends FieldValues>({
  control,
  name,
  maximumDate,
  allowsMonthOnly = false,
  ...labelProps
}: DateFieldProps<Values>) {
  const { t } = useTranslation();
  const { DatePicker } = useDeviceAdapters();
  const { today, formatDate } = useFormats();
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  const [openPicker, setOpenPicker] = useState<'day' | 'month' | null>(null);
  const Picker = openPicker === 'month' ? MonthSheet : DatePicker;
  return (
    <Field {...labelProps} error={fieldState.error?.message}>
      <PickerControl
        ref={ref}
        label={labelProps.label}
        valueText={value ? formatDate(value, 'long') : undefined}
        placeholder={t('field.chooseDate')}
        icon="calendar-outline"
        isInvalid={fieldState.invalid}
        onPress={() => setOpenPicker('day')}
        onClear={labelProps.isOptional ? () => onChange(null) : undefined}
      />
      {allowsMonthOnly && (
        <Button
          variant="plain"
          size="small"
          icon="chevron-forward"
          label={t('field.monthOnly')}
          accessibilityLabel={`${t('field.monthOnly')}, ${labelProps.label}`}
          className="-mb-2.5 -mt-1.5 self-start"
          onPress={() => {
            Keyboard.dismiss();
            setOpenPicker('month');
          }}
        />
      )}
      {openPicker && (
        <Picker
          title={labelProps.label}
          initialDate={clampDate(value || today, maximumDate)}
          maximumDate={maximumDate}
          onConfirm={(date) => {
            setOpenPicker(null);
            onChange(date);
          }}
          onCancel={() => setOpenPicker(null)}
        />
      )}
    </Field>
  );
}
