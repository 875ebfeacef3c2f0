import type { Services } from './types';

/** What the browser and the desktop app's web view have in common. */
export const pageBasics: Pick<
  Services,
  'draftStorage' | 'lightTap' | 'newId' | 'onLink'
> = {
  // Reached for on each call, since merely naming localStorage throws where storage is blocked.
  draftStorage: {
    getItem: (key) => localStorage.getItem(key),
    setItem: (key, value) => localStorage.setItem(key, value),
    removeItem: (key) => localStorage.removeItem(key),
  },
  lightTap: async () => {},
  newId: () => crypto.randomUUID(),
  onLink: () => () => {},
};
