import { useCallback, useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { durationsMs, FLOATING_SHADOW, type Tone } from '@/constants/tokens';
import { useDeviceAdapters } from '@/device/DeviceAdaptersContext';

import { Icon } from '../Icon';
import { SlideIn } from '../motion';
import { TONE_ICONS } from '../Notice';
import { SurfaceContext } from '../surface';
import { Text } from '../Text';
import { useOverlayStore, type ToastMessage } from './overlay.store';

/** Clears the tab bar and the action bar. */
const BOTTOM_OFFSET = 96;

/** Returns a function that briefly confirms an action. A failure needs a `Notice`, which stays. */
export function useToast() {
  const store = useOverlayStore();
  const { screenReader } = useDeviceAdapters();
  return useCallback(
    (text: string, tone: Tone = 'success') => {
      store.setState({ toast: { text, tone } });
      screenReader.announce(text);
    },
    [store, screenReader],
  );
}

export function Toast({ message }: { message: ToastMessage }) {
  const store = useOverlayStore();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    const timeout = setTimeout(() => store.setState({ toast: null }), durationsMs.toast);
    return () => clearTimeout(timeout);
  }, [store, message]);

  return (
    <View
      className="absolute left-0 right-0 items-center px-gutter"
      style={{ bottom: insets.bottom + BOTTOM_OFFSET, pointerEvents: 'none' }}
    >
      <SlideIn offset={24}>
        <View
          role="status"
          className="flex-row items-center gap-2 rounded-sheet border border-borderInverse bg-surfaceInverse py-3 pl-4 pr-5"
          style={{ boxShadow: FLOATING_SHADOW }}
        >
          <SurfaceContext value="inverse">
            <Icon name={TONE_ICONS[message.tone]} color={message.tone} />
            <Text variant="secondaryStrong" className="shrink">
              {message.text}
            </Text>
          </SurfaceContext>
        </View>
      </SlideIn>
    </View>
  );
}
