import type { Document } from '../document.ts';
import { lineAt, type Chunks } from './chunks.ts';
import { relevance } from './relevance.ts';

export interface Chunked {
  document: Document;
  chunks: Chunks;
}

export interface Candidate {
  of: Chunked;
  /** Its place among its document's chunks. */
  at: number;
  score: number;
}

/** A source's number, date and punctuation in the prompt. */
const LABEL_CHARS = 24;
/** So many chunks in a row that are too long for what is left mean that the room is full. */
const MISFITS = 20;
export const GAP = '\n…\n';

export const labelSizeOf = ({ title, publisher }: Document) => title.length + publisher.length + LABEL_CHARS;

/** Every chunk of the documents, in their order, scored against the queries. */
export function candidatesOf(documents: Chunked[], queries: string[]): Candidate[] {
  const scores = relevance(
    documents.map(({ chunks }) => chunks),
    queries,
  );
  return documents.flatMap((of, index) => Array.from(scores[index] ?? [], (score, at) => ({ of, at, score })));
}

export const startOf = ({ of, at }: Candidate) => of.chunks.starts[at] ?? 0;

function textOf(chunk: Candidate): string {
  return chunk.of.document.text.slice(startOf(chunk), chunk.of.chunks.starts[chunk.at + 1]);
}

/** The heading or table header that the chunk stands under, unless it lies before `after`. */
function headingOf(chunk: Candidate, after = 0): string {
  const start = chunk.of.chunks.headings[chunk.at] ?? -1;
  return start >= after && start < startOf(chunk) ? `${lineAt(chunk.of.document.text, start)}\n` : '';
}

/** Chunks of one document as a passage: in its order, with the gaps marked. */
export function passageOf(chunks: Candidate[]): string {
  let passage = '';
  let end = 0;
  for (const chunk of chunks.toSorted((a, b) => a.at - b.at)) {
    if (startOf(chunk) > end) passage = (passage && passage.trimEnd() + GAP) + headingOf(chunk, end);
    passage += textOf(chunk);
    end = chunk.of.chunks.starts[chunk.at + 1] ?? 0;
  }
  return passage.trim();
}

/** Fills a number of characters with chunks. Words that several pages share are taken once. */
export class Selection {
  readonly taken = new Set<Candidate>();
  readonly #texts = new Map<string, Chunked>();
  readonly #headings = new Set<string>();
  #size = 0;

  /** Takes chunks in the order given until all that is taken, now and before, makes `maxChars`. */
  fill(chunks: Iterable<Candidate>, maxChars: number, extraSizeOf: (chunk: Candidate) => number = () => 0): void {
    let misfits = 0;
    for (const chunk of chunks) {
      const text = textOf(chunk).trim();
      if (this.taken.has(chunk) || (this.#texts.get(text) ?? chunk.of) !== chunk.of) continue;
      const heading = `${chunk.of.document.url} ${chunk.of.chunks.headings[chunk.at]}`;
      const headingSize = this.#headings.has(heading) ? 0 : headingOf(chunk).length;
      const size = textOf(chunk).length + headingSize + GAP.length + extraSizeOf(chunk);
      if (this.#size + size > maxChars) {
        if (++misfits > MISFITS) return;
        continue;
      }
      this.#size += size;
      this.#headings.add(heading);
      this.#texts.set(text, chunk.of);
      this.taken.add(chunk);
    }
  }

  of(document: Chunked): Candidate[] {
    return [...this.taken].filter(({ of }) => of === document);
  }
}
