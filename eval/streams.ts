import { setImmediate as nextTurn } from 'node:timers/promises';
import { listenOnLoopback } from '../apps/server/testing/loopback.ts';
import { openModel } from '../apps/server/testing/open-model.ts';
import type { Figure, RunOptions } from '../bench/support/figure.ts';
import { readLines } from './support/data.ts';

interface Recording {
  status: number;
  headers: Record<string, string>;
  body: string;
}

interface Said {
  content?: string | { text?: string }[] | null;
}

/** What a recording says, read whole and apart from the adapter. A reply that only calls a tool is no answer. */
function expected({ status, body }: Recording): { text: string; ends: boolean } {
  if (status !== 200) return { text: '', ends: false };
  const objects = body.trimStart().startsWith('{') ? [body] : (body.match(/(?<=^data: ?)\{.*/gm) ?? []);
  const choices: { delta?: Said; message?: Said; finish_reason?: string }[] = objects.flatMap(
    (json) => JSON.parse(json).choices ?? [],
  );
  const contents = choices.map(({ delta, message }) => (delta ?? message)?.content ?? '');
  const text = contents
    .map((content) => (typeof content === 'string' ? content : content.map((part) => part.text ?? '').join('')))
    .join('')
    .trimStart();
  return { text, ends: text !== '' && choices.some(({ finish_reason }) => finish_reason === 'stop') };
}

/** Plays other projects' recordings of real services to the endpoint adapter, whole and in pieces of 61 bytes. */
export async function run(options: RunOptions): Promise<Figure[]> {
  const recordings = readLines<Recording>(options, 'knowledge/http/llm-openai-compatible.jsonl.gz');
  const right = new Set(recordings);
  for (const pieceBytes of [Infinity, 61]) {
    for (const recording of recordings) {
      const endpoint = await listenOnLoopback(async (_, response) => {
        response.writeHead(recording.status, recording.headers);
        const bytes = Buffer.from(recording.body);
        for (let at = 0; at < bytes.length; at += pieceBytes)
          await nextTurn(response.write(bytes.subarray(at, at + pieceBytes)));
        response.end();
      });
      await using opened = openModel({ MODEL_URL: endpoint.url, MODEL_NAME: 'recorded' });
      const { text, error } = await opened.reply();
      const wanted = expected(recording);
      if (text !== wanted.text || !error !== wanted.ends) right.delete(recording);
      await endpoint.close();
    }
  }
  const groups = Map.groupBy(recordings, (recording) => {
    if (recording.status !== 200) return 'Recorded refusals reported as failures';
    return expected(recording).ends ? 'Recorded answers read exactly' : 'Recorded tool calls not passed as answers';
  });
  return [...groups].map(([name, group]) => ({
    name,
    value: group.filter((recording) => right.has(recording)).length,
    target: group.length,
    atLeast: true,
  }));
}
