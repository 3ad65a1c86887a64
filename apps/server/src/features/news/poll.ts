import { hash } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import PQueue from 'p-queue';
import { download, OutsideError } from '../../base/net/download.ts';
import { userAgent } from '../../base/net/user-agent.ts';
import type { Platform } from '../../base/platform.ts';
import { DAY, isoAfter, SECOND } from '../../base/time.ts';
import { KEEP_MS, type Report } from '../../engine/feeds/report.ts';
import { feedId } from '../../engine/feeds/links.ts';
import { allArticles, feedStates, hasArticlesToDrop, saveEdition, saveFeedState, type FeedState } from './store.ts';
import { openWorkerProcess, type WorkerProcess } from './worker-process.ts';

const FEED_MS = 20 * SECOND;
const FEED_BYTES = 10 * 2 ** 20;
const FEEDS_AT_ONCE = 32;
/** How long the feeds that have replied wait for the rest before they are published without them. */
const STRAGGLERS_MS = 500;

/** A publisher may ask for a pause, or say that the feed is gone. It is heeded for a day at most. */
function pauseMsAfter(error: unknown): number | undefined {
  if (!(error instanceof OutsideError)) return undefined;
  return error.status === 410 ? DAY : error.retryAfterMs && Math.min(error.retryAfterMs, DAY);
}

interface Arrival {
  state: Omit<FeedState, 'not_before'>;
  reports: Report[];
}

interface Parts {
  platform: Pick<Platform, 'db' | 'config' | 'log' | 'now'>;
  feeds: string[];
  onEdition: () => Promise<void>;
}

export function createPoller({ platform, feeds, onEdition }: Parts): (signal: AbortSignal) => Promise<void> {
  const { db, config, log, now } = platform;
  const ids = feeds.map(feedId);

  async function fetchFeed(url: string, last: FeedState | undefined, worker: WorkerProcess, signal: AbortSignal) {
    const headers = {
      'user-agent': userAgent(config),
      accept: 'application/rss+xml, application/atom+xml, application/feed+json, application/xml;q=0.9, */*;q=0.8',
      ...(last?.etag && { 'if-none-match': last.etag }),
      ...(last?.last_modified && { 'if-modified-since': last.last_modified }),
    };
    const reply = await download(url, { headers, signal, timeoutMs: FEED_MS, maxBytes: FEED_BYTES });
    if (reply.status === 304) return undefined;
    const validators = { etag: reply.headers.get('etag'), last_modified: reply.headers.get('last-modified') };
    const digest = hash('sha256', reply.body);
    if (digest === last?.digest) return void (await saveFeedState(db, { ...last, ...validators }));

    const { reports, undated } = await worker.run('readFeed', {
      url,
      servedFrom: reply.url,
      body: reply.body,
      contentType: reply.headers.get('content-type') ?? '',
      now: now().getTime(),
      undated: last?.undated ? (JSON.parse(last.undated) as string[]) : undefined,
    });
    return { reports, state: { id: feedId(url), ...validators, digest, undated: JSON.stringify(undated) } };
  }

  async function noteFailure(url: string, error: unknown): Promise<void> {
    const { host, pathname } = new URL(url);
    const fault = error instanceof OutsideError ? error.message : 'sent something that cannot be read as RSS or Atom';
    const pauseMs = pauseMsAfter(error);
    const notBefore = pauseMs && isoAfter(now(), pauseMs);
    const when = notBefore ? `after ${notBefore}` : 'at the next poll';
    log.warn(`The news feed at ${host}${pathname} ${fault}. It is tried again ${when}.`);
    if (notBefore) await saveFeedState(db, { id: feedId(url), not_before: notBefore });
  }

  async function publish(arrivals: Arrival[], worker: WorkerProcess): Promise<void> {
    const edition = await worker.run('compileEdition', {
      stored: await Array.fromAsync(allArticles(db)),
      arrived: arrivals.flatMap(({ reports }) => reports),
      feeds: ids,
      now: now().getTime(),
    });
    await saveEdition(db, edition);
    // Only now, or a crash in between would have the feeds reply that nothing is new.
    for (const { state } of arrivals) await saveFeedState(db, state);
    await onEdition();
  }

  return async function poll(signal) {
    const states = await feedStates(db, ids);
    const worker = openWorkerProcess(signal);
    const queue = new PQueue({ concurrency: FEEDS_AT_ONCE });
    const arrivals: Arrival[] = [];
    async function visit(url: string): Promise<void> {
      const last = states.get(feedId(url));
      if ((last?.not_before ?? '') > now().toISOString()) return;
      try {
        const arrival = await fetchFeed(url, last, worker, signal);
        if (arrival) arrivals.push(arrival);
      } catch (error) {
        if (!signal.aborted) await noteFailure(url, error);
      }
    }
    for (const url of feeds) {
      queue
        .add(() => visit(url))
        .catch((error: unknown) => log.error(error, 'A news feed’s pause could not be stored'));
    }

    try {
      for (let waitMs = STRAGGLERS_MS; queue.pending + arrivals.length > 0; waitMs *= 2) {
        await Promise.race([queue.onIdle(), sleep(waitMs, undefined, { ref: false })]);
        await worker.idle();
        if (arrivals.length > 0) await publish(arrivals.splice(0), worker);
      }
      if (await hasArticlesToDrop(db, ids, isoAfter(now(), -KEEP_MS))) await publish([], worker);
    } finally {
      await queue.onIdle();
      await worker.close();
    }
  };
}
