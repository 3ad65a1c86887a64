import { prefixesOf, rewriterOf, type Rewriter } from '../../model/rewriter.ts';

const HTML_TAGS =
  'a|abbr|audio|b|base|blockquote|body|br|button|center|cite|code|details|div|em|embed|font|form|h[1-6]|head|hr|html|' +
  'i|iframe|img|input|li|link|mark|meta|object|ol|p|picture|pre|script|small|source|span|strong|style|sub|summary|sup|' +
  'svg|table|tbody|td|th|thead|tr|u|ul|video';
const SOURCE_WORDS = ['sources', 'passages', 'documents', 'refs', 'references', 'citations', 'fuentes', 'quellen'];
const SOURCE_WORD = `(?:${SOURCE_WORDS.map((word) => `${word}?`).join('|')})`;
const citationList = new RegExp(
  `^(?:(?:\\^|${SOURCE_WORD}[:.]? ?#?)?\\[?\\d{1,3}(?!\\d)\\]?(?:†[^\\]】]*$)?(?: ?[,;，、&–-] ?(?:and )?| and |(?=\\[)|$))+$`,
  'i',
);
const LONGEST_RANGE = 12;

/** `1, 3-5` as `[1][3][4][5]`, or undefined for what is no list of sources. */
function citations(list: string): string | undefined {
  if (!citationList.test(list.trim())) return undefined;
  const ranges = list.replace(/†.*/, '').matchAll(/(\d+)(?: ?[–-] ?(\d+))?/g);
  const numbers = [...ranges].flatMap(([, from, to = from]) => {
    const length = Number(to) - Number(from) + 1;
    return length < 1 || length > LONGEST_RANGE ? [0] : Array.from({ length }, (_, step) => Number(from) + step);
  });
  return numbers.includes(0) ? undefined : numbers.map((n) => `[${n}]`).join('');
}

const LABEL = '(?:[^[\\]\\n]|\\[[^[\\]\\n]{0,200}\\]){0,200}';
const TARGET = '(?:[^()\\n]|\\([^()\\n]{0,200}\\)){0,2000}';
/** Tells an address from a remark in brackets after a citation, as in `[1](in 2020)`. */
const address = /^\s*(?:<|#|\/|$|[a-z][\w+.-]*:\S|\S+[./][a-z]\S*(?:\s+["'].*)?$)/i;

function bracketed([whole, picture, label = '', target]: RegExpExecArray): string {
  const cited = citations(label);
  const isLink = target !== undefined && (address.test(target) || (!/\s/.test(target.trim()) && !cited));
  if (picture && isLink) return '';
  const remark = target === undefined || isLink ? '' : ` (${withoutMarkup()(target, true)})`;
  if (cited) return `${picture}${cited}${remark}`;
  const words = withoutMarkup()(label, true);
  return isLink ? words : `${whole.startsWith('!') ? '!' : ''}[${words}]${remark}`;
}

const withoutMarkup: () => Rewriter = rewriterOf([
  { starts: '`', undecided: /`{1,2}$/y, match: /```/y, until: () => '```', keep: true },
  { starts: '`', undecided: /`[^`\n]{0,200}$/y, match: /`[^`\n]{1,200}`/y, keep: true },
  { starts: '<', undecided: /<!?-?$/y, match: /<!--/y, until: () => '-->' },
  {
    starts: '<',
    undecided: /<[a-z]{0,6}$/iy,
    match: /<(script|style)(?![a-z])/iy,
    until: ([, tag]) => `</${tag}>`,
  },
  {
    starts: '<',
    undecided: new RegExp(`<{1,9}/?(?:[a-z\\d]{0,10}|(?:${HTML_TAGS})[\\s/][^>]{0,2000})$`, 'iy'),
    match: new RegExp(`<{1,9}/?(${HTML_TAGS})(?:\\s*/?|[\\s/](?=[^>]{0,2000}=)[^>]{0,2000})>`, 'iy'),
    replace: ([, tag = '']) => (/^(?:br|p|li|td|div)$/i.test(tag) ? ' ' : ''),
  },
  {
    starts: '![',
    undecided: new RegExp(
      `(?:!|!?\\[${LABEL}(?:\\[[^[\\]\\n]{0,200}|\\](?:\\(${TARGET}(?:\\([^()\\n]{0,200})?)?)?)$`,
      'y',
    ),
    match: new RegExp(`(!?)\\[(${LABEL})\\](?:\\((${TARGET})\\))?`, 'y'),
    replace: bracketed,
  },
  {
    starts: '【［',
    undecided: /.[^】］\n]{0,60}$/y,
    match: /.([^】］\n]{1,60})[】］]/y,
    replace: ([whole, list = '']) => citations(list) ?? whole,
  },
  {
    starts: '(',
    undecided: new RegExp(`\\((?:${prefixesOf(...SOURCE_WORDS)}?|${SOURCE_WORD}[^()\\n]{0,60})$`, 'iy'),
    match: new RegExp(`\\((${SOURCE_WORD}[^()\\n]{1,60})\\)`, 'iy'),
    replace: ([, list = '']) => citations(list) ?? `(${withoutMarkup()(list, true)})`,
  },
]);

const URL_STARTS = ['http://', 'https://', 'ftp://', 'www.', 'mailto:', 'javascript:'];
const URL_START = `(?:${URL_STARTS.join('|').replaceAll('.', '\\.')})`;
const URL_CHAR = '[^\\s<>()[\\]"`|\\u3000-\\u303f\\uff00-\\uffef]';
const URL_REST = `(?:${URL_CHAR}|\\(${URL_CHAR}{0,200}\\)){1,2000}(?<![.,;:!?*])>?`;

const withoutUrls = rewriterOf([
  {
    starts: '<hHfFwWmMjJ',
    undecided: new RegExp(`(?:<|<?(?<![a-z])(?:${prefixesOf(...URL_STARTS)}|${URL_START}\\S{0,2000}))$`, 'iy'),
    match: new RegExp(`<?(?<![a-z])${URL_START}${URL_REST}`, 'iy'),
  },
  // Any other scheme, or one that is joined to a word, keeps only its name.
  { starts: ':', undecided: /:(?:\/|\/\/\S{0,2000})?$/y, match: new RegExp(`://(?:${URL_REST})?`, 'y') },
]);

/** Takes links, pictures, addresses and HTML out of streamed Markdown, and spells every citation as `[n]`. */
export function inlineCleaner(): Rewriter {
  const [markup, urls] = [withoutMarkup(), withoutUrls()];
  return (piece, last) => urls(markup(piece, last), last);
}

/** Closes the gaps that the cleaner leaves. */
export function tidy(text: string): string {
  return text
    .replace(/(?<=\S) {2,}/g, ' ')
    .replace(/ \(\)|\*\*\*\*/g, '')
    .replace(/(?<=\S) (?=[.,](?:\s|$))/g, '')
    .trim();
}

export function withoutEmphasis(text: string): string {
  return text.replace(/\*+|__|`/g, '').trim();
}
