/** The rows that lists scan are kept apart from the answers themselves, so that they fill few pages. */
function tablesOfList(list: string): string[] {
  return [
    `CREATE TABLE ${list} (
      key INTEGER PRIMARY KEY,
      id TEXT NOT NULL UNIQUE,
      thread_id TEXT NOT NULL,
      at INTEGER NOT NULL,
      synced INTEGER NOT NULL,
      status TEXT NOT NULL,
      expires_at INTEGER,
      last_event_id TEXT,
      summary TEXT NOT NULL
    )`,
    `CREATE TABLE ${list}_bodies (
      key INTEGER PRIMARY KEY,
      cache_key TEXT,
      photos TEXT NOT NULL,
      words TEXT NOT NULL,
      answer TEXT NOT NULL
    )`,
    `CREATE INDEX ${list}_by_time ON ${list} (at)`,
    `CREATE INDEX ${list}_by_thread ON ${list} (thread_id, at)`,
    `CREATE INDEX ${list}_unfinished ON ${list} (key) WHERE status = 'streaming'`,
    `CREATE INDEX ${list}_by_request ON ${list}_bodies (cache_key) WHERE cache_key IS NOT NULL`,
    `CREATE VIRTUAL TABLE ${list}_search USING fts5(
      words, content = '${list}_bodies', content_rowid = 'key', detail = none, columnsize = 0, prefix = '1 2',
      tokenize = "unicode61 remove_diacritics 2 categories 'L* N* M*'"
    )`,
    // Without this, the index would keep a deleted answer's words until its next merge.
    `INSERT INTO ${list}_search (${list}_search, rank) VALUES ('secure-delete', 1)`,
    `CREATE TRIGGER ${list}_removed AFTER DELETE ON ${list} BEGIN
      INSERT INTO ${list}_search (${list}_search, rowid, words)
        SELECT 'delete', key, words FROM ${list}_bodies WHERE key = old.key;
      DELETE FROM ${list}_bodies WHERE key = old.key;
    END`,
    // Inserting into this view stores or replaces an answer in one statement, which then needs no transaction.
    `CREATE VIEW ${list}_answers AS
      SELECT at, synced, id, thread_id, status, expires_at, last_event_id, summary, cache_key, photos, words, answer
      FROM ${list} JOIN ${list}_bodies USING (key)`,
    `CREATE TRIGGER ${list}_stored INSTEAD OF INSERT ON ${list}_answers BEGIN
      DELETE FROM ${list} WHERE id = new.id;
      INSERT INTO ${list} VALUES
        (NULL, new.id, new.thread_id, new.at, new.synced, new.status, new.expires_at, new.last_event_id, new.summary);
      INSERT INTO ${list}_bodies VALUES (last_insert_rowid(), new.cache_key, new.photos, new.words, new.answer);
      INSERT INTO ${list}_search (rowid, words) VALUES (last_insert_rowid(), new.words);
    END`,
  ];
}

/** Add new ones at the end, and never change one that has shipped. */
export const migrations: string[][] = [
  [
    ...tablesOfList('history'),
    ...tablesOfList('saved'),
    'CREATE TABLE stored_values (key TEXT PRIMARY KEY, value TEXT NOT NULL)',
    `CREATE TABLE outbox (
      sequence INTEGER PRIMARY KEY AUTOINCREMENT,
      at INTEGER NOT NULL,
      operation TEXT NOT NULL
    )`,
  ],
  [
    `CREATE TABLE feed_items (
      list TEXT NOT NULL,
      id TEXT NOT NULL,
      revision INTEGER,
      deleted INTEGER NOT NULL DEFAULT 0,
      changed_at INTEGER NOT NULL DEFAULT 0,
      lost INTEGER NOT NULL DEFAULT 0,
      PRIMARY KEY (list, id)
    ) WITHOUT ROWID`,
    'CREATE INDEX feed_items_lost ON feed_items (deleted) WHERE lost',
    'CREATE INDEX history_unsynced ON history (id, status) WHERE NOT synced',
    ...['history', 'saved'].map(
      (list) => `INSERT INTO feed_items (list, id, revision)
        SELECT '${list}', id, (SELECT value ->> 'revision' FROM stored_values WHERE stored_values.key = 'sync:position')
        FROM ${list} WHERE synced`,
    ),
    // Saved is read again, to get its seals.
    `UPDATE stored_values
      SET value = json_insert(value, '$.gaps[#]', json_object('list', 'saved', 'after', 0, 'before', (value ->> 'revision') + 1))
      WHERE key = 'sync:position'`,
    'CREATE TABLE hidden_threads (id TEXT PRIMARY KEY)',
  ],
];
