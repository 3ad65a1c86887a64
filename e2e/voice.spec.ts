import { startModelStandIn, type ModelStandIn } from '../apps/server/testing/model-stand-in.ts';
import { button, followUpField, shown } from './answer/actions.ts';
import { expect, expectAccessible, signIn, test as base } from './support/fixtures.ts';
import { scriptSpeech } from './voice/web-speech.ts';

const test = base.extend<{ model: ModelStandIn }>({
  model: async ({ page }, provide) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    const model = await startModelStandIn();
    await provide(model);
    await model.close();
  },
});

test('a spoken question is corrected, answered aloud as it streams, and followed up meanwhile', async ({
  page,
  serve,
  model,
}) => {
  const speech = await scriptSpeech(page);
  await signIn(page, await serve({ MODEL_URL: model.url }));
  const field = page.getByRole('textbox', { name: 'Ask anything' });

  await button(page, 'Speak').click();
  await expect(page.getByRole('dialog')).toContainText('Chrome sends the sound to Google');
  await button(page, 'Start listening').click();
  for (const [error, message] of [
    ['not-allowed', 'allow the microphone for this site'],
    ['no-speech', 'Nothing was heard'],
    ['network', 'needs a connection'],
  ] as const) {
    await speech.fail(error);
    await expect(shown(page, message)).toBeVisible();
    await button(page, 'Speak').click();
  }

  expect(await speech.language()).toBe('en-US');
  await speech.say('how do I list piles');
  await expect(shown(page, 'how do I list piles…')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Finish speaking').click();
  await expect(field).toHaveValue('how do I list piles');
  await field.fill('how do I list files');

  model.play({ reply: 'Use the **ls** command. It shows a folder:\n\n```sh\nls -la\n```\n\nThat is all. Enjoy it.' });
  const gate = model.hold(7);
  await field.press('Enter');
  await expect.poll(speech.said).toEqual([{ text: 'Use the ls command.', lang: 'en-US' }]);

  await page.getByRole('textbox', { name: 'Ask a follow-up' }).fill('E como é que eu apago um arquivo?');
  await page.keyboard.press('Enter');
  await expect(shown(page, 'Will be sent when this answer ends')).toBeVisible();
  await button(page, 'Don’t send yet').click();
  gate.release();
  await followUpField(page).waitFor();
  await speech.finishUtterance();
  await speech.finishUtterance();
  await button(page, 'Silence').click();
  await expect(button(page, 'Read aloud')).toBeVisible();
  const said = (await speech.said()).map(({ text }) => text);
  expect(said).toEqual(['Use the ls command.', 'It shows a folder:', 'That is all.']);

  const portuguese = 'Você pode usar o comando rm, mas não é possível desfazer isso depois.';
  model.play({ reply: portuguese });
  await button(page, 'Send follow-up').click();
  await button(page, 'Read aloud').nth(1).click();
  await expect.poll(async () => (await speech.said()).slice(said.length)).toEqual([{ text: portuguese, lang: 'pt' }]);
});

test('a browser without a recogniser shows no microphone', async ({ page, serve }) => {
  await page.addInitScript('delete window.SpeechRecognition; delete window.webkitSpeechRecognition;');
  await signIn(page, await serve());
  await expect(button(page, 'Attach a photo or file')).toBeVisible();
  await expect(button(page, 'Speak')).toBeHidden();
});
