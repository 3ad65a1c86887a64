export interface Surroundings {
  /** The end of what the line has shown so far. */
  before: string;
  /** No more of the line will come in time to matter. */
  ended: boolean;
}

interface Replacement {
  length: number;
  text: string;
  /** Follows `text`, and is rewritten like the rest of the line. It must be shorter than `length`. */
  reread?: string;
}

/** Reads the start of `ahead`: what to show in place of its first `length` characters, or that it cannot tell yet. */
export type Rewrite = (ahead: string, at: Surroundings) => Replacement | 'undecided' | undefined;

const AHEAD_CHARS = 600;
const BEFORE_CHARS = 60;
const mayStartRewrite = /[`:![(【［]/;

/** Is given a line piece by piece, and returns as much of it as is settled. How the line is cut makes no difference. */
export function lineScanner(rewrites: Rewrite[]): (piece: string, endsLine: boolean) => string {
  let [held, before] = ['', ''];

  function next(endsLine: boolean): Replacement | 'undecided' {
    const plain = held.search(mayStartRewrite);
    if (plain !== 0)
      return plain < 0 ? { length: held.length, text: held } : { length: plain, text: held.slice(0, plain) };
    const at = { before, ended: endsLine || held.length >= AHEAD_CHARS };
    for (const rewrite of rewrites) {
      const result = rewrite(held.slice(0, AHEAD_CHARS), at);
      if (result) return result;
    }
    return { length: 1, text: held.charAt(0) };
  }

  return (piece, endsLine) => {
    let settled = '';
    for (held += piece; held;) {
      const result = next(endsLine);
      if (result === 'undecided') break;
      held = (result.reread ?? '') + held.slice(result.length);
      settled += result.text;
      before = (before + result.text).slice(-BEFORE_CHARS);
    }
    if (endsLine) before = '';
    return settled;
  };
}
