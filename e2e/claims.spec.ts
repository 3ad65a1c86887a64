import { secondOpinionInstructions } from '../apps/server/src/engine/verify/second-opinion.ts';
import { startModelStandIn } from '../apps/server/testing/model-stand-in.ts';
import { startSearchStandIn } from '../apps/server/testing/search-stand-in.ts';
import { ask } from './answer/actions.ts';
import { expect, expectAccessible, signIn, test } from './support/fixtures.ts';

const content = [
  'The Varn Arena is an amphitheatre in France.',
  ...Array.from(
    { length: 4 },
    (_, at) => `Its gate number ${at + 11} leads through a vaulted passage to the upper rows.`,
  ),
  'It could hold an estimated 20,000 to 30,000 spectators. Pushchairs are banned from the stands. It was restored in 1863.',
  'The ticket office is on +33 1 99 00 12 34.',
].join(' ');
const reply = [
  'The Varn Arena was restored in **1863** [1]. You cannot bring a stroller [1].',
  '## To tell them\nThe arena held about 90,000 people [1]. It was designed by Ilse Marchetti [1].',
  'Call the ticket office on +33 1 99 00 12 34 [1].',
].join('\n\n');
const opinion = JSON.stringify([
  { claim: 1, source: 1, verdict: 'supports', quote: 'Pushchairs are banned from the stands.' },
  { claim: 2, source: 1, verdict: 'contradicts', quote: 'It could hold an estimated 20,000 to 30,000 spectators.' },
]);

test('an answer arrives whole with its marks, which explain themselves and are copied with it', async ({
  page,
  context,
  serve,
}) => {
  const model = await startModelStandIn({
    reply: ({ prompt }) => (prompt.includes(secondOpinionInstructions) ? opinion : reply),
  });
  const search = await startSearchStandIn({
    results: [{ url: 'https://example.org/arena', title: 'Varn Arena', content }],
  });
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await signIn(page, await serve({ MODEL_URL: model.url, SEARXNG_URL: search.url }));
  await ask(page, 'When was the Varn Arena restored?');
  const tally = page.getByRole('button', { name: '3 of 5 claims found in the sources' });
  await expect(tally).toBeVisible();
  await Promise.all([model.close(), search.close()]);
  await expect(page.getByRole('button', { name: /says otherwise: It could hold an estimated 20,000/ })).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Source 1: Varn Arena', exact: true }).first().click();
  await expect(page.getByTestId('supporting-words').filter({ hasText: '1863' })).toBeInViewport();
  await page.getByRole('button', { name: 'Close' }).last().click();

  await page.getByRole('link', { name: '90,000, not found in the sources' }).click();
  await expect(page.getByText('No source gives “90,000” for this.')).toBeVisible();
  await page.getByRole('button', { name: 'Close' }).last().click();

  await page.getByRole('link', { name: '+33 1 99 00 12 34, phone number' }).click();
  await expect(page.getByRole('button', { name: 'Call +33 1 99 00 12 34' })).toBeInViewport();
  await page.getByRole('button', { name: 'Close' }).last().click();

  await page.getByRole('button', { name: 'Copy', exact: true }).click();
  expect(await page.evaluate('navigator.clipboard.readText()')).toMatch(
    /^The Varn Arena was restored in 1863 \[1\][^]*Not in the sources: 90,000; Ilse Marchetti\n.*says otherwise[^]*\[1\] Varn Arena.*\n\n.*3 of 5 claims/,
  );
});
