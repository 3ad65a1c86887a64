// The entry point of the encoder's own process: `node embedding.ts MODEL_PATH`.
import { existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { getLlama, LlamaLogLevel } from 'node-llama-cpp';
import { convertEncoder, publishedFiles } from './convert.ts';

/** An answer waits for each. A longer text loses its start. */
const MOST_TOKENS = 120;
const CONTEXT_TOKENS = 256;

const [modelPath = ''] = process.argv.slice(2);

process.on('disconnect', () => process.kill(process.pid, 'SIGKILL'));
// Ctrl-C reaches this process too, but the server still needs it to finish its answers.
process.on('SIGINT', () => undefined);

if (!existsSync(modelPath)) {
  await convertEncoder(dirname(modelPath), `${modelPath}.part`);
  await rename(`${modelPath}.part`, modelPath);
  for (const file of publishedFiles) await rm(join(dirname(modelPath), file));
}

const llama = await getLlama({ gpu: false, build: 'never', progressLogs: false, logLevel: LlamaLogLevel.disabled });
const model = await llama.loadModel({ modelPath });
// The other cores are the language model's.
const context = await model.createEmbeddingContext({ contextSize: CONTEXT_TOKENS, threads: 1 });

async function vectorOf(text: string): Promise<number[]> {
  const { bos, eos } = model.tokens;
  // The model was trained with this prefix.
  const tokens = [bos ?? [], model.tokenize('query:'), model.tokenize(text).slice(-MOST_TOKENS), eos ?? []].flat();
  const { vector } = await context.getEmbeddingFor(tokens);
  const length = Math.hypot(...vector);
  return vector.map((each) => each / length);
}

process.on('message', async (text: string) => process.send?.(await vectorOf(text)));
// The first reading pages the weights in, and tells the server that this process is ready.
process.send?.(await vectorOf('Hello'));
