import { newAnswer, type AnswerEvent } from '@visual-ai-answer/contract';
import { expect, test, vi } from 'vitest';
import { createData } from '../create-data.ts';
import { nodeEnvironment } from '../testing/environment.ts';

const block = (id: string): AnswerEvent => ({ type: 'text', id, icon: '', payload: { text: '' }, sourceRefs: [] });
const word = (text: string): AnswerEvent => ({ type: 'delta', id: 'opening', text });

test('the first word shows at once, and those behind it together, after a pause or with the next block', async () => {
  vi.useFakeTimers();
  const { readable, writable } = new TextEncoderStream();
  const writer = writable.getWriter();
  const { env, streams, open } = await createData(nodeEnvironment({ fetch: async () => new Response(readable) }));
  const answer = newAnswer({ id: env.newId(), kind: 'ask', text: 'Why?' }, new Date());
  await streams.begin(answer, env.now(), Promise.resolve());

  async function shownAfter(...events: AnswerEvent[]) {
    for (const event of events) await writer.write(`data: ${JSON.stringify(event)}\n\n`);
    await vi.advanceTimersByTimeAsync(0);
    return open.get(answer.id)?.blocks[0]?.payload;
  }

  expect(await shownAfter(block('opening'), word('One'), word(' two'), word(' three'))).toEqual({ text: 'One' });
  await vi.advanceTimersToNextTimerAsync();
  expect(await shownAfter(word(' four'))).toEqual({ text: 'One two three' });
  expect(await shownAfter(block('detail'))).toEqual({ text: 'One two three four' });
});
