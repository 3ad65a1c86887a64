import { startModelStandIn } from '../apps/server/testing/model-stand-in.ts';
import { startSearchStandIn } from '../apps/server/testing/search-stand-in.ts';
import { ask, button, followUpField, shown } from './answer/actions.ts';
import { expect, expectAccessible, signIn, test } from './support/fixtures.ts';
import { entry } from './sync/actions.ts';

const content = 'The battery pack price was $780 in 2013, $258 in 2017 and $115 in 2024.';
const reply = [
  'The battery pack price was **$115** in 2024 [1].',
  '::quote[1; The battery pack price was]',
  '::figures\n- Then: $780 [1]\n- Now: $115 [1]',
  '::box[warning]\nNever open a pack.',
  '- [ ] Ask for a quote',
  '> Dear [name], please send one.',
  '::chart[line]\n| Year | Pack price |\n|---|---|\n| 2013 | $780 [1] |\n| 2017 | $258 [1] |\n| 2024 | $115 [1] |',
  String.raw`Payback takes \(t = \frac{C}{S}\) years.`,
  '1. Find the meter’s process.\n\n```sh\nkill -9 <PID> && systemctl --no-block restart meter\n```\n\n1. Start it again.',
  '| Model | Capacity | Power | Weight | Warranty |\n|-|-|-|-|-|\n| Small | 13.5 kWh | 11.5 kW | 130 kg | 10 years |',
  '::next[How long do they last?]',
].join('\n\n');

test('a chart, a formula, steps with code and a wide table can all be used at 320 px, and offline', async ({
  page,
  context,
  serve,
}) => {
  const model = await startModelStandIn({ reply });
  const search = await startSearchStandIn({
    results: [{ url: 'https://example.org/packs', title: 'Battery pack prices', content }],
  });
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.setViewportSize({ width: 320, height: 700 });
  const server = await serve({ MODEL_URL: model.url, SEARXNG_URL: search.url });
  await signIn(page, server);
  await ask(page, 'battery pack price');
  await expect(page.getByRole('button', { name: 'How long do they last?' })).toBeVisible();
  await expect(followUpField(page)).toBeVisible();
  await Promise.all([model.close(), search.close()]);

  await expect(page.getByRole('img', { name: 't = C/S' })).toBeVisible();
  await expect(page.getByText('::')).toHaveCount(0);
  await expectAccessible(page);

  const chart = page.getByRole('group', { name: 'Chart' });
  await chart.getByRole('button', { name: '2017: Pack price $258' }).click();
  await expect(chart.getByRole('button', { name: /^Source 1/ })).toBeVisible();
  await chart.getByRole('button', { name: 'Show as table' }).click();
  await expect(chart.getByRole('row')).toHaveText([/Year/, /2013\$780/, /2017\$258/, /2024\$115/]);

  const wide = page.getByRole('table', { name: 'Comparison' });
  await wide.scrollIntoViewIfNeeded();
  for (const cell of await wide.getByRole('cell').all()) await expect(cell).toBeInViewport({ ratio: 1 });

  const hint = page.getByTestId('more-sideways');
  await expect(hint).toBeVisible();
  await page.getByText('--no-block').hover({ position: { x: 5, y: 5 } });
  await page.mouse.wheel(1000, 0);
  await expect(hint).toBeHidden();
  await page.getByRole('button', { name: 'Copy the code' }).click();
  expect(await page.evaluate('navigator.clipboard.readText()')).toBe(
    'kill -9 <PID> && systemctl --no-block restart meter',
  );

  await page.getByRole('checkbox', { name: 'Step 2' }).check();
  await button(page, 'Bookmark').click();
  await expect(page.getByRole('alert').filter({ hasText: 'Saved' })).toBeVisible();
  await page.evaluate(() => navigator.serviceWorker.ready);
  await context.setOffline(true);
  await page.goto(`${server.url}/app/saved`);
  await entry(page, 'battery pack price').click();
  for (const text of [content, 'Then', 'Never open a pack.', 'Ask for a quote', 'please send one.'])
    await expect(shown(page, text)).toBeVisible();
  await expect(chart.getByRole('button', { name: '2017: Pack price $258' })).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Step 2' })).toBeChecked();
  await expect(page.getByRole('checkbox', { name: 'Step 1' })).not.toBeChecked();
  await expect(page.getByRole('img', { name: 't = C/S' })).toBeVisible();
});
