import type { Page } from '@playwright/test';
import { startModelStandIn } from '../apps/server/testing/model-stand-in.ts';
import { sampleFile } from '../apps/server/testing/sample-files.ts';
import { samplePdf } from '../apps/server/testing/sample-pdf.ts';
import { button, followUpField, goBack, shown } from './answer/actions.ts';
import { expect, expectAccessible, signIn, test } from './support/fixtures.ts';

const chip = (page: Page, name: string) => page.getByRole('group', { name });

async function choose(page: Page, name: string, buffer: Buffer, opener = 'Attach a photo or file') {
  const chooser = page.waitForEvent('filechooser');
  await button(page, opener).click();
  await (await chooser).setFiles({ name, buffer, mimeType: '' });
}

function handOver(page: Page, how: 'paste' | 'drop', name: string, text: string) {
  return page.evaluate(
    (given) => {
      const data = new DataTransfer();
      data.items.add(new File([given.text], given.name, { type: 'text/plain' }));
      const init = { bubbles: true, cancelable: true, clipboardData: data, dataTransfer: data };
      document.body.dispatchEvent(new (given.how === 'paste' ? ClipboardEvent : DragEvent)(given.how, init));
    },
    { how, name, text },
  );
}

test('files that are picked, photographed, pasted and dropped reach the model with the question', async ({
  page,
  context,
  serve,
}) => {
  const model = await startModelStandIn({ reply: 'Two months.' });
  await signIn(page, await serve({ MODEL_URL: model.url }));
  const field = page.getByRole('textbox', { name: 'Ask anything' });
  await field.fill('How much notice do I have to give?');

  await choose(page, 'Bank.pdf', sampleFile('locked.pdf'));
  await expect(shown(page, /“Bank\.pdf”.*password/)).toBeVisible();
  await button(page, 'Remove Bank.pdf').click();

  await choose(page, 'Lease.pdf', samplePdf(['The rent is due monthly.', 'The tenant gives two months of notice.']));
  await expect(chip(page, 'Lease.pdf')).toContainText('2 pages');
  await choose(page, 'Receipt.png', sampleFile('receipt.png'), 'Take a photo');
  await expect(chip(page, 'Receipt.png').locator('img[src^="data:image/jpeg"]')).toBeVisible();
  await handOver(page, 'paste', 'Pasted.txt', 'The landlord is called Okonkwo.');
  await expect(chip(page, 'Pasted.txt')).toContainText('Text');

  await context.setOffline(true);
  await expect(shown(page, "You're offline").first()).toBeVisible();
  await handOver(page, 'drop', 'Dropped.txt', 'The deposit is held by Harbour Lettings.');
  await expect(chip(page, 'Dropped.txt')).toContainText('Waiting to upload');
  await context.setOffline(false);
  await expect(chip(page, 'Dropped.txt')).toContainText('Text');
  await expectAccessible(page);

  await page.reload();
  await expect(field).toHaveValue('How much notice do I have to give?');
  await button(page, 'Ask').click();
  await followUpField(page).waitFor();
  for (const words of ['two months of notice', 'Okonkwo', 'Harbour Lettings']) {
    expect(model.requests[0]?.prompt).toContain(words);
  }
  await goBack(page);
  await expect(button(page, 'Remove Lease.pdf')).toBeHidden();
  await model.close();
});
