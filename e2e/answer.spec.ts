import { listenOnLoopback } from '../apps/server/testing/loopback.ts';
import { ask, followUpField, goBack } from './answer/actions.ts';
import { serveGallery } from './answer/gallery.ts';
import { expect, expectAccessible, signIn, test } from './support/fixtures.ts';

test('an answer lists its sources, and asking again needs no network (acceptance checks 2 and 3)', async ({
  page,
  serve,
}) => {
  await signIn(page, await serve());
  await ask(page, 'how tall is the tallest mountain');
  await expect(page.getByText(/Everest/).first()).toBeVisible();
  await followUpField(page).waitFor();
  await page.getByRole('button', { name: /^\d+ sources?$/ }).click();
  await expect(
    page
      .getByRole('dialog')
      .getByRole('link', { name: /Everest/ })
      .first(),
  ).toBeVisible();
  await page.keyboard.press('Escape');
  await goBack(page);

  const requests: string[] = [];
  page.on('request', (request) => requests.push(new URL(request.url()).pathname));
  await ask(page, '  How TALL is   the tallest mountain? ');
  await expect(page.getByText('Answered just now')).toBeVisible();
  await expect(page.getByText(/Everest/).first()).toBeVisible();
  expect(requests.filter((path) => path.startsWith('/answers'))).toEqual([]);

  await page.getByRole('button', { name: 'Refresh' }).click();
  await expect(page.getByText('Answered just now')).toBeHidden();
  expect(requests).toContain('/answers');
});

test('a question about a place gets a map, whose marker shows its label (acceptance check 4)', async ({
  page,
  serve,
}) => {
  await signIn(page, await serve());
  await ask(page, 'where is Lisbon');
  await page.getByRole('button', { name: /^Marker.*Lisbon/ }).click();
  await expect(page.getByTestId('marker-label')).toContainText('Lisbon');
  await expect(page.getByRole('list', { name: 'Places on the map' })).toContainText('Lisbon');
});

test('MapLibre draws the operator’s style with its credit, and the full-screen map pans', async ({ page, serve }) => {
  const data = { type: 'Point', coordinates: [-74, -13] };
  const style = {
    version: 8,
    sources: { dots: { type: 'geojson', data, attribution: '<a href="#">Example Tiles</a>' } },
    layers: [{ id: 'dots', type: 'circle', source: 'dots' }],
  };
  const tiles = await listenOnLoopback((_request, response) =>
    response.writeHead(200, { 'access-control-allow-origin': '*' }).end(JSON.stringify(style)),
  );
  await serveGallery(page);
  await signIn(page, await serve({ MAP_STYLE_URL: `${tiles.url}/style.json` }));
  await ask(page, 'Who built Machu Picchu?');
  await page.getByRole('button', { name: 'Open the map full screen' }).click();

  const map = page.getByRole('dialog');
  await expect(map.getByText('Example Tiles')).toBeVisible();
  const top = async () => (await map.getByRole('button', { name: /Lima/ }).boundingBox())?.y ?? NaN;
  const before = await top();
  await page.mouse.move(200, 200);
  await page.mouse.down();
  await page.mouse.move(200, 100, { steps: 5 });
  await expect.poll(top).toBeLessThan(before - 50);
  await tiles.close();
});

test('a superscript opens its passage, and a photo opens full screen', async ({ page, serve }) => {
  await serveGallery(page);
  await signIn(page, await serve());
  await ask(page, 'Who built Machu Picchu?');

  const superscript = page.getByRole('button', { name: 'Source 1: Machu Picchu' }).first();
  expect(await superscript.boundingBox()).toMatchObject({ width: 44, height: 44 });
  await superscript.click();
  await expect(page.getByTestId('supporting-words')).toHaveText('the Incas built it around 1450');
  await expect(page.getByRole('dialog')).toContainText('Figures and names found in this passage');
  await expect(page.getByRole('dialog')).toContainText('14 Mar 2026 · Extract, CC BY-SA 4.0');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: 'Open the photo full screen' }).click();
  await expect(page.getByRole('dialog', { name: 'Machu Picchu' })).toContainText('Sample picture · CC0');
});

test('every block type is accessible and fits, from 320 px with large text to 1024 px', async ({ page, serve }) => {
  await serveGallery(page);
  await signIn(page, await serve());
  await ask(page, 'Who built Machu Picchu?');
  await expect(page.getByRole('row', { name: /^Altitude 2,430 m.*3,399 m$/ })).toBeVisible();
  await expect(page.getByRole('list', { name: 'Places on the map' })).toContainText('Lake Titicaca');

  const looks = [
    { width: 1024, colorScheme: 'dark', textSize: '100%' },
    { width: 320, colorScheme: 'light', textSize: '200%' },
  ] as const;
  for (const { width, colorScheme, textSize } of looks) {
    await page.setViewportSize({ width, height: 844 });
    await page.emulateMedia({ colorScheme });
    await page.addStyleTag({ content: `html { font-size: ${textSize} }` });
    await expectAccessible(page);
    const cutOff = await page
      .locator('[dir=auto]:visible:not([role=table] *)')
      .evaluateAll((texts) =>
        texts.filter((text) => text.getBoundingClientRect().right > innerWidth).map((text) => text.textContent),
      );
    expect(cutOff).toEqual([]);
  }
});

test('a newcomer’s first questions give a map and a card with no model, and then go', async ({ page, serve }) => {
  await signIn(page, await serve());
  const starters = page.getByRole('heading', { name: 'Good places to start' });
  await page.getByRole('button', { name: /^Where is/ }).click();
  await expect(page.getByRole('list', { name: 'Places on the map' })).toContainText('Tbilisi');
  await goBack(page);
  await expect(starters).toBeHidden();

  await ask(page, 'What is 68 °F in Celsius?');
  await expect(page.getByText('20 °C').first()).toBeVisible();
});

test('a screen slides in, unless the phone asks for less motion', async ({ page, serve }) => {
  await signIn(page, await serve());
  const animations = async () => {
    await page.getByRole('button', { name: 'Write' }).click();
    const names = await page.getByRole('heading', { name: 'Write' }).evaluate((heading) => {
      const found = [];
      for (let node: Element | null = heading; node; node = node.parentElement) {
        found.push(getComputedStyle(node).animationName);
      }
      return found;
    });
    await goBack(page);
    return names.filter((name) => name !== 'none').length;
  };
  expect(await animations()).toBe(1);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await expect.poll(animations).toBe(0);
});

test('the ask bar grows with its text, and a long question is folded only where it would fill the screen', async ({
  page,
  serve,
}) => {
  await signIn(page, await serve());
  const field = page.getByRole('textbox', { name: 'Ask anything' });
  await field.fill(`what is a comet, ${'and why does it have a tail, '.repeat(6)}`);
  expect(await field.evaluate((input) => input.scrollHeight - input.clientHeight)).toBe(0);
  await field.press('Enter');
  const unfold = page.getByRole('button', { name: 'Show all of the question' });
  await expect(unfold).toBeVisible();
  await page.setViewportSize({ width: 1024, height: 768 });
  await expect(unfold).toBeHidden();
});

test('a follow-up has the whole footer while it is typed', async ({ page, serve }) => {
  await signIn(page, await serve());
  await ask(page, 'what is a comet');
  await followUpField(page).fill('what is an asteroid');
  const bookmark = page.getByRole('button', { name: 'Bookmark' });
  await expect(bookmark).toBeHidden();
  await page.getByRole('button', { name: 'Send follow-up' }).click({ delay: 100 });
  await expect(page.getByRole('heading', { name: 'what is an asteroid' })).toBeVisible();
  await expect(bookmark).toBeVisible();
});

test('offline, the ask bar says so and keeps the question', async ({ page, context, serve }) => {
  await signIn(page, await serve());
  await context.setOffline(true);
  await ask(page, 'what is a comet');
  await expect(page.getByText("You're offline").first()).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Ask anything' })).toHaveValue('what is a comet');
});

test('past the rate limit, the app says how long to wait', async ({ page, serve }) => {
  await signIn(page, await serve({ ASKS_PER_10_MIN: '1' }));
  await ask(page, 'what is a comet');
  await followUpField(page).fill('what is an asteroid');
  await followUpField(page).press('Enter');
  await expect(page.getByText(/Try again in \d+ minutes/).first()).toBeVisible();
});
