import type { Source } from '@visual-ai-answer/contract';
import { onOneLine } from '../../base/language/sentences.ts';
import type { Document, Finding } from './document.ts';
import { defused } from './fenced-sources.ts';

/** Citations have three digits at most. */
const HIGHEST_NUMBER = 999;

interface Entry {
  source: Source;
  document?: Document;
  loading?: Promise<Document>;
  /** Its passage is only the snippet on its card, which the model has not been given. */
  isPreview?: boolean;
}

const keyOf = ({ url, page }: Pick<Source, 'url' | 'page'>) => `${page ?? ''} ${url}`;

/** A line shorter than this, such as a closing brace, may rightly come again. */
const DISTINCT_CHARS = 20;

function newLines(passage: string, held: string): string[] {
  let isNew = false;
  return passage
    .split('\n')
    .filter((line) => (isNew = !held.includes(line) || (isNew && line.length < DISTINCT_CHARS)));
}

/**
 * The numbered sources of a thread. A source keeps its number from turn to turn, so an answer's numbers need not
 * start at 1 or follow each other. A passage only grows at its end, so marks in it stay true.
 */
export class SourceList {
  readonly #byKey = new Map<string, Entry>();
  readonly #byNumber = new Map<number, Entry>();
  readonly #listed = new Set<Entry>();
  readonly #onChange: (listed: Source[]) => void;
  #lastNumber = 0;
  #batch?: { hasChanged: boolean };

  constructor(onChange: (listed: Source[]) => void) {
    this.#onChange = onChange;
  }

  /** This answer's sources: those found for it, and the earlier ones that it cites. */
  get listed(): Source[] {
    return Array.from(this.#listed, ({ source }) => source);
  }

  /** Every source of the thread. */
  get known(): Source[] {
    return Array.from(this.#byNumber.values(), ({ source }) => source);
  }

  numbered(n: number): Source | undefined {
    return this.#byNumber.get(n)?.source;
  }

  /** As far as it has been read. A source of an earlier turn has none. */
  documentOf(n: number): Document | undefined {
    return this.#byNumber.get(n)?.document;
  }

  /** Waits for a page that is still loading. */
  async wholeDocumentOf(n: number): Promise<Document | undefined> {
    const entry = this.#byNumber.get(n);
    return entry?.loading ?? entry?.document;
  }

  /** Takes in a source of an earlier turn without listing it, and returns its number in the thread. */
  recall(source: Source): number {
    const entry = this.#entryFor({ ...source, passage: '' }, source.n);
    this.#extend(entry, source.passage);
    return entry.source.n;
  }

  /** Lists results by their snippets, so that their cards show while the pages are read. */
  preview(documents: Document[]): void {
    for (const document of documents) {
      const entry = this.#list({ document, passage: '' });
      if (entry.source.passage) continue;
      entry.source = { ...entry.source, passage: defused(document.snippet ?? '') };
      entry.isPreview = true;
    }
    this.#changed();
  }

  /** Returns the findings as numbered sources, each with just the passage that was found. */
  add(findings: Finding[]): Source[] {
    const added = findings.map((finding) => {
      const entry = this.#list(finding);
      const passage = defused(finding.passage);
      this.#extend(entry, passage);
      return { ...entry.source, passage };
    });
    this.#changed();
    return added;
  }

  /** Lists those of the thread's sources that are not listed yet. */
  cite(numbers: number[]): void {
    const before = this.#listed.size;
    for (const entry of numbers.flatMap((n) => this.#byNumber.get(n) ?? [])) this.#listed.add(entry);
    if (this.#listed.size > before) this.#changed();
  }

  /** Tells of all that `work` adds at its end, since each telling carries every passage. */
  async inOneChange<Value>(work: () => Promise<Value>): Promise<Value> {
    const batch = (this.#batch = { hasChanged: false });
    try {
      return await work();
    } finally {
      this.#batch = undefined;
      if (batch.hasChanged) this.#changed();
    }
  }

  #changed(): void {
    if (this.#batch) this.#batch.hasChanged = true;
    else this.#onChange(this.listed);
  }

  #list({ document, page, loading }: Finding): Entry {
    const { url, date, licence } = document;
    const [title, publisher] = [onOneLine(document.title), onOneLine(document.publisher)];
    const entry = this.#entryFor({ title, url, publisher, date, licence, page, passage: '' });
    entry.source = { ...entry.source, date: entry.source.date ?? date };
    if (document.text || !entry.document?.text) {
      entry.document = document;
      entry.loading = loading?.then((whole) => (entry.document = whole));
    }
    if (!document.isDoubtful) this.#listed.add(entry);
    return entry;
  }

  #entryFor(source: Omit<Source, 'n'>, wantedNumber?: number): Entry {
    const known = this.#byKey.get(keyOf(source));
    if (known) return known;
    const n = wantedNumber && !this.#byNumber.has(wantedNumber) ? wantedNumber : this.#nextNumber();
    const entry = { source: { ...source, n } };
    this.#byKey.set(keyOf(source), entry);
    this.#byNumber.set(n, entry);
    this.#lastNumber = n;
    return entry;
  }

  /** In a thread that has used every number, the oldest source gives up its own. */
  #nextNumber(): number {
    for (let step = 0; step < HIGHEST_NUMBER; step++) {
      const n = ((this.#lastNumber + step) % HIGHEST_NUMBER) + 1;
      if (!this.#byNumber.has(n)) return n;
    }
    const [oldest] = this.known as [Source];
    this.#byKey.delete(keyOf(oldest));
    this.#byNumber.delete(oldest.n);
    return oldest.n;
  }

  #extend(entry: Entry, passage: string): void {
    const held = entry.isPreview ? '' : entry.source.passage;
    const added = held ? newLines(passage, held) : [passage];
    entry.source = { ...entry.source, passage: [held, ...added].filter(Boolean).join('\n') };
    entry.isPreview = false;
  }
}
