import 'reflect-metadata';
import '../global.css';

import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createHttpApiFactory, type ApiFactory } from '@/api/holdfastApi';
import { ErrorBoundary } from '@/components/ui';
import { FONT_ASSETS } from '@/constants/fonts';
import { DeviceAdaptersContext } from '@/device/DeviceAdaptersContext';
import type { DeviceAdapters } from '@/device/types';
import { DataProvider } from '@/hooks/data';
import { SessionRouter } from '@/navigation/SessionRouter';
import { LaunchScreen } from '@/screens/launch/LaunchScreen';

/** The server is given by its address, or as another implementation of its API. */
type AppProps = { deviceAdapters: DeviceAdapters } & (
  { apiBaseUrl: string } | { createApi: ApiFactory }
);

export function App(props: AppProps) {
  const { deviceAdapters } = props;
  const createApi = 'createApi' in props ? props.createApi : createHttpApiFactory(props.apiBaseUrl);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <DeviceAdaptersContext value={deviceAdapters}>
          <DataProvider createApi={createApi}>
            <StatusBar style="dark" />
            {/* Inside the data provider, so that waiting work still syncs after a screen crashes. */}
            <ErrorBoundary onError={deviceAdapters.crashReporter.recordError}>
              {areFontsLoaded || fontError ? <SessionRouter /> : <LaunchScreen />}
            </ErrorBoundary>
          </DataProvider>
        </DeviceAdaptersContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
