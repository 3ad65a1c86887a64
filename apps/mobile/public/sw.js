/* global self, caches, shell */
// Keeps the web app and the photos of saved answers for use without a network.
// The export puts `const shell = { version, files }` above this line.

const SHELL_CACHE = `shell-${shell.version}`;
const PAGE_WAIT_MS = 2000;
const APP = `${self.location.origin}/app/`;
/** The server leads these to the app. The router also leaves the slash off Home's address. */
const ENTRANCES = ['/', '/app'];

self.addEventListener('install', (event) => {
  const filled = caches.open(SHELL_CACHE).then((cache) => cache.addAll(['./', ...shell.files]));
  event.waitUntil(filled.then(() => self.skipWaiting()));
});

async function removeOldShells() {
  const old = (await caches.keys()).filter((name) => name.startsWith('shell-') && name !== SHELL_CACHE);
  await Promise.all(old.map((name) => caches.delete(name)));
}

self.addEventListener('activate', (event) => event.waitUntil(removeOldShells().then(() => self.clients.claim())));

/** The server's page comes first, so that a new release shows at once. */
async function page(request) {
  const timeout = new Promise((resolve) => setTimeout(resolve, PAGE_WAIT_MS));
  const fresh = await Promise.race([fetch(request).catch(() => undefined), timeout]);
  return fresh?.ok ? fresh : ((await caches.match('./')) ?? fresh ?? Response.error());
}

async function file(request) {
  const kept = await caches.match(request, { ignoreVary: true, ignoreSearch: true });
  if (kept) return kept;
  const response = await fetch(request);
  if (response.status === 200 && request.url.startsWith(APP)) {
    const copy = response.clone();
    void caches.open(SHELL_CACHE).then((cache) => cache.put(request, copy));
  }
  return response;
}

self.addEventListener('fetch', (event) => {
  const { request } = event;
  if (request.method !== 'GET') return;
  const inApp = request.url.startsWith(APP);
  if (request.mode === 'navigate') {
    if (inApp) event.respondWith(page(request));
    else if (ENTRANCES.includes(new URL(request.url).pathname)) event.respondWith(Response.redirect(APP));
    return;
  }
  const ownPicture = request.url.startsWith(`${self.location.origin}/media/`);
  if (ownPicture || inApp) event.respondWith(file(request));
});
