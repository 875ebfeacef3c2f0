import { formatClock } from '../domain/durations';
import type { LiveActivityState } from '../domain/liveActivity';
import { timerReading } from '../domain/timing';
import { onTickEvenHidden } from './ticker';
import type { LiveActivity } from './types';

/** The browser's live activity: the task and its time in the tab's title. */
export function createTabTitle(): LiveActivity {
  const appName = document.title;
  let stopTicking: (() => void) | null = null;

  async function show(state: LiveActivityState): Promise<void> {
    const { taskTitle, paused, accumulatedMs, startedAtEpoch } = state;
    function write(): void {
      const origin = paused ? null : startedAtEpoch;
      const ms = timerReading(accumulatedMs, origin, Date.now());
      document.title = `${paused ? 'Paused ' : ''}${formatClock(ms)} · ${taskTitle}`;
    }
    write();
    stopTicking?.();
    stopTicking = paused ? null : onTickEvenHidden(write);
  }

  return {
    start: show,
    update: show,
    async end() {
      stopTicking?.();
      stopTicking = null;
      document.title = appName;
    },
  };
}
