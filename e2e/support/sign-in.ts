import type { Page } from '@playwright/test';
import type { AppServer } from './server.ts';

/** Signs in as a person would, from Welcome to Home. */
export async function signIn(
  page: Page,
  server: Pick<AppServer, 'url' | 'codeSentBy'>,
  email = 'ana@example.com',
): Promise<void> {
  await page.goto(`${server.url}/app/`);
  await page.getByRole('button', { name: 'Continue with email' }).click();
  await page.getByRole('textbox', { name: 'Email address' }).fill(email);
  const code = await server.codeSentBy(email, () => page.getByRole('button', { name: 'Send code' }).click());
  await page.getByRole('textbox', { name: '6-digit code' }).fill(code);
  await page.getByRole('heading', { name: 'What would you like to know?' }).waitFor();
}
