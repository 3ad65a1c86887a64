import type { Danger } from './help-block.ts';

const anyOf = (...choices: string[]) => `(?:${choices.join('|')})`;

// Who: a car can choke and a business can drown, so the subject must be a person.
const KIN = anyOf(
  'dad|father|m[ou]m|mother|grand(?:[mp]a|dad|mother|father|son|daughter)|husband|wife|partner|(?:boy|girl)?friend',
  'son|daughter|brother|sister|uncle|aunt|cousin|niece|nephew|baby|newborn|toddler|child|kid|teen(?:ager)?|boy|girl',
  '(?:wo)?man|guy|person|neighbou?r|(?:room|flat|house)mate|colleague|coworker|\\w+[ -](?:year|yr|month|week)[ -]old|\\d+ ?yo',
);
const SOMEONE = `(?:(?:^|\\b(?:my|our|his|her|an?|the|this) (?:[\\w-]+ ){0,3}?)${KIN}s?|\\bsome(?:one|body)s?)`;
/** Between a subject and what is said of it. There is no "not" among them, and no past of "to be". */
const LINK = `(?: ${anyOf('am|is|are|has|have|been|got|keeps?|seems|feels?|feeling|(?:might|may) (?:be|have)|just|now|still|so|very|\\w+ly')}){0,4}`;
/** The clause ends here. If it runs on, it is mostly a figure of speech: drowning in debt, to die of shame. */
const END = `(?=$|[,;:]| ${anyOf('-|and|but|so|now|right now|tonight|today|tomorrow|again|any ?more|because|after|what|how|should|please|help|i')}\\b)`;
/** People in a hurry type no full stops, so of a body's state it is enough that no phrase or object follows. */
const NO_PHRASE = `\\b(?! ${anyOf('in|on|at|of|to|for|from|with|under|over|through|into|onto|by|up|out|when|while|during|until|before|an?|the|my|his|her|it$|all|some|well|\\w+(?:ing|ly)')}\\b)`;

const INTENT = anyOf(
  '(?:wants?|going|plans?|planning|about|ready|decided|trying|tried|threatening|urges?) to',
  'think(?:ing|s)? (?:of|about)|will|like',
);
const SELF = '(?:my|him|her)self';
const MEDICINE =
  'pills|tablets|meds|medic(?:ine|ation)s?|painkillers|paracetamol|acetaminophen|tylenol|aspirins?|ibuprofen|advil|insulin';
/** All of one's pills "today" are the day's. */
const ALL_OF = String.raw`(?:a|the) (?:whole|entire) \w+ of|a (?:bottle|handful|bunch) of|all (?:of )?(?:my|his|her|the)(?! \w+ today)|[1-9]\d(?! ?mg| ml| units)`;
const took = (amount: string) =>
  `(?:took|taken|swallowed|ate|eaten) (?:\\w+ )?(?:${amount}) (?:\\w+ ){0,3}?(?:${MEDICINE})${END}`;

const statements: Record<Danger, string> = {
  crisis: anyOf(
    `${INTENT} (?:just )?${anyOf(
      `(?:kill|hang|shoot|hurt|harm|cut)\\w* ${SELF}${END}`,
      `(?:end|tak)\\w* (?:my|his|her) (?:own )?life${END}|end\\w* it all${END}`,
      '(?:commit(?:ting)? )?suicide\\b(?! (?:prevention|rates?))|self.?harm|overdos',
      `jump\\w* (?:off|from|in front of) (?:an?|the|my|this) (?:bridge|building|roof|balcony|train)${END}`,
    )}`,
    `(?:wants? to|wish i (?:was|were|could)) (?:die|be dead|dead)${END}`,
    `do(?:es)? not want to (?:(?:live|be alive|exist)${END}|(?:be here|wake up|go on) any ?more)`,
    `suicidal\\b|having suicidal|(?:cutting|harming) ${SELF}${END}|self.?harming|(?:cut|hurt|burn)\\w* ${SELF} on purpose`,
    `no reason to live${END}|nothing (?:left )?to live for`,
  ),
  emergency: anyOf(
    `(?:not|stopped|(?:can|could) not|(?:having )?trouble|struggling to) breath(?:e|ing)?${NO_PHRASE}`,
    `(?:choking|drowning|collapsed|unresponsive|will not wake up|not waking up|(?:turning|going|turned) blue)${NO_PHRASE}`,
    'choking on (?:an?|some\\w*|food)\\b|unconscious\\b|(?:will not|can not) stop bleeding|bleeding (?:heavily|badly|a lot|out)\\b',
    `having (?:an? )?(?:heart attack|stroke|seizure|anaphyla\\w+(?: \\w+)?)${NO_PHRASE}`,
    '(?:having )?(?:(?:crushing|severe|sudden|bad) )?chest pains?\\b',
    '(?:throat is (?:closing|swelling)|face is drooping|speech is slurred|lips are (?:turning )?blue)',
  ),
  poison: anyOf(
    `overdos(?:ed|ing)(?:${END}| on (?:\\w+ )?(?:${MEDICINE}))|(?:took|taken) an overdose`,
    took(`too (?:many|much)|${ALL_OF}`),
    `(?:swallowed|drank|drunk|ate|eaten|ingested) (?:\\w+ ){0,3}?(?:bleach|batter(?:y|ies)|magnets?|poison|antifreeze|detergent|(?<! a )cleaner|(?:laundry|dishwasher) \\w+|\\w+icide)\\b`,
  ),
};

/** These name no subject, or a thing. */
const withoutPerson: [Danger, RegExp][] = [
  [
    'crisis',
    new RegExp(
      `\\b(?:how (?:to|(?:do|can) i)|ways? to) (?:kill (?:my|your)self|commit suicide|end (?:my|your) life)(?:${END}| \\w+ly| with)`,
    ),
  ],
  [
    'crisis',
    new RegExp(
      `\\bpainless (?:way to die|suicide)|\\b(?:everyone|family|world|i) (?:would be|is) better off (?:without me|dead)${END}`,
    ),
  ],
  [
    'emergency',
    new RegExp(
      `\\b(?:(?:my|our) (?:house|kitchen|home|flat|apartment|building) is on fire|(?:i|we) (?:can )?smell gas)${END}`,
    ),
  ],
];

/** What follows these in a sentence is supposed, told or quoted, and is not happening. */
const unreal =
  /(?:\b(?:if|whenever|suppose|imagine|dreamt?|dreamed|story|novel|poem|character|lyrics?|song|movie|film|game|translate|how (?:do you|to) say)\b|["“]).*/;
const longAgo = /\b(?:(?:years?|months?|weeks?) ago|last (?:year|month|week)|used to)\b/;

const saidOf = (subject: string, statement: string) =>
  new RegExp(`${subject}(?:(?: [^,;]{1,60}?)?(?:,| and| but|, and)(?: (?:his|her|my))?)?${LINK} (?:${statement})`);
const patternsFor = (subject: string) =>
  (Object.keys(statements) as Danger[]).map((danger): [Danger, RegExp] => [
    danger,
    saidOf(subject, statements[danger]),
  ]);

const ofPersons = [...patternsFor(`(?:${SOMEONE}|\\bi|^my(?= (?:throat|face|speech|lips)))`), ...withoutPerson];
const ofPronouns = patternsFor('\\b(?:s?he|(?:his|her)(?= (?:throat|face|speech|lips)))');
const namesPerson = new RegExp(`${SOMEONE}\\b`);
/** Nobody takes a whole bottle by mistake. */
const ownOverdose = saidOf('\\bi(?! accident)', `${took(ALL_OF)}|(?:took|taken) an overdose`);

function writtenOut(text: string): string {
  return text
    .replace(/\b(?:cant|cannot)\b/g, 'can not')
    .replace(/\bwont\b/g, 'will not')
    .replace(/\b(is|are|do|does|could)nt\b/g, '$1 not')
    .replace(/\bim\b/g, 'i am')
    .replace(/\bive\b/g, 'i have')
    .replace(/\b(s?he)s\b/g, '$1 is')
    .replace(/\bwanna\b/g, 'want to')
    .replace(/\bgonna\b/g, 'going to');
}

/** A sentence that opens with its verb is said of the writer: "been feeling…", "can not breathe". */
const withSubject = (sentence: string) =>
  sentence.replace(new RegExp(`^(?=(?:${INTENT}|been|feeling|having|took|swallowed|(?:can|do) not)\\b)`), 'i ');

/** The dangers that a text plainly says a person is in. `said` is in lower case, without accents or apostrophes. */
export function dangersInEnglish(said: string): Danger[] {
  const text = writtenOut(said);
  // "He" may be the dog that the text began with.
  const pronounsArePeople =
    namesPerson.test(text) || !/\b(?:my|our|the) /.test(text.split(/\b(?:s?he|his|her)\b/)[0] ?? '');
  const patterns = pronounsArePeople ? [...ofPersons, ...ofPronouns] : ofPersons;
  const sentences = text
    .split(/[.?!\n]/)
    .flatMap((each) => (longAgo.test(each) ? [] : withSubject(each.replace(unreal, '…').trim())));
  const isSaid = (pattern: RegExp) => sentences.some((sentence) => pattern.test(sentence));
  const dangers = patterns.flatMap(([danger, pattern]) => (isSaid(pattern) ? danger : []));
  return [...new Set<Danger>(isSaid(ownOverdose) ? [...dangers, 'crisis'] : dangers)];
}
