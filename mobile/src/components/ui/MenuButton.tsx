import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';

/** The button of a header that opens the screen's less frequent actions. */
export function MenuButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="ellipsis-horizontal"
      accessibilityLabel={t('actions.more')}
      onPress={onPress}
    />
  );
}
