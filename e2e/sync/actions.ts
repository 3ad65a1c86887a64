import { expect, type Page } from '@playwright/test';
import { ask, followUpField, goBack } from '../answer/actions.ts';
import { signIn } from '../support/sign-in.ts';
import type { AppServer } from '../support/server.ts';

export const QUESTION = 'What is a lighthouse?';
export const REPLY = 'A lighthouse is a tower whose light guides ships.';

/** Screens that are not in view stay in the page. */
export const visibleText = (page: Page, text: string) => page.getByText(text).filter({ visible: true }).first();

export function entry(page: Page, title: string) {
  return page.getByRole('button').filter({ has: page.getByText(title, { exact: true }) });
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

export async function askAndRead(page: Page, question = QUESTION): Promise<void> {
  await ask(page, question);
  await expect(visibleText(page, REPLY)).toBeVisible();
  await expect(followUpField(page)).toBeVisible();
}

/** Resolves once the server has the bookmark. */
export async function bookmark(page: Page): Promise<void> {
  await Promise.all([
    page.waitForResponse((reply) => reply.request().postData()?.includes('"type":"save"') ?? false),
    page.getByRole('button', { name: 'Bookmark', exact: true }).click(),
  ]);
}

/** One account on two devices, with an answer that was asked and saved on the first. */
export async function saveOnBoth(server: AppServer, first: Page, second: Page): Promise<void> {
  await signIn(first, server);
  await askAndRead(first);
  await bookmark(first);
  await goBack(first);
  await signIn(second, server);
}

/** The raw contents of every file that the app keeps in this browser. */
export function storedBytes(page: Page): Promise<string> {
  return page.evaluate(async () => {
    async function read(handle: FileSystemHandle): Promise<string> {
      if (handle instanceof FileSystemFileHandle) return (await handle.getFile()).text();
      let text = '';
      for await (const child of (handle as FileSystemDirectoryHandle).values()) text += await read(child);
      return text;
    }
    return JSON.stringify(localStorage) + (await read(await navigator.storage.getDirectory()));
  });
}
