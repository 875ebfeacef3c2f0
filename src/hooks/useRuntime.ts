import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { Drafts } from '../store/drafts';
import type { Actions, Runtime } from '../store/runtime';
import type { StoreState } from '../store/state';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('No RuntimeContext above this component.');
  return runtime;
}

export function useActions(): Actions {
  return useRuntime().actions;
}

export function useStoreState<Slice>(
  select: (state: StoreState) => Slice,
): Slice {
  return useStore(useRuntime().store, select);
}

export function useDraft<Key extends keyof Drafts>(
  key: Key,
): [Drafts[Key], (value: Drafts[Key]) => void] {
  const { drafts } = useRuntime();
  return [
    useStore(drafts, (state) => state[key]),
    (value) => drafts.setState({ [key]: value }),
  ];
}
