import { browserHabits } from './clock/pageHabits';
import { createBrowserDatabaseFiles } from './database/browser';
import { mendLabel } from './database/pool';
import { createPreviewFile } from './database/previewFile';
import { becomeTheOnlyTab } from './database/tabs';
import { UnusableError } from './database/unusable';
import { browserFiles } from './files/browser';
import { createTabTitle } from './liveActivity/tabTitle';
import type { Log } from './log';
import { installOffline } from './offline';
import { createPageBasics } from './pageBasics';
import { createBrowserReminders } from './reminders/browser';
import type { Handover, Services } from './types';

async function claimDatabase(handover: Handover, log: Log): Promise<void> {
  try {
    await Promise.all([
      becomeTheOnlyTab(handover),
      navigator.storage.getDirectory(),
    ]);
  } catch (error) {
    log.error('reaching storage', error);
    throw new UnusableError('unsupported');
  }
  installOffline(log);
  if (await mendLabel().catch(log.caught('checking the file’s label')))
    handover.onMended();
}

export function createServices(): Services {
  const basics = createPageBasics(browserHabits());
  return {
    ...basics,
    claimDatabase: (handover) => claimDatabase(handover, basics.log),
    databaseFiles: createBrowserDatabaseFiles(basics.log),
    preview: createPreviewFile(basics.log),
    eviction: {
      isGuarded: () => navigator.storage.persisted(),
      askToGuard: () => navigator.storage.persist(),
    },
    restart: () => location.reload(),
    reminders: createBrowserReminders(basics),
    liveActivity: createTabTitle(basics.clock),
    files: browserFiles,
  };
}
