import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import type * as Eld from 'eld/extrasmall';
import { languagesWith } from './stop-words.ts';
import { words } from './words.ts';

const SAMPLE_CHARS = 1000;
/** What a small word of a language, or its being the user's, adds to its score, which runs from 0 to 1. */
const BONUS = 0.1;
const latinLetters = /\p{sc=Latin}/gu;

/** Its tables take 27 MiB, so it is loaded by the first text that may not be in the usual language. */
function scoresOf(text: string): Partial<Record<string, number>> {
  const { eld } = createRequire(import.meta.url)(fileURLToPath(import.meta.resolve('eld/extrasmall'))) as typeof Eld;
  return eld.detect(text).getScores();
}

function best(languages: string[], scoreOf: (language: string) => number): string | undefined {
  return languages.toSorted((a, b) => scoreOf(b) - scoreOf(a))[0];
}

function inOtherScript(text: string, usual: string): string | undefined {
  const scores = scoresOf(text);
  return best(Object.keys(scores), (language) => (scores[language] ?? 0) + (language === usual ? BONUS : 0));
}

/** Letters alone would take a name for its language ("Rio de Janeiro"), so small words must bear them out. */
function inLatinScript(text: string, usual: string): string | undefined {
  const all = [...new Set(words(text))];
  const votes = Map.groupBy(all.flatMap(languagesWith), (language) => language);
  const smallWords = (language: string) => votes.get(language)?.length ?? 0;
  const needed = Math.max(smallWords(usual) + 1, all.length > 2 && /[?¿À-ɏ]/.test(text) ? 1 : 2);
  const candidates = [...votes.keys()].filter((language) => smallWords(language) >= needed);
  if (candidates.length === 0) return undefined;
  const scores = scoresOf(text);
  const scoreOf = (language: string) => (scores[language] ?? 0) + BONUS * Math.min(2 * smallWords(language), 4);
  const likeliest = best(Object.keys(scores), scoreOf);
  return candidates.find((language) => language === likeliest);
}

/** The ISO 639-1 code of a text's language. One that is too short to tell takes the language of `locale`. */
export function detectLanguage(text: string, locale = 'en'): string {
  const usual = /^[a-z]{2}(?![a-z])/.exec(locale.toLowerCase())?.[0].replace('nb', 'no') ?? 'en';
  const sample = text.slice(0, SAMPLE_CHARS);
  const rest = sample.replace(latinLetters, '');
  // Most other scripts say as much in half the letters.
  const isOtherScript = 2 * (rest.match(/\p{L}/gu)?.length ?? 0) >= Math.max(1, sample.length - rest.length);
  return (isOtherScript ? inOtherScript(rest, usual) : inLatinScript(sample, usual)) ?? usual;
}
