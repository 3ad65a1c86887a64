import { typed, writeGguf } from '../src/engine/model/gguf.ts';

const WIDTH = 32;

/**
 * Writes a GGUF file that llama.cpp really runs. Its one layer is all zeros, so each token depends only on the one
 * before: whatever it is asked, it says `words` and stops, or with `endless` starts them again.
 */
export function writeTinyModel(path: string, words: string[], endless = false): Promise<void> {
  const bytes = Array.from({ length: 256 }, (_, byte) => `<0x${byte.toString(16).toUpperCase().padStart(2, '0')}>`);
  const tokens = ['<unk>', '<s>', '</s>', ...bytes, ...words.map((word) => `▁${word}`)];
  const firstWord = tokens.length - words.length;
  const stateOf = (token: number) => Math.max(0, token - firstWord + 1);
  const nextOf = (state: number) => (state < words.length ? firstWord + state : endless ? firstWord : 2);

  const metadata = {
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
    'tokenizer.ggml.tokens': typed.texts(tokens),
    'tokenizer.ggml.scores': typed.reals(tokens.map(() => 0)),
    'tokenizer.ggml.token_type': typed.integers(
      tokens.map((_, token) => [2, 3, 3][token] ?? (token < firstWord ? 6 : 1)),
    ),
  };

  type Tensor = [name: string, rows: number, weight: (row: number, column: number) => number];
  const tensors: Tensor[] = [
    ['token_embd', tokens.length, (token, state) => Number(stateOf(token) === state)],
    ['output', tokens.length, (token, state) => 10 * Number(state <= words.length && nextOf(state) === token)],
    ...['output_norm', 'blk.0.attn_norm', 'blk.0.ffn_norm'].map((name): Tensor => [name, 1, () => 1]),
    ...'attn_q attn_k attn_v attn_output ffn_gate ffn_up ffn_down'
      .split(' ')
      .map((name): Tensor => [`blk.0.${name}`, WIDTH, () => 0]),
  ];

  return writeGguf(
    path,
    metadata,
    tensors.map(([name, rows, weight]) => ({
      name: `${name}.weight`,
      shape: rows === 1 ? [WIDTH] : [WIDTH, rows],
      type: 'f32',
      read: () => [Float32Array.from({ length: rows * WIDTH }, (_, at) => weight(Math.floor(at / WIDTH), at % WIDTH))],
    })),
  );
}
