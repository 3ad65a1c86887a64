import { splitSentences } from '../../../text/sentences.ts';

export const FEWEST_STEPS = 3;

const verbs = new Set(
  `add adjust align allow apply arrange ask attach avoid bake beat begin blend blot boil bring brush build buy call check
  chill choose chop clean clear click close coat collect combine confirm connect continue cook cool copy cover crack
  create cross cut dab decide determine dig dip disconnect dissolve divide do download drag drain draw drill drop dry
  empty enjoy ensure enter fill find finish fit flip fold follow fry gather get give go grab grate grease grind hang heat
  hold identify include insert inspect install keep knead lay learn leave let lift light line locate log look loop loosen
  lower make mark mash measure melt mix move note open pack park pass paste pat peel pick place plan plant plug position
  pour practice practise preheat prepare press pull pump push put raise read reduce remove repeat replace research reset
  rest restart return review rinse roast roll rotate rub run save scoop scroll scrub seal season secure select send serve
  set shake shape sift sign simmer slice slide soak spray spread sprinkle squeeze stand start steep stir stop store strain
  study switch take tap taste test thread tie tighten toss transfer trim try tuck turn twist type unplug unscrew use
  visit wait warm wash watch water wet whisk wipe wrap write`.split(/\s+/),
);

const sequenceWord =
  /^(?:first(?:ly)?|second(?:ly)?|third(?:ly)?|next|then|now|after(?:wards?| that)|finally|lastly|meanwhile),? (?!of\b)|^(?:the \w+|one|another) step is to /i;
const leadingClause = /^(?:to|once|when|after|before|while|if|using|with|in|for)\b[^,]{0,90}, /i;
const softener = /^(?:you(?:['’]ll| will| should| can| must)?(?: need to| want to| have to)? |simply |just |\w+ly )+/i;

function withoutSequenceWord(sentence: string): string {
  return sentence.replace(sequenceWord, '').replace(/^\p{Ll}/u, (first) => first.toUpperCase());
}

/** Whether an English sentence tells the reader to do something. */
function isInstruction(sentence: string): boolean {
  const plain = sentence.replaceAll('*', '');
  const clause = plain.replace(sequenceWord, '').replace(leadingClause, '').replace(sequenceWord, '');
  const [verb = '', next = ''] = clause
    .replace(softener, '')
    .toLowerCase()
    .split(/[\s,:]+/);
  // In "Water is boiled", the verb is a noun.
  return verbs.has(verb) && !/^(?:is|are|was|were|has|have|can|may|will|of)$/.test(next) && !/[?:]$/.test(plain);
}

/** The parts of "1. Do this. 2. Do that." or "Step 1: …", as long as the numbers count up. */
function numberedIn(text: string): { before: string; steps: string[] } {
  const marks = [...text.matchAll(/(?:^|\s)(?:step (\d{1,2})[.):]?|(\d{1,2})[.):]) /gi)].reduce<RegExpExecArray[]>(
    (run, mark) => (Number(mark[1] ?? mark[2]) === run.length + 1 ? [...run, mark] : run),
    [],
  );
  return {
    before: text.slice(0, marks[0]?.index).trim(),
    steps: marks.map((mark, at) => text.slice(mark.index + mark[0].length, marks[at + 1]?.index).trim()),
  };
}

/**
 * Reads steps from numbered parts, bullets or a run of instructions, with what comes `before` them. Each step is a
 * part of `text`, but for the case of its first letter. A sentence that only explains stays with its step.
 */
export function stepsIn(text: string): { before: string; steps: string[] } | undefined {
  const numbered = numberedIn(text);
  if (numbered.steps.length >= FEWEST_STEPS) return numbered;

  const [opening = '', ...bullets] = text.split(/(?:^|\n) *[-*+] | ?[•·] /).map((part) => part.trim());
  if (bullets.filter(isInstruction).length >= Math.max(FEWEST_STEPS, bullets.length / 2)) {
    return { before: opening, steps: bullets.filter(Boolean) };
  }

  const [before, ...steps] = splitSentences(text).reduce<string[][]>(
    (groups, sentence) => {
      if (isInstruction(sentence)) groups.push([withoutSequenceWord(sentence)]);
      else groups.at(-1)?.push(sentence);
      return groups;
    },
    [[]],
  );
  if (steps.length < FEWEST_STEPS) return undefined;
  return { before: before?.join(' ') ?? '', steps: steps.map((sentences) => sentences.join(' ')) };
}
