import { setImmediate as nextTurn } from 'node:timers/promises';

const TURN_MS = 20;

let turnStart: number | undefined;

/**
 * Await before work that many answers reach at the same moment. Done in one turn of the event loop, none of it would
 * leave the server before the last had finished. A caller that is alone does not wait.
 */
export async function yieldIfBusy(): Promise<void> {
  while (turnStart !== undefined && performance.now() - turnStart > TURN_MS) await nextTurn();
  if (turnStart !== undefined) return;
  turnStart = performance.now();
  setImmediate(() => (turnStart = undefined));
}
