import type { Basics } from '../types';
import { createInProcessReminders, type ShowNotification } from './inProcess';
import { bodyWithNote } from './notification';
import type { Permission, Reminders } from './types';

const show: ShowNotification = async (content, answer) => {
  const notification = new Notification(content.title, {
    body: bodyWithNote(content),
    tag: content.id,
  });
  notification.onclick = () => {
    window.focus();
    // A page's notifications have no buttons, so the click itself goes back.
    answer(content.kind === 'return' ? 'accept' : 'open');
    notification.close();
  };
  return () => notification.close();
};

function readPermission(): Permission {
  // Phone browsers notify only from a service worker, which has no timers.
  if (!('Notification' in window) || navigator.userAgent.includes('Android'))
    return 'denied';
  const { permission } = Notification;
  return permission === 'default' ? 'undetermined' : permission;
}

let justRead: Permission | null = null;

/** Each reading blocks the page, so a run of reminders shares one. */
async function permissionStatus(): Promise<Permission> {
  if (!justRead) setTimeout(() => (justRead = null));
  return (justRead ??= readPermission());
}

export function createBrowserReminders(basics: Basics): Reminders {
  const reminders = createInProcessReminders(basics, show, permissionStatus);
  // Once the page has gone, nothing can answer its notifications or take them down.
  window.addEventListener('pagehide', async () =>
    (await reminders.heldIds()).forEach(reminders.cancel),
  );
  return {
    ...reminders,
    async requestPermission() {
      await Notification.requestPermission();
      justRead = null;
    },
    limitation: 'Reminders come only while this tab is open.',
  };
}
