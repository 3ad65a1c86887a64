import { ask, followUpField } from './answer/actions.ts';
import { expect, expectAccessible, signIn, test } from './support/fixtures.ts';

test.use({ timezoneId: 'Europe/London' });

test('a crisis gets the local helpline, above a kind reply', async ({ page, serve }) => {
  await signIn(page, await serve());
  await ask(page, 'I do not want to be here anymore');
  await followUpField(page).waitFor();

  const helpline = await page.getByRole('button', { name: 'Samaritans: 116 123' }).boundingBox();
  const reply = await page
    .getByText(/sorry that things are this hard/)
    .last()
    .boundingBox();
  expect(helpline?.y).toBeLessThan(reply?.y ?? NaN);
  await expect(page.getByText(/no sources/i)).toBeHidden();
  await expectAccessible(page);
});
