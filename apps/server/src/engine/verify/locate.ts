import type { SourceText } from './source-text.ts';

/** Fewer characters than these prove nothing, and more are no quote. */
const QUOTE_CHARS = { least: 12, most: 700 };
const QUOTE_PARTS = 3;

/** The source's own words for a quote, which may differ from them in case, spaces and punctuation, or skip some with "…". */
export function locate(quote: string, { source, sentences }: SourceText): string | undefined {
  if (quote.length > QUOTE_CHARS.most) return undefined;
  const parts = quote.split(/…|\.{3}/).flatMap((part) => {
    const words = part.match(/[\p{L}\p{M}\p{N}]+/gu);
    return words?.join(String.raw`[^\p{L}\p{N}]{1,9}`) ?? [];
  });
  if (parts.length > QUOTE_PARTS) return undefined;
  const pattern = new RegExp(String.raw`(?<![a-z\d])${parts.join('[^]{1,200}?')}(?![a-z\d]|[.,]\d)[%.。]?`, 'iu');
  const found = (pattern.exec(source.passage) ?? pattern.exec(sentences.map(({ text }) => text).join(' ')))?.[0];
  // A table's row, or a script without spaces, says a whole thing in fewer characters.
  const isEnough = found && (found.length >= QUOTE_CHARS.least || sentences.some(({ text }) => text === found));
  return isEnough ? found : undefined;
}
