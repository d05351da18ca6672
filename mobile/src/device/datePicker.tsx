import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { endOfDay, startOfDay } from 'date-fns';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { colors } from '@/constants/tokens';
import { parseCalendarDate, toCalendarDate } from '@/lib/calendarDate';

import { DatePickerSheet } from './DatePickerSheet';
import type { DatePickerProps } from './types';

/**
 * The pickers work with local instants, so the limits cover their whole day. They throw on a
 * reversed range, and iOS would confirm an initial date that is out of range.
 */
function toPickerDates({ initialDate, minimumDate, maximumDate }: DatePickerProps) {
  const lowerLimit =
    minimumDate && maximumDate && minimumDate > maximumDate ? maximumDate : minimumDate;
  let date = initialDate;
  if (lowerLimit && date < lowerLimit) date = lowerLimit;
  if (maximumDate && date > maximumDate) date = maximumDate;
  return {
    value: parseCalendarDate(date),
    minimumDate: lowerLimit ? startOfDay(parseCalendarDate(lowerLimit)) : undefined,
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
