import { cacheKey, type Answer, type SyncList } from '@visual-ai-answer/contract';
import type { Sql } from './database.ts';
import { photosOf, searchQuery, summaryOf, wordsOf, type Summary } from './entry.ts';

export interface Shelved {
  answer: Answer;
  /** Its place in the list: when it was asked, or saved. */
  at: number;
  /** Whether it came from the server's feed. */
  synced?: boolean;
  /** Where a stream that is still open resumes. */
  lastEventId?: string;
}

/** One row of History or Saved. In History it stands for a whole thread, and `id` is its latest turn. */
export interface Entry extends Summary {
  id: string;
  threadId: string;
  at: number;
  status: Answer['status'];
  turns: number;
}

const ids = 'SELECT value FROM json_each(?)';

/** The queries behind one list of whole answers with its search index. Each takes many rows in one statement. */
function shelfOf(list: SyncList) {
  const [bodies, search] = [`${list}_bodies`, `${list}_search`];
  const keysOfIds = `SELECT key FROM ${list} WHERE id IN (${ids})`;

  function rowOf({ answer, at, synced = false, lastEventId }: Shelved) {
    const cacheable = list === 'history' && answer.status === 'complete' && answer.expiresAt;
    return [
      answer.id,
      list === 'history' ? answer.threadId : answer.id,
      at,
      Number(synced),
      answer.status,
      cacheable ? Date.parse(cacheable) : null,
      lastEventId ?? null,
      JSON.stringify(summaryOf(answer)),
    ];
  }

  async function remove(sql: Sql, answerIds: string[]): Promise<void> {
    if (answerIds.length === 0) return;
    const json = JSON.stringify(answerIds);
    await sql(
      `INSERT INTO ${search} (${search}, rowid, words)
       SELECT 'delete', key, words FROM ${bodies} WHERE key IN (${keysOfIds}) ORDER BY key`,
      json,
    );
    await sql(`DELETE FROM ${bodies} WHERE key IN (${keysOfIds})`, json);
    await sql(`DELETE FROM ${list} WHERE id IN (${ids})`, json);
  }

  async function put(sql: Sql, items: Shelved[]): Promise<void> {
    if (items.length === 0) return;
    const answerIds = items.map((item) => item.answer.id);
    await remove(sql, answerIds);
    await sql(
      `INSERT INTO ${list} (id, thread_id, at, synced, status, expires_at, last_event_id, summary)
       SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5, value ->> 6, value ->> 7
       FROM json_each(?)`,
      JSON.stringify(items.map(rowOf)),
    );
    await sql(
      `INSERT INTO ${bodies} VALUES ${items.map(() => `((SELECT key FROM ${list} WHERE id = ?), ?, ?, ?, ?)`).join()}`,
      ...items.flatMap(({ answer }) => [
        answer.id,
        list === 'history' && answer.expiresAt ? cacheKey(answer.request) : null,
        JSON.stringify(photosOf(answer)),
        wordsOf(answer),
        JSON.stringify(answer),
      ]),
    );
    await sql(
      `INSERT INTO ${search} (rowid, words) SELECT key, words FROM ${bodies} WHERE key IN (${keysOfIds}) ORDER BY key`,
      JSON.stringify(answerIds),
    );
  }

  async function select(sql: Sql, condition: string, ...values: (string | number)[]): Promise<Shelved[]> {
    const rows = await sql<{ answer: string; at: number; synced: number; last_event_id: string | null }>(
      `SELECT answer, at, synced, last_event_id FROM ${list} JOIN ${bodies} USING (key) WHERE ${condition}`,
      ...values,
    );
    return rows.map((row) => ({
      answer: JSON.parse(row.answer) as Answer,
      at: row.at,
      synced: row.synced === 1,
      lastEventId: row.last_event_id ?? undefined,
    }));
  }

  async function selectIds(sql: Sql, condition: string, ...values: string[]): Promise<string[]> {
    const rows = await sql<{ id: string }>(`SELECT id FROM ${list} WHERE ${condition} ORDER BY at, key`, ...values);
    return rows.map((row) => row.id);
  }

  /** Newest first. With `typed`, only threads in which some turn holds those words. */
  async function entries(sql: Sql, limit: number, typed = ''): Promise<Entry[]> {
    const query = searchQuery(typed);
    const inThread = `FROM ${list} turn WHERE turn.thread_id = thread`;
    const turn = (column: string, order: string) => `(SELECT ${column} ${inThread} ORDER BY ${order} LIMIT 1)`;
    // Along the index by time, SQLite can stop at the limit however many rows match.
    const matching = query ? `WHERE +key IN (SELECT rowid FROM ${search}(?))` : '';
    const rows = await sql<Omit<Entry, keyof Summary> & { summary: string }>(
      `SELECT id, thread_id AS threadId, at, status,
         (SELECT count(*) ${inThread}) AS turns, ${turn('summary', 'at, key')} AS summary
       FROM (SELECT DISTINCT thread_id AS thread FROM ${list} INDEXED BY ${list}_by_time ${matching} ORDER BY at DESC LIMIT ?)
       JOIN ${list} ON key = ${turn('key', 'at DESC, key DESC')}
       ORDER BY at DESC`,
      ...(query ? [query] : []),
      limit,
    );
    return rows.map(({ summary, ...row }) => ({ ...row, ...(JSON.parse(summary) as Summary) }));
  }

  return {
    put,
    remove,
    entries,
    get: async (sql: Sql, id: string) => (await select(sql, 'id = ?', id))[0],
    getMany: (sql: Sql, answerIds: string[]) => select(sql, `id IN (${ids})`, JSON.stringify(answerIds)),
    streaming: (sql: Sql) => select(sql, "status = 'streaming'"),
    cached: async (sql: Sql, key: string, now: number) =>
      (await select(sql, 'cache_key = ? AND expires_at > ? ORDER BY at DESC LIMIT 1', key, now))[0],
    ids: (sql: Sql) => selectIds(sql, 'TRUE'),
    unsyncedIds: (sql: Sql) => selectIds(sql, 'NOT synced'),
    turnIds: (sql: Sql, threadId: string) => selectIds(sql, 'thread_id = ?', threadId),

    async countBesides(sql: Sql, answerIds: string[]): Promise<number> {
      const [row] = await sql<{ count: number }>(
        `SELECT (SELECT count(*) FROM ${list}) - count(*) AS count FROM ${list} WHERE id IN (${ids})`,
        JSON.stringify(answerIds),
      );
      return row?.count ?? 0;
    },

    async photos(sql: Sql): Promise<string[]> {
      const rows = await sql<{ url: string }>(
        `SELECT value AS url FROM ${list} JOIN ${bodies} USING (key), json_each(photos)
         GROUP BY value ORDER BY max(at) DESC`,
      );
      return rows.map((row) => row.url);
    },

    async clear(sql: Sql): Promise<void> {
      await sql(`INSERT INTO ${search} (${search}) VALUES ('delete-all')`);
      await sql(`DELETE FROM ${bodies}`);
      await sql(`DELETE FROM ${list}`);
    },
  };
}

export const shelves = { history: shelfOf('history'), saved: shelfOf('saved') };
