import { proseOf, renumberCitations, type ProseRun, type Span } from '@visual-ai-answer/contract';
import { onOneLine, sentenceSpans } from '../../base/language/sentences.ts';
import { isWithin, type Extent } from './compare/sentence.ts';
import type { Statement } from './types.ts';

/** A statement and its place in a Markdown text. */
export type Written = Extent & Pick<Statement, 'words' | 'cited' | 'isAdvice'>;

const CLAUSE_WORDS = 4;
const blankToFill = /\[\p{L}[^\]]{2,60}\]/u;
const wordCount = (text: string) => text.match(/[\p{L}\d]{2,}/gu)?.length ?? 0;

/** Code lends its words but has no figures or names, and a formula or an address has neither. */
function wordsOf(span: Span, { start, end }: Extent): string {
  if (span.kind === 'code') return span.text.toLowerCase().replace(/\P{L}+/gu, ' ');
  return span.kind === 'words' ? span.text.slice(Math.max(0, start - span.start), end - span.start) : '';
}

/** Where the run's statements end: with a sentence and the citations after it, or at a citation between two clauses. */
function endsIn(markdown: string, { start, end, spans }: ProseRun): number[] {
  const characters = markdown.slice(start, end).split('');
  for (const span of spans) {
    if (span.kind !== 'words' && span.kind !== 'citation') characters.fill('X', span.start - start, span.end - start);
  }
  const text = characters.join('');
  return sentenceSpans(text).flatMap((sentence) => {
    const clauseEnds = Array.from(sentence.text.matchAll(/(?: ?\[\d{1,3}\])+[,;，；]?/g)).flatMap(
      ({ 0: citations, index }) => {
        const [head, rest] = [sentence.text.slice(0, index), sentence.text.slice(index + citations.length)];
        const isClause = wordCount(head) >= CLAUSE_WORDS && wordCount(rest) >= CLAUSE_WORDS;
        return isClause ? sentence.start + index + citations.length : [];
      },
    );
    const trailing = /^(?: ?\[\d{1,3}\])*/.exec(text.slice(sentence.end, sentence.end + 60))?.[0] ?? '';
    return [...clauseEnds, sentence.end + trailing.length].map((at) => start + at);
  });
}

export function statementsIn(markdown: string): Written[] {
  return proseOf(markdown).flatMap((run) => {
    const marker = markdown.slice(markdown.lastIndexOf('\n', run.start) + 1, run.start);
    return endsIn(markdown, run).flatMap((end, at, ends) => {
      const from = ends[at - 1] ?? run.start;
      const place = { start: end - markdown.slice(from, end).trimStart().length, end };
      const spans = run.spans.filter((span) => isWithin(span, place) || isWithin(place, span));
      const words = onOneLine(spans.map((span) => wordsOf(span, place)).join('')).replace(/ (?=[.,](?: |$))/g, '');
      const cited = [...new Set(spans.flatMap((span) => (span.kind === 'citation' ? span.n : [])))];
      const isAdvice =
        run.kind !== 'paragraph' ||
        /[>\d]/.test(marker) ||
        blankToFill.test(words) ||
        spans.some(({ kind }) => kind === 'code' || kind === 'math');
      return end > from && /[\p{L}\p{N}]/u.test(words) ? { ...place, words, cited, isAdvice } : [];
    });
  });
}

/** A statement's Markdown with just these citations. Those that it has stay where they are. */
export function citing(markdown: string, had: number[], numbers: number[]): string {
  const added = numbers.filter((n) => !had.includes(n));
  // A new citation takes the place of one that goes.
  const text = renumberCitations(markdown, (n) => (numbers.includes(n) ? n : added.shift()));
  if (added.length === 0) return text;
  return `${text}${/[.,;!。！\]]$/.test(text) ? '' : ' '}${added.map((n) => `[${n}]`).join('')}`;
}
