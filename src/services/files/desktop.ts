import { open, save } from '@tauri-apps/plugin-dialog';
import { readFile, stat, writeFile } from '@tauri-apps/plugin-fs';

import type { Files } from '../types';
import { joinParts } from './joinParts';

/** The app may touch only a file that the user has just chosen in a dialog. */
export const desktopFiles: Files = {
  async save(name, parts) {
    const path = await save({ defaultPath: name });
    if (path) await writeFile(path, joinParts(parts));
    return path !== null;
  },

  async pick() {
    const path = await open();
    return path
      ? {
          size: (await stat(path)).size,
          read: async () => (await readFile(path)).buffer,
        }
      : null;
  },
};
