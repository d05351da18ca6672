import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { WelcomeIllustration } from '@/components/auth/WelcomeIllustration';
import { BrandMark, Button, EmptyState, Screen, Text } from '@/components/ui';
import { useExpiredEmail } from '@/hooks/auth/useExpiredEmail';
import type { RootScreenProps } from '@/navigation/types';

export function WelcomeScreen({ navigation }: RootScreenProps<'Welcome'>) {
  const { t } = useTranslation('auth');
  const expiredEmail = useExpiredEmail();
  return (
    <Screen
      surface="inverse"
      header={
        <View className="flex-row items-center gap-1.5">
          <BrandMark size={40} />
          <Text variant="title">{t('welcome.brand')}</Text>
        </View>
      }
      footer={
        <View className="gap-3 px-gutter pb-4">
          <Button
            label={t('welcome.signIn')}
            icon="arrow-forward"
            onPress={() => navigation.navigate('SignInEmail')}
          />
          <Text variant="caption" className="text-center">
            {t('welcome.caption')}
          </Text>
        </View>
      }
    >
      <View className="grow justify-center">
        {expiredEmail ? (
          <EmptyState
            icon="key-outline"
            tone="warning"
            title={t('expired.title')}
            message={t('expired.message', { email: expiredEmail })}
          />
        ) : (
          <WelcomeIllustration />
        )}
      </View>
      <Text variant="display" role="heading">
        {t('welcome.title')}
      </Text>
      <Text color="secondary">{t('welcome.message')}</Text>
    </Screen>
  );
}
