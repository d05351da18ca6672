import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useMemo } from 'react';

import { FloatingTabBar, useTabBarHeight } from '@/components/navigation/FloatingTabBar';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { TabChromeContext } from '@/components/ui/screenContexts';
import { useSearchIndexing } from '@/hooks/items/useSearchIndexing';
import { DeadlinesScreen } from '@/screens/deadlines/DeadlinesScreen';
import { EquipmentScreen } from '@/screens/equipment/EquipmentScreen';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { MoreScreen } from '@/screens/more/MoreScreen';

import { PreloadedTab } from './PreloadedTab';
import type { RootScreenProps, TabParamList } from './types';

const Tabs = createBottomTabNavigator<TabParamList>();

export function MainTabs({ navigation }: RootScreenProps<'Tabs'>) {
  useSearchIndexing();
  const tabBarHeight = useTabBarHeight();
  const tabChrome = useMemo(() => ({ banner: <SyncBanner />, tabBarHeight }), [tabBarHeight]);
  return (
    <TabChromeContext value={tabChrome}>
      <Tabs.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => (
          <FloatingTabBar {...props} onScanPress={() => navigation.navigate('Scan')} />
        )}
      >
        <Tabs.Screen name="Home" component={HomeScreen} />
        <Tabs.Group
          screenOptions={{ lazy: false }}
          screenLayout={({ children }) => <PreloadedTab>{children}</PreloadedTab>}
        >
          <Tabs.Screen name="Equipment" component={EquipmentScreen} />
          <Tabs.Screen name="Deadlines" component={DeadlinesScreen} />
        </Tabs.Group>
        <Tabs.Screen name="More" component={MoreScreen} />
      </Tabs.Navigator>
    </TabChromeContext>
  );
}
