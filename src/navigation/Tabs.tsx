import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigationState } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { ErrorBoundary } from '../components/ErrorBoundary';
import { Screen } from '../components/Screen';
import { useRuntime, useStoreState } from '../hooks/useRuntime';
import { FocusScreen } from '../screens/focus/FocusScreen';
import { useIsWide } from '../ui/windowSize';
import { deferredScreen, loadDeferred } from './deferredScreen';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();
const Backlog = deferredScreen('BacklogScreen', <Screen name="Backlog" />);
const Stats = deferredScreen('StatsScreen', <Screen name="Stats" />);
const Settings = deferredScreen('SettingsScreen', <Screen name="Settings" />);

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

  const { log } = useRuntime().services;
  const isReady = useStoreState(({ phase }) => phase.name === 'ready');

  // Once the data has been painted, and before anyone can have pressed Switch.
  useEffect(() => {
    if (!isReady) return;
    const frame = requestAnimationFrame(() =>
      loadDeferred().then(
        ({ warmUpReader }) => warmUpReader(),
        log.caught('loading screens'),
      ),
    );
    return () => cancelAnimationFrame(frame);
  }, [isReady, log]);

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
      <Tab.Screen name="Focus" component={FocusScreen} />
      <Tab.Screen name="Backlog" component={Backlog} />
      <Tab.Screen name="Stats" component={Stats} />
      <Tab.Screen name="Settings" component={Settings} />
    </Tab.Navigator>
  );
}
