import type { Source } from '@visual-ai-answer/contract';
import { shorten } from '../../../base/language/sentences.ts';
import { SECOND } from '../../../base/time.ts';
import { settlesWithin } from '../../../base/wait.ts';
import type { Document, Finding } from '../../../engine/retrieve/document.ts';
import type { Article } from '../article.ts';
import { findingOf, passageOf } from '../passage.ts';
import type { Page } from './page.ts';
import { sourceAt } from './quotes.ts';
import { mainReports } from './selection.ts';

/** What has not been read or found by then is done without. */
const PATIENCE_MS = 3 * SECOND;
/** The most that a page keeps of a publisher's text. */
const EXCERPT_CHARS = 2_400;
/** With less room than this each, fewer reports say more. */
const CHARS_A_REPORT = 500;
const SEARCHED_PAGES = 3;
/** How a large model's room is shared out. */
const SHARES = { main: 0.6, others: 0.15, earlier: 0.25 };

/** A report as its feed gave it, with as much of the article as there is room for. */
async function readArticle(report: Article, maxChars: number, { parts, writing }: Page): Promise<Finding[]> {
  const given = passageOf(report);
  const { text } = await parts.retrieval.read(report.url, { namedByUser: false, signal: writing.signal });
  const room = maxChars - given.text.length;
  return room > 0 ? parts.retrieval.excerpts([{ ...given, text }], { queries: [report.title], maxChars: room }) : [];
}

async function storedEarlier({ story, parts, writing }: Page): Promise<Finding[]> {
  const reports = await parts.news.earlierReports(story, writing.preferences);
  return reports.map(findingOf);
}

/** The query is the public headline, and says nothing of the user. */
async function searchedEarlier(maxChars: number, { story, parts, writing }: Page): Promise<Finding[]> {
  const { findings } = await parts.retrieval.search({
    queries: [story.lead.title],
    locale: story.lead.language,
    sites: { blocked: parts.news.unwantedSites(writing.preferences) },
    maxChars,
    maxPages: SEARCHED_PAGES,
    signal: writing.signal,
  });
  const isReference = ({ wiki, licence }: Document) => Boolean(wiki ?? licence);
  return findings.filter(({ document }) => !isReference(document));
}

function within<Item extends { passage: string }>(items: Item[], maxChars: number): Item[] {
  let size = 0;
  return items.filter(({ passage }) => (size += passage.length) <= maxChars);
}

/**
 * Reads the main articles where their publishers allow it, and looks for earlier reports. Returns the sources for the
 * model. An earlier report is listed only once it is cited, and a small model gets none, since it would use any.
 */
export async function research(page: Page): Promise<{ reports: Source[]; earlier: Source[] }> {
  const { story, sources, parts, writing } = page;
  const { isSmall, isSlow, evidenceChars, contextTokens } = parts.model;
  const room = isSmall || isSlow ? evidenceChars : Math.min(2 * evidenceChars, contextTokens);
  const mainRoom = isSmall ? room : room * SHARES.main;
  const main = mainReports(story).slice(0, Math.ceil(mainRoom / CHARS_A_REPORT));
  const roomEach = Math.floor(Math.min(EXCERPT_CHARS, mainRoom / main.length));

  const found = { read: [] as Finding[], stored: [] as Finding[], searched: [] as Finding[] };
  const collect = async (into: Finding[], coming: Promise<Finding[]>) => into.push(...(await coming));
  const earlierRoom = Math.floor(room * SHARES.earlier);
  const work = main.map((report) => collect(found.read, readArticle(report, roomEach, page)));
  if (!isSmall)
    work.push(collect(found.stored, storedEarlier(page)), collect(found.searched, searchedEarlier(earlierRoom, page)));
  await settlesWithin(Promise.allSettled(work), PATIENCE_MS, writing.signal);

  const own = sources.listed.map(({ url }) => url);
  const candidates = [...within(found.stored, earlierRoom / 2), ...found.searched]
    .filter(({ document }) => !own.includes(document.url))
    .map((finding) => ({ passage: finding.passage, document: { ...finding.document, isDoubtful: true } }));
  sources.add([...found.read, ...within(candidates, earlierRoom)]);

  const first = main.flatMap(({ url }) => sourceAt(sources, url) ?? []);
  const others = isSmall ? [] : sources.listed.filter((source) => !first.includes(source));
  return {
    reports: [
      ...first.map((source) => ({ ...source, passage: shorten(source.passage, roomEach) })),
      ...within(others, room * SHARES.others),
    ],
    earlier: sources.known.filter(({ url }) => !own.includes(url)),
  };
}
