// Runs in the service worker. The page does the answering.
async function passOn({ notification, action }) {
  notification.close();
  const message = {
    reminder: notification.tag,
    answer: action || notification.data,
  };
  const pages = await self.clients.matchAll({
    type: 'window',
    includeUncontrolled: true,
  });
  if (pages.length === 0)
    return self.clients.openWindow(`/#${new URLSearchParams(message)}`);
  for (const page of pages) page.postMessage(message);
  if (['open', 'accept'].includes(message.answer)) await pages[0].focus();
}

self.addEventListener('notificationclick', (event) =>
  event.waitUntil(passOn(event)),
);
