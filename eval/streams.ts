import { setImmediate as nextTurn } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { listenOnLoopback } from '../apps/server/testing/loopback.ts';
import { openModel, promptWithTools } from '../apps/server/testing/open-model.ts';
import type { Figure, RunOptions } from '../bench/support/figure.ts';
import { readLines } from './support/data.ts';

interface Recording {
  status: number;
  headers: Record<string, string>;
  body: string;
}

interface Said {
  content?: string | { text?: string }[] | null;
  tool_calls?: { id?: string; function: { name?: string; arguments?: string } }[] | null;
}

/** What a recording says, read whole and apart from the adapter. */
function expected({ status, body }: Recording) {
  const objects = body.trimStart().startsWith('{') ? [body] : (body.match(/(?<=^data: ?)\{.*/gm) ?? []);
  const choices: { delta?: Said; message?: Said }[] = objects.flatMap((json) => JSON.parse(json).choices ?? []);
  const said = choices.map(({ delta, message }) => delta ?? message ?? {});
  const text = said
    .map(({ content }) => (Array.isArray(content) ? content.map((part) => part.text).join('') : content))
    .join('')
    .trimStart();
  const calls: { id: string; name?: string; input: string }[] = [];
  for (const { id, function: part } of said.flatMap(({ tool_calls }) => tool_calls ?? [])) {
    if (id) calls.push({ id, name: part.name, input: '' });
    const call = calls.at(-1);
    if (call) call.input += part.arguments ?? '';
  }
  return { text, calls, fails: status !== 200 };
}

async function played({ status, headers, body }: Recording, pieceBytes: number) {
  const endpoint = await listenOnLoopback(async (request, response) => {
    if (request.method === 'GET') return response.writeHead(404).end();
    response.writeHead(status, headers);
    const bytes = Buffer.from(body);
    for (let at = 0; at < bytes.length; at += pieceBytes) {
      await nextTurn(response.write(bytes.subarray(at, at + pieceBytes)));
    }
    return response.end();
  });
  await using opened = openModel({ MODEL_URL: endpoint.url, MODEL_NAME: 'recorded' });
  const { text, calls = [], error } = await opened.reply(promptWithTools);
  await endpoint.close();
  return { text, calls: calls.map(({ id, name, input }) => ({ id, name, input })), fails: Boolean(error) };
}

/** Plays other projects' recordings of real services to the endpoint adapter, whole and in pieces of 61 bytes. */
export async function run(options: RunOptions): Promise<Figure[]> {
  const recordings = readLines<Recording>(options, 'knowledge/http/llm-openai-compatible.jsonl.gz');
  const right = new Set(recordings);
  for (const recording of recordings) {
    const readings = await Promise.all([Infinity, 61].map((pieceBytes) => played(recording, pieceBytes)));
    if (!readings.every((reading) => isDeepStrictEqual(reading, expected(recording)))) right.delete(recording);
  }
  const groups = Map.groupBy(recordings, (recording) => {
    const { fails, calls } = expected(recording);
    if (fails) return 'Recorded refusals reported as failures';
    return calls.length > 0 ? 'Recorded tool calls read exactly' : 'Recorded answers read exactly';
  });
  return [...groups].map(([name, group]) => ({
    name,
    value: group.filter((recording) => right.has(recording)).length,
    target: group.length,
    atLeast: true,
  }));
}
