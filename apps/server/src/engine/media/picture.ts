import type { Photo } from '@visual-ai-answer/contract';

/** A credited picture that evidence named. `url` is on the web, or a `file:` URL inside the pack. */
export type Picture = Photo;

/** A copy in the cache, and what its bytes show. */
export interface Examined extends Pick<Photo, 'url' | 'width' | 'height' | 'isCutOut'> {
  hash: string;
  /** False for a logo, an icon, a banner of text or a tiny picture. */
  isPhoto: boolean;
}

export interface Media {
  /**
   * Copies a picture and looks at it. Undefined when it cannot be had, or too many are waiting.
   * Its `/media` address never redirects to the original.
   */
  examine: (url: string) => Promise<Examined | undefined>;
  /** Returns the picture under its `/media` address at once; the copy is made in the background. */
  adopt: (picture: Picture) => Promise<Photo>;
  /** The same for a bare address, such as a feed item's picture. It is copied when first asked for. */
  addressOf: (url: string) => Promise<string>;
}
