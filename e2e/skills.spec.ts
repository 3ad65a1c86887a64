import type { Page } from '@playwright/test';
import { startModelStandIn, type ModelStandIn } from '../apps/server/testing/model-stand-in.ts';
import { button, shown } from './answer/actions.ts';
import { expect, expectAccessible, signIn, test } from './support/fixtures.ts';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

let model: ModelStandIn;
test.beforeEach(async ({ page, serve }) => {
  model = await startModelStandIn();
  await signIn(page, await serve({ MODEL_URL: model.url }));
});
test.afterEach(() => model.close());

const field = (page: Page) => page.getByRole('textbox', { name: 'Your text' });

async function open(page: Page, skill: string, text: string) {
  await button(page, skill).click();
  await field(page).fill(text);
}

async function pickLanguage(page: Page, search: string) {
  await page.getByRole('button', { name: /^Target language/ }).click();
  await page.getByRole('textbox', { name: 'Search' }).fill(search);
  await page.getByRole('dialog').getByRole('button', { name: search }).click();
}

async function copied(page: Page): Promise<string> {
  await button(page, 'Copy').click();
  return page.evaluate('navigator.clipboard.readText()');
}

test('acceptance 7: Translate streams Spanish', async ({ page }) => {
  model.play({ reply: 'Buenos días, ¿dónde está la estación?' });
  const gate = model.hold(2);
  await open(page, 'Translate', 'Good morning, where is the station?');
  await pickLanguage(page, 'Spanish');
  await button(page, 'Translate').click();

  await expect(page.getByText('Buenos días,', { exact: true })).toBeVisible();
  await expect(button(page, 'Stop')).toBeVisible();
  gate.release();
  await expect(button(page, 'Try again')).toBeVisible();
  expect(await copied(page)).toBe('Buenos días, ¿dónde está la estación?');
  expect(model.requests.map(({ lastMessage }) => lastMessage)).toEqual([expect.stringContaining('into Spanish')]);
  await expectAccessible(page);
});

test('the draft and the language outlive the screen, and Arabic runs from the right', async ({ page }) => {
  model.play({ reply: 'NASA أطلقت صاروخًا جديدًا اليوم.' });
  await open(page, 'Translate', 'NASA launched a new rocket today.');
  await pickLanguage(page, 'Arabic');
  await button(page, 'Back').click();
  await button(page, 'Translate').click();
  await expect(field(page)).toHaveValue('NASA launched a new rocket today.');
  await expect(button(page, 'Target language: Arabic')).toBeVisible();

  await button(page, 'Translate').click();
  await expect(page.getByText('أطلقت')).toHaveCSS('direction', 'rtl');
});

test('Proofread shows edits that can be rejected, holds back an amount, and copies the list intact', async ({
  page,
}) => {
  model.play({ reply: 'We received 1,540 euros from Ms Okafor.\n\n- Send the receipt\n- Thank her' });
  await open(page, 'Proofread', 'We recieved 1,450 euros from Ms Okafor.\n\n* Send teh receipt\n* Thank her');
  await button(page, 'Proofread').click();

  await expect(page.getByText('2 of 3 applied')).toBeVisible();
  await expect(button(page, 'Accept: “1,450” to “1,540”')).toBeVisible();
  await button(page, 'Reject: “teh” to “the”').click();
  const asLeft = 'We received 1,450 euros from Ms Okafor.\n\n* Send teh receipt\n* Thank her';
  expect(await copied(page)).toBe(asLeft);
  await expectAccessible(page);

  await button(page, 'Share').click();
  await button(page, 'Copy as text').click();
  await expect(page.getByText('Text copied').first()).toBeVisible();
  expect(await page.evaluate('navigator.clipboard.readText()')).toBe(asLeft);
});

test('Stop keeps the words so far, and "Try again" asks the model anew', async ({ page }) => {
  model.play({ reply: 'Would you kindly close the door?' });
  const gate = model.hold(3);
  await open(page, 'Rephrase', 'Shut the door.');
  await button(page, 'Formal').click();
  await button(page, 'Rephrase').click();
  await expect(page.getByText('Would you kindly')).toBeVisible();
  await button(page, 'Stop').click();
  await expect(page.getByRole('main').getByText('This answer is incomplete.').first()).toBeVisible();
  gate.release();

  for (const reply of ['Please close the door.', 'Kindly shut the door.']) {
    model.play({ reply });
    await button(page, 'Try again').click();
    await expect(page.getByText(reply)).toBeVisible();
  }
  expect(model.requests.at(-1)?.lastMessage).toContain('formal');
});

test('Brainstorm adds cards with "More", and History and Saved open them all', async ({ page }) => {
  model.play({ reply: '- **Kites**: Fly one.\n- **Picnic**: Eat outside.' });
  await open(page, 'Brainstorm', 'A windy Sunday');
  await button(page, 'Brainstorm').click();
  await expect(button(page, 'More')).toBeVisible();
  model.play({ reply: '- **Sailing**: Hire a dinghy.' });
  await button(page, 'More').click();
  await expect(page.getByText('Hire a dinghy.')).toBeVisible();
  await button(page, 'Bookmark').click();
  await expectAccessible(page);

  for (const tab of ['History', 'Saved']) {
    await button(page, 'Back').click();
    await page.getByRole('tab', { name: tab }).click();
    await page.getByRole('button', { name: /^A windy Sunday/ }).click();
    await expect(field(page)).toHaveValue('A windy Sunday');
    await expect(page.getByRole('button', { name: /^Copy idea/ })).toHaveCount(3);
  }
  expect(model.requests).toHaveLength(2);
});

test('Try again with a busy model keeps the good draft, after a reload too', async ({ page }) => {
  model.play({ reply: 'Dear Sam, thank you.' });
  await open(page, 'Write', 'A thank-you note');
  await button(page, 'Write').click();
  await button(page, 'Try again').waitFor();

  model.play({ fault: 429 });
  await button(page, 'Try again').click();
  await expect(shown(page, /not finished, so this one stays/)).toBeVisible();
  await expect(shown(page, 'Dear Sam, thank you.')).toBeVisible();
  await page.reload();
  await expect(shown(page, 'Dear Sam, thank you.')).toBeVisible();
});
