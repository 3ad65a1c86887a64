/**
 * As `matchAll`, for a large global pattern that never matches nothing. `matchAll` copies its pattern, and after a few
 * garbage collections V8 compiles the copy anew, which can take tens of milliseconds.
 */
export function matchesIn(text: string, pattern: RegExp): RegExpExecArray[] {
  const matches = [];
  for (let match = pattern.exec(text); match?.[0]; match = pattern.exec(text)) matches.push(match);
  pattern.lastIndex = 0;
  return matches;
}
