import { lookup } from 'node:dns';
import http, { type IncomingMessage } from 'node:http';
import https from 'node:https';
import { isIP, type LookupFunction } from 'node:net';
import { isPublicAddress } from './addresses.ts';
import { OutsideError, readUpTo, type DownloadOptions } from './download.ts';

const MAX_REDIRECTS = 4;

/** The address leads to a machine that a stranger's link must not reach. */
export class PrivateAddressError extends Error {}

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

function get(url: URL, options: PublicDownloadOptions, signal: AbortSignal): Promise<IncomingMessage> {
  const trusted = options.isTrusted(url);
  if (!trusted && looksPrivate(url)) throw new PrivateAddressError();
  if (!trusted && !options.mayGoOutside) throw new OutsideError('is outside, and PUBLIC_SOURCES is off');
  // A pooled socket would skip the lookup, so each request has its own.
  const request = { signal, headers: options.headers, agent: false, lookup: trusted ? undefined : publicLookup };
  return new Promise((resolve, reject) =>
    (url.protocol === 'https:' ? https : http).get(url, request, resolve).on('error', reject),
  );
}

/** Fetches an address that came from outside, such as a feed's picture. Every hop of a redirect is checked. */
export async function downloadPublic(address: URL, options: PublicDownloadOptions): Promise<Buffer> {
  const timeout = AbortSignal.timeout(options.timeoutMs);
  const signal = options.signal ? AbortSignal.any([timeout, options.signal]) : timeout;
  for (let url = address, hops = 0; hops <= MAX_REDIRECTS; hops++) {
    const response = await get(url, options, signal);
    const { statusCode = 0, headers } = response;
    if (statusCode === 200) return readUpTo(response, options.maxBytes);
    response.destroy();
    if (!headers.location || statusCode >= 400) throw new OutsideError(`replied with status ${statusCode}`);
    url = new URL(headers.location, url);
  }
  throw new OutsideError('redirected too often');
}
