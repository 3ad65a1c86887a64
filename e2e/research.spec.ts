import { readFile } from 'node:fs/promises';
import { extractText } from 'unpdf';
import { startModelStandIn, type ModelRequest } from '../apps/server/testing/model-stand-in.ts';
import { samplePhoto } from '../apps/server/testing/sample-pictures.ts';
import { articlePage, startSearchStandIn } from '../apps/server/testing/search-stand-in.ts';
import { ask, button, shown } from './answer/actions.ts';
import { expect, expectAccessible, signIn, test } from './support/fixtures.ts';

const question = 'Is a home battery worth it yet?';
const findings: Record<string, string> = {
  prices: 'The battery pack price was $780 in 2013, $258 in 2017, $155 in 2021 and $115 in 2024.',
  installers:
    'A home battery often pays if you have solar panels and a cheap night tariff. Installers put payback at 7 years.',
  consumers: 'A consumer group puts payback at 12 years.',
  lifetime: 'A lithium iron phosphate battery lasts 6,000 cycles.',
};
const plans = [
  [
    { title: 'What batteries cost now', queries: ['prices'] },
    { title: 'Tariffs and payback', queries: ['installers', 'consumers'] },
    { title: 'How long they last' },
  ],
  [{ title: 'How long they last', queries: ['lifetime'] }],
];

function reply({ tools, toolResults, prompt }: ModelRequest) {
  const parts = plans[toolResults.length];
  if (parts && tools.length > 0) return { toolCalls: [{ name: 'research', input: { parts } }] };
  const report = `**A home battery often pays if you have solar panels** and a cheap night tariff [installers].

## Pack price, $ per kWh
::chart[line]
| Year | Pack price |
|---|---|
| 2013 | $780 [prices] |
| 2017 | $258 [prices] |
| 2021 | $155 [prices] |
| 2024 | $115 [prices] |

## How long they last
A lithium iron phosphate battery lasts 9,000 cycles [lifetime]. Abroad, ask for a 蓄電池, a батарея or a بطارية.
::photo[prices]

::icon[scale]
## Where sources disagree
Installers put payback at 7 years [installers]. A consumer group puts payback at 12 years [consumers].`;
  return report.replace(
    /\[(\w+)\]/g,
    (written, topic) => new RegExp(`\\[\\d+\\](?= Battery ${topic})`).exec(prompt)?.[0] ?? written,
  );
}

async function startBatterySites() {
  const photo = { body: await samplePhoto('battery'), type: 'image/jpeg' };
  return startSearchStandIn({
    results(query) {
      const topic = query in findings ? query : 'installers';
      return [{ url: `/${topic}`, title: `Battery ${topic}`, content: findings[topic] ?? '' }];
    },
    pages: {
      '/prices': articlePage('Battery prices', findings.prices ?? '', '<meta property="og:image" content="/pack.jpg">'),
      '/pack.jpg': photo,
    },
  });
}

test('a research shows its plan, runs on while the app is closed, ends on Answer now and exports', async ({
  page,
  context,
  serve,
}) => {
  const [model, search] = await Promise.all([startModelStandIn(), startBatterySites()]);
  let thinking: ReturnType<typeof model.hold> | undefined;
  model.play({
    reply(request) {
      if (request.tools.length === 0) thinking?.release();
      else if (request.toolResults.length > 0) thinking = model.hold();
      return reply(request);
    },
  });
  const server = await serve({ MODEL_URL: model.url, SEARXNG_URL: search.url, MODEL_STALL_MS: '120000' });
  await signIn(page, server);
  await button(page, 'Deep research').click();
  await ask(page, question);

  const parts = page.getByRole('group', { name: 'Research' }).getByRole('listitem');
  await expect(parts).toHaveText([/First look/, /cost now1 page/, /payback2 pages/, /lastPlanned/]);
  await expectAccessible(page);
  await page.goto('about:blank');
  thinking?.release();

  await page.goto(`${server.url}/app/`);
  await page.getByRole('tab', { name: 'History' }).click();
  await shown(page, /Deep research · .* · In progress/).click();
  await expect(parts.last()).toHaveText(/last1 page/);
  await button(page, 'Answer now').click();
  await expect(shown(page, 'The research was ended early')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Pack price' })).toBeVisible();

  await button(page, 'Export').click();
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Export as Markdown').click()]);
  const markdown = await readFile(await download.path(), 'utf8');
  expect(download.suggestedFilename()).toBe('Is a home battery worth it yet.md');
  for (const part of ['xychart', '| 2024 | $115', `${server.url}/media/`, '6,000 cycles', `${search.url}/consumers`])
    expect(markdown).toContain(part);

  await expect(page.getByRole('dialog')).toBeHidden();
  await button(page, 'Export').click();
  await button(page, 'Export as PDF').click();
  const frame = page.locator('iframe[title=Print]');
  await expect(frame.contentFrame().locator('img')).toHaveAttribute('src', /^data:image\/jpeg/);
  await expect(frame.contentFrame().locator('svg.lines')).toBeAttached();
  const paper = await context.newPage();
  await paper.setContent((await frame.getAttribute('srcdoc')) ?? '');
  const { text } = await extractText(new Uint8Array(await paper.pdf()), { mergePages: true });
  for (const part of [question, '$115', 'батарея', '6,000 cycles', `${search.url}/consumers`])
    expect(text).toContain(part);
  await Promise.all([model.close(), search.close()]);
});
