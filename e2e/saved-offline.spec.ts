import { randomUUID } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { newAnswer, type Answer, type NewsStory } from '@visual-ai-answer/contract';
import sharp from 'sharp';
import { clientOf, type AnswerInput } from '../apps/server/testing/client.ts';
import { startFeedStandIn } from '../apps/server/testing/feed-stand-in.ts';
import { sampleNews } from '../apps/server/testing/sample-news.ts';
import { expect, signIn, test } from './support/fixtures.ts';
import type { AppServer } from './support/server.ts';
import { entry, openTab, visibleText } from './sync/actions.ts';

const PASSAGE = 'The Colosseum is an amphitheatre in the centre of Rome, Italy. Its arches stand four storeys high.';

async function writePack(): Promise<string> {
  const folder = test.info().outputPath('pack');
  mkdirSync(join(folder, 'photos'), { recursive: true });
  const picture = sharp({ create: { width: 960, height: 540, channels: 3, background: '#c8772e' } });
  await picture.jpeg().toFile(join(folder, 'photos/colosseum.jpg'));
  writeFileSync(
    join(folder, 'photos.csv'),
    'file,group,place,subject,width,height,author,licence,source_url\n' +
      'photos/colosseum.jpg,city,Rome,Colosseum,960,540,Sample picture,CC0,https://example.org/picture\n',
  );
  return folder;
}

const elsewhere = async (server: AppServer) => clientOf(server.url, await server.tokenFor('ana@example.com'));

async function savedElsewhere(server: AppServer, input: AnswerInput): Promise<Answer> {
  const other = await elsewhere(server);
  const { id, answer } = await other.answer(input);
  await other.put(`/bookmarks/${id}`);
  await other.delete('/history');
  return answer;
}

async function withNews(serve: (settings: Record<string, string>) => Promise<AppServer>) {
  const feeds = await startFeedStandIn(sampleNews);
  const server = await serve(feeds.settings);
  const reader = await elsewhere(server);
  const widest = async () => (await reader.json<NewsStory[]>('/news')).find(({ outlets }) => outlets === 3);
  await expect.poll(widest).toBeDefined();
  return { feeds, server, reader, story: (await widest()) as NewsStory };
}

/** Opens a bookmark for the first time on this device, after an offline start with a dead token. */
async function openOffline(page: Page, server: AppServer, answer: Answer): Promise<void> {
  await signIn(page, server);
  await openTab(page, 'Saved');
  await expect(entry(page, answer.title)).toBeVisible();
  for (const [photo] of JSON.stringify(answer).matchAll(/\/media\/[\w-]+/g)) {
    await expect.poll(() => page.evaluate(async (url) => (await caches.match(url))?.ok, photo)).toBe(true);
  }
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.evaluate(() => localStorage.setItem('token', 'expired'));
  await page.reload();
  await expect(visibleText(page, 'Your session has ended')).toBeVisible();

  await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
  await server.close();
  await page.context().setOffline(true);
  await page.reload();
  await entry(page, answer.title).click();
}

const photoWidth = (page: Page) =>
  page
    .locator('img[src*="/media/"]')
    .last()
    .evaluate((image: HTMLImageElement) => image.naturalWidth);

test('a saved answer opens offline with its photo, map markers and passages', async ({ page, serve }) => {
  const { feeds, server, reader, story } = await withNews(serve);
  const [url, plain] = ['https://example.org/colosseum', { icon: '', sourceRefs: [] }];
  const answer: Answer = {
    ...newAnswer({ id: randomUUID(), kind: 'ask', text: 'Where is it?' }, new Date()),
    status: 'complete',
    sources: [{ n: 1, title: 'Amphitheatres', url, publisher: 'Example', passage: PASSAGE, date: null }],
    blocks: [
      { ...plain, type: 'text', id: 'opening', payload: { text: 'In Rome [1].' } },
      {
        ...plain,
        type: 'photo',
        id: 'photo',
        payload: { url: story.imageUrl ?? '', width: 4, height: 3, credit: 'CC0', sourceUrl: url },
      },
      {
        ...plain,
        type: 'map',
        id: 'map',
        payload: { center: [12.5, 41.9], zoom: 9, markers: [{ label: 'Colosseum', lon: 12.5, lat: 41.9 }] },
      },
    ],
  };
  const operations = [{ sequence: 1, ageMs: 0, delayed: false, operation: { type: 'save', answer } }];
  await reader.post('/sync', { deviceId: randomUUID(), revision: 0, operations });

  await openOffline(page, server, answer).finally(feeds.close);
  await expect.poll(() => photoWidth(page)).toBeGreaterThan(0);
  await expect(visibleText(page, 'Colosseum')).toBeVisible();
  await page
    .getByLabel(/^Source 1/)
    .first()
    .click();
  await expect(page.getByRole('dialog')).toContainText('Its arches stand four storeys high.');
});

test('a saved trip opens offline with its photo, and re-prices', async ({ page, serve }) => {
  const server = await serve({ PACK_DIR: await writePack() });
  const rome = { name: 'Rome, Italy', lat: 41.89, lon: 12.48 };
  const startDate = new Date(Date.now() + 30 * 86_400_000).toISOString().slice(0, 10);
  const trip = { origin: rome, destination: rome, startDate, days: 1, travelers: 2, pace: 'balanced', currency: 'USD' };
  await openOffline(page, server, await savedElsewhere(server, { kind: 'trip', trip }));
  await expect(visibleText(page, 'Colosseum')).toBeVisible();
  await expect.poll(() => photoWidth(page)).toBe(960);
  await page.getByRole('button', { name: /USD/ }).click();
  await page.getByRole('dialog').getByRole('textbox').fill('JPY');
  await page.getByRole('dialog').getByText('JPY').last().click();
  await expect(visibleText(page, '¥')).toBeVisible();
});

test('a saved news page opens offline with its timeline and coverage', async ({ page, serve }) => {
  const { feeds, server, story } = await withNews(serve);
  await openOffline(page, server, await savedElsewhere(server, { kind: 'news', storyId: story.id })).finally(
    feeds.close,
  );
  for (const name of ['Story so far', 'Full coverage']) await expect(page.getByRole('heading', { name })).toBeVisible();
});
