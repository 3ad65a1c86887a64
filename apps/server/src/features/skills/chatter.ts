import { prefixesOf } from '../../engine/model/prefixes.ts';
import { tokensIn } from './parts.ts';

const COURTESIES = ['sure', 'certainly', 'of course', 'okay', 'absolutely', 'claro', 'por supuesto', 'bien sûr'];
const PRESENTERS = [
  'here is',
  'here are',
  "here's",
  'here’s',
  'below is',
  'aquí tienes',
  'aquí está',
  'voici',
  'hier ist',
];
const LABELS = ['translation', 'translated', 'traducción', 'summary', 'corrected', 'rephrased', 'rewritten', 'revised'];
const RESULTS =
  'transl|tradu|übersetz|summar|resum|résum|correct|proofread|rephras|rewrit|reword|revis|version|versión|text|idea|draft|expla|e-?mail|letter|message|poem|post';

const anyOf = (words: string[]) => `(?:${words.join('|')})`;
const COURTESY = `${anyOf(COURTESIES)}(?: thing)?[,.!]`;
const STARTS = [...COURTESIES, ...PRESENTERS, ...LABELS, ...LABELS.map((label) => `the ${label}`), '<text', '```'];

const mayBePreamble = new RegExp(`^[¡*]{0,2}(?:${prefixesOf(...STARTS)}?$|${anyOf(STARTS)})`, 'i');
const preamble = new RegExp(
  '^[¡*]{0,2}(?:' +
    [
      `(?:${COURTESY}[^\\n:]{0,60}?\\s)?${anyOf(PRESENTERS)}(?:(?=[^\\n:]*(?:${RESULTS}))[^\\n:]{0,140}[:.](?=\\**\\s*\\n)|(?=[^\\n:]*(?:${RESULTS}))[^\\n:.]{0,140}:)`,
      `${COURTESY}(?:[^\\n:]{0,140}:)?(?= *\\n)`,
      `(?:the )?${anyOf(LABELS)}(?: [^\\n:.]{0,100})?:`,
      '<text\\d*>',
      '```[a-z]*(?=\\n)',
    ].join('|') +
    ')(?:\\*\\*(?=\\s))?\\s*(?:---+\\s*)?',
  'i',
);
const HOLD_CHARS = 220;

/**
 * A reply without the words that announce it, or undefined while its start may still turn out to be those. Only a start
 * such as "Sure" or "Here is" is waited on, and nothing is taken when the user's own text starts that way.
 */
export function withoutPreamble(reply: string, text: string, ended: boolean): string | undefined {
  if (preamble.test(text)) return reply;
  if (!mayBePreamble.test(reply)) return reply;
  const found = preamble.exec(reply)?.[0];
  if (found && found.length < reply.length) return withoutPreamble(reply.slice(found.length), text, ended);
  if (!ended && (found || (reply.length < HOLD_CHARS && !/\n\s*\S/.test(reply)))) return undefined;
  return found ? '' : reply;
}

const NOTES =
  "(?:notes?|nota|explanation|corrections|changes(?: made)?)\\**:|I(?: have|'ve)? (?:made|corrected|changed|kept|translated)";
const OFFERS = '(?:I )?hope (?:this|that) helps|let me know if|feel free to|would you like|espero que (?:esto|te)';
const afterword = new RegExp(`\\n *(?:-{3,9}\\s{1,9})?[(*_]{0,2}(?:${NOTES}|${OFFERS})[^]*$`, 'i');
/** What a model says when it speaks of its own work. */
const aboutTheWork =
  /transl|tradu|übersetz|correct|proofread|rephras|rewrit|reword|versi[oó]n|original|\btone\b|formal|casual/i;
const quoted = /^["“«]([^"“”«»]*)["”»]$/;

export const linesOf = (text: string) => text.split('\n').filter((line) => line.trim());

const stretchesIn = (text: string) => text.split(/[\n:：]/).filter((stretch) => /[\p{L}\d]/u.test(stretch)).length;

/**
 * For a reply that follows its text. "Summary:" or "Here is the draft:" may be the text's own opening in other words,
 * and stays when the reply has the text's lines and colons only with it.
 */
export function withOwnOpening(reply: string, text: string): string {
  const opening = preamble.test(text) ? undefined : preamble.exec(reply)?.[0];
  if (!opening) return reply;
  const isChatter = /^[<`]/.test(opening) || (aboutTheWork.test(opening) && !aboutTheWork.test(linesOf(text)[0] ?? ''));
  const isOwn = !isChatter && stretchesIn(reply) === stretchesIn(text);
  return isOwn ? reply : withOwnOpening(reply.slice(opening.length), text);
}

/** Takes off a closing tag or fence, and quotation marks around the whole, unless the text has them too. */
export function unwrapped(reply: string, text: string): string {
  const closing = /(?:<\/text\d*>|```)$/;
  const opened = reply.split('```').length % 2 === 1 && reply.endsWith('```');
  const bare = closing.test(text) || opened ? reply : reply.replace(closing, '').trimEnd();
  return /^["“«„「]/.test(text) ? bare : bare.replace(quoted, '$1');
}

/** For a reply that follows its text: takes off what goes on after the text has ended. */
export function withoutAfterword(reply: string, text: string, follows: 'line by line' | 'freely'): string {
  const cut = reply.replace(afterword, '');
  // A rewording may give the writer's own "let me know" a line to itself.
  const isChatter = follows === 'line by line' || aboutTheWork.test(reply.slice(cut.length));
  const result = isChatter && linesOf(cut).length >= linesOf(text).length ? cut : reply;
  const questionsIn = (words: string) => words.match(/[?？؟]+/g)?.length ?? 0;
  const oneQuestion = /^[^.!?\n]+\?$/.test(text) && questionsIn(result) === 1;
  const question = result.replace(/(?<=[?？؟]["”»]?)\s[^]*$/, '');
  // What follows is the model's answer, unless it has split a run-on sentence in two.
  return oneQuestion && tokensIn(result) > tokensIn(text) * 1.25 && tokensIn(question) > tokensIn(text) * 0.7
    ? question
    : result;
}
