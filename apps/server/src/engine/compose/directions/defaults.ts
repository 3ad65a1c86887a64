import { citedNumbers, markdownOf, parseInline, partsOf, plainText, type BlockEvent } from '@visual-ai-answer/contract';
import { SECOND } from '../../../base/time.ts';
import type { Document } from '../../retrieve/document.ts';
import type { Composition } from '../composer.ts';
import type { Content } from '../content.ts';
import { Lookup } from '../lookup.ts';
import { mapOf } from '../map.ts';
import { pinOfPage } from '../maps/pins.ts';
import { mentions } from '../naming.ts';
import type { VisualParts } from '../parts.ts';
import { photoBlockOf, photoNamedIn, photoOfPage } from '../photos/find.ts';
import type { Directions, Layout } from './direction.ts';

/** What nobody asked for is waited for less. */
const DEFAULT_MS = 2.5 * SECOND;
/** With one of these, the model has chosen what the answer shows. */
const choices = new Set(['photo', 'map', 'cards', 'chart', 'help']);

/** What an answer is about. */
interface Topic {
  /** The question and the opening. */
  words: string;
  /** The opening's words in bold. */
  keys: string[];
}

function topicOf({ question }: Composition, { blocks }: Layout): Topic {
  const opening = markdownOf(blocks.slice(0, 1).flatMap(partsOf));
  const keys = parseInline(opening).flatMap((span) => (span.kind === 'words' && span.bold ? span.text : []));
  return { words: `${question}\n${plainText(opening)}`, keys };
}

/**
 * Most pages' pictures are decoration. One is shown unasked only where it is known to be of a thing that the answer
 * names: an article's subject, the recipe or product of a page's data, or what the opening has in bold.
 */
async function photoOfTopic(page: Document, { words, keys }: Topic, lookup: Lookup) {
  if (mentions(words, page.title) && (await lookup.subjectOf(page))) return photoOfPage(page, lookup);
  const items = (page.items ?? []).map(({ name }) => name).filter((name) => mentions(words, name));
  for (const name of [...items.slice(0, 1), ...keys]) {
    const found = await photoNamedIn([page], { name, context: words }, lookup);
    if (found) return found;
  }
  return undefined;
}

async function photoOfSource(n: number, topic: Topic, lookup: Lookup, isWanted = () => true) {
  const page = await lookup.page(n);
  const found = page && isWanted() ? await photoOfTopic(page, topic, lookup) : undefined;
  return isWanted() ? photoBlockOf([found]) : undefined;
}

async function mapOfSource(n: number, { words }: Topic, lookup: Lookup): Promise<Content | undefined> {
  const page = await lookup.page(n);
  const pin = page && (await pinOfPage(page, lookup));
  const earlier = lookup.composition.thread.flatMap(({ blocks }) => blocks).filter((block) => block.type === 'map');
  const isRepeat = earlier.some(({ payload }) => payload.markers.some(({ label }) => label === pin?.label));
  return pin && !isRepeat && mentions(words, pin.label) ? mapOf([pin]) : undefined;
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
  const underOpening = new WeakSet<Composition>();
  return {
    afterOpening(composition, layout) {
      const n = firstCited(composition, layout);
      if (!n) return;
      const lookup = new Lookup(composition, parts, layout.timeUp, DEFAULT_MS);
      underOpening.add(composition);
      // The model may make its choice while the default is looked for. Once shown, the default stays.
      const isWanted = () => !hasCode(layout) && !layout.followed.has('photo');
      layout.show(photoOfSource(n, topicOf(composition, layout), lookup, isWanted));
    },
    atEnd(composition, layout) {
      const n = firstCited(composition, layout);
      if (!n) return;
      const topic = topicOf(composition, layout);
      const lookup = new Lookup(composition, parts, layout.timeUp, DEFAULT_MS);
      if (!underOpening.has(composition)) layout.show(photoOfSource(n, topic, lookup));
      layout.show(mapOfSource(n, topic, lookup));
    },
  };
}

/** With no model: the picture and map of the best source, when the question names its title. */
export async function* bestSourceVisuals(composition: Composition, parts: VisualParts): AsyncGenerator<BlockEvent> {
  const [best] = composition.sources.listed;
  const title = best?.title.replace(/ [-–|] .*/, '');
  if (!best || !title || !mentions(composition.question, title)) return;
  const topic = { words: composition.question, keys: [title] };
  const lookup = new Lookup(composition, parts, composition.signal, DEFAULT_MS);
  const visuals = [photoOfSource(best.n, topic, lookup), mapOfSource(best.n, topic, lookup)];
  for (const result of await Promise.allSettled(visuals)) {
    if (result.status === 'fulfilled' && result.value)
      yield { ...result.value, id: result.value.type, sourceRefs: [best.n] };
  }
}
