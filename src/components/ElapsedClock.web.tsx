import { useLayoutEffect, useRef, type ReactNode } from 'react';

import { formatClock } from '../domain/durations';
import { elapsedMs } from '../domain/timing';
import { onTick } from '../services/ticker';
import { useAppState } from '../store/context';

/** Writes its own text node, because a React render would cost more than all the rest of a tick's script. */
export function ElapsedClock(): ReactNode {
  const workspace = useAppState((state) => state.workspace);
  const span = useRef<HTMLSpanElement>(null);

  useLayoutEffect(() => {
    const text = new Text();
    function write(): void {
      const clock = formatClock(elapsedMs(workspace, Date.now()));
      if (text.data !== clock) text.data = clock;
    }
    write();
    span.current?.replaceChildren(text);
    return onTick(write);
  }, [workspace]);

  return <span ref={span} />;
}
