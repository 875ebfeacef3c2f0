import { createClock } from './clock/clock';
import type { Habits } from './clock/jumps';
import { createLog } from './log';
import type { Basics, Services } from './types';

// Reached for on each call, since merely naming localStorage throws where storage is blocked.
const draftStorage: Services['draftStorage'] = {
  getItem: (key) => localStorage.getItem(key),
  setItem: (key, value) => localStorage.setItem(key, value),
  removeItem: (key) => localStorage.removeItem(key),
};

/** What the browser and the desktop app's web view have in common. */
export function createPageBasics(
  habits: Habits,
): Basics & Pick<Services, 'draftStorage' | 'lightTap' | 'newId' | 'onLink'> {
  return {
    clock: createClock(habits),
    log: createLog(draftStorage),
    draftStorage,
    lightTap: async () => {},
    newId: () => crypto.randomUUID(),
    onLink: () => () => {},
  };
}
