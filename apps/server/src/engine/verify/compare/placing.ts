import { agrees } from '../../../base/language/figures/agreement.ts';
import type { Assertion } from './assertion.ts';
import { chanceOf, models, type Contest } from './chances.ts';
import { contestOf, fitOf, isOfItsKind, placesOf, standsAt, type Sought } from './contest.ts';
import type { Detail } from './details.ts';
import { best, countIn, type Evidence } from './overlap.ts';
import { isWithin, type Place, type Sentence, type Word } from './sentence.ts';
import { surroundingsOf, type Surroundings } from './surroundings.ts';

export interface Placing {
  detail: Detail;
  /** That the evidence says it of the same thing: 0 where it does not have it at all. */
  chance: number;
  /** What the chance was taken from, where the evidence has it. */
  contest?: Contest;
  /** Where the evidence has it. */
  sentence?: Sentence;
  /** What stands in its place, if that is of its kind. */
  rival?: Place;
  /** How far the rival stands among the claim's words. */
  fit: number;
}

/** What a word counts for when it stands in the question. */
const ASKED_WEIGHT = 0.6;
const EVEN_CHANCE = 0.5;
/** A rival stands among the claim's words, so only the closest sentences can have one. */
const RIVAL_SENTENCES = 4;
/** From this fit, something else stands in a detail's place. */
export const RIVAL_FIT = 1;

/** A bare answer is surrounded by its question, and a cell by its labels. */
function contextOf(detail: Detail, claim: Assertion): Surroundings {
  const sides = surroundingsOf(detail, claim);
  if (!claim.needsTopic) return sides;
  const asked = claim.unsaid.map((term) => [term, ASKED_WEIGHT] as const);
  const withAsked = (side: Surroundings[number]) => ({ ...side, weights: new Map([...side.weights, ...asked]) });
  return [withAsked(sides[0]), withAsked(sides[1])];
}

/** A history gives a year once, and it holds for the sentences after it until another is given. */
function carriedYear(claim: Assertion, { sentences }: Evidence) {
  const yearsIn = ({ figures }: Sentence) => figures.filter(({ form }) => form === 'year');
  const closest = best(sentences, (sentence) => countIn(claim.wording, sentence)).item;
  let dated = closest;
  while (dated && yearsIn(dated).length === 0) dated = dated.previous;
  return dated && dated !== closest ? yearsIn(dated).at(-1) : undefined;
}

/** Any text has some figure by chance. It is astray if no sentence that has it says anything more of the claim. */
function chanceIfAstray(
  { detail: { start, end }, places }: Sought,
  claim: Assertion,
  { sentences, heading }: Evidence,
) {
  const topic = claim.wording.difference(heading.terms);
  const isOnTopic = ({ sentence }: Place) => countIn(topic, sentence) + countIn(topic, sentence.previous) > 0;
  if (topic.size === 0 || places.some(isOnTopic)) return 1;
  const isRare = /[1-9][\d.,]+\d|\d:\d/.test(claim.text.slice(start, end));
  const isSaidWithoutIt = sentences.some((sentence) => countIn(topic, sentence) >= topic.size / 2);
  return isSaidWithoutIt && !isRare ? 0 : EVEN_CHANCE;
}

/** The names that the claim lists together with this one. A source may have them in any order, and others among them. */
function listedWith({ detail }: Sought, others: Sought[], { words, names }: Assertion): Sought[] {
  const isJoining = ({ plain }: Word) => plain === 'and' || plain === 'or';
  const isOfList = (word: Word) => isJoining(word) || names.some((name) => isWithin(word, name));
  return others.filter(({ detail: other }) => {
    const between = { start: Math.min(detail.end, other.end), end: Math.max(detail.start, other.start) };
    const joining = words.filter((word) => isWithin(word, between));
    return !detail.figure && !other.figure && joining.some(isJoining) && joining.every(isOfList);
  });
}

function placingOf(sought: Sought, others: Sought[], claim: Assertion, evidence: Evidence): Placing {
  const { detail, places } = sought;
  const { figure } = detail;
  const sentence = best(places, (place) => fitOf(sought, place)).item?.sentence;
  const isInTitle = detail.placesIn(evidence.heading).length > 0;
  const listed = listedWith(sought, others, claim);
  const likes = placesOf(detail.likesIn, evidence.sentences.slice(0, RIVAL_SENTENCES)).filter(
    (like) => ![sought, ...listed].some((each) => standsAt(each, like)),
  );
  // What the claim has too does not stand in the detail's place, unless two of its figures have changed places.
  const isSpokenFor = (like: Place) =>
    others.some((other) => standsAt(other, like) && (!figure || fitOf(other, like) >= fitOf(sought, like) * 0.6));
  const free = likes.filter((like) => !isSpokenFor(like) && isOfItsKind(detail, like));
  const { item: rival, score: fit } = best(free, (like) => fitOf(sought, like));
  if (!sentence && !isInTitle) return { detail, chance: 0, rival, fit };
  const isSaidOfNothing = sought.context.every(({ weights }) => weights.size === 0);
  if (isSaidOfNothing) return { detail, chance: 1, sentence, fit };

  const year = figure?.form === 'year' && !claim.needsTopic && carriedYear(claim, evidence);
  if (year && agrees(figure, year)) return { detail, chance: 1, sentence, fit: 0 };
  if (year && !isInTitle && places.every((place) => countIn(claim.wording, place.sentence) === 0))
    return { detail, chance: 0, fit: RIVAL_FIT };

  const contest = contestOf(sought, likes, others, claim, evidence);
  let chance = chanceOf(models[claim.answersQuestion ? 'bare' : 'sentence'], contest);
  const isAlone = contest.own.every(({ run, hasCompany }) => run < 2 && !hasCompany);
  if (figure && isAlone && !isInTitle && !claim.needsTopic)
    chance = Math.min(chance, chanceIfAstray(sought, claim, evidence));
  const isInList =
    listed.length > 0 && listed.every((other) => other.places.some((place) => place.sentence === sentence));
  return {
    detail,
    chance: isInList || contest.isTied ? Math.max(chance, EVEN_CHANCE) : chance,
    contest,
    sentence,
    fit,
  };
}

/** Finds each of a claim's details in the evidence, and weighs whether it is said there of the same thing. */
export function placeAll(details: Detail[], claim: Assertion, evidence: Evidence): Placing[] {
  const all = details.map((detail) => ({
    detail,
    context: contextOf(detail, claim),
    places: placesOf(detail.placesIn, evidence.sentences),
  }));
  return all.map((sought, at) => placingOf(sought, all.toSpliced(at, 1), claim, evidence));
}
