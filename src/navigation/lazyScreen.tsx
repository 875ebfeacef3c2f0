import { useEffect, useState, type ComponentType, type ReactNode } from 'react';

import { Screen } from '../components/Screen';
import type { TabRoutes } from './routes';

type LazyScreen = (() => ReactNode) & { preload(): Promise<unknown> };

/** Keeps a tab's code out of the launch. React.lazy would hold its fallback for 300 ms, and never retry. */
export function lazyScreen(
  name: keyof TabRoutes,
  load: () => Promise<ComponentType>,
): LazyScreen {
  let loaded: ComponentType | undefined;
  const preload = async () => (loaded ??= await load());

  function Lazy(): ReactNode {
    const [{ Loaded, error }, setResult] = useState<{
      Loaded?: ComponentType;
      error?: unknown;
    }>({ Loaded: loaded });
    useEffect(() => {
      if (Loaded) return;
      preload().then(
        (screen) => setResult({ Loaded: screen }),
        (reason) => setResult({ error: reason }),
      );
    }, [Loaded]);

    if (error) throw error;
    return Loaded ? <Loaded /> : <Screen name={name} />;
  }

  return Object.assign(Lazy, { preload });
}
