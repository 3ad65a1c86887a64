import { randomUUID } from 'node:crypto';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import type { Answer } from '@visual-ai-answer/contract';
import { clientOf } from '../../apps/server/testing/client.ts';
import { unlimited } from '../../bench/load/process.ts';
import { startAppServer } from '../../e2e/support/server.ts';
import { openFolder, type Question } from './folder.ts';
import { startRelay } from './relay.ts';
import { openScreens } from './screens.ts';
import { startWeb } from './web.ts';

const text = { type: 'string' } as const;
const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { data: text, out: text, only: text, shots: { type: 'boolean' } },
});
const [root] = positionals;
if (!root) throw new Error('Name the trial’s folder: npm run trial -- FOLDER [--data DATA] [--shots]');

const folder = openFolder(root);
const out = values.out ? openFolder(values.out) : folder;
const relay = await startRelay({ ...out, read: folder.read });
const web = await startWeb(folder.articles);
const pack = values.data && { PACK_DIR: resolve(values.data, 'pack') };
// A folder that already holds the pack's index saves building it.
const kept = process.env.DATA_DIR && { DATA_DIR: process.env.DATA_DIR };
const server = await startAppServer({ ...relay.settings, ...web.settings, ...unlimited, ...pack, ...kept });
const email = `${randomUUID()}@example.com`;
const user = clientOf(server.url, await server.tokenFor(email));
const screens = values.shots ? await openScreens(server, email) : undefined;

async function askOverHttp({ text, locale, timeZone, file }: Question, parentId?: string): Promise<string> {
  const attachments = file ? [(await user.attach(file.name, file.text)).id] : undefined;
  return (await user.ask(text, { locale, timeZone, parentId, attachments })).id;
}

/** Returns whether every prompt of the thread had its reply. */
async function play(thread: Question[]): Promise<boolean> {
  let parentId: string | undefined;
  let isWhole = true;
  for (const written of thread) {
    const question = { ...written, text: web.prepare(written) };
    const turn = relay.begin(question.id);
    parentId = await (screens ? screens.ask(question) : askOverHttp(question, parentId));
    if (!turn.isAnswered) return false;
    const answer = await user.json<Answer>(`/answers/${parentId}`);
    out.write(`answers/${question.id}.json`, JSON.stringify(answer, null, 1));
    const titles = web.unwrittenTitles();
    if (titles.length > 0) out.write(`pending/${question.id}.wikipedia.txt`, [...new Set(titles)].join('\n'));
    isWhole &&= turn.isChecked && titles.length === 0;
    if (!screens) continue;
    out.write(`shots/${question.id}.app.png`, await screens.ofApp(question));
    out.write(`shots/${question.id}.plain.png`, await screens.ofMarkdown(question.text, turn.markdown, answer.sources));
  }
  return isWhole;
}

const only = values.only?.split(',');
const isWanted = (thread: Question[]) =>
  only ? thread.some(({ id }) => only.includes(id)) : screens || out.read(`played/${thread[0]?.id}`) === undefined;
try {
  out.remove('pending');
  let waiting = 0;
  for (const thread of folder.threads.filter(isWanted)) {
    if (await play(thread)) out.write(`played/${thread[0]?.id}`, '');
    else waiting++;
  }
  console.log(`${waiting} of ${folder.threads.length} threads wait for what is asked in pending/`);
} finally {
  await screens?.close();
  await server.close();
  await Promise.all([relay.close(), web.close()]);
}
