import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ExpiredSessionNotice } from '@/components/auth/ExpiredSessionNotice';
import { WelcomeIllustration } from '@/components/auth/WelcomeIllustration';
import { BrandMark, Button, Screen, Text } from '@/components/ui';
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
      {/* The notice of an expired session needs the illustration's space on a small phone. */}
      <View className="grow justify-center">
        {expiredEmail ? <ExpiredSessionNotice /> : <WelcomeIllustration />}
      </View>
      <Text variant="display" role="heading">
        {t('welcome.title')}
      </Text>
      <Text color="secondary">{t('welcome.message')}</Text>
    </Screen>
  );
}
