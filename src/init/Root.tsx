import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { ErrorBoundary } from '../components/ErrorBoundary';
import { RuntimeContext } from '../hooks/useRuntime';
import { RootNavigator } from '../navigation/RootNavigator';
import { UnavailableScreen } from '../screens/unavailable/UnavailableScreen';
import type { Runtime } from '../store/runtime';
import { GestureRoot } from '../ui/GestureRoot';
import { useFocusRecovery } from '../ui/useFocusRecovery';
import { useAssets } from './useAssets';

export function Root({ runtime }: { runtime: Runtime }): ReactNode {
  const { store, services } = runtime;
  const phase = useStore(store, (state) => state.phase);
  const canDraw = useAssets(phase.name === 'opening');

  useFocusRecovery();

  if (!canDraw) return null;
  return (
    <RuntimeContext value={runtime}>
      <GestureRoot>
        <SafeAreaProvider>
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
