import { startModelStandIn, type ModelStandIn } from '../apps/server/testing/model-stand-in.ts';
import { startSearchStandIn } from '../apps/server/testing/search-stand-in.ts';
import { ask, button, followUp, followUpField, goBack, shown } from './answer/actions.ts';
import { expect, signIn, test as base } from './support/fixtures.ts';

// No source knows this word, so the model's text comes through as it was written.
const question = 'explain zorblatts';
const reply = 'They are small and round.\n\nThey live in ponds.\n\nThey sleep through the winter.';

const test = base.extend<{ model: ModelStandIn }>({
  model: async ({ page, serve }, provide) => {
    const model = await startModelStandIn({ reply });
    await signIn(page, await serve({ MODEL_URL: model.url }));
    await provide(model);
    await model.close();
  },
});

test('first words show before their paragraph ends, stay in place, and the end is announced', async ({
  page,
  model,
}) => {
  const words = Array.from({ length: 200 }, (_, index) => `word${index}`);
  model.play({ reply: `${words.join(' ')}.` });
  const gate = model.hold(20);
  // The screen must not still be sliding in when the place is taken.
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await ask(page, question);

  const paragraph = shown(page, /^word0 word1/);
  await expect(paragraph).not.toContainText('word199');
  const { x, y } = (await paragraph.boundingBox()) ?? {};
  gate.release();
  await expect(paragraph).toContainText('word199');
  await expect(page.getByRole('status').filter({ hasText: 'Answer complete' })).toBeAttached();
  expect(await paragraph.boundingBox()).toMatchObject({ x, y });
  await expect(shown(page, 'Written by AI, no sources found')).toBeVisible();
});

test('Stop keeps what was written and marks it incomplete', async ({ page, model }) => {
  model.hold(8);
  await ask(page, question);
  await expect(shown(page, 'They are small and round.')).toBeVisible();
  await button(page, 'Stop').click();
  await expect(shown(page, 'This answer is incomplete.')).toBeVisible();
  await expect(shown(page, 'They are small and round.')).toBeVisible();
  expect(await model.requests[0]?.cutOff).toBe(true);
});

test('an answer survives leaving the app, with no duplicates and no second model call', async ({ page, model }) => {
  const gate = model.hold(11);
  await ask(page, question);
  await expect(shown(page, 'They live in ponds.')).toBeVisible();
  const address = page.url();
  await page.goto('about:blank');
  gate.release();
  await model.requests[0]?.cutOff;

  await page.goto(address);
  await expect(shown(page, /^They /)).toHaveText(reply.split('\n\n'));
  expect(model.requests).toHaveLength(1);
});

test('control tokens never show, and the answer fails', async ({ page, model }) => {
  model.play({ fault: 'control-tokens' });
  await ask(page, question);
  await expect(button(page, 'Retry')).toBeVisible();
  await expect(page.getByRole('main')).not.toContainText('<|');
});

test('a busy model and two retries leave one row in History', async ({ page, model }) => {
  model.play({ fault: 429 });
  await ask(page, question);
  for (let tries = 0; tries < 2; tries++) {
    const address = page.url();
    await button(page, 'Retry').click();
    await expect(page).not.toHaveURL(address);
  }
  await expect(shown(page, /busy/)).toBeVisible();
  await goBack(page);
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(shown(page, question)).toHaveCount(1);
  await expect(shown(page, /Failed/)).toBeVisible();
});

test('a follow-up joins its thread, which can be reopened and continued', async ({ page, model }) => {
  await ask(page, question);
  await followUp(page, 'do zorblatts bite');
  const heading = page.getByRole('heading', { name: 'do zorblatts bite' });
  await expect.poll(async () => (await heading.boundingBox())?.y).toBeLessThan(120);
  await followUpField(page).waitFor();

  await page.reload();
  await expect(page.getByRole('heading', { name: question })).toBeAttached();
  await followUp(page, 'why');
  await expect(page.getByRole('heading', { name: 'why', exact: true })).toBeInViewport();
  await expect.poll(() => model.requests.at(-1)?.prompt).toMatch(/do zorblatts bite[^]*why/);
});

base('a search that returns an error page ends in a plain message and Retry', async ({ page, serve }) => {
  const search = await startSearchStandIn({ fault: 'html' });
  await signIn(page, await serve({ SEARXNG_URL: search.url }));
  await ask(page, question);
  await expect(button(page, 'Retry')).toBeVisible();
  await expect(page.getByRole('main')).not.toContainText('Bad gateway');
  await search.close();
});
