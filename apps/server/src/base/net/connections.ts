import { setDefaultAutoSelectFamilyAttemptTimeout } from 'node:net';
import { MINUTE, SECOND } from '../time.ts';

/** For an agent. Node's own drop an idle connection within 5 s, so most questions would wait for a new handshake. */
export const keptOpen = { keepAlive: true, timeout: MINUTE };

/** Node gives up on each of a host's addresses after 250 ms, which is less than a handshake across the world takes. */
export function allowSlowConnections(): void {
  setDefaultAutoSelectFamilyAttemptTimeout(1.5 * SECOND);
}
