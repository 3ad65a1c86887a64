import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { startModelStandIn } from '../apps/server/testing/model-stand-in.ts';
import { expect, expectAccessible, signIn, test as base } from './support/fixtures.ts';
import {
  askAndRead,
  bookmark,
  entry,
  openTab,
  saveOnBoth,
  QUESTION,
  REPLY,
  storedBytes,
  visibleText,
} from './sync/actions.ts';

const test = base.extend<{ model: Awaited<ReturnType<typeof startModelStandIn>> }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  model: async ({}, provide) => {
    const model = await startModelStandIn({ reply: REPLY });
    await provide(model);
    await model.close();
  },
});

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

test('8. a bookmark made on one device opens whole on another', async ({ page, newDevice, serve, model }) => {
  const server = await serve({ MODEL_URL: model.url });
  await signIn(page, server);
  await askAndRead(page);
  await bookmark(page);

  const other = await newDevice();
  await signIn(other, server);
  await openTab(other, 'Saved');
  await expect(entry(other, QUESTION)).toBeVisible();
  await expectAccessible(other);
  await entry(other, QUESTION).click();
  await expect(visibleText(other, REPLY)).toBeVisible();
  await expect(button(other, 'Remove bookmark')).toBeVisible();
});

test('9. offline, even after a restart, History opens and a new question says so', async ({ page, serve, model }) => {
  const server = await serve({ MODEL_URL: model.url });
  await signIn(page, server);
  await askAndRead(page);
  await page.evaluate(() => navigator.serviceWorker.ready);
  await button(page, 'Back').click();
  await page.context().setOffline(true);
  await page.reload();
  await page.goto(server.url);

  await page.getByRole('textbox', { name: 'Ask anything' }).fill('Something new');
  await page.keyboard.press('Enter');
  await expect(visibleText(page, "You're offline")).toBeVisible();
  await openTab(page, 'History');
  await expectAccessible(page);
  await entry(page, QUESTION).click();
  await expect(visibleText(page, REPLY)).toBeVisible();

  await button(page, 'Back').click();
  await openTab(page, 'Ask');
  await askAndRead(page, QUESTION.toUpperCase());
  await Promise.all([page.waitForResponse('**/sync'), page.context().setOffline(false)]);
  expect(model.requests).toHaveLength(1);
});

test('10. Clear all empties History everywhere, keeps Saved and asks again', async ({
  page,
  newDevice,
  serve,
  model,
}) => {
  const server = await serve({ MODEL_URL: model.url });
  const other = await newDevice();
  await saveOnBoth(server, page, other);
  await openTab(other, 'History');
  await expect(entry(other, QUESTION)).toBeVisible();

  await openTab(page, 'History');
  await button(page, 'Clear all').click();
  await Promise.all([
    page.waitForResponse((reply) => reply.request().postData()?.includes('"clear"') ?? false),
    page.getByRole('dialog').getByRole('button', { name: 'Clear all' }).click(),
  ]);
  for (const device of [page, other]) {
    await openTab(device, 'Saved');
    await expect(entry(device, QUESTION)).toBeVisible();
    await openTab(device, 'History');
    await expect(visibleText(device, 'No history yet')).toBeVisible();
  }

  await openTab(page, 'Ask');
  await askAndRead(page);
  expect(model.requests).toHaveLength(2);
});

test('11. deleting the account wipes both devices, and the address starts empty', async ({
  page,
  newDevice,
  serve,
  model,
}) => {
  const server = await serve({ MODEL_URL: model.url });
  const other = await newDevice();
  await saveOnBoth(server, page, other);
  await openTab(other, 'Saved');
  await expect(entry(other, QUESTION)).toBeVisible();

  await openTab(page, 'Settings');
  await expectAccessible(page);
  await button(page, 'Delete account').click();
  await expect(button(page, 'Delete my account')).toBeDisabled();
  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('DELETE');
  await button(page, 'Delete my account').click();
  await expect(button(page, 'Continue with email')).toBeVisible();
  await other.getByRole('tab', { name: 'History' }).click();
  await expect(button(other, 'Continue with email')).toBeVisible();
  await expect.poll(() => other.evaluate(() => localStorage.length)).toBe(0);
  // Welcome shows while the files are still being rewritten.
  await expect(async () => {
    for (const stored of await Promise.all([page, other].map(storedBytes))) {
      expect(stored).toContain('SQLite format');
      expect(stored).not.toMatch(/lighthouse|ana@example/i);
    }
  }).toPass({ timeout: 20_000 });

  await signIn(page, server);
  await openTab(page, 'History');
  await expect(visibleText(page, 'No history yet')).toBeVisible();
  await openTab(page, 'Saved');
  await expect(visibleText(page, 'Bookmark an answer to keep it here.')).toBeVisible();
});

test('Saved is searched by any word, and a swipe removes with Undo', async ({ page, serve, model }) => {
  await signIn(page, await serve({ MODEL_URL: model.url }));
  await askAndRead(page);
  await bookmark(page);
  await button(page, 'Back').click();
  await openTab(page, 'Saved');
  const search = page.getByRole('textbox', { name: 'Search saved' });
  await search.fill('volcano');
  await expect(visibleText(page, 'Nothing found')).toBeVisible();
  await search.fill('  SHÍP tow');
  await expect(entry(page, QUESTION)).toBeVisible();
  await button(page, 'Empty the search').click();

  await entry(page, QUESTION).hover();
  const box = await entry(page, QUESTION).boundingBox();
  await page.mouse.down();
  await page.mouse.move(10, (box?.y ?? 0) + 30, { steps: 10 });
  await page.mouse.up();
  await expect(visibleText(page, 'Bookmark an answer to keep it here.')).toBeVisible();
  await button(page, 'Undo').click();
  await entry(page, QUESTION).click();
  await expect(button(page, 'Remove bookmark')).toBeVisible();
});

test('a double tap removes one row, Undo brings it back, and a pull syncs', async ({ page, serve, model }) => {
  await signIn(page, await serve({ MODEL_URL: model.url }));
  const newer = 'Why are lighthouses striped?';
  for (const question of [QUESTION, newer]) {
    await askAndRead(page, question);
    await bookmark(page);
    await button(page, 'Back').click();
  }
  for (const [tab, action] of Object.entries({ History: 'Delete', Saved: 'Remove' })) {
    await openTab(page, tab);
    await button(page, `${action}: ${newer}`).dblclick({ delay: 80 });
    await expect(entry(page, newer)).toBeHidden();
    await button(page, 'Undo').click();
    for (const question of [QUESTION, newer]) await expect(entry(page, question)).toBeVisible();
  }

  const touch = await page.context().newCDPSession(page);
  const top = (await entry(page, newer).boundingBox())?.y ?? 0;
  await touch.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x: 150, y: top + 20 }] });
  for (const y of [top + 60, top + 120, top + 180]) {
    await touch.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x: 150, y }] });
  }
  const spinner = page.getByRole('progressbar', { name: 'Refreshing' });
  await expect(spinner).toBeVisible();
  await Promise.all([
    page.waitForRequest('**/sync'),
    touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] }),
  ]);
  await expect(spinner).toBeHidden();
});

test('Cancel is not offered once the account is being deleted', async ({ page, serve }) => {
  await signIn(page, await serve());
  const { promise: released, resolve: release } = Promise.withResolvers<undefined>();
  await page.context().route('**/me', (route) => released.then(() => route.continue()));
  await openTab(page, 'Settings');
  await button(page, 'Delete account').click();
  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('DELETE');
  await button(page, 'Delete my account').click();
  await page.keyboard.press('Escape');
  await expect(button(page, 'Cancel')).toBeDisabled();
  release(undefined);
  await expect(button(page, 'Continue with email')).toBeVisible();
});

test('a link shows the answer to anyone until it is withdrawn in Settings', async ({
  page,
  newDevice,
  serve,
  model,
}) => {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  const copied = () => page.evaluate(() => navigator.clipboard.readText());
  await signIn(page, await serve({ MODEL_URL: model.url }));
  await askAndRead(page);
  await button(page, 'Share').click();
  await button(page, 'Copy as text').click();
  await expect.poll(copied).toMatch(/^What is a lighthouse\?\n\n.*guides ships/s);
  await button(page, 'Share').click();
  await button(page, 'Create a link').click();
  await button(page, 'Copy link').click();
  await expect.poll(copied).toMatch(/\/s\/[\w-]{22}$/);

  const visitor = await newDevice();
  await visitor.goto(await copied());
  await expect(visitor.getByRole('heading', { name: QUESTION })).toBeVisible();
  await expectAccessible(visitor);

  await button(page, 'Back').click();
  await openTab(page, 'Settings');
  await button(page, 'Shared links').click();
  await button(page, `Withdraw: ${QUESTION}`).click();
  await expect(visibleText(page, 'No shared links')).toBeVisible();
  await visitor.reload();
  await expect(visitor.getByRole('heading', { name: 'This link is gone' })).toBeVisible();
});

test('Settings exports the data, and asks before a sign-out that loses changes', async ({ page, serve, model }) => {
  await signIn(page, await serve({ MODEL_URL: model.url }));
  await askAndRead(page);
  await button(page, 'Back').click();
  await openTab(page, 'Settings');
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Export my data').click()]);
  expect(JSON.parse(await readFile(await download.path(), 'utf8'))).toMatchObject({ answers: [{ title: QUESTION }] });

  await page.context().setOffline(true);
  await openTab(page, 'History');
  await button(page, `Delete: ${QUESTION}`).click();
  await expect(visibleText(page, 'No history yet')).toBeVisible();
  await openTab(page, 'Settings');
  await button(page, 'Sign out').click();
  await button(page, 'Sign out anyway').click();
  await expect(button(page, 'Continue with email')).toBeVisible();
});

test('with the server down the app still starts, and says that it cannot be reached', async ({
  page,
  serve,
  model,
}) => {
  const server = await serve({ MODEL_URL: model.url });
  await signIn(page, server);
  await askAndRead(page);
  await page.evaluate(() => navigator.serviceWorker.ready);
  await server.close();
  await page.goto(`${server.url}/app/history`);
  await expect(visibleText(page, "Can't reach the server")).toBeVisible();
  await entry(page, QUESTION).click();
  await expect(visibleText(page, REPLY)).toBeVisible();
});

test('a second tab takes over the store on request', async ({ page, serve, model }) => {
  const server = await serve({ MODEL_URL: model.url });
  await signIn(page, server);
  await askAndRead(page);
  const second = await page.context().newPage();
  await second.goto(`${server.url}/app/history`);
  await button(second, 'Use it here').click();
  await expect(entry(second, QUESTION)).toBeVisible();
  await expect(visibleText(page, 'Open in another tab')).toBeVisible();
  await second.close();
  await expect(visibleText(page, REPLY)).toBeVisible();
});

test('the store opens whole once the last page’s worker lets go of its files', async ({ page, serve, model }) => {
  const server = await serve({ MODEL_URL: model.url });
  await signIn(page, server);
  await askAndRead(page);
  const holder = await page.context().newPage();
  await holder.route('**/holder', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await Promise.all([holder.goto(`${server.url}/holder`), page.goto('about:blank')]);
  const holdAFile = async () => {
    let handle = await navigator.storage.getDirectory();
    while (handle.kind === 'directory') handle = (await handle.values().next()).value;
    while (!(self.held = await handle.createSyncAccessHandle().catch(() => undefined)));
    postMessage('held');
  };
  await holder.evaluate(async (script) => {
    window.worker = new Worker(URL.createObjectURL(new Blob([`(${script})()`])));
    await new Promise((resolve) => (window.worker.onmessage = resolve));
  }, holdAFile.toString());

  await page.route('**/sync', (route) => route.abort());
  const refused = page.waitForEvent('console', (message) => message.text().includes('NoModificationAllowedError'));
  await page.goto(`${server.url}/app/history`);
  await refused;
  await holder.close();
  await expect(entry(page, QUESTION)).toBeVisible();
});
