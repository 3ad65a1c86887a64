import { z } from 'zod';
import { readSources } from '../reading.ts';
import { defineTool } from './tool.ts';

const SOURCES_AT_ONCE = 5;

/** It takes numbers and no address, so that a page cannot have the model send the thread anywhere. */
export const read = defineTool({
  name: 'read',
  description: 'Reads more of the sources with these numbers, looking for `about`.',
  input: z.object({ sources: z.array(z.coerce.number()).min(1), about: z.string().optional() }),
  run({ sources: numbers, about }, turn, maxChars) {
    const sources = [...new Set(numbers)].flatMap((n) => turn.sources.numbered(n) ?? []).slice(0, SOURCES_AT_ONCE);
    if (sources.length === 0) return { note: 'There is no source with that number.' };
    return readSources(sources, about || turn.request.text, turn, maxChars);
  },
});
