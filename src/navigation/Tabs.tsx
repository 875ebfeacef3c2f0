import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigationState } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { warmUpReader } from '../components/due/useDueDraft';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { useRuntime } from '../hooks/useRuntime';
import { BacklogScreen } from '../screens/backlog/BacklogScreen';
import { FocusScreen } from '../screens/focus/FocusScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { StatsScreen } from '../screens/stats/StatsScreen';
import { useIsWide } from '../ui/windowSize';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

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

  // After the first paint, and before anyone can have typed a time.
  useEffect(() => {
    requestAnimationFrame(() => setTimeout(() => warmUpReader()));
  }, []);

  return (
    <Tab.Navigator
      // A browser's Back goes through every tab visited. Android's goes to Focus.
      backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'firstRoute'}
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{
        headerShown: false,
        tabBarPosition: isWide ? 'top' : 'bottom',
      }}
      screenLayout={({ route, children }) => (
        <WhileShown name={route.name}>{children}</WhileShown>
      )}
    >
      <Tab.Screen name="Focus" getComponent={() => FocusScreen} />
      <Tab.Screen name="Backlog" getComponent={() => BacklogScreen} />
      <Tab.Screen name="Stats" getComponent={() => StatsScreen} />
      <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tab.Navigator>
  );
}
