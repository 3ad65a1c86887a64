import { z } from 'zod';
import { defineTool } from './tool.ts';

const PAGES_AT_ONCE = 8;

export const readPages = defineTool({
  name: 'read_pages',
  description:
    'Reads more of the attached files: the pages with these numbers, or else those that hold the words in `about`, which must be in the language of the file.',
  input: z.object({ pages: z.array(z.coerce.number()).optional(), about: z.string().optional() }),
  isOffered: ({ files }) => files.arePartlyRead,
  run(input, turn, maxChars) {
    const pages = [...new Set(input.pages)].slice(0, PAGES_AT_ONCE);
    const about = input.about || turn.request.text;
    const endStep = turn.startStep('read', pages.length > 0 ? `p. ${pages.join(', ')}` : `about ${about}`, 'reading');
    const evidence = turn.files.readPages({ pages, about }, maxChars);
    endStep({ status: 'done', pages: evidence.sources?.length });
    return evidence;
  },
});

export const readAll = defineTool({
  name: 'read_all',
  description:
    'Reads every page of the attached files and returns notes for `task`. Call it before you summarise, review, list or count over a whole file.',
  input: z.object({ task: z.string().optional() }),
  isOffered: ({ files, parts }) => files.arePartlyRead && !parts.model.isSlow,
  run: ({ task }, { files, request }) => files.readAll(task || request.text || 'Summarise it.'),
});
