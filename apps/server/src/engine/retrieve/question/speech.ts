import { fold, isStopWord } from '../../../base/language/words.ts';

const filler = /^(?:u+[hm]+|e+r+m*|a+h+|h+m+|o+ps|whoops|oh)$/;
const opener =
  /^(?:(?:hey|hi|hello|ok|okay|so|well|please|like|yeah|(?:can|could|would) you(?: please)? tell me|tell me(?! about| more)|do you know|i (?:was wondering|wonder|want to know|would like to know))[ ,]+)+/i;
const questionWord = /^(?:what|whats|who|whom|whose|when|where|why|how|which)$/;
const preposition = /^(?:in|on|at|for|by|from|to|during|of)$/;
/** Phrases that take back what was just said, longest first. */
const corrections = `i meant to say|i mean to say|i want to know|or should i say|scratch that|make that|forget that|
never mind|or rather|or better|or actually|or instead|or sorry|or wait|no wait|wait no|no sorry|sorry no|i meant|i mean`
  .split(/\|\s*/)
  .map((phrase) => phrase.split(' '));
/** Words that do so only beside a pause or another sign: "a country with no army" takes nothing back. */
const mayCorrect = new Set(['no', 'sorry', 'wait', 'rather', 'actually', 'instead']);
const padding = new Set(['or', 'like', 'well', 'hold']);

interface Token {
  text: string;
  plain: string;
}

const isCapitalised = (token?: Token) => /^[\p{Lu}\d]/u.test(token?.text ?? '');
const endsInPause = (token?: Token) => /[,;.?…—-]$/.test(token?.text ?? '');
// "UM" and "ER" are names.
const isFiller = (token?: Token) => token !== undefined && filler.test(token.plain) && !/^[A-Z]{2}/.test(token.text);

function asksAfresh(tokens: Token[], at: number): boolean {
  const [first = '', second = ''] = tokens.slice(at, at + 2).map(({ plain }) => plain);
  return questionWord.test(first) || (preposition.test(first) && questionWord.test(second));
}

/** The run of hesitations that starts at `start`, and whether it takes back what came before. */
function interruptionAt(tokens: Token[], start: number) {
  let end = start;
  let sure = 0;
  let possible = 0;
  let fillers = 0;
  for (let token = tokens[end]; token; token = tokens[end]) {
    const phrase = corrections.find((parts) => parts.every((part, offset) => tokens[end + offset]?.plain === part));
    if (phrase) sure += 1;
    else if (isFiller(token)) fillers += 1;
    else if (mayCorrect.has(token.plain)) possible += 1;
    else if (!padding.has(token.plain) || (end > start && token.plain === 'well' && !endsInPause(token))) break;
    end += phrase?.length ?? 1;
  }
  if (sure + possible + fillers === 0) return undefined;
  const [before, next] = [tokens[start - 1], tokens[end]];
  const isSetOff = endsInPause(before) && endsInPause(tokens[end - 1]);
  const restarts = asksAfresh(tokens, end) && tokens.slice(0, start).some(({ plain }) => questionWord.test(plain));
  const repeats = tokens.slice(Math.max(0, start - 4), start).some(({ plain }) => plain === next?.plain);
  const isBare = ['no', 'sorry'].includes(tokens[start]?.text.replace(/,$/, '') ?? '');
  const swapsName = start > 1 && isCapitalised(before) && isCapitalised(next);
  const bareCorrects = isBare && (swapsName || repeats || /^(?:the|an?|not)$/.test(next?.plain ?? ''));
  const withOr =
    tokens[start]?.plain === 'or' && possible + fillers > 0 && end - start > 1 && tokens[start + 1]?.plain !== 'no';
  const corrects =
    sure > 0 || restarts || withOr || bareCorrects || (possible > 0 && (possible + fillers > 1 || isSetOff));
  if (corrects && before && next) return { end, corrects };
  return fillers > 0 && isFiller(tokens[start]) ? { end: start + 1, corrects: false } : undefined;
}

/** Where the words that a repair replaces begin. */
function startOfMistake(said: Token[], repair: Token[]): number {
  const asked = said.findLastIndex(({ plain }) => questionWord.test(plain));
  if (asksAfresh(repair, 0) && repair.length > 2 && asked >= 0) {
    return preposition.test(said[asked - 1]?.plain ?? '') ? asked - 1 : asked;
  }
  for (const offset of [0, 1]) {
    const anchor = repair[offset]?.plain ?? '';
    const at = said.findLastIndex(({ plain }) => plain === anchor) - offset;
    if (at >= Math.max(0, said.length - (offset ? 3 : 6)) && !(offset && isStopWord(anchor))) return at;
  }
  let start = said.length - 1;
  while (start > 1 && isCapitalised(repair[0]) && isCapitalised(said[start]) && isCapitalised(said[start - 1]))
    start -= 1;
  return start;
}

/** A dictated question without its fillers, stutters and false starts. */
export function withoutDisfluencies(text: string): string {
  const tokens = text.split(/\s+/).map((word) => ({ text: word, plain: fold(word).replace(/[^\p{L}\p{N}]/gu, '') }));
  const said: Token[] = [];
  for (let at = 0; at < tokens.length;) {
    const token = tokens[at] as Token;
    const interruption = interruptionAt(tokens, at);
    if (!interruption) {
      const stutters = token.plain === said.at(-1)?.plain && isStopWord(token.plain) && !endsInPause(said.at(-1));
      if (!stutters) said.push(token);
      at += 1;
      continue;
    }
    at = interruption.end;
    const repair = tokens.slice(at, at + 8);
    if (interruption.corrects && said.length > 0) said.length = startOfMistake(said, repair);
  }
  const spoken = said
    .map((token) => token.text)
    .join(' ')
    .replace(/, (?:you know|like),/gi, '')
    .replace(/^(?:wat|wht|waht)\b/i, 'what');
  return spoken.replace(opener, '').trim() || text;
}
