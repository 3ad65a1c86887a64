import {
  citedNumbers,
  openingBlockId,
  plainInline,
  reviseBlock,
  sourceRefsOf,
  withoutCitations,
  type Block,
  type Claim,
  type TextPlace,
} from '@visual-ai-answer/contract';
import { findFigures } from '../../base/language/figures/figures.ts';
import { statesUnbackedDose } from './doses/guard.ts';
import { languageOf } from './source-text.ts';
import { citing, statementsIn, type Written } from './statements.ts';
import type { Grounds, Statement, Verdict } from './types.ts';

const LEAD_REACH_CHARS = 1500;
const CONTEXT_CHARS = 160;

export interface Entry {
  statement: Statement;
  written: Written;
  /** Missing for what is no claim. */
  verdict?: Verdict;
}

/** A bare number takes the unit that its row or column gives, as in "Distance (million km)". */
function withUnit(words: string, labels: string[]): string {
  if (/\p{L}/u.test(words)) return words;
  const withUnits = labels
    .flatMap((label) => /\((?:in )?([^()]+)\)$/.exec(label)?.[1] ?? [])
    .map((unit) => `${words} ${unit}`);
  return withUnits.find((text) => findFigures(text).at(-1)?.end === text.length) ?? words;
}

/** The line with a colon that a list's item stands under. */
function leadInto(before: string): string | undefined {
  const lines = before.slice(-LEAD_REACH_CHARS).split('\n');
  const lead = lines.findLast((line) => !/^\s*(?:[-*+] |\d+[.)] |$)/.test(line));
  return lead && /[:：]\**$/.test(withoutCitations(lead)) ? lead : undefined;
}

/** A clause or a pronoun means little without the rest of its line. */
function inContext(text: string, { start, end, words }: Written): string {
  const before = /[^\n]*$/.exec(text.slice(Math.max(0, start - CONTEXT_CHARS), start))?.[0] ?? '';
  const [rest = ''] = /[.!?。！？।]$/.test(words) ? [] : text.slice(end, end + CONTEXT_CHARS).split('\n');
  return /\p{L}/u.test(before + rest) ? `${before}«${text.slice(start, end)}»${rest}` : text.slice(start, end);
}

/** A source's words are shown beside the answer, so they may no more give a dose than the answer may. */
function claimOf(text: string, { support, unfound, conflict, isDerived }: Verdict, grounds: Grounds): Claim {
  const isSafe = (quote = '') => !statesUnbackedDose(quote, grounds);
  return {
    text,
    support: support.map(({ quote, ...rest }) => (quote && isSafe(quote) ? { ...rest, quote } : rest)),
    ...(unfound && { unfound }),
    ...(isDerived && { isDerived }),
    ...(conflict && isSafe(conflict.quote) && { conflict }),
  };
}

/** The statements of a block that a model wrote, and the block as their verdicts leave it. */
export class CheckedBlock {
  readonly draft: Block;
  readonly language: string;
  /** For each text that the block offers, in the order in which it does. */
  readonly #entries: Entry[][];

  /** `lastWords` end the block before, and may lead into this one. */
  constructor(draft: Block, question: string, usualLanguage: string, lastWords = '') {
    const texts: [string, TextPlace][] = [];
    reviseBlock(draft, (text, place = {}) => (texts.push([text, place]), text));
    const language = languageOf(texts.map(([text]) => text).join(' '), usualLanguage);
    const found = texts.map(([text]) => statementsIn(text));
    // A block may cite as a whole, with no number in its texts or their labels.
    const citesInside =
      found.flat().some(({ cited }) => cited.length > 0) ||
      texts.some(([, { labels = [] }]) => citedNumbers(labels.join(' ')).length > 0);
    const blockCited = citesInside ? [] : draft.sourceRefs;

    this.draft = draft;
    this.language = language;
    this.#entries = texts.map(([text, { date, labels = [], isAdvice }], at) =>
      (found[at] ?? []).map((written) => {
        const plainLabels = labels.map((label) => plainInline(label));
        // A date is said of its entry's first sentence.
        const dated = written.start === 0 ? date : undefined;
        const words = [dated && plainInline(dated), withUnit(written.words, plainLabels)].filter(Boolean).join(': ');
        const cited =
          [written.cited, citedNumbers(labels.join(' ')), blockCited].find(({ length }) => length > 0) ?? [];
        const about = draft.id === openingBlockId && written.start === 0 ? question : plainLabels.join(', ');
        const asRead = [
          draft.title,
          leadInto(`${lastWords}\n${text.slice(0, written.start)}`),
          date,
          inContext(text, written),
        ]
          .flatMap((part) => (part ? withoutCitations(part).replace(/[:：]$/, '') : []))
          .join(': ');
        return {
          written,
          statement: {
            words,
            asRead,
            cited,
            isCitedByLabel: cited !== written.cited,
            about,
            language,
            isAdvice: isAdvice ?? written.isAdvice,
          },
        };
      }),
    );
  }

  get entries(): Entry[] {
    return this.#entries.flat();
  }

  marked(grounds: Grounds, shown: (entry: Entry) => Verdict | undefined): Block {
    const claims: Claim[] = [];
    const entries = this.#entries.values();
    const block = reviseBlock(this.draft, (markdown, { date, labels = [] } = {}) => {
      const allLabels = [date ?? '', ...labels].filter(Boolean);
      let [revised, from] = ['', 0];
      for (const entry of entries.next().value ?? []) {
        const [{ written }, verdict] = [entry, shown(entry)];
        const numbers = verdict?.support.map(({ n }) => n) ?? [];
        const text = citing(markdown.slice(written.start, written.end), written.cited, numbers);
        if (verdict)
          claims.push({ ...claimOf(text, verdict, grounds), ...(allLabels.length > 0 && { labels: allLabels }) });
        revised += markdown.slice(from, written.start) + text;
        from = written.end;
      }
      return revised + markdown.slice(from);
    });
    return { ...block, growing: undefined, language: this.language, claims, sourceRefs: sourceRefsOf(claims) };
  }
}
