import { startModelStandIn } from '../apps/server/testing/model-stand-in.ts';
import { samplePhoto } from '../apps/server/testing/sample-pictures.ts';
import { articlePage, startSearchStandIn, type SearchBehaviour } from '../apps/server/testing/search-stand-in.ts';
import { ask, button, followUpField } from './answer/actions.ts';
import { expect, expectAccessible, signIn, test } from './support/fixtures.ts';

const dishes = ['Carbonara', 'Ribollita', 'Risotto', 'Tiramisu', 'Cannoli'];

/** A recipe for each dish. Their photos come once `heldUntil` settles. */
async function startRecipeSite(heldUntil?: Promise<unknown>) {
  const pages: SearchBehaviour['pages'] = {};
  for (const name of dishes) {
    const recipe = JSON.stringify({ '@type': 'Recipe', name, image: `/${name}.jpg`, totalTime: 'PT35M' });
    pages[`/${name}`] = articlePage(
      name,
      `${name} is an Italian dish.`,
      `<script type="application/ld+json">${recipe}</script>`,
    );
    pages[`/${name}.jpg`] = { body: await samplePhoto(name), type: 'image/jpeg', heldUntil };
  }
  const results = dishes.map((title) => ({ url: `/${title}`, title, content: `${title} is an Italian dish.` }));
  return startSearchStandIn({ results, pages });
}

test('a strip opens a gallery, and cards and a map can be used at 320 px', async ({ page, serve }) => {
  const reply =
    'Eat your way north.\n::photo[1; 2; 3]\n::cards\n- **Tiramisu**: an Italian dish [4]\n- **Cannoli**: crisp\n\n::map[Rome; Florence; Venice]';
  const [model, search] = await Promise.all([startModelStandIn({ reply }), startRecipeSite()]);
  const requested: string[] = [];
  page.on('request', (request) => requested.push(request.url()));
  await page.setViewportSize({ width: 320, height: 700 });
  await signIn(page, await serve({ MODEL_URL: model.url, SEARXNG_URL: search.url }));
  await ask(page, 'what to eat');

  await expect(page.getByRole('listitem').filter({ hasText: 'Tiramisu' })).toContainText('35 min');
  await expect(page.getByRole('list', { name: 'Places on the map' }).getByRole('link')).toHaveText([
    /^1Rome/,
    /^2Florence/,
    /^3Venice/,
  ]);
  await expect(page.getByTestId('land')).toBeAttached();
  await expect(followUpField(page)).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Open the photo full screen: Ribollita').click();
  const gallery = page.getByRole('dialog');
  await expect(gallery.getByRole('img', { name: 'Ribollita' })).toBeInViewport({ ratio: 0.9 });
  await button(page, 'Next photo').click();
  await expect(gallery.getByRole('img', { name: 'Risotto' })).toBeInViewport({ ratio: 0.9 });
  await expect(gallery).toContainText('3 of 3');
  await expectAccessible(page);
  expect(requested.filter((url) => url.startsWith(search.url))).toEqual([]);

  const [source] = await Promise.all([page.context().waitForEvent('page'), button(page, 'About this photo').click()]);
  await expect(source).toHaveURL(`${search.url}/Risotto`);
  await Promise.all([model.close(), search.close()]);
});

test('no word moves for a late photo, a place that stays empty, cards or a table', async ({ page, serve }) => {
  const photos = Promise.withResolvers<undefined>();
  const reply = [
    'Try carbonara.\n::photo[1]',
    'It needs no cream.\n::map[Nowhere Much]',
    'Then a sweet:\n::cards\n- **Tiramisu**: an Italian dish [4]\n- **Zabaione**: warm\n- **Gelato**: cold',
    `| Dish | Time | Note |\n|-|-|-|\n| A | 5 min | Easy |\n| B | 50 min | ${'It takes care. '.repeat(9)} |`,
    'And so on.',
  ].join('\n\n');
  const [model, search] = await Promise.all([
    startModelStandIn({ reply, tokensPerSecond: 100 }),
    startRecipeSite(photos.promise),
  ]);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.setViewportSize({ width: 390, height: 1800 });
  await signIn(page, await serve({ MODEL_URL: model.url, SEARXNG_URL: search.url }));
  // Each of these words, with every place in which a frame has shown it.
  const places = await page.evaluateHandle(
    (words) => {
      const seen: Record<string, string[]> = {};
      const look = () => {
        const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
        while (texts.nextNode()) {
          const word = words.find((each) => texts.currentNode.textContent?.startsWith(each));
          const box = word && texts.currentNode.parentElement?.getBoundingClientRect();
          if (box) seen[word] = [...new Set([...(seen[word] ?? []), `${box.x} ${box.y}`])];
        }
        requestAnimationFrame(look);
      };
      look();
      return seen;
    },
    ['Try carbonara', 'It needs', 'Then a', 'Zabaione', 'Easy', 'And so'],
  );
  await ask(page, 'what to eat');

  await expect(page.getByRole('main').getByText('It needs no cream.')).toBeVisible();
  photos.resolve(undefined);
  await expect(button(page, 'Open the photo full screen: Carbonara')).toBeVisible();
  await expect(page.getByRole('listitem').filter({ hasText: 'Tiramisu' })).toContainText('35 min');
  await expect(followUpField(page)).toBeVisible();
  expect(Object.values(await places.jsonValue())).toEqual(Array(6).fill([expect.any(String)]));
  await Promise.all([model.close(), search.close()]);
});
