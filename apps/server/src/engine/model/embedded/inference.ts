// The entry point of the model's own process: `node inference.ts MODEL_PATH PROMPTS_FOLDER [CONTEXT_TOKENS]`.
import { randomUUID } from 'node:crypto';
import { availableParallelism } from 'node:os';
import { getLlama, LlamaChat, LlamaLogLevel, LlamaText, TokenBias, type Token } from 'node-llama-cpp';
import type { Prompt } from '../answer-model.ts';
import { isSmall } from '../traits.ts';
import { functionsOf, inputOf } from './functions.ts';
import { historyOf } from './history.ts';
import type { Ending, Order, Report } from './messages.ts';
import { savedPrompts } from './saved-prompts.ts';

/** The prompt is read in steps of this size, between which a Stop is heard. */
const STEP_TOKENS = 128;
const LEAST_REPLY_TOKENS = 32;
/** For the end of the turn. */
const SPARE_TOKENS = 2;
const MOST_CALLS_AT_ONCE = 4;
/** At most; less where memory is short. A longer context on a CPU would only mean a longer wait. */
const CONTEXT_TOKENS = { small: 4_096, cpu: 8_192, gpu: 16_384 };

const [modelPath = '', promptsFolder = '', contextTokens] = process.argv.slice(2);
const report = (message: Report) => process.send?.(message);
const reportProgress = () => report({ type: 'piece', piece: '' });

async function load(): Promise<LlamaChat> {
  const llama = await getLlama({ build: 'never', progressLogs: false, logLevel: LlamaLogLevel.disabled });
  const model = await llama.loadModel({ modelPath });
  // llama.cpp's threads wait for each other, so one that shares a core with the server slows them all.
  const threads = Math.max(1, Math.min(llama.cpuMathCores, availableParallelism() - 1));
  const max = CONTEXT_TOKENS[isSmall(model.fileInsights.totalParameters) ? 'small' : llama.gpu ? 'gpu' : 'cpu'];
  const context = await model.createContext({ contextSize: Number(contextTokens) || { max }, threads });
  return new LlamaChat({ contextSequence: context.getSequence() });
}

function tokensOf({ chatWrapper, model }: LlamaChat, prompt: Prompt): Token[] {
  const state = { chatHistory: historyOf(prompt), availableFunctions: functionsOf(prompt.tools) };
  return chatWrapper.generateContextState(state).contextText.tokenize(model.tokenizer);
}

/** Reads what these tokens do not share with those that the model holds, and says how many that were. */
async function read({ model, sequence }: LlamaChat, tokens: Token[], signal?: AbortSignal): Promise<number> {
  await sequence.adaptStateToTokens(tokens, false);
  const unread = tokens.slice(sequence.nextTokenIndex);
  const start = performance.now();
  for (let at = 0; at < unread.length; at += STEP_TOKENS) {
    signal?.throwIfAborted();
    await sequence.evaluateWithoutGeneratingNewTokens(unread.slice(at, at + STEP_TOKENS));
    reportProgress();
  }
  report({ type: 'read', chars: model.detokenize(unread).length, ms: performance.now() - start });
  return unread.length;
}

async function readSystemPrompt(chat: LlamaChat, prompt: Prompt, tokens: Token[], signal: AbortSignal) {
  const examples = prompt.messages.slice(0, prompt.fixedMessages ?? 0);
  const alone = tokensOf(chat, { ...prompt, messages: [...examples, { role: 'user', content: '' }] });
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

/** Forbids the token that opens a call, where the model has one. Taking the tools away would mean reading all anew. */
function withoutCalls({ chatWrapper, model }: LlamaChat): TokenBias {
  const prefix = LlamaText(chatWrapper.settings.functions.call.prefix).tokenize(model.tokenizer);
  const opener = prefix.find((token) => {
    const { control, userDefined } = model.getTokenAttributes(token);
    return (control || userDefined) && model.detokenize([token], true).trim() !== '';
  });
  return TokenBias.for(model).set(opener ?? [], 'never');
}

async function write(chat: LlamaChat, prompt: Prompt, signal: AbortSignal): Promise<Ending> {
  const tokens = tokensOf(chat, prompt);
  const room = chat.sequence.contextSize - tokens.length - SPARE_TOKENS;
  if (room < LEAST_REPLY_TOKENS) return 'prompt-too-long';
  await readSystemPrompt(chat, prompt, tokens, signal);
  await read(chat, tokens.slice(0, -1), signal);
  const { metadata, functionCalls = [] } = await chat.generateResponse(historyOf(prompt), {
    signal,
    maxTokens: Math.min(prompt.maxTokens, room),
    temperature: prompt.temperature ?? 0.3,
    // A penalty would push the model away from the figures and names that it has to copy.
    repeatPenalty: false,
    budgets: { thoughtTokens: 0 },
    functions: functionsOf(prompt.tools),
    maxParallelFunctionCalls: MOST_CALLS_AT_ONCE,
    tokenBias: prompt.mustAnswer ? withoutCalls(chat) : undefined,
    onTextChunk: (piece) => report({ type: 'piece', piece }),
    onFunctionCallParamsChunk: reportProgress,
  });
  for (const { functionName: name, params, raw } of functionCalls) {
    const piece = { id: randomUUID(), name, input: inputOf(params), echo: { call: { rawCall: raw } } };
    report({ type: 'piece', piece });
  }
  return metadata.stopReason === 'maxTokens' ? 'token-limit' : 'finished';
}

process.on('disconnect', () => process.kill(process.pid, 'SIGKILL'));
// Ctrl-C reaches this process too, but the server still needs it to finish its answers.
process.on('SIGINT', () => undefined);

try {
  const chat = await load();
  // The first reading pages the weights in, and the second, as dense in figures as sources are, measures the machine.
  await read(chat, chat.model.tokenize('Hello'));
  await read(chat, chat.model.tokenize('The council opened the northern harbour bridge on 14 May 1998. '.repeat(7)));

  let job = new AbortController();
  process.on('message', async (order: Order) => {
    if (order.type === 'stop') return job.abort();
    job = new AbortController();
    report({ type: 'end', ending: await write(chat, order.prompt, job.signal).catch(() => 'broken' as const) });
  });
  const { fileInsights, llama } = chat.model;
  const model = { contextTokens: chat.sequence.contextSize, parameters: fileInsights.totalParameters, gpu: llama.gpu };
  report({ type: 'loaded', model });
} catch (error) {
  report({ type: 'unusable', reason: String(error) });
}
