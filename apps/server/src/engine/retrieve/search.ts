import type { Metrics } from '../../base/metrics.ts';
import { yieldIfBusy } from '../../base/short-turns.ts';
import { spareTime } from '../../base/spare-time.ts';
import { MINUTE, SECOND } from '../../base/time.ts';
import { settlesWithin } from '../../base/wait.ts';
import type { Document, Finding } from './document.ts';
import { createCrowd } from './pages/crowd.ts';
import type { Pages } from './pages/pages.ts';
import { createProviderHealth } from './providers/health.ts';
import { Inquiry } from './providers/inquiry.ts';
import type { Provider } from './providers/provider.ts';
import { queryOf, type Sites } from './query.ts';
import { Results } from './results.ts';

export interface Search {
  /** As the user or the model wrote them. They are searched side by side. */
  queries: string[];
  locale?: string;
  sites?: Partial<Sites>;
  /** For the passages together with their titles and publishers. */
  maxChars: number;
  /** How many of the best results are fetched. */
  maxPages: number;
  /** The addresses that this answer has fetched, which do not count again. The search adds its own. */
  fetched?: Set<string>;
  /** Once it settles, the search stops waiting and returns what it has. */
  cutShort?: Promise<unknown>;
  /** Pages are worth a few seconds' wait, as in deep research. Otherwise the first word matters more. */
  patient?: boolean;
  /** The least wait for pages, where the first word is not near anyway. */
  pagesMs?: number;
  /** Where only the library has anything, its doubtful matches are among the findings too. */
  withDoubtful?: boolean;
  signal: AbortSignal;
  /** Called as soon as there are results, before their pages are read. Each of them will be among the findings. */
  onFound?: (documents: Document[]) => void;
}

export interface Findings {
  /** Best first. */
  findings: Finding[];
  /** Names of the providers that failed or did not reply in time. */
  failed: string[];
  /** The answer changes from day to day. */
  aboutNow: boolean;
  pagesFetched: number;
}

interface SearchParts {
  providers: Provider[];
  pages: Pick<Pages, 'result' | 'chunksOf'>;
  metrics: Pick<Metrics, 'sourceFailed'>;
  now: () => Date;
}

const PROVIDERS_MS = { quick: 4 * SECOND, patient: 10 * SECOND };
const PAGES_MS = { least: 240, most: 1.2 * SECOND, withoutSnippets: 2.5 * SECOND, patient: 5 * SECOND };
/** How old the copy of a page may be for a question about now. */
const CURRENT_COPY_MS = MINUTE;

const waitFor = (work: Promise<unknown>, ms: number, { cutShort, signal }: Search) =>
  settlesWithin(cutShort ? Promise.race([work, cutShort]) : work, ms, signal);

async function waitForPages(
  loads: Promise<Document>[],
  found: Document[],
  search: Search,
  startedAt: number,
): Promise<void> {
  const { patient, pagesMs = 0 } = search;
  const all = Promise.all(loads);
  if (!patient && !found.some(({ snippet, text }) => snippet && !text)) {
    const firstText = loads.map(async (load) => (await load).text || all);
    await waitFor(Promise.race([all, ...firstText]), PAGES_MS.withoutSnippets, search);
  }
  // The time taken so far tells how quick this network is, and how much more of a wait will be noticed.
  const ms = Math.min(Math.max(PAGES_MS.least, (performance.now() - startedAt) * 0.75), PAGES_MS.most);
  await waitFor(all, patient ? PAGES_MS.patient : Math.max(ms, pagesMs), search);
}

export function createSearch({ providers, pages, metrics, now }: SearchParts) {
  const health = createProviderHealth(now);
  const crowd = createCrowd();

  return async (search: Search): Promise<Findings> => {
    const { signal, maxChars, patient, fetched = new Set<string>() } = search;
    signal.throwIfAborted();
    const startedAt = performance.now();
    const queries = search.queries
      .map((written) => queryOf(written, search))
      .filter(({ withOperators }) => /[\p{L}\p{N}\p{So}]/u.test(withOperators))
      .map((query, at) => ({ ...query, isFurther: at > 0 }));
    const inquiry = new Inquiry(queries, { providers, health, metrics });
    const member = crowd.join();
    try {
      if (!(await waitFor(inquiry.enough, PROVIDERS_MS[patient ? 'patient' : 'quick'], search))) {
        // On a crowded server a reply may be here and still unread, which is not the provider's fault.
        await spareTime();
        inquiry.giveUp();
      }
      await yieldIfBusy();
      const results = new Results(queries, maxChars, now(), patient);
      results.admit(inquiry);
      const found = results.documents;
      if (found.length > 0) search.onFound?.(found);

      const maxAgeMs = results.aboutNow ? CURRENT_COPY_MS : undefined;
      const maxPages = patient ? search.maxPages : Math.min(search.maxPages, member.pagesAllowed());
      const isBurst = !patient && member.isBurst();
      const fetchedBefore = fetched.size;
      const loads = results.load((url) => {
        if (fetched.size < fetchedBefore + maxPages) fetched.add(url);
        return fetched.has(url) ? pages.result(url, { maxAgeMs, isBurst }) : undefined;
      });
      const pagesFetched = fetched.size - fetchedBefore;
      await waitForPages(loads, found, search, startedAt);
      await yieldIfBusy();

      results.admit(inquiry, search.withDoubtful);
      const findings = await results.findings(pages);
      return { findings, failed: inquiry.failed, aboutNow: results.aboutNow, pagesFetched };
    } finally {
      inquiry.end();
      member.leave();
    }
  };
}
