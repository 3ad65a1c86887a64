import { readdirSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join, parse } from 'node:path';
import { answerEventSchema, applyToBlocks, openingBlockId } from '@visual-ai-answer/contract';
import type { Block, BlockEvent } from '@visual-ai-answer/contract';
import { BrokenStream, type AnswerModel, type Prompt } from './answer-model.ts';
import { modelBusy, modelFailed } from './text-model.ts';
import { evidenceCharsFor } from './traits.ts';

const CONTEXT_TOKENS = 128_000;
/** Stands for a line that is no event. The runtime's validation drops it, as it would the line itself. */
const invalidEvent = { type: 'invalid' } as unknown as BlockEvent;

const wordsOf = (text: string) =>
  ` ${text
    .toLowerCase()
    .match(/[\p{L}\d]+/gu)
    ?.join(' ')} `;

function recordingsIn(folder: string): string[] {
  try {
    return readdirSync(folder)
      .filter((name) => /\.(?:jsonl|ndjson)$/i.test(name))
      .sort();
  } catch {
    return [];
  }
}

/** The file with the longest name that the last message spells out, else `default`, else the first. */
function choose(files: string[], prompt: Prompt): string | undefined {
  const asked = wordsOf(prompt.messages.at(-1)?.content ?? '');
  const named = files.filter((file) => asked.includes(wordsOf(parse(file).name)));
  return (
    named.sort((a, b) => b.length - a.length)[0] ?? files.find((file) => parse(file).name === 'default') ?? files[0]
  );
}

function readEvent(line: string, index: number) {
  try {
    const given = JSON.parse(line);
    const id = index === 0 && given.type === 'text' ? openingBlockId : `model-${index}`;
    return answerEventSchema.parse({ id, icon: '', sourceRefs: [], ...given });
  } catch {
    return undefined;
  }
}

/** Plays recorded JSON-lines files of events, for demonstrations and for work on the app without a model. */
export function replayModel(folder: string): AnswerModel {
  if (recordingsIn(folder).length === 0) throw new Error(`MODEL_REPLAY must be a folder with .jsonl files: ${folder}`);

  async function* blocks(prompt: Prompt, signal: AbortSignal): AsyncGenerator<BlockEvent> {
    const file = choose(recordingsIn(folder), prompt);
    if (!file) throw modelFailed();
    const lines = (await readFile(join(folder, file), 'utf8')).split('\n').map((line) => line.trim());
    let played: Block[] = [];
    let growing: string | undefined;
    const whole = () => played.filter((block) => block.id === growing);

    for (const [index, line] of lines.filter(Boolean).entries()) {
      signal.throwIfAborted();
      const event = readEvent(line, index);
      if (event?.type !== 'delta' || event.id !== growing) yield* whole();
      growing = event?.type === 'delta' ? event.id : undefined;
      if (!event) yield invalidEvent;
      else if (event.type === 'error') throw event.code === 'busy' ? modelBusy() : modelFailed();
      else if (event.type === 'done' && event.status === 'incomplete') throw new BrokenStream('Recorded as incomplete');
      else if ('id' in event) {
        played = applyToBlocks(played, event);
        yield event;
      }
    }
    yield* whole();
  }

  async function* text(prompt: Prompt, signal: AbortSignal) {
    let played: Block[] = [];
    let dropped = false;
    for await (const event of blocks(prompt, signal)) {
      if (event === invalidEvent) dropped = true;
      else played = applyToBlocks(played, event);
    }
    const paragraphs = played.flatMap((block) => (block.type === 'text' && block.payload.text) || []);
    if (paragraphs.length === 0) throw modelFailed();
    yield paragraphs.join('\n\n');
    if (dropped) throw new BrokenStream('The recording has an invalid line');
  }

  return {
    ready: true,
    contextTokens: CONTEXT_TOKENS,
    evidenceChars: evidenceCharsFor(CONTEXT_TOKENS),
    recordedBlocks: blocks,
    reply: text,
    text,
  };
}
