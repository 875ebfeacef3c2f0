import { disable, enable, isEnabled } from '@tauri-apps/plugin-autostart';

import { DESKTOP_HABITS } from './clock/pageHabits';
import { desktopDatabaseFiles } from './database/desktop';
import { on } from './desktopShell';
import { desktopFiles } from './files/desktop';
import { createPageBasics } from './pageBasics';
import { createDesktopReminders } from './reminders/desktop';
import type { Services } from './types';

export function createServices(): Services {
  const basics = createPageBasics(DESKTOP_HABITS);
  on('heartbeat', basics.clock.beat);
  return {
    ...basics,
    // A second launch only raises the first.
    claimDatabase: async () => {},
    databaseFiles: desktopDatabaseFiles,
    reminders: createDesktopReminders(basics),
    // The menu bar always shows the time.
    liveActivity: null,
    files: desktopFiles,
    openAtLogin: {
      isOn: isEnabled,
      set: (isOn) => (isOn ? enable() : disable()),
    },
  };
}
