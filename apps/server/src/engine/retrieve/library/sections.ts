import { sentenceSpans } from '../../../base/language/sentences.ts';

const INTRODUCTION_CHARS = 3000;
const SECTION_CHARS = 1200;
const heading = /^={2,6} *([^=\n]+?) *=+ *$/m;
const backMatter =
  /^== *(?:See also|References|Notes|Further reading|External links|Bibliography|Citations|Footnotes) *==/m;

/** Runs of whole sentences, of about even length. */
function inRuns(text: string, maxChars: number): string[] {
  const size = text.length / Math.ceil(text.length / maxChars);
  const starts = [0];
  if (size < text.length) {
    for (const { start } of sentenceSpans(text)) if (start >= size * starts.length) starts.push(start);
  }
  return starts.map((start, at) => text.slice(start, starts[at + 1]).trim()).filter(Boolean);
}

/** Cuts text with `== Headings ==` into the pieces that are indexed. A heading opens the first piece under it. */
export function sectionsOf(text: string): string[] {
  const [lead = '', ...rest] = (text.split(backMatter, 1)[0] ?? '').split(heading);
  const headed = rest.flatMap((body, at) => (at % 2 === 1 && body.trim() ? `${rest[at - 1]}\n${body.trim()}` : []));
  return [...inRuns(lead, INTRODUCTION_CHARS), ...headed.flatMap((part) => inRuns(part, SECTION_CHARS))];
}
