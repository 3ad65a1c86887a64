import type { Reader } from './reader.ts';

/** The first that matches reads the file. */
export const readers: Reader[] = [
  { types: /^text\/html$|^application\/xhtml\+xml$/, isQuick: true, load: () => import('./html.ts') },
  { types: /^application\/(?:x-)?pdf$/, load: () => import('./pdf.ts') },
  { types: /wordprocessingml\.document$/, load: () => import('./docx.ts') },
  { types: /^text\/(?:csv|tab-separated-values)$/, isQuick: true, load: () => import('./csv.ts') },
  {
    types: /^text\/|^application\/(?:.+\+)?(?:json|xml|yaml|javascript)$/,
    isQuick: true,
    load: () => import('./text.ts'),
  },
];

export const mediaTypeOf = (contentType: string) => (contentType.split(/[;,]/)[0] ?? '').trim().toLowerCase();

export function readerFor(contentType: string): Reader | undefined {
  return readers.find(({ types }) => types.test(mediaTypeOf(contentType)));
}
