import type { Rule } from '../model/rule';
import { openNudge } from '../reminders/reminders';

/**
 * Moves what is being timed along with a clock that was set back, so the timer
 * neither drops nor freezes, the tray keeps its order, and the nudge stays a
 * minute after its switch.
 * A change made while the app was closed has no known size (`setBackMs` is 0)
 * and shows only as an instant in the future.
 */
export function followClock(setBackMs: number): Rule {
  return (workspace, { now }) => {
    const { session, lastSwitch, parked } = workspace;
    const moves = (instant: number) => setBackMs > 0 || instant > now;

    const sessions =
      session && moves(session.startedAt)
        ? [
            {
              ...session,
              startedAt: Math.min(session.startedAt - setBackMs, now),
            },
          ]
        : [];

    const switches = [];
    if (lastSwitch && openNudge(workspace) && moves(lastSwitch.at)) {
      const at = lastSwitch.at - setBackMs;
      // Still ahead means that it may have been sent already, and it is never sent twice.
      switches.push({ ...lastSwitch, at, nudgeDismissed: at > now });
    }

    const trayShift = Math.max(setBackMs, (parked[0]?.parkedAt ?? now) - now);
    const tasks =
      trayShift > 0
        ? parked.map((task) => ({
            ...task,
            parkedAt: (task.parkedAt ?? now) - trayShift,
          }))
        : [];

    return tasks.length + sessions.length + switches.length > 0
      ? { tasks, sessions, switches }
      : null;
  };
}
