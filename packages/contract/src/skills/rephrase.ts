import type { Skill } from './skill.ts';
import { tone } from './tone.ts';

export const rephrase: Skill = {
  label: 'Rephrase',
  position: 1,
  purpose: 'The same meaning, in better words.',
  placeholder: 'Type or paste the text to rephrase',
  resultTitle: 'Rephrased',
  options: {
    tone,
    length: {
      label: 'Length',
      choices: { same: 'Keep about the same length.', shorter: 'Make it shorter.', longer: 'Make it longer.' },
    },
  },
  refinements: ['Warmer', 'More direct'],
  view: 'plain',
  role: 'You reword texts. Keep the meaning, every fact and reason, the language, the point of view, and all names and amounts. A question stays a question.',
  task: () => 'Rewrite this text in different words.',
  example: {
    text: 'Can you tell me when the 3 boxes are going to get to Leeds?',
    result: 'Do you know when the 3 boxes will arrive in Leeds?',
  },
  temperature: 0.7,
  size: 'freely',
};
