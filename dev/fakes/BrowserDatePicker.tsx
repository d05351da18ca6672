import { useState } from 'react';

import { DatePickerSheet } from '@/device/DatePickerSheet';
import type { DatePickerProps } from '@/device/types';
import { isCalendarDate } from '@/lib/calendarDate';

export function BrowserDatePicker(props: DatePickerProps) {
  const { title, initialDate, maximumDate, onConfirm, onCancel } = props;
  const [date, setDate] = useState(initialDate);
  const isValid = isCalendarDate(date) && date <= (maximumDate ?? date);

  return (
    <DatePickerSheet
      title={title}
      canConfirm={isValid}
      onConfirm={() => onConfirm(date)}
      onCancel={onCancel}
    >
      <input
        type="date"
        data-testid="date-picker-input"
        aria-label={title}
        className="fake-date-input"
        value={date}
        max={maximumDate}
        onChange={(event) => setDate(event.target.value)}
      />
    </DatePickerSheet>
  );
}
