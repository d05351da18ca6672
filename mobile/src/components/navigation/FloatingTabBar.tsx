import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, joinClassNames, SurfaceContext, Text, Touchable } from '@/components/ui';
import { colors, FLOATING_SHADOW, sizes } from '@/constants/tokens';

const TABS = [
  { routeName: 'Home', labelKey: 'tabs.home', icon: 'home' },
  { routeName: 'Equipment', labelKey: 'tabs.equipment', icon: 'cube' },
  { routeName: 'Deadlines', labelKey: 'tabs.deadlines', icon: 'calendar' },
  { routeName: 'More', labelKey: 'tabs.more', icon: 'grid' },
] as const;

const MIN_BOTTOM_MARGIN = 12;

/** The distance from the bottom of the window to the top of the bar. */
export function useTabBarHeight(): number {
  return sizes.tabBar + Math.max(useSafeAreaInsets().bottom, MIN_BOTTOM_MARGIN);
}

export function FloatingTabBar({
  state,
  navigation,
  onScanPress,
}: BottomTabBarProps & { onScanPress: () => void }) {
  const { t } = useTranslation();
  const height = useTabBarHeight();
  const focusedRouteName = state.routes[state.index]?.name;
  return (
    <View className="absolute bottom-0 left-0 right-0 flex-row gap-2 px-3" style={{ height }}>
      <LinearGradient
        colors={[`${colors.background}00`, colors.background]}
        locations={[0, 0.7]}
        style={StyleSheet.absoluteFill}
      />
      <View
        role="tablist"
        className="h-tabBar flex-1 flex-row rounded-full bg-surfaceInverse p-1.5"
        style={{ boxShadow: FLOATING_SHADOW }}
      >
        {TABS.map((tab) => (
          <TabButton
            key={tab.routeName}
            tab={tab}
            isFocused={tab.routeName === focusedRouteName}
            onPress={() => navigation.navigate(tab.routeName, undefined, { merge: true })}
          />
        ))}
      </View>
      <View className="h-tabBar rounded-full bg-surface" style={{ boxShadow: FLOATING_SHADOW }}>
        <Touchable
          accessibilityLabel={t('tabs.scan')}
          onPress={onScanPress}
          className="h-tabBar w-tabBar items-center justify-center rounded-full border-2 border-surfaceInverse"
        >
          <Icon name="nfc" size={28} />
        </Touchable>
      </View>
    </View>
  );
}

interface TabButtonProps {
  tab: (typeof TABS)[number];
  isFocused: boolean;
  onPress: () => void;
}

function TabButton({ tab: { labelKey, icon }, isFocused, onPress }: TabButtonProps) {
  const { t } = useTranslation();
  const color = isFocused ? 'primary' : 'secondary';
  return (
    <Touchable
      role="tab"
      aria-selected={isFocused}
      accessibilityLabel={t(labelKey)}
      onPress={onPress}
      className={joinClassNames(
        'shrink grow items-center justify-center rounded-full',
        isFocused && 'bg-background px-1.5',
      )}
    >
      <SurfaceContext value={isFocused ? 'light' : 'inverse'}>
        <Icon name={isFocused ? icon : `${icon}-outline`} size={21} color={color} />
        <Text variant="tab" color={color} numberOfLines={1}>
          {t(labelKey)}
        </Text>
      </SurfaceContext>
    </Touchable>
  );
}
