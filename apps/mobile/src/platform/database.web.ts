import { openAsync } from '@op-engineering/op-sqlite';
import type { SqlConnection } from '../data/environment.ts';

const NAME = 'store.sqlite';
/** A tab that is reloading still holds its lock for a moment. */
const GRACE_MS = 700;

const tabs = new BroadcastChannel(NAME);

/** Only one tab can open the store's files, so each waits for a lock that it then holds until it closes. */
export async function openConnection(onWait: () => void): Promise<SqlConnection> {
  const waiting = setTimeout(onWait, GRACE_MS);
  await new Promise<void>((granted, failed) => {
    navigator.locks.request(NAME, () => new Promise(() => granted())).catch(failed);
  });
  clearTimeout(waiting);
  // Only unloading the page ends the worker that holds the files.
  tabs.onmessage = () => location.reload();
  return openAsync({ name: NAME });
}

export function takeOverFromOtherTab(): void {
  tabs.postMessage('release');
}
