import type { Platform } from '../../base/platform.ts';
import { spareTime } from '../../base/spare-time.ts';
import { words } from '../../base/language/words.ts';
import { identityOf } from './library/document.ts';
import type { Library } from './library/library.ts';
import type { LibraryFindings } from './library/search.ts';
import { chooseQuote, fixQuote, mergeEvidence } from './merge.ts';
import { isMedical } from './question/intent.ts';
import { focusOf, understand } from './question/understand.ts';
import type { RankedResult } from './ranking/web.ts';
import { createSourceHealth } from './source-health.ts';
import type { ArticleSource, Evidence, EvidenceSource, Findings, Passage, Question } from './types.ts';

export interface GatherParts {
  platform: Pick<Platform, 'now'> & { metrics: Pick<Platform['metrics'], 'sourceFailed'> };
  library: Library;
  sources: (EvidenceSource | ArticleSource)[];
  deadlineMs?: number;
}

type Reply = { name: string } & ({ passages: Passage[] } | { held: LibraryFindings } | { error: unknown });

export function createGather({ platform, library, sources, deadlineMs = 2_500 }: GatherParts): Evidence['gather'] {
  const health = createSourceHealth(platform.now);

  async function consult(
    source: EvidenceSource | ArticleSource,
    question: Question,
    signal: AbortSignal,
  ): Promise<Reply> {
    const { name } = source;
    try {
      if ('search' in source) return { name, passages: await source.search(question, signal) };
      const articles = await source.articles(question, signal);
      if (articles.length === 0) return { name, passages: [] };
      await library.keep(articles);
      const request = { text: focusOf(question.text), language: question.language, found: articles.map(identityOf) };
      return { name, held: await library.search(request) };
    } catch (error) {
      return { name, error };
    }
  }

  return async ({ maxChars, signal, onLead, ...inquiry }) => {
    signal.throwIfAborted();
    const asked = understand(inquiry, platform.now());
    const usable = asked.keywords.length > 0 ? sources : [];
    const failed = usable.map(({ name }) => name).filter(health.isPaused);
    const finished = new AbortController();
    const pending = new Map(
      usable
        .filter(({ name }) => !failed.includes(name))
        .map((source) => [source.name, consult(source, asked, finished.signal)]),
    );
    const timeUp = Promise.withResolvers<undefined>();
    const giveUp = () => timeUp.resolve(undefined);
    // On a crowded server a reply may be here and still unread, which is not the source's fault.
    const timer = setTimeout(() => spareTime().then(giveUp), deadlineMs);
    signal.addEventListener('abort', giveUp);
    const fail = (name: string, error?: unknown) => {
      failed.push(name);
      health.failed(name, error);
      platform.metrics.sourceFailed(name);
    };

    try {
      let held = await library.search({ text: focusOf(asked.text), language: asked.language });
      const question = { ...asked, aboutNow: asked.aboutNow || held.namesLivingPerson };
      const lists: Passage[][] = [];
      let results: RankedResult[] = [];
      let quote = chooseQuote(question, held, results, platform.now());
      let shown: Findings['lead'];
      // A guess at a misspelt word may be wrong, and on medicine an authority is worth the wait.
      const needsEverySource = question.aboutNow || held.query.mended.length > 0 || isMedical(question.text);

      while (pending.size > 0 && (needsEverySource || !quote)) {
        if (quote && lists.length > 0 && !shown && onLead) {
          shown = fixQuote(quote, maxChars);
          if (shown) onLead(shown);
        }
        const reply = await Promise.race([...pending.values(), timeUp.promise]);
        signal.throwIfAborted();
        if (!reply) {
          for (const name of pending.keys()) fail(name);
          break;
        }
        pending.delete(reply.name);
        if ('error' in reply) {
          fail(reply.name, reply.error);
          continue;
        }
        health.succeeded(reply.name);
        if ('held' in reply) held = reply.held;
        else if (reply.passages.length > 0) lists.push(reply.passages);
        // A word that a source has is no typing error, only a name that the library lacks.
        const isKnown = (typed: string) =>
          lists.flat().some(({ title, text }) => words(`${title} ${text}`).includes(typed));
        if (held.query.mended.some(isKnown))
          held = await library.search({ text: focusOf(asked.text), language: asked.language, asTyped: true });
        if (lists.length > 0) results = await library.rankResults(question, held.query, lists, platform.now());
        quote = chooseQuote(question, held, results, platform.now());
      }
      return {
        question: held.query.mended.length > 0 ? { ...question, text: held.query.text } : question,
        ...mergeEvidence({ question, held, results, maxChars, quote, shown }),
        subjects: held.subjects,
        failed,
      };
    } finally {
      clearTimeout(timer);
      signal.removeEventListener('abort', giveUp);
      if (pending.size > 0) finished.abort();
    }
  };
}
