import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { HelpTopic } from '@/help/topics';
import { useRootNavigation } from '@/navigation/useRootNavigation';

import { Button } from './Button';
import { IconButton } from './IconButton';

function useOpenTutorial(topic: HelpTopic): () => void {
  const navigation = useRootNavigation();
  return () => navigation.navigate('Tutorial', { topic });
}

/** Its touch area extends into the gaps of the header, which leaves more width for the title. */
export function HelpIconButton({ topic }: { topic: HelpTopic }) {
  const { t } = useTranslation();
  return (
    <View className="-mx-2">
      <IconButton
        variant="plain"
        icon="help-circle-outline"
        accessibilityLabel={t('actions.help')}
        onPress={useOpenTutorial(topic)}
      />
    </View>
  );
}

export function HelpButton({ topic }: { topic: HelpTopic }) {
  const { t } = useTranslation('help');
  return (
    <Button
      variant="plain"
      size="small"
      icon="play-circle-outline"
      label={t('showTutorial')}
      onPress={useOpenTutorial(topic)}
    />
  );
}
