import { distanceKm, type Point, type SightCategory } from '@visual-ai-answer/contract';
import { isStopWord } from '../../../base/language/words.ts';
import { placeKey, placeWords } from '../names.ts';

/** A sight from outside the guide. */
export interface KnownSight extends Point {
  name: string;
  category: SightCategory;
  /** About the length in bytes of a Wikipedia article that is as widely read. */
  renown: number;
  /** A title that names a kind of sight is `likely`, and any other `unknown`. Only what is `vouched` for is planned. */
  standing: 'vouched' | 'likely' | 'unknown' | 'gone';
  description: string | null;
  /** Its English Wikipedia title. */
  wiki: string | null;
  /** A file name on Wikimedia Commons. */
  image: string | null;
}

/** An article's length overrates small churches, parks and bridges, of which every town has dozens. */
const commonplace: Partial<Record<SightCategory, number>> = {
  worship: 0.45,
  park: 0.55,
  landmark: 0.55,
  theatre: 0.5,
  square: 0.8,
};
const grand = /cathedral|basilica|minster|abbey|priory|monastery|duomo|great mosque|grand mosque|national/i;
/** Most of these are of interest only to their parish or their street. */
const local =
  /church|chapel|kirche|kerk|[eé]glise|iglesia|igreja|chiesa|synagogue|convent|memorial|statue|town hall|bridge|teatro/i;

/** `isVouchedFor`: a travel guide lists it, or it has articles in many languages. */
export function renownOf(name: string, category: SightCategory, articleBytes: number, isVouchedFor: boolean): number {
  if (grand.test(name)) return Math.round(articleBytes * 1.4);
  const appeal = commonplace[category];
  const isLocal = appeal !== undefined && !isVouchedFor && local.test(name);
  return Math.round(articleBytes * (appeal ?? 1.2) * (isLocal ? 0.2 : 1));
}

/** Below this, a place is of interest only to those who live beside it. */
export const LEAST_RENOWN = 2500;
export const WELL_KNOWN = 12_000;

type Named = Point & { name: string };

/** "Louvre" and "Louvre Palace" are one sight: they share a spot, or are close and one name holds the other. */
export function isSameSight(a: Named, b: Named): boolean {
  const km = distanceKm(a, b);
  // Places with no point of their own share the town's, and are told apart by name.
  if ((km > 0 && km < 0.025) || placeKey(a.name) === placeKey(b.name)) return true;
  if (km > 0.5) return false;
  const [fewer = [], more = []] = [a, b]
    .map(({ name }) => placeWords(name).filter((word) => !isStopWord(word)))
    .sort((one, other) => one.length - other.length);
  return fewer.every((word) => more.includes(word));
}

/** The first of each set of duplicates, up to a number. */
export function distinctSights<Sight extends Named>(sights: Sight[], limit: number): Sight[] {
  const kept: Sight[] = [];
  for (const sight of sights) {
    if (kept.length < limit && !kept.some((other) => isSameSight(sight, other))) kept.push(sight);
  }
  return kept;
}
