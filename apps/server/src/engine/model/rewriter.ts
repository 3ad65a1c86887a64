/** One kind of thing to find in streamed text. Patterns are tried where one of `starts` stands. */
export interface Rule {
  starts: string;
  /** Matches from there to the end of the text so far while more text could change the outcome. Keep it bounded. */
  undecided: RegExp;
  match: RegExp;
  /** What takes the match's place; nothing by default. */
  replace?: (match: RegExpExecArray) => string;
  /** The match opens a stretch that runs up to this text, which is dropped unless `keep` is set. */
  until?: (match: RegExpExecArray) => string;
  keep?: boolean;
}

/** Takes the next piece of a text and returns what is safe to pass on. `last` releases what was held back. */
export type Rewriter = (piece: string, last?: boolean) => string;

function matchAt(pattern: RegExp, text: string, index: number): RegExpExecArray | null {
  pattern.lastIndex = index;
  return pattern.exec(text);
}

/** Makes rewriters whose output is the same however the text is cut into pieces. Patterns must be sticky. */
export function rewriterOf(rules: Rule[]): () => Rewriter {
  const rulesByStart = new Map<string, Rule[]>();
  for (const rule of rules) {
    for (const start of rule.starts) rulesByStart.set(start, [...(rulesByStart.get(start) ?? []), rule]);
  }

  return () => {
    // One character stays in front of the held text, for patterns that look behind.
    let held = '\n';
    let stretch: { end: string; keep?: boolean } | undefined;

    return (piece, last = false) => {
      const text = held + piece;
      let output = '';
      let at = 1;
      scan: while (at < text.length) {
        if (stretch) {
          const found = text.indexOf(stretch.end, at);
          const safe = last ? text.length : Math.max(at, text.length - stretch.end.length + 1);
          const next = found < 0 ? safe : found + stretch.end.length;
          if (stretch.keep) output += text.slice(at, next);
          at = next;
          if (found < 0) break;
          stretch = undefined;
          continue;
        }
        for (const rule of rulesByStart.get(text.charAt(at)) ?? []) {
          if (!last && matchAt(rule.undecided, text, at)) break scan;
          const match = matchAt(rule.match, text, at);
          if (!match) continue;
          output += rule.keep ? match[0] : (rule.replace?.(match) ?? '');
          stretch = rule.until && { end: rule.until(match), keep: rule.keep };
          at += match[0].length;
          continue scan;
        }
        output += text.charAt(at++);
      }
      held = text.slice(at - 1);
      return output;
    };
  };
}

/** A pattern for the starts of these words, whole words included: `prefixesOf('ab')` is `a(?:b)?`. */
export function prefixesOf(...words: string[]): string {
  const nested = (word: string) =>
    Array.from(word, (letter) => letter.replace(/[^\w]/, '\\$&')).reduceRight(
      (rest, letter) => `${letter}(?:${rest})?`,
    );
  return `(?:${words.map(nested).join('|')})`;
}
