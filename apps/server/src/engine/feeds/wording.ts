import { withoutCitations } from '@visual-ai-answer/contract';
import { plainText } from '../../base/language/html.ts';
import { shorten, splitSentences } from '../../base/language/sentences.ts';
import { fold } from '../../base/language/words.ts';

const TITLE_CHARS = 200;
const SUMMARY_CHARS = 500;
const HTML_CHARS = 20_000;

const hiddenElement = /<(script|style|figcaption|iframe|noscript)\b[^]*?(?:<\/\1\s*>|$)|<!--[^]*?(?:-->|$)/gi;
const paragraphEnd = /<\/(?:p|li|div|h\d)\s*>|<br\s*\/?>\s*<br\s*\/?>/i;
const invisible = /[\p{Cc}\u00ad\u200b\u202a-\u202e\u2066-\u2069\ufeff\ufffd]/gu;
/** "OSLO, Aug. 12 (Reuters) – " */
const dateline = /^(?:\p{Lu}{2}[^()]{0,40} )?\([\p{L}/ ]{2,16}\) ?[-–—:]+ ?|^\p{Lu}{3}[\p{Lu} ,.]{0,30} ?[–—] ?/u;
const pointer = /^\(?(?:continue reading|read more|image credit|sign up|the post .* appeared first on)\b/i;
const trailingPointer = / ?(?:(?:Continue reading|Read more)\W{0,4})$/;

/** Twice, as many feeds escape their HTML twice. Footnote marks go, or they would pass for citations. */
function textOf(html: string): string {
  const text = [1, 2].reduce((markup) => plainText(markup.replace(hiddenElement, ' ')), html);
  return withoutCitations(text.replace(invisible, '')).replace(/ {2,}/g, ' ').trim().toWellFormed();
}

const lettersOf = (text: string) => fold(text).replace(/\P{L}/gu, '');

export function titleOf(html: string, publisher: string): string {
  const title = textOf(html.slice(0, HTML_CHARS));
  const signature = ['-', '–', '|'].map((mark) => ` ${mark} ${publisher}`).find((ending) => title.endsWith(ending));
  return shorten(signature ? title.slice(0, -signature.length) : title, TITLE_CHARS);
}

/** Whole sentences from the start. A description that only repeats the title gives nothing. */
export function summaryOf(html: string, title: string): string {
  const paragraphs = html
    .slice(0, HTML_CHARS)
    .replace(/<[a-z/][^<>]*$/i, '')
    .replace(hiddenElement, ' ')
    .split(paragraphEnd)
    .map((paragraph) => textOf(paragraph).replace(dateline, '').replace(trailingPointer, ''))
    .filter((paragraph) => lettersOf(paragraph) && lettersOf(paragraph) !== lettersOf(title));
  const sentences = paragraphs.flatMap(splitSentences).filter((sentence) => !pointer.test(sentence));

  let summary = '';
  for (const sentence of sentences) {
    if (!summary) summary = shorten(sentence, SUMMARY_CHARS);
    else if (summary.length + sentence.length + 2 > SUMMARY_CHARS) break;
    // A standfirst has no full stop of its own.
    else summary += `${/[\p{L}\d]$/u.test(summary) ? '.' : ''} ${sentence}`;
  }
  return summary;
}
