import type { Figure } from '../../base/language/figures/figures.ts';
import type { Stretch } from './passage.ts';
import type { Token } from './tokens.ts';

const joint = /[;,] |\s(?:and|but|while|whereas)\s/g;
const LAST_DAY = 31;

function partOf({ text, tokens, figures }: Stretch, from: number, to: number): Stretch {
  const isInside = ({ start }: Token | Figure) => start >= from && start < to;
  const own = tokens.filter(isInside);
  return { text, tokens: own, keys: new Set(own.flatMap(({ keys }) => keys)), figures: figures.filter(isInside) };
}

/** Says something of its own, unlike the items of a list or the year after "July 4,". */
function standsAlone({ tokens, figures }: Stretch): boolean {
  const words = tokens.filter(
    ({ start, keys }) => keys.length > 0 && !figures.some((figure) => start >= figure.start && start < figure.end),
  );
  const isMeasure = ({ form, unit, readings }: Figure) =>
    unit !== undefined || (form === 'amount' && readings.some(({ value }) => value > LAST_DAY));
  return words.some(({ capital }) => !capital) || (words.length + figures.length > 1 && figures.some(isMeasure));
}

/** A sentence cut at its commas and conjunctions. Each clause keeps the sentence's text and offsets. */
export function clausesOf(sentence: Stretch): Stretch[] {
  const cuts = [...Array.from(sentence.text.matchAll(joint), ({ index }) => index), sentence.text.length];
  const starts = [0];
  for (const [at, cut] of cuts.slice(0, -1).entries()) {
    const [before, after] = [partOf(sentence, starts.at(-1) ?? 0, cut), partOf(sentence, cut, cuts[at + 1] ?? cut)];
    if (standsAlone(before) && standsAlone(after)) starts.push(cut);
  }
  return starts.map((start, at) => partOf(sentence, start, starts[at + 1] ?? sentence.text.length));
}
