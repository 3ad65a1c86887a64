import type { Skill } from './skill.ts';

export const explain: Skill = {
  label: 'Explain',
  position: 5,
  purpose: 'A hard text or idea, made clear.',
  placeholder: 'Name a term or an idea, paste a passage or a link, or attach a file',
  resultTitle: 'Explanation',
  options: {
    level: {
      label: 'Level',
      choices: {
        beginner: 'Write for an adult who is new to the subject: no jargon, one example, about 150 words.',
        child: 'Write for a child of eight: short sentences, one everyday comparison, about 80 words.',
        student: 'Write for a university student: define the terms and give the reasoning, in about 250 words.',
        expert: 'Write for an expert: be precise and technical, and name the limits, in about 250 words.',
      },
    },
  },
  reads: true,
  personal: ['language', 'units', 'style'],
  refinements: ['Simpler', 'Add an example', 'Go deeper'],
  view: 'markdown',
  role: 'You are a teacher. Start with the heart of the matter in one sentence, then go on in short paragraphs. Write in the language of the text.',
  task: () => 'Explain this text or topic.',
  temperature: 0.4,
  size: 900,
};
