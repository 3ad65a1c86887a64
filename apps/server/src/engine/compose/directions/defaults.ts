import { citedNumbers, markdownOf, partsOf, type BlockEvent } from '@visual-ai-answer/contract';
import { nameKey } from '../../../base/language/words.ts';
import { SECOND } from '../../../base/time.ts';
import { withoutQualifier } from '../../places/names.ts';
import type { Composition } from '../composer.ts';
import type { Content } from '../content.ts';
import { Lookup } from '../lookup.ts';
import { mapOf } from '../map.ts';
import { pinOfPage } from '../maps/pins.ts';
import type { VisualParts } from '../parts.ts';
import { photoBlockOf, photoOfPage, photoStandIn } from '../photos/find.ts';
import type { Directions, Layout } from './direction.ts';

/** What nobody asked for is waited for less. */
const DEFAULT_MS = 2.5 * SECOND;
/** With one of these, the model has chosen what the answer shows. */
const choices = new Set(['photo', 'map', 'cards', 'chart', 'help']);

async function photoOfSource(n: number, lookup: Lookup, isWanted = () => true): Promise<Content | undefined> {
  const page = await lookup.page(n);
  const found = page && isWanted() ? await photoOfPage(page, lookup) : undefined;
  return isWanted() ? photoBlockOf([found]) : undefined;
}

async function mapOfSource(n: number, lookup: Lookup): Promise<Content | undefined> {
  const page = await lookup.page(n);
  const pin = page && (await pinOfPage(page, lookup));
  const earlier = lookup.composition.thread.flatMap(({ blocks }) => blocks).filter((block) => block.type === 'map');
  const isRepeat = earlier.some(({ payload }) => payload.markers.some(({ label }) => label === pin?.label));
  return pin && !isRepeat ? mapOf([pin]) : undefined;
}

const hasCode = ({ written }: Layout) => /`|~~~/.test(written());

/** A source that only an earlier turn found has had its chance to be shown. */
function firstCited({ isPrivate, sources }: Composition, layout: Layout): number | undefined {
  if (isPrivate || !choices.isDisjointFrom(layout.followed) || hasCode(layout)) return undefined;
  const citing = layout.blocks.find(({ sourceRefs }) => sourceRefs.length > 0);
  const n = citing && citedNumbers(markdownOf(partsOf(citing)))[0];
  return n && sources.documentOf(n) ? n : undefined;
}

/** With no direction: the picture of the first source cited, under the opening, and at the end its map. */
export function defaults(parts: VisualParts): Omit<Directions, 'named'> {
  const underOpening = new WeakMap<Composition, { lookup: Lookup; withdraw: () => void }>();
  return {
    afterOpening(composition, layout) {
      const n = firstCited(composition, layout);
      if (!n) return;
      const lookup = new Lookup(composition, parts, layout.timeUp, DEFAULT_MS);
      const photo = photoOfSource(n, lookup, () => !hasCode(layout) && !layout.followed.has('photo'));
      underOpening.set(composition, { lookup, ...layout.show(photo, photoStandIn) });
    },
    atEnd(composition, layout) {
      // The model may make its choice of photo, or of none, only after the default has been placed.
      if (layout.followed.has('photo')) underOpening.get(composition)?.withdraw();
      const n = firstCited(composition, layout);
      if (!n) return;
      const lookup = underOpening.get(composition)?.lookup ?? new Lookup(composition, parts, layout.timeUp, DEFAULT_MS);
      if (!underOpening.has(composition)) layout.show(photoOfSource(n, lookup));
      layout.show(mapOfSource(n, lookup));
    },
  };
}

/** With no model: the picture and map of the best source, when the question names its title. */
export async function* bestSourceVisuals(composition: Composition, parts: VisualParts): AsyncGenerator<BlockEvent> {
  const [best] = composition.sources.listed;
  const title = best && nameKey(withoutQualifier(best.title.replace(/ [-–|] .*/, '')));
  if (!title || !` ${nameKey(composition.question)} `.includes(` ${title} `)) return;
  const lookup = new Lookup(composition, parts, composition.signal, DEFAULT_MS);
  for (const result of await Promise.allSettled([photoOfSource(best.n, lookup), mapOfSource(best.n, lookup)])) {
    if (result.status === 'fulfilled' && result.value)
      yield { ...result.value, id: result.value.type, sourceRefs: [best.n] };
  }
}
