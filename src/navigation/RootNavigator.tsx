import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState, type ReactNode } from 'react';

import { useRuntime } from '../hooks/useRuntime';
import { FixTimeSheet } from '../screens/fixTime/FixTimeSheet';
import { RemindSheet } from '../screens/remind/RemindSheet';
import { SwitchSheet } from '../screens/switch/SwitchSheet';
import { TaskEditSheet } from '../screens/taskEdit/TaskEditSheet';
import { TaskTimeSheet } from '../screens/taskTime/TaskTimeSheet';
import { color } from '../theme/color';
import { motion } from '../theme/metrics';
import { linking, type RootRoutes } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<RootRoutes>();

const THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: color.ground },
};

export function RootNavigator(): ReactNode {
  const { store } = useRuntime();
  const navigation = useNavigationContainerRef<RootRoutes>();
  const [isReady, setReady] = useState(false);

  // Actions and notifications name a destination, even before there is a navigator to show it.
  useEffect(() => {
    if (!isReady) return;
    function follow(): void {
      const { destination } = store.getState();
      // An open sheet may hold typing, so the destination waits for it to close.
      if (!destination || navigation.getRootState()?.index) return;
      store.setState({ destination: null });
      if (navigation.getCurrentRoute()?.name !== destination)
        navigation.navigate('Tabs', { screen: destination });
    }
    follow();
    const stops = [
      store.subscribe(follow),
      navigation.addListener('state', follow),
    ];
    return () => stops.forEach((stop) => stop());
  }, [isReady, navigation, store]);

  return (
    <NavigationContainer
      ref={navigation}
      theme={THEME}
      linking={linking}
      documentTitle={{ enabled: false }}
      onReady={() => setReady(true)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Group
          screenOptions={{
            presentation: 'transparentModal',
            animation: 'fade',
            animationDuration: motion.exitMs,
          }}
        >
          <Stack.Screen name="FixTime" getComponent={() => FixTimeSheet} />
          <Stack.Screen name="Remind" getComponent={() => RemindSheet} />
          <Stack.Screen name="Switch" getComponent={() => SwitchSheet} />
          <Stack.Screen name="TaskEdit" getComponent={() => TaskEditSheet} />
          <Stack.Screen name="TaskTime" getComponent={() => TaskTimeSheet} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
