// Part of the service worker: hands a tap on a reminder, or on one of its buttons, to a page.
const pageThatIsReady = () =>
  new Promise((resolve) =>
    self.addEventListener('page-ready', ({ detail }) => resolve(detail), { once: true }),
  );

self.addEventListener('message', ({ data, source }) => {
  if (data === 'ready') self.dispatchEvent(new CustomEvent('page-ready', { detail: source }));
});

async function handOver(tap) {
  const [page] = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  if (page) {
    page.postMessage(tap);
    return tap.button || page.focus();
  }
  // An address must never change a file, so the tap waits here for the new page.
  const ready = pageThatIsReady();
  await self.clients.openWindow('/today');
  (await ready).postMessage(tap);
}

self.addEventListener('notificationclick', (event) => {
  const { tag, title } = event.notification;
  event.notification.close();
  event.waitUntil(handOver({ reminder: tag, title, button: event.action }));
});
