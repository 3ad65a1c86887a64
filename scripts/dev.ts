import concurrently from 'concurrently';

const { PORT = '8080', HOST = '0.0.0.0' } = process.env;

// The server listens on the local network here, so that a phone's development build can reach it.
const { result } = concurrently(
  [
    { name: 'server', command: 'node --watch --watch-preserve-output apps/server/src/main.ts', env: { PORT, HOST } },
    { name: 'app', command: 'npx expo start --dev-client', cwd: 'apps/mobile', env: { EXPO_PUBLIC_SERVER_PORT: PORT } },
  ],
  { killOthersOn: ['failure'], raw: true },
);
await result.catch(() => (process.exitCode = 1));
