import type { Page } from '@playwright/test';
import { startModelStandIn } from '../apps/server/testing/model-stand-in.ts';
import { sampleFile } from '../apps/server/testing/sample-files.ts';
import { samplePdf } from '../apps/server/testing/sample-pdf.ts';
import { ask, button, goBack, shown } from './answer/actions.ts';
import { expect, expectAccessible, signIn, test } from './support/fixtures.ts';

const ending = [
  ...Array.from(
    { length: 16 },
    (_, at) => `11.${at + 1} The Tenant keeps the garden, the gutters and the drains clear.`,
  ),
  '12. Ending the tenancy',
  '12.1 After the first six months, the Tenant may end this agreement by giving',
  'two months of written notice. It must go to the address in clause 2.',
];
const lease = samplePdf(['Tenancy agreement', ending.join('\n'), 'The deposit is returned within ten days.']);

async function attach(page: Page, name: string, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Attach a photo or file').click();
  await (await chooser).setFiles({ name, buffer, mimeType: '' });
  await expect(page.getByRole('group', { name })).toContainText(/\d pages|Photo/, { timeout: 60_000 });
}

test('a citation names its page and opens it at the marked words, also offline, and a photo’s opens the photo', async ({
  page,
  context,
  serve,
}) => {
  test.slow();
  const model = await startModelStandIn({
    reply: ({ pictures }) =>
      pictures.length > 0
        ? 'The total is **17.45** [1]. It is printed in black on white paper [1].'
        : '**Two months of written notice**, after the first six months [1].\n\n::next[When do I get my deposit back?]',
  });
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await signIn(page, await serve({ MODEL_URL: model.url }));
  await attach(page, 'Tenancy agreement.pdf', lease);
  await ask(page, 'How much notice do I have to give?');
  await expect(page.getByRole('heading', { name: 'On page 2' })).toBeVisible();
  await expect(button(page, '1 file')).toBeVisible();
  await expect(button(page, 'Tenancy agreement.pdf 3 pages')).toBeVisible();
  await expectAccessible(page);

  const sheet = page.getByRole('dialog');
  const marked = sheet.getByTestId('supporting-words').filter({ hasText: 'giving two months' });
  const close = () => sheet.getByRole('button', { name: 'Close' }).last().click();
  await button(page, 'p. 2 of Tenancy agreement.pdf').click();
  await expect(sheet.getByText('Page 2 of 3')).toBeVisible();
  await expect(marked).toBeInViewport();
  await button(page, 'Next page').click();
  await expect(sheet.getByText('returned within ten days')).toBeVisible();
  await close();
  await expect(sheet).toBeHidden();

  await context.setOffline(true);
  await button(page, 'p. 2 of Tenancy agreement.pdf').click();
  await expect(marked).toBeInViewport();
  await close();
  await context.setOffline(false);

  await button(page, 'Copy').click();
  expect(await page.evaluate('navigator.clipboard.readText()')).toMatch(/^Two months(?![^]*(Tenancy|attachment:))/);

  await goBack(page);
  await attach(page, 'IMG_7.HEIC', sampleFile('receipt.heic'));
  await ask(page, '');
  await expect(shown(page, '1 of 2 claims found in the sources; 1 could not be confirmed')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Your photo, IMG_7.HEIC' })).toBeVisible();
  await button(page, 'Source: the photo IMG_7.HEIC, not confirmed').click();
  await expect(sheet.getByRole('img', { name: 'IMG_7.HEIC' })).toBeVisible();
  await expect(sheet.getByText('This is what the AI saw in the photo')).toBeVisible();
  await model.close();
});
