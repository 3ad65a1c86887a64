import type { Support } from '@visual-ai-answer/contract';
import type { Evidence } from '../citations/context';
import { markPassage, passageFor, type Stretch } from '../citations/wording';

/** The marked words of the evidence, found again in the whole page. Without the page, the passage stands for it. */
export function markedLines(evidence: Evidence, page?: string): Stretch[][] {
  const { passage, marks } = passageFor(evidence);
  const text = page ?? passage;
  const inPage = marks.flatMap(([start, end]): Support['marks'] => {
    const at = text === passage ? start : text.indexOf(passage.slice(start, end));
    return at < 0 ? [] : [[at, at + end - start]];
  });
  const lines: Stretch[][] = [[]];
  for (const { text: words, marked } of markPassage(text, inPage)) {
    for (const [at, piece] of words.split('\n').entries()) {
      if (at > 0) lines.push([]);
      if (piece) lines.at(-1)?.push({ text: piece, marked });
    }
  }
  return lines.filter(({ length }) => length > 0);
}

export const isMarked = (line: Stretch[]) => line.some(({ marked }) => marked);

const CONTEXT_CHARS = 70;
const MARKED_LINES = 3;

function nearMark({ text, marked }: Stretch, at: number, line: Stretch[]): Stretch {
  if (marked || text.length <= CONTEXT_CHARS) return { text, marked };
  if (at === 0) return { marked, text: `… ${text.slice(-CONTEXT_CHARS).replace(/^\S* /, '')}` };
  return { marked, text: at < line.length - 1 ? ' … ' : `${text.slice(0, CONTEXT_CHARS).replace(/ \S*$/, '')} …` };
}

const markedChars = (lines: Stretch[][]) =>
  lines.flat().reduce((sum, { text, marked }) => sum + (marked ? text.length : 0), 0);

/** The lines in a row that have the most marked words. Lines from far apart would read as if they belonged together. */
function bestRunIn(lines: Stretch[][]): { from: number; run: Stretch[][] } {
  const runs = lines.map((_, from) => {
    const next = lines.slice(from, from + MARKED_LINES);
    const end = next.findIndex((line) => !isMarked(line));
    return { from, run: end < 0 ? next : next.slice(0, end) };
  });
  return runs.reduce((best, each) => (markedChars(each.run) > markedChars(best.run) ? each : best), {
    from: 0,
    run: [],
  });
}

/** The marked words with a few around them, under the line before if that is as short as a heading. */
export function excerptOf(evidence: Evidence): Stretch[][] {
  const lines = markedLines(evidence);
  const { from, run } = bestRunIn(lines);
  const [above] = lines[from - 1] ?? [];
  const leadsIn = above && above.text !== '…' && above.text.length <= CONTEXT_CHARS;
  return [...(leadsIn ? [[above]] : []), ...run.map((line) => line.map(nearMark))];
}
