import { setDefaultAutoSelectFamilyAttemptTimeout } from 'node:net';
import { SECOND } from '../time.ts';

/** Node gives up on each of a host's addresses after 250 ms, which is less than a handshake across the world takes. */
export function allowSlowConnections(): void {
  setDefaultAutoSelectFamilyAttemptTimeout(1.5 * SECOND);
}
