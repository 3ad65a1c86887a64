import type { Config } from '../settings/config.ts';

/** The name by which a robots.txt addresses this server. */
export const PRODUCT_NAME = 'VisualAiAnswer';

/** Wikimedia refuses or throttles a client that gives no name, version and contact. */
export function userAgent({
  OPERATOR_CONTACT = 'self-hosted; no contact set',
}: Pick<Config, 'OPERATOR_CONTACT'>): string {
  return `${PRODUCT_NAME}/0.1 (${OPERATOR_CONTACT}) Node.js`;
}
