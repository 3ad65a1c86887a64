import { readFile } from 'node:fs/promises';
import { newAnswer } from '@visual-ai-answer/contract';
import { expect, onTestFinished, test } from 'vitest';
import { startServer } from '../../../testing/server.ts';
import { insertAnswer, storeEnding } from '../../engine/answers/store.ts';
import { saveBookmark } from '../../engine/answers/bookmarks.ts';
import { sqliteFile } from './database.ts';

const ANSWERS = 1_500;

// Without padding, a few of these rows leave a copy behind.
test("deleting an account leaves none of its rows' text among those of other users", async () => {
  const server = await startServer({ DATABASE_URL: '' });
  onTestFinished(server.close);
  const users = await Promise.all(Array.from({ length: 7 }, () => server.signIn()));
  const markerOf = (index: number) => `marker${index % users.length}x`;

  await server.services.platform.db.transaction().execute(async (trx) => {
    const endings = [];
    for (let index = 0; index < ANSWERS; index++) {
      const userId = users[index % users.length]?.user.id ?? '';
      const id = `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
      const begun = newAnswer({ id, kind: 'ask', text: markerOf(index) }, new Date(0));
      await insertAnswer(trx, userId, begun);
      await saveBookmark(trx, { userId }, begun, new Date(0));
      const title = markerOf(index).repeat(1 + ((index * 37) % 70));
      endings.push({ userId, answer: { ...begun, title, status: 'complete' as const }, lastEventId: 1, withdrawn: [] });
      // Rows grow when their answers end, some way behind the newest, which is what makes SQLite move them.
      if (index % 7 === 0) for (const ending of endings.splice(0)) await storeEnding(trx, ending);
    }
  });

  const holds = async (text: string) => (await readFile(sqliteFile(server.dataDir))).includes(text);
  for (const [index, user] of users.entries()) {
    await server.services.platform.scrub();
    expect(await holds(markerOf(index))).toBe(true);
    await user.delete('/me');
    expect(await holds(markerOf(index))).toBe(false);
  }
});
