import { activeWorker } from '../offline';
import type { Basics } from '../types';
import { createInProcessReminders, type ShowNotification } from './inProcess';
import {
  answerOf,
  bodyWithNote,
  REMINDER_WORDS,
  type ReminderNotification,
} from './notification';
import type { Answer, AnswerListener, Permission, Reminders } from './types';

/** Only a service worker's notifications have buttons, and only in some browsers. */
const mostButtons = () =>
  (Notification as { maxActions?: number }).maxActions ?? 0;

/** With no buttons, the click itself goes back. */
const clickAnswer = (
  { kind }: ReminderNotification,
  hasButtons: boolean,
): Answer => (kind === 'return' && !hasButtons ? 'accept' : 'open');

const show: ShowNotification = async (content, answer) => {
  const options = {
    body: bodyWithNote(content),
    tag: content.id,
    icon: '/icon-192.png',
  };
  const worker = await activeWorker();
  if (worker) {
    const actions = Object.entries(REMINDER_WORDS[content.kind].answers)
      .slice(0, mostButtons())
      .map(([action, title]) => ({ action, title }));
    await worker.showNotification(content.title, {
      ...options,
      actions,
      data: clickAnswer(content, actions.length > 0),
    } as NotificationOptions);
    return () => {};
  }

  // A first visit, or a private window.
  const notification = new Notification(content.title, options);
  const close = () => notification.close();
  notification.onclick = () => {
    window.focus();
    answer(clickAnswer(content, false));
    close();
  };
  // Once the page has gone, nothing can answer it.
  window.addEventListener('pagehide', close);
  return close;
};

/** They outlive the page. */
const shownByWorker = async (tag?: string) =>
  (await (await activeWorker())?.getNotifications?.({ tag })) ?? [];

function readPermission(): Permission {
  if (!('Notification' in window)) return 'denied';
  const { permission } = Notification;
  return permission === 'default' ? 'undetermined' : permission;
}

function limitation(): string {
  if (!('Notification' in window))
    return 'This browser can’t send notifications, so reminders show only in the app.';
  return navigator.userAgent.includes('Mobile')
    ? 'Reminders come only while this page is running, and a phone may stop it in the background.'
    : 'Reminders come only while this tab is open.';
}

/** The worker posts an answer to an open page, or opens one with it in the address. */
function onWorkerAnswer(listener: AnswerListener): () => void {
  const hear = ({ data }: MessageEvent) =>
    data?.reminder && void listener(data.reminder, answerOf(data.answer));
  const launching = Object.fromEntries(
    new URLSearchParams(location.hash.slice(1)),
  );
  if (launching.reminder) {
    history.replaceState(null, '', location.pathname);
    hear(new MessageEvent('message', { data: launching }));
  }
  navigator.serviceWorker?.addEventListener('message', hear);
  return () => navigator.serviceWorker?.removeEventListener('message', hear);
}

export function createBrowserReminders(basics: Basics): Reminders {
  // Each reading blocks the page, so it stands until the user can have changed it.
  let permission: Permission | null = null;
  const permissionStatus = async () => (permission ??= readPermission());
  const forgetPermission = () => void (permission = null);
  addEventListener('focus', forgetPermission);
  addEventListener('visibilitychange', forgetPermission, true);
  navigator.permissions
    ?.query({ name: 'notifications' })
    .then(
      (status) => (status.onchange = forgetPermission),
      basics.log.caught('watching the permission'),
    );

  const inPage = createInProcessReminders(basics, show, permissionStatus);
  return {
    ...inPage,
    heldIds: async () => [
      ...(await inPage.heldIds()),
      ...(await shownByWorker()).map(({ tag }) => tag),
    ],
    async cancel(id) {
      await inPage.cancel(id);
      for (const shown of await shownByWorker(id)) shown.close();
    },
    onAnswer(listener) {
      const stops = [inPage.onAnswer(listener), onWorkerAnswer(listener)];
      return () => stops.forEach((stop) => stop());
    },
    async requestPermission() {
      await Notification.requestPermission();
      forgetPermission();
    },
    limitation: limitation(),
  };
}
