/** The form that suits a question's answer best, beyond a plain sentence. */
export type Shape = 'steps' | 'comparison' | 'timeline' | 'map' | 'plain';

const cues: [Shape, RegExp][] = [
  [
    'steps',
    /\bhow (?:to|(?:do|can|should|would) (?:i|you|we|one))\b(?! (?:say|spell|pronounce)\b)|\b(?:steps|step.by.step|recipe|instructions|teach me|walk me through|best way to)\b|\bc[oó]mo (?:se )?(?:hac|prepar|cambi|faz)|\bcomment (?:faire|préparer|changer)|\bwie (?:mache|koche|wechsle)/,
  ],
  [
    'comparison',
    /\b(?:vs|versus|compared?|comparison|differences?|differ|diferencias?|différences?|unterschiede?)\b|\b(?:which|who)\b.*\bor\b|\bor\b.*\bwhich\b|\b(?:\w+er|more \w+|less \w+) than\b|\b(?:\w+er|more|less)\b.*\w or \w|^(?:the )?\w+(?: \w+)? or (?:the )?\w+(?: \w+)?\W*$/,
  ],
  [
    'timeline',
    /\b(?:history|timeline|chronolog\w+|biography|life (?:of|story)|story of|career|rise and fall|evolution of|over time|key (?:events|dates)|main events|historia|histoire|geschichte)\b|\w['’]s life\b|\bwhat happened (?:in|during|to)\b|\b(?:unfold|evolve)d?\b/,
  ],
  [
    'map',
    /\b(?:where|map|located|location|capital|how far|distance|borders?|(?:which|what) (?:country|city|state|continent)|dónde|donde|où|wo|onde|dove)(?!\p{L})/u,
  ],
];

export function shapeOf(question: string): Shape {
  const text = question.toLowerCase();
  return cues.find(([, cue]) => cue.test(text))?.[0] ?? 'plain';
}
