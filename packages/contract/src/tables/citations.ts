import type { Claim, Support } from '../claims.ts';
import { citedNumbers, withoutCitations } from '../markdown/citations.ts';
import { isFound } from '../marks.ts';
import type { PartOf } from '../outline/part.ts';
import type { TableLayout } from './layout.ts';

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
  /** What leads into the table's own citations: "From" only if every cell was found in them. */
  credit: 'From' | 'Based on';
}

/** Lines that have more sources than this each are better served by one list. */
const MOST_PER_LINE = 1.4;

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

const sourceCounts = (lines: Cited[][]) => lines.map((line) => numbersOf(line).length).filter(Boolean);

/** The mean number of sources of the lines that have any. */
function sourcesPerLine(lines: Cited[][]): number {
  const counts = sourceCounts(lines);
  return counts.reduce((total, count) => total + count, 0) / counts.length;
}

/** A cell that is only a citation, as in a column of sources, keeps it. */
const bare = (text: string) => withoutCitations(text).trim() || text;

/** Gathers citations along whichever of the rows and columns tells the sources apart. */
export function citeOnce(
  { corner, columns, rows }: Table,
  claims: Claim[] = [],
  form: TableLayout['form'] = 'grid',
): CitedTable {
  const citedIn = (text: string, labels?: string[]): Cited => ({
    numbers: bare(text) === text && text !== corner ? [] : citedNumbers(text),
    claims: claims.filter(
      (claim) => text.includes(claim.text) && labels && labels.every((label) => claim.labels?.includes(label) ?? true),
    ),
  });
  const grid = rows.map(({ label, cells }) =>
    cells.map(({ text }, at) => citedIn(text, [label, columns[at] ?? ''].filter(Boolean))),
  );
  const byRow = rows.map(({ label }, row) => [citedIn(label), ...(grid[row] ?? [])]);
  const byColumn = columns.map((heading, at) => [citedIn(heading), ...grid.flatMap((cells) => cells[at] ?? [])]);
  const all = [...byRow.flat(), ...[corner ?? '', ...columns].map((heading) => citedIn(heading))];

  // An axis must hold every citation, which it does not where the other's headings have one of their own.
  const perLine = (lines: Cited[][]) =>
    numbersOf(lines.flat()).length === numbersOf(all).length ? sourcesPerLine(lines) : Infinity;
  // A grid's labels have little room, so they do not repeat a source. Cards have no column heads.
  const crowdsLabels = form === 'grid' && sourceCounts(byRow).length > numbersOf(all).length;
  const [perRow, perColumn] = [
    crowdsLabels ? Infinity : perLine(byRow),
    form === 'cards' ? Infinity : perLine(byColumn),
  ];
  const least = Math.min(perRow, perColumn);
  // A line's citation would seem to cover a cell that no source bore out, unless that cell is underlined.
  const own = grid.flat().flatMap((cell) => cell.claims);
  const isAnyFound = own.some(isFound);
  const isPartly = own.some(
    (claim) => (isAnyFound ? !isFound(claim) : claim.support.length === 0) && !claim.unfound && !claim.conflict,
  );
  const tellsApart = least <= MOST_PER_LINE && least < numbersOf(all).length && !isPartly;
  const axis = !tellsApart ? 'table' : perRow < perColumn ? 'rows' : 'columns';

  const shown = rows.map(({ label, cells }) => ({
    label: bare(label),
    cells: cells.map((cell) => ({ ...cell, text: bare(cell.text) })),
  }));
  const along = (lines: Cited[][], names: string[]) => lines.map((line, at) => jointCitations(names[at] ?? '', line));
  const [labels, headings] = [shown.map(({ label }) => label), columns.map(bare)];
  return {
    corner: corner && withoutCitations(corner).trim(),
    columns: headings,
    rows: shown,
    claims: claims.map((claim) => ({ ...claim, text: bare(claim.text), labels: claim.labels?.map(bare) })),
    cited: {
      table: axis === 'table' ? jointCitations('', all) : [],
      rows: axis === 'rows' ? along(byRow, labels) : [],
      columns: axis === 'columns' ? along(byColumn, headings) : [],
    },
    credit: grid.flat().every((cell) => cell.claims.some(isFound)) ? 'From' : 'Based on',
  };
}
