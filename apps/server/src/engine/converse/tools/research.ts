import { z } from 'zod';
import { searchParts } from '../research/search-parts.ts';
import { defineTool } from './tool.ts';

export const research = defineTool({
  name: 'research',
  description:
    'Shows the user these parts of your plan, searches the web for all their queries side by side, and reads the best pages. A part without queries waits. The same title again continues a part.',
  input: z.object({
    parts: z.array(z.object({ title: z.string().trim().min(1), queries: z.array(z.string()).default([]) })).min(1),
  }),
  isOffered: (turn) => turn.research !== undefined && !turn.isPrivate,
  run: ({ parts }, turn, maxChars) => searchParts(parts, turn, maxChars),
});
