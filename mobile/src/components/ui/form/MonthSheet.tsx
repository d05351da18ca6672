import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DatePickerProps } from '@/device/types';
import { useFormats } from '@/i18n/useFormats';

import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Sheet } from '../overlay/Sheet';
import { Text } from '../Text';
import { useAnnouncement } from '../useAnnouncement';

const MIN_YEAR = 1900;
const MONTH_NUMBERS = ['01', '02', '03', '04', '05', '06', '07', '08', '09', '10', '11', '12'];

/** Picks a month and year, and confirms with the first day of that month. */
export function MonthSheet({
  title,
  initialDate,
  maximumDate = '2200-12-31',
  onConfirm,
  onCancel,
}: DatePickerProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  const [year, setYear] = useState(Number(initialDate.slice(0, 4)));
  useAnnouncement(String(year));
  return (
    <Sheet isOpen title={title} label={t('field.chooseMonth')} onClose={onCancel}>
      <View className="flex-row items-center justify-between">
        <IconButton
          icon="chevron-back"
          accessibilityLabel={t('field.previousYear')}
          disabled={year <= MIN_YEAR}
          onPress={() => setYear(year - 1)}
        />
        <Text variant="display">{year}</Text>
        <IconButton
          icon="chevron-forward"
          accessibilityLabel={t('field.nextYear')}
          disabled={`${year}-12-31` >= maximumDate}
          onPress={() => setYear(year + 1)}
        />
      </View>
      <View className="flex-row flex-wrap gap-2">
        {MONTH_NUMBERS.map((month) => {
          const date = `${year}-${month}-01`;
          return (
            <Button
              key={month}
              variant={initialDate.startsWith(`${year}-${month}`) ? 'primary' : 'secondary'}
              label={formatDate(date, 'shortMonth')}
              accessibilityLabel={formatDate(date, 'monthYear')}
              disabled={date > maximumDate}
              onPress={() => onConfirm(date)}
              className="grow basis-[30%]"
            />
          );
        })}
      </View>
    </Sheet>
  );
}
