import type { Page } from '@playwright/test';
import { startFeedStandIn } from '../apps/server/testing/feed-stand-in.ts';
import { startModelStandIn, type ModelStandIn } from '../apps/server/testing/model-stand-in.ts';
import { sampleNews } from '../apps/server/testing/sample-news.ts';
import { expect, expectAccessible, signIn, test } from './support/fixtures.ts';

let feeds: Awaited<ReturnType<typeof startFeedStandIn>>;
let model: ModelStandIn;
test.beforeEach(async () => {
  feeds = await startFeedStandIn(sampleNews);
  model = await startModelStandIn({
    reply: '- The harbour stays closed until Friday. [1]\n- Repairs will cost $9 million. [1]',
  });
});
test.afterEach(() => Promise.all([feeds.close(), model.close()]));

const card = (page: Page) => page.getByRole('button', { name: /Port Selwyn.*3 outlets · 2 h ago/ });
const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });

async function pullDown(page: Page): Promise<void> {
  const touch = await page.context().newCDPSession(page);
  for (const y of [60, 100, 160, 220]) {
    await touch.send('Input.dispatchTouchEvent', {
      type: y === 60 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: 200, y }],
    });
  }
  await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('check 12: a story opens a page with the story so far, key points and coverage', async ({ page, serve }) => {
  await signIn(page, await serve({ ...feeds.settings, MODEL_URL: model.url }));
  await expect(card(page).locator('img')).toHaveJSProperty('naturalWidth', 1);
  await expectAccessible(page);

  const gate = model.hold(0);
  await card(page).click();
  for (const name of ['Story so far', 'Key points', 'Where outlets differ', 'Full coverage']) {
    await expect(heading(page, name)).toBeVisible();
  }
  gate.release();
  await expect(page.getByText(/^The harbour stays closed until Friday/)).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Ask a follow-up' })).toBeVisible();
  await expect(page.getByText('$9 million')).toHaveCount(0);
  await expect(page.getByRole('row', { name: /Daily Beacon.*20/ })).toBeVisible();
  await expectAccessible(page);

  await page.context().route('https://*.example/**', (route) => route.fulfill({ body: 'The article' }));
  const opened = page.context().waitForEvent('page');
  await page.getByRole('link', { name: /ferry crash injures 12/ }).click();
  await expect(await opened).toHaveURL(/^https:\/\/coastcourier\.example\//);
});

test('a follow-up is answered from the story’s reports', async ({ page, serve }) => {
  await signIn(page, await serve({ ...feeds.settings, MODEL_URL: model.url }));
  await card(page).click();
  await page.getByRole('textbox', { name: 'Ask a follow-up' }).fill('When does the harbour open again?');
  model.play({ reply: 'The harbour stays closed until **Friday**. [1]' });
  await page.getByRole('button', { name: 'Send follow-up' }).click();
  await expect(heading(page, 'When does the harbour open again?')).toBeInViewport();
  await expect(page.getByText('Friday', { exact: true })).toBeVisible();
  expect(model.requests.at(-1)?.lastMessage).toContain('closed until Friday');
});

test('without a model a page quotes the outlets, and it opens again offline', async ({ page, serve }) => {
  await signIn(page, await serve(feeds.settings));
  await card(page).click();
  const point = page.getByText(/Harbour Times: Twelve passengers were hurt/);
  await expect(point).toBeVisible();
  await expect(page.getByText('No model is available')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await page.context().setOffline(true);
  await expect(page.getByText(/These are from earlier/)).toBeVisible();
  await card(page).click();
  await expect(point).toBeVisible();
});

test('a question about the news shows its story, which opens', async ({ page, serve }) => {
  await signIn(page, await serve(feeds.settings));
  await card(page).waitFor();
  await page.getByRole('textbox', { name: 'Ask anything' }).fill('what happened to the ferry in port selwyn');
  await page.getByRole('button', { name: 'Ask', exact: true }).click();
  await heading(page, 'what happened to the ferry in port selwyn').waitFor();
  await card(page).click();
  await expect(heading(page, 'Story so far')).toBeVisible();
});

test('Home says when there are no stories, and a pull brings new ones', async ({ page, serve }) => {
  for (const publisher of Object.keys(sampleNews)) feeds.set(publisher, []);
  await signIn(page, await serve({ ...feeds.settings, NEWS_POLL_SECONDS: '0.2' }));
  await expect(page.getByText('No stories right now')).toBeVisible();
  await expectAccessible(page);

  feeds.set('Daily Beacon', sampleNews['Daily Beacon']);
  await expect(async () => {
    await pullDown(page);
    await expect(page.getByRole('button', { name: /Port Selwyn.*Daily Beacon/ })).toBeVisible({ timeout: 1000 });
  }).toPass();
});
