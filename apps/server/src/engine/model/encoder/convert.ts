import { readFileSync, readSync } from 'node:fs';
import { open } from 'node:fs/promises';
import { join } from 'node:path';
import { typed, writeGguf, type Tensor } from '../gguf.ts';

/** What a publisher's XLM-RoBERTa model is made from. */
export const publishedFiles = ['config.json', 'tokenizer.json', 'model.safetensors'];

type Sizes =
  'hidden_size' | 'intermediate_size' | 'num_attention_heads' | 'num_hidden_layers' | 'max_position_embeddings';
type Config = Record<Sizes | 'layer_norm_eps', number>;
type Stored = Record<string, { shape: number[]; data_offsets: [number, number] }>;
interface Tokenizer {
  model: { vocab: [piece: string, score: number][] };
  normalizer: { precompiled_charsmap: string };
}

/** RoBERTa counts positions from after its padding token, and llama.cpp from zero. */
const UNUSED_POSITIONS = 2;
const ROWS_AT_ONCE = 4096;
const MEAN_POOLING = 1;
/** The types of <s>, <pad>, </s> and <unk>. All later pieces are plain. */
const SPECIAL_TYPES = [3, 3, 3, 2];

const layerNames = {
  'attention.self.query': 'attn_q',
  'attention.self.key': 'attn_k',
  'attention.self.value': 'attn_v',
  'attention.output.dense': 'attn_output',
  'attention.output.LayerNorm': 'attn_output_norm',
  'intermediate.dense': 'ffn_up',
  'output.dense': 'ffn_down',
  'output.LayerNorm': 'layer_output_norm',
};

/** Each tensor's published name, and llama.cpp's. */
function tensorNames(layers: number): [string, string][] {
  const withBias = Array.from({ length: layers }, (_, layer) =>
    Object.entries(layerNames).map(([from, to]) => [`encoder.layer.${layer}.${from}`, `blk.${layer}.${to}`]),
  ).flat();
  return [
    ['embeddings.word_embeddings.weight', 'token_embd.weight'],
    ['embeddings.token_type_embeddings.weight', 'token_types.weight'],
    ['embeddings.position_embeddings.weight', 'position_embd.weight'],
    ...[['embeddings.LayerNorm', 'token_embd_norm'], ...withBias].flatMap(([from, to]) =>
      ['weight', 'bias'].map((part): [string, string] => [`${from}.${part}`, `${to}.${part}`]),
    ),
  ];
}

function metadataOf(config: Config, { model: { vocab }, normalizer }: Tokenizer) {
  return {
    'general.architecture': typed.text('bert'),
    'bert.block_count': typed.count(config.num_hidden_layers),
    'bert.context_length': typed.count(config.max_position_embeddings - UNUSED_POSITIONS),
    'bert.embedding_length': typed.count(config.hidden_size),
    'bert.feed_forward_length': typed.count(config.intermediate_size),
    'bert.attention.head_count': typed.count(config.num_attention_heads),
    'bert.attention.layer_norm_epsilon': typed.real(config.layer_norm_eps),
    'bert.attention.causal': typed.flag(false),
    'bert.pooling_type': typed.count(MEAN_POOLING),
    'tokenizer.ggml.model': typed.text('t5'),
    'tokenizer.ggml.tokens': typed.texts(vocab.map(([piece]) => piece)),
    'tokenizer.ggml.scores': typed.reals(vocab.map(([, score]) => score)),
    'tokenizer.ggml.token_type': typed.integers(vocab.map((_, token) => SPECIAL_TYPES[token] ?? 1)),
    'tokenizer.ggml.token_type_count': typed.count(1),
    'tokenizer.ggml.precompiled_charsmap': typed.bytes(Buffer.from(normalizer.precompiled_charsmap, 'base64')),
    'tokenizer.ggml.add_space_prefix': typed.flag(true),
    'tokenizer.ggml.remove_extra_whitespaces': typed.flag(true),
    'tokenizer.ggml.bos_token_id': typed.count(0),
    'tokenizer.ggml.padding_token_id': typed.count(1),
    'tokenizer.ggml.eos_token_id': typed.count(2),
    'tokenizer.ggml.unknown_token_id': typed.count(3),
  };
}

/** Rewrites the published files in a folder as one that llama.cpp runs, at a quarter of their size. */
export async function convertEncoder(folder: string, path: string): Promise<void> {
  const json = (name: string): unknown => JSON.parse(readFileSync(join(folder, name), 'utf8'));
  const config = json('config.json') as Config;
  await using file = await open(join(folder, 'model.safetensors'));
  function filled<View extends NodeJS.ArrayBufferView>(view: View, position: number): View {
    if (readSync(file.fd, view, { position }) < view.byteLength) throw new Error('The model’s weights are cut short');
    return view;
  }
  const headerBytes = Number(filled(Buffer.alloc(8), 0).readBigUInt64LE());
  const stored = JSON.parse(filled(Buffer.alloc(headerBytes), 8).toString()) as Stored;

  const tensors = tensorNames(config.num_hidden_layers).map(([from, name]): Tensor => {
    if (!stored[from]) throw new Error(`The model has no ${from}`);
    const { shape, data_offsets: offsets } = stored[from];
    const [width = 0, rows = 1] = shape.toReversed();
    const first = name.startsWith('position') ? UNUSED_POSITIONS : 0;
    return {
      name,
      shape: rows > 1 ? [width, rows - first] : [width],
      type: rows > 1 && first === 0 ? 'q8' : 'f32',
      *read() {
        for (let row = first; row < rows; row += ROWS_AT_ONCE) {
          const part = new Float32Array(Math.min(ROWS_AT_ONCE, rows - row) * width);
          yield filled(part, 8 + headerBytes + offsets[0] + row * width * 4);
        }
      },
    };
  });
  await writeGguf(path, metadataOf(config, json('tokenizer.json') as Tokenizer), tensors);
}
