import type { Photo } from '@visual-ai-answer/contract';

/** A credited picture that evidence named. `url` is on the web, or a `file:` URL inside the pack. */
export type Picture = Photo;

export interface Media {
  /** Returns the picture under its `/media` address at once; the copy is made in the background. */
  adopt: (picture: Picture) => Promise<Photo>;
  /** The same for a bare address, such as a feed item's picture. It is copied when first asked for. */
  addressOf: (url: string) => Promise<string>;
}
