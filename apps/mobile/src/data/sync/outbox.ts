import { syncLimits, type Operation, type SentOperation } from '@visual-ai-answer/contract';
import type { Environment } from '../environment.ts';
import type { Sql } from '../store/database.ts';

/** UTF-8 takes up to three bytes for each of a string's units. */
const BATCH_CHARS = syncLimits.bodyBytes / 4;

export function fittingOneRequest<Item>(items: Item[], jsonOf: (item: Item) => string): Item[] {
  let chars = 0;
  return items.filter((item, index) => (chars += jsonOf(item).length) <= BATCH_CHARS || index === 0);
}

/** What the user did on this device and the server has not confirmed yet, in order. */
export function createOutbox(env: Environment) {
  /** Operations that no attempt to send has failed for. */
  const prompt = new Set<number>();

  return {
    async add(sql: Sql, operation: Operation): Promise<void> {
      if (operation.type === 'unsave') {
        // A deleted bookmark keeps no content, not even here.
        await sql("DELETE FROM outbox WHERE operation ->> '$.answer.id' = ?", operation.answerId);
      }
      if (['unsave', 'erase', 'clear'].includes(operation.type)) {
        await sql(
          `DELETE FROM outbox WHERE operation ->> '$.type' = 'changeDraft'
           AND operation ->> '$.answerId' NOT IN (SELECT id FROM history UNION ALL SELECT id FROM saved)`,
        );
      }
      await sql('INSERT INTO outbox (at, operation) VALUES (?, ?)', env.now(), JSON.stringify(operation));
      const [row] = await sql<{ sequence: number }>('SELECT last_insert_rowid() AS sequence');
      if (row) prompt.add(row.sequence);
    },

    async next(sql: Sql, limit: number): Promise<SentOperation[]> {
      const rows = await sql<{ sequence: number; at: number; operation: string }>(
        'SELECT * FROM outbox ORDER BY sequence LIMIT ?',
        limit,
      );
      return fittingOneRequest(rows, (row) => row.operation).map(({ sequence, at, operation }) => ({
        sequence,
        ageMs: Math.min(1e12, Math.max(0, Math.round(env.now() - at))),
        delayed: !prompt.has(sequence),
        operation: JSON.parse(operation) as Operation,
      }));
    },

    async confirm(sql: Sql, sent: SentOperation[]): Promise<void> {
      for (const { sequence } of sent) prompt.delete(sequence);
      await sql('DELETE FROM outbox WHERE sequence <= ?', sent.at(-1)?.sequence ?? 0);
    },

    markDelayed: () => prompt.clear(),

    async size(sql: Sql): Promise<number> {
      const [row] = await sql<{ count: number }>('SELECT count(*) AS count FROM outbox');
      return row?.count ?? 0;
    },
  };
}
