import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // The app's screens (*.test.tsx) run under Jest's iOS and Android presets instead.
    include: ['{apps,packages,bench,eval,scripts}/**/*.test.ts'],
    env: { PUBLIC_SOURCES: 'off' },
    testTimeout: 60_000,
    hookTimeout: 180_000,
  },
});
