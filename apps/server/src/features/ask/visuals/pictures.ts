import type { Block } from '@visual-ai-answer/contract';
import { bareTitle } from '../../../evidence/library/classify.ts';
import type { Subject } from '../../../evidence/types.ts';
import { shorten } from '../../../text/sentences.ts';
import type { AskParts } from '../parts.ts';
import type { SourceList } from '../source-list.ts';
import { isPlace, located, mapOf } from './map.ts';
import { factSentence, type Scene } from './scene.ts';

/** The model's later blocks wait behind the pictures, so a slow credit or fact is given up. */
const PATIENCE_MS = 1500;
const MOST_FACTS = 3;
const MOST_STORIES = 2;

/** What the first sentence says that its subject is: "A 15th-century Inca citadel". */
function captionOf({ description = '' }: Subject): string | undefined {
  const plain = description.replace(/ ?\([^()]*\)/g, '');
  const what = /(?:\b(?:is|was|are|were) |: )(.{8,}?)(?:[,.;] |\.$| (?:who|which|that)\b)/.exec(plain)?.[1];
  return what && shorten(what.charAt(0).toUpperCase() + what.slice(1), 60);
}

/** The photo, key facts, map and story cards. */
export async function picturesOf(
  { findings, subjects, shape }: Scene,
  sources: SourceList,
  parts: AskParts,
  signal: AbortSignal,
): Promise<Block[]> {
  const patience = AbortSignal.any([signal, AbortSignal.timeout(PATIENCE_MS)]);
  const known = await Promise.all(
    subjects.slice(0, 3).map((subject) => parts.evidence.enrich(subject, patience).catch(() => subject)),
  );
  const refs = (...each: { url: string }[]) => each.flatMap(({ url }) => sources.at(url)?.n ?? []);
  const blocks: (Block | undefined)[] = [];

  const [main] = known;
  if (main && shape !== 'comparison' && shape !== 'steps') {
    if (main.picture) {
      const photo = await parts.media.adopt(main.picture);
      const payload = {
        ...photo,
        title: bareTitle(main.title),
        caption: captionOf(main),
      };
      blocks.push({ type: 'photo', id: 'photo', icon: 'image', payload, sourceRefs: refs(main) });
    }
    if (main.factsFrom && main.facts.length > 0) {
      const facts = main.facts.slice(0, MOST_FACTS);
      sources.add({ ...main.factsFrom, text: facts.map(factSentence).join(' ') });
      const title = main.picture ? undefined : bareTitle(main.title);
      blocks.push({
        type: 'facts',
        id: 'facts',
        icon: 'info',
        title,
        payload: { facts },
        sourceRefs: refs(main.factsFrom),
      });
    }
  }
  const showsPlaces = shape === 'map' || (main && isPlace(main) && shape !== 'steps' && shape !== 'timeline');
  const placed = showsPlaces ? known.filter(isPlace).map((subject) => located(subject, parts.places)) : [];
  blocks.push(mapOf(placed, refs(...placed)));

  const stories = new Map(findings.passages.flatMap(({ story }) => (story ? [[story.id, story] as const] : [])));
  for (const story of [...stories.values()].slice(0, MOST_STORIES)) {
    blocks.push({ type: 'story', id: `story-${story.id}`, icon: 'newspaper', payload: story, sourceRefs: [] });
  }
  return blocks.filter((block) => block !== undefined);
}
