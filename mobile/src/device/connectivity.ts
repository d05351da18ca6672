import NetInfo from '@react-native-community/netinfo';

import { createObservableValue } from './observableValue';
import type { AppLifecycle, Connectivity } from './types';

/** "Online" means that our server answers: a site's Wi-Fi may reach it and not the internet. */
export function createConnectivity(apiBaseUrl: string, appLifecycle: AppLifecycle): Connectivity {
  const isOnline = createObservableValue(true);

  // This call drops earlier listeners, so it comes first.
  NetInfo.configure({
    reachabilityUrl: `${apiBaseUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
    useNativeReachability: false,
  });
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    // Both are null until they are known.
    isOnline.set(isConnected !== false && isInternetReachable !== false);
  });
  appLifecycle.subscribe((isForeground) => {
    if (isForeground) void NetInfo.refresh();
  });

  return { isOnline: isOnline.get, subscribe: isOnline.subscribe };
}
