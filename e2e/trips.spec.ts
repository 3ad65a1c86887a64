import { readFile } from 'node:fs/promises';
import type { Locator, Page } from '@playwright/test';
import { dateAfter, localTimeAt, type Answer } from '@visual-ai-answer/contract';
import ICAL from 'ical.js';
import { clientOf } from '../apps/server/testing/client.ts';
import { startModelStandIn } from '../apps/server/testing/model-stand-in.ts';
import { expect, expectAccessible, signIn, test } from './support/fixtures.ts';
import type { AppServer } from './support/server.ts';
import { button, dayChips, field, fillTrip, pickCurrency, pickPlace, planTrip, stops } from './trips/actions.ts';

const nextYear = new Date().getUTCFullYear() + 1;
const soon = dateAfter(new Date().toISOString().slice(0, 10), 40);
const rome = { from: 'florence', to: 'rome', days: 3, date: soon };

/** The server's own copy of the plan that is on screen. */
async function stored(page: Page, server: AppServer) {
  const ana = clientOf(server.url, await server.tokenFor('ana@example.com'));
  return ana.json<Answer>(`/answers/${page.url().split('/').at(-1)}`);
}
const storedDays = async (...of: Parameters<typeof stored>) => (await stored(...of)).days ?? [];

test('check 5: 15 days blocks "Build plan" and shows the 1–14 limit, and the draft outlives a restart', async ({
  page,
  serve,
}) => {
  await signIn(page, await serve());
  await fillTrip(page, { ...rome, days: 15 });
  await expect(page.getByText('Trips can be 1–14 days long')).toBeVisible();
  await expect(button(page, 'Build plan')).toBeDisabled();
  await expectAccessible(page);

  await page.reload();
  await expect(field(page, 'Destination')).toHaveValue('Rome, Italy');
  await button(page, 'Fewer days').click();
  await expect(button(page, 'Build plan')).toBeEnabled();
  await button(page, /^Start date/).click();
  await expectAccessible(page);
});

test('check 6: switching USD to EUR re-prices everything offline, and is stored once online', async ({
  page,
  serve,
}) => {
  const server = await serve();
  await signIn(page, server);
  await planTrip(page, rome);
  const total = page.getByTestId('trip-total');
  const amounts = async (texts: Promise<string[]>, sign: string) =>
    (await texts).flatMap((text) => text.split(sign).slice(1)).map((text) => parseFloat(text.replaceAll(',', '')));
  const [dollars] = await amounts(total.allInnerTexts(), '$');
  await expectAccessible(page);

  await page.context().setOffline(true);
  const loading = page
    .getByRole('progressbar')
    .waitFor({ state: 'attached' })
    .then(() => 'loading');
  expect(await Promise.race([loading, pickCurrency(page, 'EUR').then(() => 're-priced')])).toBe('re-priced');
  await expect(total).toContainText('€');
  const [euros] = await amounts(total.allInnerTexts(), '€');
  expect(euros).not.toBe(dollars);

  await expect(dayChips(page)).toHaveCount(3);
  const rows: number[] = [];
  for (const [index, chip] of (await dayChips(page).all()).entries()) {
    await chip.click();
    await page.getByRole('group', { name: `Route of day ${index + 1}` }).waitFor();
    await expect(page.getByText('$')).toHaveCount(0);
    rows.push(...(await amounts(stops(page).allInnerTexts(), '€')));
  }
  expect(rows.reduce((sum, amount) => sum + amount)).toBeCloseTo(euros ?? 0, 2);
  await button(page, 'Map').click();
  await expectAccessible(page);
  await total.click();
  await expect(page.getByRole('dialog')).toContainText('Total for 2 travelers');
  await expectAccessible(page);

  await Promise.all([page.waitForResponse('**/edits'), page.context().setOffline(false)]);
  expect((await stored(page, server)).trip?.currency).toBe('EUR');
});

test.describe('on a phone set to Chicago', () => {
  test.use({ timezoneId: 'America/Chicago' });

  test('a Kyoto plan keeps Kyoto’s dates and times', async ({ page, serve }) => {
    const server = await serve();
    await signIn(page, server);
    await planTrip(page, { from: 'osaka', to: 'kyoto', days: 3, date: soon });
    const [first, second] = await storedDays(page, server);
    expect(first?.date).toBe(soon);
    await dayChips(page).nth(1).click();
    await expect(dayChips(page).nth(1)).toContainText(` ${Number(dateAfter(soon, 1).slice(8))}`);
    await expect(stops(page)).toContainText(second?.stops.map(({ title }) => title) ?? []);
    await expect(stops(page)).toContainText(second?.stops.map(({ start }) => new RegExp(`^${start}`)) ?? []);
  });

  test('Lisbon over a clock change exports right local times, and the same events twice', async ({ page, serve }) => {
    const server = await serve();
    await signIn(page, server);
    // Europe's clocks go forward on the last Sunday of March.
    const lastOfMarch = `${nextYear}-03-31`;
    const saturday = dateAfter(lastOfMarch, -new Date(lastOfMarch).getUTCDay() - 1);
    await planTrip(page, { from: 'porto', to: 'lisbon', days: 3, date: saturday });
    const download = async () => {
      const [file] = await Promise.all([page.waitForEvent('download'), button(page, 'Add to calendar').click()]);
      const calendar = ICAL.Component.fromString(await readFile(await file.path(), 'utf8'));
      return calendar.getAllSubcomponents('vevent').map((event) => new ICAL.Event(event));
    };

    const events = await download();
    const planned = (await storedDays(page, server)).flatMap(({ date, stops }) =>
      stops.filter(({ kind }) => kind !== 'lodging').map(({ title, start }) => ({ title, date, time: start })),
    );
    expect(planned.length).toBeGreaterThan(10);
    expect(
      events.map(({ summary, startDate }) => ({
        title: summary,
        ...localTimeAt(startDate.toUnixTime() * 1000, 'Europe/Lisbon'),
      })),
    ).toEqual(planned);
    expect(new Set([...events, ...(await download())].map(({ uid }) => uid)).size).toBe(planned.length);
  });
});

test('the flight from London is a stop of the day, and is kept off the map of Osaka', async ({ page, serve }) => {
  await signIn(page, await serve());
  await fillTrip(page, { from: 'london', to: 'osaka', days: 6, date: soon });
  await button(page, /Already booked/).click();
  await field(page, 'Arrival time').fill('9am');
  await field(page, 'Departure time').fill('22.30');
  await button(page, 'Build plan').click();
  await expect(stops(page).first()).toContainText('Fly to Osaka');

  await dayChips(page).last().click();
  await expect(stops(page).last()).toContainText(/^22:30.*Fly home/);
  const map = page.getByRole('group', { name: 'Route of day 6' });
  await expect(map).not.toContainText(/Fly|Airport/);
  const corners = (await map.locator('polyline').getAttribute('points'))?.split(' ');
  expect(corners).toHaveLength((await stops(page).count()) - 1);

  await button(page, /^Marker 1: /).click();
  await expect(page.getByTestId('marker-label')).toBeVisible();
});

test('a stop is removed, brought back with Undo, swapped and opened in a maps app', async ({ page, serve }) => {
  const server = await serve();
  await signIn(page, server);
  await planTrip(page, rome);
  const sight = (await storedDays(page, server))[1]?.stops.find(({ kind }) => kind === 'sight');
  const row = stops(page).filter({ has: page.getByText(sight?.title ?? 'no sight', { exact: true }) });
  await dayChips(page).nth(1).click();

  await row.click();
  await expectAccessible(page);
  await page.context().route('https://www.google.com/**', (route) => route.fulfill({ body: 'A map' }));
  const [maps] = await Promise.all([page.context().waitForEvent('page'), button(page, 'Open in Maps').click()]);
  await expect(maps).toHaveURL((url) => url.searchParams.get('query') === `${sight?.place.lat},${sight?.place.lon}`);
  await maps.close();

  await button(page, 'Remove').click();
  await expect(row).toHaveCount(0);
  await button(page, 'Undo').click();
  await row.click();
  await button(page, 'Swap').click();
  const other = page.getByRole('dialog').getByRole('listitem').first();
  const [name = ''] = (await other.innerText()).split('\n');
  await other.click();
  await expect(row).toHaveCount(0);
  await page.reload();
  await dayChips(page).nth(1).click();
  await expect(stops(page).getByText(name, { exact: true })).toBeVisible();
});

test('the loading state moves, unless the phone asks for less motion', async ({ page, serve }) => {
  await signIn(page, await serve());
  await fillTrip(page, rome);
  await page.route('**/answers', () => undefined);
  await button(page, 'Build plan').click();
  await expect(page.getByRole('progressbar', { name: 'Building your plan' })).toContainText('Finding places');
  await expectAccessible(page);

  const trail = page.getByTestId('trail');
  const movesWithinFrames = async () => {
    const before = await trail.innerHTML();
    for (let frame = 0; frame < 10; frame++) await page.evaluate('new Promise(requestAnimationFrame)');
    return (await trail.innerHTML()) !== before;
  };
  await expect.poll(movesWithinFrames).toBe(true);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await expect(trail.locator('> div').last()).toHaveCSS('opacity', '1');
  await expect.poll(movesWithinFrames).toBe(false);
});

test('a journey that does not fit says so, and "Change trip" returns to the form', async ({ page, serve }) => {
  await signIn(page, await serve());
  await fillTrip(page, { from: 'london', to: 'sydney', days: 1, date: soon });
  await button(page, 'Build plan').click();
  await expect(page.getByText('This trip can’t be planned')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Change trip').click();
  await expect(field(page, 'Destination')).toHaveValue(/^Sydney/);
});

test('a tour is built by hand with no model, and a stop moves to another day', async ({ page, serve }) => {
  await signIn(page, await serve());
  await fillTrip(page, { from: 'london', to: 'rome', days: 10, date: soon });
  for (const [at, name] of ['venice', 'florence'].entries()) {
    await button(page, 'Add a place').click();
    await pickPlace(page, `Place ${at + 2}`, name);
  }
  await button(page, 'More nights in Venice').click();
  await button(page, /^Add a budget/).click();
  await field(page, 'Budget in USD').fill('4,000');
  await expectAccessible(page);
  await button(page, 'Build plan').click();

  const route = page.getByRole('list', { name: 'Route' }).getByRole('listitem');
  await expect(route).toContainText([/Rome.*by train/, 'Florence', /Venice · 1 night.*Fly home from Venice/]);
  await expect(page.getByText(/^of \$4,000/)).toBeVisible();
  await expectAccessible(page);

  await route.first().getByRole('button').click();
  await stops(page).filter({ hasText: 'Trevi Fountain' }).first().click();
  await button(page, 'Move to another day').click();
  await page.getByRole('dialog').getByRole('listitem').last().click();
  await expect(page.getByText(/Trevi Fountain to day \d/).first()).toBeVisible();
});

test('words fill in the form, change the plan and ask about it', async ({ page, serve }) => {
  const stays = ['Tokyo', 'Kyoto', 'Osaka'].map((place) => ({ place }));
  const wishes = {
    stays,
    from: 'London',
    days: 10,
    start: soon,
    childAges: [6],
    diets: ['vegetarian'],
    arrive: { airport: 'Narita', time: '15:30' },
  };
  const model = await startModelStandIn({
    reply({ tools, toolResults, lastMessage }) {
      if (lastMessage === 'I paint.') return 'art';
      if (lastMessage.endsWith('cheaper')) return { toolCalls: [{ name: 'change_trip', input: { spend: 'less' } }] };
      if (lastMessage.includes('When do we land?')) return 'You land at 15:30.';
      return tools.includes('plan_trip') && toolResults.length === 0
        ? { toolCalls: [{ name: 'plan_trip', input: wishes }] }
        : 'A fine route.';
    },
  });
  const server = await serve({ MODEL_URL: model.url });
  const ana = clientOf(server.url, await server.tokenFor('ana@example.com'));
  await ana.patch('/me', { preferences: { style: 'I paint.' } });
  await signIn(page, server);
  const say = async (box: Locator, words: string) => box.fill(words).then(() => page.keyboard.press('Enter'));
  await say(
    page.getByRole('textbox'),
    '10 days Tokyo, Kyoto and Osaka with a six-year-old, vegetarian, landing at Narita 15:30',
  );
  await button(page, 'Plan this trip').click();
  const filled = {
    'Place 3': /^Osaka/,
    Days: '10',
    Travelers: '3',
    'Children’s ages': '6',
    'Arrival airport': 'Narita',
    'Arrival time': '15:30',
  };
  for (const [name, value] of Object.entries(filled)) await expect(field(page, name)).toHaveValue(value);
  for (const name of ['Vegetarian', 'Art']) await expect(button(page, name)).toHaveAttribute('aria-pressed', 'true');
  await expectAccessible(page);
  await button(page, 'Build plan').click();

  const total = page.getByTestId('trip-total');
  const before = await total.innerText();
  await say(field(page, 'Change anything'), 'cheaper');
  await expect(page.getByText(/^Now in simple hotels/).first()).toBeVisible();
  await expect(total).not.toHaveText(before);
  await button(page, 'Undo').click();
  await expect(total).toHaveText(before);

  await say(field(page, 'Change anything'), 'When do we land?');
  await expect(page.getByText('You land at 15:30.').first()).toBeVisible();
  await model.close();
});

test('the origin comes from the device only if allowed', async ({ page, serve }) => {
  await signIn(page, await serve());
  await button(page, /Plan a trip/).click();
  await page.context().grantPermissions([]);
  await button(page, 'Use my location').click();
  await expect(page.getByText('Location access is off')).toBeVisible();
  await expect(field(page, 'Origin')).toHaveValue('');

  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: 48.137, longitude: 11.575 });
  await button(page, 'Use my location').click();
  await expect(field(page, 'Origin')).toHaveValue('Munich, Germany');
});
