const piecesOfRow = /`[^`]{1,200}`|\\\(.{1,200}?\\\)|\\\||<br ?\/?>|[^|`\\<]+|./gi;

function split(row: string, divides: (at: number) => boolean): string[] {
  const cells = [''];
  for (const { 0: piece, index } of row.matchAll(piecesOfRow)) {
    if (piece === '|' && divides(index)) cells.push('');
    else cells[cells.length - 1] += /^<br/i.test(piece) ? '\n' : piece.replaceAll('\\|', '|');
  }
  return cells.slice(cells[0] ? 0 : 1, cells.at(-1) ? undefined : -1).map((cell) => cell.trim());
}

/**
 * A table row's cells. A bar in code or in a formula divides nothing, and `<br>` is a new line.
 * A row wider than `width` has bars of its own, as in P(A|B). Failing that its last cells are joined, where Markdown would drop them.
 */
export function cellsOf(line: string, width = Infinity): string[] {
  const row = line.trim();
  const cells = split(row, () => true);
  if (cells.length <= width) return cells;
  // Citations after the closing bar are the last cell's.
  const cited = row.replace(/^(\|.*[^ \\]) *\| *(\[\d[\d[\] ]*)$/, '$1 $2 |');
  if (cited !== row) return cellsOf(cited, width);
  const spaced = split(row, (at) => (row[at - 1] ?? ' ') === ' ' && (row[at + 1] ?? ' ') === ' ');
  if (spaced.length === width) return spaced;
  return [
    ...cells.slice(0, width - 1),
    cells
      .slice(width - 1)
      .filter(Boolean)
      .join(' | ')
      .replace(/ \|(?= \[\d+\])/g, ''),
  ];
}
