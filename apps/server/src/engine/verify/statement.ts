import { withoutCitations } from '@visual-ai-answer/contract';
import { distance } from 'fastest-levenshtein';
import { agrees } from '../../base/language/figures/agreement.ts';
import type { Figure } from '../../base/language/figures/figures.ts';
import { findClaimFigures } from '../../base/language/figures/notations.ts';
import { monthKey, type Stretch } from './passage.ts';
import { isFormula, tokenize, type Token } from './tokens.ts';
import { commonness } from '../../base/language/vocabulary.ts';

/** One thing that a claim says, and that a passage must therefore have. */
export type Element = { weight: number } & (
  { kind: 'figure'; figure: Figure } | { kind: 'name' | 'word'; token: Token; keys: string[] }
);

export interface Statement {
  text: string;
  english: boolean;
  elements: Element[];
  /** Two of its figures stand for a result that the text gives. */
  isWorkedOut?: boolean;
}

export const FIGURE_WEIGHT = 1.3;

/** Capitalised, yet no more a name than the words around them. */
const titles = new Set(
  `mount mt river lake sea ocean island islands city president king queen emperor empire saint st sir dr mr mrs ms
  professor prime minister earth sun moon ad bc ce bce i`.split(/\s+/),
);
/** How a writer frames a fact; a passage need not have these. */
const framing = new Set(
  `according approximately around roughly nearly almost additionally furthermore moreover however therefore thus overall
  currently source sources yes known called named located situated stands considered including include includes`.split(
    /\s+/,
  ),
);

function plainProse(markdown: string): string {
  return withoutCitations(markdown)
    .replace(/^\s*(?:[-*+>]|\d+\.)\s+/, '')
    .replace(/[*`]|\b_|_\b/g, '')
    .replace(/(?<=\bsource) \d\d?\b(?![.,]\d|%)/gi, '')
    .trim();
}

function weightOf(plain: string): number {
  const size = commonness(plain);
  return size === undefined ? 1.3 : size <= 10 ? 0.6 : size <= 20 ? 0.9 : 1.1;
}

/** Where a label in title case ends, as in "Key Features: …". Capitals mean nothing there. */
function labelEnd(text: string, tokens: Token[]): number {
  const colon = text.indexOf(':');
  const end = colon < 0 ? text.length : colon;
  const label = tokens.filter((token) => token.start < end && token.keys.length > 0);
  return label.every((token) => token.capital || /^\d/.test(token.plain)) && (colon >= 0 || !/[.!]$/.test(text))
    ? end
    : 0;
}

function isName(token: Token, text: string, labelEndsAt: number, language: string): boolean {
  if (!token.capital || titles.has(token.plain) || token.plain.length < 2) return false;
  if (isFormula(token)) return false;
  // German capitalises every noun.
  if (language === 'de') return false;
  const before = text.slice(0, token.start);
  const capitalByPlace = token.start < labelEndsAt || /^\W*$|[.:!?–—] \W?$/.test(before);
  if (!capitalByPlace || token.keys.some((key) => key.startsWith('@'))) return true;
  return (
    language === 'en' && commonness(token.plain) === undefined && !/(?:ly|ing|tions?|ity|ness|ment)$/.test(token.plain)
  );
}

/** The long form in a passage bears out an acronym, and the other way round. */
function acronymKeys(token: Token, tokens: Token[]): string[] {
  if (/^\p{Lu}{2,5}[s\d]?$/u.test(token.written.replaceAll('.', '')))
    return [`=${token.plain}`, `=${token.plain.replace(/s$/, '')}`, `^${token.plain.replace(/s$/, '')}`];
  const content = tokens.filter((each) => each.keys.length > 0);
  let [from, to] = [content.indexOf(token), content.indexOf(token)];
  while (content[from - 1]?.capital) from--;
  while (content[to + 1]?.capital) to++;
  return to > from
    ? [
        `^${content
          .slice(from, to + 1)
          .map((each) => each.plain[0])
          .join('')}`,
      ]
    : [];
}

/** "Work breakdown structure (WBS)": the acronym adds nothing to the words before it. */
function isCoined(token: Token, text: string, tokens: Token[]): boolean {
  if (text[token.start - 1] !== '(' || !/^\p{Lu}{2,6}s?$/u.test(token.written)) return false;
  const before = tokens.slice(0, tokens.indexOf(token));
  const letters = token.written.replace(/s$/, '').toLowerCase();
  return [before, before.filter(({ keys }) => keys.length > 0)].some((words) =>
    words
      .map(({ plain }) => plain[0])
      .join('')
      .endsWith(letters),
  );
}

export function readStatement(markdown: string, language: string): Statement {
  const text = plainProse(markdown);
  const english = language === 'en';
  const figures = findClaimFigures(text, english).filter((figure) => !figure.vague);
  const tokens = tokenize(text);
  const labelEndsAt = labelEnd(text, tokens);

  const elements: Element[] = figures.map((figure) => ({ kind: 'figure', figure, weight: FIGURE_WEIGHT }));
  const seen = new Set<string>();
  for (const token of tokens) {
    const month = token.capital && token.start > 0 ? monthKey(token.plain) : undefined;
    const inFigure = figures.some((figure) => token.start < figure.end && token.end > figure.start);
    if (token.keys.length === 0 || inFigure || framing.has(token.plain) || seen.has(token.plain)) continue;
    seen.add(token.plain);
    if (isCoined(token, text, tokens)) continue;
    if (isName(token, text, labelEndsAt, language)) {
      const keys = [...token.keys, ...(month ? [month] : acronymKeys(token, tokens))];
      elements.push({ kind: 'name', token, keys, weight: 1.1 });
    } else if (english || token.plain.length > 3 || !/^[a-z]+$/.test(token.plain)) {
      elements.push({ kind: 'word', token, keys: token.keys, weight: english ? weightOf(token.plain) : 1 });
    }
  }
  return { text, english, elements };
}

/** One letter off in a long name: "Monteal". In a short one it makes another name, as in Iran and Iraq. */
function isMisspelling({ plain }: Token, stated: Token): boolean {
  return (
    stated.capital &&
    stated.plain.length >= 8 &&
    plain.slice(0, 2) === stated.plain.slice(0, 2) &&
    distance(plain, stated.plain) === 1
  );
}

export function has(stretch: Stretch, element: Element): boolean {
  if (element.kind === 'figure') return stretch.figures.some((stated) => agrees(element.figure, stated));
  if (element.keys.some((key) => stretch.keys.has(key))) return true;
  return element.kind === 'name' && stretch.tokens.some((token) => isMisspelling(element.token, token));
}
