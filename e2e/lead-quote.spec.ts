import { PassThrough } from 'node:stream';
import type { AnswerEvent } from '@visual-ai-answer/contract';
import { listenOnLoopback } from '../apps/server/testing/loopback.ts';
import { ask, followUpField } from './answer/actions.ts';
import { blocks, sources } from './answer/gallery.ts';
import { expect, signIn, test } from './support/fixtures.ts';

const opening = (text: string, quote?: boolean): AnswerEvent => ({
  type: 'text',
  id: 'opening',
  icon: '',
  payload: { text, quote },
  sourceRefs: [1],
});

test('a slow model’s answer replaces the lead quote in place, and the pictures under it never jump', async ({
  page,
  serve,
}) => {
  // The test sends each event itself, to hold the screen in every state.
  const stream = new PassThrough();
  let sent = 0;
  const send = (...events: AnswerEvent[]) =>
    events.forEach((event) => stream.write(`id: ${++sent}\ndata: ${JSON.stringify(event)}\n\n`));
  const answers = await listenOnLoopback((_request, response) =>
    stream.pipe(response.writeHead(200, { 'content-type': 'text/event-stream' })),
  );
  await page.route('**/answers', (route) => route.continue({ url: answers.url }));
  await signIn(page, await serve());
  await ask(page, 'Who built Machu Picchu?');

  send({ type: 'sources', sources }, opening('The Incas built it around 1450. [1]', true), ...blocks.slice(1, 4));
  const quote = page.getByText('The Incas built it');
  await expect(page.getByText('From Cusco')).toBeVisible();
  const { x, y } = (await quote.boundingBox()) ?? {};
  const shifts = await page.evaluateHandle(() => {
    const values: number[] = [];
    new PerformanceObserver((list) => {
      for (const entry of list.getEntries()) values.push((entry as unknown as { value: number }).value);
    }).observe({ type: 'layout-shift' });
    return values;
  });

  send(opening('Most likely'));
  const answer = page.getByText('Most likely');
  for (let line = 1; line <= 6; line++) {
    send({ type: 'delta', id: 'opening', text: ` it was the Incas who built it, part ${line}` });
    await expect(answer).toContainText(`part ${line}`);
  }
  send({ type: 'done', status: 'complete' });
  await followUpField(page).waitFor();

  await expect(quote).toBeHidden();
  expect(await answer.boundingBox()).toMatchObject({ x, y });
  expect((await shifts.jsonValue()).reduce((sum, value) => sum + value, 0)).toBeLessThan(0.02);
  await answers.close();
});
