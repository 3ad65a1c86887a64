import type { Config } from '../settings/config.ts';

/** Wikimedia refuses or throttles a client that gives no name, version and contact. */
export function userAgent({
  OPERATOR_CONTACT = 'self-hosted; no contact set',
}: Pick<Config, 'OPERATOR_CONTACT'>): string {
  return `VisualAiAnswer/0.1 (${OPERATOR_CONTACT}) Node.js`;
}
