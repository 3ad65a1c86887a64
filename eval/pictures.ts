import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { mainPictures } from '../apps/server/src/engine/compose/photos/candidates.ts';
import { percentOf, type Figure, type RunOptions } from '../bench/support/figure.ts';
import { contentOf, type RecordedPage } from './pages.ts';
import { halves, readLines } from './support/data.ts';

const outcomes = {
  content: 'a content picture',
  logo: 'a logo',
  banner: 'a title card or a site’s banner',
  unclear: 'one that its address does not tell',
  unlabelled: 'one with no label yet',
  none: 'no picture',
};

/** A hash of the address of the picture that would be tried first. */
export function firstPictureOf({ html, url }: RecordedPage): string | undefined {
  const { title = '', pictures, items } = contentOf(Buffer.from(html), url);
  const [first] = mainPictures({ url, title, publisher: '', date: null, text: '', pictures, items });
  return first && hash('sha256', first.url).slice(0, 8);
}

/** The filter on markup alone, since WCXB has no picture's bytes. Model-labelled, by address and alternative text. */
export async function run(options: RunOptions): Promise<Figure[]> {
  const labels = readFileSync(join(import.meta.dirname, 'pictures/labels.txt'), 'utf8').split('\n');
  const labelOf = (key?: string) =>
    key ? (labels.find((line) => line.includes(key))?.split(':')[0] ?? 'unlabelled') : 'none';
  const all = readLines<RecordedPage>(options, 'web/pages-wcxb.jsonl.gz')
    .slice(0, options.size)
    .map(firstPictureOf)
    .map(labelOf);
  return Object.entries({ All: all, 'Held-out': halves(all).reported }).flatMap(([which, rows]) =>
    Object.entries(outcomes).map(([label, words]) => ({
      name: `${which} ${rows.length} pages: ${words}`,
      value: percentOf(rows, (row) => row === label),
      unit: '%',
    })),
  );
}
