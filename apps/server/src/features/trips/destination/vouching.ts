import { distanceKm } from '@visual-ai-answer/contract';
import { shorten } from '../../../base/language/sentences.ts';
import { unlessAborted } from '../../../base/wait.ts';
import { classifySight, isEvent } from '../../../engine/places/sights/classify.ts';
import {
  closedOnWikidata,
  definitionIn,
  speaksOfAsStanding,
  tellsOfRuins,
} from '../../../engine/places/sights/standing.ts';
import type { Document } from '../../../engine/retrieve/document.ts';
import type { Library } from '../../../engine/retrieve/library/library.ts';
import { articlesTitled } from '../../../engine/retrieve/library/wikipedia-articles.ts';
import type { Wikimedia } from '../../../engine/wikimedia/client.ts';
import type { Surroundings } from './surroundings.ts';
import { NOTE_CHARS, type Candidate } from './usual-sight.ts';

export interface References {
  platform: { now: () => Date };
  library: Pick<Library, 'titled' | 'search' | 'keep'>;
  wikimedia: Wikimedia;
}

/** An article that lies farther than this from where the model put a sight is about a namesake. */
const SAME_PLACE_KM = 25;

function judged(sight: Candidate, article: Document): Candidate {
  const { point, text } = article;
  if (sight.isUnplaced && !(point && distanceKm(point, sight) < SAME_PLACE_KM)) return { ...sight, wiki: null };
  const placed = sight.isUnplaced ? { ...sight, ...point, isUnplaced: false, unconfirmed: false } : sight;
  const definition = definitionIn(text);
  if (!definition) return placed;
  if (definition.isPast) {
    const isRuin = sight.category === 'ruins' || tellsOfRuins(text);
    return isRuin ? { ...placed, category: 'ruins', standing: 'vouched' } : { ...placed, standing: 'gone' };
  }
  if (isEvent(sight.name, definition.what) && !sight.months) return { ...placed, standing: 'unknown' };
  if (sight.isUnplaced) return placed;
  const category = classifySight(sight.name, definition.what);
  const description = sight.description ?? shorten(definition.what, NOTE_CHARS);
  if (category) return { ...sight, category, description, standing: 'vouched' };
  return { ...sight, description, standing: sight.credit ? sight.standing : 'unknown' };
}

/** A sight without an article at hand may be named in that of its town. */
export async function withTownArticle(sights: Candidate[], { base, label }: Surroundings, { library }: References) {
  const [{ article }, found] = await Promise.all([
    library.titled(base.name),
    library.search(label.split(', ', 2).join(' ')),
  ]);
  const text = [article, ...found].flatMap((each) => (each?.title.startsWith(base.name) ? each.text : [])).join('\n');
  return sights.map((sight): Candidate => {
    const isNamed = sight.standing === 'likely' && speaksOfAsStanding(text, sight.name);
    return isNamed ? { ...sight, standing: 'vouched' } : sight;
  });
}

/** Each sight as its article and Wikidata show it. One that neither has stays as it was. */
export async function checkedSights(
  sights: Candidate[],
  { platform, library, wikimedia }: References,
  signal: AbortSignal,
  onFailure: (source: string) => void,
): Promise<Candidate[]> {
  const articles = new Map<string, Document>();
  const titles = [...new Set(sights.flatMap(({ wiki }) => wiki ?? []))];
  for (const [at, { article }] of (await Promise.all(titles.map((title) => library.titled(title)))).entries()) {
    if (article) articles.set(titles[at] as string, article);
  }
  const unread = wikimedia.has('wikipedia') ? titles.filter((title) => !articles.has(title)) : [];
  if (unread.length > 0) {
    const reading = unlessAborted(articlesTitled(wikimedia, unread, platform.now()), signal);
    const read = await reading.catch(() => (onFailure('Wikipedia'), []));
    for (const article of read) for (const title of article.titles ?? []) articles.set(title, article);
    await library.keep(read);
  }

  const checked = sights.map((sight) => {
    const article = articles.get(sight.wiki ?? '');
    return { sight: article ? judged(sight, article) : sight, id: article?.wiki?.qid };
  });
  const standing = checked.filter(
    ({ sight }) => sight.wiki && sight.standing === 'vouched' && sight.category !== 'ruins',
  );
  const ids = standing.flatMap(({ id }) => id ?? []);
  // Wikidata is a second opinion, so a plan is whole without it.
  const closed = await closedOnWikidata(wikimedia, ids, signal).catch((): string[] => []);
  return checked.map(({ sight, id }) => (id && closed.includes(id) ? { ...sight, standing: 'gone' } : sight));
}
