import { cacheKey, type Answer, type SyncList, type TurnLink } from '@visual-ai-answer/contract';
import type { SqlValue } from '../environment.ts';
import type { Sql } from './database.ts';
import { photosOf, searchQuery, summaryOf, wordsOf, type Summary } from './entry.ts';

export interface ListedAnswer {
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

export type Content = Pick<ListedAnswer, 'answer' | 'lastEventId'>;

/** Once the feed has brought an answer, that copy is final and what was streamed no longer counts. */
export type Guard = 'unlessSynced';

const ids = 'SELECT value FROM json_each(?)';
const marksFor = (values: unknown[]) => values.map(() => '?').join();

/** The queries behind one list of whole answers with its search index. */
function tablesOf(list: SyncList) {
  const [bodies, search] = [`${list}_bodies`, `${list}_search`];
  const shown = list === 'history' ? 'thread_id NOT IN hidden_threads' : 'TRUE';

  /** The columns of the view that stores answers, after `at` and `synced`. */
  function columnsOf({ answer, lastEventId }: Content): SqlValue[] {
    const cachedUntil = list === 'history' && answer.status === 'complete' && answer.expiresAt;
    return [
      answer.id,
      list === 'history' ? answer.threadId : answer.id,
      answer.status,
      cachedUntil ? Date.parse(cachedUntil) : null,
      lastEventId ?? null,
      JSON.stringify(summaryOf(answer)),
      cachedUntil ? cacheKey(answer.request) : null,
      JSON.stringify(photosOf(answer)),
      wordsOf(answer),
      JSON.stringify(answer),
    ];
  }

  async function put(sql: Sql, items: ListedAnswer[]): Promise<void> {
    const rows = items.map((item) => [item.at, Number(item.synced ?? false), ...columnsOf(item)]);
    await sql(`INSERT INTO ${list}_answers VALUES ${rows.map((row) => `(${marksFor(row)})`).join()}`, ...rows.flat());
  }

  /** Replaces the content of an answer that is there, and resolves to whether it was. */
  async function update(sql: Sql, content: Content, guard?: Guard): Promise<boolean> {
    const columns = columnsOf(content);
    const rows = await sql(
      `INSERT INTO ${list}_answers SELECT at, synced, ${marksFor(columns)}
       FROM ${list} WHERE id = ? ${guard ? 'AND NOT synced' : ''} RETURNING id`,
      ...columns,
      content.answer.id,
    );
    return rows.length > 0;
  }

  /** Resolves to whether any of them was there. */
  async function remove(sql: Sql, answerIds: string[], guard?: Guard): Promise<boolean> {
    const condition = `id IN (${ids}) ${guard ? 'AND NOT synced' : ''}`;
    return (await sql(`DELETE FROM ${list} WHERE ${condition} RETURNING id`, JSON.stringify(answerIds))).length > 0;
  }

  async function select(sql: Sql, condition: string, ...values: (string | number)[]): Promise<ListedAnswer[]> {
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
    // A first turn has the thread's id, unless it was retried: it is then the one that follows no other.
    const firstSummary = `coalesce((SELECT summary FROM ${list} WHERE id = thread), (
      SELECT summary FROM ${list} JOIN ${bodies} USING (key) WHERE thread_id = thread
      ORDER BY answer ->> '$.request.parentId' IS NOT NULL, at, key LIMIT 1))`;
    // Along the index by time, SQLite can stop at the limit however many rows match.
    const matching = `WHERE ${shown} ${query ? `AND +key IN (SELECT rowid FROM ${search}(?))` : ''}`;
    const rows = await sql<Omit<Entry, keyof Summary> & { summary: string }>(
      `SELECT id, thread_id AS threadId, at, status,
         (SELECT count(*) ${inThread}) AS turns, ${firstSummary} AS summary
       FROM (SELECT DISTINCT thread_id AS thread FROM ${list} INDEXED BY ${list}_by_time ${matching} ORDER BY at DESC LIMIT ?)
       JOIN ${list} ON key = (SELECT key ${inThread} ORDER BY at DESC, key DESC LIMIT 1)
       ORDER BY at DESC`,
      ...(query ? [query] : []),
      limit,
    );
    return rows.map(({ summary, ...row }) => ({ ...row, ...(JSON.parse(summary) as Summary) }));
  }

  return {
    put,
    update,
    remove,
    entries,
    get: async (sql: Sql, id: string) => (await select(sql, 'id = ?', id))[0],
    streaming: (sql: Sql) => select(sql, "status = 'streaming'"),
    cached: async (sql: Sql, key: string, now: number) =>
      (await select(sql, `cache_key = ? AND expires_at > ? AND ${shown} ORDER BY at DESC LIMIT 1`, key, now))[0],
    ids: (sql: Sql) => selectIds(sql, 'TRUE'),
    unsyncedIds: (sql: Sql) => selectIds(sql, 'NOT synced'),
    turnIds: (sql: Sql, threadId: string) => selectIds(sql, 'thread_id = ?', threadId),
    turnLinks: (sql: Sql, threadId: string) =>
      sql<TurnLink>(
        `SELECT id, answer ->> '$.request.parentId' AS parentId, answer ->> '$.request.retryOf' AS retryOf
         FROM ${list} JOIN ${bodies} USING (key) WHERE thread_id = ? ORDER BY at, key`,
        threadId,
      ),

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

export const listTables = { history: tablesOf('history'), saved: tablesOf('saved') };
