import { shorten } from '../../base/language/sentences.ts';
import { lifetimes } from '../lifetimes.ts';
import type { Evidence } from './transcript.ts';
import type { Turn } from './turn.ts';

const LABEL_CHARS = 200;

export function sitesOf({ asks, writing }: Turn) {
  return { only: asks.findLast(({ sites }) => sites)?.sites, blocked: writing.preferences.blockedSites };
}

/** Searches as a step of the answer. The results are listed as sources before their pages are read. */
export async function searchFor(queries: string[], turn: Turn, maxChars: number): Promise<Evidence> {
  const { request, writing, budget, sources } = turn;
  const { model, retrieval } = turn.parts;
  const endStep = turn.startStep('search', shorten(queries.join(' · '), LABEL_CHARS), 'searching');
  // Reserved now, so that searches side by side cannot each spend what is left.
  const maxPages = Math.max(0, Math.min(budget.pagesPerSearch, budget.pages - turn.pagesFetched));
  turn.pagesFetched += maxPages;
  const { findings, failed, aboutNow, pagesFetched } = await retrieval.search({
    queries,
    locale: request.locale,
    sites: sitesOf(turn),
    maxChars,
    maxPages,
    // A small model answers from whatever it is given.
    withDoubtful: model.ready && !model.isSmall,
    signal: writing.signal,
    onFound: (documents) => sources.preview(documents),
  });
  turn.pagesFetched -= maxPages - pagesFetched;
  turn.aboutNow ||= aboutNow;
  for (const name of failed) turn.failedProviders.add(name);
  if (failed.length > 0) turn.limitLifetime(lifetimes.degraded);

  const found = sources.add(findings);
  const pages = findings.filter(({ document }) => !document.isDoubtful).length;
  endStep({ status: pages === 0 && failed.length > 0 ? 'failed' : 'done', pages });
  if (pages > 0) return { sources: found };
  return { sources: found, note: `The search ${failed.length > 0 ? 'failed' : 'found nothing clearly on the topic'}.` };
}
