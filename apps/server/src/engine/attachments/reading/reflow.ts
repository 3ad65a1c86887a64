/** A line of running text nearly fills its column, which is at least this wide. */
const FULL_SHARE = 0.75;
const LEAST_COLUMN_CHARS = 45;
const LEAST_WRAPPED_CHARS = 30;

/** Joins the lines that only the edge of the page broke, so that a sentence can be found, checked and shown whole. */
export function reflow(text: string): string {
  const lines = text.split('\n');
  const lengths = lines.map(({ length }) => length).sort((a, b) => a - b);
  const full = Math.max(LEAST_COLUMN_CHARS, (lengths[Math.floor(lengths.length * 0.9)] ?? 0) * FULL_SHARE);
  const runsOn = (line: string, next = '') =>
    (line.length >= LEAST_WRAPPED_CHARS && /^\p{Ll}(?![.)] )/u.test(next)) ||
    (line.length >= full && /[\p{L},]$/u.test(line) && /^(?![\d.]+[.)] |\d+\.\d+ \p{Lu})[\p{L}\d\p{Sc}“"]/u.test(next));
  return lines
    .map((line, at) => line + (runsOn(line, lines[at + 1]) ? ' ' : '\n'))
    .map((line) => line.replace(/(?<=\p{L}-) $/u, ''))
    .join('')
    .trim();
}
