import { decodeHTMLAttribute } from 'entities';
import { downloadPublic, type PublicDownloadOptions } from '../../../base/net/download-public.ts';
import { OutsideError, type Download } from '../../../base/net/download.ts';
import { mediaTypeOf, readerFor } from '../readers/all.ts';
import type { RawFile } from '../readers/reader.ts';
import { Unreadable } from '../unreadable.ts';

/** A longer page or text is read this far. Other kinds of file are no use in part. */
const TEXT_BYTES = 4_000_000;
/** A page that only sends its reader on is no larger than this. */
const REDIRECT_PAGE_BYTES = 4_000;
const quickRefresh = /<meta(?=[^<>]*http-equiv=["']?refresh)[^<>]*content=["']?[0-3] ?[;,] ?url=["']?([^"'<>]+)/i;

const turnedAway = 'the site turns away automatic readers';
const causeByStatus: Partial<Record<number, string>> = {
  401: 'it needs a sign-in',
  402: 'it is behind a paywall',
  403: turnedAway,
  404: 'there is no such page',
  410: 'there is no such page',
  429: turnedAway,
};

const isVague = (type: string) => /^$|octet-stream$|download$/.test(mediaTypeOf(type));

function cutAt(headers: Download['headers']): number | undefined {
  const type = headers.get('content-type') ?? '';
  const reader = readerFor(type);
  if (!reader && !isVague(type)) throw new OutsideError('is not a page or a document');
  return reader?.isQuick ? TEXT_BYTES : undefined;
}

function typeOf({ headers, body }: Download): string {
  const type = headers.get('content-type') ?? '';
  const opening = body.toString('latin1', 0, 100).trimStart();
  if (opening.startsWith('%PDF-')) return 'application/pdf';
  if (!isVague(type)) return type;
  return opening.startsWith('<') ? 'text/html' : 'text/plain';
}

/** Where a page leads that redirects by a meta tag, as link shorteners, DOIs and moved manuals do. */
function onwardFrom(reply: Download): URL | null {
  const mayRedirect = reply.body.length <= REDIRECT_PAGE_BYTES && mediaTypeOf(typeOf(reply)) === 'text/html';
  const target = mayRedirect && quickRefresh.exec(reply.body.toString())?.[1];
  return target ? URL.parse(decodeHTMLAttribute(target), reply.url) : null;
}

/** Throws `Unreadable`, with the cause in a user's words. */
export async function fetchPage(url: string, options: PublicDownloadOptions): Promise<RawFile> {
  const headers = { ...options.headers, accept: 'text/html,application/xhtml+xml,application/pdf;q=0.9,*/*;q=0.5' };
  const load = (address: URL) => downloadPublic(address, { ...options, headers, cutAt });
  try {
    const first = await load(new URL(url));
    const onward = onwardFrom(first);
    const reply = onward ? await load(onward) : first;
    return { bytes: reply.body, type: typeOf(reply), url: reply.url };
  } catch (error) {
    if (!(error instanceof OutsideError)) throw error;
    throw new Unreadable(causeByStatus[error.status ?? 0] ?? `it ${error.message}`);
  }
}
