import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';

import { OverlayProvider } from '@/components/ui';
import { colors } from '@/constants/tokens';
import { useSession } from '@/hooks/data';
import { CompanyFormatsProvider, DeviceFormatsProvider, useAppLanguage } from '@/i18n/providers';
import { LaunchScreen } from '@/screens/launch/LaunchScreen';
import { StorageErrorScreen } from '@/screens/launch/StorageErrorScreen';

import { navigationRef } from './navigationRef';
import { RootNavigator } from './RootNavigator';

const THEME: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.background },
};

/** Shows the screens that the session's status allows. */
export function SessionRouter() {
  const { status } = useSession();
  const language = useAppLanguage();
  if (status === 'loading') return <LaunchScreen />;
  if (status === 'storageError') return <StorageErrorScreen />;

  const FormatsProvider = status === 'ready' ? CompanyFormatsProvider : DeviceFormatsProvider;
  return (
    // The key unmounts every screen and sheet of the previous status, whose hooks would now throw.
    <FormatsProvider key={status} language={language}>
      <NavigationContainer ref={navigationRef} theme={THEME}>
        <OverlayProvider>
          <RootNavigator stage={status} />
        </OverlayProvider>
      </NavigationContainer>
    </FormatsProvider>
  );
}
