import { lookup } from 'node:dns';
import { isIP, type LookupFunction } from 'node:net';
import { isPublicAddress } from './addresses.ts';
import { download, OutsideError, type DownloadOptions } from './download.ts';

/** The address leads to a machine that a stranger's link must not reach. */
export class PrivateAddressError extends OutsideError {
  constructor() {
    super('is a private address');
  }
}

export interface PublicDownloadOptions extends DownloadOptions {
  /** Whether the operator set this address, which may then be private. */
  isTrusted: (url: URL) => boolean;
  /** When false, nothing but trusted addresses is contacted. */
  mayGoOutside: boolean;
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

/** Fetches an address that came from outside, such as a feed's picture. Every hop of a redirect is checked. */
export function downloadPublic(address: URL, { isTrusted, mayGoOutside, ...options }: PublicDownloadOptions) {
  return download(address, {
    ...options,
    guard(url) {
      if (isTrusted(url)) return {};
      if (looksPrivate(url)) throw new PrivateAddressError();
      if (!mayGoOutside) throw new OutsideError('is outside, and PUBLIC_SOURCES is off');
      // A pooled socket would skip the lookup, so each request has its own.
      return { agent: false, lookup: publicLookup };
    },
  });
}
