import type { Page } from '@playwright/test';
import { startModelStandIn, type ModelStandIn } from '../apps/server/testing/model-stand-in.ts';
import { button, followUp, shown } from './answer/actions.ts';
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
  model.play({
    reply:
      'We received 1,540 euros from Ms Okafor.\n\n- Send the receipt\n- Thank her\n\nLet us discuss the invoice.\n\nYours sincerely',
  });
  await open(
    page,
    'Proofread',
    'We recieved 1,450 euros from Ms Okafor.\n\n* Send teh receipt\n* Thank her\n\nLet us discuss about\nthe invoice.\n\nYours Sincerly',
  );
  await button(page, 'Proofread').click();

  await expect(page.getByText('4 of 5 applied')).toBeVisible();
  await expect(button(page, 'Accept: “1,450” to “1,540”')).toBeVisible();
  await button(page, 'Reject: “teh” to “the”').click();
  await expect(page.getByText('3 of 5 applied')).toBeVisible();
  const asLeft =
    'We received 1,450 euros from Ms Okafor.\n\n* Send teh receipt\n* Thank her\n\nLet us discuss\nthe invoice.\n\nYours sincerely';
  expect(await copied(page)).toBe(asLeft);
  await expectAccessible(page);

  await button(page, 'Share').click();
  await button(page, 'Create a link').click();
  const link = await page.getByText(/\/s\/[\w-]+$/).innerText();
  expect(await (await page.request.get(link)).text()).toContain('Send teh receipt');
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

async function change(page: Page, label: string, instruction: string, result: string) {
  model.play({ reply: `Of course!\n<result>\n${result}\n</result>\nAnything else?` });
  await page.getByRole('textbox', { name: label }).fill(instruction);
  await button(page, 'Make the change').click();
}

test('a draft is refined in words, by hand and by passage, asked about, and stays one row', async ({ page }) => {
  test.slow();
  const letter = (body: string) => `Dear Sam,\n\n${body}\n\nRegards,\nAna`;
  const first = letter('I want to work from home on Fridays. My commute takes two hours. I will be online all day.');
  model.play({ reply: first });
  await open(page, 'Write', 'Ask Sam about Fridays');
  await button(page, 'Write').click();
  await button(page, 'Edit').waitFor();
  await button(page, 'Bookmark').click();

  await change(page, 'Change anything', 'drop the commute bit', first.replace(' My commute takes two hours.', ''));
  await expect(shown(page, 'My commute takes')).toHaveCSS('text-decoration-line', 'line-through');
  await expectAccessible(page);

  await page.context().setOffline(true);
  await button(page, 'Edit').click();
  const editor = page.getByRole('textbox', { name: 'Edit the result' });
  await editor.fill(letter('I want to work from home on Fridays. I will be online from 9.'));
  await button(page, 'Done').click();
  await expect(button(page, '3 · Your edit')).toBeVisible();
  await page.context().setOffline(false);

  await button(page, 'Edit').click();
  await editor.evaluate((area: { setSelectionRange: (start: number, end: number) => void }) =>
    area.setSelectionRange(11, 46),
  );
  await editor.press('Shift+ArrowRight');
  await button(page, 'Rewrite selection').click();
  await change(page, 'Change this passage', 'ask nicely', 'May I work from home on Fridays?');
  await expect(button(page, '4 · “ask nicely”')).toBeVisible();
  const latest = letter('May I work from home on Fridays? I will be online from 9.');
  expect(await copied(page)).toBe(latest);

  model.play({ reply: 'It is polite enough.' });
  await button(page, 'Ask about it').click();
  await followUp(page, 'Is it too blunt?');
  await expect(shown(page, 'It is polite enough.')).toBeVisible();
  expect(model.requests.find(({ prompt }) => prompt.includes('too blunt'))?.prompt).toContain(latest);

  await button(page, 'Back').click();
  for (const tab of ['Saved', 'History']) {
    await button(page, 'Back').click();
    await page.getByRole('tab', { name: tab }).click();
    await page.getByRole('button', { name: /^Ask Sam about Fridays/ }).click();
    await expect(button(page, '1 question')).toBeVisible();
  }
  await button(page, '1 · First').click();
  await button(page, 'Restore this version').click();
  await expect(button(page, '5 · Restored')).toBeVisible();
  expect(await copied(page)).toBe(first);
});

test('a passage that stays untranslated is named beside Copy', async ({ page }) => {
  const stubborn = 'You must bring your original passport.';
  model.play({
    reply: ({ lastMessage }) => (lastMessage.includes('Monday') ? `Ven el lunes.\n\n${stubborn}` : stubborn),
  });
  await open(page, 'Translate', `Come on Monday.\n\n${stubborn}`);
  await button(page, 'Translate').click();
  await expect(page.getByRole('alert').getByText(`did not translate the passage “${stubborn}”`).first()).toBeVisible();
  expect(await copied(page)).toBe(`Ven el lunes.\n\n${stubborn}`);
});

test('Summarize takes a file, and uses it again for another length', async ({ page }) => {
  model.play({ reply: '<result>The club reads *Middlemarch* in May.</result>' });
  await button(page, 'Summarize').click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Attach a photo or file').click();
  const buffer = Buffer.from('The members voted for George Eliot.');
  await (await chooser).setFiles({ name: 'minutes.txt', buffer, mimeType: 'text/plain' });
  await shown(page, 'minutes.txt').waitFor();
  await button(page, 'Summarize').click();
  await button(page, 'Edit').waitFor();
  expect(await copied(page)).toBe('The club reads Middlemarch in May.');

  model.play({ reply: 'Eliot won.' });
  await button(page, 'Short').click();
  await button(page, 'Summarize').click();
  await expect(shown(page, 'Eliot won.')).toBeVisible();
  await expect(shown(page, 'minutes.txt')).toBeVisible();
  expect(model.requests.filter(({ prompt }) => prompt.includes(buffer.toString()))).toHaveLength(2);
});
