// The entry point of the model's own process: `node inference.ts MODEL_PATH CONTEXT_TOKENS PROMPTS_FOLDER`.
import { availableParallelism } from 'node:os';
import { getLlama, LlamaChat, LlamaLogLevel, type ChatHistoryItem, type Token } from 'node-llama-cpp';
import type { Prompt } from '../answer-model.ts';
import type { Ending, Order, Report } from './messages.ts';
import { savedPrompts } from './saved-prompts.ts';

/** The prompt is read in steps of this size, between which a Stop is heard. */
const STEP_TOKENS = 128;
const LEAST_REPLY_TOKENS = 32;
/** For the end of the turn. */
const SPARE_TOKENS = 2;

const [modelPath = '', contextTokens, promptsFolder = ''] = process.argv.slice(2);
const report = (message: Report) => process.send?.(message);

async function load(): Promise<LlamaChat> {
  const llama = await getLlama({ build: 'never', progressLogs: false, logLevel: LlamaLogLevel.disabled });
  const model = await llama.loadModel({ modelPath });
  // llama.cpp's threads wait for each other, so one that shares a core with the server slows them all.
  const threads = Math.max(1, Math.min(llama.cpuMathCores, availableParallelism() - 1));
  const context = await model.createContext({ contextSize: Number(contextTokens), threads });
  return new LlamaChat({ contextSequence: context.getSequence() });
}

function historyOf({ system, messages }: Pick<Prompt, 'system' | 'messages'>): ChatHistoryItem[] {
  const turns = messages.map(({ role, content }): ChatHistoryItem =>
    role === 'user' ? { type: 'user', text: content } : { type: 'model', response: [content] },
  );
  return [{ type: 'system', text: system }, ...turns, { type: 'model', response: [] }];
}

function tokensOf({ chatWrapper, model }: LlamaChat, chatHistory: ChatHistoryItem[]): Token[] {
  return chatWrapper.generateContextState({ chatHistory }).contextText.tokenize(model.tokenizer);
}

/** Reads what these tokens do not share with those that the model holds, and says how many that were. */
async function read({ model, sequence }: LlamaChat, tokens: Token[], signal?: AbortSignal): Promise<number> {
  await sequence.adaptStateToTokens(tokens, false);
  const unread = tokens.slice(sequence.nextTokenIndex);
  const start = performance.now();
  for (let at = 0; at < unread.length; at += STEP_TOKENS) {
    signal?.throwIfAborted();
    await sequence.evaluateWithoutGeneratingNewTokens(unread.slice(at, at + STEP_TOKENS));
    report({ type: 'piece', text: '' });
  }
  if (unread.length >= STEP_TOKENS / 2) {
    report({ type: 'speed', charsPerSecond: (model.detokenize(unread).length / (performance.now() - start)) * 1000 });
  }
  return unread.length;
}

async function readSystemPrompt(chat: LlamaChat, system: string, tokens: Token[], signal: AbortSignal) {
  const alone = tokensOf(chat, historyOf({ system, messages: [{ role: 'user', content: '' }] }));
  const fixed = tokens.slice(
    0,
    Math.max(
      0,
      tokens.findIndex((token, at) => token !== alone[at]),
    ),
  );
  if (chat.sequence.compareContextTokens(fixed).firstDifferentIndex >= fixed.length) return;
  const saved = savedPrompts(promptsFolder, modelPath, chat.sequence);
  await saved.restore(fixed);
  if ((await read(chat, fixed, signal)) > 0) await saved.save();
}

async function write(chat: LlamaChat, prompt: Prompt, signal: AbortSignal): Promise<Ending> {
  const history = historyOf(prompt);
  const tokens = tokensOf(chat, history);
  const room = chat.sequence.contextSize - tokens.length - SPARE_TOKENS;
  if (room < LEAST_REPLY_TOKENS) return 'prompt-too-long';
  await readSystemPrompt(chat, prompt.system, tokens, signal);
  await read(chat, tokens.slice(0, -1), signal);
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
  const chat = await load();
  // A first reading pages the weights in and measures the machine.
  await read(chat, chat.model.tokenize('Answer the question from the passages. '.repeat(12)));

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
