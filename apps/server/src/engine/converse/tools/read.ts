import { attachmentOf } from '@visual-ai-answer/contract';
import { z } from 'zod';
import { readSources } from '../reading.ts';
import { together } from '../transcript.ts';
import { defineTool } from './tool.ts';

const SOURCES_AT_ONCE = 5;

/** It takes numbers and no address, so that a page cannot have the model send the thread anywhere. */
export const read = defineTool({
  name: 'read',
  description:
    'Reads more of the sources with these numbers, looking for `about`. One marked snippet is still unread: read it if it may hold what you lack.',
  input: z.object({ sources: z.array(z.coerce.number()).min(1), about: z.string().optional() }),
  async run({ sources: numbers, about }, turn, maxChars) {
    const sources = [...new Set(numbers)].flatMap((n) => turn.sources.numbered(n) ?? []).slice(0, SOURCES_AT_ONCE);
    if (sources.length === 0) return { note: 'There is no source with that number.' };
    const { own, web } = Object.groupBy(sources, (source) => (attachmentOf(source) ? 'own' : 'web'));
    const room = own && web ? maxChars / 2 : maxChars;
    const sought = about || turn.request.text;
    const inFiles = {
      urls: own?.map(({ url }) => url),
      pages: about ? [] : own?.map(({ page = 1 }) => page),
      about: sought,
    };
    return together([
      own ? turn.files.readPages(inFiles, room) : {},
      web ? await readSources(web, sought, turn, room) : {},
    ]);
  },
});
