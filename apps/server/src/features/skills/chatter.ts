import { prefixesOf } from '../../model/rewriter.ts';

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

const afterword =
  /\n *(?:-{3,9}\s{1,9})?[(*_]{0,2}(?:(?:notes?|nota|explanation|corrections|changes(?: made)?)\**:|(?:I )?hope (?:this|that) helps|let me know if|feel free to|would you like|I(?: have|'ve)? (?:made|corrected|changed|kept|translated)|espero que (?:esto|te))[^]*$/i;
const quoted = /^["“«]([^"“”«»]*)["”»]$/;

export const linesOf = (text: string) => text.split('\n').filter((line) => line.trim());

/** Takes off a closing tag or fence, and quotation marks around the whole, unless the text has them too. */
export function unwrapped(reply: string, text: string): string {
  const closing = /(?:<\/text\d*>|```)$/;
  const opened = reply.split('```').length % 2 === 1 && reply.endsWith('```');
  const bare = closing.test(text) || opened ? reply : reply.replace(closing, '').trimEnd();
  return /^["“«„「]/.test(text) ? bare : bare.replace(quoted, '$1');
}

/** For a reply that follows its text: takes off what goes on after the text has ended. */
export function withoutAfterword(reply: string, text: string): string {
  const cut = reply.replace(afterword, '');
  const result = linesOf(cut).length >= linesOf(text).length ? cut : reply;
  const questionsIn = (words: string) => words.match(/[?？؟]+/g)?.length ?? 0;
  const oneQuestion = /^[^.!?\n]+\?$/.test(text) && questionsIn(result) === 1;
  return oneQuestion ? result.replace(/(?<=[?？؟]["”»]?)\s[^]*$/, '') : result;
}
