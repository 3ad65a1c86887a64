import { startModelStandIn } from '../apps/server/testing/model-stand-in.ts';
import { ask, followUp, followUpField, shown } from './answer/actions.ts';
import { expect, signIn, test } from './support/fixtures.ts';

test('on a slow device each follow-up stands at the top of the screen', async ({ page, serve }) => {
  test.slow();
  const reply = Array(14).fill('Knead the dough until it is smooth, then leave it to rise under a cloth.').join('\n\n');
  const model = await startModelStandIn({ reply });
  await signIn(page, await serve({ MODEL_URL: model.url }));
  await ask(page, 'How do I bake bread?');
  await followUpField(page).waitFor();

  const device = await page.context().newCDPSession(page);
  await device.send('Emulation.setCPUThrottlingRate', { rate: 6 });
  for (const name of ['And without yeast?', 'Can I freeze it?']) {
    await followUp(page, name);
    const heading = page.getByRole('heading', { name });
    await heading.waitFor();
    await followUpField(page).waitFor();
    await expect.poll(async () => (await heading.boundingBox())?.y).toBeLessThan(200);
    await expect(heading).toBeInViewport();
  }
  await model.close();
});

test('over plain HTTP the app says that it needs HTTPS, and goes on saying so', async ({ page, serve }) => {
  const server = await serve();
  // A browser takes loopback as secure, so the server gets another name.
  const origin = 'http://answers.test';
  await page.route(`${origin}/**`, async (route) =>
    route.fulfill({ response: await route.fetch({ url: route.request().url().replace(origin, server.url) }) }),
  );
  await page.clock.install();
  await page.goto(`${origin}/app/`);
  await expect(shown(page, 'This address is not secure')).toBeVisible();
  await page.clock.runFor(5000);
  await expect(shown(page, 'This address is not secure')).toBeVisible();
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});
