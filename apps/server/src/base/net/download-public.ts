import { lookup } from 'node:dns';
import http from 'node:http';
import https from 'node:https';
import { isIP, type LookupFunction } from 'node:net';
import type { Config } from '../settings/config.ts';
import { isPublicAddress } from './addresses.ts';
import { download, OutsideError, type DownloadOptions } from './download.ts';
import { userAgent } from './user-agent.ts';

/** The address leads to a machine that a stranger's link must not reach. */
export class PrivateAddressError extends OutsideError {
  constructor() {
    super('is a private address');
  }
}

export interface PublicAccess extends Pick<DownloadOptions, 'headers' | 'signal'> {
  /** Whether the operator set this address, which may then be private. */
  isTrusted: (url: URL) => boolean;
  /** When false, nothing but trusted addresses is contacted. */
  mayGoOutside: boolean;
}

export interface PublicDownloadOptions extends DownloadOptions, PublicAccess {
  /** A further check of each address that may be contacted. It throws to refuse. */
  permit?: (url: URL) => Promise<void>;
}

/** Whether a link is plainly not for the public web. A name that passes is checked again when it is resolved. */
export function looksPrivate({ protocol, hostname }: URL): boolean {
  const host = hostname.replace(/^\[|[\].]$/g, '');
  if (protocol !== 'http:' && protocol !== 'https:') return true;
  return isIP(host) ? !isPublicAddress(host) : !host.includes('.') || /\.(localhost|local|internal)$/.test(host);
}

/** Checks the very addresses that the socket connects to, so a name cannot resolve anew between check and use. */
export const publicLookup: LookupFunction = (hostname, options, done) => {
  lookup(hostname, options, (error, found, family) => {
    if (error) return done(error, found, family);
    const addresses = typeof found === 'string' ? [found] : found.map(({ address }) => address);
    done(addresses.every(isPublicAddress) ? null : new PrivateAddressError(), found, family);
  });
};

/** Pools of their own, so that every kept connection was made through `publicLookup`. */
const pooling = { keepAlive: true, timeout: 5_000, lookup: publicLookup };
const publicAgents = { http: new http.Agent(pooling), https: new https.Agent(pooling) };

/**
 * What the settings let a link reach. The search service, the feeds and `alsoTrusted` may be private. Host and port
 * must both match: a search service on this machine does not open its other ports to links.
 */
export function publicAccess(
  config: Pick<Config, 'SEARXNG_URL' | 'NEWS_FEEDS' | 'PUBLIC_SOURCES' | 'OPERATOR_CONTACT'>,
  alsoTrusted: (string | undefined)[] = [],
): PublicAccess {
  const trusted = [config.SEARXNG_URL, ...(config.NEWS_FEEDS ?? []), ...alsoTrusted];
  const origins = new Set(trusted.map((address) => URL.parse(address ?? '')?.origin));
  return {
    isTrusted: (url) => origins.has(url.origin),
    mayGoOutside: config.PUBLIC_SOURCES === 'on',
    headers: { 'user-agent': userAgent(config) },
  };
}

/** Fetches an address that came from outside, such as a search result. Every hop of a redirect is checked. */
export function downloadPublic(address: URL, { isTrusted, mayGoOutside, permit, ...options }: PublicDownloadOptions) {
  function connectionTo(url: URL) {
    if (isTrusted(url)) return {};
    if (looksPrivate(url)) throw new PrivateAddressError();
    if (!mayGoOutside) throw new OutsideError('is outside, and PUBLIC_SOURCES is off');
    return { agent: url.protocol === 'https:' ? publicAgents.https : publicAgents.http };
  }
  return download(address, {
    ...options,
    async guard(url) {
      const connection = connectionTo(url);
      await permit?.(url);
      return connection;
    },
  });
}
