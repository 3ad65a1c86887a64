import type { Skill } from './skill.ts';

export const summarize: Skill = {
  label: 'Summarize',
  position: 3,
  purpose: 'The main points of a long text.',
  placeholder: 'Paste an article, your notes or a link, or attach a file',
  resultTitle: 'Summary',
  options: {
    length: {
      label: 'Length',
      choices: {
        medium: 'Use three sentences at most.',
        short: 'Use one or two short sentences.',
        long: 'Use up to eight sentences.',
      },
    },
    format: {
      label: 'Format',
      choices: {
        paragraph: 'Write one paragraph.',
        bullets: 'Write a bulleted list: each sentence on its own line, starting with "- ".',
      },
    },
  },
  reads: true,
  personal: ['language', 'style'],
  refinements: ['Shorter', 'More detail', 'Simpler words'],
  view: 'markdown',
  role: 'You summarize texts, in their own language. Put the main point first, add nothing, and keep names and amounts exact.',
  task: () => 'Summarize this text.',
  temperature: 0.2,
  size: 600,
};
