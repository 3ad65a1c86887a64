import { shorten } from '../../base/language/sentences.ts';
import { lifetimes } from '../lifetimes.ts';
import { remarksOn } from './remarks.ts';
import type { Evidence } from './transcript.ts';
import type { Turn } from './turn.ts';

const LABEL_CHARS = 200;
/** Deep research reads a page for this much room, and fewer as its pages run out, so that later rounds still get some. */
const RESEARCH_CHARS_PER_PAGE = 1_400;
const FEWEST_RESEARCH_PAGES = 2;
/** Only a quick model's first call gains much by not waiting for pages. */
const PAGES_MS = { slowModel: 2_500, afterCall: 1_000 };

const emptyOutcomes = { done: 'found nothing clearly on the topic', failed: 'failed', skipped: 'was cut short' };

function pagesFor({ budget, pagesFetched, research }: Turn, maxChars: number): number {
  const left = Math.max(0, budget.pages - pagesFetched);
  const paced = Math.max(
    FEWEST_RESEARCH_PAGES,
    Math.ceil(((maxChars / RESEARCH_CHARS_PER_PAGE) * left) / budget.pages),
  );
  return Math.min(left, budget.pagesPerSearch, research ? paced : Infinity);
}

export function sitesOf({ asks, writing }: Turn) {
  return { only: asks.findLast(({ sites }) => sites)?.sites, blocked: writing.preferences.blockedSites };
}

/** Searches as a step of the answer, or for a `part` of its research. The results are listed as sources before their pages are read. */
export async function searchFor(queries: string[], turn: Turn, maxChars: number, part?: string): Promise<Evidence> {
  const { request, writing, sources, research } = turn;
  const { model, retrieval } = turn.parts;
  const endStep =
    research?.plan.start(part) ?? turn.startStep('search', shorten(queries.join(' · '), LABEL_CHARS), 'searching');
  // Reserved now, so that searches side by side cannot each spend what is left.
  const maxPages = pagesFor(turn, maxChars);
  turn.pagesFetched += maxPages;
  const { findings, failed, aboutNow, pagesFetched } = await retrieval.search({
    queries,
    locale: request.locale,
    sites: sitesOf(turn),
    maxChars,
    maxPages,
    pagesMs: model.ready && model.isSlow ? PAGES_MS.slowModel : turn.hasCalledTools ? PAGES_MS.afterCall : undefined,
    ...(research && { patient: true, fetched: research.fetched, cutShort: research.cutShort }),
    // A small model answers from whatever it is given.
    withDoubtful: model.ready && !model.isSmall,
    signal: writing.signal,
    onFound: (documents) => sources.preview(documents),
  });
  turn.pagesFetched -= maxPages - pagesFetched;
  turn.aboutNow ||= aboutNow;
  for (const name of failed) turn.failedProviders.add(name);
  if (failed.length > 0) turn.limitLifetime(lifetimes.degraded);

  const found = sources.add(findings).map((source, rank) => ({
    ...source,
    rank,
    sought: queries.join(' '),
    remarks: remarksOn(source, findings[rank]?.document, model),
  }));
  const urls = findings.flatMap(({ document }) => (document.isDoubtful ? [] : document.url));
  const pages = research?.plan.pagesWith(urls, part) ?? urls.length;
  const status =
    urls.length > 0 ? 'done' : failed.length > 0 ? 'failed' : research?.signal.aborted ? 'skipped' : 'done';
  endStep({ status, pages });
  if (urls.length > 0) return { sources: found };
  return { sources: found, note: `The search ${part ? `for "${part}" ` : ''}${emptyOutcomes[status]}.` };
}
