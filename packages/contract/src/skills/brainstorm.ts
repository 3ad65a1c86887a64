import type { Skill } from './skill.ts';

export const brainstorm: Skill = {
  label: 'Brainstorm',
  position: 7,
  purpose: 'Ideas to get you started.',
  placeholder: 'What do you need ideas for? For example: a rainy weekend with two small children',
  resultTitle: 'Ideas',
  personal: ['language', 'units', 'homeTown', 'style'],
  refinements: ['Bolder', 'More practical'],
  view: 'ideas',
  role: 'You come up with varied, concrete ideas, in the language of the topic.',
  task: () => 'List six ideas for this topic, each as a bullet with a bold title and one sentence.',
  example: {
    text: 'using up old bread',
    result: [
      '- **Croutons**: Fry cubes in olive oil and scatter them over soup.',
      '- **Bread pudding**: Bake slices in custard with raisins.',
      '- **Panzanella**: Toss chunks with ripe tomatoes and vinegar.',
      '- **Crumbs**: Grind it and freeze it for coating fish.',
      '- **French toast**: Soak slices in egg and fry them for breakfast.',
      '- **Thicker soup**: Blend a crust into gazpacho.',
    ].join('\n'),
  },
  temperature: 0.8,
  size: 700,
};
