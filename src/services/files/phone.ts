import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import type { StateStorage } from 'zustand/middleware';

import type { Files } from '../types';
import { joinParts } from './joinParts';

export const phoneFiles: Files = {
  // Straight into the folder that the user picks, so no copy lingers in the app's own storage.
  async save(name, parts) {
    const folder = await Directory.pickDirectoryAsync().catch(() => null);
    folder
      ?.createFile(
        name,
        name.endsWith('.json')
          ? 'application/json'
          : 'application/octet-stream',
      )
      .write(joinParts(parts));
    return folder !== null;
  },

  async pick() {
    const { result: file } = await File.pickFileAsync();
    return (
      file && {
        size: file.size,
        read: () => file.arrayBuffer(),
        // iOS hands over a copy in the app's own storage. On Android this is the user's file.
        release: Platform.OS === 'ios' ? () => file.delete() : undefined,
      }
    );
  },
};

// The cache folder is left out of backups on both phones.
const draftFile = (key: string) => new File(Paths.cache, `${key}.json`);

export const phoneDraftStorage: StateStorage = {
  getItem: (key) => (draftFile(key).exists ? draftFile(key).textSync() : null),
  setItem: (key, value) => draftFile(key).write(value),
  removeItem: (key) => draftFile(key).delete(),
};
