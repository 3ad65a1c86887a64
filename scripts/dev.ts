import concurrently from 'concurrently';

// The server listens on the local network here, so that a phone's development build can reach it.
const { PORT = '8080', HOST = '0.0.0.0' } = process.env;

// Node's own --watch sends messages through every worker thread, which the server's worker pools refuse.
const server =
  'npx nodemon --quiet --no-stdin --signal SIGTERM --ext ts,json --ignore "*.test.ts" ' +
  '--watch apps/server/src --watch apps/server/guide --watch packages/contract/src --exec node apps/server/src/main.ts';

const { result } = concurrently(
  [
    { name: 'server', command: server, env: { PORT, HOST, DRAIN_SECONDS: '0' } },
    { name: 'app', command: 'npx expo start --dev-client', cwd: 'apps/mobile', env: { EXPO_PUBLIC_SERVER_PORT: PORT } },
  ],
  { killOthersOn: ['failure', 'success'], raw: true },
);
await result.catch(() => (process.exitCode = 1));
