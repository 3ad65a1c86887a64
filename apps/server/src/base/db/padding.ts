import type { CreateTableBuilder } from 'kysely';

export const PAGE_BYTES = 4096;

/**
 * Use as `.$call(padding)` just before a table's columns of users' text.
 *
 * When SQLite moves rows between pages it leaves stale copies behind, which `secure_delete` never reaches.
 * A page's worth of spaces pushes the text into overflow pages, which are never moved and are zeroed when freed.
 */
export function padding<Table extends string, Column extends string>(table: CreateTableBuilder<Table, Column>) {
  return table.addColumn('padding', 'text', (column) => column.defaultTo(' '.repeat(PAGE_BYTES)));
}
