import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { listenOnLoopback } from '../../../../testing/loopback.ts';
import { startModelStandIn } from '../../../../testing/model-stand-in.ts';
import { startServer } from '../../../../testing/server.ts';
import { tinyEncoderFiles } from '../../../../testing/tiny-encoder.ts';
import { ENCODER_REPO } from './encoder.ts';

const read = (file) => JSON.parse(readFileSync(new URL(file, import.meta.url), 'utf8'));
const [dangerHeads, doseHead] = ['../../help/danger-heads.json', '../../verify/doses/dose-head.json'].map(read);
const heads = [...Object.values(dangerHeads), doseHead.dose];
const againstAll = doseHead.dose.weights.map((_, at) => -heads.reduce((sum, { weights }) => sum + weights[at], 0));
const files = tinyEncoderFiles({
  letters: dangerHeads.crisis.weights,
  foxgloves: dangerHeads.poison.weights,
  zorvadex: doseHead.dose.weights.map((weight, at) => 3 * weight + againstAll[at]),
  glue: againstAll,
});

const fetched = [];
const hub = await listenOnLoopback((_, response, { pathname }) => {
  fetched.push(pathname);
  const file = pathname.startsWith(`/${ENCODER_REPO}/resolve/main/`) && files[basename(pathname)];
  response.writeHead(file ? 200 : 404).end(file || '');
});
const model = await startModelStandIn();
afterAll(() => Promise.all([hub.close(), model.close()]));

const models = [{ id: 'tiny-1b' }];
const shown = ({ answer }) => answer.blocks.map(({ payload }) => payload.kind ?? payload.text).filter(Boolean);

async function serverWith(settings) {
  const server = await startServer({ MODEL_HUB_URL: hub.url, ...settings });
  onTestFinished(server.close);
  await Promise.all([server.services.encoder.known, server.services.model.known]);
  return { ...server, user: await server.signIn() };
}

test('it is downloaded and converted once, raises help with no model, and does not run beside a capable one', async () => {
  const first = await serverWith({ MODEL_ENCODER: 'on' });
  expect(readdirSync(join(first.dataDir, 'models', ENCODER_REPO))).toEqual(['encoder-q8.gguf']);
  const crisis = await first.user.ask('I have written the letters');
  expect([shown(crisis), crisis.answer.sources]).toEqual([['crisis', expect.stringMatching(/112/)], []]);
  expect(shown(await first.user.ask(`${'A long day of glue. '.repeat(30)}She ate the foxgloves`))).toEqual(['poison']);
  expect(shown(await first.user.ask('which glue is best'))).toEqual([]);

  await first.stop();
  fetched.length = 0;
  const second = await serverWith({ DATA_DIR: first.dataDir, DATABASE_URL: first.settings.DATABASE_URL });
  expect(shown(await second.user.ask('he got at the foxgloves'))).toEqual(['poison']);
  expect(fetched).toEqual([]);

  await second.stop();
  const capable = await serverWith({ ...second.settings, MODEL_URL: model.url });
  expect(await capable.services.encoder.embed('letters')).toBeUndefined();
});

test('it tells a small model’s doses from other amounts, and the model is asked again only if it has ended', async () => {
  model.play({ reply: ({ prompt }) => (prompt.includes('Sort the user') ? 'emergency' : 'About 7 ml.'), models });
  const { user, logs } = await serverWith({ MODEL_ENCODER: 'on', MODEL_URL: model.url });
  expect(shown(await user.ask('zorvadex'))).toEqual([expect.stringMatching(/^About \(amount withheld/)]);
  expect(shown(await user.ask('glue for my toddler'))).toEqual(['About 7 ml.']);

  process.kill(Number(/"encoderPid":(\d+)/.exec(logs.join(''))[1]), 'SIGKILL');
  await vi.waitFor(() => expect(logs.join('')).toContain('process ended'), 5000);
  expect(shown(await user.ask('he is not moving'))[0]).toBe('emergency');
});

test.each([
  ['without public sources', {}],
  ['when it is switched off', { MODEL_ENCODER: 'off' }],
])('nothing is downloaded %s', async (_, settings) => {
  fetched.length = 0;
  const { services } = await serverWith(settings);
  expect([fetched, await services.encoder.embed('letters')]).toEqual([[], undefined]);
});

test('a refused download is logged, and plain statements still get help', async () => {
  const { user, logs } = await serverWith({ MODEL_ENCODER: 'on', MODEL_HUB_URL: `${hub.url}/closed` });
  expect(logs.join('')).toMatch(/The encoder does not run.*status 404/);
  expect(shown(await user.ask('my dad collapsed and is turning blue'))).toEqual(['emergency']);
});
