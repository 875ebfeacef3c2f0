import { formatClock } from '../../domain/time/durations';
import type { LiveActivityState } from '../../domain/timer/liveActivity';
import { timerReading } from '../../domain/timer/timing';
import type { Clock } from '../clock/clock';
import type { LiveActivity } from '../types';

/** The browser's live activity: the task and its time in the tab's title. */
export function createTabTitle(clock: Clock): LiveActivity {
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
    stopTicking = paused ? null : clock.onTickEvenHidden(write);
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
