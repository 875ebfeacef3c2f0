import { createInProcessReminders, type ShowNotice } from './inProcess';
import { bodyWithNote } from './notice';
import type { Permission, Reminders } from './types';

const show: ShowNotice = async (notice, answer) => {
  const notification = new Notification(notice.title, {
    body: bodyWithNote(notice),
    tag: notice.id,
  });
  notification.onclick = () => {
    window.focus();
    // A page's notifications have no buttons, so the click itself goes back.
    answer(notice.kind === 'return' ? 'accept' : 'open');
    notification.close();
  };
  return () => notification.close();
};

async function permissionStatus(): Promise<Permission> {
  // Phone browsers notify only from a service worker, which has no timers.
  if (!('Notification' in window) || navigator.userAgent.includes('Android'))
    return 'denied';
  return Notification.permission === 'default'
    ? 'undetermined'
    : Notification.permission;
}

export function createBrowserReminders(): Reminders {
  const reminders = createInProcessReminders(show, permissionStatus);
  // Once the page has gone, nothing can answer its notifications or take them down.
  window.addEventListener('pagehide', async () =>
    (await reminders.heldIds()).forEach(reminders.cancel),
  );
  return {
    ...reminders,
    requestPermission: async () => Notification.requestPermission(),
    limitation: 'Reminders come only while this tab is open.',
  };
}
