import { agrees, sameKind } from '../../../base/language/figures/agreement.ts';
import type { Assertion } from './assertion.ts';
import type { Contest, Signs } from './chances.ts';
import type { Detail } from './details.ts';
import { best, SUBJECT_WORTH, type Evidence } from './overlap.ts';
import { isWithin, keysOf, type Place, type Sentence } from './sentence.ts';
import { meantAmong, seriesOf } from './series.ts';
import { likeness, nearness, runOf, surroundingsOf, type Surroundings } from './surroundings.ts';

/** A detail of a claim, and where the evidence's sentences have it. */
export interface Sought {
  detail: Detail;
  context: Surroundings;
  places: Place[];
}

/** What a series says of its only member counts for less. */
const LONE_MEMBER = 0.5;

export const fitOf = ({ context }: Sought, place: Place) => likeness(context, surroundingsOf(place, place.sentence));

export const standsAt = ({ places }: Sought, at: Place) =>
  places.some((place) => place.sentence === at.sentence && isWithin(place, at));

export const placesOf = (find: Detail['placesIn'], sentences: Sentence[]) =>
  sentences.flatMap((sentence) => find(sentence).map(({ start, end }): Place => ({ start, end, sentence })));

const figureAt = ({ sentence, start }: Place) => sentence.figures.find((stated) => stated.start === start);

export function isOfItsKind({ figure }: Detail, place: Place): boolean {
  const stated = figureAt(place);
  return !figure || (stated !== undefined && sameKind(figure, stated));
}

/** Whether the claim could have had the source's figure or name at this place instead of its own. */
function couldStandIn({ detail, places }: Sought, like: Place): boolean {
  const [{ figure }, stated] = [detail, figureAt(like)];
  if (!figure || !stated) return true;
  // One sentence's "8 minutes" does not speak against another's "8 minutes 20".
  if (agrees(stated, figure)) return false;
  if (sameKind(figure, stated) || !places.some((place) => isOfItsKind(detail, place))) return true;
  if (!figure.unit) return !/\p{Sc}/u.test(like.sentence.text[stated.start - 1] ?? '');
  // A series may name its unit only once.
  const follows = places.some(({ sentence, start }) => sentence === like.sentence && start < like.start);
  return follows && !stated.unit && stated.form === 'amount';
}

/** Sets the places that have a detail against those that have another in its place. */
export function contestOf(
  sought: Sought,
  likes: Place[],
  others: Sought[],
  claim: Assertion,
  evidence: Evidence,
): Contest {
  const { detail, context, places } = sought;
  const { heading } = evidence;
  // Where a sentence that has the cell names its whole row, those that do not are about other rows.
  const namesRow = ({ words }: Sentence) => claim.rowLabel?.every((key) => keysOf(words).includes(key));
  const isOfRow = places.some(({ sentence }) => namesRow(sentence)) ? namesRow : () => true;
  const sentences = evidence.sentences.filter(isOfRow);
  const rest = keysOf(claim.words.filter((word) => !isWithin(word, detail)));
  const topic = new Set([...rest, ...(claim.needsTopic ? claim.unsaid : [])]);
  const subject = new Set(claim.rowLabel ?? rest.slice(0, 1));

  const weigh = (keys: Set<string>) => keys.size - keys.intersection(heading.terms).size * (1 - SUBJECT_WORTH);
  function cover(...some: Sentence[]): number {
    const keys = some.flatMap(({ words, header }) => keysOf([...words, ...(header?.words ?? [])]));
    return weigh(topic.intersection(new Set(keys))) / (weigh(topic) + 1);
  }
  const { item: closest = heading, score: most } = best(sentences, (sentence) => cover(sentence));

  const rivals = likes.filter((like) => isOfRow(like.sentence) && couldStandIn(sought, like));
  const series = seriesOf([...places, ...rivals.filter((like) => detail.figure?.unit ?? isOfItsKind(detail, like))]);
  const meant = detail.figure && meantAmong(series, topic);
  const saidOf = (place: Place, keys: Set<string>) => keys.intersection(series.get(place) ?? new Set());
  const company = others.filter((other) => other.detail.placesIn(heading).length === 0).flatMap(({ places }) => places);
  const mostNear = nearness(context, context).reduce((a, b) => a + b, 0.5);
  const certainty = (series.size > places.length ? 1 : LONE_MEMBER) / Math.sqrt(topic.size || 1);

  function signsOf(place: Place): Signs {
    const { sentence, start, end } = place;
    const surroundings = surroundingsOf(place, sentence);
    const [before, after] = nearness(context, surroundings);
    // The source's date holds for all of it.
    const behind = sentence === heading && detail.isDate ? 0 : most - cover(sentence);
    return {
      behind,
      behindShare: behind / (most || 1),
      adds: cover(closest, sentence) - most,
      near: Math.log1p(before + after),
      nearBoth: Math.log1p(Math.min(before, after)),
      nearShare: (before + after) / mostNear,
      run: runOf(context, surroundings),
      isMeant: place === meant ? certainty : 0,
      hasSubject: (certainty * saidOf(place, subject).size) / (subject.size || 1),
      hasCompany: Number(company.some((each) => each.sentence === sentence)),
      isTaken: Math.log1p(best(others, (other) => (standsAt(other, place) ? fitOf(other, place) : 0)).score),
      isFigure: Number(detail.kind === 'figures'),
      isAsked: Number(claim.isAsked(detail)),
      isInTitle: Number(heading.text.includes(sentence.text.slice(start, end))),
      bias: 1,
    };
  }

  // In a series by year, the claim's year settles which member it is about.
  const years = new Set(topic.values().filter((key) => /^\d{4}$/.test(key)));
  const isDated = meant && places.includes(meant) && saidOf(meant, years).size > 0;
  const left = rivals.filter((like) => !isDated || !series.has(like) || saidOf(like, years).size > 0);
  const wanted = meant && !places.includes(meant) ? saidOf(meant, topic) : undefined;
  const isTied = places.some((place) => claim.rowLabel && wanted?.isSubsetOf(saidOf(place, topic)));
  return { isTied, own: [...places, ...placesOf(detail.placesIn, [heading])].map(signsOf), rivals: left.map(signsOf) };
}
