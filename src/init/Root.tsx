import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { ErrorBoundary } from '../components/ErrorBoundary';
import { RuntimeContext } from '../hooks/useRuntime';
import { RootNavigator } from '../navigation/RootNavigator';
import { UnavailableScreen } from '../screens/unavailable/UnavailableScreen';
import type { Runtime } from '../store/runtime';
import { GestureRoot } from '../ui/GestureRoot';
import { useFocusRecovery } from '../ui/useFocusRecovery';
import { useAssets } from './useAssets';

/** Without these a page would draw nothing at first, and drop the keys typed meanwhile. */
const UNMEASURED = {
  frame: { x: 0, y: 0, width: 0, height: 0 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

export function Root({ runtime }: { runtime: Runtime }): ReactNode {
  const { store, services } = runtime;
  const phase = useStore(store, (state) => state.phase);
  const canDraw = useAssets(phase.name === 'opening');

  useFocusRecovery();

  if (!canDraw) return null;
  return (
    <RuntimeContext value={runtime}>
      <GestureRoot>
        <SafeAreaProvider initialMetrics={initialWindowMetrics ?? UNMEASURED}>
          <StatusBar style="light" />
          <ErrorBoundary log={services.log}>
            {phase.name === 'previewing' || phase.name === 'ready' ? (
              <RootNavigator />
            ) : (
              <UnavailableScreen phase={phase} />
            )}
          </ErrorBoundary>
        </SafeAreaProvider>
      </GestureRoot>
    </RuntimeContext>
  );
}
