import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { endOfDay } from 'date-fns';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { colors } from '@/constants/tokens';
import { parseCalendarDate, toCalendarDate } from '@/lib/calendarDate';

import { DatePickerSheet } from './DatePickerSheet';
import type { DatePickerProps } from './types';

/**
 * The pickers work with local instants, so `maximumDate` covers its whole day. iOS would confirm an
 * initial date that is out of range.
 */
function toPickerDates({ initialDate, maximumDate }: DatePickerProps) {
  const date = maximumDate && initialDate > maximumDate ? maximumDate : initialDate;
  return {
    value: parseCalendarDate(date),
    maximumDate: maximumDate ? endOfDay(parseCalendarDate(maximumDate)) : undefined,
  };
}

export function AndroidDatePicker(props: DatePickerProps) {
  const confirmDate = useEffectEvent((date: Date) => props.onConfirm(toCalendarDate(date)));
  const cancelPicking = useEffectEvent(props.onCancel);
  const [pickerDates] = useState(() => toPickerDates(props));

  useEffect(() => {
    let isOpen = true;
    DateTimePickerAndroid.open({
      ...pickerDates,
      mode: 'date',
      onValueChange: (_event, date) => isOpen && confirmDate(date),
      onDismiss: () => isOpen && cancelPicking(),
      onError: () => isOpen && cancelPicking(),
    });
    return () => {
      isOpen = false;
      void DateTimePickerAndroid.dismiss('date');
    };
  }, [pickerDates]);

  return null;
}

export function IosDatePicker(props: DatePickerProps) {
  const { i18n } = useTranslation();
  const { value: initialValue, ...range } = toPickerDates(props);
  const [value, setValue] = useState(initialValue);

  return (
    <DatePickerSheet
      title={props.title}
      canConfirm
      onConfirm={() => props.onConfirm(toCalendarDate(value))}
      onCancel={props.onCancel}
    >
      <DateTimePicker
        {...range}
        value={value}
        mode="date"
        display="inline"
        locale={i18n.language}
        themeVariant="light"
        accentColor={colors.textPrimary}
        style={{ alignSelf: 'center' }}
        onValueChange={(_event, date) => setValue(date)}
      />
    </DatePickerSheet>
  );
}
