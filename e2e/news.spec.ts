import type { Page } from '@playwright/test';
import { clientOf } from '../apps/server/testing/client.ts';
import { startModelStandIn, type ModelStandIn } from '../apps/server/testing/model-stand-in.ts';
import { sampleNews } from '../apps/server/testing/sample-news.ts';
import { sampleStoryReply, startSampleStory } from '../apps/server/testing/sample-story.ts';
import { expect, expectAccessible, signIn, test } from './support/fixtures.ts';
import type { AppServer } from './support/server.ts';

let sample: Awaited<ReturnType<typeof startSampleStory>>;
let model: ModelStandIn;
const ledger = [
  { title: 'Tea exports from Kenya double', link: 'https://ledger.example/business/tea', hoursAgo: 9 },
  { title: 'Two chip makers agree to merge', link: 'https://ledger.example/tech/chips', hoursAgo: 8 },
];
const others = {
  Ledger: ledger,
  Diario: [{ title: 'La huelga de los trenes deja a miles de viajeros sin servicio', hoursAgo: 7 }],
  Wire: [],
};
test.beforeEach(async () => {
  sample = await startSampleStory(others);
  model = await startModelStandIn({ reply: sampleStoryReply });
});
test.afterEach(() => Promise.all([sample.close(), model.close()]));

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const card = (page: Page) => page.getByRole('button', { name: /Port Selwyn.*3 outlets · 2 h ago/ });
const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });

/** Home does not reload by itself, so the feeds must be in first. */
async function openHome(page: Page, server: AppServer, email?: string): Promise<void> {
  const client = clientOf(server.url, await server.tokenFor('early@example.com'));
  const outlets = async () => (await client.json<{ outlets: number }[]>('/news')).map((story) => story.outlets);
  await expect.poll(outlets, { timeout: 60_000 }).toEqual([3, 1, 1, 1, 1]);
  await signIn(page, server, email);
}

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
  await openHome(page, await serve({ ...sample.settings, MODEL_URL: model.url }));
  await expect(card(page).locator('img')).toHaveJSProperty('naturalWidth', 1);
  await expectAccessible(page);

  const gate = model.hold(0);
  await card(page).click();
  for (const name of ['Key points', 'Story so far', 'Full coverage']) await expect(heading(page, name)).toBeVisible();
  gate.release();
  await expect(page.getByText(/^The harbour stays closed until Friday/)).toBeVisible();
  await expect(page.getByText(/^Inspectors warned/)).toBeVisible();
  await expect(page.getByText(/^A rudder is/)).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Ask a follow-up' })).toBeVisible();
  await expect(page.getByText('$9 million')).toHaveCount(0);
  await expect(page.getByRole('row', { name: /Daily Beacon.*20/ })).toBeVisible();
  await expectAccessible(page);

  await page.context().route('https://*.example/**', (route) => route.fulfill({ body: 'The article' }));
  const opened = page.context().waitForEvent('page');
  await page.getByRole('link', { name: /^12 hurt in Port Selwyn/ }).click();
  await expect(await opened).toHaveURL(/^https:\/\/harbourtimes\.example\//);
});

test('a follow-up is answered from the story’s reports', async ({ page, serve }) => {
  await openHome(page, await serve({ ...sample.settings, MODEL_URL: model.url }));
  await card(page).click();
  await heading(page, 'Keep exploring').waitFor();
  await page.getByRole('textbox', { name: 'Ask a follow-up' }).fill('When does the harbour open again?');
  model.play({ reply: 'The harbour stays closed until **Friday**. [1]' });
  await page.getByRole('button', { name: 'Send follow-up' }).click();
  await expect(heading(page, 'When does the harbour open again?')).toBeInViewport();
  await expect(page.getByText('Friday', { exact: true })).toBeVisible();
  expect(model.requests.at(-1)?.lastMessage).toContain('closed until Friday');
});

test('without a model a page quotes the outlets, and it opens again offline', async ({ page, serve }) => {
  await openHome(page, await serve(sample.settings));
  await card(page).click();
  const point = page.getByText(/Harbour Times: 12 hurt in Port Selwyn ferry crash\. Twelve/);
  await expect(point).toBeVisible();
  await expect(page.getByText('No model is available')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await page.context().setOffline(true);
  await expect(page.getByText(/These are from earlier/)).toBeVisible();
  await card(page).click();
  await expect(point).toBeVisible();
});

test('a question about the news shows its story, which opens', async ({ page, serve }) => {
  await openHome(page, await serve(sample.settings));
  await card(page).waitFor();
  await page.getByRole('textbox', { name: 'Ask anything' }).fill('what happened to the ferry in port selwyn');
  await page.getByRole('button', { name: 'Ask', exact: true }).click();
  await heading(page, 'what happened to the ferry in port selwyn').waitFor();
  await card(page).click();
  await expect(heading(page, 'Story so far')).toBeVisible();
});

test('Home says when there are no stories, and a pull brings new ones', async ({ page, serve }) => {
  for (const publisher of Object.keys({ ...sampleNews, ...others })) sample.feeds.set(publisher, []);
  await signIn(page, await serve({ ...sample.settings, NEWS_POLL_SECONDS: '0.2' }));
  await expect(page.getByText('No stories right now')).toBeVisible();
  await expectAccessible(page);

  sample.feeds.set('Daily Beacon', sampleNews['Daily Beacon']);
  await expect(async () => {
    await pullDown(page);
    await expect(page.getByRole('button', { name: /Port Selwyn.*Daily Beacon/ })).toBeVisible({ timeout: 1000 });
  }).toPass();
});

test('the coverage stays where it is while the page above it is written', async ({ page, serve }) => {
  await openHome(page, await serve({ ...sample.settings, MODEL_URL: model.url }));
  const gate = model.hold(0);
  await card(page).click();
  const article = page.getByRole('link', { name: /^12 hurt in Port Selwyn/ });
  await article.scrollIntoViewIfNeeded();
  await gate.reached;
  const place = await article.boundingBox();
  gate.release();
  await heading(page, 'Keep exploring').waitFor();
  expect(await article.boundingBox()).toEqual(place);
  await button(page, 'Show the summary').click();
  await expect(page.getByText(/^The Marigold struck/)).toBeInViewport();
});

test('what is followed shows what is new, on both phones, until either has looked', async ({
  page,
  serve,
  newDevice,
}) => {
  const server = await serve({ ...sample.settings, NEWS_POLL_SECONDS: '0.2' });
  await openHome(page, server, 'reader@example.com');
  await card(page).click();
  await button(page, 'Follow').click();
  await button(page, 'Back').click();
  await button(page, 'Choose your news').click();
  await page.getByRole('textbox', { name: 'Follow a topic' }).fill('Kenya');
  await button(page, 'Done').click();
  await expect(heading(page, 'Following')).toBeVisible();
  await expect(card(page)).toHaveCount(1);

  sample.feeds.set('Wire', [
    { title: 'Two die after Port Selwyn ferry crash', hoursAgo: 0 },
    { title: 'Kenyan runner breaks marathon record', hoursAgo: 0 },
  ]);
  await expect(async () => {
    await button(page, 'Refresh stories').click();
    await expect(button(page, /^1 new report.*4 outlets/)).toBeVisible({ timeout: 1000 });
  }).toPass();
  const other = await newDevice();
  await signIn(other, server, 'reader@example.com');
  await expect(button(other, /^1 new report/)).toBeVisible();
  await expect(button(other, 'Kenya · 1 new')).toBeVisible();
  await expectAccessible(other);

  await button(page, 'Kenya · 1 new').click();
  await expect(button(page, /^New ?Kenyan runner/)).toBeVisible();
  await expect(button(page, /^Tea exports/)).toBeVisible();
  await button(page, /^1 new report/).click();
  await expect(page.getByText(/^4 outlets · Latest report/)).toBeVisible();
  await expect(page.getByText(/Wire: Two die/)).toBeVisible();
  await expect(async () => {
    await other.reload();
    await expect(button(other, 'Kenya')).toBeVisible();
    await expect(other.getByText('1 new report')).toHaveCount(0, { timeout: 1000 });
  }).toPass();
});

test('Home keeps to the chosen topics, region, language and publishers', async ({ page, serve }) => {
  await openHome(page, await serve(sample.settings));
  await card(page).click();
  await button(page, 'Hide Daily Beacon').click();
  await expect(page.getByText('Daily Beacon is hidden from your news.')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, /Port Selwyn.*2 outlets/)).toBeVisible();

  const stories = button(page, / ago$/);
  async function choose(...names: string[]): Promise<void> {
    for (const name of ['Choose your news', ...names]) await button(page, name).click();
    await button(page, 'Done').click();
    await expect(heading(page, 'Your news')).toBeHidden();
  }
  await choose('Business', 'Technology');
  await expect(stories).toHaveText([/chip makers/, /Tea exports/]);
  await choose('Africa');
  await expect(stories).toHaveText([/Tea exports/, /chip makers/]);
  await choose('World', 'Español');
  await expect(stories).toHaveText([/huelga/]);
});
