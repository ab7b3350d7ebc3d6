declare const self: ServiceWorkerGlobalScope;
/** Filled in by the build. */
declare const BUILD: { id: string; files: string[] };

self.addEventListener('install', (event) => {
  event.waitUntil(
    caches
      .open(BUILD.id)
      .then((cache) => cache.addAll(BUILD.files))
      .then(() => self.skipWaiting()),
  );
});

self.addEventListener('activate', (event) => {
  // The build before this one stays, for a page that is still running it.
  const dropOldBuilds = async (): Promise<unknown> => {
    const others = (await caches.keys()).filter((id) => id.startsWith('build-') && id !== BUILD.id);
    return Promise.all(others.slice(0, -1).map((id) => caches.delete(id)));
  };
  event.waitUntil(dropOldBuilds().then(() => self.clients.claim()));
});

async function fromCache(request: Request): Promise<Response> {
  const cached =
    request.mode === 'navigate'
      ? caches.match('index.html', { cacheName: BUILD.id })
      : caches.match(request, { ignoreVary: true });
  return (await cached) ?? fetch(request);
}

self.addEventListener('fetch', (event) => {
  if (event.request.url.startsWith(self.registration.scope)) event.respondWith(fromCache(event.request));
});

export {};
