import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigationState } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';

import { ErrorBoundary } from '../components/ErrorBoundary';
import { useRuntime } from '../hooks/useRuntime';
import { FocusScreen } from '../screens/focus/FocusScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { useIsWide } from '../ui/windowSize';
import { lazyScreen } from './lazyScreen';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const PRELOAD_AFTER_MS = 800;

const Tab = createBottomTabNavigator<TabRoutes>();
const Backlog = lazyScreen(
  'Backlog',
  async () => (await import('../screens/backlog/BacklogScreen')).BacklogScreen,
);
const Stats = lazyScreen(
  'Stats',
  async () => (await import('../screens/stats/StatsScreen')).StatsScreen,
);

/** Only the tab on show is mounted. The others draw nothing, and come back fresh. */
function WhileShown({
  name,
  children,
}: {
  name: string;
  children: ReactNode;
}): ReactNode {
  const isShown = useNavigationState(
    (state) => state.routes[state.index]?.name === name,
  );
  const { log } = useRuntime().services;
  return isShown && <ErrorBoundary log={log}>{children}</ErrorBoundary>;
}

export function Tabs(): ReactNode {
  const isWide = useIsWide();

  useEffect(() => {
    const timer = setTimeout(
      () => Promise.allSettled([Backlog.preload(), Stats.preload()]),
      PRELOAD_AFTER_MS,
    );
    return () => clearTimeout(timer);
  }, []);

  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{
        headerShown: false,
        tabBarPosition: isWide ? 'top' : 'bottom',
      }}
      screenLayout={({ route, children }) => (
        <WhileShown name={route.name}>{children}</WhileShown>
      )}
    >
      <Tab.Screen name="Focus" component={FocusScreen} />
      <Tab.Screen name="Backlog" component={Backlog} />
      <Tab.Screen name="Stats" component={Stats} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
