import { onOneLine, shorten } from '../../../../base/language/sentences.ts';
import type { PagePicture } from '../../document.ts';
import { isA, many, numberOf, textOf, thingsOf, type Thing } from './json-ld.ts';
import { linesOf } from './lines.ts';
import { findTags, type ParsedPage, type Tag } from './tree.ts';

const PICTURES_PER_ORIGIN = 20;
const URL_CHARS = 2_000;
const DESCRIPTION_CHARS = 200;

type Named = Partial<Record<'url' | 'description' | 'width' | 'height', unknown>>;

function picture(origin: PagePicture['origin'], named: Named, base: string): PagePicture[] {
  const url = typeof named.url === 'string' && named.url.trim() ? URL.parse(named.url, base)?.href : undefined;
  if (!url || !/^https?:/.test(url) || url.length > URL_CHARS) return [];
  const description = shorten(onOneLine(textOf(named.description) ?? ''), DESCRIPTION_CHARS) || undefined;
  const [width, height] = [named.width, named.height].map((size) =>
    textOf(size)?.endsWith('%') ? undefined : numberOf(size),
  );
  return [{ url, origin, description, width, height }];
}

export function picturesOfThing(thing: Thing, all: Thing[], base: string): PagePicture[] {
  return many(thing.image)
    .slice(0, PICTURES_PER_ORIGIN)
    .flatMap((image) => {
      const [given = { url: image }] = thingsOf(image);
      const referred = given['@id'] ? all.find((other) => other['@id'] === given['@id']) : undefined;
      const { contentUrl, url, caption, width, height }: Thing = { ...referred, ...given };
      return picture('data', { url: contentUrl ?? url, description: caption ?? thing.name, width, height }, base);
    });
}

function widestIn(srcset = ''): Named | undefined {
  const parts = srcset.split(/\s+|(?<=\s\d{1,5}w),/);
  return parts
    .flatMap((part, at) => (/^\d+w$/.test(part) ? { url: parts[at - 1], width: Number.parseInt(part) } : []))
    .sort((a, b) => b.width - a.width)[0];
}

function shownIn(tag: Tag, base: string, caption?: string): PagePicture[] {
  return findTags(tag, ({ name }) => name === 'img' || (name === 'figure' && caption === undefined))
    .slice(0, 2 * PICTURES_PER_ORIGIN)
    .flatMap((found) => {
      if (found.name === 'figure') {
        const [line] = findTags(found, ({ name }) => name === 'figcaption').flatMap(linesOf);
        return shownIn(found, base, line?.text ?? '');
      }
      // Lazy loaders keep the real address in a data attribute, and a placeholder in src.
      const { src, srcset, alt, width, height, ...lazy } = found.attributes;
      const url = lazy['data-src'] ?? lazy['data-lazy-src'] ?? lazy['data-original'] ?? src;
      const best = widestIn(lazy['data-srcset'] ?? srcset) ?? { url, width, height };
      return picture('text', { ...best, description: alt || caption }, base);
    });
}

/** Every picture that may show what the page is about, each once. Those of its publisher and authors are left out. */
export function picturesOf({ meta }: ParsedPage, things: Thing[], content: Tag, base: string): PagePicture[] {
  const subjects = things.filter((thing) => !isA(thing, /Organization$|^(?:Person|WebSite)$/));
  const previews = ['og:image', 'twitter:image'].flatMap((name) => {
    const [url, description, width, height] = ['', ':alt', ':width', ':height'].map((part) => meta.get(name + part));
    return picture('preview', { url, description, width, height }, base);
  });
  const groups = [subjects.flatMap((thing) => picturesOfThing(thing, things, base)), previews, shownIn(content, base)];
  const byUrl = new Map<string, PagePicture>();
  for (const found of groups.flatMap((group) => group.slice(0, PICTURES_PER_ORIGIN))) {
    const first = byUrl.get(found.url) ?? found;
    const { width, height } = first.width ? first : found;
    byUrl.set(found.url, { ...first, width, height, description: first.description ?? found.description });
  }
  return [...byUrl.values()];
}
