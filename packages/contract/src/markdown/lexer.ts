import { Lexer, Marked, type MarkedExtension, type MarkedToken } from 'marked';
import cjkFriendly from 'marked-cjk-friendly';
import { maths, type MathToken } from './maths.ts';

export type Token = MarkedToken | MathToken;

// To marked, `undefined` means that there is no such token here, and `false` that it should look as usual.
const never = () => undefined;

/** Tags and link definitions are ordinary text, so that `<PID>` and `[1]: Atlas` show as they were written. */
const dialect: MarkedExtension = {
  tokenizer: {
    html: never,
    tag: never,
    def: never,
    lheading: never,
    del: (source) => (source.startsWith('~~') ? false : undefined),
  },
};

const marked = new Marked(cjkFriendly(), maths, dialect);
const withoutEmphasis = new Marked(maths, dialect, { tokenizer: { emStrong: never, del: never } });

/** Inline text is left unread. */
export const blockTokens = (markdown: string) =>
  new Lexer(marked.defaults).blockTokens(markdown.replaceAll('\r', '')) as Token[];

/** Looking for the end of emphasis costs the square of a text's length, so a long text is read in parts. */
const PART_CHARS = 2_000;
/** A part with more runs of stars and the like is a drawing or noise. */
const MOST_MARKS = 160;
const mayHoldMarkup = /[*_~`\\$<@\n]|\]\(|:\/\/|www\./;

function firstPart(text: string): string {
  if (text.length <= PART_CHARS) return text;
  const part = text.slice(0, PART_CHARS);
  const cut = ['\n', '. ', '。', ' '].map((mark) => part.lastIndexOf(mark)).find((at) => at > PART_CHARS / 2);
  return cut ? part.slice(0, cut + 1) : part;
}

function partTokens(part: string): Token[] {
  if (!mayHoldMarkup.test(part)) return [{ type: 'text', raw: part, text: part }];
  const { defaults } = part.split(/[*_~]+/).length > MOST_MARKS ? withoutEmphasis : marked;
  return new Lexer(defaults).inlineTokens(part) as Token[];
}

export function inlineTokens(text: string): Token[] {
  const tokens: Token[] = [];
  for (let rest = text; rest;) {
    const part = firstPart(rest);
    tokens.push(...partTokens(part));
    rest = rest.slice(part.length);
  }
  return tokens;
}
