import { irregularForms } from '../../../base/language/english.ts';
import { words } from '../../../base/language/words.ts';
import type { Document } from '../document.ts';
import { linkTo, partsOfSpeech, senseAt, sensesOf, wordNetSource, type PartOfSpeech, type Sense } from './wordnet.ts';

const SENSES_PER_PART = 4;
const partNames = { noun: 'noun', verb: 'verb', adj: 'adjective', adv: 'adverb' };
const endings = { noun: /e?s$/, verb: /(?:e?s|ed|ing)$/, adj: /(?:er|est)$/, adv: /(?:er|est)$/ };

/** The word itself, and then what it may be a form of: "stopped", "cities", "larger". */
function baseForms(word: string, part: PartOfSpeech): string[] {
  const root = word.replace(endings[part], '');
  const regular = root === word ? [] : [`${root}e`, root, root.replace(/i$/, 'y'), root.replace(/(.)\1$/, '$1')];
  return [...new Set([word, irregularForms.get(word) ?? word, ...regular])];
}

function lookUp(forms: string[], part: PartOfSpeech, limit: number) {
  return Iterator.from(forms)
    .map((base) => ({ base, part, senses: sensesOf(base, part, limit) }))
    .find(({ senses }) => senses.length > 0);
}

function senseLine(base: string, part: PartOfSpeech, { definition, example, words: all }: Sense): string {
  const synonyms = all.filter((word) => word.toLowerCase() !== base);
  return [
    `${base} (${partNames[part]}): ${definition}.`,
    ...(example ? [`Example: "${example}".`] : []),
    ...(synonyms.length > 0 ? [`Synonyms: ${synonyms.join(', ')}.`] : []),
  ].join(' ');
}

/** The dictionary's entry for an English word or phrase, a meaning to a line. */
export function definitionOf(written: string): Document | undefined {
  const word = /[\p{L}\d].*[\p{L}\d]/u.exec(written)?.[0].toLowerCase() ?? '';
  const found = partsOfSpeech.flatMap((part) => lookUp(baseForms(word, part), part, SENSES_PER_PART) ?? []);
  const lines = found.flatMap(({ base, part, senses }) => senses.map((sense) => senseLine(base, part, sense)));
  return found[0] && { ...wordNetSource(found[0].base), text: lines.join('\n') };
}

/** Whether a word's commonest meaning, as some part of speech, is no name: "split" and "nice", but not "lisbon". */
export function isOrdinaryWord(word: string): boolean {
  return partsOfSpeech.some((part) => {
    const found = lookUp(baseForms(word.toLowerCase(), part), part, 1);
    return found?.senses[0]?.words.includes(found.base);
  });
}

/**
 * Other words for an adjective of measure, in the same degree: "highest" for "tallest", "large" for "big".
 * A question and its answer differ in these more than in any others.
 */
export function otherWordsFor(word: string): string[] {
  const { base, senses: [sense] = [] } = lookUp(baseForms(word, 'adj').toReversed(), 'adj', 1) ?? {};
  if (!sense?.links.some(({ symbol }) => symbol === linkTo.whatItMeasures)) return [];
  const near = sense.links.flatMap(({ symbol, offset }) =>
    symbol === linkTo.nearMeaning ? (senseAt(offset, 'adj').words[0] ?? []) : [],
  );
  const defining = near.filter((other) => words(sense.definition).includes(other));
  const others = [...sense.words, ...defining].filter((other) => other !== base && /^[a-z]+$/.test(other));
  const degree = base === word ? undefined : endings.adj.exec(word)?.[0];
  return others.slice(0, 2).map((other) => (degree ? other.replace(/e$/, '') + degree : other));
}
