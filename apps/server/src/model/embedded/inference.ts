// The entry point of the model's own process: `node inference.ts MODEL_PATH CONTEXT_TOKENS`.
import { availableParallelism } from 'node:os';
import { getLlama, LlamaChat, LlamaLogLevel, type ChatHistoryItem } from 'node-llama-cpp';
import type { Prompt } from '../answer-model.ts';
import type { Ending, Order, Report } from './messages.ts';

/** The prompt is read in steps of this size, between which a Stop is heard. */
const STEP_TOKENS = 128;
const LEAST_REPLY_TOKENS = 32;

const report = (message: Report) => process.send?.(message);

async function load(modelPath: string, contextSize: number): Promise<LlamaChat> {
  const llama = await getLlama({ build: 'never', progressLogs: false, logLevel: LlamaLogLevel.disabled });
  const model = await llama.loadModel({ modelPath });
  // llama.cpp's threads wait for each other, so one that shares a core with the server slows them all.
  const threads = Math.max(1, Math.min(llama.cpuMathCores, availableParallelism() - 1));
  const context = await model.createContext({ contextSize, threads });
  return new LlamaChat({ contextSequence: context.getSequence() });
}

function historyOf({ system, messages }: Prompt): ChatHistoryItem[] {
  const turns = messages.map(({ role, content }): ChatHistoryItem =>
    role === 'user' ? { type: 'user', text: content } : { type: 'model', response: [content] },
  );
  return [{ type: 'system', text: system }, ...turns, { type: 'model', response: [] }];
}

/** Reads what this prompt does not share with the last one, and gives the room that is left for a reply, if any. */
async function read({ chatWrapper, model, sequence }: LlamaChat, chatHistory: ChatHistoryItem[], signal: AbortSignal) {
  const { contextText } = chatWrapper.generateContextState({ chatHistory });
  const tokens = contextText.tokenize(model.tokenizer);
  const room = sequence.contextSize - tokens.length - 2;
  if (room < LEAST_REPLY_TOKENS) return undefined;

  const allButLast = tokens.slice(0, -1);
  await sequence.adaptStateToTokens(allButLast, false);
  const unread = allButLast.slice(sequence.nextTokenIndex);
  const start = performance.now();
  for (let at = 0; at < unread.length; at += STEP_TOKENS) {
    signal.throwIfAborted();
    await sequence.evaluateWithoutGeneratingNewTokens(unread.slice(at, at + STEP_TOKENS));
    report({ type: 'piece', text: '' });
  }
  if (unread.length >= STEP_TOKENS / 2) {
    report({ type: 'speed', charsPerSecond: (model.detokenize(unread).length / (performance.now() - start)) * 1000 });
  }
  return room;
}

async function write(chat: LlamaChat, prompt: Prompt, signal: AbortSignal): Promise<Ending> {
  const history = historyOf(prompt);
  const room = await read(chat, history, signal);
  if (!room) return 'prompt-too-long';
  const { metadata } = await chat.generateResponse(history, {
    signal,
    maxTokens: Math.min(prompt.maxTokens, room),
    temperature: prompt.temperature ?? 0.3,
    // A penalty would push the model away from the figures and names that it has to copy.
    repeatPenalty: false,
    budgets: { thoughtTokens: 0 },
    onTextChunk: (text) => report({ type: 'piece', text }),
  });
  return metadata.stopReason === 'maxTokens' ? 'token-limit' : 'finished';
}

process.on('disconnect', () => process.kill(process.pid, 'SIGKILL'));
// Ctrl-C reaches this process too, but the server still needs it to finish its answers.
process.on('SIGINT', () => undefined);

try {
  const chat = await load(process.argv[2] ?? '', Number(process.argv[3]));
  // A first reading pages the weights in and measures the machine.
  const warmUp = historyOf({
    system: 'Answer the question from the passages. '.repeat(12),
    messages: [],
    maxTokens: 1,
  });
  await read(chat, warmUp, new AbortController().signal);

  let job = new AbortController();
  process.on('message', async (order: Order) => {
    if (order.type === 'stop') return job.abort();
    job = new AbortController();
    report({ type: 'end', ending: await write(chat, order.prompt, job.signal).catch(() => 'broken' as const) });
  });
  report({ type: 'loaded' });
} catch (error) {
  report({ type: 'unusable', reason: String(error) });
}
