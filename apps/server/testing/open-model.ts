import { EventEmitter, once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pino } from 'pino';
import { readConfig } from '../src/base/settings/config.ts';
import type { Prompt } from '../src/engine/model/answer-model.ts';
import { createAnswerModel } from '../src/engine/model/choose-model.ts';

export const promptOf = (content: string, maxTokens = 100): Prompt => ({
  system: 'Answer briefly.',
  messages: [{ role: 'user', content }],
  maxTokens,
});

/** The model that these settings choose, without a server around it. Use it with `await using`. */
export function openModel(settings: Record<string, string | undefined>) {
  const scratch = mkdtempSync(join(tmpdir(), 'answer-model-'));
  const config = readConfig({ PUBLIC_SOURCES: 'off', DATA_DIR: scratch, ...settings });
  const logs: string[] = [];
  const logging = new EventEmitter();
  const log = pino({}, { write: (line) => logs.push(line) && logging.emit('line') });
  const releases: (() => unknown)[] = [];
  const model = createAnswerModel({ config, log, onClose: (release) => releases.push(release) });

  return {
    model,
    logs,
    async logged(pattern: RegExp): Promise<RegExpExecArray> {
      for (;;) {
        const match = pattern.exec(logs.join(''));
        if (match) return match;
        await once(logging, 'line');
      }
    },
    /** The text that came, and the error that ended it, if one did. */
    async reply(prompt = promptOf('Hello'), signal = new AbortController().signal) {
      let text = '';
      try {
        for await (const piece of model.text(prompt, signal)) text += piece;
        return { text };
      } catch (error) {
        return { text, error };
      }
    },
    async [Symbol.asyncDispose]() {
      await Promise.all(releases.map((release) => release()));
      rmSync(scratch, { recursive: true, force: true });
    },
  };
}
