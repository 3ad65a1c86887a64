import type { Skill } from './skill.ts';

export const proofread: Skill = {
  label: 'Proofread',
  position: 6,
  purpose: 'Spelling and grammar, with the last word yours.',
  placeholder: 'Type or paste the text to check',
  resultTitle: 'Corrections',
  view: 'edits',
  role: 'You are a proofreader. Change as little as you can. Keep the language, line breaks, lists, names and amounts. Return a correct text unchanged.',
  task: () => 'Correct the spelling, grammar and punctuation of this text.',
  example: {
    text: 'Did you got my mesage? Their is 12 seat left on the train to Ghent.',
    result: 'Did you get my message? There are 12 seats left on the train to Ghent.',
  },
  temperature: 0,
  size: 'line by line',
};
