import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { defaultDatabaseDirectory } from 'expo-sqlite';
import { AppState, Platform } from 'react-native';

import { excludeFromBackup } from '../../modules/backup-exclusion';
import { createClock } from './clock/clock';
import { PHONE_HABITS } from './clock/jumps';
import { refreshTimeZone } from './clock/timeZone';
import { createPhoneDatabaseFiles } from './database/phone';
import { phoneDraftStorage, phoneFiles } from './files/phone';
import { createDynamicIsland } from './liveActivity/dynamicIsland';
import { ongoingNotification } from './liveActivity/ongoingNotification';
import { createLog } from './log';
import { onPhoneLink } from './phoneLinks';
import { createPhoneReminders } from './reminders/phone';
import type { Services } from './types';

export function createServices(): Services {
  // Before any other listener, so that all of them see the new zone.
  AppState.addEventListener('change', refreshTimeZone);
  const log = createLog(phoneDraftStorage);
  return {
    clock: createClock(PHONE_HABITS),
    log,
    claimDatabase: () => excludeFromBackup(defaultDatabaseDirectory),
    databaseFiles: createPhoneDatabaseFiles(),
    reminders: createPhoneReminders(log),
    liveActivity:
      Platform.OS === 'android' ? ongoingNotification : createDynamicIsland(),
    files: phoneFiles,
    draftStorage: phoneDraftStorage,
    lightTap: () => impactAsync(ImpactFeedbackStyle.Light),
    newId: randomUUID,
    onLink: onPhoneLink,
  };
}
