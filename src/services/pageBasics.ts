import { createClock } from './clock/clock';
import { createLog } from './log';
import type { Basics, Services } from './types';

// Reached for on each call, since merely naming localStorage throws where storage is blocked.
const draftStorage: Services['draftStorage'] = {
  getItem: (key) => localStorage.getItem(key),
  setItem: (key, value) => localStorage.setItem(key, value),
  removeItem: (key) => localStorage.removeItem(key),
};

/** What the browser and the desktop app's web view have in common. */
export function createPageBasics(): Basics &
  Pick<Services, 'draftStorage' | 'lightTap' | 'newId' | 'onLink'> {
  return {
    clock: createClock(),
    log: createLog(draftStorage),
    draftStorage,
    lightTap: async () => {},
    newId: () => crypto.randomUUID(),
    onLink: () => () => {},
  };
}
