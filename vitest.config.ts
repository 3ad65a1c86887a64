import { globSync, readFileSync } from 'node:fs';
import { configDefaults, defineConfig } from 'vitest/config';

const [postgresOnly, s3Only] = ['**/*.postgres.test.ts', '**/*.s3.test.ts'];
/** Each starts one server, and sets it to SQLite itself. */
const sqliteOnly = ['**/simulation/**', 'integration/deletion.test.ts', '**/db/padding.test.ts'];

function project(name: string, include: string[], exclude: string[] = []) {
  return { extends: true as const, test: { name, include, exclude: [...configDefaults.exclude, ...exclude] } };
}

/** Only these helpers lead to PostgreSQL, so any other test would run just as it did in `unit`. */
function testsWithDatabase(): string[] {
  return globSync('{apps/server/src,integration}/**/*.test.ts').filter((file) =>
    /testing\/(server|database)\.ts|support\/set-up\.ts|TEST_DATABASE_URL/.test(readFileSync(file, 'utf8')),
  );
}

// The app's screens (*.test.tsx) run under Jest's iOS and Android presets instead.
export default defineConfig({
  test: {
    env: { PUBLIC_SOURCES: 'off' },
    testTimeout: 90_000,
    hookTimeout: 240_000,
    maxWorkers: '100%',
    isolate: false,
    setupFiles: ['scripts/test/between-files.ts'],
    // Node loads the server and the contract itself, as in production, and from its compile cache. `vi.mock` does not
    // reach them.
    server: { deps: { external: [/\/(apps\/server|packages\/contract)\/src\/(?!.*(\.test\.ts|\/testing\/))/] } },
    projects: [
      project('unit', ['{apps,packages,integration}/**/*.test.ts'], [postgresOnly, s3Only]),
      ...(process.env.TEST_DATABASE_URL ? [project('postgres', testsWithDatabase(), [s3Only, ...sqliteOnly])] : []),
      ...(process.env.TEST_S3_URL ? [project('s3', [`apps/server/${s3Only}`])] : []),
    ],
  },
});
