import { expect, onTestFinished, test } from 'vitest';
import { delta, scriptAsks } from '../apps/server/testing/scripted-writer.ts';
import { startServer } from '../apps/server/testing/server.ts';
import { filesHolding } from './support/phone.ts';

test('rows that SQLite moved between pages leave no copy when one user of several clears', async () => {
  const server = await startServer({ DATABASE_URL: '', ASKS_PER_10_MIN: '1000' });
  onTestFinished(server.close);
  let asked = 0;
  scriptAsks(server, ({ emit }, text) => emit(delta(`${text} `.repeat(1 + ((asked++ * 37) % 90)))));
  const users = [];
  while (users.length < 5) users.push(await server.signIn());

  for (let round = 0; round < 80; round++) {
    await Promise.all(users.map((user, index) => user.ask(`marker${index}x ${round}`)));
  }
  for (const [index, user] of users.entries()) {
    expect(filesHolding(server.dataDir, `marker${index}x`)).not.toEqual([]);
    await user.delete('/history');
    expect(filesHolding(server.dataDir, `marker${index}x`)).toEqual([]);
  }
});
