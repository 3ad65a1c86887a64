import type { Page } from '@playwright/test';

export async function ask(page: Page, question: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Ask anything' }).fill(question);
  await page.getByRole('button', { name: 'Ask', exact: true }).click();
}

/** The follow-up field once no answer is being written, so waiting for it waits for the answer's end. */
export function followUpField(page: Page) {
  return page.locator('body', { hasNot: button(page, 'Stop') }).getByRole('textbox', { name: 'Ask a follow-up' });
}

export async function goBack(page: Page): Promise<void> {
  await button(page, 'Back').click();
}

export async function followUp(page: Page, question: string): Promise<void> {
  await followUpField(page).fill(question);
  await followUpField(page).press('Enter');
}

export const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

export const shown = (page: Page, text: string | RegExp) =>
  page.getByRole('main').getByText(text).filter({ visible: true });
