import NetInfo from '@react-native-community/netinfo';
import { Platform } from 'react-native';

import { createObservableValue } from './observableValue';
import type { AppLifecycle, Connectivity } from './types';

/** "Online" means that our server answers: a site's Wi-Fi may reach it and not the internet. */
export function createConnectivity(apiBaseUrl: string, appLifecycle: AppLifecycle): Connectivity {
  const isOnline = createObservableValue(true);

  // This call drops earlier listeners, so it comes first.
  NetInfo.configure({
    reachabilityUrl: `${apiBaseUrl}/health`,
    reachabilityMethod: 'GET',
    async reachabilityTest(response) {
      // Android's events carry the system's verdict on the internet despite the option below, and
      // the library corrects it only when a probe's result differs from the previous one.
      isOnline.set(response.ok);
      return response.ok;
    },
    useNativeReachability: false,
  });
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    // Both are null until they are known.
    isOnline.set(isConnected !== false && isInternetReachable !== false);
  });
  appLifecycle.subscribe((isForeground) => {
    // iOS sends no events in the background. On Android a refresh would report the system's verdict.
    if (isForeground && Platform.OS === 'ios') void NetInfo.refresh();
  });

  return { isOnline: isOnline.get, subscribe: isOnline.subscribe };
}
