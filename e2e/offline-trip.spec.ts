import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { clientOf } from '../apps/server/testing/client.ts';
import { expect, signIn, test } from './support/fixtures.ts';
import { entry, openTab, visibleText } from './sync/actions.ts';

async function writePack(folder: string): Promise<string> {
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

test('a saved trip opens with its photo and re-prices, after an offline start with a dead token', async ({
  page,
  serve,
}, info) => {
  const server = await serve({ PACK_DIR: await writePack(info.outputPath('pack')) });
  const elsewhere = clientOf(server.url, await server.tokenFor('ana@example.com'));
  const rome = { name: 'Rome, Italy', lat: 41.89, lon: 12.48 };
  const startDate = new Date(Date.now() + 30 * 86_400_000).toISOString().slice(0, 10);
  const trip = { origin: rome, destination: rome, startDate, days: 1, travelers: 2, pace: 'balanced', currency: 'USD' };
  const { id, answer } = await elsewhere.answer({ kind: 'trip', trip });
  await elsewhere.put(`/bookmarks/${id}`);
  await elsewhere.delete('/history');

  // This device never shows the trip while it is online.
  await signIn(page, server);
  const photo = answer.days?.[0]?.photo?.url ?? 'no photo';
  await expect.poll(() => page.evaluate(async (url) => (await caches.match(url))?.ok, photo)).toBe(true);
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.evaluate(() => localStorage.setItem('token', 'expired'));
  await page.reload();
  await expect(visibleText(page, 'Your session has ended')).toBeVisible();
  await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
  await server.close();
  await page.context().setOffline(true);
  await page.reload();

  await openTab(page, 'Saved');
  await entry(page, answer.title).click();
  await expect(visibleText(page, 'Colosseum')).toBeVisible();
  await expect(page.locator(`img[src$="${photo}"]`).last()).toHaveJSProperty('naturalWidth', 960);
  await page.getByRole('button', { name: /USD/ }).click();
  await page.getByRole('dialog').getByRole('textbox').fill('JPY');
  await page.getByRole('dialog').getByText('JPY').last().click();
  await expect(visibleText(page, '¥')).toBeVisible();
});
