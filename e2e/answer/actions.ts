import type { Page } from '@playwright/test';

export async function ask(page: Page, question: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Ask anything' }).fill(question);
  await page.getByRole('button', { name: 'Ask', exact: true }).click();
}

/** The follow-up field takes the place of Stop when an answer ends. */
export function followUpField(page: Page) {
  return page.getByRole('textbox', { name: 'Ask a follow-up' });
}

export async function goBack(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Back' }).click();
}
