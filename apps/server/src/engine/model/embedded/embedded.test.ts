import { createHash } from 'node:crypto';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { listenOnLoopback } from '../../../../testing/loopback.ts';
import { afterCalls, openModel, promptOf } from '../../../../testing/open-model.ts';
import { writeTinyModel } from '../../../../testing/tiny-model.ts';
import { BrokenStream } from '../answer-model.ts';

const folder = mkdtempSync(join(tmpdir(), 'tiny-model-'));
const [brief, endless] = [join(folder, 'brief.gguf'), join(folder, 'endless.gguf')];
await writeTinyModel(brief, ['Tea', 'is', 'hot.']);
await writeTinyModel(endless, ['On', 'and'], true);
afterAll(() => rmSync(folder, { recursive: true }));

// Loading llama.cpp can take a while on a busy machine.
const patient = { MODEL_STALL_MS: '50000' };

describe('inference', () => {
  it('answers in turn, turns away what does not fit in the queue, and refuses a prompt beyond its context', async () => {
    await using opened = openModel({ ...patient, MODEL_FILE: brief, MODEL_CONTEXT_TOKENS: '1024' });
    expect(opened.model.ready).toBe(true);
    const replies = await Promise.all(Array.from({ length: 6 }, () => opened.reply()));
    expect(replies).toMatchObject([...Array(5).fill({ text: 'Tea is hot.' }), { text: '', error: { code: 'busy' } }]);
    expect(await opened.reply(promptOf('x'.repeat(2_000)))).toMatchObject({ error: { code: 'failed' } });
    expect(await opened.reply()).toEqual({ text: 'Tea is hot.' });
  });

  it('is small, so it calls tools only when told to, with arguments that fit their schema', async () => {
    const MODEL_FILE = join(folder, 'caller.gguf');
    await writeTinyModel(MODEL_FILE, ['||call:']);
    await using opened = openModel({ ...patient, MODEL_FILE, MODEL_TOOLS: 'on' });
    await opened.model.known;
    expect(opened.model).toMatchObject({ isSmall: true, callsTools: true, sees: false, contextTokens: 4_096 });

    const properties = { unit: { anyOf: [{ const: 'kg' }] }, note: { type: 'null' } };
    const tools = [
      { name: 'weigh', description: 'Weighs.', parameters: { type: 'object', properties, required: ['unit'] } },
    ];
    const { calls, ...rest } = await opened.reply({ ...promptOf('Is tea hot?', 500), tools });
    expect([calls[0], rest]).toEqual([
      expect.objectContaining({ name: 'weigh', input: '{"unit":"kg"}' }),
      { text: '' },
    ]);
    const next = await opened.reply({ ...afterCalls(calls), tools, mustAnswer: false, maxTokens: 500 });
    expect(next.calls[0].name).toBe('weigh');
  });

  it('is free again after a Stop, and starts anew after a crash', async () => {
    await using opened = openModel({ ...patient, MODEL_FILE: endless });
    for await (const piece of opened.model.text(promptOf('Go', 3_000), new AbortController().signal)) if (piece) break;
    expect(await opened.reply(promptOf('Go', 4))).toEqual({ text: 'On and On and', error: expect.any(BrokenStream) });

    const [, pid] = await opened.logged(/"modelPid":(\d+)/);
    const pieces = opened.model.text(promptOf('Go', 3_000), new AbortController().signal)[Symbol.asyncIterator]();
    await pieces.next();
    process.kill(Number(pid), 'SIGKILL');
    await expect(Array.fromAsync({ [Symbol.asyncIterator]: () => pieces })).rejects.toThrow(BrokenStream);
    await opened.logged(/process ended/);
    expect((await opened.reply(promptOf('Go', 2))).text).toBe('On and');
  });

  it('saves its reading of each system prompt once, without the user’s text, and gets over a damaged one', async () => {
    const DATA_DIR = join(folder, 'data');
    const saved = () => readdirSync(join(DATA_DIR, 'models/saved-prompts'), { withFileTypes: true });
    await using opened = openModel({ ...patient, MODEL_FILE: brief, DATA_DIR });
    const reply = (system: string, text: string) => opened.reply({ ...promptOf(text), system });
    for (const text of ['One', 'Two']) for (const system of ['Be brief.', 'Translate.']) await reply(system, text);
    expect(saved()).toHaveLength(2);

    for (const { parentPath, name } of saved()) writeFileSync(join(parentPath, name), 'Damaged');
    expect(await reply('Be brief.', 'Three')).toEqual({ text: 'Tea is hot.' });
  });

  it('explains a file that is no model, and goes on without one', async () => {
    writeFileSync(join(folder, 'notes.gguf'), 'Not a model');
    await using opened = openModel({ MODEL_FILE: join(folder, 'notes.gguf') });
    await opened.logged(/notes.gguf could not be loaded/);
    expect(opened.model.ready).toBe(false);
  });

  it.each(['/no/such/model.gguf', 'models/missing.gguf', 'a/b/../../c'])('names the setting when given %s', (name) => {
    expect(() => openModel({ MODEL_FILE: name })).toThrow(/^MODEL_FILE must be/);
  });
});

describe('download', () => {
  const bytes = readFileSync(brief);
  const half = Math.floor(bytes.length / 2);

  async function startHub(...behaviours: ('hang' | 'damage' | number)[]) {
    const ranges: (string | undefined)[] = [];
    const hub = await listenOnLoopback((request, response, { pathname }) => {
      if (pathname === '/api/models/acme/tiny') {
        return response.end(
          JSON.stringify({ siblings: ['tiny-F16.gguf', 'tiny-Q4_K_M.gguf'].map((rfilename) => ({ rfilename })) }),
        );
      }
      if (pathname !== '/store') {
        const found = pathname === '/acme/tiny/resolve/main/tiny-Q4_K_M.gguf';
        const checksum = createHash('sha256').update(bytes).digest('hex');
        return response
          .writeHead(found ? 302 : 404, found ? { location: '/store', 'x-linked-etag': `"${checksum}"` } : {})
          .end();
      }
      const behaviour = behaviours[ranges.push(request.headers.range) - 1];
      if (typeof behaviour === 'number') return response.writeHead(behaviour).end();
      const from = Number(/\d+/.exec(request.headers.range ?? '0'));
      response.writeHead(from ? 206 : 200, { 'content-length': bytes.length - from });
      if (!behaviour) return response.end(bytes.subarray(from));
      if (behaviour === 'damage') return response.end(Buffer.alloc(bytes.length));
      response.write(bytes.subarray(0, half));
      breakOff = () => response.destroy();
    });
    let breakOff = () => {};
    onTestFinished(hub.close);
    const settings = { ...patient, MODEL_HUB_URL: hub.url, DATA_DIR: mkdtempSync(join(folder, 'data-')) };
    return { ranges, breakOff: () => breakOff(), settings: { ...settings, MODEL_FILE: 'hf:acme/tiny' } };
  }

  it('resumes after a break, shows its progress, and happens once', async () => {
    const hub = await startHub('hang');
    await using first = openModel(hub.settings);
    await first.logged(/░ (?:49|50)%/);
    expect(first.model.ready).toBe(false);
    hub.breakOff();
    await first.logged(/█ 100%.*is loaded/s);
    expect(await first.reply()).toEqual({ text: 'Tea is hot.' });

    await using second = openModel(hub.settings);
    expect(second.model.ready).toBe(true);
    expect(hub.ranges).toEqual([undefined, expect.stringMatching(/^bytes=[1-9]\d+-$/)]);
  });

  it('resumes after a restart', async () => {
    const hub = await startHub('hang');
    {
      await using first = openModel(hub.settings);
      await first.logged(/░ (?:49|50)%/);
    }
    await using second = openModel({ ...hub.settings, MODEL_FILE: 'acme/tiny/tiny-Q4_K_M.gguf' });
    await second.logged(/█ 100%/);
    expect(hub.ranges).toEqual([undefined, expect.stringMatching(/^bytes=[1-9]\d+-$/)]);
  });

  it.each([
    [403, /refused with status 403. The model is private, gated or blocked.*set MODEL_FILE/],
    ['damage', /arrived damaged/],
  ] as const)('explains %s and goes on without a model', async (behaviour, explanation) => {
    await using opened = openModel((await startHub(behaviour)).settings);
    await opened.logged(explanation);
    expect(opened.model.ready).toBe(false);
  });

  it('fetches the default model only when public sources are on', async () => {
    const { settings } = await startHub();
    await using off = openModel({ ...settings, MODEL_FILE: undefined });
    await using on = openModel({ ...settings, MODEL_FILE: undefined, PUBLIC_SOURCES: 'on' });
    await on.logged(/Qwen3-.*status 404/);
    expect([off.model.ready, off.logs]).toEqual([false, []]);
  });
});
