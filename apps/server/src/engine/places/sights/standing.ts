import { z } from 'zod';
import { splitSentences } from '../../../base/language/sentences.ts';
import type { Wikimedia } from '../../wikimedia/client.ts';

const OPENING_CHARS = 400;

/** What an article's opening says that its subject is, such as "country house in Kent", and whether it still is. */
export function definitionIn(article: string): { what: string; isPast: boolean } | undefined {
  const opening = article.slice(0, OPENING_CHARS * 2).replace(/ \([^()]*\)/g, '');
  const [, verb, what] = /\b(is|are|was|were) (?:an?|the|one of) ([^.;]*)/.exec(opening.slice(0, OPENING_CHARS)) ?? [];
  return what ? { what, isPast: verb === 'was' || verb === 'were' } : undefined;
}

/** An abbey or a castle that "was" can be visited if its article goes on to the ruins. */
export function tellsOfRuins(article: string): boolean {
  return /\b(?:ruins|remains) (?:are|stand|lie|can be)\b|\bnow (?:an? )?ruin/.test(article.slice(0, OPENING_CHARS * 4));
}

export function speaksOfAsStanding(article: string, name: string): boolean {
  const sentences = article.includes(name) ? splitSentences(article).filter((sentence) => sentence.includes(name)) : [];
  return sentences.some(
    (sentence) => /\b(?:is|are|has|includes?)\b/.test(sentence) && !/\b(?:was|were|former|site)\b/.test(sentence),
  );
}

const statements = z
  .array(
    z.object({
      rank: z.string(),
      mainsnak: z.object({
        datavalue: z.object({ value: z.object({ id: z.string().optional(), time: z.string().optional() }) }).optional(),
      }),
      qualifiers: z.record(z.string(), z.unknown()).optional(),
    }),
  )
  .catch([])
  // A statement with an end time or "applies to part" is not about the whole place today.
  .transform((all) =>
    all.filter(({ rank, qualifiers }) => rank !== 'deprecated' && !qualifiers?.P582 && !qualifiers?.P518),
  )
  .transform((current) => current.flatMap(({ mainsnak }) => mainsnak.datavalue?.value ?? []));

/** Demolished or dissolved on, closed on, opened on, state of conservation and state of use. */
const claims = z.object({
  P576: statements,
  P3999: statements,
  P1619: statements,
  P5816: statements,
  P5817: statements,
});
const entitiesReply = z.object({
  entities: z.record(z.string(), z.object({ claims: claims.optional().catch(undefined) })),
});
const endedStates = new Set([/* demolished or destroyed */ 'Q56556915', /* permanently closed */ 'Q104664889']);
/** A prison or a mine that closed before this has had time to become a sight. */
const RECENT_YEAR = 1995;
const MOST_ENTITIES = 50;

const lastYearOf = (dates: { time?: string }[]) => Math.max(0, ...dates.map(({ time = '' }) => parseInt(time) || 0));

/** Those of the Wikidata items that are recorded as demolished or closed for good. */
export async function closedOnWikidata(wikimedia: Wikimedia, ids: string[], signal: AbortSignal): Promise<string[]> {
  if (ids.length === 0 || !wikimedia.has('wikidata')) return [];
  const params = { action: 'wbgetentities', ids: ids.slice(0, MOST_ENTITIES).join('|'), props: 'claims' };
  const { entities } = await wikimedia.request({ site: 'wikidata' }, params, entitiesReply, signal);
  return Object.entries(entities).flatMap(([id, { claims: known }]) => {
    if (!known) return [];
    const ended = lastYearOf([...known.P576, ...known.P3999]);
    const isMarked = [...known.P5816, ...known.P5817].some((state) => endedStates.has(state.id ?? ''));
    return isMarked || (ended >= RECENT_YEAR && ended > lastYearOf(known.P1619)) ? id : [];
  });
}
