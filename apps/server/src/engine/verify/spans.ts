import { sentenceSpans, type SentenceSpan } from '../../base/language/sentences.ts';

/** A label that opens a line and ends in a full stop: "- **Landmarks.**". */
const boldLabel = /^(?:[-*+] +)?\*\*(?:[^\s*]+ ){0,2}[^\s*]+\.\*\*$/;
const bareAnswer = /^\W*(?:yes|no)\W*$/i;
/** In these languages a full stop also makes an ordinal, as in "am 14. März". */
const dottedOrdinals = new Set('cs da de et fi hr hu is lv nb no pl sk sl sr tr'.split(' '));
const ordinal = /(?:^|[\s*(])\d{1,2}\.$/;
const foreignAbbreviation = /(?:^|[\s(])(?:bzw|ggf|evtl|inkl|sog|vgl|Chr|Jh|Mio|Mrd|Nr|Sra?|Dra|EE|av|env|J\.-C)\.$/;
const leadingCitations = /^(?:\[\d{1,3}\])+/;

function goesOn({ text }: SentenceSpan, language: string): boolean {
  if (boldLabel.test(text) && !bareAnswer.test(text)) return true;
  return language !== 'en' && (foreignAbbreviation.test(text) || (dottedOrdinals.has(language) && ordinal.test(text)));
}

/** The stretches of a model's Markdown that each stand or fall as one. */
export function claimSpans(markdown: string, language: string): SentenceSpan[] {
  const spans: SentenceSpan[] = [];
  function add(start: number, end: number): void {
    const text = markdown.slice(start, end).trimStart();
    if (text) spans.push({ text, start: end - text.length, end });
  }

  for (const span of sentenceSpans(markdown)) {
    const last = spans.at(-1);
    if (!last || markdown.slice(last.end, span.start).includes('\n')) {
      spans.push(span);
      continue;
    }
    // A citation after "。" belongs to the sentence before it.
    const taken = goesOn(last, language) ? span.text.length : (leadingCitations.exec(span.text)?.[0].length ?? 0);
    if (taken > 0) {
      spans.pop();
      add(last.start, span.start + taken);
    }
    add(span.start + taken, span.end);
  }
  return spans;
}
