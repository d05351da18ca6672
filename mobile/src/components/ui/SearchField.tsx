import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_SEARCH_FONT_SCALE } from '@/constants/tokens';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';

interface SearchFieldProps {
  /** Names what can be searched; it is also the screen-reader label. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
  /** A button beside the field, such as the one that opens the filters. */
  action?: ReactNode;
}

export function SearchField({ action, ...inputProps }: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-2">
      <Input
        role="searchbox"
        accessibilityLabel={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_SEARCH_FONT_SCALE}
        className="flex-1"
        leading={
          <View className="pl-3.5">
            <Icon name="search" size={20} color="secondary" />
          </View>
        }
        trailing={
          inputProps.value !== '' && (
            <IconButton
              variant="plain"
              icon="close-circle"
              accessibilityLabel={t('field.clearSearch')}
              onPress={() => inputProps.onChangeText('')}
            />
          )
        }
        {...inputProps}
      />
      {action}
    </View>
  );
}
