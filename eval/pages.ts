import { read } from '../apps/server/src/engine/retrieve/readers/html.ts';
import type { Content } from '../apps/server/src/engine/retrieve/readers/reader.ts';
import { Unreadable } from '../apps/server/src/engine/retrieve/unreadable.ts';
import { mean, median, type Figure, type RunOptions } from '../bench/support/figure.ts';
import { halves, readLines } from './support/data.ts';

export interface RecordedPage {
  url: string;
  type: string;
  title: string;
  html: string;
  /** Before its scripts and styles were removed. */
  originalChars: number;
  text: string;
}

const wordsOf = (text: string) => text.toLowerCase().match(/[\p{L}\p{N}_]+/gu) ?? [];

function wordF1(found: string, wanted: string): number {
  const [ours, theirs] = [wordsOf(found), wordsOf(wanted)];
  const unmatched = Map.groupBy(theirs, (word) => word);
  const shared = ours.filter((word) => unmatched.get(word)?.pop()).length;
  return (2 * shared) / (ours.length + theirs.length || 1);
}

export function contentOf(bytes: Uint8Array, url: string): Content {
  try {
    return read({ bytes, url, type: 'text/html; charset=utf-8' });
  } catch (error) {
    if (error instanceof Unreadable) return { text: '' };
    throw error;
  }
}

function score({ html, url, type, text }: RecordedPage) {
  const bytes = Buffer.from(html);
  const before = process.threadCpuUsage();
  const content = contentOf(bytes, url);
  const { user, system } = process.threadCpuUsage(before);
  return { type, f1: wordF1(content.text, text), cpuMs: (user + system) / 1000 };
}

/** The text that the server reads from WCXB's pages, JSON-LD included, against their main text. */
export async function run(options: RunOptions): Promise<Figure[]> {
  const rows = readLines<RecordedPage>(options, 'web/pages-wcxb.jsonl.gz').slice(0, options.size).map(score);
  const f1Of = (some: typeof rows) => mean(some.map(({ f1 }) => f1));
  const times = rows.map(({ cpuMs }) => cpuMs);
  return [
    { name: `Word F1, ${rows.length} pages`, value: f1Of(rows), target: 0.82, atLeast: true },
    {
      name: 'Word F1, the half that was not tuned on',
      value: f1Of(halves(rows).reported),
      target: 0.82,
      atLeast: true,
    },
    ...Array.from(
      Map.groupBy(rows, ({ type }) => type),
      ([type, some]) => ({ name: `Word F1, ${type} (${some.length})`, value: f1Of(some) }),
    ),
    { name: 'CPU of the reading thread per page, median', value: median(times), unit: 'ms', target: 60 },
    { name: 'CPU of the reading thread per page, worst', value: Math.max(...times), unit: 'ms' },
  ];
}
