// Part of the service worker: answers the share sheet's request itself, so that shared text reaches no server.

// Enough to stay past the app's own limit, and few enough for an address.
const LONGEST_FIELD = 20_000;

self.addEventListener('fetch', (event) => {
  if (event.request.method !== 'POST' || new URL(event.request.url).pathname !== '/share') return;
  event.respondWith(
    event.request.formData().then((form) => {
      const fields = [...form].map(([name, value]) => [name, String(value).slice(0, LONGEST_FIELD)]);
      return Response.redirect(`/add#${new URLSearchParams(fields)}`, 303);
    }),
  );
});
