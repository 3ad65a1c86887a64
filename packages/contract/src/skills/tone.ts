import type { SkillOption } from './skill.ts';

export const tone: SkillOption = {
  label: 'Tone',
  choices: {
    natural: 'Sound clear and natural.',
    formal: 'Use a formal, professional tone.',
    friendly: 'Use a warm, friendly tone.',
    casual: 'Use a relaxed, casual tone.',
    confident: 'Use a direct, confident tone.',
    simple: 'Use simple words and short sentences.',
  },
};
