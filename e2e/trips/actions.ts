import type { Page } from '@playwright/test';

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: typeof name === 'string' });

export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

export const stops = (page: Page) => page.getByRole('list', { name: 'Stops' }).getByRole('listitem');

export const dayChips = (page: Page) => button(page, /^\w{3} \d{1,2}$/);

export async function pickPlace(page: Page, label: string, typed: string): Promise<void> {
  await field(page, label).fill(typed);
  await page.getByRole('group', { name: 'Suggested places' }).getByRole('button').first().click();
}

export async function pickCurrency(page: Page, code: string): Promise<void> {
  await button(page, /^Currency: /).click();
  const picker = page.getByRole('dialog');
  await picker.getByRole('textbox').fill(code);
  await picker.getByText(code, { exact: true }).click();
  await picker.waitFor({ state: 'detached' });
}

/** Turns the calendar forward to a date (yyyy-MM-dd) and picks it. */
async function pickDate(page: Page, date: string): Promise<void> {
  await button(page, /^Start date/).click();
  const name = new Date(date).toLocaleDateString('en-GB', { dateStyle: 'long', timeZone: 'UTC' });
  const day = button(page, new RegExp(` ${name}`));
  await button(page, 'Next month').waitFor();
  while ((await day.count()) === 0) await button(page, 'Next month').click();
  await day.click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

interface Wish {
  from: string;
  to: string;
  days: number;
  date?: string;
}

/** From Home to a filled-in Trip setup. */
export async function fillTrip(page: Page, { from, to, days, date }: Wish): Promise<void> {
  await button(page, /Plan a trip/).click();
  await pickPlace(page, 'Origin', from);
  await pickPlace(page, 'Destination', to);
  await field(page, 'Days').fill(String(days));
  if (date) await pickDate(page, date);
}

export async function planTrip(page: Page, wish: Wish): Promise<void> {
  await fillTrip(page, wish);
  await button(page, 'Build plan').click();
  await stops(page).first().waitFor();
}
