/** Lets the web app start without a network. The worker is written by scripts/service-worker.mjs. */
export async function keepAppOffline(): Promise<void> {
  if (!__DEV__ && navigator.onLine) await navigator.serviceWorker.register('/app/sw.js', { scope: '/' });
}
