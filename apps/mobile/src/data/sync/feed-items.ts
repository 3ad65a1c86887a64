import { settled, type Change, type Operation, type Recovered, type SyncList } from '@visual-ai-answer/contract';
import type { Sql } from '../store/database.ts';
import { listTables } from '../store/list-tables.ts';
import { fittingOneRequest } from './outbox.ts';

async function awaitFeed(sql: Sql, list: SyncList, ids: string[], deleted: boolean): Promise<void> {
  await sql(
    `INSERT INTO feed_items (list, id, deleted) SELECT ?, value, ? FROM json_each(?) WHERE TRUE
     ON CONFLICT DO UPDATE SET revision = NULL, deleted = excluded.deleted`,
    list,
    Number(deleted),
    JSON.stringify(ids),
  );
}

/**
 * The revision by which the server had each item or its deletion, so that the device can give back what a restore
 * undid. It holds ids only. The revision is null from a change on this device until the feed reports it.
 */
export const feedItems = {
  async record(sql: Sql, changes: Change[], revision: number): Promise<void> {
    if (changes.length === 0) return;
    const rows = changes.map(({ list, id, answer, changedAt = 0 }) => [list, id, answer === null, changedAt]);
    await sql(
      `REPLACE INTO feed_items (revision, list, id, deleted, changed_at)
       SELECT ?, value ->> 0, value ->> 1, value ->> 2, value ->> 3 FROM json_each(?)`,
      revision,
      JSON.stringify(rows),
    );
  },

  async recordOwn(sql: Sql, operation: Operation): Promise<void> {
    if (operation.type === 'save') await awaitFeed(sql, 'saved', [operation.answer.id], false);
    if (operation.type === 'unsave') await awaitFeed(sql, 'saved', [operation.answerId], true);
    if (operation.type === 'erase') await awaitFeed(sql, 'history', operation.answerIds, true);
    if (operation.type === 'clear') {
      await sql("UPDATE feed_items SET revision = NULL, deleted = 1 WHERE list = 'history' AND NOT deleted");
    }
  },

  /** A change of the device's own counts as just after the one that it followed. */
  loseAfter: (sql: Sql, revision: number) =>
    sql(
      `UPDATE feed_items SET lost = 1, changed_at = changed_at + (revision IS NULL)
       WHERE NOT lost AND (revision IS NULL OR revision > ?)`,
      revision,
    ),

  /** Call once the whole feed is read: an answer that was streamed here and is not on it, the server does not have. */
  loseUnreported: (sql: Sql) =>
    sql(
      `INSERT OR IGNORE INTO feed_items (list, id, lost)
       SELECT 'history', id, 1 FROM history WHERE NOT synced AND status != 'streaming'`,
    ),

  anyLost: async (sql: Sql) => (await sql('SELECT 1 FROM feed_items WHERE lost LIMIT 1')).length > 0,

  async nextLost(sql: Sql, limit: number): Promise<Recovered[]> {
    const rows = await sql<{ list: SyncList; id: string; deleted: number; changedAt: number }>(
      'SELECT list, id, deleted, changed_at AS changedAt FROM feed_items WHERE lost ORDER BY deleted DESC LIMIT ?',
      limit,
    );
    const items: Recovered[] = [];
    for (const { deleted, ...item } of rows) {
      const held = await listTables[item.list].get(sql, item.id);
      if (deleted) items.push({ ...item, answer: null });
      else if (held) items.push({ ...item, answer: settled(held.answer), savedAt: new Date(held.at).toISOString() });
      else await sql('DELETE FROM feed_items WHERE list = ? AND id = ?', item.list, item.id);
    }
    if (items.length === 0 && rows.length > 0) return feedItems.nextLost(sql, limit);
    return fittingOneRequest(items, (item) => JSON.stringify(item));
  },

  async confirm(sql: Sql, sent: Recovered[]): Promise<void> {
    for (const { list, id } of sent) {
      await sql('UPDATE feed_items SET lost = 0, revision = NULL WHERE list = ? AND id = ?', list, id);
    }
  },
};
