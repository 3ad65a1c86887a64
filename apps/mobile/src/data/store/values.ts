import { createStore } from 'zustand/vanilla';
import type { Monitor } from '../environment.ts';
import type { Database, Sql } from './database.ts';

export type Values = Awaited<ReturnType<typeof loadValues>>;

/**
 * Small JSON values, all held in memory so that a screen reads them while it renders.
 * Keys that start with `draft:` go when history is cleared, or with the thread whose id they end in.
 * Those that start with `device:` outlive a sign-out.
 */
export async function loadValues(database: Database, monitor: Monitor) {
  const rows = await database.run((sql) => sql<{ key: string; value: string }>('SELECT * FROM stored_values'));
  const state = createStore<Record<string, unknown>>(() =>
    Object.fromEntries(rows.map((row) => [row.key, JSON.parse(row.value)])),
  );
  const unsaved = new Set<string>();

  const store = (sql: Sql, key: string, value: unknown) =>
    value === undefined
      ? sql('DELETE FROM stored_values WHERE key = ?', key)
      : sql('REPLACE INTO stored_values VALUES (?, ?)', key, JSON.stringify(value));

  async function setIn(sql: Sql, key: string, value: unknown): Promise<void> {
    const before = state.getState()[key];
    if (JSON.stringify(value) === JSON.stringify(before)) return;
    await store(sql, key, value);
    state.setState({ [key]: value });
    database.onRollback(() => state.setState({ [key]: before }));
  }

  return {
    state,
    get: <Value>(key: string) => state.getState()[key] as Value | undefined,
    setIn,

    /** Takes effect at once. Keystrokes that come while the disk is busy share one write. */
    set(key: string, value: unknown): void {
      state.setState({ [key]: value });
      if (unsaved.has(key)) return;
      unsaved.add(key);
      database
        .run((sql) => {
          unsaved.delete(key);
          return store(sql, key, state.getState()[key]);
        })
        .catch(monitor.error);
    },

    async removeIn(sql: Sql, matches: (key: string) => boolean): Promise<void> {
      for (const key of Object.keys(state.getState()).filter(matches)) await setIn(sql, key, undefined);
    },
  };
}
