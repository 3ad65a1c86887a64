import { createStore } from 'zustand/vanilla';
import type { Parts } from './parts.ts';
import { listTables } from './store/list-tables.ts';

const SETTLE_MS = 100;

export function absoluteUrl(serverUrl: string, url: string): string {
  return url.startsWith('/') ? serverUrl + url : url;
}

/** Keeps a copy on the device of every picture in Saved, and of no other. */
export function createSavedPhotos({ env, store }: Parts) {
  /** The address of each copy, by the address in the answer. */
  const copies = createStore<Record<string, string | undefined>>(() => ({}));
  let queue = Promise.resolve();
  let round = 0;
  let cancelStart: (() => void) | undefined;

  async function reconcile(thisRound: number): Promise<void> {
    if (thisRound !== round) return;
    const urls = await store.run(listTables.saved.photos);
    const kept = await env.photoFiles.keepOnly(urls.map((url) => absoluteUrl(env.serverUrl, url)));
    copies.setState(Object.fromEntries(urls.map((url, index) => [url, kept[index]])), true);
    for (const url of urls) {
      if (thisRound !== round) return;
      if (copies.getState()[url]) continue;
      // A picture that cannot be fetched now is tried again at the next reconnect.
      const copy = await env.photoFiles.keep(absoluteUrl(env.serverUrl, url)).catch(() => undefined);
      if (copy) copies.setState({ [url]: copy });
    }
  }

  function update(): void {
    cancelStart?.();
    cancelStart = env.later(SETTLE_MS, () => {
      const thisRound = ++round;
      queue = queue.then(() => reconcile(thisRound)).catch(env.monitor.error);
    });
  }

  store.versions.subscribe((now, before) => now.saved !== before.saved && update());
  return { copies, update };
}
