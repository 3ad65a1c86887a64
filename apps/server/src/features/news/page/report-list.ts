import { sourceRefsOf, withoutCitations, type Claim, type Source } from '@visual-ai-answer/contract';
import type { Document } from '../../../engine/retrieve/document.ts';
import { onOneLine, splitSentences } from '../../../base/language/sentences.ts';

/** On one line and without footnote marks, a passage cannot pass for another source in the prompt. */
function flatten(text: string): string {
  return onOneLine(withoutCitations(text));
}

/** The numbered sources of one answer, one for each address. A number never changes and a passage only grows. */
export class SourceList {
  #sources: Source[] = [];

  get all(): Source[] {
    return this.#sources;
  }

  /** In characters. */
  get size(): number {
    return this.#sources.reduce(
      (sum, { title, publisher, passage }) => sum + title.length + publisher.length + passage.length,
      0,
    );
  }

  at(url: string): Source | undefined {
    return this.#sources.find((source) => source.url === url);
  }

  numbersOf(urls: string[]): number[] {
    return [...new Set(urls.flatMap((url) => this.at(url)?.n ?? []))];
  }

  citedBy(claims: Claim[]): Source[] {
    return sourceRefsOf(claims).flatMap((n) => this.#sources[n - 1] ?? []);
  }

  /** Adds the passage unless that would take more than `roomChars`. */
  add({ title, url, publisher, date, licence, text }: Document, roomChars = Infinity): void {
    const known = this.at(url);
    const whole = flatten(text);
    const added = known ? splitSentences(whole).filter((sentence) => !known.passage.includes(sentence)) : [whole];
    if (added.join(' ').length + (known ? 0 : title.length + publisher.length) > roomChars) return;
    const passage = [known?.passage ?? [], added].flat().join(' ');
    const source = known ?? {
      n: this.#sources.length + 1,
      title: flatten(title),
      url,
      publisher: flatten(publisher),
      date,
      licence,
    };
    this.#sources = this.#sources.toSpliced(source.n - 1, 1, { ...source, passage });
  }

  /** `shown` with the number of the source at `url`, whose passage must hold `words`. Those are marked. */
  cite(url: string, words: string, shown = flatten(words)): Claim | undefined {
    const source = this.at(url);
    const flat = flatten(words);
    // Words that began in mid-sentence are shown with a capital.
    const starts = [flat, flat.charAt(0).toLowerCase() + flat.slice(1)].map((form) => source?.passage.indexOf(form));
    const start = starts.find((at) => at !== -1) ?? -1;
    if (!source || start < 0) return undefined;
    return {
      text: `${shown} [${source.n}]`,
      support: [{ n: source.n, marks: [[start, start + flat.length]], found: ['wording'] }],
    };
  }
}
