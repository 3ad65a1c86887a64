import { isAddress, isCitationList, parseInline, type Reading } from '@visual-ai-answer/contract';
import type { Rewrite } from './line-scanner.ts';

/** Inline code is passed over whole, so that nothing in it is rewritten. */
export const keepCode: Rewrite = (ahead, { ended }) => {
  if (!ahead.startsWith('`')) return undefined;
  const code = /^(`+)(?!`).*?[^`]\1(?!`)/.exec(ahead)?.[0];
  if (!ended && (code ?? ahead) === ahead) return 'undecided';
  const text = code ?? /^`+/.exec(ahead)?.[0] ?? '';
  return { length: text.length, text };
};

const link = /^(!?)\[([^[\]]{0,200})\]\(((?:[^()\s]|\([^()\s]*\))+)(?: "[^"]*")?\)/;
const startOfLink = /^(?:!|!?\[[^[\]]{0,200}(?:\](?:\((?:[^()]|\([^()]*\))*(?:\([^()]*)?)?)?)$/;

/** A picture is reduced to its description, and a link to no listed source to its words and its address. */
export function plainLinks(reading: Reading): Rewrite {
  return (ahead, { ended }) => {
    if (!ended && startOfLink.test(ahead)) return 'undecided';
    const [whole, picture, label = '', target = ''] = link.exec(ahead) ?? [];
    if (!whole || !isAddress(target)) return undefined;
    const shown = (text: string) => ({ length: whole.length, text });
    if (/^\d{1,3}$/.test(label)) return shown(`${picture}[${label}]`);
    if (picture || label === target) return shown(label);
    const isListed = parseInline(whole, reading).some((span) => 'href' in span && span.href);
    return shown(isListed ? whole : `${label} (${target})`);
  };
}

const brackets =
  /^(?:\[\[([^[\]]{1,40})\]\]|\[([^[\]]{1,40})\]|[【［]([^】］]{1,40})[】］]|\((sources?\b[^()]{1,40})\))/i;
const startOfBrackets = /^(?:\[\[?[^[\]]{0,40}\]?|[【［][^】］]{0,40}|\((?:s(?:o[a-z]{0,4})?|source[^()]{0,41})?)$/i;
/** The prompt calls them sources, in whatever language the reply is. */
const label = /\^|sources?:? ?#?|†.*|[[\]]/gi;
const numberList = /^\d{1,3}(?:(?: ?[,;，、–-] ?|,? and )\d{1,3})*$/;
const LONGEST_RANGE = 12;

function numbersIn(list: string): number[] {
  return [...list.matchAll(/(\d+)(?: ?[–-] ?(\d+))?/g)].flatMap(([, from, to = from]) => {
    const length = Number(to) - Number(from) + 1;
    return length < 1 || length > LONGEST_RANGE ? [0] : Array.from({ length }, (_, step) => Number(from) + step);
  });
}

/** Spells `[1, 2]`, `[1-3]`, `【1】`, `[^1]` and `(Source 1)` as `[1][2]`, if there are such sources. */
export function plainCitations(reading: Reading, question: string): Rewrite {
  const isAboutLists = /\[\d+, ?\d/.test(question);
  return (ahead, { before, ended }) => {
    const [whole, doubled, square, ...others] = brackets.exec(ahead) ?? [];
    if (!whole) return !ended && startOfBrackets.test(ahead) ? 'undecided' : undefined;
    const inner = doubled ?? square ?? others.find(Boolean) ?? '';
    const list = inner.replace(label, '').trim();
    const numbers = numberList.test(list) && !/^\[\d+\]$/.test(whole) ? numbersIn(list) : [0];
    const isSource = (n: number) => n > 0 && (reading.sources?.some((source) => source.n === n) ?? true);
    if (!numbers.every(isSource)) return undefined;
    if (whole.startsWith('[') && list === inner) {
      const after = ahead.slice(whole.length);
      if (!ended && /^ ?$/.test(after)) return 'undecided';
      if (isAboutLists || new Set(numbers).size < numbers.length || !isCitationList(before, after)) return undefined;
    }
    return { length: whole.length, text: (/[a-z]$/.test(before) ? ' ' : '') + numbers.map((n) => `[${n}]`).join('') };
  };
}
