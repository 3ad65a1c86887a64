import { z } from 'zod';
import { lookUpWord } from '../defining.ts';
import { defineTool } from './tool.ts';

export const define = defineTool({
  name: 'define',
  description: 'Gives an English word’s dictionary meanings and synonyms.',
  input: z.object({ word: z.string().max(80) }),
  async run({ word }, turn, maxChars) {
    const endStep = turn.startStep('define', word);
    const evidence = await lookUpWord(word, turn, maxChars);
    endStep({ status: 'done' });
    return evidence;
  },
});
