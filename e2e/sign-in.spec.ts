import { expect, expectAccessible, signIn, test } from './support/fixtures.ts';

test('signing in by email lands on Home, with History and Saved empty (acceptance check 1)', async ({
  page,
  serve,
}) => {
  await signIn(page, await serve());
  await expectAccessible(page);

  await page.getByRole('tab', { name: 'Saved' }).click();
  await expect(page.getByText('Bookmark an answer to keep it here.')).toBeVisible();
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(page.getByText('No history yet')).toBeVisible();

  await page.reload();
  await expect(page.getByRole('heading', { name: 'History' })).toBeVisible();
});

test('a phone number is read as written, and five wrong codes need a new one', async ({ page, serve }) => {
  const server = await serve();
  await page.goto(server.url);
  await page.getByRole('button', { name: 'Continue with phone' }).waitFor();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Continue with phone' }).click();

  const number = page.getByRole('textbox', { name: 'Phone number' });
  await number.fill('7946');
  await number.press('Enter');
  await expect(page.getByRole('alert')).toHaveText('Enter a whole phone number, with its area code');

  await page.getByRole('button', { name: /^Country/ }).click();
  await page.getByRole('textbox', { name: 'Search' }).fill('united k');
  await page.getByRole('button', { name: /^United Kingdom/ }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await number.fill('(0)20 7946 0958');
  const code = await server.codeSentBy('+442079460958', () => number.press('Enter'));
  await expect(page.getByText('Your code is in its log')).toBeVisible();
  await expectAccessible(page);

  const field = page.getByRole('textbox', { name: '6-digit code' });
  for (const message of ['4 tries left', '3 tries left', '2 tries left', '1 try left', 'Request a new one']) {
    await field.fill(code === '000000' ? '111111' : '000000');
    await expect(page.getByRole('alert')).toContainText(message);
  }
  await expect(field).not.toBeEditable();
});
