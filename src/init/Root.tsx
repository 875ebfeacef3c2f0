import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { ErrorBoundary } from '../components/ErrorBoundary';
import { timerOrigin } from '../domain/timing';
import { alignTicks, onTick } from '../services/ticker';
import { useFocusRecovery } from '../hooks/useFocusRecovery';
import { RootNavigator } from '../navigation/RootNavigator';
import { UnavailableScreen } from '../screens/unavailable/UnavailableScreen';
import { RuntimeContext } from '../store/context';
import type { Runtime } from './runtime';
import { useAssets } from './useAssets';

export function Root({ runtime }: { runtime: Runtime }): ReactNode {
  const { store, actions } = runtime;
  const phase = useStore(store, (state) => state.phase);
  const canDraw = useAssets(phase.name === 'opening');

  useFocusRecovery();
  useEffect(() => onTick(actions.watchClock), [actions]);
  useEffect(() => {
    const align = () =>
      alignTicks(timerOrigin(store.getState().workspace) ?? 0);
    align();
    return store.subscribe(align);
  }, [store]);

  if (!canDraw) return null;
  return (
    <RuntimeContext value={runtime}>
      <SafeAreaProvider>
        <StatusBar style="light" />
        <ErrorBoundary>
          {phase.name === 'opening' || phase.name === 'ready' ? (
            <RootNavigator />
          ) : (
            <UnavailableScreen phase={phase} />
          )}
        </ErrorBoundary>
      </SafeAreaProvider>
    </RuntimeContext>
  );
}
