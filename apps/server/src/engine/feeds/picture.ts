import { decodeHTML } from 'entities';
import type { Image, Item } from './formats.ts';
import { webAddress } from './links.ts';

const SMALLEST_WIDTH = 50;
/** Wider pictures only cost more to copy. */
const AMPLE_WIDTH = 1000;
const tracker = /\/(?:tracking|pixel|emoji)\/|[/_-](?:pixel|spacer|blank)\.(?:gif|png)|feedburner\.com|\.svg(?:\?|$)/i;

function imagesIn(html = ''): Image[] {
  return Array.from(html.matchAll(/<img\b[^<>]{0,4000}>/gi), ([tag]) => ({
    url: decodeHTML(/\ssrc\s?=\s?(["']?)([^"'\s>]+)\1/i.exec(tag)?.[2] ?? ''),
    width: Number(/\swidth\s?=\s?["']?(\d+)(?![\d%])/i.exec(tag)?.[1]) || undefined,
  }));
}

/** The BBC's feeds name a thumbnail 240 px wide, and its image service takes the width from the address. */
function enlarged(url: string): string {
  return url.replace(/^(https:\/\/ichef\.bbci\.co\.uk\/ace\/standard)\/240\//, '$1/976/');
}

/** The largest of the pictures that the item declares, or else the first in its HTML. */
export function pictureOf({ images, description, content }: Item, base: string): string | null {
  const usable = (candidates: Image[]) =>
    candidates.flatMap(({ url, width = AMPLE_WIDTH / 2 }) => {
      const address = webAddress(url, base);
      const shows = address && width >= SMALLEST_WIDTH && !tracker.test(address);
      return shows ? { address, width: Math.min(width, AMPLE_WIDTH) } : [];
    });
  const best =
    usable(images).sort((a, b) => b.width - a.width)[0] ?? usable([description, content].flatMap(imagesIn))[0];
  return best ? enlarged(best.address) : null;
}
