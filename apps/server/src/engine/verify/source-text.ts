import type { Source, Support } from '@visual-ai-answer/contract';
import { detectLanguage } from '../../base/language/detect.ts';
import { monthNames } from '../../base/language/months.ts';
import { sentenceSpans } from '../../base/language/sentences.ts';
import type { Document } from '../retrieve/document.ts';
import type { Evidence } from './compare/overlap.ts';
import { Sentence } from './compare/sentence.ts';

/** What is read of a page, which bounds the time that one claim can take. */
const PAGE_CHARS = 60_000;
/** A run of text with no full stop is read in parts. */
const longestSentence = /\S[^]{0,600}(?=\s|$)|\S{1,600}/g;

/** The first lines tell, at a fraction of the cost. */
export const languageOf = (text: string, usual?: string) => detectLanguage(text.slice(0, 200), usual);

function sentencesOf(text: string, language: string): Sentence[] {
  let previous: Sentence | undefined;
  return sentenceSpans(text)
    .flatMap((span) => span.text.match(longestSentence) ?? [])
    .map((each) => (previous = new Sentence(each, language, previous)));
}

/** A source, read for the check. */
export class SourceText {
  static readonly #read = new WeakMap<Source, SourceText>();
  readonly source: Source;
  readonly language: string;
  readonly passage: Sentence[];
  /** The rest of its page, once a claim has needed it. */
  #rest?: Sentence[];

  static of(source: Source): SourceText {
    let text = SourceText.#read.get(source);
    if (!text) SourceText.#read.set(source, (text = new SourceText(source)));
    return text;
  }

  private constructor(source: Source) {
    this.source = source;
    this.language = languageOf(source.passage);
    this.passage = sentencesOf(source.passage, this.language);
  }

  get sentences(): Sentence[] {
    return [...this.passage, ...(this.#rest ?? [])];
  }

  readPage({ text, pageStarts = [] }: Document): void {
    const { page, passage } = this.source;
    const own = page ? text.slice(pageStarts[page - 1], pageStarts[page]) : text;
    if (own)
      this.#rest ??= sentencesOf(own.slice(0, PAGE_CHARS), this.language).filter(
        (each) => !passage.includes(each.text),
      );
  }

  holds(sentence: Sentence): boolean {
    return this.passage.includes(sentence) || (this.#rest?.includes(sentence) ?? false);
  }

  /** Points to these words: by their place where the passage has them, and otherwise by quoting them. */
  supportOf(quotes: string[], found: Support['found']): Support {
    const { n, passage } = this.source;
    const { inside = [], outside } = Object.groupBy(quotes, (quote) =>
      passage.includes(quote) ? 'inside' : 'outside',
    );
    const marks = inside.map((quote): [number, number] => [
      passage.indexOf(quote),
      passage.indexOf(quote) + quote.length,
    ]);
    return { n, marks, found, ...(outside && { quote: outside.join(' … ') }) };
  }
}

/** Without the day, which would bear out any small number. */
const monthAndYear = (date: string) => `${monthNames[Number(date.slice(5, 7)) - 1] ?? ''} ${date.slice(0, 4)}`;

export function evidenceOf(texts: SourceText[], part: 'passage' | 'sentences'): Evidence {
  const titles = texts.map(({ source }) =>
    [source.title, source.publisher, source.date && monthAndYear(source.date)].filter(Boolean).join('; '),
  );
  return {
    heading: new Sentence(titles.join('; '), texts[0]?.language ?? 'en'),
    sentences: texts.flatMap((text) => text[part]),
  };
}
