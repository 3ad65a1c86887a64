import { writeFileSync } from 'node:fs';

const WIDTH = 32;
const ALIGNMENT = 32;

const u32 = (value: number) => Buffer.from(Uint32Array.of(value).buffer);
const u64 = (value: number) => Buffer.from(BigUint64Array.of(BigInt(value)).buffer);
const f32 = (value: number) => Buffer.from(Float32Array.of(value).buffer);
const text = (value: string) => Buffer.concat([u64(Buffer.byteLength(value)), Buffer.from(value)]);

const typed = {
  count: (value: number) => [u32(4), u32(value)],
  real: (value: number) => [u32(6), f32(value)],
  text: (value: string) => [u32(8), text(value)],
  list: (type: number, items: Buffer[]) => [u32(9), u32(type), u64(items.length), ...items],
};

/**
 * Writes a GGUF file that llama.cpp really runs. Its one layer is all zeros, so each token depends only on the one
 * before: whatever it is asked, it says `words` and stops, or with `endless` starts them again.
 */
export function writeTinyModel(path: string, words: string[], endless = false): void {
  const bytes = Array.from({ length: 256 }, (_, byte) => `<0x${byte.toString(16).toUpperCase().padStart(2, '0')}>`);
  const tokens = ['<unk>', '<s>', '</s>', ...bytes, ...words.map((word) => `▁${word}`)];
  const firstWord = tokens.length - words.length;
  const stateOf = (token: number) => Math.max(0, token - firstWord + 1);
  const nextOf = (state: number) => (state < words.length ? firstWord + state : endless ? firstWord : 2);

  const metadata = Object.entries({
    'general.architecture': typed.text('llama'),
    'llama.context_length': typed.count(4096),
    'llama.embedding_length': typed.count(WIDTH),
    'llama.feed_forward_length': typed.count(WIDTH),
    'llama.block_count': typed.count(1),
    'llama.attention.head_count': typed.count(1),
    'llama.attention.layer_norm_rms_epsilon': typed.real(1e-5),
    'tokenizer.ggml.model': typed.text('llama'),
    'tokenizer.ggml.bos_token_id': typed.count(1),
    'tokenizer.ggml.eos_token_id': typed.count(2),
    'tokenizer.ggml.tokens': typed.list(8, tokens.map(text)),
    'tokenizer.ggml.scores': typed.list(
      6,
      tokens.map(() => f32(0)),
    ),
    'tokenizer.ggml.token_type': typed.list(
      5,
      tokens.map((_, token) => u32([2, 3, 3][token] ?? (token < firstWord ? 6 : 1))),
    ),
  });

  type Tensor = [name: string, rows: number, weight: (row: number, column: number) => number];
  const tensors: Tensor[] = [
    ['token_embd', tokens.length, (token, state) => Number(stateOf(token) === state)],
    ['output', tokens.length, (token, state) => 10 * Number(state <= words.length && nextOf(state) === token)],
    ...['output_norm', 'blk.0.attn_norm', 'blk.0.ffn_norm'].map((name): Tensor => [name, 1, () => 1]),
    ...'attn_q attn_k attn_v attn_output ffn_gate ffn_up ffn_down'
      .split(' ')
      .map((name): Tensor => [`blk.0.${name}`, WIDTH, () => 0]),
  ];

  const head: Buffer[] = [Buffer.from('GGUF'), u32(3), u64(tensors.length), u64(metadata.length)];
  head.push(...metadata.flatMap(([key, value]) => [text(key), ...value]));
  const weights: number[] = [];
  for (const [name, rows, weight] of tensors) {
    const shape = rows === 1 ? [WIDTH] : [WIDTH, rows];
    head.push(text(`${name}.weight`), u32(shape.length), ...shape.map(u64), u32(0), u64(weights.length * 4));
    for (let at = 0; at < rows * WIDTH; at++) weights.push(weight(Math.floor(at / WIDTH), at % WIDTH));
  }
  const header = Buffer.concat(head);
  const padded = Buffer.concat([header], Math.ceil(header.length / ALIGNMENT) * ALIGNMENT);
  writeFileSync(path, Buffer.concat([padded, Buffer.from(Float32Array.from(weights).buffer)]));
}
