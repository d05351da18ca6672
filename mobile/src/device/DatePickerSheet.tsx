import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Sheet } from '@/components/ui';

interface DatePickerSheetProps {
  title: string;
  canConfirm: boolean;
  onConfirm(): void;
  onCancel(): void;
  children: ReactNode;
}

/** The dialog around a date control that has none of its own. */
export function DatePickerSheet(props: DatePickerSheetProps) {
  const { title, canConfirm, onConfirm, onCancel, children } = props;
  const { t } = useTranslation();
  return (
    <Sheet isOpen title={title} onClose={onCancel}>
      <View className="gap-4">
        {children}
        <Button
          label={t('actions.done')}
          icon="checkmark"
          disabled={!canConfirm}
          onPress={onConfirm}
        />
      </View>
    </Sheet>
  );
}
