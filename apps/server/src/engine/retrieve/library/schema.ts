/** Raise it when the tables, the way text is analysed or the built-in entries change: every shelf is then rebuilt. */
export const formatVersion = 14;

// Text is stemmed before it is indexed, so that the index and the ranker see the same terms.
export const schema = `
  CREATE TABLE IF NOT EXISTS documents (
    id INTEGER PRIMARY KEY, identity TEXT NOT NULL, language TEXT NOT NULL, form TEXT NOT NULL,
    importance REAL NOT NULL, first_chunk INTEGER NOT NULL, last_chunk INTEGER NOT NULL, details TEXT NOT NULL
  );
  CREATE INDEX IF NOT EXISTS documents_identity ON documents (identity);
  CREATE TABLE IF NOT EXISTS chunks (
    id INTEGER PRIMARY KEY, document INTEGER NOT NULL, heading TEXT NOT NULL, terms TEXT NOT NULL, text TEXT NOT NULL
  );
  CREATE TABLE IF NOT EXISTS word_index (term TEXT, block INTEGER, entries BLOB NOT NULL, UNIQUE (term, block));
  CREATE TABLE IF NOT EXISTS names (
    key TEXT, document INTEGER, strength REAL NOT NULL, PRIMARY KEY (key, document)
  ) WITHOUT ROWID;
  CREATE TABLE IF NOT EXISTS vocabulary (
    term TEXT PRIMARY KEY, chunks INTEGER NOT NULL, upper INTEGER NOT NULL, lower INTEGER NOT NULL
  ) WITHOUT ROWID;
  CREATE TABLE IF NOT EXISTS related (term TEXT PRIMARY KEY, others TEXT NOT NULL) WITHOUT ROWID;
  CREATE TABLE IF NOT EXISTS points (key TEXT PRIMARY KEY, lat REAL NOT NULL, lon REAL NOT NULL) WITHOUT ROWID;
  CREATE TABLE IF NOT EXISTS photos (key TEXT NOT NULL, place TEXT NOT NULL, rank INTEGER NOT NULL, picture TEXT NOT NULL);
  CREATE INDEX IF NOT EXISTS photos_key ON photos (key);
`;
