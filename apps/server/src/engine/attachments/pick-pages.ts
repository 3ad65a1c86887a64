import type { Finding } from '../retrieve/document.ts';
import { labelSizeOf, passageOf, Selection, type Candidate } from '../retrieve/rank/selection.ts';
import type { AttachedFile } from './attachments.ts';
import { likeliest, scorePages, type Page } from './rank-pages.ts';

export type PageFinding = Finding & { page: number; isWhole: boolean };

const BEST_PAGES = 8;
/** Each of the best pages gets this many chunks before any gets the rest of its own. */
const FIRST_CHUNKS = 2;
/** The rest goes to the other pages, since "summarise this" names nothing that the text says. */
const BEST_SHARE = 0.5;
/** Each page is a source, which is sent to the phone and stored. */
const MOST_SAMPLED = 100;

const sizeOf = ({ document, pages }: AttachedFile) => document.text.length + pages.length * labelSizeOf(document);

/** Each file's last page, then by multiples of the golden ratio, which fall evenly however many of them are taken. */
function evenly(pages: Page[]): Page[] {
  const turnOf = ({ file, number }: Page) =>
    (((file.pages.length - number) * 0.618_033_988_75) % 1) * file.pages.length;
  return pages.toSorted((a, b) => turnOf(a) - turnOf(b));
}

/** The first chunk of every page, then the second, and so on. */
function inRounds(pages: Page[], rounds = Infinity): Candidate[] {
  const placed = pages.flatMap(({ chunks }) => [...chunks.slice(0, rounds).entries()]);
  return placed.sort(([a], [b]) => a - b).map(([, chunk]) => chunk);
}

function findingOf({ file, number, chunks }: Page, taken = chunks): PageFinding {
  return { document: file.document, page: number, passage: passageOf(taken), isWhole: taken.length === chunks.length };
}

interface Choice {
  /** The first is what the user or the model asks now. */
  queries: string[];
  maxChars: number;
  /** Leaves out the pages that do not bear on the queries. */
  bestOnly?: boolean;
}

/** Every page if all fit; otherwise short files, the best pages, and an even sample of the others. The best come first. */
export function pickPages(files: AttachedFile[], { queries, maxChars, bestOnly }: Choice): PageFinding[] {
  const pages = scorePages(files, queries);
  const best = likeliest(pages, queries[0] ?? '').slice(0, BEST_PAGES);
  const others = bestOnly ? [] : pages.filter((page) => !best.includes(page));
  if (files.reduce((sum, file) => sum + sizeOf(file), 0) <= maxChars)
    return [...best, ...others].map((page) => findingOf(page));

  const selection = new Selection();
  const leading = new Set(inRounds(pages, 1));
  const fill = (chunks: Candidate[], share: number) =>
    selection.fill(chunks, maxChars * share, (chunk) => (leading.has(chunk) ? labelSizeOf(chunk.of.document) : 0));
  const short = [...best, ...others].filter(({ file }) => sizeOf(file) < (maxChars * BEST_SHARE) / files.length);
  const inFull = [...short, ...best].flatMap(({ chunks }) => chunks);
  fill([...inRounds(best, FIRST_CHUNKS), ...inFull], bestOnly ? 1 : BEST_SHARE);
  fill([...inRounds(evenly(others).slice(0, MOST_SAMPLED)), ...inFull], 1);

  return [...best, ...others]
    .map((page) =>
      findingOf(
        page,
        page.chunks.filter((chunk) => selection.taken.has(chunk)),
      ),
    )
    .filter(({ passage }) => passage);
}
