import { newAnswer, type Answer } from '@visual-ai-answer/contract';
import { expect, test } from 'vitest';
import { createData } from '../create-data.ts';
import { nodeEnvironment } from '../testing/environment.ts';

test('an answer that is read again keeps the blocks and sources on screen, so none is redrawn', async () => {
  const { env, store, open } = await createData(nodeEnvironment());
  const answer: Answer = {
    ...newAnswer({ id: env.newId(), kind: 'ask', text: 'Why?' }, new Date()),
    blocks: [{ type: 'text', id: 'opening', icon: '', payload: { text: 'Because [1].' }, sourceRefs: [1] }],
    sources: [
      { n: 1, title: 'Why', url: 'https://example.org/', publisher: 'Example', passage: 'Because.', date: null },
    ],
  };
  open.show(answer);
  await store.run((sql) => store.put(sql, 'history', [{ answer: { ...answer, status: 'complete' }, at: 0 }]));
  await store.run((sql) => open.reload(sql, [answer.id]));

  expect(open.get(answer.id)?.status).toBe('complete');
  expect(open.get(answer.id)?.blocks[0]).toBe(answer.blocks[0]);
  expect(open.get(answer.id)?.sources).toBe(answer.sources);
});
