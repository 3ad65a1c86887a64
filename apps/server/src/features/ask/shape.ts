/** The form that suits a question's answer best, beyond a plain sentence. */
export type Shape = 'steps' | 'comparison' | 'timeline' | 'map' | 'plain';

const anyOf = (...patterns: RegExp[]) => new RegExp(patterns.map(({ source }) => source).join('|'), 'u');

const dated = /\b(?:history|timeline|chronolog\w+|biography|(?:year|decade) by (?:year|decade))\b/;
const notATask = /say|spell|pronounce|know|feel|compare|see|hear|smell|dream|think|age/.source;

/** The first that matches decides. */
const cues: [Shape, RegExp][] = [
  ['comparison', /\b(?:vs|versus)\b|^(?:what(?:'s| is| are) )?(?:the )?differences?\b|^compare\b/],
  ['timeline', new RegExp(`^(?!how (?:to|\\w+ i)\\b).*${dated.source}`)],
  [
    'steps',
    anyOf(
      new RegExp(
        `\\bhow (?:to|(?:do|does|can|could|should|would) (?:i|you|one)|(?:can|should) we) (?!(?:${notATask})\\b)`,
      ),
      /\b(?:steps (?:to|for|in|of)|step.by.step|recipe|instructions|directions for|tutorial|procedure for|guide to \w+ing)\b/,
      /\b(?:teach me|walk me through|(?:best|easiest|quickest|fastest|right|proper|safest|simplest) way to|what (?:do|should) i do)\b/,
      /\bc[oó]mo (?:se |puedo |posso )?(?:hac|hago|prepar|cambi|faz|cocin|cozinh|limpi|instal)|\bre[cz]e(?:ta|ita|tte|pt)\b|\bricetta\b/,
      /\bcomment (?:\p{L}+(?:er|ir)|faire|cuire|mettre)\b|\bwie (?:\p{L}+ (?:ich|man))\b|\bcome (?:si )?(?:fa|prepar|cucin)/u,
    ),
  ],
  [
    'comparison',
    anyOf(
      /\b(?:compared?|comparison|differences?|differs?|different (?:from|to|than)|diferen[cç]i?as?|différences?|unterschiede?|differenz[ae])\b/,
      /\b(?:which|who|should i)\b.*\bor\b|\bor\b.*\b(?:which|who)\b/,
      /\b(?!(?:other|rather)\b)(?:\w+er|worse|(?:more|less) \w+) than (?!\d)|\b(?:\w+er|more|less)\b.*\w or \w/,
      /^(?:the )?[\p{L}'-]+(?: [\p{L}'-]+){0,2} (?:or|v\.?) (?:the )?[\p{L}'-]+(?: [\p{L}'-]+){0,2}\W*$/u,
    ),
  ],
  [
    'timeline',
    anyOf(
      /\b(?:life (?:of|story)|story of|career|rise and fall|(?:evolution|origins?|development) of|milestones)\b|\w's life\b/,
      /\b(?:(?:over|through) (?:time|the (?:years|centuries|ages|decades))|(?:key|main|major) (?:events|dates))\b/,
      /\bwhat happened (?:in|during|to|at)\b|\b(?:unfold|evolve)d?\b/,
      /\b(?:hist[oó]ria|histoire|geschichte|storia|biogra(?:f[ií]a|[fp]h?ie))/,
    ),
  ],
  [
    'map',
    anyOf(
      /\b(?:where(?:'?s|abouts)?|map|located|location|situated|birthplace|capital|how far|distance|borders?|bordering|neighbou?r(?:s|ing))\b/,
      /\b(?:which|what) (?:countr(?:y|ies)|city|town|state|region|island|continent|ocean|sea|part of)\b/,
      /(?<!\p{L})(?:d[oó]nde|où|wo|onde|dove|waar|где|capitale|hauptstadt)(?!\p{L})/u,
    ),
  ],
];

/** Takes the part of a question that asks. */
export function shapeOf(question: string): Shape {
  const text = question.toLowerCase().replaceAll('’', "'");
  return cues.find(([, cue]) => cue.test(text))?.[0] ?? 'plain';
}
