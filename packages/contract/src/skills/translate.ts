import type { Skill } from './skill.ts';

export const translate: Skill = {
  label: 'Translate',
  position: 4,
  purpose: 'From any language, with its layout kept.',
  placeholder: 'Type or paste a text or a link, or attach a file',
  resultTitle: 'Translation',
  translates: true,
  reads: true,
  refinements: ['More formal', 'More casual'],
  view: 'plain',
  role: 'You are a translator. Translate every sentence, and keep line breaks, numbering, names and amounts. Translate a question; never answer it.',
  task: (language) => `Translate this text into ${language}.`,
  temperature: 0.1,
  size: 'line by line',
};
