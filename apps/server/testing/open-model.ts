import { EventEmitter, once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pino } from 'pino';
import { readConfig } from '../src/base/settings/config.ts';
import type { Message, Prompt, ToolCall } from '../src/engine/model/answer-model.ts';
import { createAnswerModel } from '../src/engine/model/choose-model.ts';

export const promptOf = (content: string, maxTokens = 100): Prompt => ({
  system: 'Answer briefly.',
  messages: [{ role: 'user', content }],
  maxTokens,
});

const parameters = {
  type: 'object',
  properties: { queries: { type: 'array', items: { type: 'string' } }, site: { type: 'string' } },
  required: ['queries'],
};

export const promptWithTools: Prompt = {
  ...promptOf('Is tea hot?'),
  tools: [{ name: 'search', description: 'Searches the web.', parameters }],
};

/** The prompt that asks for the answer once these calls have run. */
export function afterCalls(toolCalls: ToolCall[]): Prompt {
  const results = toolCalls.map((call): Message => ({ role: 'tool', call, content: 'Found.' }));
  const messages: Message[] = [...promptWithTools.messages, { role: 'assistant', content: '', toolCalls }, ...results];
  return { ...promptWithTools, messages, mustAnswer: true };
}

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
    /** The text and the calls that came, and the error that ended them, if one did. */
    async reply(prompt = promptOf('Hello'), signal = new AbortController().signal) {
      const outcome: { text: string; calls?: ToolCall[]; error?: unknown } = { text: '' };
      try {
        for await (const piece of model.reply(prompt, signal)) {
          if (typeof piece === 'string') outcome.text += piece;
          else (outcome.calls ??= []).push(piece);
        }
      } catch (error) {
        outcome.error = error;
      }
      return outcome;
    },
    async [Symbol.asyncDispose]() {
      await Promise.all(releases.map((release) => release()));
      rmSync(scratch, { recursive: true, force: true });
    },
  };
}
