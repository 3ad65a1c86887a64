// A Vitest worker runs many files, so that it loads the server once. This keeps one file from affecting the next.
import { afterAll, vi } from 'vitest';

// The app and the tests' helpers load anew. The server and the contract are Node's, and stay.
vi.resetModules();

afterAll(() => {
  vi.useRealTimers();
  vi.unstubAllEnvs();
  vi.unstubAllGlobals();
});
