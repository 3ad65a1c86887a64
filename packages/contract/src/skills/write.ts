import type { Skill } from './skill.ts';
import { tone } from './tone.ts';

export const write: Skill = {
  label: 'Write',
  position: 2,
  purpose: 'A first draft from a few words.',
  placeholder: 'What should it say? For example: an email asking my landlord to fix the heating',
  resultTitle: 'Draft',
  options: {
    tone,
    length: {
      label: 'Length',
      choices: {
        medium: 'Unless the brief gives a length, write about 150 words.',
        short: 'Unless the brief gives a length, write about 60 words.',
        long: 'Unless the brief gives a length, write about 400 words.',
      },
    },
  },
  personal: ['units', 'homeTown', 'style'],
  refinements: ['Shorter', 'Warmer', 'More direct'],
  view: 'markdown',
  role: 'You write drafts that are ready to send, in the language of the brief. Invent no facts: put a missing name or date in [square brackets].',
  task: () => 'Write the piece that this brief describes.',
  example: {
    text: 'a note asking my neighbour to water my plants while I am away',
    result: [
      'Hi [Name],',
      'I will be away from [first day] to [last day], and I wondered whether you could water my plants while I am gone.',
      'If that suits you, I will drop off a key before I leave. I would gladly return the favour.',
      'Many thanks,\n[Your name]',
    ].join('\n\n'),
  },
  temperature: 0.7,
  size: 1_200,
};
