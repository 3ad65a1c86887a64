import { partsOf, photosIn, type CaptionedPhoto, type Photo } from '@visual-ai-answer/contract';
import { unlessAborted } from '../../../base/wait.ts';
import { looksSame } from '../../media/appearance.ts';
import { isAllowed, queryOf } from '../../retrieve/query.ts';
import type { Composition } from '../composer.ts';
import type { Lookup } from '../lookup.ts';
import type { VisualParts } from '../parts.ts';
import type { Candidate } from './candidates.ts';

const TRIES = 3;
const PER_ANSWER = { downloads: 40, searches: 8 };

/** The photos that an answer's thread has shown, and what the answer may still spend on more. */
interface Tally {
  shown: Photo[];
  downloads: number;
  searches: number;
}

const tallies = new WeakMap<Composition, Tally>();

export function tallyOf(composition: Composition): Tally {
  const tally = tallies.get(composition) ?? {
    ...PER_ANSWER,
    shown: photosIn(composition.thread.flatMap(({ blocks }) => blocks.flatMap(partsOf))),
  };
  tallies.set(composition, tally);
  return tally;
}

/** Two phones on white have much the same outline, so cut-outs must agree exactly. */
function isRepeat(photo: Photo, other: Photo): boolean {
  if (photo.url === other.url) return true;
  if (!photo.hash || !other.hash) return false;
  return photo.isCutOut ? photo.hash === other.hash : looksSame(photo.hash, other.hash);
}

async function copyOf(
  { url, credit, sourceUrl, vetted }: Candidate,
  { media }: VisualParts,
): Promise<Photo | undefined> {
  if (vetted) return media.adopt(vetted);
  const examined = await media.examine(url);
  if (!examined) return undefined;
  const { isPhoto, ...copy } = examined;
  return isPhoto ? { ...copy, credit, sourceUrl } : undefined;
}

/** The first candidate that loads, is a photo and has not been shown. It then counts as shown. */
export async function firstPhoto(
  candidates: Candidate[],
  { composition, parts, signal }: Lookup,
): Promise<CaptionedPhoto | undefined> {
  if (candidates.length === 0) return undefined;
  const tally = tallyOf(composition);
  const { sites } = queryOf('', { sites: { blocked: composition.sites.blocked } });
  const allowed = candidates.filter(
    ({ url, sourceUrl }, at) =>
      candidates.findIndex((other) => other.url === url) === at && isAllowed(url, sites) && isAllowed(sourceUrl, sites),
  );
  for (const candidate of allowed.slice(0, TRIES)) {
    if (signal.aborted || tally.downloads-- <= 0) break;
    const photo = await unlessAborted(copyOf(candidate, parts), signal).catch(() => undefined);
    if (!photo || tally.shown.some((other) => isRepeat(photo, other))) continue;
    tally.shown.push(photo);
    return { photo, caption: candidate.caption };
  }
  return undefined;
}
