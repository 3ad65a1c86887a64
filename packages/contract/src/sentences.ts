export interface SentenceSpan {
  text: string;
  start: number;
  end: number;
}

const abbreviations = new Set(
  `mr mrs ms dr prof st mt ft jr sr gen gov sen rep rev lt col sgt capt adm hon pres vs v no nos vol approx ca cf inc ltd
  co corp bros jan feb aug sept sep oct nov dec lit pl est fl op pp trans bapt`.split(/\s+/),
);
// A citation such as [2] after the full stop belongs to the sentence before it.
const boundary = /[.!?…]["'”’)*]{0,3}(?: ?\[\d{1,3}\]){0,9}(?=\s)|[。！？।؟]|\n/g;
const lowerCaseNext = /\s{1,9}\p{Ll}(?!\p{Lu})/uy;

function endsSentence(text: string, at: number, end: number): boolean {
  if (text[at] === '\n' || text[end] === '\n') return true;
  lowerCaseNext.lastIndex = end;
  if (lowerCaseNext.test(text)) return false;
  if (text[at] === '!' && /^[^(.]*\)/.test(text.slice(end, end + 30))) return false;
  if (text[at] !== '.' || end > at + 1) return true;
  const before = text.slice(Math.max(0, at - 8), at);
  if (/(?:^|[\s.(])\p{L}$/u.test(before))
    return /\d m$|\d [gKs]$|War I$|vitamin .$/.test(text.slice(Math.max(0, at - 9), at));
  return !abbreviations.has(/\p{L}*$/u.exec(before)?.[0].toLowerCase() ?? '');
}

/** The sentences of a text with their places in it. A line break always ends one; "Mt." and "J." do not. */
export function sentenceSpans(text: string): SentenceSpan[] {
  const spans: SentenceSpan[] = [];
  let from = 0;
  const cutAt = (end: number) => {
    const raw = text.slice(from, end);
    const trimmed = raw.trim();
    const start = from + raw.length - raw.trimStart().length;
    if (trimmed) spans.push({ text: trimmed, start, end: start + trimmed.length });
    from = end;
  };
  for (const match of text.matchAll(boundary)) {
    const end = match.index + match[0].length;
    if (endsSentence(text, match.index, end)) cutAt(end);
  }
  cutAt(text.length);
  return spans;
}
