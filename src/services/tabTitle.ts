import { formatClock, SECOND } from '../domain/durations';
import type { LiveActivityState } from '../domain/liveActivity';
import type { LiveActivity } from './types';

/** The browser's live activity: the task and its time in the tab's title. */
export function createTabTitle(): LiveActivity {
  const appName = document.title;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function show(state: LiveActivityState): Promise<void> {
    clearTimeout(timer);
    const { taskTitle, paused, accumulatedMs, startedAtEpoch } = state;
    const ms = paused
      ? accumulatedMs
      : Math.max(accumulatedMs, Date.now() - startedAtEpoch);
    document.title = `${paused ? 'Paused ' : ''}${formatClock(ms)} · ${taskTitle}`;
    if (!paused) timer = setTimeout(() => show(state), SECOND - (ms % SECOND));
  }

  return {
    start: show,
    update: show,
    async end() {
      clearTimeout(timer);
      document.title = appName;
    },
  };
}
