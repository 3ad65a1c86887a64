import { setImmediate as nextTurn } from 'node:timers/promises';
import { yieldIfBusy } from '../short-turns.ts';
import type { App } from './app.ts';

const LONGEST_WAIT_MS = 250;

/**
 * Node accepts one connection per turn of its event loop, and turns grow long once answers stream, so the
 * last of a burst could wait for seconds. Requests therefore stand back while connections keep arriving.
 */
export function acceptFirst(app: App): void {
  let accepted = 0;
  let arriving: Promise<void> | undefined;

  async function untilQuiet(): Promise<void> {
    const deadline = performance.now() + LONGEST_WAIT_MS;
    for (let before = -1; before !== accepted && performance.now() < deadline;) {
      before = accepted;
      await nextTurn();
      await nextTurn();
    }
    arriving = undefined;
  }

  app.server.on('connection', () => {
    accepted++;
    arriving ??= untilQuiet();
  });
  app.addHook('onRequest', async () => {
    // Each goes on by itself, and a few in each turn, so the first of a burst are searching while the last are taken in.
    if (arriving) await arriving.then(() => nextTurn());
    await yieldIfBusy();
  });
}
