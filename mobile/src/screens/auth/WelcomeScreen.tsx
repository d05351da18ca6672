import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ExpiredSessionNotice } from '@/components/auth/ExpiredSessionNotice';
import { WelcomeIllustration } from '@/components/auth/WelcomeIllustration';
import { BrandMark, Button, Screen, Text } from '@/components/ui';
import type { RootScreenProps } from '@/navigation/types';

export function WelcomeScreen({ navigation }: RootScreenProps<'Welcome'>) {
  const { t } = useTranslation('auth');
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
      <ExpiredSessionNotice />
      <View className="grow justify-center">
        <WelcomeIllustration />
      </View>
      <Text variant="display" role="heading">
        {t('welcome.title')}
      </Text>
      <Text color="secondary">{t('welcome.message')}</Text>
    </Screen>
  );
}
