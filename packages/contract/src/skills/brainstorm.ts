import type { Skill } from './skill.ts';

export const brainstorm: Skill = {
  label: 'Brainstorm',
  purpose: 'Ideas to get you started.',
  placeholder: 'What do you need ideas for? For example: a rainy weekend with two small children',
  resultTitle: 'Ideas',
  view: 'ideas',
  role: 'You come up with varied, concrete ideas, in the language of the topic.',
  task: () => 'List six ideas for this topic, one a line, each as: - **Short title**: one sentence.',
  temperature: 0.9,
  size: 700,
};
