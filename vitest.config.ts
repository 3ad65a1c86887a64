import { configDefaults, defineConfig } from 'vitest/config';

const [postgresOnly, s3Only] = ['**/*.postgres.test.ts', '**/*.s3.test.ts'];

function project(name: string, include: string, exclude: string[] = []) {
  return {
    extends: true as const,
    test: { name, include: [include], exclude: [...configDefaults.exclude, ...exclude] },
  };
}

// The app's screens (*.test.tsx) run under Jest's iOS and Android presets instead.
export default defineConfig({
  test: {
    env: { PUBLIC_SOURCES: 'off' },
    testTimeout: 90_000,
    hookTimeout: 240_000,
    projects: [
      project('unit', '{apps,packages,integration}/**/*.test.ts', [postgresOnly, s3Only]),
      ...(process.env.TEST_DATABASE_URL
        ? [project('postgres', '{apps/server,integration}/**/*.test.ts', [s3Only, '**/simulation/**'])]
        : []),
      ...(process.env.TEST_S3_URL ? [project('s3', `apps/server/${s3Only}`)] : []),
    ],
  },
});
