import type { FastifyRequest } from 'fastify';
import { clientOf, isPublicAddress } from '../../base/net/addresses.ts';
import type { Platform } from '../../base/platform.ts';
import type { Config } from '../../base/settings/config.ts';

export interface Client {
  /** Where the request comes from. Behind a proxy that `TRUST_PROXY` lacks this is only a claim. */
  network: string;
  /** The same, as far as the server can be sure of it. */
  provenNetwork: string;
}

/** A private address that forwards for another is most likely a proxy, and its users must not count as one. */
export function clientReader({ log }: Pick<Platform, 'log'>) {
  let hasWarned = false;
  return ({ ip, headers, socket }: FastifyRequest): Client => {
    const provenNetwork = clientOf(ip);
    const hops = String(headers['x-forwarded-for'] ?? headers['x-real-ip'] ?? '');
    const claimed = hops.slice(hops.lastIndexOf(',') + 1).trim();
    if (!claimed || ip !== socket.remoteAddress || isPublicAddress(ip))
      return { network: provenNetwork, provenNetwork };
    if (!hasWarned) log.warn(`Requests are forwarded by ${ip}. If that is your proxy, add it to TRUST_PROXY.`);
    hasWarned = true;
    return { network: `${clientOf(claimed)} through ${provenNetwork}`, provenNetwork };
  };
}

export function proxyAdvice({ NODE_ENV, TRUST_PROXY }: Config): string[] {
  if (NODE_ENV !== 'production' || TRUST_PROXY) return [];
  return ['TRUST_PROXY is not set. Behind a proxy, set it and pass X-Forwarded-For, or users share one cap on codes.'];
}
