import { sourceRefsOf, type BlockOf, type Claim } from '@visual-ai-answer/contract';
import { LRUCache } from 'lru-cache';
import type { Document } from '../../../engine/retrieve/document.ts';
import { shorten, splitSentences } from '../../../base/language/sentences.ts';
import type { SourceList } from './report-list.ts';
import type { Article } from '../article.ts';
import type { Story } from '../stories/story.ts';
import type { Difference } from './differences.ts';

const EXTRACT_CHARS = 180;
const BACKGROUND_CHARS = 320;
const BACKGROUND_SENTENCES = 3;
const MOST_OUTLETS = 40;
const ARTICLES_AN_OUTLET = 10;
/** Feeds seldom give a picture's size, so it is shown cropped to this. */
const PICTURE_FRAME = { width: 1280, height: 720 };

/** Others' words as Markdown that shows exactly them. */
export function literal(text: string): string {
  return text.replace(/[\\`*_[\]]/g, '\\$&');
}

export function resting(claims: Claim[]) {
  return { claims, sourceRefs: sourceRefsOf(claims) };
}

export function photoBlock({ card, lead, articles }: Story): BlockOf<'photo'> | undefined {
  const owner = lead.imageUrl ? lead : articles.findLast(({ imageUrl }) => imageUrl);
  if (!card.imageUrl || !owner) return undefined;
  const payload = { ...PICTURE_FRAME, url: card.imageUrl, credit: owner.publisher, sourceUrl: owner.url };
  return { type: 'photo', id: 'photo', icon: 'image', payload, sourceRefs: [] };
}

export function timelineBlock(moments: Article[], sources: SourceList): BlockOf<'timeline'> {
  const cited = moments.flatMap(({ url, title, publisher, publishedAt }) => {
    const claim = sources.cite(url, title, literal(title));
    return claim ? { claim, event: { date: publishedAt, label: claim.text, detail: literal(publisher) } } : [];
  });
  const payload = { events: cited.map(({ event }) => event) };
  const claims = cited.map(({ claim }) => claim);
  return { type: 'timeline', id: 'timeline', icon: 'clock', title: 'Story so far', payload, ...resting(claims) };
}

const clocks = new LRUCache<string, Intl.DateTimeFormat>({
  max: 20,
  memoMethod: (timeZone) =>
    new Intl.DateTimeFormat('en-GB', {
      timeZone,
      day: 'numeric',
      month: 'short',
      hour: '2-digit',
      minute: '2-digit',
      timeZoneName: 'short',
    }),
});

export function differenceBlock(
  difference: Difference,
  place: number,
  sources: SourceList,
  timeZone = 'UTC',
): BlockOf<'comparison'> {
  const valueOf = ({ figure }: Difference[number]) => (figure.readings[0]?.value ?? 0) * (figure.unit?.factor ?? 1);
  const largest = Math.max(...difference.map(valueOf));
  const cited = difference.flatMap((statement) => {
    const { article, sentence, written } = statement;
    const claim = sources.cite(article.url, sentence, literal(written));
    if (!claim) return [];
    const figure = { text: claim.text, bar: largest > 0 ? Math.max(0, valueOf(statement) / largest) : undefined };
    const time = { text: clocks.memo(timeZone).format(new Date(article.publishedAt)) };
    return { claim, row: { label: literal(article.publisher), cells: [figure, time] } };
  });
  return {
    type: 'comparison',
    id: `difference-${place + 1}`,
    icon: 'scale',
    title: place === 0 ? 'Where outlets differ' : 'Where they also differ',
    payload: { columns: [difference[0]?.label ?? '', 'Reported'], rows: cited.map(({ row }) => row) },
    ...resting(cited.map(({ claim }) => claim)),
  };
}

/** Outlets with reporting of their own come first, and within each the latest. */
export function coverageBlock({ articles, reports }: Story, sources: SourceList): BlockOf<'coverage'> {
  const latestFirst = [...reports.toReversed(), ...articles.filter(({ role }) => role === 'copy').reverse()];
  const outlets = [...Map.groupBy(latestFirst, ({ publisher }) => publisher)]
    .slice(0, MOST_OUTLETS)
    .map(([publisher, own]) => ({
      publisher,
      articles: own.slice(0, ARTICLES_AN_OUTLET).map(({ title, url, publishedAt, summary, role }) => ({
        ...{ title, url, publishedAt },
        ...(role === 'copy' ? { extract: '', syndicated: true } : { extract: shorten(summary, EXTRACT_CHARS) }),
      })),
    }));
  const sourceRefs = sources.all.map(({ n }) => n);
  return {
    type: 'coverage',
    id: 'coverage',
    icon: 'newspaper',
    title: 'Full coverage',
    payload: { outlets },
    sourceRefs,
  };
}

/** Of a country's bare facts, its capital and neighbours place a story. These do not. */
const formality = /^The (?:official name|official languages?|currenc(?:y|ies)|time zone|calling code) of /;

function openingOf(text: string): string {
  const [first = '', ...rest] = splitSentences(text).filter((sentence) => !formality.test(sentence));
  let opening = first;
  for (const sentence of rest.slice(0, BACKGROUND_SENTENCES - 1)) {
    if (opening.length + sentence.length >= BACKGROUND_CHARS) break;
    opening += ` ${sentence}`;
  }
  return opening;
}

/** Adds the passages to the sources. */
export function backgroundBlocks(passages: Document[], sources: SourceList): BlockOf<'text'>[] {
  const claims = passages.flatMap((passage) => {
    sources.add({ ...passage, text: openingOf(passage.text) });
    const quote = sources.at(passage.url)?.passage;
    return (quote && sources.cite(passage.url, quote, literal(shorten(quote, BACKGROUND_CHARS)))) || [];
  });
  return claims.map((claim, place) => ({
    type: 'text',
    id: `background-${place + 1}`,
    icon: 'book-open',
    title: place === 0 ? 'Background' : undefined,
    payload: { text: claim.text, quote: true },
    ...resting([claim]),
  }));
}
