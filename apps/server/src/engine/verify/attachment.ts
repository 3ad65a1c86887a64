import { agrees, sameKind } from '../../base/language/figures/agreement.ts';
import { irregularForms } from '../../base/language/english.ts';
import { clausesOf } from './clauses.ts';
import type { Sentence, Stretch } from './passage.ts';
import { has, type Element } from './statement.ts';
import { pointsBack, sharesKey, type Token } from './tokens.ts';

interface Place {
  clause: Stretch;
  sentence: Sentence;
}

const LONGEST_CLAIM = 10;

const isVerb = ({ plain, capital }: Token) =>
  !capital && (/^\w{3,}ed$|^(?:is|was|has)$/.test(plain) || irregularForms.has(plain));

/** In "The war began in 1702 and ended in 1714", both clauses are about the war. */
function isSharedSubject({ clause, sentence }: Place, element: Element): boolean {
  const [, afterJoint] = clause.tokens;
  if (element.kind === 'figure' || !afterJoint || !isVerb(afterJoint) || clause.tokens[0]?.plain !== 'and')
    return false;
  const subject = sentence.tokens.slice(0, sentence.tokens.findIndex(isVerb));
  return subject.some(({ keys }) => keys.some((key) => element.keys.includes(key)));
}

/** 2 for the same clause, 1 for the same sentence or the title. */
function nearness(place: Place, element: Element): number {
  if (has(place.clause, element) || isSharedSubject(place, element)) return 2;
  return Number(has(place.sentence, element) || has(place.sentence.passage.heading, element));
}

/** Whether the clause has another figure of this kind, or another name, that the claim lacks. */
function hasRival({ clause, sentence }: Place, anchor: Element, claim: Stretch): boolean {
  if (anchor.kind === 'figure') {
    return clause.figures.some(
      (other) => !other.vague && sameKind(other, anchor.figure) && !claim.figures.some((own) => agrees(own, other)),
    );
  }
  return clause.tokens.some(
    (token) =>
      token.capital && token.keys.length > 0 && !sharesKey(claim, token) && !sharesKey(sentence.passage.heading, token),
  );
}

function belongsElsewhere(anchor: Element, context: Element[], claim: Stretch, places: Place[]): boolean {
  const homes = places.filter(({ clause }) => has(clause, anchor));
  // "Born in Warsaw, the capital of Poland" says more of the same birth.
  if (anchor.kind === 'name' && !homes.every(({ clause }) => clause.tokens.some(isVerb))) return false;
  const fitsBetter = (rival: Place, home: Place) =>
    context.every((each) => nearness(rival, each) >= Math.max(1, nearness(home, each))) &&
    context.some((each) => nearness(rival, each) > nearness(home, each)) &&
    // "She won another in 1911" leans on the sentence before it.
    (home.sentence === rival.sentence || !pointsBack.test(home.sentence.text));
  return (
    homes.length > 0 &&
    places.some((rival) => hasRival(rival, anchor, claim) && homes.every((home) => fitsBetter(rival, home)))
  );
}

/** The passage has the claim's figure or name, yet says the rest of the claim of another one. */
export function misattaches(elements: Element[], claim: Stretch, sentences: Sentence[]): boolean {
  // A long claim draws on several places at once, so no one place speaks against it.
  if (elements.length > LONGEST_CLAIM) return false;
  const places = sentences
    .filter((sentence) => elements.some((element) => has(sentence, element)))
    .flatMap((sentence) => clausesOf(sentence).map((clause) => ({ clause, sentence })));
  return clausesOf(claim).some((clause) => {
    const said = elements.filter((element) => has(clause, element));
    return said.some((anchor) => {
      if (anchor.kind === 'word') return false;
      // The other words of a name stand and fall with it.
      const isPartOfAnchor = (each: Element) =>
        each === anchor ||
        (each.kind === 'name' && anchor.kind === 'name' && areOneName(claim.text, each.token, anchor.token));
      const context = said.filter((each) => !isPartOfAnchor(each));
      const saysEnough = anchor.kind === 'figure' || context.some(({ kind }) => kind === 'word');
      return saysEnough && belongsElsewhere(anchor, context, clause, places);
    });
  });
}

function areOneName(text: string, one: Token, other: Token): boolean {
  return !/ \p{Ll}|,/u.test(text.slice(Math.min(one.start, other.start), Math.max(one.start, other.start)));
}
