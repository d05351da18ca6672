import { useState } from 'react';
import { Pressable, TextInput, View } from 'react-native';

import type { DatePickerProps } from '@/device/types';

/** Like the system dialogs, it cannot confirm a date outside the allowed range. */
export function FakeDatePicker(props: DatePickerProps) {
  const [date, setDate] = useState(props.initialDate);
  const isInRange = date <= (props.maximumDate ?? date);
  return (
    <View>
      <TextInput testID="date-picker-input" value={date} onChangeText={setDate} />
      <Pressable
        testID="date-picker-confirm"
        disabled={!isInRange}
        onPress={() => props.onConfirm(date)}
      />
      <Pressable testID="date-picker-cancel" onPress={props.onCancel} />
    </View>
  );
}
