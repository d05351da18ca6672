import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, Text, Touchable } from '@/components/ui';

interface PointRowProps {
  index: number;
  text: string;
  isLast: boolean;
  onEdit: () => void;
  onMove: (toIndex: number) => void;
}

export function PointRow({ index, text, isLast, onEdit, onMove }: PointRowProps) {
  const { t } = useTranslation('compliance');
  const number = index + 1;
  return (
    <View className="-mr-3 flex-row items-center py-1">
      <Touchable
        accessibilityLabel={t('editor.editPointNumber', { number, text })}
        onPress={onEdit}
        className="flex-1 flex-row items-center gap-3 py-2"
      >
        <Text variant="captionStrong" color="secondary" className="min-w-4">
          {number}
        </Text>
        <Text variant="secondary" color="primary" className="flex-1">
          {text}
        </Text>
      </Touchable>
      <IconButton
        variant="plain"
        icon="arrow-up"
        accessibilityLabel={t('editor.moveUp', { number })}
        disabled={index === 0}
        onPress={() => onMove(index - 1)}
      />
      <IconButton
        variant="plain"
        icon="arrow-down"
        accessibilityLabel={t('editor.moveDown', { number })}
        disabled={isLast}
        onPress={() => onMove(index + 1)}
      />
    </View>
  );
}
