import { openBrowserDatabase } from './browserDatabase';
import { browserHabits } from './clock/pageHabits';
import { browserFiles } from './files/browser';
import { createTabTitle } from './liveActivity/tabTitle';
import { createPageBasics } from './pageBasics';
import { createBrowserReminders } from './reminders/browser';
import type { Services } from './types';

export function createServices(): Services {
  const basics = createPageBasics(browserHabits());
  return {
    ...basics,
    openDatabase: openBrowserDatabase,
    reminders: createBrowserReminders(basics),
    liveActivity: createTabTitle(basics.clock),
    files: browserFiles,
  };
}
