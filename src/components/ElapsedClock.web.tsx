import { useLayoutEffect, useRef, type ReactNode } from 'react';

import { formatClock } from '../domain/time/durations';
import { elapsedMs } from '../domain/timer/timing';
import { useRuntime, useStoreState } from '../hooks/useRuntime';

/** Writes its own text node, because a React render would cost more than all the rest of a tick's script. */
export function ElapsedClock(): ReactNode {
  const workspace = useStoreState((state) => state.workspace);
  const { onTick } = useRuntime().services.clock;
  const span = useRef<HTMLSpanElement>(null);

  useLayoutEffect(() => {
    const text = document.createTextNode('');
    function write(): void {
      const clock = formatClock(elapsedMs(workspace, Date.now()));
      if (text.data !== clock) text.data = clock;
    }
    write();
    span.current?.replaceChildren(text);
    return onTick(write);
  }, [workspace, onTick]);

  return <span ref={span} />;
}
