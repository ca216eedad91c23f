// Part of the service worker: a tap on a reminder opens its task.
self.addEventListener('notificationclick', (event) => {
  const reminder = event.notification.tag;
  event.notification.close();
  event.waitUntil(
    self.clients.matchAll({ type: 'window', includeUncontrolled: true }).then(([page]) => {
      page?.postMessage({ reminder });
      return page ? page.focus() : self.clients.openWindow(`/task/${reminder}`);
    }),
  );
});
