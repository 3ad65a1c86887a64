/** How a text is read. An `Outline` is one. */
export interface Reading {
  /** False where `[1]` is the writer's own text, as in a skill's result. */
  cited?: boolean;
  /** Only their addresses are links. They also settle whether `items[7].` cites anything. */
  sources?: readonly { n: number; url: string }[];
}

/** Enough of the text on each side of a run of brackets to judge it. */
export const CITATION_CONTEXT_CHARS = 40;

const opensValue = /(?:[=\]\\]|= )$/;
const codeName = /(?:^|[\s(*+=,-])[a-z]$|\b(?:[a-z]{2,}[A-Z]|[a-z\d]+_)\w*[a-z]$/;
const amount = /\d (?:[ghlmst]|[a-z]{2,})$/;
const lowerCaseWord = /(?:^|[^\p{L}\d])[a-z]+$/u;
const sentenceGoesOn = /^(?: *[\p{L}\d=+<>/[]|\.\w|\()/u;

/** A sentence seldom ends on these, so brackets after them hold what it speaks of. */
const awaitsValue =
  /(?:→|\b(?:is|are|be|as|of|in|to|and|or|like|get|gives|returns|prints|becomes|list|array|vector|interval|range))[ *]*$/i;

/** Tells a run such as `[1][2]` from an index or a value: `a[7]`, `grid[0][1]`, `x = [5]`, `items[2] is third`. */
export function isCitation(numbers: number[], before: string, after: string, { sources }: Reading): boolean {
  if (numbers.includes(0) || opensValue.test(before)) return false;
  // A footnote or a list of sources starts with its label.
  if (/(?:^|\n)$/.test(before) && after.startsWith(':')) return false;
  const isKnown = sources?.some(({ n }) => numbers.includes(n)) ?? true;
  if (!isKnown && awaitsValue.test(before)) return false;
  if (amount.test(before)) return true;
  if (codeName.test(before)) return false;
  if (!lowerCaseWord.test(before)) return true;
  return !sentenceGoesOn.test(after) && isKnown;
}

/** The same for `[1, 2]` or `[1-3]`. Taking a list for citations would lose it, so doubt leaves it be. */
export function isCitationList(before: string, after: string): boolean {
  if (/\p{L}{3}[.!?。] ?$/u.test(before)) return true;
  if (!/[\p{L}\d]/u.test(before) || /[=:>|+,([][ *]*$/.test(before) || awaitsValue.test(before)) return false;
  return /^(?:[.!?;。]| ?[|[]| ?$)/.test(after) || (/^[,，]/.test(after) && before.split(' ').length > 4);
}
