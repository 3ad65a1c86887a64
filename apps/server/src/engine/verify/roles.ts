import { stem } from '../../base/language/words.ts';
import { oppositesOf } from './opposites.ts';
import type { Sentence, Stretch } from './passage.ts';
import { negationsIn, sharesKey, type Token } from './tokens.ts';

/** A word with what stands on either side of it: Rome, "defeated", Carthage. */
interface Relation {
  keys: string[];
  /** The preposition after the word, if any. */
  link: string;
  before: Token[];
  after: Token[];
}

const links = new Set('by of to than from into on over'.split(' '));
const bridges = new Set('the a an is are was were has have had been be also much'.split(' '));
const mutual = new Set(
  'marry meet border neighbour neighbor join fight play face resemble equal differ near close next similar related twin merge connect link sister brother sibling cousin friend partner ally rival spouse name call known'
    .split(' ')
    .map(stem),
);
const SIDE_WORDS = 4;

/** The words next to a relation, up to a comma or a word that starts something else. */
function sideOf(text: string, tokens: Token[], at: number, step: 1 | -1): Token[] {
  const side: Token[] = [];
  for (let index = at + step; side.length < SIDE_WORDS; index += step) {
    const [token, last] = [tokens[index], tokens[index - step]];
    if (
      !token ||
      !last ||
      /[,;:()]/.test(text.slice(...(step > 0 ? [last.end, token.start] : [token.end, last.start])))
    )
      break;
    if (token.keys.length > 0) side.push(token);
    else if (!bridges.has(token.plain)) break;
  }
  return side;
}

function relationsIn({ text, tokens }: Stretch): Relation[] {
  return tokens.flatMap((token, at) => {
    const keys = /^(?:before|after)$/.test(token.plain) ? [stem(token.plain)] : token.keys;
    if (token.capital || keys.length === 0 || /^\d/.test(token.plain) || keys.some((key) => mutual.has(key))) return [];
    const next = tokens[at + 1]?.plain ?? '';
    const link = links.has(next) ? next : '';
    // "More" and "less" carry the direction of "more people than".
    const than = /^(?:more|less|fewer)$/.test(token.plain) && tokens[at + 2]?.plain === 'than';
    const after = sideOf(text, tokens, at + (than ? 2 : link ? 1 : 0), 1);
    return after.length > 0 ? { keys, link: than ? 'than' : link, before: sideOf(text, tokens, at, -1), after } : [];
  });
}

const meet = (one: Token[], other: Token[]) =>
  one.some(({ keys }) => other.some((token) => token.keys.some((key) => keys.includes(key))));

/** Whether the two sides keep their places, change them, or cannot be told. */
function orderOf(claimed: Relation, stated: Relation, { passage }: Sentence): 'same' | 'swapped' | undefined {
  // "It defeated Carthage" has the title's subject before it.
  const isFirst = (side: Token[]) =>
    stated.before.length > 0 ? meet(side, stated.before) : side.some((token) => sharesKey(passage.heading, token));
  const same = meet(claimed.after, stated.after) && (claimed.before.length === 0 || isFirst(claimed.before));
  const swapped = meet(claimed.before, stated.after) && isFirst(claimed.after);
  return same === swapped ? undefined : same ? 'same' : 'swapped';
}

/** Whether `stated` says what `claimed` says, says the reverse, or is about something else. */
function agreement(claimed: Relation, stated: Relation, sentence: Sentence): boolean | undefined {
  const isSameWord = claimed.keys.some((key) => stated.keys.includes(key));
  const isOpposite = !isSameWord && oppositesOf(claimed.keys).some((key) => stated.keys.includes(key));
  const changesVoice = claimed.link !== stated.link && claimed.link + stated.link === 'by';
  if (!(isSameWord || isOpposite) || (claimed.link !== stated.link && !changesVoice)) return undefined;
  const order = orderOf(claimed, stated, sentence);
  return order && (order === 'swapped') === (isOpposite !== changesVoice);
}

/** Who did what to whom, or which is the greater, is the other way round in the passage. */
export function swapsRoles(claim: Stretch, sentences: Sentence[]): boolean {
  if (negationsIn(claim.text).length > 0) return false;
  const stated = sentences.flatMap((sentence) => relationsIn(sentence).map((relation) => ({ relation, sentence })));
  return relationsIn(claim).some((claimed) => {
    const verdicts = stated.map(({ relation, sentence }) => agreement(claimed, relation, sentence));
    return verdicts.includes(false) && !verdicts.includes(true);
  });
}
