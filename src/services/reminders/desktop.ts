import { invoke } from '@tauri-apps/api/core';

import { on, showWindow } from '../desktopShell';
import type { Basics } from '../types';
import { createInProcessReminders } from './inProcess';
import { bodyWithNote, REMINDER_WORDS } from './notification';
import type { Answer, Reminders } from './types';

export function createDesktopReminders(basics: Basics): Reminders {
  const awaitingAnswer = new Map<string, (answer: Answer) => void>();

  on('reminder-answer', ([id, answer]) => {
    awaitingAnswer.get(id)?.(answer);
    if (answer === 'open') void showWindow('main');
  });

  const reminders = createInProcessReminders(
    basics,
    async (reminder, answer) => {
      const { id, title, kind } = reminder;
      awaitingAnswer.set(id, answer);
      await invoke('show_reminder', {
        reminder: {
          id,
          title,
          body: bodyWithNote(reminder),
          buttons: Object.entries(REMINDER_WORDS[kind].answers),
        },
      });
      return () => {
        awaitingAnswer.delete(id);
        void invoke('close_reminder', { id });
      };
    },
    // Desktop systems ask, or silence an app, without telling it.
    async () => 'granted',
  );

  return {
    ...reminders,
    requestPermission: async () => {},
    limitation: 'Reminders come only while the app is running.',
  };
}
