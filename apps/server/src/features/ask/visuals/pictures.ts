import type { Block } from '@visual-ai-answer/contract';
import { bareTitle } from '../../../evidence/library/classify.ts';
import type { Subject } from '../../../evidence/types.ts';
import { shorten } from '../../../text/sentences.ts';
import type { Writing } from '../../answers/writer.ts';
import type { AskParts } from '../parts.ts';
import type { SourceList } from '../source-list.ts';
import { mapOf, pinsOf } from './map.ts';
import { factSentence, type Scene } from './scene.ts';

/** The model's later blocks wait behind the pictures, so a slow credit or fact is given up. */
const PATIENCE_MS = 1500;
const MOST_FACTS = 3;
const MOST_STORIES = 2;

/** What the first sentence says that its subject is: "A 15th-century Inca citadel". */
function captionOf({ description = '' }: Subject): string | undefined {
  const plain = description.replace(/ ?\([^()]*\)/g, '');
  const what = /(?:\b(?:is|was|are|were) |: )(.{8,}?)(?:(?:[,;]|(?<!\.\w)\.) |\.$| (?:who|which|that)\b)/.exec(
    plain,
  )?.[1];
  return what && shorten(what.charAt(0).toUpperCase() + what.slice(1), 60);
}

async function photoOf(subject: Subject, sources: SourceList, { media }: AskParts): Promise<Block | undefined> {
  if (!subject.picture) return undefined;
  const payload = {
    ...(await media.adopt(subject.picture)),
    title: bareTitle(subject.title),
    caption: captionOf(subject),
  };
  return { type: 'photo', id: 'photo', icon: 'image', payload, sourceRefs: sources.numbersOf([subject.url]) };
}

function factsOf({ title, picture, facts: all, factsFrom }: Subject, sources: SourceList): Block | undefined {
  const facts = all.slice(0, MOST_FACTS);
  if (!factsFrom || facts.length === 0) return undefined;
  sources.add({ ...factsFrom, text: facts.map(factSentence).join(' ') });
  return {
    type: 'facts',
    id: 'facts',
    icon: 'info',
    title: picture ? undefined : bareTitle(title),
    payload: { facts },
    sourceRefs: sources.numbersOf([factsFrom.url]),
  };
}

function storiesOf({ findings }: Scene): Block[] {
  const stories = new Map(findings.passages.flatMap(({ story }) => (story ? [[story.id, story] as const] : [])));
  return [...stories.values()]
    .slice(0, MOST_STORIES)
    .map((story) => ({ type: 'story', id: `story-${story.id}`, icon: 'newspaper', payload: story, sourceRefs: [] }));
}

/** Equal for two blocks that show the same. */
function contentOf(block: Block): string | undefined {
  if (block.type === 'photo') return `photo ${block.payload.title}`;
  if (block.type === 'facts') return block.payload.facts.map(factSentence).join();
  if (block.type === 'map') return `map ${block.payload.markers.map(({ label }) => label).join()}`;
  return block.type === 'story' ? block.id : undefined;
}

/** The photo, key facts, map and story cards, without those that the thread has shown already. */
async function picturesOf(scene: Scene, sources: SourceList, writing: Writing, parts: AskParts) {
  const { subjects, shape } = scene;
  const patience = AbortSignal.any([writing.signal, AbortSignal.timeout(PATIENCE_MS)]);
  const pictured = shape === 'comparison' || shape === 'steps' ? undefined : subjects[0];
  const main = pictured && (await parts.evidence.enrich(pictured, patience).catch(() => pictured));
  const pins = pinsOf(scene, parts.places);
  const blocks = [
    main && (await photoOf(main, sources, parts)),
    main && factsOf(main, sources),
    mapOf(pins, sources.numbersOf(pins.flatMap(({ url }) => url ?? []))),
    ...storiesOf(scene),
  ].filter((block) => block !== undefined);

  const shown = new Set(writing.thread.flatMap((answer) => answer.blocks.map(contentOf)));
  return blocks.filter((block) => !shown.has(contentOf(block)) || (block.type === 'map' && shape === 'map'));
}

/** Shows the pictures, and returns a map that was not asked for, which belongs after the detail. */
export async function showPictures(
  scene: Scene,
  sources: SourceList,
  writing: Writing,
  parts: AskParts,
): Promise<Block[]> {
  const blocks = await picturesOf(scene, sources, writing, parts).catch((err: unknown) => {
    parts.platform.log.error({ err }, 'An answer’s pictures failed');
    return [];
  });
  const comesLast = ({ type }: Block) => type === 'map' && scene.shape !== 'map';
  if (blocks.some(({ type }) => type === 'facts')) writing.emit({ type: 'sources', sources: sources.all });
  blocks.filter((block) => !comesLast(block)).forEach(writing.emit);
  return blocks.filter(comesLast);
}
