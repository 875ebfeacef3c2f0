import { useEffect, useState, type ComponentType, type ReactNode } from 'react';

type Deferred = typeof import('../screens/deferred');
type ScreenName = Exclude<keyof Deferred, 'warmUpReader'>;

let loaded: Deferred | undefined;

export async function loadDeferred(): Promise<Deferred> {
  return (loaded ??= await import('../screens/deferred'));
}

/** Keeps a screen's code out of the launch. React.lazy would hold its fallback for 300 ms, and never retry. */
export function deferredScreen(
  name: ScreenName,
  meanwhile: ReactNode = null,
): ComponentType {
  return function DeferredScreen(props: object): ReactNode {
    const [{ screens, error }, setResult] = useState<{
      screens?: Deferred;
      error?: unknown;
    }>({ screens: loaded });
    useEffect(() => {
      if (screens) return;
      loadDeferred().then(
        (all) => setResult({ screens: all }),
        (reason) => setResult({ error: reason }),
      );
    }, [screens]);

    if (error) throw error;
    const Loaded = screens?.[name] as ComponentType | undefined;
    return Loaded ? <Loaded {...props} /> : meanwhile;
  };
}
