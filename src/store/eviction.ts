import type { Services } from '../services/types';
import type { AppStore } from './state';

/** Gives a function to call once there is something to keep. It asks the browser once in a run, and only after an action, since some browsers prompt. */
export function createEvictionGuard(
  store: AppStore,
  { eviction, log }: Services,
): (isAfterAction: boolean) => void {
  let hasAsked = false;
  return (isAfterAction) => {
    if (!eviction || hasAsked) return;
    hasAsked = isAfterAction;
    (isAfterAction ? eviction.askToGuard() : eviction.isGuarded()).then(
      (isGuarded) => store.setState({ mayBeCleared: !isGuarded }),
      log.caught('asking to keep the data'),
    );
  };
}
