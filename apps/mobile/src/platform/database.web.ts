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
  }).finally(() => clearTimeout(waiting));
  // Only unloading the page ends the worker that holds the files.
  tabs.onmessage = () => location.reload();
  const connection = await openAsync({ name: NAME });
  // A browser's file access costs by the call rather than by the byte, so: large pages, kept between statements.
  const settings = ['page_size = 65536', 'locking_mode = EXCLUSIVE', 'cache_size = -32000'];
  await Promise.all(settings.map((setting) => connection.execute(`PRAGMA ${setting}`)));
  return connection;
}

export function takeOverFromOtherTab(): void {
  tabs.postMessage('release');
}
