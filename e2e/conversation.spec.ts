import type { Page } from '@playwright/test';
import { startModelStandIn, type ModelStandIn } from '../apps/server/testing/model-stand-in.ts';
import { startSearchStandIn } from '../apps/server/testing/search-stand-in.ts';
import { ask, button, followUp, followUpField, goBack, shown } from './answer/actions.ts';
import { expect, expectAccessible, signIn, test as base } from './support/fixtures.ts';

const question = 'What is worth seeing in Rome with kids?';
const reply = 'Start with the **Colosseum**, where children can walk the arena floor [2].';
const results = [
  {
    url: 'https://www.familytrips.example/rome',
    title: 'Rome with children: what to see',
    content:
      'With kids, keep to short stops in Rome. The gardens of the Villa Borghese rent out bicycles and rowing boats.',
    publishedDate: '2026-09-12T00:00:00',
  },
  {
    url: 'https://arena.example/visit',
    title: 'Colosseum: the arena and its tunnels',
    content: 'Start with the Colosseum in Rome, where children can walk the arena floor and look into the tunnels.',
  },
  {
    url: 'https://gelato.example/',
    title: 'Gelato stops in Rome',
    content: 'Kids walk further in Rome with a gelato.',
  },
];

type Search = Awaited<ReturnType<typeof startSearchStandIn>>;

const test = base.extend<{ search: Search; model: ModelStandIn }>({
  search: async ({ page }, provide) => {
    // Places are compared, so no screen may still be sliding.
    await page.emulateMedia({ reducedMotion: 'reduce' });
    const search = await startSearchStandIn({ results });
    await provide(search);
    await search.close();
  },
  model: async ({ page, serve, search }, provide) => {
    const model = await startModelStandIn({ reply });
    await signIn(page, await serve({ MODEL_URL: model.url, SEARXNG_URL: search.url }));
    await provide(model);
    await model.close();
  },
});

const cardsOf = (page: Page) => page.getByRole('group', { name: 'Source cards' });
const dialog = (page: Page) => page.getByRole('dialog').last();

test('cards come at once, passages fill a slow model’s wait, and nothing moves when the answer comes', async ({
  page,
  model,
  search,
}) => {
  search.set({ fault: 'hang' });
  await ask(page, question);
  await expect(page.getByRole('progressbar', { name: 'Searching' })).toBeVisible();
  const room = await cardsOf(page).boundingBox();
  await button(page, 'Stop').click();

  search.set({ results });
  const gate = model.hold();
  await button(page, 'Retry').click();
  const passages = page.getByRole('group', { name: 'Best passages' });
  await expect(passages).toContainText('rent out bicycles');
  expect(await cardsOf(page).boundingBox()).toEqual(room);

  gate.release();
  await followUpField(page).waitFor();
  await expect(passages).toBeHidden();
  expect(await cardsOf(page).boundingBox()).toEqual(room);
  await button(page, '1 step').click();
  await expect(page.getByRole('list', { name: 'Steps' })).toContainText(`Searched “${question}”`);
  await expectAccessible(page);
});

test('the drawer lists cited sources first, and a site is blocked with Undo and answered without', async ({
  page,
  model,
}) => {
  await ask(page, question);
  await followUpField(page).waitFor();
  await page.getByRole('button', { name: /^\d+ sources$/ }).click();
  await expect(dialog(page).getByRole('link').first()).toContainText('Colosseum: the arena');
  await button(page, 'Block gelato.example').click();
  await button(page, 'Undo').click();
  await button(page, 'Close').click();

  await cardsOf(page).getByRole('button').first().click();
  await button(page, 'Block familytrips.example').click();
  await button(page, 'Answer again without it').click();
  await expect(cardsOf(page).getByRole('button').first()).toContainText('Colosseum');
  await followUpField(page).waitFor();
  await expect(cardsOf(page)).toContainText('Gelato');
  expect(model.requests.at(-1)?.prompt).not.toContain('rowing boats');

  await goBack(page);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Blocked sites/ }).click();
  await expect(dialog(page).getByRole('button', { name: /^Remove/ })).toHaveText(['familytrips.example']);
});

test('a thread keeps to chosen sites, a failed retry leaves its turn, and an edited turn keeps its place', async ({
  page,
  model,
}) => {
  await button(page, 'Search All sites').click();
  await page.getByRole('textbox', { name: 'Add a site' }).fill('https://Arena.example/tickets');
  await button(page, 'Done').click();
  await ask(page, question);
  await followUpField(page).waitFor();
  await expect(cardsOf(page).getByRole('button')).toHaveText([/Colosseum/]);
  model.play({ reply: 'The arena.' });
  await followUp(page, 'shorter');
  await expect(button(page, 'Another answer')).toHaveCount(2);
  await expect(shown(page, 'Only arena.example')).toHaveCount(2);
  await expect(shown(page, /Written by AI/)).toBeHidden();

  model.play({ fault: 429 });
  await button(page, 'Another answer').first().click();
  await expect(shown(page, /not finished, so this one stays.*busy/)).toBeInViewport();
  await expect(shown(page, /walk the arena floor/)).toBeVisible();

  model.play({ reply: 'Try the tunnels.' });
  await expect(button(page, 'Edit the question')).toHaveCount(2);
  await button(page, 'Edit the question').first().click();
  await page.getByRole('textbox', { name: 'Your question' }).fill('Rome with teenagers?');
  await button(page, 'Ask again').click();
  await expect(shown(page, 'Try the tunnels.')).toBeInViewport();
  await followUpField(page).waitFor();
  await page.reload();
  await expect(page.getByRole('main').getByRole('heading')).toHaveText(['Rome with teenagers?', 'shorter']);
});

test('with no model the sources are the result, and "near me" sends a town’s name and no position', async ({
  page,
  context,
  serve,
  search,
}) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 41.8933, longitude: 12.4829 });
  await signIn(page, await serve({ SEARXNG_URL: search.url }));
  await ask(page, 'gelato near me');
  await expect(shown(page, /These are the search results/)).toBeVisible();
  await expect(page.getByRole('list', { name: 'Search results' }).first()).toContainText('rent out bicycles');
  await expectAccessible(page);

  await button(page, 'Use my location').click();
  await expect(page.getByRole('textbox', { name: 'Your town' })).toHaveValue('Rome, Italy');
  await button(page, 'Ask near Rome').click();
  await expect(shown(page, 'Near Rome, Italy')).toBeVisible();
  await expect.poll(() => search.requests.at(-1)?.query).toBe('gelato near me Rome, Italy');
  await followUpField(page).waitFor();
  await expect(button(page, 'Use my location')).toBeHidden();
});
