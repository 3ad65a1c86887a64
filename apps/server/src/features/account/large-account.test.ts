import { randomUUID } from 'node:crypto';
import { newAnswer, settled } from '@visual-ai-answer/contract';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { startServer } from '../../../testing/server.ts';
import { closeAccount } from '../../base/accounts/users.ts';
import { recordAnswer } from '../../engine/answers/changes.ts';
import { insertAnswer } from '../../engine/answers/store.ts';

const ANSWERS = 300;
const server = await startServer();
afterAll(server.close);

async function userWithHistory() {
  const ana = await server.signIn();
  await server.services.platform.db.transaction().execute(async (trx) => {
    for (let count = 0; count < ANSWERS; count++) {
      const answer = settled(newAnswer({ id: randomUUID(), kind: 'ask', text: `No. ${count}` }, new Date(count)));
      await insertAnswer(trx, ana.user.id, answer);
      await recordAnswer(trx, ana.user.id, answer);
    }
  });
  return ana;
}

const answersOn = async ({ services } = server) =>
  (await services.platform.db.selectFrom('answers').select('id').execute()).length;

test.for(['/history', '/me'])('others are served part of the way through DELETE %s', async (path) => {
  const deleting = (await userWithHistory()).delete(path);
  const left: number[] = [];
  while (left.at(-1) !== 0) {
    expect((await server.anonymous.get('/health')).status).toBe(200);
    left.push(await answersOn());
  }
  expect((await deleting).status).toBe(204);
  expect(left.filter((count) => count > 0 && count < ANSWERS)).not.toEqual([]);
});

test('the deletion of an account is finished at the next start if its server died', async () => {
  await closeAccount(server.services.platform.db, (await userWithHistory()).user.id);
  await server.stop();
  const next = await startServer(server.settings);
  onTestFinished(next.stop);
  await expect.poll(() => answersOn(next), { timeout: 20_000 }).toBe(0);
});
