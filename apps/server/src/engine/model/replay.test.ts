import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { promptOf } from '../../../testing/open-model.ts';
import { replayModel } from './replay.ts';

const { signal } = new AbortController();
const paragraph = (text: string) => ({ type: 'text', icon: 'sparkles', payload: { text }, sourceRefs: [] });

function replaying(files: Record<string, object[]>) {
  const folder = mkdtempSync(join(tmpdir(), 'replay-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  for (const [name, events] of Object.entries(files)) {
    writeFileSync(join(folder, name), `\uFEFF${events.map((event) => JSON.stringify(event)).join('\r\n\r\n')}`);
  }
  return replayModel(folder);
}

it('chooses the file that the question names, else the default', async () => {
  const model = replaying({
    'a-bridge.jsonl': [paragraph('Bridge')],
    'default.jsonl': [paragraph('Default')],
    'tallest-mountain.jsonl': [paragraph('Mountain')],
  });
  const replyTo = (question: string) => Array.fromAsync(model.text(promptOf(question), signal));
  expect(await replyTo('The Tallest  mountain?')).toEqual(['Mountain']);
  expect(await replyTo('Anything else')).toEqual(['Default']);
});

it('gives ids to lines without, and sends a block whole after its deltas', async () => {
  const steps = { type: 'steps', icon: 'list', payload: { steps: [{ text: 'Go' }] }, sourceRefs: [1] };
  const delta = { type: 'delta', id: 'opening', text: ' two' };
  const model = replaying({ 'x.jsonl': [paragraph('One'), delta, steps, { type: 'done', status: 'complete' }] });
  expect(await Array.fromAsync(model.recordedBlocks(promptOf('Hi'), signal))).toEqual([
    { ...paragraph('One'), id: 'opening' },
    delta,
    { ...paragraph('One two'), id: 'opening' },
    { ...steps, id: 'model-2' },
  ]);
});

it('plays a recorded failure', async () => {
  const model = replaying({ 'x.jsonl': [{ type: 'error', code: 'busy' }] });
  await expect(Array.fromAsync(model.recordedBlocks(promptOf('Hi'), signal))).rejects.toMatchObject({ code: 'busy' });
});

it('names the setting when the folder has no recordings', () => {
  expect(() => replaying({})).toThrow(/^MODEL_REPLAY/);
});
