import type { Claim, Support } from '../claims.ts';
import { citedNumbers, withoutCitations } from '../markdown/citations.ts';
import type { PartOf } from '../outline/part.ts';

type Table = Pick<PartOf<'table'>, 'corner' | 'columns' | 'rows'>;

/** One citation for several cells. Its claim marks the words that bear each of them out. */
export interface JointCitation {
  n: number;
  claim?: Claim;
}

/** A table whose cells cite nothing, since their citations stand once for a row, a column or all of it. */
export interface CitedTable extends Table {
  claims: Claim[];
  cited: { table: JointCitation[]; rows: JointCitation[][]; columns: JointCitation[][] };
  /** Some cells end in `UNFOUND_MARK`. */
  hasUnfound: boolean;
}

/** Follows a cell that no source bore out, which a joint citation would otherwise seem to cover. */
export const UNFOUND_MARK = '†';
/** Lines that have more sources than this each are better served by one list. */
const MOST_PER_LINE = 2;

interface Cited {
  numbers: number[];
  claims: Claim[];
}

const numbersOf = (texts: Cited[]) => [...new Set(texts.flatMap(({ numbers }) => numbers))].sort((a, b) => a - b);

function jointCitations(name: string, texts: Cited[]): JointCitation[] {
  return numbersOf(texts).map((n) => {
    const supports = texts
      .flatMap(({ claims }) => claims.flatMap(({ support }) => support))
      .filter((one) => one.n === n);
    if (supports.length === 0) return { n };
    const quote = [...new Set(supports.flatMap((support) => support.quote ?? []))].join('\n');
    const found = [...new Set(supports.flatMap((support) => support.found))];
    const joint: Support = { n, marks: supports.flatMap(({ marks }) => marks), found, ...(quote && { quote }) };
    return { n, claim: { text: name, support: [joint] } };
  });
}

/** The mean number of sources of the lines that have any. */
function sourcesPerLine(lines: Cited[][]): number {
  const counts = lines.map((line) => numbersOf(line).length).filter(Boolean);
  return counts.reduce((total, count) => total + count, 0) / counts.length;
}

/** A cell that is only a citation, as in a column of sources, keeps it. */
const bare = (text: string) => withoutCitations(text).trim() || text;

/** Gathers citations along whichever of the rows and columns tells the sources apart. Cards have no column heads. */
export function citeOnce({ corner, columns, rows }: Table, claims: Claim[] = [], hasColumnHeads = true): CitedTable {
  const citedIn = (text: string, labels?: string[]): Cited => ({
    numbers: bare(text) === text ? [] : citedNumbers(text),
    claims: claims.filter(
      (claim) => text.includes(claim.text) && labels && labels.every((label) => claim.labels?.includes(label) ?? true),
    ),
  });
  const grid = rows.map(({ label, cells }) =>
    cells.map(({ text }, at) => citedIn(text, [label, columns[at] ?? ''].filter(Boolean))),
  );
  const byRow = rows.map(({ label }, row) => [citedIn(label), ...(grid[row] ?? [])]);
  const byColumn = columns.map((heading, at) => [citedIn(heading), ...grid.flatMap((cells) => cells[at] ?? [])]);
  const all = [...byRow.flat(), ...columns.map((heading) => citedIn(heading))];

  // An axis must hold every citation, which it does not where the other's headings have one of their own.
  const perLine = (lines: Cited[][]) =>
    numbersOf(lines.flat()).length === numbersOf(all).length ? sourcesPerLine(lines) : Infinity;
  const [perRow, perColumn] = [perLine(byRow), hasColumnHeads ? perLine(byColumn) : Infinity];
  const least = Math.min(perRow, perColumn);
  const axis =
    least > MOST_PER_LINE || !(least < numbersOf(all).length) ? 'table' : perRow < perColumn ? 'rows' : 'columns';
  const coverOf = (row: number, column: number) => ({ table: all, rows: byRow[row], columns: byColumn[column] })[axis];

  let hasUnfound = false;
  const shown = rows.map(({ label, cells }, row) => ({
    label: bare(label),
    cells: cells.map((cell, column) => {
      const isUnmarked = ({ support, unfound, conflict }: Claim) => support.length === 0 && !unfound && !conflict;
      const isUnfound =
        grid[row]?.[column]?.claims.some(isUnmarked) && numbersOf(coverOf(row, column) ?? []).length > 0;
      hasUnfound ||= Boolean(isUnfound);
      return { ...cell, text: bare(cell.text) + (isUnfound ? UNFOUND_MARK : '') };
    }),
  }));
  const along = (lines: Cited[][], names: string[]) => lines.map((line, at) => jointCitations(names[at] ?? '', line));
  const [labels, headings] = [shown.map(({ label }) => label), columns.map(bare)];
  return {
    corner,
    columns: headings,
    rows: shown,
    claims: claims.map((claim) => ({ ...claim, text: bare(claim.text), labels: claim.labels?.map(bare) })),
    cited: {
      table: axis === 'table' ? jointCitations('', all) : [],
      rows: axis === 'rows' ? along(byRow, labels) : [],
      columns: axis === 'columns' ? along(byColumn, headings) : [],
    },
    hasUnfound,
  };
}
