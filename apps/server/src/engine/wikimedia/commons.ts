import type { Photo } from '@visual-ai-answer/contract';
import { z } from 'zod';
import { plainText } from '../../base/language/html.ts';
import { shorten } from '../../base/language/sentences.ts';
import type { Wikimedia } from './client.ts';
import { inGroupsOf, pagesReply } from './pages.ts';

export interface CommonsPicture extends Photo {
  author: string;
  licence: string;
}

const field = z
  .object({ value: z.unknown() })
  .transform(({ value }) => plainText(String(value)))
  .optional();

const imageInfo = z.object({
  url: z.string().optional(),
  width: z.number().optional(),
  height: z.number().optional(),
  thumburl: z.string().optional(),
  thumberror: z.string().optional(),
  thumbwidth: z.number().optional(),
  thumbheight: z.number().optional(),
  descriptionurl: z.string().optional(),
  extmetadata: z.object({ Artist: field, Attribution: field, LicenseShortName: field, NonFree: field }).catch({}),
});

const reply = pagesReply(z.object({ title: z.string(), imageinfo: z.array(imageInfo).optional() }));

export function creditLine(author: string, licence: string): string {
  return `${shorten(author, 80)}, ${licence}`;
}

function toPicture(info: z.infer<typeof imageInfo>): CommonsPicture | undefined {
  const { Artist, Attribution, LicenseShortName: licence, NonFree } = info.extmetadata;
  const needsNoAuthor = /public domain|^pd\b|cc0/i.test(licence ?? '');
  const author = Artist || Attribution || (needsNoAuthor ? 'Unknown author' : undefined);
  // A file that cannot be scaled is usually too large to load.
  const url = info.thumberror ? undefined : (info.thumburl ?? info.url);
  const width = info.thumbwidth ?? info.width;
  const height = info.thumbheight ?? info.height;
  if (!author || !licence || NonFree === 'true' || !url || !width || !height || !info.descriptionurl) return undefined;
  return { url, width, height, author, licence, credit: creditLine(author, licence), sourceUrl: info.descriptionurl };
}

/** Pictures by the file names given (without "File:"). One that is missing, non-free or lacks a credit is left out. */
export async function commonsPictures(wikimedia: Wikimedia, fileNames: string[], signal?: AbortSignal) {
  const pictures = new Map<string, CommonsPicture>();
  if (!wikimedia.has('commons')) return pictures;
  for (const names of inGroupsOf(50, [...new Set(fileNames)])) {
    const params = {
      prop: 'imageinfo',
      iiprop: 'url|size|extmetadata',
      iiextmetadatafilter: 'Artist|Attribution|LicenseShortName|NonFree',
      // One of the few widths that Wikimedia serves.
      iiurlwidth: 960,
      redirects: 1,
      titles: names.map((name) => `File:${name.replaceAll('_', ' ')}`).join('|'),
    };
    const { pages, titleOf } = await wikimedia.request({ site: 'commons' }, params, reply, signal);
    for (const name of names) {
      const title = titleOf(`File:${name.replaceAll('_', ' ')}`);
      const info = pages.find((page) => page.title === title)?.imageinfo?.[0];
      const picture = info && toPicture(info);
      if (picture) pictures.set(name, picture);
    }
  }
  return pictures;
}
