import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { defaultDatabaseDirectory } from 'expo-sqlite';
import { AppState, Platform } from 'react-native';

import { excludeFromBackup } from '../../modules/backup-exclusion';
import { createNativeLiveActivity } from '../../modules/live-activity';
import { openExpoSqlite } from './expoSqlite';
import { phoneDraftStorage, phoneFiles } from './files/phone';
import { ongoingNotification } from './ongoingNotification';
import { onPhoneLink } from './phoneLinks';
import { createPhoneReminders } from './reminders/phone';
import { refreshTimeZone } from './timeZone';
import type { Services } from './types';

export function createServices(): Services {
  // Before any other listener, so that all of them see the new zone.
  AppState.addEventListener('change', refreshTimeZone);
  return {
    async openDatabase() {
      await excludeFromBackup(defaultDatabaseDirectory);
      return openExpoSqlite();
    },
    reminders: createPhoneReminders(),
    liveActivity:
      Platform.OS === 'android'
        ? ongoingNotification
        : createNativeLiveActivity(),
    files: phoneFiles,
    draftStorage: phoneDraftStorage,
    lightTap: () => impactAsync(ImpactFeedbackStyle.Light),
    newId: randomUUID,
    onLink: onPhoneLink,
  };
}
