import type { Page } from '@playwright/test';
import { startModelStandIn } from '../apps/server/testing/model-stand-in.ts';
import { listReports } from '../apps/server/src/features/reports/command.ts';
import { readConfig } from '../apps/server/src/base/settings/config.ts';
import { expect, expectAccessible, signIn, test } from './support/fixtures.ts';

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

async function checkScreen(page: Page, name: string): Promise<void> {
  await expectAccessible(page);
  await page.screenshot({ path: test.info().outputPath(`${name}.png`) });
}

test.use({ reducedMotion: 'reduce' });

test('a question waits for consent, its answer can be reported, and consent can be withdrawn', async ({
  page,
  serve,
}) => {
  const model = await startModelStandIn({ reply: 'Quince is a kind of fish.' });
  const server = await serve({ MODEL_URL: model.url });
  // A model on loopback is no third party, so the server's list is given some.
  const thirdParties = [
    { name: 'models.example.com', purpose: 'model' },
    { name: 'wikipedia.org', purpose: 'search' },
  ];
  await page.route('**/config', async (route) =>
    route.fulfill({ json: { ...(await (await route.fetch()).json()), thirdParties } }),
  );
  await signIn(page, server);

  const question = page.getByRole('textbox', { name: 'Ask anything' });
  await question.fill('What is quince?');
  await button(page, 'Ask').click();
  await expect(page.getByText('models.example.com')).toBeVisible();
  await page.keyboard.press('Enter');
  await checkScreen(page, 'consent');
  await button(page, 'Not now').click();
  await expect(question).toHaveValue('What is quince?');
  expect(model.requests).toEqual([]);

  await button(page, 'Ask').click();
  await button(page, 'Allow').click();
  await button(page, 'Report').click();
  await button(page, 'Wrong or misleading').click();
  await checkScreen(page, 'report');
  await button(page, 'Send report').click();
  await expect(page.getByText('Reported. Thank you.').first()).toBeVisible();
  const reports = await listReports(readConfig({ DATA_DIR: server.dataDir }), []);
  expect(reports).toMatch(/Wrong or misleading\s+What is quince\?/);

  await page.goto(`${server.url}/app/settings`);
  await page.getByRole('button', { name: 'Outside services' }).click();
  await checkScreen(page, 'withdraw');
  await button(page, 'Withdraw consent').click();
  await page.getByRole('tab', { name: 'Ask' }).click();
  await question.fill('What is medlar?');
  await button(page, 'Ask').click();
  await expect(button(page, 'Allow')).toBeVisible();
  expect(model.requests).toHaveLength(1);
  await model.close();
});

test('the privacy notice is open before sign-in, and an account is deleted from the public page', async ({
  page,
  serve,
  newDevice,
}) => {
  const server = await serve({ OPERATOR_CONTACT: 'privacy@example.com' });
  const phone = await newDevice();
  await signIn(phone, server);

  await page.goto(`${server.url}/app/`);
  await button(page, 'Privacy').click();
  await expect(page.getByText('privacy@example.com')).toBeAttached();
  await checkScreen(page, 'notice');
  await page.goto(`${server.url}/privacy`);
  await checkScreen(page, 'public-notice');
  await page.getByRole('link', { name: 'Delete your account' }).click();
  await checkScreen(page, 'public-deletion');

  await page.getByRole('link', { name: 'Open Settings' }).click();
  await button(page, 'Continue with email').click();
  await page.getByRole('textbox', { name: 'Email address' }).fill('ana@example.com');
  const code = await server.codeSentBy('ana@example.com', () => button(page, 'Send code').click());
  await page.getByRole('textbox', { name: '6-digit code' }).fill(code);
  await button(page, 'Delete account').click();
  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('DELETE');
  await button(page, 'Delete my account').click();
  await expect(button(page, 'Continue with email')).toBeVisible();

  await phone.reload();
  await expect(button(phone, 'Continue with email')).toBeVisible();
});
