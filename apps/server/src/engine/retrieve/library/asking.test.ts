import { afterAll, expect, test } from 'vitest';
import { startModelStandIn } from '../../../../testing/model-stand-in.ts';
import { startServer } from '../../../../testing/server.ts';
import { startWikimediaStandIn } from '../../../../testing/wikimedia-stand-in.ts';

const pages = [{ title: 'Varn Tower', extract: 'Varn Tower is a lighthouse.\n\n== Lamp ==\nIt burned paraffin.' }];
const [model, wikimedia] = await Promise.all([startModelStandIn(), startWikimediaStandIn({ pages })]);
const [bare, connected] = await Promise.all([
  startServer(),
  startServer({ MODEL_URL: model.url, ...wikimedia.settings }),
]);
afterAll(() => Promise.all([bare, connected, model, wikimedia].map((server) => server.close())));

const sourcesFor = async (text, server) => (await (await server.signIn()).ask(text)).answer.sources;
const calling = (name, input) =>
  model.play({ reply: ({ toolResults }) => (toolResults.length > 0 ? 'See [1].' : { toolCalls: [{ name, input }] }) });

test('with no pack, web or model, a question of general knowledge has a source', async () => {
  const passages = (await sourcesFor('how tall is the tallest mountain', bare)).map(({ passage }) => passage);
  expect(passages).toContainEqual(expect.stringMatching(/Everest.*feet/));
});

test('with no model, the dictionary answers a bare word and nothing else', async () => {
  expect(await sourcesFor('Ephemeral?', bare)).toMatchObject([{ passage: expect.stringContaining('short time') }]);
  expect(await sourcesFor('why is my ephemeral storage full', bare)).toEqual([]);
});

test('the model can look a word up', async () => {
  calling('define', { word: 'ephemeral' });
  expect(await sourcesFor('what does ephemeral mean', connected)).toMatchObject([{ publisher: 'WordNet' }]);
});

test('the model can read an article whole, which then answers while Wikipedia is down', async () => {
  const lamp = [{ title: 'Varn Tower', passage: expect.stringContaining('paraffin') }];
  calling('read', { sources: [1] });
  expect(await sourcesFor('What is Varn Tower?', connected)).toMatchObject(lamp);
  wikimedia.set({ fault: 'status-500' });
  model.play({ reply: 'See [1].' });
  expect(await sourcesFor('What did the lamp of Varn Tower burn?', connected)).toMatchObject(lamp);
});
