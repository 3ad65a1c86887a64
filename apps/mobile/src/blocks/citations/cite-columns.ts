import { citedNumbers, withoutCitations, type Claim, type PartOf, type Support } from '@visual-ai-answer/contract';

type Table = Pick<PartOf<'table'>, 'columns' | 'rows'>;

function onlySource(text = ''): number | undefined {
  const [n, another] = citedNumbers(text);
  return another === undefined ? n : undefined;
}

/** The source of most of these cells. An uncited cell rules it out, as that cell would seem to have it too. */
function sharedSource(cells: string[]): number | undefined {
  if (cells.length < 2 || cells.some((text) => citedNumbers(text).length === 0)) return undefined;
  const numbers = cells.map(onlySource);
  return numbers.find((n) => numbers.filter((other) => other === n).length > cells.length / 2);
}

/** It marks the words of every cell, and names only the checks that all of them passed. */
function jointSupport(n: number, cells: string[], claims: Claim[]): Support {
  const supports = cells.map((cell) => claims.find(({ text }) => text === cell)?.support.find((one) => one.n === n));
  const found = supports[0]?.found.filter((check) => supports.every((support) => support?.found.includes(check)));
  return { n, marks: supports.flatMap((support) => support?.marks ?? []), found: found ?? [] };
}

/** Moves a citation that runs down a column to its heading. Cells with another source keep their own. */
export function citeColumns({ columns, rows }: Table, claims: Claim[] = []): Table & { claims: Claim[] } {
  if (claims.some(({ support }) => support.length === 0)) return { columns, rows, claims };
  const headings = columns.map((name, index) => {
    const cells = rows.map((row) => row.cells[index]?.text ?? '');
    const n = sharedSource(cells);
    if (n === undefined) return { text: name, support: [] };
    const citing = cells.filter((text) => onlySource(text) === n);
    const support = jointSupport(n, citing, claims);
    const isLossless =
      claims.length === 0 ||
      (support.found.length > 0 && claims.every((claim) => !claim.support.some(({ quote }) => quote)));
    return isLossless ? { text: `${name} [${n}]`, support: [support] } : { text: name, support: [] };
  });
  const moved = (text: string, index: number) => headings[index]?.support.some(({ n }) => n === onlySource(text));
  return {
    columns: headings.map(({ text }) => text),
    rows: rows.map(({ label, cells }) => ({
      label,
      cells: cells.map((cell, index) =>
        moved(cell.text, index) ? { ...cell, text: withoutCitations(cell.text) } : cell,
      ),
    })),
    claims: [...claims, ...headings.filter(({ support }) => support.length > 0)],
  };
}
