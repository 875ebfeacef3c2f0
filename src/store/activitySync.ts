import { liveActivityState } from '../domain/timer/liveActivity';
import type { Services } from '../services/types';
import type { AppStore } from './state';

/** Gives a function that makes the live activity match what is stored. */
export function createActivitySync(
  store: AppStore,
  { liveActivity: activity, log }: Services,
): (isSystemUnknown: boolean) => Promise<void> {
  // Undefined while unknown: an activity may have outlived the last run, or expired since.
  let shown: string | null | undefined;

  return async (isSystemUnknown) => {
    if (isSystemUnknown) shown = undefined;
    const state = liveActivityState(store.getState().workspace, Date.now());
    // A paused timer's origin moves with the clock, which is no change on screen.
    const content =
      state &&
      JSON.stringify({
        ...state,
        startedAtEpoch: state.paused || state.startedAtEpoch,
      });
    if (!activity || content === shown) return;
    try {
      if (!state) await activity.end();
      else if ((await activity.isAllowed?.()) === false) return;
      else if (shown) await activity.update(state);
      else await activity.start(state);
      shown = content;
    } catch (error) {
      // Unsupported or refused shows nothing, and the user is not troubled with it.
      log.error('showing the live activity', error);
      shown = undefined;
    }
  };
}
