import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';

import { useDeviceAdapters } from '@/device/DeviceAdaptersContext';

/**
 * Has the screen reader speak `text` when it appears or changes. On a covered screen it waits
 * until the screen is on top. `aria-live` would work on Android only.
 */
export function useAnnouncement(text: string | false | undefined): void {
  const { screenReader } = useDeviceAdapters();
  // Undefined in a dialog, which is drawn outside the screens.
  const navigation = useContext(NavigationContext);

  useEffect(() => {
    if (!text) return;
    if (!navigation || navigation.isFocused()) {
      screenReader.announce(text);
      return;
    }
    const removeListener = navigation.addListener('focus', () => {
      removeListener();
      screenReader.announce(text);
    });
    return removeListener;
  }, [navigation, screenReader, text]);
}
