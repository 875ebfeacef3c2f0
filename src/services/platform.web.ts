import { openBrowserDatabase } from './browserDatabase';
import { browserFiles } from './files/browser';
import { pageBasics } from './pageBasics';
import { createBrowserReminders } from './reminders/browser';
import { createTabTitle } from './tabTitle';
import type { Services } from './types';

export function createServices(): Services {
  return {
    ...pageBasics,
    openDatabase: openBrowserDatabase,
    reminders: createBrowserReminders(),
    liveActivity: createTabTitle(),
    files: browserFiles,
  };
}
