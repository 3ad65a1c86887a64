import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { Tokenizer } from '@huggingface/tokenizers';
import { InferenceSession, Tensor } from 'onnxruntime-node';
import type { Comparison, Meaning, ModelFolders } from './meaning.ts';

const MOST_TOKENS = 512;

async function load(folder: string) {
  const json = <Content>(file: string) => JSON.parse(readFileSync(join(folder, file), 'utf8')) as Content;
  const tokenizer = new Tokenizer(json<object>('tokenizer.json'), json<object>('tokenizer_config.json'));
  // Few threads, so that a language model on the same machine keeps its pace.
  const session = await InferenceSession.create(join(folder, 'onnx/model.onnx'), {
    intraOpNumThreads: 2,
    extra: { session: { intra_op: { allow_spinning: '0' } } },
  });
  const { id2label = {} } = json<{ id2label?: Record<string, string> }>('config.json');

  async function run(text: string, pair?: string): Promise<{ values: number[]; tokens: number }> {
    const ids = tokenizer.encode(text, { text_pair: pair }).ids.slice(0, MOST_TOKENS);
    const inputs: Record<string, number[]> = { input_ids: ids, attention_mask: ids.map(() => 1) };
    const feeds = session.inputNames.map((name) => {
      const values = BigInt64Array.from(inputs[name] ?? ids.map(() => 0), BigInt);
      return [name, new Tensor('int64', values, [1, ids.length])] as const;
    });
    const [output] = Object.values(await session.run(Object.fromEntries(feeds)));
    return { values: Array.from(output?.data as Float32Array), tokens: ids.length };
  }
  return { run, labels: Object.values(id2label).map((label) => label.toLowerCase()) };
}
type Model = Awaited<ReturnType<typeof load>>;

async function embed(model: Model, text: string): Promise<number[]> {
  const { values, tokens } = await model.run(text);
  const width = values.length / tokens;
  const pooled = new Array<number>(width).fill(0);
  for (const [index, value] of values.entries()) pooled[index % width] = (pooled[index % width] ?? 0) + value;
  const length = Math.hypot(...pooled);
  return pooled.map((value) => value / length);
}

async function similarity(model: Model, first: string, second: string): Promise<number> {
  const [a, b] = [await embed(model, first), await embed(model, second)];
  return a.reduce((sum, value, index) => sum + value * (b[index] ?? 0), 0);
}

function logOdds(logits: number[], label: number): number {
  const others = logits.filter((_, index) => index !== label);
  return (logits[label] ?? -Infinity) - Math.log(others.reduce((sum, logit) => sum + Math.exp(logit), 0));
}

let models: Promise<[Model, Model]> | undefined;

/** Runs in a process of its own, which ends when it has been idle for a while. */
export default async function compare({
  folders,
  comparison,
}: {
  folders: ModelFolders;
  comparison: Comparison;
}): Promise<Meaning> {
  const [entailment, embedding] = await (models ??= Promise.all([load(folders.entailment), load(folders.similarity)]));
  const { claim, premise, passage, question } = comparison;
  const { values: logits } = await entailment.run(premise.slice(0, 1500), claim.slice(0, 600));
  return {
    entailment: logOdds(logits, entailment.labels.indexOf('entailment')),
    contradiction: logOdds(logits, entailment.labels.indexOf('contradiction')),
    similarity: await similarity(embedding, claim, premise),
    relevance: question
      ? await similarity(embedding, `${question.slice(0, 600)} ${claim}`, passage.slice(0, 1200))
      : undefined,
  };
}
