import init from '@sqlite.org/sqlite-wasm';

const RETRY_MS = 50;
const PATIENCE_MS = 10_000;

/**
 * SQLite for op-sqlite's web worker. After a reload the old page's worker may hold the store's files for a moment, and
 * by default SQLite then deletes them. This one keeps them, and waits.
 */
export default async function initPatiently(...settings: Parameters<typeof init>) {
  const sqlite = await init(...settings);
  const install = sqlite.installOpfsSAHPoolVfs.bind(sqlite);
  sqlite.installOpfsSAHPoolVfs = async (options) => {
    const keeping = { ...options, preserveOnInitFailure: true, forceReinitIfPreviouslyFailed: true };
    for (const until = Date.now() + PATIENCE_MS; ;) {
      try {
        return await install(keeping);
      } catch (error) {
        if ((error as Error).name !== 'NoModificationAllowedError' || Date.now() > until) throw error;
        await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
      }
    }
  };
  return sqlite;
}
