/** A table row's cells. A bar in code or in a formula divides nothing, and `<br>` is a new line. */
export function cellsOf(row: string): string[] {
  const cells = [''];
  for (const [piece] of row.trim().matchAll(/`[^`]{1,200}`|\\\(.{1,200}?\\\)|\\\||<br ?\/?>|[^|`\\<]+|./gi)) {
    if (piece === '|') cells.push('');
    else cells[cells.length - 1] += /^<br/i.test(piece) ? '\n' : piece.replaceAll('\\|', '|');
  }
  return cells.slice(cells[0] ? 0 : 1, cells.at(-1) ? undefined : -1).map((cell) => cell.trim());
}

/** Cells past the header's last join that one, where Markdown would drop them. */
export function fitCells(cells: string[], width: number): string[] {
  return cells.length > width
    ? [
        ...cells.slice(0, width - 1),
        cells
          .slice(width - 1)
          .filter(Boolean)
          .join(' '),
      ]
    : cells;
}
