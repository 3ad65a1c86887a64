// Workers import this file, and each would hold its own copy of the whole contract.
import { sentenceSpans } from '@visual-ai-answer/contract/sentences';

// It is in the contract because the app reads aloud by the same rule.
export { sentenceSpans, type SentenceSpan } from '@visual-ai-answer/contract/sentences';

export function splitSentences(text: string): string[] {
  return sentenceSpans(text).map((span) => span.text);
}

/** At most `maxChars` long, cut between words and marked with an ellipsis. */
export function shorten(text: string, maxChars: number): string {
  if (text.length <= maxChars) return text;
  const lastSpace = text.lastIndexOf(' ', maxChars - 1);
  return `${text.slice(0, lastSpace > maxChars / 2 ? lastSpace : maxChars - 1).toWellFormed()}…`;
}

/** Leaves single spaces alone: replacing each of them takes several times as long. */
export function onOneLine(text: string): string {
  return text.replace(/\s{2,}|[^\S ]/g, ' ').trim();
}
