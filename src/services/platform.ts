import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { defaultDatabaseDirectory } from 'expo-sqlite';
import { Linking } from 'react-native';

import { excludeFromBackup } from '../../modules/backup-exclusion';
import { createNativeLiveActivity } from '../../modules/live-activity';
import { openExpoSqlite } from './expoSqlite';
import { phoneDraftStorage, phoneFiles } from './files/phone';
import { createPhoneReminders } from './reminders/phone';
import type { Services } from './types';

export function createServices(): Services {
  return {
    async openDatabase() {
      await excludeFromBackup(defaultDatabaseDirectory);
      return openExpoSqlite();
    },
    reminders: createPhoneReminders(),
    liveActivity: createNativeLiveActivity(),
    files: phoneFiles,
    draftStorage: phoneDraftStorage,
    lightTap: () => impactAsync(ImpactFeedbackStyle.Light),
    newId: randomUUID,
    onLink(listener) {
      void Linking.getInitialURL().then((url) =>
        url ? listener(url) : undefined,
      );
      const subscription = Linking.addEventListener('url', ({ url }) =>
        listener(url),
      );
      return () => subscription.remove();
    },
  };
}
