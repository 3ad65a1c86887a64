import { hash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { mainPictures } from '../apps/server/src/engine/compose/photos/candidates.ts';
import { looksSame } from '../apps/server/src/engine/media/appearance.ts';
import { reencode } from '../apps/server/src/engine/media/copy.ts';
import { percentOf, type Figure, type RunOptions } from '../bench/support/figure.ts';
import { contentOf, type RecordedPage } from './pages.ts';
import { dataPath, halves, readLines } from './support/data.ts';

const outcomes = {
  content: 'a content picture',
  logo: 'a logo',
  banner: 'a title card or a site’s banner',
  unclear: 'one that its address does not tell',
  unlabelled: 'one with no label yet',
  none: 'no picture',
};

/** A hash of the address of the picture that would be tried first. */
function firstPictureOf({ html, url }: RecordedPage): string | undefined {
  const { title = '', pictures, items } = contentOf(Buffer.from(html), url);
  const [first] = mainPictures({ url, title, publisher: '', date: null, text: '', pictures, items });
  return first && hash('sha256', first.url).slice(0, 8);
}

/** What the filter on bytes costs in real photos. Its threshold was set on these. */
async function packPhotos(options: RunOptions): Promise<Figure[]> {
  const folder = dataPath(options, 'pack/photos');
  const files = readdirSync(folder).slice(0, options.size);
  const seen = await Array.fromAsync(
    files,
    async (file) => (await reencode(readFileSync(join(folder, file)))).appearance,
  );
  const repeats = seen.filter((photo, at) => seen.slice(0, at).some((other) => looksSame(photo.hash, other.hash)));
  return [
    {
      name: `The pack's ${seen.length} photos: taken for photos`,
      value: percentOf(seen, ({ isPhoto }) => isPhoto),
      unit: '%',
    },
    { name: `The pack's ${seen.length} photos: taken for a repeat of another`, value: repeats.length },
  ];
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
  const pages = Object.entries({ All: all, 'Held-out': halves(all).reported }).flatMap(([which, rows]) =>
    Object.entries(outcomes).map(([label, words]) => ({
      name: `${which} ${rows.length} pages: ${words}`,
      value: percentOf(rows, (row) => row === label),
      unit: '%',
    })),
  );
  return [...pages, ...(await packPhotos(options))];
}
