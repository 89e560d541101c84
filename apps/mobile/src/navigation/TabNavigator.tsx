import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect, type ReactNode } from 'react';
import { TabBarInsetContext } from '../components/ScreenFrame.tsx';
import { TAB_BAR_INSET, TabBar } from '../components/TabBar.tsx';
import { useIsDesktop } from '../hooks/useIsDesktop.ts';
import { CamerasScreen } from '../screens/cameras/CamerasScreen.tsx';
import { LiveScreen } from '../screens/live/LiveScreen.tsx';
import { EventsScreen, NightsScreen } from './lazy-screens.ts';
import { renderScreenBoundary } from './ScreenBoundary.tsx';
import type { TabParamList } from './types.ts';

/** Leaves the CPU to the first screen before the other tabs' modules are evaluated. */
const PRELOAD_DELAY_MS = 1000;

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  const isDesktop = useIsDesktop();
  useEffect(() => {
    const timer = setTimeout(
      () => Promise.allSettled([NightsScreen.preloadComponent(), EventsScreen.preloadComponent()]),
      PRELOAD_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, []);

  return (
    <TabBarInsetContext value={isDesktop ? 0 : TAB_BAR_INSET}>
      <Tab.Navigator
        backBehavior="history"
        tabBar={(props) => <TabBar {...props} />}
        screenLayout={renderScreenBoundary}
        screenOptions={{ headerShown: false, tabBarPosition: isDesktop ? 'left' : 'bottom' }}
      >
        <Tab.Screen name="Cameras" component={CamerasScreen} />
        <Tab.Screen name="Live" component={LiveScreen} />
        <Tab.Screen name="Nights" component={NightsScreen} />
        <Tab.Screen name="Events" component={EventsScreen} />
      </Tab.Navigator>
    </TabBarInsetContext>
  );
}
