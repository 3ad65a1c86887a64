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

/** A name that cites `n` for these cells. Undefined where one citation could not show all that theirs do. */
function citingFor(name: string, n: number, cells: string[], claims: Claim[]): Claim | undefined {
  const support = jointSupport(n, cells, claims);
  const hasQuote = claims.some((claim) => cells.includes(claim.text) && claim.support.some(({ quote }) => quote));
  if (claims.length > 0 && (support.found.length === 0 || hasQuote)) return undefined;
  return { text: citedNumbers(name).includes(n) ? name : `${name} [${n}]`, support: [support] };
}

/** Where a row's label cites a source, its cells do not repeat it. A row with an unsourced claim stays as it is. */
export function citeRows({ columns, rows }: Table, claims: Claim[] = []): Table & { claims: Claim[] } {
  const unsourced = new Set(claims.flatMap(({ text, support }) => (support.length === 0 ? text : [])));
  const cited = rows.map(({ label, cells }) => {
    const n = onlySource(label);
    const texts = cells.map(({ text }) => text);
    if (n === undefined || texts.some((text) => unsourced.has(withoutCitations(text)))) return { label, cells };
    const citing = texts.filter((text) => onlySource(text) === n);
    const claim = citingFor(label, n, citing, claims);
    const shown = (text: string) => (claim && citing.includes(text) ? withoutCitations(text) : text);
    return { label, cells: cells.map((cell) => ({ ...cell, text: shown(cell.text) })), claim };
  });
  return {
    columns,
    rows: cited.map(({ label, cells }) => ({ label, cells })),
    claims: claims.length === 0 ? claims : [...claims, ...cited.flatMap(({ claim }) => claim ?? [])],
  };
}

/** Moves a citation that runs down a column to its heading. Cells with another source keep their own. */
export function citeColumns({ columns, rows }: Table, claims: Claim[] = []): Table & { claims: Claim[] } {
  if (claims.some(({ support }) => support.length === 0)) return { columns, rows, claims };
  const headings = columns.map((name, index) => {
    const cells = rows.map((row) => row.cells[index]?.text ?? '');
    const n = sharedSource(cells);
    if (n === undefined) return { text: name, support: [] };
    const citing = cells.filter((text) => onlySource(text) === n);
    return citingFor(name, n, citing, claims) ?? { text: name, support: [] };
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
